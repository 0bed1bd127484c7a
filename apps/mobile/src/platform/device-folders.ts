import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { Directory, File } from 'expo-file-system';

export type Item = File | Directory;

/** What differs between folders behind `file://` URIs and Android's behind `content://` ones. */
export interface DeviceFolders {
  nameOf: (item: Item) => string;
  find: (path: DevicePath) => Item | undefined;
  /** By name. */
  list: (folder: Directory) => Map<string, Item>;
  make: (folder: DevicePath) => void;
  /** Copies a file in from app storage. It takes the name, from any old file, once whole. */
  receive: (from: DevicePath, to: DevicePath) => Promise<void>;
}
