import type { HostTemplate } from '@shellhaul/model/records';
import type { ReactNode } from 'react';
import type { MenuItem } from '../ui/menu';
import type { Column } from '../ui/table-row';
import { sortByName } from '@shellhaul/model/name-order';
import { recordKey } from '@shellhaul/model/records';
import { filterByWords } from '@shellhaul/model/search';
import { recordName } from '@shellhaul/sync/record-words';
import { useNavigate } from '@tanstack/react-router';
import { Server } from 'lucide-react';
import { TagList } from '../hosts/tag-list';
import { RecordPage } from '../records/record-page';
import { useWorkspaceColumns } from '../records/sharing';
import { useRecords } from '../session/context';
import { TemplateEditor } from './template-editor';

const COLUMNS: Column<HostTemplate>[] = [
  { title: 'Name', share: 3, cell: ({ data }) => data.name },
  { title: 'Username', share: 2, isCode: true, cell: ({ data }) => data.username },
  { title: 'Port', share: 1, isCode: true, cell: ({ data }) => String(data.port) },
  { title: 'Tags', share: 3, isMinor: true, cell: ({ data }) => <TagList tags={data.tags} /> },
];

export function TemplatesPage(): ReactNode {
  const navigate = useNavigate();

  function menuOf(template: HostTemplate): MenuItem[] {
    const search = { panel: 'new', record: recordKey(template) } as const;
    const onPress = (): Promise<void> => navigate({ to: '/', search });
    return [{ label: 'New host from this', icon: Server, onPress }];
  }

  return (
    <RecordPage
      type="hostTemplate"
      title="Templates"
      items={useRecords('hostTemplate')}
      search={searchTemplates}
      columns={[...COLUMNS, ...useWorkspaceColumns()]}
      menuOf={menuOf}
      editor={TemplateEditor}
      emptyMessage="A template gives new hosts their username, port and tags."
    />
  );
}

function searchTemplates(templates: readonly HostTemplate[], query: string): HostTemplate[] {
  return filterByWords(sortByName(templates, recordName), query, ({ data }) => {
    return [data.name, data.username, data.notes, ...data.tags];
  });
}
