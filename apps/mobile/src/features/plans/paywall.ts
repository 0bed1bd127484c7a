import { isFailure } from '@shellhaul/model/failure';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';

export function showPlans(): void {
  router.navigate('/plan');
}

/**
 * Offers the plans whenever the gate refuses. Returns the function that does the same for a thrown
 * refusal, the server's included, and tells whether the error was one.
 */
export function usePaywall(): (error: unknown) => boolean {
  const { gate, store } = useWorkbench();
  const dialogs = useDialogs();
  // One tap can be refused several times over.
  const isOfferingRef = useRef(false);

  const offerIfRefusal = useCallback((error: unknown) => {
    async function offer(message: string): Promise<void> {
      isOfferingRef.current = true;
      const isWanted = await dialogs.confirm({
        title: 'This needs a plan',
        message,
        confirmLabel: 'See plans',
        cancelLabel: 'Not now',
      });
      isOfferingRef.current = false;
      if (isWanted) {
        showPlans();
      }
    }

    const isRefusal = isFailure(error, 'core-required', 'subscription-required');
    if (isRefusal && !isOfferingRef.current) {
      void offer(error.message);
    }
    return isRefusal;
  }, [dialogs]);

  useEffect(
    () => store.sub(gate.refusal, () => offerIfRefusal(store.get(gate.refusal))),
    [gate, store, offerIfRefusal],
  );
  return offerIfRefusal;
}
