import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { HISTORY_DAYS } from '@shellhaul/workbench/library/history-table';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { ScrollScreen } from '../../ui/screen';
import { InvitationNotice } from '../teams/invitation-notice';
import { StatusCard } from './status-card';
import { RecentlyDeletedRow, SyncSwitchRow } from './sync-rows';

export function SyncScreen(): ReactNode {
  const needingCount = useAtomValue(useWorkbench().connections.hostsNeedingCredentials).length;
  return (
    <ScrollScreen title="Sync">
      <InvitationNotice />
      <StatusCard />
      <ProgressSection />
      <Section title="Secrets" note="Private keys, passwords and known hosts never sync.">
        <Row
          icon={ScanEye}
          title="What leaves this phone"
          leadsOn
          onPress={() => router.navigate('/sync/payload')}
        />
        {needingCount > 0 && (
          <Row
            icon={KeyRound}
            title="Need a key or password"
            subtitle={countOf(needingCount, 'host')}
            leadsOn
            onPress={() => router.navigate('/sync/finish-setup')}
          />
        )}
      </Section>
      <Section title="History" note={`Kept here for ${HISTORY_DAYS} days, with sync on or off.`}>
        <RecentlyDeletedRow />
        <Row
          icon={Layers}
          title="Earlier versions"
          leadsOn
          onPress={() => router.navigate('/sync/versions')}
        />
      </Section>
    </ScrollScreen>
  );
}

function ProgressSection(): ReactNode {
  const { library, sync } = useWorkbench();
  const isOn = useAtomValue(sync.isOn);
  const waiting = useAtomValue(library.waiting).length;
  const conflicts = useAtomValue(library.conflicts).length;
  const notSynced = useAtomValue(library.refused).length + useAtomValue(library.unreadable).length;
  return (
    <Section>
      <SyncSwitchRow />
      {isOn && (
        <Row
          icon={Hourglass}
          title="Waiting to be sent"
          subtitle={waiting > 0 ? countOf(waiting, 'change') : 'Nothing'}
          leadsOn
          onPress={() => router.navigate('/sync/waiting')}
        />
      )}
      {conflicts > 0 && (
        <Row
          icon={GitCompareArrows}
          iconTone="warn"
          title="Conflicts"
          subtitle={countOf(conflicts, 'item')}
          leadsOn
          onPress={() => router.navigate('/sync/conflicts')}
        />
      )}
      {notSynced > 0 && (
        <Row
          icon={CircleSlash}
          iconTone="warn"
          title="Not synced"
          subtitle={countOf(notSynced, 'item')}
          leadsOn
          onPress={() => router.navigate('/sync/not-synced')}
        />
      )}
    </Section>
  );
}
