import type { LiveRecord } from '@shellhaul/model/records';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType, ReactNode } from 'react';
import type { MenuItem } from '../ui/menu';
import type { ListPageProps } from './list-page';
import type { EditorProps } from './record-panel';
import type { Deletion } from './use-delete';
import { recordKey } from '@shellhaul/model/records';
import { TYPE_NAMES } from '@shellhaul/sync/record-words';
import { mayEditIn } from '@shellhaul/sync/sharing';
import { Copy, Plus, Trash } from 'lucide-react';
import { useWorkspaces } from '../session/context';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useShortcut } from '../ui/shortcut';
import { RECORD_ICONS } from './icons';
import { ListPage } from './list-page';
import { usePanel } from './panel-request';
import { RecordPanel } from './record-panel';
import { useDelete } from './use-delete';

interface RecordPageProps<Item extends LiveRecord>
  extends Omit<ListPageProps<Item>, 'empty' | 'onDelete' | 'children'>, Deletion<Item> {
  type: Item['type'];
  emptyMessage: string;
  editor: ComponentType<EditorProps<Item>>;
}

/** A list whose records can be made, edited, duplicated and deleted. */
export function RecordPage<Item extends LiveRecord>(props: RecordPageProps<Item>): ReactNode {
  const { type, items, emptyMessage, editor } = props;
  const noun = TYPE_NAMES[type].toLowerCase();
  const icon: LucideIcon = RECORD_ICONS[type];
  const panel = usePanel();
  const workspaces = useWorkspaces();
  const remove = useDelete<Item>(noun, props);
  const create = (): Promise<void> => panel.show({ panel: 'new' });
  useShortcut('alt+n', create);

  function menuOf(item: Item): MenuItem[] {
    const duplicate = (): Promise<void> => panel.show({ panel: 'copy', record: recordKey(item) });
    const menu = [...props.menuOf?.(item) ?? []];
    menu.push({ label: 'Duplicate', icon: Copy, onPress: duplicate });
    if (mayEditIn(workspaces, item.workspaceId)) {
      const onPress = (): Promise<void> => remove([item]);
      menu.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress });
    }
    return menu;
  }

  const actions = (
    <>
      {props.actions}
      <Button variant="primary" icon={Plus} onPress={create}>New {noun}</Button>
    </>
  );
  return (
    <ListPage
      {...props}
      actions={actions}
      menuOf={menuOf}
      onDelete={remove}
      bulkActions={ticked => (
        <>
          {props.bulkActions?.(ticked)}
          <Button variant="caution" icon={Trash} onPress={() => remove(ticked)}>Delete</Button>
        </>
      )}
      empty={(
        <EmptyState icon={icon} title={`Add your first ${noun}`} message={emptyMessage}>
          {actions}
        </EmptyState>
      )}
    >
      {panel.panel && (
        <RecordPanel
          key={`${panel.panel} ${panel.record}`}
          noun={noun}
          current={items.find(item => recordKey(item) === panel.record)}
          editor={editor}
          menuOf={menuOf}
        />
      )}
    </ListPage>
  );
}
