import type { LiveRecord } from '@shellhaul/model/records';
import type { RestorePreview } from '@shellhaul/workbench/cloud/restore-preview';
import type { ReactNode } from 'react';
import { recordKey } from '@shellhaul/model/records';
import { countOf } from '@shellhaul/model/wording';
import { recordName, TYPE_NAMES } from '@shellhaul/sync/record-words';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { GroupedList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Sheet } from '../../ui/dialogs/sheet';
import { EmptyState } from '../../ui/empty-state';
import { GoneScreen } from '../../ui/gone-screen';
import { goBack } from '../../ui/leaving';
import { Row, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { formatDateTime } from '../../ui/time';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { RECORD_ICONS } from '../sync/looks';
import { TwoValues, Value } from '../sync/values';

export function RestoreScreen(): ReactNode {
  const preview = useAtomValue(useWorkbench().restore.preview);
  return preview ? <Preview preview={preview} /> : <GoneScreen noun="backup" />;
}

function Preview({ preview }: { preview: RestorePreview }): ReactNode {
  const { createdAt, added, changed, others, unchangedCount } = preview;
  const { connections, restore, store } = useWorkbench();
  const [removeOthers, setRemoveOthers] = useState(false);
  const toast = useToast();
  const ifStillHere = useIfStillHere();
  const removed = removeOthers ? others : [];
  const changeCount = added.length + changed.length + removed.length;

  async function apply(): Promise<void> {
    await restore.apply(preview, { removeOthers });
    toast('Backup restored', { action: { label: 'Undo', onPress: () => restore.undo() } });
    const needing = new Set(store.get(connections.hostsNeedingCredentials).map(host => host.id));
    if ([...added, ...changed].some(record => needing.has(record.id))) {
      ifStillHere(() => router.replace('/sync/finish-setup'));
    } else {
      ifStillHere(goBack);
    }
  }

  const summary = (
    <Card>
      <Row
        icon={Archive}
        title={`Backup of ${formatDateTime(createdAt)}`}
        subtitle={`Adds ${added.length}, changes ${changed.length}, removes ${removed.length} `
          + `and finds ${unchangedCount} unchanged.`}
        lines={0}
      />
      {others.length > 0 && (
        <ToggleRow
          title="Remove what it lacks"
          subtitle={`${countOf(others.length, 'item here is', 'items here are')} not in it.`}
          value={removeOthers}
          onChange={setRemoveOthers}
        />
      )}
    </Card>
  );
  return (
    <Screen
      title="Restore"
      footer={<Button label="Restore" disabled={changeCount === 0} onPress={apply} />}
    >
      <GroupedList
        header={summary}
        groups={[
          { title: 'Will be removed', items: removed },
          { title: 'Will be changed', items: changed },
          { title: 'Will be added', items: added },
        ]}
        keyOf={recordKey}
        renderRow={(record: LiveRecord) => <PreviewRow record={record} />}
        empty={(
          <EmptyState
            icon={CircleCheck}
            tone="ok"
            title="Nothing to restore"
            message="This phone already has everything in this backup."
          />
        )}
      />
    </Screen>
  );
}

function PreviewRow({ record }: { record: LiveRecord }): ReactNode {
  const current = useWorkbench().library.get(record.type, record.id);
  const isRemoval = current === record;
  const dialogs = useDialogs();

  const values = current && !isRemoval
    ? (
        <TwoValues
          first={{ title: 'In the backup', data: record.data }}
          second={{ title: 'In use now', data: current.data }}
        />
      )
    : <Value title={isRemoval ? 'In use now' : 'In the backup'} data={record.data} />;

  function show(): Promise<void> {
    return dialogs.show(close => (
      <Sheet title={recordName(record)} footer={<Button label="OK" onPress={close} />}>
        {values}
      </Sheet>
    ));
  }

  return (
    <Row
      icon={RECORD_ICONS[record.type]}
      iconTone={isRemoval ? 'danger' : 'accent'}
      title={recordName(record)}
      subtitle={TYPE_NAMES[record.type]}
      leadsOn
      onPress={show}
    />
  );
}
