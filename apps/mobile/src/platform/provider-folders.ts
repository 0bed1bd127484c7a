import type { DevicePath } from '@shellhaul/workbench/transfers/device-files';
import type { DeviceFolders, Item } from './device-folders';
import { folderOf, inside, lastName } from '@shellhaul/workbench/transfers/device-files';
import { Directory, File } from 'expo-file-system';
import { fileAt } from './plain-folders';
import { providerDocuments } from './provider-documents';
import { partName, swapIn } from './swap-in';

/**
 * Android's picked folders. A child's URI cannot be built from its name, only found by listing, so
 * listings are kept until a folder is next picked.
 */
export class ProviderFolders implements DeviceFolders {
  private readonly listings = new Map<string, Map<string, Item>>();

  nameOf(item: Item): string {
    return providerDocuments().nameOf(item.uri);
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
    const listing = this.listings.get(folder.uri)
      ?? new Map(folder.list().map(item => [this.nameOf(item), item]));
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

  async receive(from: DevicePath, to: DevicePath): Promise<void> {
    const folder = this.make(folderOf(to));
    const partPath = inside(folderOf(to), partName());
    // With any other type, the provider may add that type's extension to the name.
    const part = folder.createFile(lastName(partPath), 'application/octet-stream');
    try {
      await providerDocuments().copyContent(fileAt(from).uri, part.uri);
      const placed = swapIn(part, lastName(to), this.find(to), rename);
      this.list(folder).set(this.nameOf(placed), placed);
    } catch (error) {
      // A rename may have changed URIs, so the part is looked up afresh.
      this.listings.delete(folder.uri);
      this.find(partPath)?.delete();
      this.list(folder).delete(lastName(partPath));
      throw error;
    }
  }
}

function rename(item: Item, name: string): File {
  return new File(providerDocuments().rename(item.uri, name));
}
