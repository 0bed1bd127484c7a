import { router } from 'expo-router';
import { createContext, use } from 'react';
import { useWorkbench } from '../../app-context';

export const WIPE_WARNING = 'All that Shellhaul keeps here is erased for good: private keys, '
  + 'passwords, hosts, commands, runs, drafts and downloads.';

/** Erases everything and starts the app afresh. `Root` provides it, since it outlives both. */
export const WipeContext = createContext<(() => void) | null>(null);

export function useWipePhone(): () => Promise<void> {
  const { account } = useWorkbench();
  const wipeAndRestart = use(WipeContext)!;
  return async () => {
    await account.signOut();
    router.navigate('/');
    wipeAndRestart();
  };
}
