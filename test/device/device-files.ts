import type { DeviceAttributes, DeviceEntry, DeviceFiles, DevicePath, DeviceReader, DeviceWriter, Picked } from '@shellhaul/workbench/transfers/device-files';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { inside } from '@shellhaul/workbench/transfers/device-files';

const HASH_CHUNK_BYTES = 1024 * 1024;
const readAsync = promisify(fs.read);

/** The phone's files over a real folder, with pickers that a test answers beforehand. */
export class NodeDeviceFiles implements DeviceFiles {
  /** The files that were handed to the share sheet. */
  readonly shared: string[] = [];
  /** What is left of the phone's storage. Writes use it up. */
  roomBytes = Infinity;
  /** Makes picked folders refuse everything, as after iOS has ended the app's access. */
  refusesPickedFolders = false;

  private nextPick: string[] = [];

  constructor(readonly folder: string) {}

  /** Sets the files, or the one folder, that the user picks the next time that a picker opens. */
  willPick(...paths: string[]): void {
    this.nextPick = paths;
  }

  /** Where a path really is. */
  locate({ root, names }: DevicePath): string {
    if (this.refusesPickedFolders && root.startsWith('/')) {
      throw new Error('Missing permission.');
    }
    return join(resolve(this.folder, root), ...names);
  }

  async pickFiles(folder: DevicePath): Promise<Picked[]> {
    await this.makeFolder(folder);
    return this.nextPick.splice(0).map((source, index) => {
      const path = inside(folder, String(index));
      // A hard link costs nothing, like the move that follows iOS's picker.
      fs.linkSync(source, this.locate(path));
      return { name: basename(source), path };
    });
  }

  async pickFolder(): Promise<Picked | null> {
    const [root] = this.nextPick.splice(0);
    return root === undefined ? null : { name: basename(root), path: { root, names: [] } };
  }

  async share(file: DevicePath): Promise<void> {
    this.shared.push(this.locate(file));
  }

  async stat(path: DevicePath): Promise<DeviceAttributes | null> {
    const found = this.locate(path);
    return fs.existsSync(found) ? attributesOf(found) : null;
  }

  async list(folder: DevicePath): Promise<DeviceEntry[]> {
    const found = this.locate(folder);
    return fs.readdirSync(found).map(name => ({ name, ...attributesOf(join(found, name)) }));
  }

  async makeFolder(folder: DevicePath): Promise<void> {
    fs.mkdirSync(this.locate(folder), { recursive: true });
  }

  async remove(path: DevicePath): Promise<void> {
    fs.rmSync(this.locate(path), { recursive: true, force: true });
  }

  async openReader(file: DevicePath): Promise<DeviceReader> {
    const descriptor = fs.openSync(this.locate(file), 'r');
    return {
      read: (offset, length) => {
        const bytes = Buffer.allocUnsafe(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      },
      sha256: length => sha256Of(descriptor, length),
      close: async () => fs.closeSync(descriptor),
    };
  }

  async openWriter(file: DevicePath): Promise<DeviceWriter> {
    const descriptor = fs.openSync(this.locate(file), fs.constants.O_WRONLY | fs.constants.O_CREAT);
    return {
      write: (offset, bytes) => {
        if (bytes.length > this.roomBytes) {
          throw new Error('No space left on device');
        }
        this.roomBytes -= fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
      },
      close: async () => fs.closeSync(descriptor),
    };
  }

  async moveFile(from: DevicePath, to: DevicePath): Promise<void> {
    fs.renameSync(this.locate(from), this.locate(to));
  }

  async copyFile(from: DevicePath, to: DevicePath): Promise<void> {
    fs.copyFileSync(this.locate(from), this.locate(to));
  }

  async freeBytes(): Promise<number> {
    const { bavail, bsize } = fs.statfsSync(this.folder);
    return Math.min(bavail * bsize, this.roomBytes);
  }
}

function attributesOf(path: string): DeviceAttributes {
  const stats = fs.statSync(path);
  if (stats.isDirectory()) {
    return { kind: 'folder', size: 0, modifiedMs: 0 };
  }
  return { kind: 'file', size: stats.size, modifiedMs: Math.floor(stats.mtimeMs) };
}

async function sha256Of(descriptor: number, length: number): Promise<string> {
  const hash = createHash('sha256');
  const chunk = Buffer.allocUnsafe(Math.min(length, HASH_CHUNK_BYTES));
  for (let offset = 0; offset < length; offset += chunk.length) {
    const wanted = Math.min(chunk.length, length - offset);
    const { bytesRead } = await readAsync(descriptor, chunk, 0, wanted, offset);
    hash.update(chunk.subarray(0, bytesRead));
  }
  return hash.digest('hex');
}
