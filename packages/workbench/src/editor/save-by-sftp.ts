import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Original } from '../remote/place-by-rename';
import type { Account } from './account';
import type { SaveRequest, SaveResult } from './save-request';
import { isFailure } from '@shellhaul/model/failure';
import { parentOf } from '../files/remote-path';
import { explainFailure } from '../remote/explain-failure';
import { findOriginal, placeAsNew, replaceByRename } from '../remote/place-by-rename';
import { unlessMissing } from '../remote/regular-file';
import { discardTemporary, temporaryPathIn, writeTemporary } from '../remote/temporary-file';
import { findConflict } from './conflict';

/**
 * Saves for an account that cannot run commands, by renaming a new file over the old. It never
 * writes into the file itself, which a lost link would leave half old and half new.
 */
export async function replaceBySftp(account: Account, request: SaveRequest): Promise<SaveResult> {
  const original = await writing(account, request, sftp => findWritable(sftp, request.path));
  if (!original) {
    return { kind: 'vanished' };
  }
  try {
    return await renameOver(account, request, original);
  } catch (error) {
    if (isFailure(error, 'owner-would-change')) {
      return { kind: 'owner-would-change' };
    }
    // The file is writable, so it is the folder or the server that allows no rename.
    if (isFailure(error, 'permission-denied', 'unsupported')) {
      return { kind: 'cannot-replace' };
    }
    throw error;
  }
}

export function createBySftp(account: Account, request: SaveRequest): Promise<void> {
  return account.connection.withSftp('browse', async (sftp) => {
    const temporary = await stage(sftp, request, parentOf(request.path));
    try {
      await sftp.setstat(temporary, { mode: request.base.mode });
      await placeAsNew(sftp, temporary, request.path);
    } catch (error) {
      await discardTemporary(sftp, temporary);
      throw error;
    }
  });
}

async function renameOver(
  account: Account,
  request: SaveRequest,
  original: Original,
): Promise<SaveResult> {
  const folder = parentOf(original.path);
  const temporary = await writing(account, request, sftp => stage(sftp, request, folder));
  const discard = (): Promise<void> =>
    writing(account, request, sftp => discardTemporary(sftp, temporary));
  try {
    const conflict = await findConflict(account, request);
    if (conflict) {
      await discard();
      return conflict;
    }
    await writing(account, request, sftp => replaceByRename(sftp, temporary, original, request));
    return { kind: 'saved' };
  } catch (error) {
    await Promise.allSettled([discard()]);
    throw error;
  }
}

/** A rename asks only the folder's permission, and would replace a file that is read-only. */
async function findWritable(sftp: Sftp, path: string): Promise<Original | null> {
  const original = await unlessMissing(findOriginal(sftp, path));
  if (original) {
    await sftp.close(await sftp.open(original.path, 'write'));
  }
  return original;
}

async function stage(sftp: Sftp, request: SaveRequest, folder: string): Promise<string> {
  const abandoned = request.abandonedIds.map(id => temporaryPathIn(folder, id));
  await Promise.all(abandoned.map(path => discardTemporary(sftp, path)));
  return writeTemporary(sftp, folder, request.bytes, { id: request.id });
}

function writing<Result>(
  { connection }: Account,
  { path }: SaveRequest,
  work: (sftp: Sftp) => Promise<Result>,
): Promise<Result> {
  return connection.withSftp('browse', sftp => work(sftp).catch(async (error: unknown) => {
    throw await explainFailure(sftp, error, { action: 'write', path });
  }));
}
