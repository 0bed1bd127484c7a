import type { Transfer } from '@shellhaul/workbench/transfers/transfer';
import type { LucideIcon } from 'lucide-react-native';
import type { MenuItem } from '../../ui/menu';
import { titleOf } from '@shellhaul/workbench/transfers/describe';
import { canContinue, isFinished, isLive } from '@shellhaul/workbench/transfers/transfer';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useHostLabel } from '../hosts/use-hosts';
import { useFollowMove } from '../hosts/use-move';
import { THIS_PHONE, useAskConflict } from './conflict-sheet';
import { useSaveToFolder } from './use-save-to-folder';

type TransferAction = MenuItem & { icon: LucideIcon };

/** Each is absent where it does not apply. */
interface TransferActions {
  /** Pause, Resume, Retry or Share. */
  main?: TransferAction;
  save?: TransferAction;
  verify?: TransferAction;
  cancel?: TransferAction;
  clear?: TransferAction;
  retryAlone?: (position: number) => Promise<void>;
}

export function useTransferActions(transfer: Transfer): TransferActions {
  const { id, direction, state, totals, keptFile } = transfer;
  const { transfers } = useWorkbench();
  const dialogs = useDialogs();
  const saveToFolder = useSaveToFolder();
  const host = useHostLabel(transfer.hostId);
  const ask = useAskConflict(direction === 'up' ? host : THIS_PHONE);
  const follow = useFollowMove(transfer, route => transfers.redirect(id, route));

  async function cancel(): Promise<void> {
    const mayCancel = totals.doneBytes === 0 || await dialogs.confirm({
      title: direction === 'up'
        ? `Cancel the upload of ${titleOf(transfer)} to ${host}?`
        : `Cancel the download of ${titleOf(transfer)} from ${host}?`,
      message: 'Files that have arrived whole stay. Whatever is incomplete is discarded.',
      confirmLabel: 'Cancel transfer',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (mayCancel) {
      await transfers.cancel(id);
    }
  }

  const actions: TransferActions = {};
  if (isLive(transfer)) {
    actions.main = { label: 'Pause', icon: Pause, onPress: () => transfers.pause(id) };
  } else if (totals.doneFiles > 0) {
    const onPress = (): Promise<void> => follow(() => transfers.verify(id));
    actions.verify = { label: 'Verify', icon: ShieldCheck, onPress };
  }
  if (canContinue(transfer)) {
    const onPress = (): Promise<void> => follow(() => transfers.retry(id, ask));
    actions.main = state === 'paused'
      ? { label: 'Resume', icon: Play, onPress }
      : { label: 'Retry', icon: RotateCw, onPress };
    actions.retryAlone = position => follow(() => transfers.retry(id, ask, position));
  }
  if (keptFile) {
    const share = (): Promise<void> => transfers.downloads.share(keptFile);
    const save = (): Promise<void> => saveToFolder(keptFile);
    actions.main = { label: 'Share', icon: Share, onPress: share };
    actions.save = { label: 'Save to a folder', icon: FolderDown, onPress: save };
  }
  if (isFinished(transfer)) {
    actions.clear = { label: 'Remove from list', icon: X, onPress: () => transfers.clear(id) };
  } else {
    actions.cancel = { label: 'Cancel transfer', icon: X, destructive: true, onPress: cancel };
  }
  return actions;
}
