import type { Browser } from '@shellhaul/workbench/files/browser';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { useHost } from '../hosts/use-hosts';

export function useHostLabel(hostId: string): string {
  return useHost(hostId)?.data.label ?? 'this host';
}

export function useBrowser(hostId: string): Browser {
  const { files, library } = useWorkbench();
  // Editing a host can give it a new browser.
  useAtomValue(library.all('host'));
  return files.browser(hostId);
}
