import type { SyncStatus } from '@shellhaul/workbench/cloud/sync-status';
import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Tile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { timeAgo, useNow } from '../../ui/time';
import { showPlans } from '../plans/paywall';
import { STATUS_LOOKS } from './looks';
import { useSyncActions } from './use-sync-actions';

export function StatusCard(): ReactNode {
  const { library, ownership, sync } = useWorkbench();
  const { kind, title, detail } = useAtomValue(sync.status);
  const { syncedAt } = useAtomValue(library.checkpoint);
  const isOwnLibrary = useAtomValue(ownership.otherOwner) === null;
  const now = useNow();
  return (
    <Card padded>
      <View className="flex-row gap-3">
        <Tile {...STATUS_LOOKS[kind]} size={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" accessibilityLiveRegion="polite">{title}</Text>
          <Text variant="detail">{detail}</Text>
          {syncedAt !== null && isOwnLibrary && (
            <Text variant="detail" tone="faint">Last synced {timeAgo(syncedAt, now)}</Text>
          )}
        </View>
      </View>
      <NextStep kind={kind} />
    </Card>
  );
}

function NextStep({ kind }: Pick<SyncStatus, 'kind'>): ReactNode {
  const { sync } = useWorkbench();
  const { turnOn } = useSyncActions();
  switch (kind) {
    case 'signed-out':
    case 'session-ended':
      return <Button label="Sign in" onPress={() => router.navigate('/account/sign-in')} />;
    case 'no-subscription':
      return <Button label="See plans" onPress={showPlans} />;
    case 'off':
      return <Button label="Turn on sync" onPress={turnOn} />;
    case 'other-account':
      return <Button label="Choose" onPress={turnOn} />;
    case 'incomplete':
      return <Button label="Review" onPress={() => router.navigate('/sync/not-synced')} />;
    case 'offline':
    case 'failed':
      return <Button variant="secondary" label="Try again" onPress={() => sync.now()} />;
    default:
      return <Button variant="secondary" label="Sync now" onPress={() => sync.now()} />;
  }
}
