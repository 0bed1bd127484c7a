import type { FileRef } from '@shellhaul/workbench/editor/snapshot';
import type { MenuItem } from '../../ui/menu';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { askToFollow, useMove } from '../hosts/use-move';
import { useDownload } from '../transfers/use-download';

/** The items that the editor's menu and the viewer's share. */
export function useFileMenu(file: FileRef): MenuItem[] {
  const copy = useCopy();
  const dialogs = useDialogs();
  const download = useDownload(file.hostId);
  const move = useMove(file);

  async function downloadFile(): Promise<void> {
    if (!move || await askToFollow(dialogs, [move])) {
      await download([file.path]);
    }
  }

  return [
    { label: 'Copy path', onPress: () => copy('Path', file.path) },
    { label: 'Download', onPress: downloadFile },
  ];
}
