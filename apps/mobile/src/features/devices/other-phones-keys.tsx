import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { sortByName } from '@shellhaul/model/name-order';
import { nameInstalls } from '@shellhaul/model/published-key';
import { listNames } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { Row } from '../../ui/row';
import { usePublishedKeyMenu } from '../keys/published-key-menu';
import { PublishedKeySheet } from '../keys/published-key-sheet';

/** Tells which hosts a lost phone can still log in to. */
export function OtherPhonesKeys(): ReactNode {
  const { keys, library } = useWorkbench();
  const ownIds = useAtomValue(keys.all).map(key => key.id);
  const others = useAtomValue(library.all('publishedKey'))
    .filter(({ id, workspaceId }) => workspaceId === PERSONAL_WORKSPACE && !ownIds.includes(id));
  return others.length > 0 && (
    <Section title="Keys published by other phones">
      {sortByName(others, recordName).map(record => <KeyRow key={record.id} record={record} />)}
    </Section>
  );
}

function KeyRow({ record }: { record: PublishedKey }): ReactNode {
  const { library } = useWorkbench();
  const dialogs = useDialogs();
  const menu = usePublishedKeyMenu(record);
  const hosts = nameInstalls(record.data, id => library.get('host', id)?.data);

  function open(): void {
    void dialogs.show(close => <PublishedKeySheet record={record} hosts={hosts} onClose={close} />);
  }

  return (
    <Row
      icon={KeyRound}
      title={recordName(record)}
      subtitle={hosts.length > 0 ? `Installed on ${listNames(hosts)}` : 'No install is recorded'}
      lines={3}
      onPress={open}
      menu={menu}
    />
  );
}
