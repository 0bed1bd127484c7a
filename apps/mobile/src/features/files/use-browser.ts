import type { Browser } from '@shellhaul/workbench/files/browser';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';

export function useBrowser(hostId: string): Browser {
  const { files, library } = useWorkbench();
  // Editing a host can give it a new browser.
  useAtomValue(library.all('host'));
  return files.browser(hostId);
}
