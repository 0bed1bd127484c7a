import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';
import { THIS_PHONE, useAskConflict } from './conflict-sheet';

/** Copies something from Downloads to a folder that the user picks. */
export function useSaveToFolder(): (path: DevicePath) => Promise<void> {
  const { transfers } = useWorkbench();
  const toast = useToast();
  const ask = useAskConflict(THIS_PHONE);
  return async (path) => {
    const folderName = await transfers.downloads.saveToFolder(path, ask);
    if (folderName !== null) {
      toast(`Saved to ${folderName}`);
    }
  };
}
