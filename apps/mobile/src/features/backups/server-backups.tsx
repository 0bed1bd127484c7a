import type { BackupSummary } from '@shellhaul/model/api/backups';
import type { ReactNode } from 'react';
import { BACKUPS_KEPT_OF_EACH_KIND } from '@shellhaul/model/api/backups';
import { describeCounts } from '@shellhaul/sync/record-words';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import prettyBytes from 'pretty-bytes';
import { useCallback } from 'react';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { NotLoaded } from '../../ui/not-loaded';
import { Notice } from '../../ui/notice';
import { Row, ToggleRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { formatDateTime } from '../../ui/time';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { useLoaded } from '../../ui/use-loaded';
import { useSyncActions } from '../sync/use-sync-actions';
import { useBackUpNow } from './use-back-up-now';

const KEPT = `The newest ${BACKUPS_KEPT_OF_EACH_KIND} manual and ${BACKUPS_KEPT_OF_EACH_KIND} `
  + 'daily backups are kept. You see what a restore would do before it changes anything.';

export function ServerBackups(): ReactNode {
  const { backups, dailyBackup } = useWorkbench();
  const [list, reload] = useLoaded(useCallback(() => backups.list(), [backups]));
  const isDaily = useAtomValue(dailyBackup.isOn);
  const dailyProblem = useAtomValue(dailyBackup.problem);
  const { mayUpload } = useSyncActions();
  const backUpNow = useBackUpNow();

  async function setDaily(wanted: boolean): Promise<void> {
    if (!wanted) {
      await dailyBackup.turnOff();
    } else if (await mayUpload()) {
      await dailyBackup.turnOn();
      await reload();
    }
  }

  return (
    <>
      <Section title="On the server">
        <Row icon={CloudUpload} title="Backup now" onPress={() => backUpNow().then(reload)} />
        <ToggleRow
          icon={CalendarClock}
          title="Daily backup"
          subtitle="When something changed"
          value={isDaily}
          onChange={setDaily}
        />
      </Section>
      {dailyProblem !== null && (
        <Notice tone="warn" title="The daily backup was not made" message={dailyProblem} />
      )}
      <NotLoaded noun="your backups" state={list} onRetry={reload} />
      {list.kind === 'loaded' && <BackupList backups={list.value} />}
    </>
  );
}

function BackupList({ backups }: { backups: BackupSummary[] }): ReactNode {
  if (backups.length === 0) {
    const message = 'Tap Backup now to keep a copy of your hosts, commands and variables.';
    return <EmptyState icon={Archive} title="No backups yet" message={message} />;
  }
  return (
    <Section title="Restore from" note={KEPT}>
      {backups.map(backup => <BackupRow key={backup.id} backup={backup} />)}
    </Section>
  );
}

function BackupRow({ backup }: { backup: BackupSummary }): ReactNode {
  const { restore } = useWorkbench();
  const ifStillHere = useIfStillHere();
  const isDaily = backup.kind === 'daily';
  const facts = [isDaily ? 'Daily' : 'Manual', prettyBytes(backup.sizeBytes), backup.deviceName];

  async function open(): Promise<void> {
    await restore.openBackup(backup.id);
    ifStillHere(() => router.navigate('/backups/restore'));
  }

  return (
    <Row
      icon={isDaily ? CalendarClock : Archive}
      iconTone="soft"
      title={formatDateTime(backup.createdAt)}
      subtitle={(
        <>
          <Text variant="detail">{describeCounts(backup.counts)}</Text>
          <Text variant="detail" tone="faint" numberOfLines={2}>{facts.join(' · ')}</Text>
        </>
      )}
      leadsOn
      onPress={open}
    />
  );
}
