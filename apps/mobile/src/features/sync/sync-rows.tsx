import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Badge } from '../../ui/chip';
import { Row, ToggleRow } from '../../ui/row';
import { useIsSignedIn } from '../account/use-own-profile';
import { STATUS_LOOKS } from './looks';
import { useSyncActions } from './use-sync-actions';

export function SyncSwitchRow(): ReactNode {
  const { account, sync } = useWorkbench();
  const hasServices = useAtomValue(account.hasServices);
  const isOn = useAtomValue(sync.isOn);
  const isSignedIn = useIsSignedIn();
  const { turnOn } = useSyncActions();
  const missing = isSignedIn ? 'a subscription' : 'an account';
  const obstacle = isOn ? `Paused: needs ${missing}` : `Needs ${missing}`;
  return (
    <ToggleRow
      icon={RefreshCw}
      title="Sync"
      subtitle={hasServices ? undefined : obstacle}
      value={isOn && hasServices}
      disabled={!hasServices}
      onChange={wanted => wanted ? turnOn() : sync.turnOff()}
    />
  );
}

export function SyncStatusRow(): ReactNode {
  const { library, sync } = useWorkbench();
  const status = useAtomValue(sync.status);
  const conflictCount = useAtomValue(library.conflicts).length;
  const { icon, tone } = STATUS_LOOKS[status.kind];
  const badge = <Badge tone="warn" label={countOf(conflictCount, 'conflict')} />;
  return (
    <Row
      icon={icon}
      iconTone={tone}
      title="Sync status"
      subtitle={status.title}
      lines={0}
      mark={conflictCount > 0 && <View className="mt-1 flex-row">{badge}</View>}
      leadsOn
      onPress={() => router.navigate('/sync')}
    />
  );
}

export function RecentlyDeletedRow(): ReactNode {
  const open = (): void => router.navigate('/sync/deleted');
  return <Row icon={Trash} title="Recently deleted" leadsOn onPress={open} />;
}
