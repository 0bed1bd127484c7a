import type { FileAttributes, Sftp } from '@shellhaul/ssh/sftp';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { requireUtf8, showName } from '../files/remote-name';
import { explainFailure } from './explain-failure';
import { statRegularFile } from './regular-file';

/** A file that is about to be replaced. */
export interface Original {
  /** With links resolved, so that a link to the file stays a link. */
  path: string;
  attributes: FileAttributes;
}

export async function findOriginal(sftp: Sftp, path: string): Promise<Original> {
  const [realPath, attributes] = await Promise.all([
    sftp.realpath(path),
    statRegularFile(sftp, path),
  ]);
  return { path: requireUtf8(realPath), attributes };
}

/** Gives a temporary file a new name. One that has appeared meanwhile fails as `name-taken`. */
export async function placeAsNew(sftp: Sftp, temporary: string, path: string): Promise<void> {
  try {
    await sftp.rename(temporary, path);
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'create', path });
  }
}

/**
 * Replaces a file in one step, keeping its mode, owner and group. Fails as `owner-would-change` or
 * `unsupported` with both files still in place.
 */
export async function replaceByRename(
  sftp: Sftp,
  temporary: string,
  { path, attributes }: Original,
  { mayChangeOwner = false }: { mayChangeOwner?: boolean } = {},
): Promise<void> {
  if (!await copyOwner(sftp, temporary, attributes) && !mayChangeOwner) {
    const message = `Replacing ${showName(path)} would change its owner or group.`;
    throw new Failure('owner-would-change', message);
  }
  // After the owner, because changing that clears the setuid and setgid bits.
  await sftp.setstat(temporary, { mode: attributes.mode });
  await sftp.posixRename(temporary, path);
}

/** Resolves to whether both owner and group were kept. Failing that, it keeps the group alone. */
async function copyOwner(sftp: Sftp, path: string, { uid, gid }: FileAttributes): Promise<boolean> {
  const current = await sftp.stat(path);
  if ((current.uid === uid && current.gid === gid) || await tryOwner(sftp, path, uid, gid)) {
    return true;
  }
  await tryOwner(sftp, path, current.uid, gid);
  return false;
}

async function tryOwner(sftp: Sftp, path: string, uid: number, gid: number): Promise<boolean> {
  try {
    await sftp.setstat(path, { owner: { uid, gid } });
    return true;
  } catch (error) {
    if (isSshFailure(error, 'permission-denied', 'unsupported', 'sftp-failure')) {
      return false;
    }
    throw error;
  }
}
