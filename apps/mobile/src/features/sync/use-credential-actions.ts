import type { Host } from '@shellhaul/model/records';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { Failure } from '@shellhaul/model/failure';
import { addressOf } from '@shellhaul/model/host-list';
import { countOf, listNames } from '@shellhaul/model/wording';
import { findRoute } from '@shellhaul/workbench/connections/route';
import { router } from 'expo-router';
import FileKey from 'lucide-react-native/icons/file-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';

interface CredentialActions {
  chooseKey: (hosts: Host[]) => Promise<void>;
  askPassword: (host: Host) => Promise<void>;
}

export function useCredentialActions(): CredentialActions {
  const { connections, keys, library, store } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();

  async function chooseKey(hosts: Host[]): Promise<void> {
    const ownKeys = store.get(keys.all)
      .map(key => ({ value: key, icon: KeyRound, label: key.label, detail: key.fingerprint }));
    const choice = await dialogs.choose<KeyRecord | '/keys/import' | '/keys'>({
      title: `Key for ${listNames(hosts.map(host => host.data.label))}`,
      message: 'Pick one that they accept. Your other devices keep using their own.',
      choices: [
        ...ownKeys,
        {
          value: '/keys/import',
          icon: FileKey,
          label: 'Import a key',
          detail: 'Then pick it here.',
        },
        {
          value: '/keys',
          icon: Plus,
          label: 'Generate a key',
          detail: 'Then install it on each host.',
        },
      ],
    });
    if (typeof choice === 'string') {
      router.navigate(choice);
    } else if (choice) {
      await connections.keyChoices.choose(choice.id, hosts.map(host => host.id));
      toast(`Key set for ${countOf(hosts.length, 'host')}`);
    }
  }

  async function askPassword(host: Host): Promise<void> {
    // Taken now, so that the password is bound to the address that the user saw while typing it.
    const route = findRoute(library, host.id);
    await dialogs.askText({
      title: `Password for ${host.data.label}`,
      message: `It is kept in this phone’s secure store, for ${addressOf(host.data)} only.`,
      label: 'Password',
      kind: 'secret',
      confirmLabel: 'Save',
      submit: async (password) => {
        if (password === '') {
          throw new Failure('empty-password', 'Password is required');
        }
        await connections.passwords.rememberFor(route, password);
      },
    });
  }

  return { chooseKey, askPassword };
}
