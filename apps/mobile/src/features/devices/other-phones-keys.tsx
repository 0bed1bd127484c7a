import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { sortByName } from '@shellhaul/model/name-order';
import { nameInstalls } from '@shellhaul/model/published-key';
import { recordName } from '@shellhaul/sync/record-words';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { usePublishedKeyMenu } from '../keys/published-key-menu';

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
  const menu = usePublishedKeyMenu(record);
  const hosts = nameInstalls(record.data, id => library.get('host', id)?.data);

  return (
    <Row
      icon={KeyRound}
      title={recordName(record)}
      subtitle={hosts.length > 0 ? `Installed on ${hosts.join(', ')}` : 'No install is recorded'}
      lines={0}
      menu={menu}
    />
  );
}
