import type { Choice } from '../../ui/dialogs/choice-sheet';
import { countOf } from '@shellhaul/model/wording';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { nameOf } from '@shellhaul/workbench/files/remote-path';
import { keepBoth } from '@shellhaul/workbench/transfers/conflicts';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useWorkbench } from '../../app-context';
import { useAttempt } from '../../ui/action';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { THIS_PHONE, useAskConflict } from './conflict-sheet';

/** After longer than this the user has moved on, so the toast offers Share instead. */
const SHARE_UNASKED_WITHIN_MS = 15_000;

type Destination = Choice<'picked-folder' | 'downloads' | 'share'>;

const TO_FOLDER: Destination = {
  value: 'picked-folder',
  label: 'Save to a folder',
  detail: 'On this phone or in cloud storage',
  icon: FolderDown,
};
const TO_DOWNLOADS: Destination = {
  value: 'downloads',
  label: 'Keep in Shellhaul',
  detail: 'Find it under Jobs › Downloads',
  icon: Smartphone,
};
const TO_SHARE: Destination = {
  value: 'share',
  label: 'Share',
  detail: 'Send it, or open it in another app',
  icon: Share,
};

/** The share sheet takes one file, so say when `paths` is a folder. */
type Download = (paths: string[], options?: { isFolder?: boolean }) => Promise<boolean>;

/** Asks where to, and about taken names. It resolves to whether a download was queued. */
export function useDownload(hostId: string): Download {
  const { transfers, services } = useWorkbench();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const ask = useAskConflict(THIS_PHONE);

  async function shareWhenDone(id: string): Promise<void> {
    const { keptFile, createdAt } = await transfers.whenStopped(id);
    if (keptFile && services.foreground.get() && Date.now() - createdAt < SHARE_UNASKED_WITHIN_MS) {
      await transfers.downloads.share(keptFile);
    }
  }

  return async (paths, { isFolder = false } = {}) => {
    const isOne = paths.length === 1;
    const what = isOne ? `“${showName(nameOf(paths[0]!))}”` : countOf(paths.length, 'item');
    const to = await dialogs.choose({
      title: `Download ${what}`,
      choices: isOne && !isFolder ? [TO_FOLDER, TO_SHARE, TO_DOWNLOADS] : [TO_FOLDER, TO_DOWNLOADS],
    });
    if (to === 'share') {
      const id = await transfers.download({ hostId, paths, to: 'downloads', ask: keepBoth });
      attempt(() => shareWhenDone(id!));
      return true;
    }
    return to !== undefined && await transfers.download({ hostId, paths, to, ask }) !== null;
  };
}
