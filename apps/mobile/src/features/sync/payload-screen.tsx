import type { LibraryRecord } from '@shellhaul/model/records';
import type { ReactElement, ReactNode } from 'react';
import { recordKey } from '@shellhaul/model/records';
import { recordName } from '@shellhaul/sync/record-words';
import { useAtomValue } from 'jotai';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { CardList } from '../../ui/card-list';
import { CodeBlock } from '../../ui/code-block';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { RECORD_ICONS } from './looks';

const PROMISE = 'Sync and backups send the records below, and the ids of deleted ones. Signing in '
  + 'sends your email, this phone’s name and its public identity key. Private keys, passwords, '
  + 'known hosts, files and output never leave.';

/** Every record that may sync, exactly as it goes over the wire. */
export function PayloadScreen(): ReactNode {
  const { library, sync } = useWorkbench();
  useAtomValue(library.revision);

  function renderRow(record: LibraryRecord): ReactElement {
    return (
      <View>
        <Row icon={RECORD_ICONS[record.type]} title={recordName(record)} />
        <View className="px-4 pb-4">
          <CodeBlock>{JSON.stringify(sync.payloadOf(record), null, 2)}</CodeBlock>
        </View>
      </View>
    );
  }

  return (
    <Screen title="What leaves this phone">
      <CardList
        items={library.liveRecords()}
        keyOf={recordKey}
        renderRow={renderRow}
        header={<Notice icon={ShieldCheck} message={PROMISE} />}
        empty={(
          <EmptyState
            icon={ScanEye}
            title="Nothing yet"
            message="Add a host or a command, and you see here what sync would send for it."
          />
        )}
      />
    </Screen>
  );
}
