import type { Edit } from '@shellhaul/sync/replica-store';
import type { Step, UndoHistory } from './undo-history';
import { countOf } from '@shellhaul/model/wording';
import { toast } from 'sonner';
import { attempt } from '../ui/action';
import { useSession } from './context';

const UNDO_TOAST_MS = 10_000;

/** Gives the function that stores edits, and announces them with an Undo. */
export function useWrite(): (edits: Edit[], announcement: string) => Promise<void> {
  const { history } = useSession();
  return async (edits, announcement) => {
    const step = await history.write(edits);
    const action = { label: 'Undo', onClick: () => attempt(() => undo(history, step)) };
    toast.dismiss();
    toast.success(announcement, { action, duration: UNDO_TOAST_MS });
  };
}

export async function undo(history: UndoHistory, step: Step | undefined): Promise<void> {
  toast.dismiss();
  if (!step) {
    toast('Nothing to undo');
    return;
  }
  const keptCount = await history.undo(step);
  const exception = `, but for ${countOf(keptCount, 'item')} that changed again since`;
  toast(`Undone${keptCount > 0 ? exception : ''}`);
}
