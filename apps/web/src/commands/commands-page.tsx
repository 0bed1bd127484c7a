import type { SavedCommand } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { Column } from '../ui/table-row';
import { previewOf, searchCommands, sortCommands } from '@shellhaul/model/command-list';
import { Pin, SquareTerminal } from 'lucide-react';
import { useMemo } from 'react';
import { RecordPage } from '../records/record-page';
import { useWorkspaceColumns } from '../records/sharing';
import { useRecords } from '../session/context';
import { CommandEditor } from './command-editor';

const COLUMNS: Column<SavedCommand>[] = [
  { title: 'Title', share: 4, cell: ({ data }) => data.title },
  { title: 'Command', share: 5, isCode: true, cell: ({ data }) => previewOf(data.body) },
];

export function CommandsPage(): ReactNode {
  const commands = useRecords('savedCommand');
  return (
    <RecordPage
      type="savedCommand"
      title="Commands"
      items={useMemo(() => sortCommands(commands), [commands])}
      search={searchCommands}
      columns={[...COLUMNS, ...useWorkspaceColumns()]}
      iconOf={command => command.data.pinned ? Pin : SquareTerminal}
      editor={CommandEditor}
      emptyMessage="Write it here with a real keyboard, and run it from your phone."
    />
  );
}
