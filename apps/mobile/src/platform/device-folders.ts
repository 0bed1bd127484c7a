import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { Directory, File } from 'expo-file-system';

export type Item = File | Directory;

/** What differs between folders behind `file://` URIs and Android's behind `content://` ones. */
export interface DeviceFolders {
  find: (path: DevicePath) => Item | undefined;
  /** By name. */
  list: (folder: Directory) => Map<string, Item>;
  make: (folder: DevicePath) => void;
  /** Copies a file in from app storage, in place of any file of that name. */
  receive: (from: DevicePath, to: DevicePath) => Promise<void>;
}
