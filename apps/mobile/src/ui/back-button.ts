import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../app-context';

/** While `enabled`, Android's back button calls `onBack` and does not leave the screen. */
export function useBackButton(enabled: boolean, onBack: () => void): void {
  const { interceptBack } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    return enabled ? interceptBack(() => handleBack()) : undefined;
  }, [enabled, interceptBack]);
}
