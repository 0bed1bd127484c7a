import type { FileAttributes, Sftp, SftpHandle } from '@shellhaul/ssh/sftp';
import type { ByteRange, Flow } from './ranges';
import { Failure } from '@shellhaul/model/failure';
import prettyBytes from 'pretty-bytes';
import { showName } from '../files/remote-name';
import { joinBytes } from '../join-bytes';
import { readInTurn, readRange } from './ranges';
import { statRegularFile, withReadHandle } from './regular-file';

export interface WholeFile {
  bytes: Uint8Array;
  /** As they were before the first byte was read. */
  attributes: FileAttributes;
}

/** Reads a regular file to its end, whatever size it reports. More fails as `too-large`. */
export async function readWholeFile(
  sftp: Sftp,
  path: string,
  maxBytes: number,
  flow: Flow = {},
): Promise<WholeFile> {
  function checkSize(size: number): void {
    if (size > maxBytes) {
      throw new Failure('too-large', `${showName(path)} is larger than ${prettyBytes(maxBytes)}.`);
    }
  }

  const attributes = await statRegularFile(sftp, path);
  checkSize(attributes.size);

  return withReadHandle(sftp, path, async (handle) => {
    const chunks: Uint8Array[] = [];
    const keep = (bytes: Uint8Array): void => void chunks.push(bytes);
    // Asking alongside whether anything follows the reported size saves a round trip.
    const beyond = Promise.allSettled([sftp.read(handle, attributes.size, 1)]);
    const start = await readRange(sftp, handle, { start: 0, end: attributes.size }, keep, flow);
    const [next] = await beyond;
    if (next.status === 'rejected' || next.value.length > 0) {
      checkSize(await readInTurn(sftp, handle, { start, end: maxBytes + 1 }, keep, flow));
    }
    return { bytes: joinBytes(chunks), attributes };
  });
}

/** The bytes of a range: fewer if the file ends within it. */
export async function readBytes(
  sftp: Sftp,
  handle: SftpHandle,
  range: ByteRange,
  flow: Flow = {},
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await readRange(sftp, handle, range, bytes => chunks.push(bytes), flow);
  return joinBytes(chunks);
}
