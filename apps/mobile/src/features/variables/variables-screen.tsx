import type { Variable } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import { previewOf } from '@shellhaul/model/command-list';
import { recordKey } from '@shellhaul/model/records';
import { describeVariableDeletion, groupVariables } from '@shellhaul/model/variable-list';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Braces from 'lucide-react-native/icons/braces';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { GroupedList } from '../../ui/card-list';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { ScrollArea, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { SearchableScreen } from '../../ui/searchable-screen';
import { useToast } from '../../ui/toast';
import { useSortedHosts } from '../hosts/use-hosts';

export function VariablesScreen(): ReactNode {
  const variables = useAtomValue(useWorkbench().library.all('variable'));
  const footer = (
    <Button icon={Plus} label="New variable" onPress={() => router.navigate('/variables/new')} />
  );
  return (
    <SearchableScreen title="Variables" footer={footer}>
      {variables.length > 0 && <VariableList variables={variables} />}
      {variables.length === 0 && (
        <ScrollArea>
          <EmptyState
            icon={Braces}
            title="No variables yet"
            message="A variable fills in {{NAME}} in a command, for one host or for all."
          />
        </ScrollArea>
      )}
    </SearchableScreen>
  );
}

function VariableList({ variables }: { variables: Variable[] }): ReactNode {
  const hosts = useSortedHosts();
  const [query, setQuery] = useState('');
  const groups = useMemo(() => groupVariables(variables, hosts, query), [variables, hosts, query]);
  return (
    <>
      <Toolbar><SearchBox label="Search variables" value={query} onChange={setQuery} /></Toolbar>
      <GroupedList
        keepsCase
        groups={groups}
        keyOf={recordKey}
        empty={<NoMatches query={query} />}
        renderRow={variable => <VariableRow variable={variable} />}
      />
    </>
  );
}

function VariableRow({ variable }: { variable: Variable }): ReactNode {
  const { library, store } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const { name, value, hostId } = variable.data;
  const edit = (): void => router.navigate(`/variables/${variable.id}`);

  async function confirmDelete(): Promise<void> {
    const host = hostId && library.get('host', hostId);
    const confirmed = await dialogs.confirm({
      title: host ? `Delete ${name} for ${host.data.label}?` : `Delete ${name}?`,
      message: describeVariableDeletion(name, store.get(library.all('savedCommand'))),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await library.delete(variable);
      toast('Variable deleted');
    }
  }

  return (
    <Row
      icon={Braces}
      title={name}
      subtitle={previewOf(value) || '(empty)'}
      mono="subtitle"
      onPress={edit}
      menu={[
        { label: 'Edit', onPress: edit },
        { label: 'Delete', destructive: true, onPress: confirmDelete },
      ]}
    />
  );
}
