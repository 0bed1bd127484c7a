import type { LibraryRecord } from '@shellhaul/model/records';
import type { ReactElement, ReactNode } from 'react';
import { recordKey } from '@shellhaul/model/records';
import { recordName, TYPE_NAMES } from '@shellhaul/sync/record-words';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { useWorkbench } from '../../app-context';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { formatDateTime } from '../../ui/time';
import { useLoaded } from '../../ui/use-loaded';
import { RECORD_ICONS } from './looks';

export function WaitingScreen(): ReactNode {
  const { library } = useWorkbench();
  const waiting = useAtomValue(library.waiting);
  const load = useCallback(() => library.recentlyDeleted(), [library]);
  const [deleted] = useLoaded(load, useAtomValue(library.revision));

  function renderRow(record: LibraryRecord): ReactElement {
    // A tombstone has no name, so it comes from the history.
    const named = record.data ? record : deleted.value?.find(entry => entry.id === record.id);
    const change = `${TYPE_NAMES[record.type]} ${record.data ? 'saved' : 'deleted'}`;
    return (
      <Row
        icon={RECORD_ICONS[record.type]}
        iconTone={record.data ? 'accent' : 'soft'}
        title={recordName(named ?? record)}
        subtitle={`${change} · ${formatDateTime(record.updatedAt)}`}
        lines={2}
      />
    );
  }

  return (
    <Screen title="Waiting to be sent">
      <CardList
        items={waiting}
        keyOf={recordKey}
        renderRow={renderRow}
        empty={(
          <EmptyState
            icon={CircleCheck}
            tone="ok"
            title="Nothing is waiting"
            message="A change shows here until the server has answered for it."
          />
        )}
      />
    </Screen>
  );
}
