import type { ReactNode } from 'react';
import { serverName } from '@shellhaul/workbench/cloud/server-address';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import LogIn from 'lucide-react-native/icons/log-in';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { useBackUpNow } from '../backups/use-back-up-now';
import { RecentlyDeletedRow, SyncStatusRow, SyncSwitchRow } from '../sync/sync-rows';
import { TeamsRow } from '../teams/teams-row';

export function AccountSection(): ReactNode {
  const hasServices = useAtomValue(useWorkbench().account.hasServices);
  const backUpNow = useBackUpNow();
  return (
    <>
      <Section title="Account">
        <AccountRow />
        <Row
          icon={MonitorSmartphone}
          title="Trusted devices"
          leadsOn
          onPress={() => router.navigate('/account/devices')}
        />
        <Row
          icon={Link}
          title="Pair a browser"
          leadsOn
          onPress={() => router.navigate('/account/pair')}
        />
        <TeamsRow />
      </Section>
      <Section title="Sync and backup">
        <SyncSwitchRow />
        <SyncStatusRow />
        {hasServices && <Row icon={CloudUpload} title="Backup now" onPress={backUpNow} />}
        <Row
          icon={ArchiveRestore}
          title="Backups and restore"
          leadsOn
          onPress={() => router.navigate('/backups')}
        />
        <RecentlyDeletedRow />
      </Section>
    </>
  );
}

function AccountRow(): ReactNode {
  const state = useAtomValue(useWorkbench().account.state);
  if (state.kind === 'signed-in') {
    const server = serverName(state.serverUrl);
    return <Row icon={UserRound} title={state.profile.email} subtitle={server} lines={0} />;
  }
  const hasEnded = state.kind === 'ended';
  return (
    <Row
      icon={LogIn}
      iconTone={hasEnded ? 'warn' : 'accent'}
      title={hasEnded ? 'Sign in again' : 'Sign in'}
      subtitle={hasEnded ? state.profile.email : 'For sync, backups and teams'}
      lines={2}
      leadsOn
      onPress={() => router.navigate('/account/sign-in')}
    />
  );
}
