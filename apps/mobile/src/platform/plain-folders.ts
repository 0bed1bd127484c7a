import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { DeviceFolders, Item } from './device-folders';
import { DOWNLOADS, folderOf, inside, lastName, WORK } from '@shellhaul/workbench/transfers/device-files';
import { Directory, File, Paths } from 'expo-file-system';
import { privateFolder } from './private-folder';
import { partName, swapIn } from './swap-in';

/** App storage on both systems, and picked folders on iOS. */
export const plainFolders: DeviceFolders = { nameOf: item => item.name, find, list, make, receive };

export function fileAt(path: DevicePath): File {
  return new File(uriOf(path));
}

/** A new, empty folder. One that a crash leaves behind is cleared at the next launch. */
export function makeScratchFolder(): DevicePath {
  const folder = inside(WORK, `scratch-${crypto.randomUUID()}`);
  make(folder);
  return folder;
}

/** `new File(folder, name)` leaves brackets unescaped, and Android's URI parser throws on them. */
function uriOf({ root, names }: DevicePath): string {
  return rootUri(root) + names.map(encodeURIComponent).join('/');
}

function rootUri(root: string): string {
  if (root === DOWNLOADS.root) {
    return new Directory(Paths.document, 'Downloads').uri;
  }
  return root === WORK.root ? new Directory(privateFolder(), 'transfers').uri : root;
}

function find(path: DevicePath): Item | undefined {
  const folder = new Directory(uriOf(path));
  const item = folder.exists || path.names.length === 0 ? folder : fileAt(path);
  return item.exists ? item : undefined;
}

function list(folder: Directory): Map<string, Item> {
  return new Map(folder.list().map(item => [item.name, item]));
}

function make(folder: DevicePath): void {
  new Directory(uriOf(folder)).create({ intermediates: true, idempotent: true });
}

async function receive(from: DevicePath, to: DevicePath): Promise<void> {
  const part = inside(folderOf(to), partName());
  try {
    await fileAt(from).copy(fileAt(part));
    swapIn(fileAt(part), lastName(to), find(to), (item, name) => {
      item.rename(name);
      return fileAt(inside(folderOf(to), name));
    });
  } finally {
    find(part)?.delete();
  }
}
