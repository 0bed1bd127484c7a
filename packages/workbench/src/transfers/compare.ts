import type { SftpHandle } from '@shellhaul/ssh/sftp';
import type { ByteRange } from '../remote/ranges';
import type { DeviceReader } from './device-files';
import type { Attempt } from './step';
import { readRange } from '../remote/ranges';
import { sha256OnHost } from '../remote/sha256';

/** Whether both ends begin with the same `length` bytes. `undefined` if the host cannot tell. */
export async function hashesMatch(
  { connection, signal }: Attempt,
  remotePath: string,
  reader: DeviceReader,
  length: number,
): Promise<boolean | undefined> {
  // The attempt holds a channel. If the server has no other, waiting for one would never end.
  const crowded = new AbortController();
  try {
    const [onHost] = await sha256OnHost(connection, [{ path: remotePath, length }], {
      signal: AbortSignal.any([signal, crowded.signal]),
      onWaiting: () => crowded.abort(),
    });
    return onHost === undefined ? undefined : onHost === await reader.sha256(length);
  } catch (error) {
    if (crowded.signal.aborted) {
      return undefined;
    }
    throw error;
  }
}

/** Compares by reading the range from the host, for an account that cannot run commands. */
export async function bytesMatch(
  attempt: Attempt,
  handle: SftpHandle,
  reader: DeviceReader,
  range: ByteRange,
): Promise<boolean> {
  let matches = true;
  const reached = await readRange(attempt.sftp, handle, range, (theirs, offset) => {
    const ours = reader.read(offset, theirs.length);
    matches &&= theirs.every((byte, index) => byte === ours[index]);
  }, attempt);
  return matches && reached === range.end;
}
