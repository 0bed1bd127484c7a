import type { Host } from '@shellhaul/model/records';
import type { Destination } from '@shellhaul/workbench/connections/destination';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { isFailure } from '@shellhaul/model/failure';
import { addressOf } from '@shellhaul/model/host-list';
import { findRoute } from '@shellhaul/workbench/connections/route';
import { installKey, publicKeyLine } from '@shellhaul/workbench/keys/install-key';
import { hostsUsingKey, logInWithKey } from '@shellhaul/workbench/keys/key-use';
import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWorkbench } from '../../app-context';
import { useCopy } from '../../ui/copy';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useTeamsWithKey } from '../teams/use-publishing';

interface KeyInstalling {
  /** Logs in as the host is set to, or with its password if that fails. */
  installOn: (host: Host) => Promise<void>;
  /** For a host that has rejected that login. */
  installAnotherWay: (host: Host) => Promise<void>;
}

export function useInstallKey(key: KeyRecord): KeyInstalling {
  const workbench = useWorkbench();
  const otherKeys = useAtomValue(workbench.keys.all).filter(other => other.id !== key.id);
  const dialogs = useDialogs();
  const copy = useCopy();
  const toast = useToast();
  const teamNames = useTeamsWithKey(key).map(team => team.name);

  async function installOn(host: Host): Promise<void> {
    const destination = await confirm(host);
    if (!destination) {
      return;
    }
    try {
      await install(host, destination);
    } catch (error) {
      if (!isFailure(error, 'login-rejected')) {
        throw error;
      }
      await installAnotherWay(host);
    }
  }

  async function installAnotherWay(host: Host): Promise<void> {
    const way = await dialogs.choose<KeyRecord | 'copy'>({
      title: `${host.data.label} did not let you in`,
      message: `Installing “${key.label}” needs another way in.`,
      choices: [
        ...otherKeys.map(other => (
          { value: other, label: `Log in with “${other.label}”`, icon: KeyRound }
        )),
        {
          value: 'copy',
          label: 'Copy the public key',
          detail: 'Add it to ~/.ssh/authorized_keys yourself',
          icon: Copy,
        },
      ],
    });
    if (way === 'copy') {
      await copy('Public key', publicKeyLine(key));
      return;
    }
    const destination = way && await confirm(host);
    if (destination) {
      await workbench.connections.connectWithKey(host.id, way);
      await install(host, destination);
    }
  }

  /** Resolves to the machine that the user agreed to. */
  async function confirm(host: Host): Promise<Destination | undefined> {
    const route = findRoute(workbench.library, host.id);
    const audience = teamNames.map(name => ` The admins of ${name} will see this address.`);
    const confirmed = await dialogs.confirm({
      title: `Install on ${host.data.label}?`,
      message: `This logs in as ${addressOf(route.host.data)} and adds this line to `
        + `~/.ssh/authorized_keys, unless the key is there already.${audience.join('')}`,
      code: publicKeyLine(key),
      confirmLabel: 'Install',
    });
    return confirmed ? { hostId: host.id, route: route.id } : undefined;
  }

  async function install(host: Host, destination: Destination): Promise<void> {
    const outcome = await installKey(workbench, key, destination);
    toast(outcome === 'added' ? 'Key installed' : 'The key was already there');

    const usedAlready = hostsUsingKey(workbench, key.id).some(each => each.id === host.id);
    const wanted = !usedAlready && await dialogs.confirm({
      title: `Use this key for ${host.data.label}?`,
      message: `From now on, this phone would log in there with “${key.label}”.`,
      confirmLabel: 'Use this key',
      cancelLabel: 'Not now',
    });
    if (wanted) {
      await logInWithKey(workbench, host, key.id);
    }
  }

  return { installOn, installAnotherWay };
}
