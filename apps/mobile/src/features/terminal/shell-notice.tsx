import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { SessionBanner } from '../session/session-banner';

/** Says why a connected host has no shell. */
export function ShellNotice({ hostId }: { hostId: string }): ReactNode {
  const { connections, terminals } = useWorkbench();
  const connection = useAtomValue(connections.state(hostId));
  const shell = useAtomValue(terminals.of(hostId).state);

  if (connection.kind !== 'connected') {
    return null;
  }
  if (shell.kind === 'ended') {
    return (
      <SessionBanner message={shell.message}>
        <Button label="New shell" onPress={() => terminals.openIfConnected(hostId)} />
      </SessionBanner>
    );
  }
  if (shell.kind === 'opening' && connection.crowded) {
    return <SessionBanner busy message="Waiting for the server to allow another session…" />;
  }
  return null;
}
