import type { Edit } from '@shellhaul/sync/replica-store';
import { recordName } from '@shellhaul/sync/record-words';
import { useWrite } from '../session/undoable-writes';
import { usePanel } from './panel-request';

/** Gives the function that stores a panel's edits and closes it. The last edit names the toast. */
export function useSave(): (...edits: Edit[]) => Promise<void> {
  const panel = usePanel();
  const write = useWrite();
  return async (...edits) => {
    await write(edits, `Saved ${recordName(edits.at(-1)!)}`);
    await panel.dismiss();
  };
}
