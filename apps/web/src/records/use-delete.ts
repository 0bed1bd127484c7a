import type { LiveRecord } from '@shellhaul/model/records';
import type { Edit } from '@shellhaul/sync/replica-store';
import { Failure } from '@shellhaul/model/failure';
import { recordKey } from '@shellhaul/model/records';
import { countOf, listNames } from '@shellhaul/model/wording';
import { deletionOf } from '@shellhaul/sync/host-edits';
import { recordName } from '@shellhaul/sync/record-words';
import { mayEditIn, teamOf } from '@shellhaul/sync/sharing';
import { useWorkspaces } from '../session/context';
import { useWrite } from '../session/undoable-writes';
import { useConfirm } from '../ui/dialog';
import { usePanel } from './panel-request';

/** For a type whose deletion reaches further than the records themselves. */
export interface Deletion<Item> {
  describeDeletion?: (items: Item[]) => string;
  deletionsOf?: (items: Item[]) => Edit[];
}

/** Gives the function that asks, deletes, and offers an Undo. */
export function useDelete<Item extends LiveRecord>(
  noun: string,
  { describeDeletion, deletionsOf }: Deletion<Item>,
): (items: Item[]) => Promise<void> {
  const workspaces = useWorkspaces();
  const panel = usePanel();
  const confirm = useConfirm();
  const write = useWrite();

  function describeReach(items: Item[]): string {
    const teams = new Set(items.flatMap(item => teamOf(workspaces, item.workspaceId)?.name ?? []));
    return teams.size > 0
      ? `This deletes for everyone in ${listNames([...teams])}.`
      : 'This deletes on all your devices.';
  }

  return async (items) => {
    const locked = items.filter(item => !mayEditIn(workspaces, item.workspaceId)).map(recordName);
    if (locked.length > 0) {
      throw new Failure('forbidden', `Only an owner or admin can delete ${listNames(locked)}.`);
    }
    const amount = countOf(items.length, noun);
    const names = listNames(items.map(recordName));
    const reach = (describeDeletion ?? describeReach)(items);
    const isOne = items.length === 1;
    const isConfirmed = await confirm({
      title: `Delete ${isOne ? names : amount}?`,
      message: isOne ? reach : `${names}. ${reach}`,
      confirmLabel: isOne ? 'Delete' : `Delete ${amount}`,
    });
    if (!isConfirmed) {
      return;
    }
    if (panel.panel === 'open' && items.some(item => recordKey(item) === panel.record)) {
      await panel.dismiss();
    }
    await write(deletionsOf?.(items) ?? items.map(deletionOf), `Deleted ${amount}`);
  };
}
