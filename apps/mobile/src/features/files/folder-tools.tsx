import type { ReactNode } from 'react';
import { ROOT } from '@shellhaul/workbench/files/remote-path';
import { useAtomValue } from 'jotai';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Compass from 'lucide-react-native/icons/compass';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { GoToSheet } from './go-to-sheet';
import { showSearch } from './routes';
import { MenuTool, Tool, Tools } from './tool';
import { useBrowser } from './use-browser';
import { useAddMenu, useFolderMenu } from './use-folder-menus';

export function FolderTools({ hostId }: { hostId: string }): ReactNode {
  const dialogs = useDialogs();
  const browser = useBrowser(hostId);
  const addMenu = useAddMenu(hostId);
  const folderMenu = useFolderMenu(hostId);
  const { folder } = useAtomValue(browser.listing.state);
  const canGoBack = useAtomValue(browser.canGoBack);

  function goTo(): Promise<void> {
    return dialogs.show(
      close => <GoToSheet browser={browser} onClose={close} />,
      { closesOnBackdrop: false },
    );
  }

  function search(): void {
    browser.search.clearUnlessIn(folder);
    showSearch(hostId);
  }

  return (
    <Tools label="Folder actions">
      <Tool icon={ArrowLeft} label="Back" disabled={!canGoBack} onPress={() => browser.back()} />
      <Tool
        icon={ArrowUp}
        label="Up"
        disabled={!folder || folder === ROOT}
        onPress={() => browser.up()}
      />
      <Tool icon={Compass} label="Go to" disabled={!folder} onPress={goTo} />
      <Tool icon={FolderSearch} label="Search" disabled={!folder} onPress={search} />
      <MenuTool icon={CirclePlus} label="Add" items={folder ? addMenu(folder) : []} />
      <MenuTool icon={Ellipsis} label="More" items={folder ? folderMenu(folder) : []} />
    </Tools>
  );
}
