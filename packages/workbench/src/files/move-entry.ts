import type { Sftp } from '@shellhaul/ssh/sftp';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { explainFailure } from '../remote/explain-failure';
import { findFreeName } from '../transfers/names';
import { unlessRefused } from './refusal';
import { showName } from './remote-name';
import { isWithin, joinPath, nameOf, parentOf } from './remote-path';

export type IfTaken = 'refuse' | 'keep-both' | 'overwrite';

export interface Move {
  from: string;
  to: string;
  mayReplace: boolean;
}

/** A dangling link takes a name too. */
export async function isTaken(sftp: Sftp, folder: string, name: string): Promise<boolean> {
  return await unlessRefused(sftp.lstat(joinPath(folder, name))) !== undefined;
}

export async function planMove(
  sftp: Sftp,
  from: string,
  folder: string,
  ifTaken: IfTaken,
): Promise<Move> {
  const name = ifTaken === 'keep-both'
    ? await findFreeName(nameOf(from), candidate => isTaken(sftp, folder, candidate))
    : nameOf(from);
  return { from, to: joinPath(folder, name), mayReplace: ifTaken === 'overwrite' };
}

/** A refusal that may only mean "this is another disk" is the result. Any other is thrown. */
export async function tryRename(sftp: Sftp, move: Move): Promise<Failure | undefined> {
  try {
    await (move.mayReplace ? moveOver : moveToFreeName)(sftp, move.from, move.to);
    return undefined;
  } catch (error) {
    if (isFailure(error, 'other-disk', 'sftp-failure')) {
      return error;
    }
    throw error;
  }
}

/** Renames or moves. Where anything at all has the new name, it fails as `name-taken`. */
export async function moveToFreeName(sftp: Sftp, from: string, to: string): Promise<void> {
  try {
    await sftp.rename(from, to);
  } catch (error) {
    throw await explainMove(sftp, error, from, to);
  }
}

/** Replaces a file or a link in one step. A folder neither replaces nor is replaced. */
async function moveOver(sftp: Sftp, from: string, to: string): Promise<void> {
  const [source, target, realSource, realTarget] = await Promise.all([
    unlessRefused(sftp.lstat(from)),
    unlessRefused(sftp.lstat(to)),
    unlessRefused(sftp.realpath(from)),
    unlessRefused(sftp.realpath(to)),
  ]);
  // A link that replaced its own target would leave nothing of the file.
  if (realSource !== undefined && realSource === realTarget) {
    throw new Failure('same-file', `${showName(from)} and ${showName(to)} are the same file.`);
  }
  if (source?.kind === 'folder' || target?.kind === 'folder') {
    const message = `${showName(to)} was left as it is: only a file can replace a file.`;
    throw new Failure('folder-in-the-way', message);
  }
  try {
    await sftp.posixRename(from, to);
  } catch (error) {
    if (isSshFailure(error, 'unsupported')) {
      const message = `This host cannot replace a file in one step. Delete ${showName(to)} first.`;
      throw new Failure('unsupported', message, { cause: error });
    }
    const obstacle = await findObstacle(sftp, from, to);
    throw obstacle ?? await explainFailure(sftp, error, { action: 'replace', path: to });
  }
}

async function explainMove(sftp: Sftp, error: unknown, from: string, to: string): Promise<unknown> {
  if (isSshFailure(error, 'not-found') && !await unlessRefused(sftp.lstat(from))) {
    return explainFailure(sftp, error, { action: 'read', path: from });
  }
  if (isSshFailure(error, 'permission-denied')) {
    const message = `Permission denied: this account may not move ${showName(from)} `
      + `to ${showName(to)}.`;
    return new Failure('permission-denied', message, { cause: error });
  }
  const explained = await explainFailure(sftp, error, { action: 'create', path: to });
  if (!isSshFailure(error, 'sftp-failure') || isFailure(explained, 'name-taken')) {
    return explained;
  }
  return await findObstacle(sftp, from, to) ?? explained;
}

/** The two causes that only a move has. SFTP gives a bare "failure" for both. */
async function findObstacle(sftp: Sftp, from: string, to: string): Promise<Failure | undefined> {
  const [source, destination, sourceDisk, destinationDisk] = await Promise.all([
    unlessRefused(sftp.realpath(from)),
    unlessRefused(sftp.realpath(parentOf(to))),
    unlessRefused(sftp.statvfs(parentOf(from))),
    unlessRefused(sftp.statvfs(parentOf(to))),
  ]);
  if (source && destination && isWithin(destination, source)) {
    return new Failure('into-itself', 'A folder cannot be moved into itself.');
  }
  if (sourceDisk && destinationDisk && sourceDisk.totalBytes !== destinationDisk.totalBytes) {
    const message = `${showName(parentOf(to))} is on another disk, and this account cannot run the `
      + 'commands that move files there. Download and upload them instead.';
    return new Failure('other-disk', message);
  }
  return undefined;
}
