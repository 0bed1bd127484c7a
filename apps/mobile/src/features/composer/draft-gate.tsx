import type { ReactNode } from 'react';
import { useCallback, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { NotLoaded } from '../../ui/not-loaded';
import { ScrollScreen } from '../../ui/screen';
import { useLoaded } from '../../ui/use-loaded';

interface DraftGateProps {
  title: string;
  /** The host to aim the draft at. */
  hostId?: string;
  children: ReactNode;
}

/** Shows a screen of the Composer once the stored draft has been read. */
export function DraftGate({ title, hostId, children }: DraftGateProps): ReactNode {
  const { composer, store } = useWorkbench();
  const [wasReady] = useState(() => !hostId && store.get(composer.drafts.isLoaded));
  const [draft, reload] = useLoaded(useCallback(
    () => hostId ? composer.composeFor(hostId) : composer.drafts.load(),
    [composer, hostId],
  ));

  if (wasReady || draft.kind === 'loaded') {
    return children;
  }
  return (
    <ScrollScreen title={title}>
      <NotLoaded noun="your draft" state={draft} onRetry={reload} />
    </ScrollScreen>
  );
}
