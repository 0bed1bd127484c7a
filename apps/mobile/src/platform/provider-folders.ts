import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { File } from 'expo-file-system';
import type { DeviceFolders, Item } from './device-folders';
import { folderOf, inside, isInDownloads, lastName } from '@shellhaul/workbench/transfers/device-files';
import { Directory } from 'expo-file-system';
import { fileAt, makeScratchFolder, plainFolders } from './plain-folders';

/** The phone's own storage and memory cards. Its URIs end in the name; others' need not. */
const STORAGE_PROVIDER = 'content://com.android.externalstorage.documents/';
/** A native copy first asks for each sibling's name, which is too slow for thousands of files. */
const MAX_DIRECT_WRITE_BYTES = 1024 * 1024;

/**
 * Android's picked folders. A child's URI cannot be built from its name, only found by listing, so
 * listings are kept until a folder is next picked.
 */
export class ProviderFolders implements DeviceFolders {
  private readonly listings = new Map<string, Map<string, Item>>();

  static nameOf(folder: Directory): string {
    const isNamed = folder.uri.startsWith(STORAGE_PROVIDER);
    // A folder at the top of a volume reads as "primary:Documents".
    return (isNamed && folder.name.split(':').at(-1)) || 'Folder';
  }

  forgetListings(): void {
    this.listings.clear();
  }

  find(path: DevicePath): Item | undefined {
    let item: Item | undefined = new Directory(path.root);
    for (const name of path.names) {
      item = item instanceof Directory ? this.list(item).get(name) : undefined;
    }
    return item?.exists ? item : undefined;
  }

  list(folder: Directory): Map<string, Item> {
    const listing = this.listings.get(folder.uri) ?? readListing(folder);
    this.listings.set(folder.uri, listing);
    return listing;
  }

  make(path: DevicePath): Directory {
    const existing = this.find(path);
    if (existing instanceof Directory) {
      return existing;
    }
    if (existing || path.names.length === 0) {
      throw new Error('The folder is out of reach, or a file has its name.');
    }
    const parent = this.make(folderOf(path));
    const folder = parent.createDirectory(lastName(path));
    this.list(parent).set(lastName(path), folder);
    return folder;
  }

  /** expo-file-system cannot rename here, so a copy that fails part-way is deleted instead. */
  async receive(from: DevicePath, to: DevicePath): Promise<void> {
    const source = fileAt(from);
    const folder = this.make(folderOf(to));
    this.find(to)?.delete();
    if (source.size <= MAX_DIRECT_WRITE_BYTES) {
      this.writeDirectly(source, folder, lastName(to));
    } else {
      await underName(from, lastName(to), named => this.copyNatively(named, folder, to));
    }
  }

  private writeDirectly(source: File, folder: Directory, name: string): void {
    // With any other type, the provider may add that type's extension to the name.
    const file = folder.createFile(name, 'application/octet-stream');
    try {
      file.write(source.bytesSync());
    } catch (error) {
      file.delete();
      throw error;
    }
    this.list(folder).set(name, file);
  }

  private async copyNatively(source: File, folder: Directory, to: DevicePath): Promise<void> {
    if (this.findAfresh(folder, to)) {
      throw new Error('Another file has taken the name.');
    }
    try {
      await source.copy(folder);
      this.listings.delete(folder.uri);
    } catch (error) {
      this.findAfresh(folder, to)?.delete();
      throw error;
    }
  }

  private findAfresh(folder: Directory, path: DevicePath): Item | undefined {
    this.listings.delete(folder.uri);
    return this.find(path);
  }
}

/**
 * Lends a file under another name, because a native copy keeps its source's. A part is moved there
 * and back, which takes no room. A kept download is copied, so that a crash cannot lose it.
 */
async function underName(
  path: DevicePath,
  name: string,
  work: (named: File) => Promise<void>,
): Promise<void> {
  const scratch = makeScratchFolder();
  const named = fileAt(inside(scratch, name));
  try {
    await (isInDownloads(path) ? fileAt(path).copy(named) : fileAt(path).move(named));
    await work(named);
  } finally {
    if (!fileAt(path).exists) {
      await named.move(fileAt(path));
    }
    plainFolders.find(scratch)?.delete();
  }
}

function readListing(folder: Directory): Map<string, Item> {
  if (folder.uri.startsWith(STORAGE_PROVIDER)) {
    return plainFolders.list(folder);
  }
  // Both calls make the same query, so they list in the same order.
  const items = folder.list();
  const names = folder.info().files ?? [];
  if (names.length !== items.length) {
    throw new Error('The app that holds this folder does not name its files.');
  }
  return new Map(items.map((item, index) => [names[index]!, item]));
}
