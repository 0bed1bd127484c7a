import * as Clipboard from 'expo-clipboard';
import { useToast } from './toast';

/** Returns the function that copies `text` and says so. `what` starts the toast: "Path". */
export function useCopy(): (what: string, text: string) => Promise<void> {
  const toast = useToast();
  return async (what, text) => {
    await Clipboard.setStringAsync(text);
    toast(`${what} copied`);
  };
}
