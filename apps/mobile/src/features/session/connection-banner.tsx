import type { Host } from '@shellhaul/model/records';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { Platform } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button, IconButton } from '../../ui/button';
import { useInstallKey } from '../keys/use-install-key';
import { showPlans } from '../plans/paywall';
import { usePlan } from '../plans/use-plan';
import { SessionBanner } from './session-banner';

/** Says what keeps the host from being used, and offers the next step. */
export function ConnectionBanner({ host }: { host: Host }): ReactNode {
  const { connections } = useWorkbench();
  const state = useAtomValue(connections.state(host.id));
  const rejectedKey = useRejectedKey(host);
  const plan = usePlan();
  const { hostname, username } = host.data;
  const connect = (): void => connections.startConnecting(host.id);
  const edit = (): void => router.navigate(`/hosts/${host.id}/edit`);

  if (!plan.hasCore) {
    return (
      <SessionBanner tone="warn" message={`${plan.title}.`}>
        <Button label="See plans" onPress={showPlans} />
      </SessionBanner>
    );
  }
  switch (state.kind) {
    case 'disconnected':
      return (
        <SessionBanner message="Not connected.">
          <Button label="Connect" onPress={connect} />
        </SessionBanner>
      );
    case 'connecting':
      return (
        <SessionBanner busy message={`Connecting to ${username}@${hostname}…`}>
          <Button variant="plain" label="Cancel" onPress={() => connections.disconnect(host.id)} />
        </SessionBanner>
      );
    case 'lost':
      return (
        <SessionBanner tone="warn" message={state.message}>
          <Button label="Reconnect" onPress={connect} />
        </SessionBanner>
      );
    case 'failed':
      return (
        <SessionBanner tone="danger" message={state.message + localNetworkHint(state.reason)}>
          {rejectedKey && state.reason === 'login-rejected'
            ? <InstallAnotherWay host={host} record={rejectedKey} />
            : <Button variant="plain" label="Edit host" onPress={edit} />}
          <Button label="Retry" onPress={connect} />
        </SessionBanner>
      );
    case 'connected':
      if (state.crowded) {
        return <CrowdedBanner host={host} />;
      }
      return rejectedKey && <InstallOffer host={host} record={rejectedKey} />;
  }
}

function CrowdedBanner({ host }: { host: Host }): ReactNode {
  const terminal = useWorkbench().terminals.of(host.id);
  const hasShell = useAtomValue(terminal.state).kind === 'open';
  const message = `Work is waiting, because ${host.data.label} allows no more sessions at once.`;
  return hasShell && (
    <SessionBanner busy tone="warn" message={message}>
      <Button variant="plain" label="Close shell" onPress={() => terminal.close()} />
    </SessionBanner>
  );
}

function InstallOffer({ host, record }: { host: Host; record: KeyRecord }): ReactNode {
  const { rejectedKeys } = useWorkbench().connections;
  const { installOn } = useInstallKey(record);
  return (
    <SessionBanner message="This host does not know your key yet.">
      <Button label="Install key" onPress={() => installOn(host)} />
      <IconButton icon={X} label="Not now" onPress={() => rejectedKeys.forget(host.id)} />
    </SessionBanner>
  );
}

function InstallAnotherWay({ host, record }: { host: Host; record: KeyRecord }): ReactNode {
  const { installAnotherWay } = useInstallKey(record);
  return <Button variant="plain" label="Install key" onPress={() => installAnotherWay(host)} />;
}

function useRejectedKey(host: Host): KeyRecord | undefined {
  const { connections, keys } = useWorkbench();
  const keyId = useAtomValue(connections.rejectedKeys.all)[host.id];
  return useAtomValue(keys.all).find(key => key.id === keyId);
}

/** To an app that iOS keeps off the local network, its hosts merely seem to be down. */
function localNetworkHint(reason: string | undefined): string {
  return Platform.OS === 'ios' && (reason === 'unreachable' || reason === 'timeout')
    ? ' For a host on your own network, turn on Local Network for Shellhaul in the Settings app.'
    : '';
}
