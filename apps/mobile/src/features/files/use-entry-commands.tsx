import type { Entry } from '@shellhaul/workbench/files/entry';
import type { WalkedEntry } from '@shellhaul/workbench/files/walk-tree';
import { opensAs, pathOf } from '@shellhaul/workbench/files/entry';
import { useWorkbench } from '../../app-context';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { feelSelection } from '../../ui/haptics';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { useComposeWithPaths } from '../composer/use-compose-with-paths';
import { useOpenInEditor } from '../editor/use-open-in-editor';
import { useOpenTerminalHere } from '../terminal/use-open-terminal-here';
import { useDownload } from '../transfers/use-download';
import { InfoSheet } from './info-sheet';
import { showPicture } from './routes';
import { SizeSheet } from './size-sheet';
import { useBrowser } from './use-browser';
import { useChangeMode } from './use-change-mode';
import { useDelete } from './use-delete';
import { useMoveEntries } from './use-move-entries';
import { useRename } from './use-rename';

type OnOne = (entry: Entry) => unknown;
type OnSome = (entries: Entry[]) => unknown;

/** What the menus and the selection bar can do with entries. Each asks its own questions. */
export interface EntryCommands {
  open: OnOne;
  edit: OnOne;
  follow: OnOne;
  openTerminal: OnOne;
  showInfo: OnOne;
  showSize: OnOne;
  toggle: OnOne;
  rename: OnOne;
  copyPaths: OnSome;
  compose: OnSome;
  download: OnSome;
  move: OnSome;
  changeMode: OnSome;
  delete: OnSome;
}

export function useEntryCommands(hostId: string): EntryCommands {
  const { lifetime, store } = useWorkbench();
  const browser = useBrowser(hostId);
  const dialogs = useDialogs();
  const ifStillHere = useIfStillHere();
  const copy = useCopy();
  const openInEditor = useOpenInEditor();
  const openTerminalHere = useOpenTerminalHere(hostId);
  const composeWithPaths = useComposeWithPaths(hostId);
  const downloadPaths = useDownload(hostId);

  async function download(entries: Entry[]): Promise<void> {
    const isFolder = entries.some(entry => opensAs(entry) === 'folder');
    if (await downloadPaths(entries.map(pathOf), { isFolder })) {
      browser.view.endSelection();
    }
  }

  function copyPaths(entries: Entry[]): Promise<void> {
    return copy(entries.length === 1 ? 'Path' : 'Paths', entries.map(pathOf).join('\n'));
  }

  function showInfo(entry: Entry): void {
    void dialogs.show(close => (
      <InfoSheet
        browser={browser}
        entry={entry}
        onCopyPath={() => copyPaths([entry])}
        onDownload={() => download([entry])}
        onClose={close}
      />
    ));
  }

  async function showSize(folder: Entry): Promise<void> {
    const inventory = await browser.actions.count([folder]);
    const picked = await dialogs.show<WalkedEntry>(close => (
      <SizeSheet browser={browser} folder={folder} inventory={inventory} onClose={close} />
    ));
    if (picked) {
      await browser.leadTo(picked);
    }
  }

  async function open(entry: Entry): Promise<void> {
    const { as, path } = await browser.openingFor(entry);
    if (as === 'folder') {
      lifetime.background(browser.open(path));
    } else if (as === 'picture') {
      lifetime.background(browser.gallery.open(entry, store.get(browser.view.rows)));
      ifStillHere(() => showPicture(hostId));
    } else if (as === 'text') {
      ifStillHere(() => openInEditor(hostId, path));
    } else {
      showInfo(entry);
    }
  }

  return {
    open,
    showInfo,
    showSize,
    copyPaths,
    download,
    edit: entry => openInEditor(hostId, pathOf(entry)),
    follow: entry => openInEditor(hostId, pathOf(entry), { follow: true }),
    openTerminal: entry => openTerminalHere(pathOf(entry)),
    compose: entries => composeWithPaths(entries.map(pathOf)),
    toggle: (entry) => {
      feelSelection();
      browser.view.toggle(entry);
    },
    rename: useRename(hostId),
    move: useMoveEntries(hostId),
    changeMode: useChangeMode(hostId),
    delete: useDelete(hostId),
  };
}
