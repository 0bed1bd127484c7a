import type { Host } from '@shellhaul/model/records';
import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { Failure } from '@shellhaul/model/failure';
import { addressOf } from '@shellhaul/model/host-list';
import { countOf } from '@shellhaul/model/wording';
import { findRoute } from '@shellhaul/workbench/connections/route';
import { router } from 'expo-router';
import FileKey from 'lucide-react-native/icons/file-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useToast } from '../../ui/toast';
import { useGenerateKey } from '../keys/use-generate-key';
import { useImportKey } from '../keys/use-import-key';

interface CredentialActions {
  chooseKey: (hosts: Host[]) => Promise<void>;
  askPassword: (host: Host) => Promise<void>;
}

export function useCredentialActions(): CredentialActions {
  const { connections, keys, library, store } = useWorkbench();
  const dialogs = useDialogs();
  const toast = useToast();
  const importKey = useImportKey();
  const generate = useGenerateKey(key => router.navigate(`/keys/${key.id}`));

  async function chooseKey(hosts: Host[]): Promise<void> {
    const ownKeys = store.get(keys.all)
      .map(key => ({ value: key, icon: KeyRound, label: key.label, detail: key.fingerprint }));
    const choice = await dialogs.choose<KeyRecord | 'import' | 'generate'>({
      title: `Key for ${hosts.length === 1 ? hosts[0]!.data.label : countOf(hosts.length, 'host')}`,
      message: 'Pick one that they accept. Your other devices keep using their own.',
      choices: [
        ...ownKeys,
        { value: 'import', icon: FileKey, label: 'Import a key' },
        {
          value: 'generate',
          icon: Plus,
          label: 'Generate a key',
          detail: 'Then install it on each host.',
        },
      ],
    });
    if (choice === 'generate') {
      await generate();
      return;
    }
    const key = choice === 'import' ? await importKey() : choice;
    if (key) {
      await connections.keyChoices.choose(key.id, hosts.map(host => host.id));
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
