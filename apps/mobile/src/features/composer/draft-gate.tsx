import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useEffect, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';

interface DraftGateProps {
  title: string;
  /** The host to aim the draft at. */
  hostId?: string;
  children: ReactNode;
}

/** Shows a screen of the Composer once the stored draft has been read. */
export function DraftGate({ title, hostId, children }: DraftGateProps): ReactNode {
  const { composer, store } = useWorkbench();
  const [isReady, setIsReady] = useState(() => !hostId && store.get(composer.drafts.isLoaded));
  const [failure, setFailure] = useState<string>();

  const load = useCallback((): Promise<void> => {
    const loading = hostId ? composer.composeFor(hostId) : composer.drafts.load();
    return loading.then(() => setIsReady(true), error => setFailure(describeError(error)));
  }, [composer, hostId]);
  useEffect(() => void load(), [load]);

  if (isReady) {
    return children;
  }
  return (
    <ScrollScreen title={title}>
      {failure === undefined && <LoadingState message="Opening your draft" />}
      {failure !== undefined && (
        <EmptyState icon={CircleAlert} tone="danger" title="Draft not opened" message={failure}>
          <Button label="Try again" onPress={load} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
