import type { FileAttributes, FileKind, Sftp, SftpHandle } from '@shellhaul/ssh/sftp';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { showName } from '../files/remote-name';

export const KIND_NAMES: Record<FileKind, string> = {
  file: 'a file',
  folder: 'a folder',
  link: 'a link',
  fifo: 'a named pipe (FIFO)',
  socket: 'a socket',
  device: 'a device',
};

/** Follows links. Call it before `open`: opening a FIFO blocks the whole channel. */
export async function statRegularFile(sftp: Sftp, path: string): Promise<FileAttributes> {
  return requireRegularFile(path, await sftp.stat(path));
}

export function requireRegularFile(path: string, attributes: FileAttributes): FileAttributes {
  if (attributes.kind !== 'file') {
    const message = `${showName(path)} is ${KIND_NAMES[attributes.kind]}, not a regular file.`;
    throw new Failure('not-a-file', message);
  }
  return attributes;
}

/** The answer to `request`, or `null` if its path does not exist. */
export async function unlessMissing<Answer>(request: Promise<Answer>): Promise<Answer | null> {
  try {
    return await request;
  } catch (error) {
    if (isSshFailure(error, 'not-found')) {
      return null;
    }
    throw error;
  }
}

/** Lends a handle for reading. Closing it can lose nothing, so no round trip is spent on that. */
export async function withReadHandle<Result>(
  sftp: Sftp,
  path: string,
  work: (handle: SftpHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await sftp.open(path, 'read');
  try {
    return await work(handle);
  } finally {
    void Promise.allSettled([sftp.close(handle)]);
  }
}
