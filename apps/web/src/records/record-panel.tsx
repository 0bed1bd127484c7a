import type { LiveRecord } from '@shellhaul/model/records';
import type { ComponentType, ReactNode } from 'react';
import type { MenuItem } from '../ui/menu';
import { recordName } from '@shellhaul/sync/record-words';
import { mayEditIn, teamOf } from '@shellhaul/sync/sharing';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { useWorkspaces } from '../session/context';
import { EmptyState } from '../ui/empty-state';
import { ReadOnlyContext } from '../ui/fields';
import { MenuButton } from '../ui/menu';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { usePanel } from './panel-request';

/** With neither, the editor starts empty. */
export interface EditorProps<Item> {
  /** The record to change, as it is now. */
  record?: Item;
  /** The record to make a copy of. */
  original?: Item;
}

interface RecordPanelProps<Item> {
  noun: string;
  /** The record that the address names, for as long as it exists. */
  current: Item | undefined;
  editor: ComponentType<EditorProps<Item>>;
  menuOf: (item: Item) => MenuItem[];
}

export function RecordPanel<Item extends LiveRecord>(props: RecordPanelProps<Item>): ReactNode {
  const { noun, current, menuOf } = props;
  const panel = usePanel();
  const workspaces = useWorkspaces();
  const close = (): Promise<void> => panel.show({});
  const [opened] = useState(current);
  // The form outlives a deletion on another device.
  const [record, setRecord] = useState(current);
  if (current && current !== record) {
    setRecord(current);
  }

  if (panel.panel !== 'open') {
    return <Panel title={`New ${noun}`} onClose={close}><props.editor original={opened} /></Panel>;
  }
  if (!record) {
    return (
      <Panel title="Not found" onClose={close}>
        <EmptyState icon={SearchX} title={`No such ${noun}`} message="It may have been deleted." />
      </Panel>
    );
  }

  const isReadOnly = !mayEditIn(workspaces, record.workspaceId);
  const team = teamOf(workspaces, record.workspaceId);
  const menu = current && <MenuButton label="More" items={menuOf(current)} />;
  return (
    <Panel title={recordName(record)} actions={menu} onClose={close}>
      <div className="space-y-2 px-4 pt-4 empty:hidden">
        {(team || isReadOnly) && <Notice message={describeSharing(team?.name, isReadOnly)} />}
        {!current && !isReadOnly && (
          <Notice tone="warn" message="This has just been deleted. Saving brings it back." />
        )}
        {current && current.updatedAt !== opened?.updatedAt && !isReadOnly && (
          <Notice message="This has just changed. The fields that you edited keep your text." />
        )}
      </div>
      <ReadOnlyContext value={isReadOnly}><props.editor record={record} /></ReadOnlyContext>
    </Panel>
  );
}

function describeSharing(teamName: string | undefined, isReadOnly: boolean): string {
  if (teamName === undefined) {
    return 'You are no longer in the team that this belongs to.';
  }
  return isReadOnly
    ? `Only the owner and admins of ${teamName} can change this. Duplicate it to make your own.`
    : `Everyone in ${teamName} gets your changes.`;
}
