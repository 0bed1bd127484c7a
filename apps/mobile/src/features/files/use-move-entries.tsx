import type { Entry } from '@shellhaul/workbench/files/entry';
import type { IfTaken } from '@shellhaul/workbench/files/move-entry';
import { requireAddressable } from '@shellhaul/workbench/files/entry';
import { listEntries } from '@shellhaul/workbench/files/file-words';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useHostLabel } from '../hosts/use-hosts';
import { FolderPicker } from './folder-picker';
import { useBrowser } from './use-browser';
import { useOutcomeReport } from './use-outcome-report';

export function useMoveEntries(hostId: string): (entries: Entry[]) => Promise<void> {
  const browser = useBrowser(hostId);
  const host = useHostLabel(hostId);
  const dialogs = useDialogs();
  const report = useOutcomeReport();

  function askAbout(taken: Entry[], folder: string): Promise<IfTaken | undefined> {
    const hasFiles = taken.some(entry => entry.kind !== 'folder');
    return dialogs.choose<IfTaken>({
      title: taken.length === 1 ? 'That name is taken' : 'Those names are taken',
      message: `${showName(folder)} on ${host} already has ${listEntries(taken)}. `
        + 'Nothing has been moved yet.',
      choices: [
        { value: 'keep-both', label: 'Keep both', detail: 'Adds a number to the name' },
        {
          value: 'overwrite',
          label: 'Overwrite',
          detail: hasFiles ? 'Replaces a file, and never a folder' : 'A folder is never replaced',
          destructive: true,
          disabled: !hasFiles,
        },
      ],
    });
  }

  return async (entries) => {
    requireAddressable(entries);
    const folder = await dialogs.show<string>(close => (
      <FolderPicker browser={browser} entries={entries} onClose={close} />
    ));
    if (folder === undefined) {
      return;
    }
    const taken = await browser.actions.findTaken(entries, folder);
    const ifTaken = taken.length > 0 ? await askAbout(taken, folder) : 'refuse';
    if (ifTaken === undefined) {
      return;
    }
    browser.view.endSelection();
    const outcome = await browser.actions.move(entries, folder, { taken, ifTaken });
    await report('moved', outcome, { label: 'Show', onPress: () => browser.open(folder) });
  };
}
