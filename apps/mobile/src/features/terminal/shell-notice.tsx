import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { SessionBanner } from '../session/session-banner';

/** Says why a connected host has no shell. */
export function ShellNotice({ hostId }: { hostId: string }): ReactNode {
  const { terminals } = useWorkbench();
  const state = useAtomValue(terminals.of(hostId).state);
  switch (state.kind) {
    case 'ended':
      return (
        <SessionBanner
          message={state.message}
          action={{ label: 'New shell', onPress: () => terminals.openIfConnected(hostId) }}
        />
      );
    case 'waiting-for-channel':
      return <SessionBanner busy message="The shell opens when a run or a transfer ends." />;
    default:
      return null;
  }
}
