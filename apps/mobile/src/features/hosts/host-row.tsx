import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { addressOf } from '@shellhaul/model/host-list';
import { describeHostDeletion, hostDeletions } from '@shellhaul/sync/host-edits';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Server from 'lucide-react-native/icons/server';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { timeAgo, useNow } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { showSession } from '../session/show-session';

export function HostRow({ host }: { host: Host }): ReactNode {
  const subtitle = (
    <>
      <Text mono variant="detail" numberOfLines={1} ellipsizeMode="middle">
        {addressOf(host.data)}
      </Text>
      <LastConnected hostId={host.id} />
    </>
  );
  return (
    <Row
      icon={host.data.jumpHostId ? Waypoints : Server}
      title={host.data.label}
      subtitle={subtitle}
      menu={useHostMenu(host)}
      onPress={() => showSession(host.id, 'terminal')}
    />
  );
}

function LastConnected({ hostId }: { hostId: string }): ReactNode {
  const { connections } = useWorkbench();
  const state = useAtomValue(connections.state(hostId));
  const at = useAtomValue(connections.lastConnected)[hostId];
  const now = useNow();

  if (state.kind === 'connected') {
    return <Text variant="detail" tone="ok" className="font-medium">Connected</Text>;
  }
  return (
    <Text variant="detail" tone="faint" numberOfLines={1}>
      {at === undefined ? 'Never connected' : `Last connected ${timeAgo(at, now)}`}
    </Text>
  );
}

function useHostMenu(host: Host): MenuItem[] {
  const { connections, library, store } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();

  async function confirmDelete(): Promise<void> {
    const hasPassword = store.get(connections.passwords.saved).has(host.id);
    const password = hasPassword ? 'This phone forgets its password. ' : '';
    const confirmed = await dialogs.confirm({
      title: `Delete ${host.data.label}?`,
      message: password + describeHostDeletion(library, [host]),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await library.write(hostDeletions(library, [host]));
      toast('Host deleted');
    }
  }

  return [
    { label: 'Browse files', onPress: () => showSession(host.id, 'files') },
    { label: 'Edit', onPress: () => router.navigate(`/hosts/${host.id}/edit`) },
    { label: 'Duplicate', onPress: () => router.navigate(`/hosts/new?copyOf=${host.id}`) },
    { label: 'Save as template', onPress: () => router.navigate(`/templates/new?from=${host.id}`) },
    { label: 'Delete', destructive: true, onPress: confirmDelete },
  ];
}
