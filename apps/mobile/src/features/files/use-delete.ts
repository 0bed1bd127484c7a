import type { Entry } from '@shellhaul/workbench/files/entry';
import { formatCount } from '@shellhaul/model/wording';
import { pathOf } from '@shellhaul/workbench/files/entry';
import { describeDeletion, nameEntries } from '@shellhaul/workbench/files/file-words';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useHostLabel } from '../hosts/use-hosts';
import { useBrowser } from './use-browser';
import { useOutcomeReport } from './use-outcome-report';

const MAX_PATHS_SHOWN = 6;

export function useDelete(hostId: string): (entries: Entry[]) => Promise<void> {
  const { actions, view } = useBrowser(hostId);
  const host = useHostLabel(hostId);
  const dialogs = useDialogs();
  const report = useOutcomeReport();

  return async (entries) => {
    const inventory = await actions.count(entries);
    const confirmed = await dialogs.confirm({
      title: `Delete ${nameEntries(entries)} from ${host}?`,
      message: describeDeletion(entries, inventory),
      code: listPaths(entries),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      view.endSelection();
      await report('deleted', await actions.delete(inventory));
    }
  };
}

function listPaths(entries: Entry[]): string {
  const lines = entries.slice(0, MAX_PATHS_SHOWN).map(entry => showName(pathOf(entry)));
  if (entries.length > lines.length) {
    lines.push(`and ${formatCount(entries.length - lines.length)} more`);
  }
  return lines.join('\n');
}
