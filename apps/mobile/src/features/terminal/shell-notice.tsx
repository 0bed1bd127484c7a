import type { HostTerminal } from '@shellhaul/workbench/terminal/host-terminal';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { SessionBanner } from '../session/session-banner';

/** Says why a connected host has no shell. */
export function ShellNotice({ terminal }: { terminal: HostTerminal }): ReactNode {
  const state = useAtomValue(terminal.state);
  switch (state.kind) {
    case 'ended':
      return (
        <SessionBanner
          message={state.message}
          action={{ label: 'New shell', onPress: () => terminal.openForView() }}
        />
      );
    case 'waiting-for-channel':
      return <SessionBanner busy message="The shell opens when a run or a transfer ends." />;
    default:
      return null;
  }
}
