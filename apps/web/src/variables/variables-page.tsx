import type { Variable } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { Column } from '../ui/table-row';
import { previewOf } from '@shellhaul/model/command-list';
import { describeVariableDeletion, groupVariables } from '@shellhaul/model/variable-list';
import { useCallback } from 'react';
import { useSortedHosts } from '../hosts/use-hosts';
import { RecordPage } from '../records/record-page';
import { useRecords, useSession } from '../session/context';
import { VariableEditor } from './variable-editor';

export function VariablesPage(): ReactNode {
  const { replica } = useSession();
  const hosts = useSortedHosts();
  const commands = useRecords('savedCommand');
  const search = useCallback((variables: readonly Variable[], query: string) => {
    return groupVariables(variables, hosts, query).flatMap(group => group.items);
  }, [hosts]);

  function scopeOf({ data: { hostId } }: Variable): string {
    return hostId ? replica.get('host', hostId)?.data.label ?? 'A deleted host' : 'All hosts';
  }

  const columns: Column<Variable>[] = [
    { title: 'Name', share: 3, isCode: true, cell: ({ data }) => data.name },
    { title: 'Value', share: 4, isCode: true, cell: ({ data }) => previewOf(data.value) },
    { title: 'For', share: 2, cell: scopeOf },
  ];
  return (
    <RecordPage
      type="variable"
      title="Variables"
      items={useRecords('variable')}
      search={search}
      columns={columns}
      editor={VariableEditor}
      emptyMessage="A command fills in {{NAME}} with a value for all hosts, or for just one."
      describeDeletion={([first, ...others]) => others.length === 0
        ? describeVariableDeletion(first!.data.name, commands)
        : 'Where a command is left with no value, the Composer asks for one.'}
    />
  );
}
