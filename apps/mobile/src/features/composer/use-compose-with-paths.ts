import { router } from 'expo-router';
import { useWorkbench } from '../../app-context';

/** Returns the function that adds absolute paths to the draft, quoted, and opens the Composer. */
export function useComposeWithPaths(hostId: string): (paths: string[]) => Promise<void> {
  const { composer } = useWorkbench();
  return async (paths) => {
    await composer.composeWithPaths(hostId, paths);
    router.navigate('/composer');
  };
}
