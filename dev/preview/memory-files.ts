import type { DeviceAttributes, DeviceEntry, DevicePath, DeviceReader, DeviceWriter } from '@shellhaul/workbench/transfers/device-files';
import { folderOf, lastName } from '@shellhaul/workbench/transfers/device-files';

export interface MemoryItem extends DeviceAttributes {
  /** Grows by doubling, so it may be longer than `size`. */
  bytes: Uint8Array<ArrayBuffer>;
}

const FOLDER: MemoryItem = { kind: 'folder', size: 0, modifiedMs: 0, bytes: new Uint8Array() };

/** A file system in memory. A page has no other that it can read and write without waiting. */
export class MemoryFiles {
  constructor(
    private readonly items: Map<string, MemoryItem>,
    /** `item` is absent when it was removed. */
    private readonly onChange: (key: string, item?: MemoryItem) => Promise<unknown>,
  ) {}

  async stat(path: DevicePath): Promise<DeviceAttributes | null> {
    const item = this.items.get(keyOf(path));
    return item ? attributesOf(item) : null;
  }

  async list(folder: DevicePath): Promise<DeviceEntry[]> {
    this.require(folder, 'folder');
    return this.keysBelow(folder)
      .map(key => ({ key, names: key.split('/').slice(1).map(decodeURIComponent) }))
      .filter(({ names }) => names.length === folder.names.length + 1)
      .map(({ key, names }) => ({ name: names.at(-1)!, ...attributesOf(this.items.get(key)!) }));
  }

  async makeFolder(folder: DevicePath): Promise<void> {
    if (!this.items.has(keyOf(folder))) {
      if (folder.names.length > 0) {
        await this.makeFolder(folderOf(folder));
      }
      await this.set(folder, FOLDER);
    }
    this.require(folder, 'folder');
  }

  async remove(path: DevicePath): Promise<void> {
    const isFile = this.items.get(keyOf(path))?.kind === 'file';
    const doomed = [keyOf(path), ...isFile ? [] : this.keysBelow(path)];
    doomed.forEach(key => this.items.delete(key));
    await Promise.all(doomed.map(key => this.onChange(key)));
  }

  async openReader(file: DevicePath): Promise<DeviceReader> {
    const bytes = this.readWhole(file);
    return {
      read: (offset, length) => bytes.slice(offset, offset + length),
      sha256: async (length) => {
        const digest = await crypto.subtle.digest('SHA-256', bytes.subarray(0, length));
        return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('');
      },
      close: async () => {},
    };
  }

  async openWriter(file: DevicePath): Promise<DeviceWriter> {
    if (!this.items.has(keyOf(file))) {
      await this.writeWhole(file, new Uint8Array());
    }
    const item = this.require(file, 'file');
    return {
      write: (offset, bytes) => {
        item.size = Math.max(item.size, offset + bytes.length);
        item.modifiedMs = Date.now();
        if (item.size > item.bytes.length) {
          const larger = new Uint8Array(item.size * 2);
          larger.set(item.bytes);
          item.bytes = larger;
        }
        item.bytes.set(bytes, offset);
      },
      close: () => this.set(file, item),
    };
  }

  async moveFile(from: DevicePath, to: DevicePath): Promise<void> {
    await this.writeWhole(to, this.readWhole(from));
    await this.remove(from);
  }

  async copyFile(from: DevicePath, to: DevicePath): Promise<void> {
    await this.writeWhole(to, this.readWhole(from).slice());
  }

  readWhole(file: DevicePath): Uint8Array<ArrayBuffer> {
    const { bytes, size } = this.require(file, 'file');
    return bytes.subarray(0, size);
  }

  async writeWhole(file: DevicePath, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.require(folderOf(file), 'folder');
    if (this.items.has(keyOf(file))) {
      this.require(file, 'file');
    }
    await this.set(file, { kind: 'file', size: bytes.length, modifiedMs: Date.now(), bytes });
  }

  private keysBelow(folder: DevicePath): string[] {
    const prefix = `${keyOf(folder)}/`;
    return [...this.items.keys()].filter(key => key.startsWith(prefix));
  }

  private async set(path: DevicePath, item: MemoryItem): Promise<void> {
    this.items.set(keyOf(path), item);
    await this.onChange(keyOf(path), item);
  }

  private require(path: DevicePath, kind: MemoryItem['kind']): MemoryItem {
    const item = this.items.get(keyOf(path));
    if (item?.kind !== kind) {
      throw new Error(`${lastName(path)} is not a ${kind}.`);
    }
    return item;
  }
}

function keyOf({ root, names }: DevicePath): string {
  return [root, ...names].map(encodeURIComponent).join('/');
}

function attributesOf({ kind, size, modifiedMs }: MemoryItem): DeviceAttributes {
  return { kind, size, modifiedMs };
}
