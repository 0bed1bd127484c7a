import type { Host } from '@shellhaul/model/records';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { listNames } from '@shellhaul/model/wording';
import { hostsUsingKey } from '@shellhaul/workbench/keys/key-use';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { goBack } from '../../ui/leaving';
import { useToast } from '../../ui/toast';
import { useIfStillHere } from '../../ui/use-if-still-here';
import { hostChoice, useSortedHosts } from '../hosts/use-hosts';
import { useInstallKey } from './use-install-key';

type KeyActions = Record<'install' | 'rename' | 'remove', () => Promise<void>>;

export function useKeyActions(key: KeyRecord): KeyActions {
  const workbench = useWorkbench();
  const hosts = useSortedHosts();
  const dialogs = useDialogs();
  const toast = useToast();
  const ifStillHere = useIfStillHere();
  const { installOn } = useInstallKey(key);

  async function chooseHost(): Promise<Host | undefined> {
    if (hosts.length === 0) {
      await dialogs.tell('No hosts yet', 'Add a host that you can log in to, then come back here.');
      return undefined;
    }
    const id = await dialogs.choose({ title: 'Install on', choices: hosts.map(hostChoice) });
    return hosts.find(host => host.id === id);
  }

  async function install(): Promise<void> {
    const host = await chooseHost();
    if (host) {
      await installOn(host);
    }
  }

  async function rename(): Promise<void> {
    await dialogs.askText({
      title: 'Rename key',
      label: 'Label',
      initial: key.label,
      confirmLabel: 'Rename',
      submit: label => workbench.keys.rename(key.id, label),
    });
  }

  async function remove(): Promise<void> {
    const users = hostsUsingKey(workbench, key.id).map(host => host.data.label);
    const use = users.length > 0 ? `It is how you log in to ${listNames(users)}. ` : '';
    const confirmed = await dialogs.confirm({
      title: `Delete the key ${key.label}?`,
      message: `${use}Its private half is erased from this phone and cannot be brought back. `
        + 'Hosts that list it in authorized_keys go on listing it.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await workbench.keys.delete(key.id);
      toast('Key deleted');
      ifStillHere(goBack);
    }
  }

  return { install, rename, remove };
}
