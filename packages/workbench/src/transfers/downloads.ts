import type { AskConflict } from './conflicts';
import type { DeviceEntry, DeviceFiles, DevicePath } from './device-files';
import { Failure } from '@shellhaul/model/failure';
import { sortByName } from '@shellhaul/model/name-order';
import { phoneFolder, settleNames } from './conflicts';
import { inside, lastName } from './device-files';
import { toFailure } from './failures';

export interface Download extends DeviceEntry {
  path: DevicePath;
}

/** The downloads that are kept in app storage. */
export class Downloads {
  constructor(private readonly deviceFiles: DeviceFiles) {}

  /** Folders, then files, by name. In Downloads itself the newest file comes first. */
  async list(folder: DevicePath): Promise<Download[]> {
    const byName = sortByName(await this.read(folder), entry => entry.name);
    const folders = byName.filter(entry => entry.kind === 'folder');
    const files = byName.filter(entry => entry.kind === 'file');
    if (folder.names.length === 0) {
      files.sort((left, right) => right.modifiedMs - left.modifiedMs);
    }
    return [...folders, ...files].map(entry => ({ ...entry, path: inside(folder, entry.name) }));
  }

  async share(file: DevicePath): Promise<void> {
    await this.find(file);
    await this.deviceFiles.share(file);
  }

  delete(path: DevicePath): Promise<void> {
    return this.deviceFiles.remove(path);
  }

  /** Copies to a folder that the user picks. Resolves to its name, or `null` if they gave up. */
  async saveToFolder(path: DevicePath, ask: AskConflict): Promise<string | null> {
    const download = await this.find(path);
    const folder = await this.deviceFiles.pickFolder();
    if (!folder) {
      return null;
    }
    const arrival = { name: download.name, describe: async () => download };
    const settled = await settleNames([arrival], phoneFolder(this.deviceFiles, folder.path), ask);
    if (!settled?.[0]) {
      return null;
    }
    try {
      await this.copy(download, inside(folder.path, settled[0].name));
    } catch (error) {
      throw await toFailure(this.deviceFiles, error);
    }
    return folder.name;
  }

  /** Downloads is not there before its first file. */
  private async read(folder: DevicePath): Promise<DeviceEntry[]> {
    try {
      return await this.deviceFiles.stat(folder) ? await this.deviceFiles.list(folder) : [];
    } catch (cause) {
      const message = 'This phone could not read the folder. Try again, or restart Shellhaul.';
      throw new Failure('phone-error', message, { cause });
    }
  }

  private async copy({ kind, path }: Download, to: DevicePath): Promise<void> {
    if (kind === 'file') {
      await this.deviceFiles.copyFile(path, to);
      return;
    }
    await this.deviceFiles.makeFolder(to);
    for (const child of await this.list(path)) {
      await this.copy(child, inside(to, child.name));
    }
  }

  private async find(path: DevicePath): Promise<Download> {
    const name = lastName(path);
    const attributes = await this.deviceFiles.stat(path);
    if (!attributes) {
      throw new Failure('not-found', `${name} is no longer in Downloads. Download it again.`);
    }
    return { ...attributes, name, path };
  }
}
