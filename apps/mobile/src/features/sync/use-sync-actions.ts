import { serverName } from '@shellhaul/workbench/cloud/server-address';
import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import { useWorkbench } from '../../app-context';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useIfStillHere } from '../../ui/use-if-still-here';

interface SyncActions {
  /** Asks first if the library is another account's. Resolves to whether uploading may go on. */
  mayUpload: () => Promise<boolean>;
  turnOn: () => Promise<void>;
}

export function useSyncActions(): SyncActions {
  const { account, connections, library, ownership, store, sync } = useWorkbench();
  const dialogs = useDialogs();
  const ifStillHere = useIfStillHere();

  async function mayUpload(): Promise<boolean> {
    const owner = store.get(ownership.otherOwner);
    if (!owner) {
      return true;
    }
    const choice = await dialogs.choose({
      title: 'This library is another account’s',
      message: `The hosts and commands on this phone belong to ${owner.email} on `
        + `${serverName(owner.serverUrl)}. You are now ${account.session().profile.email}.`,
      choices: [
        {
          value: 'merge',
          icon: Merge,
          label: 'Upload them to this account',
          detail: 'They are merged with what it has.',
        },
        {
          value: 'start-empty',
          icon: Replace,
          label: 'Use only this account’s',
          detail: 'This phone’s go to Recently deleted.',
        },
      ] as const,
    });
    if (choice) {
      await ownership.handOver(choice);
    }
    return choice !== undefined;
  }

  async function turnOn(): Promise<void> {
    const ownHostIds = new Set(store.get(library.all('host')).map(host => host.id));
    if (!await mayUpload()) {
      return;
    }
    await sync.turnOn();
    // A failure shows in sync's status, and sync tries again by itself.
    await Promise.allSettled([sync.now()]);
    if (store.get(connections.hostsNeedingCredentials).some(host => !ownHostIds.has(host.id))) {
      ifStillHere(() => router.navigate('/sync/finish-setup'));
    }
  }

  return { mayUpload, turnOn };
}
