import type { PublishedKey } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { Column } from '../ui/table-row';
import { sortByName } from '@shellhaul/model/name-order';
import { nameInstalls } from '@shellhaul/model/published-key';
import { recordKey } from '@shellhaul/model/records';
import { filterByWords } from '@shellhaul/model/search';
import { listNames } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import { KeyRound } from 'lucide-react';
import { ListPage } from '../records/list-page';
import { usePanel } from '../records/panel-request';
import { useWorkspaceColumns } from '../records/sharing';
import { useRecords, useSession } from '../session/context';
import { EmptyState } from '../ui/empty-state';
import { KeyPanel } from './key-panel';

const HOW_TO_PUBLISH = 'On your phone, open a key in the Library and publish it. Only its public '
  + 'half leaves the phone.';

export function KeysPage(): ReactNode {
  const { user } = useSession();
  const keys = useRecords('publishedKey');
  const hosts = new Map(useRecords('host').map(({ id, data }) => [id, data]));
  const openKey = usePanel().record;
  const open = keys.find(key => recordKey(key) === openKey);

  const memberOf = ({ data }: PublishedKey): string => data.publishedBy ?? user.email;
  const hostsOf = ({ data }: PublishedKey): string[] => nameInstalls(data, id => hosts.get(id));

  function search(all: readonly PublishedKey[], query: string): PublishedKey[] {
    return filterByWords(sortByName(all, recordName), query, (key) => {
      return [recordName(key), memberOf(key), key.data.fingerprint, ...hostsOf(key)];
    });
  }

  const columns: Column<PublishedKey>[] = [
    { title: 'Label', share: 3, cell: recordName },
    { title: 'Published by', share: 3, cell: memberOf },
    { title: 'Provisioned on', share: 4, isMinor: true, cell: key => listNames(hostsOf(key)) },
    ...useWorkspaceColumns(),
  ];
  return (
    <ListPage
      title="Public keys"
      items={keys}
      search={search}
      columns={columns}
      empty={<EmptyState icon={KeyRound} title="No published keys" message={HOW_TO_PUBLISH} />}
    >
      {open && (
        <KeyPanel key={openKey} record={open} member={memberOf(open)} hosts={hostsOf(open)} />
      )}
    </ListPage>
  );
}
