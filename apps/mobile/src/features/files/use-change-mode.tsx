import type { Entry } from '@shellhaul/workbench/files/entry';
import type { ModeChange } from '@shellhaul/workbench/files/mode';
import { requireAddressable } from '@shellhaul/workbench/files/entry';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useHostLabel } from '../hosts/use-hosts';
import { PermissionsSheet } from './permissions-sheet';
import { useBrowser } from './use-browser';
import { useOutcomeReport } from './use-outcome-report';

export function useChangeMode(hostId: string): (entries: Entry[]) => Promise<void> {
  const { actions, view } = useBrowser(hostId);
  const host = useHostLabel(hostId);
  const dialogs = useDialogs();
  const report = useOutcomeReport();

  return async (entries) => {
    requireAddressable(entries);
    const change = await dialogs.show<ModeChange>(
      close => <PermissionsSheet host={host} entries={entries} onClose={close} />,
      { closesOnBackdrop: false },
    );
    if (change) {
      view.endSelection();
      await report('changed', await actions.changeMode(entries, change));
    }
  };
}
