import type { Host } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { groupByTag, searchHosts } from '@shellhaul/model/host-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useMemo, useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { MenuButton } from '../../ui/menu';
import { ScrollArea, TabScreen, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { SyncOffNotice } from '../sync/sync-off-notice';
import { HostRow } from './host-row';
import { useSortedHosts } from './use-hosts';

const addHost = (): void => router.navigate('/hosts/new');
const importFromTemplate = (): void => router.navigate('/templates');
const importConfig = (): void => router.navigate('/hosts/import');
const idOf = (host: Host): string => host.id;

export function HostsScreen(): ReactNode {
  const hosts = useSortedHosts();
  if (hosts.length === 0) {
    return <TabScreen title="Hosts"><NoHosts /></TabScreen>;
  }

  const imports = [
    { label: 'Import from template', onPress: importFromTemplate },
    { label: 'Import SSH config', onPress: importConfig },
  ];
  const actions = (
    <>
      <MenuButton label="Other ways to add hosts" items={imports} />
      <IconButton icon={Plus} label="Add host" onPress={addHost} />
    </>
  );
  return <TabScreen title="Hosts" actions={actions}><HostList hosts={hosts} /></TabScreen>;
}

function HostList({ hosts }: { hosts: Host[] }): ReactNode {
  const [query, setQuery] = useState('');
  const groups = useMemo(() => groupByTag(searchHosts(hosts, query)), [hosts, query]);
  return (
    <>
      <Toolbar>
        <SearchBox label="Search hosts" value={query} onChange={setQuery} />
      </Toolbar>
      <GroupedList
        keepsCase
        groups={groups}
        keyOf={idOf}
        renderRow={host => <HostRow host={host} />}
        empty={<NoMatches query={query} />}
      />
    </>
  );
}

function NoHosts(): ReactNode {
  return (
    <ScrollArea>
      <SyncOffNotice />
      <EmptyState
        icon={Server}
        title="Add your first host"
        message="A host is any server that you can reach over SSH."
      >
        <Button icon={Plus} label="Add" onPress={addHost} />
        <Button variant="secondary" label="Import from template" onPress={importFromTemplate} />
        <Button variant="plain" label="Import SSH config" onPress={importConfig} />
      </EmptyState>
    </ScrollArea>
  );
}
