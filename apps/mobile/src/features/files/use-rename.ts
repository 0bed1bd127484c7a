import type { Entry } from '@shellhaul/workbench/files/entry';
import { pathOf } from '@shellhaul/workbench/files/entry';
import { quoteName } from '@shellhaul/workbench/files/file-words';
import { pathForNewName } from '@shellhaul/workbench/files/new-name';
import { nameOf } from '@shellhaul/workbench/files/remote-path';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useHostLabel } from '../hosts/use-hosts';
import { useBrowser } from './use-browser';

export function useRename(hostId: string): (entry: Entry) => Promise<void> {
  const { actions } = useBrowser(hostId);
  const host = useHostLabel(hostId);
  const dialogs = useDialogs();
  const toast = useToast();

  return async (entry) => {
    const oldPath = pathOf(entry);

    async function submit(name: string): Promise<void> {
      const newPath = pathForNewName(entry.folder, name);
      const confirmed = newPath !== oldPath && await dialogs.confirm({
        title: `Rename on ${host}?`,
        message: `${quoteName(entry.name)} will become ${quoteName(nameOf(newPath))}.`,
        confirmLabel: 'Rename',
      });
      if (confirmed) {
        await actions.rename(entry, name);
        toast('Renamed');
      }
    }

    await dialogs.askText({
      title: `Rename ${quoteName(entry.name)}`,
      label: 'New name',
      kind: 'fileName',
      initial: entry.name,
      confirmLabel: 'Continue',
      submit,
    });
  };
}
