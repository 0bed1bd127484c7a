import type { MenuItem } from '../../ui/menu';
import { useAtomValue } from 'jotai';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useComposeWithPaths } from '../composer/use-compose-with-paths';
import { useOpenInEditor } from '../editor/use-open-in-editor';
import { useOpenTerminalHere } from '../terminal/use-open-terminal-here';
import { useUpload } from '../transfers/use-upload';
import { askNewName } from './ask-new-name';
import { useBrowser } from './use-browser';

type MenuOfFolder = (folder: string) => MenuItem[];

export function useAddMenu(hostId: string): MenuOfFolder {
  const { actions } = useBrowser(hostId);
  const dialogs = useDialogs();
  const toast = useToast();
  const openInEditor = useOpenInEditor();
  const { uploadFiles, uploadFolder } = useUpload(hostId);

  return folder => [
    { label: 'Upload files', onPress: () => uploadFiles(folder) },
    { label: 'Upload a folder', onPress: () => uploadFolder(folder) },
    {
      label: 'New folder',
      onPress: () => askNewName(dialogs, 'New folder', folder, async (name) => {
        await actions.createFolder(folder, name);
        toast('Folder created');
      }),
    },
    {
      label: 'New file',
      onPress: () => askNewName(dialogs, 'New file', folder, async (name) => {
        const path = await actions.createFile(folder, name);
        const action = { label: 'Edit', onPress: () => openInEditor(hostId, path) };
        toast('File created', { action });
      }),
    },
  ];
}

export function useFolderMenu(hostId: string): MenuOfFolder {
  const browser = useBrowser(hostId);
  const copy = useCopy();
  const composeWithPaths = useComposeWithPaths(hostId);
  const openTerminalHere = useOpenTerminalHere(hostId);
  const toast = useToast();
  const { bookmarks } = useAtomValue(browser.places.all);

  async function toggleBookmark(folder: string): Promise<void> {
    await browser.places.toggleBookmark(folder);
    toast(bookmarks.includes(folder) ? 'Bookmark removed' : 'Bookmarked. Find it under Go to.');
  }

  return folder => [
    { label: 'Select', onPress: () => browser.view.select([]) },
    {
      label: bookmarks.includes(folder) ? 'Remove bookmark' : 'Bookmark this folder',
      onPress: () => toggleBookmark(folder),
    },
    { label: 'Copy path', onPress: () => copy('Path', folder) },
    { label: 'Open terminal here', onPress: () => openTerminalHere(folder) },
    { label: 'Use in Composer', onPress: () => composeWithPaths([folder]) },
    { label: 'Refresh', onPress: () => browser.refresh() },
  ];
}
