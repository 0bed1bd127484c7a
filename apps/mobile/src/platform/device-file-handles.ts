import type { DeviceReader, DeviceWriter } from '@shellhaul/workbench/transfers/device-files';
import type { File, FileHandle } from 'expo-file-system';
import { inside } from '@shellhaul/workbench/transfers/device-files';
import { FileMode } from 'expo-file-system';
import { createHash } from 'react-native-quick-crypto';
import { fileAt, makeScratchFolder, plainFolders } from './plain-folders';

const HASH_CHUNK_BYTES = 256 * 1024;
/** Reading blocks the JavaScript thread, so hashing gives way each time that it has read this. */
const HASH_TURN_BYTES = 16 * HASH_CHUNK_BYTES;

export function readerOf(file: File): DeviceReader {
  const read: DeviceReader['read'] = (offset, length) =>
    withHandle(file, FileMode.ReadOnly, offset, handle => handle.readBytes(length));
  return { read, sha256: length => sha256Of(read, length), close: async () => {} };
}

/** For `content://` files: a handle on one can be closed at any time by garbage collection. */
export async function readerOfCopy(file: File): Promise<DeviceReader> {
  const scratch = makeScratchFolder();
  const copy = fileAt(inside(scratch, 'copy'));
  const close = async (): Promise<void> => plainFolders.find(scratch)?.delete();
  try {
    await file.copy(copy);
  } catch (error) {
    await close();
    throw error;
  }
  return { ...readerOf(copy), close };
}

export function writerOf(file: File): DeviceWriter {
  if (!file.exists) {
    file.create();
  }
  return {
    write: (offset, bytes) =>
      withHandle(file, FileMode.ReadWrite, offset, handle => handle.writeBytes(bytes)),
    close: async () => {},
  };
}

/** Each call has its own handle. iOS allows 256 open files, and more than that can be in flight. */
function withHandle<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

async function sha256Of(read: DeviceReader['read'], length: number): Promise<string> {
  const hash = createHash('sha256');
  for (let offset = 0; offset < length; offset += HASH_CHUNK_BYTES) {
    if (offset > 0 && offset % HASH_TURN_BYTES === 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
    hash.update(read(offset, Math.min(HASH_CHUNK_BYTES, length - offset)));
  }
  return hash.digest('hex');
}
