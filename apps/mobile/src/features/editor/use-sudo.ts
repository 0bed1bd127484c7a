import type { AskPassword } from '@shellhaul/workbench/editor/sudo-shell';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useHostLabel } from '../hosts/use-hosts';

/** Returns the function that asks for the sudo password, should the host want one. */
export function useSudo(hostId: string): AskPassword {
  const dialogs = useDialogs();
  const host = useHostLabel(hostId);
  return async attempt => await dialogs.askText({
    title: `sudo on ${host}`,
    error: attempt > 1 ? 'That password was not accepted. Try again.' : undefined,
    label: 'Password for sudo',
    hint: 'It goes to sudo once, and is not kept.',
    kind: 'secret',
    confirmLabel: 'Continue',
    submit: password => password,
  }) ?? null;
}
