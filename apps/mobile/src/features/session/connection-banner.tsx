import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { Platform } from 'react-native';
import { useWorkbench } from '../../app-context';
import { SessionBanner } from './session-banner';

/** Says what keeps the host from being used, and offers the next step. */
export function ConnectionBanner({ host }: { host: Host }): ReactNode {
  const { connections, terminals } = useWorkbench();
  const state = useAtomValue(connections.state(host.id));
  const terminal = terminals.of(host.id);
  const hasShell = useAtomValue(terminal.state).kind === 'open';
  const { hostname, label, username } = host.data;
  const onPress = (): void => connections.startConnecting(host.id);

  switch (state.kind) {
    case 'disconnected':
      return <SessionBanner message="Not connected." action={{ label: 'Connect', onPress }} />;
    case 'connecting':
      return (
        <SessionBanner
          busy
          message={`Connecting to ${username}@${hostname}…`}
          action={{ label: 'Cancel', onPress: () => connections.disconnect(host.id) }}
        />
      );
    case 'lost':
      return (
        <SessionBanner
          tone="warn"
          message={state.message}
          action={{ label: 'Reconnect', onPress }}
        />
      );
    case 'failed':
      return (
        <SessionBanner
          tone="danger"
          message={state.message + localNetworkHint(state.reason)}
          action={{ label: 'Retry', onPress }}
        />
      );
    case 'connected':
      return state.crowded && hasShell && (
        <SessionBanner
          busy
          tone="warn"
          message={`Work is waiting, because ${label} allows no more sessions at once.`}
          action={{ label: 'Close shell', onPress: () => terminal.close() }}
        />
      );
  }
}

/** To an app that iOS keeps off the local network, its hosts merely seem to be down. */
function localNetworkHint(reason: string | undefined): string {
  return Platform.OS === 'ios' && (reason === 'unreachable' || reason === 'timeout')
    ? ' For a host on your own network, turn on Local Network for Shellhaul in the Settings app.'
    : '';
}
