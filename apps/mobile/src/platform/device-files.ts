import type { DeviceAttributes, DeviceEntry, DeviceFiles, DevicePath, Picked } from '@shellhaul/workbench/transfers/device-files';
import type { DeviceFolders, Item } from './device-folders';
import { inside, lastName } from '@shellhaul/workbench/transfers/device-files';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { readerOf, readerOfCopy, writerOf } from './device-file-handles';
import { fileAt, plainFolders } from './plain-folders';
import { ProviderFolders } from './provider-folders';

/** Android's, then iOS's. */
const PICKER_CANCELLED: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export function createDeviceFiles(): DeviceFiles {
  const providerFolders = new ProviderFolders();

  function foldersOf({ root }: DevicePath): DeviceFolders {
    return isFromProvider(root) ? providerFolders : plainFolders;
  }

  async function list(path: DevicePath): Promise<DeviceEntry[]> {
    const folder = foldersOf(path).find(path);
    if (!(folder instanceof Directory)) {
      throw new TypeError(`${lastName(path)} is not a folder.`);
    }
    const items = [...foldersOf(path).list(folder)];
    return items.map(([name, item]) => ({ name, ...attributesOf(item) }));
  }

  /** `overwrite` would delete a folder, with all that is in it. */
  function refuseFolder(path: DevicePath): void {
    if (foldersOf(path).find(path) instanceof Directory) {
      throw new TypeError(`${lastName(path)} is a folder.`);
    }
  }

  return {
    pickFiles,
    pickFolder: async () => {
      const folder = await pickDirectory();
      if (!folder) {
        return null;
      }
      providerFolders.forgetListings();
      const path = { root: folder.uri, names: [] };
      return { name: foldersOf(path).nameOf(folder), path };
    },
    share: file => shareAsync(fileAt(file).uri),

    stat: async (path) => {
      const item = foldersOf(path).find(path);
      return item ? attributesOf(item) : null;
    },
    list,
    makeFolder: async folder => void foldersOf(folder).make(folder),
    remove: async path => plainFolders.find(path)?.delete(),

    openReader: async (path) => {
      const file = foldersOf(path).find(path);
      if (!(file instanceof File)) {
        throw new TypeError(`${lastName(path)} is not a file.`);
      }
      return isFromProvider(file.uri) ? readerOfCopy(file) : readerOf(file);
    },
    openWriter: async file => writerOf(fileAt(file)),
    moveFile: async (from, to) => {
      refuseFolder(to);
      await fileAt(from).move(fileAt(to), { overwrite: true });
    },
    copyFile: async (from, to) => {
      refuseFolder(to);
      await foldersOf(to).receive(from, to);
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}

async function pickFiles(folder: DevicePath): Promise<Picked[]> {
  // The picker's own copying would run on the UI thread.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  const picked: Picked[] = [];
  plainFolders.make(folder);
  for (const { name, uri } of assets ?? []) {
    const path = inside(folder, String(picked.length));
    // Android hands over the user's own file. iOS has made a copy already.
    const source = new File(uri);
    await (isFromProvider(uri) ? source.copy(fileAt(path)) : source.move(fileAt(path)));
    picked.push({ name, path });
  }
  return picked;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && PICKER_CANCELLED.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

function isFromProvider(uri: string): boolean {
  return uri.startsWith('content://');
}

function attributesOf(item: Item): DeviceAttributes {
  if (item instanceof Directory) {
    // A folder's time comes only from info(), which also adds up the size of all that is below.
    return { kind: 'folder', size: 0, modifiedMs: 0 };
  }
  // Whatever its type says, the size too is null for a file that cannot be read.
  return { kind: 'file', size: item.size ?? 0, modifiedMs: item.lastModified ?? 0 };
}
