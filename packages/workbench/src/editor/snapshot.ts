import type { Destination } from '../connections/destination';
import { Buffer } from 'buffer';

export const MAX_EDITABLE_BYTES = 2 * 1024 * 1024;

/** Once the file has been read, `route` is where from. */
export interface FileRef extends Destination {
  path: string;
}

/** A host's path has one draft, whichever address the host had. */
export function isSameFile(left: FileRef, right: FileRef): boolean {
  return left.hostId === right.hostId && left.path === right.path;
}

/** The whole of a host's file at one moment. */
export interface Snapshot {
  bytes: Uint8Array;
  /** Modified times are whole seconds and can be set, so versions are told apart by this. */
  digest: string;
  mode: number;
  /** The kernel makes it up as it is read, as in /proc and /sys. */
  isGenerated: boolean;
}

export async function snapshotOf(
  bytes: Uint8Array,
  { mode, size }: { mode: number; size: number },
): Promise<Snapshot> {
  // /proc reports no size, and /sys a whole page.
  const isGenerated = size === 0 ? bytes.length > 0 : bytes.length < size;
  return { bytes, digest: await digestOf(bytes), mode, isGenerated };
}

/** SHA-256 in hex. */
export async function digestOf(bytes: Uint8Array): Promise<string> {
  return Buffer.from(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))).toString('hex');
}
