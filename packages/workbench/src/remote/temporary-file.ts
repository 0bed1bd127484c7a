import type { Sftp, SftpHandle } from '@shellhaul/ssh/sftp';
import type { Flow } from './ranges';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import posix from 'path-browserify';
import { v4 as randomId } from 'uuid';
import { explainFailure } from './explain-failure';
import { writeRange } from './ranges';

/** For a file that will replace another, so that it is never more readable than the original. */
export const PRIVATE_MODE = 0o600;
/** For a file under a new name. The server's umask narrows it. */
export const NEW_FILE_MODE = 0o664;

export interface Content {
  size: number;
  read: (offset: number, length: number) => Uint8Array;
}

interface FillOptions extends Flow {
  /** Where an earlier attempt stopped. */
  start?: number;
  onWritten?: (offset: number) => void;
  /** Waits for the host's disk, so that a power cut cannot take both the old file and the new. */
  flush?: boolean;
}

/** The name leaves out the target's own, which may already be as long as a name can be. */
export function temporaryPathIn(folder: string, id: string = randomId()): string {
  return posix.join(folder, `.shellhaul-${id}.part`);
}

/**
 * Writes `bytes` whole into a new temporary file, and resolves to its path. A failure removes the
 * file, and is explained first, while the disk is still as full as it was.
 */
export async function writeTemporary(
  sftp: Sftp,
  folder: string,
  bytes: Uint8Array,
  { mode = PRIVATE_MODE, id, ...flow }: Flow & { mode?: number; id?: string } = {},
): Promise<string> {
  const path = temporaryPathIn(folder, id);
  const content: Content = {
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
  };
  try {
    const handle = await sftp.open(path, 'create', mode);
    await fillAndClose(sftp, handle, content, { ...flow, flush: true });
    return path;
  } catch (error) {
    const failure = await explainFailure(sftp, error, { action: 'write', path: folder });
    await discardTemporary(sftp, path);
    throw failure;
  }
}

/** Resolves only when every write is acknowledged, the size is right and the file is closed. */
export async function fillAndClose(
  sftp: Sftp,
  handle: SftpHandle,
  { size, read }: Content,
  { start = 0, flush = false, ...flow }: FillOptions,
): Promise<void> {
  try {
    await writeRange(sftp, handle, { start, end: size }, read, flow);
  } catch (error) {
    await Promise.allSettled([sftp.close(handle)]);
    throw error;
  }

  // A server handles the requests for one file in order, so these share a round trip.
  const [written] = await Promise.all([
    sftp.fstat(handle),
    flush ? flushIfSupported(sftp, handle) : undefined,
    sftp.close(handle),
  ]);
  if (written.size !== size) {
    throw new Failure('incomplete', `The host stored ${written.size} of ${size} bytes. Try again.`);
  }
}

/** Never fails: whatever made the file useless is the thing to report. */
export async function discardTemporary(sftp: Sftp, path: string): Promise<void> {
  await Promise.allSettled([sftp.unlink(path)]);
}

async function flushIfSupported(sftp: Sftp, handle: SftpHandle): Promise<void> {
  try {
    await sftp.fsync(handle);
  } catch (error) {
    if (!isSshFailure(error, 'unsupported')) {
      throw error;
    }
  }
}
