import { z } from 'zod';

/**
 * A place on the phone: a root, and the names that lead down from it. The root is `downloads`,
 * `work` or the URI of a picked folder. iOS moves an app's own folders, so their URIs are not kept.
 */
export const devicePathSchema = z.object({ root: z.string(), names: z.array(z.string()) });
export type DevicePath = z.infer<typeof devicePathSchema>;

/** App storage that the user can browse. */
export const DOWNLOADS: DevicePath = { root: 'downloads', names: [] };
/** App storage for parts of downloads and copies of picked files, in a folder for each transfer. */
export const WORK: DevicePath = { root: 'work', names: [] };

export interface Picked {
  name: string;
  path: DevicePath;
}

export interface DeviceAttributes {
  kind: 'file' | 'folder';
  /** Neither is known for a folder, which has 0 for both. */
  size: number;
  modifiedMs: number;
}

export interface DeviceEntry extends DeviceAttributes {
  name: string;
}

export interface DeviceReader {
  /** Gives fewer bytes only at the end of the file. */
  read: (offset: number, length: number) => Uint8Array;
  /** The SHA-256 of the first `length` bytes, in hex. */
  sha256: (length: number) => Promise<string>;
  close: () => Promise<void>;
}

export interface DeviceWriter {
  write: (offset: number, bytes: Uint8Array) => void;
  close: () => Promise<void>;
}

/** The phone's files, pickers and share sheet. */
export interface DeviceFiles {
  /** Copies the picked files into `folder`, since access to them would end with the process. */
  pickFiles: (folder: DevicePath) => Promise<Picked[]>;
  /** `null` when the user gives no access. */
  pickFolder: () => Promise<Picked | null>;
  /** For a file in app storage. The system does not tell whether the user went through with it. */
  share: (file: DevicePath) => Promise<void>;

  stat: (path: DevicePath) => Promise<DeviceAttributes | null>;
  list: (folder: DevicePath) => Promise<DeviceEntry[]>;
  /** Makes its parents too. A folder that exists is fine. */
  makeFolder: (folder: DevicePath) => Promise<void>;
  /** Removes a file or a whole folder from app storage. One that is missing is fine. */
  remove: (path: DevicePath) => Promise<void>;

  openReader: (file: DevicePath) => Promise<DeviceReader>;
  /** For app storage. Creates the file if need be, and keeps what it holds. */
  openWriter: (file: DevicePath) => Promise<DeviceWriter>;
  /** Within app storage. Replaces a file of that name, and refuses a folder. */
  moveFile: (from: DevicePath, to: DevicePath) => Promise<void>;
  /** From app storage to a picked folder. Replaces a file of that name, and refuses a folder. */
  copyFile: (from: DevicePath, to: DevicePath) => Promise<void>;
  freeBytes: () => Promise<number>;
}

/** The only way down from a path, so that no name can lead out of its folder. */
export function inside(folder: DevicePath, ...names: string[]): DevicePath {
  const unsafe = names.find(name => /^\.{0,2}$|[/\0]/.test(name));
  if (unsafe !== undefined) {
    throw new Error(`“${unsafe}” is not a file name.`);
  }
  return { root: folder.root, names: [...folder.names, ...names] };
}

export function folderOf({ root, names }: DevicePath): DevicePath {
  return { root, names: names.slice(0, -1) };
}

export function lastName({ names }: DevicePath): string {
  return names.at(-1) ?? '';
}

export function isInDownloads(path: DevicePath): boolean {
  return path.root === DOWNLOADS.root;
}

export async function withReader<Result>(
  deviceFiles: DeviceFiles,
  file: DevicePath,
  work: (reader: DeviceReader) => Promise<Result>,
): Promise<Result> {
  const reader = await deviceFiles.openReader(file);
  try {
    return await work(reader);
  } finally {
    await reader.close();
  }
}

export function sha256OnPhone(
  deviceFiles: DeviceFiles,
  file: DevicePath,
  length: number,
): Promise<string> {
  return withReader(deviceFiles, file, reader => reader.sha256(length));
}

/** Deletes all that transfers keep in app storage. Picked folders are left alone. */
export async function eraseAppStorage(deviceFiles: DeviceFiles): Promise<void> {
  await deviceFiles.remove(DOWNLOADS);
  await deviceFiles.remove(WORK);
}
