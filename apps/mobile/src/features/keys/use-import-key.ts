import type { KeyRecord } from '@shellhaul/workbench/keys/key-table';
import { router, useNavigation } from 'expo-router';
import { useWorkbench } from '../../app-context';

/** Returns the action that visits the import screen, and comes back with the key, if any. */
export function useImportKey(): () => Promise<KeyRecord | undefined> {
  const { keys, store } = useWorkbench();
  const navigation = useNavigation();

  function untilBack(): Promise<void> {
    return new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        resolve();
      });
    });
  }

  return async () => {
    const earlierIds = new Set(store.get(keys.all).map(key => key.id));
    router.navigate('/keys/import?next=back');
    await untilBack();
    return store.get(keys.all).find(key => !earlierIds.has(key.id));
  };
}
