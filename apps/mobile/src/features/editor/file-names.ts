import type { FileRef } from '@shellhaul/workbench/editor/snapshot';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { nameOf } from '@shellhaul/workbench/files/remote-path';
import { useHostLabel } from '../hosts/use-hosts';

/** How a file is called on the screen. */
export interface FileNames {
  name: string;
  path: string;
  host: string;
}

export function useFileNames({ hostId, path }: FileRef): FileNames {
  return { name: showName(nameOf(path)), path: showName(path), host: useHostLabel(hostId) };
}
