import type { Account } from './account';
import type { SaveRequest, SaveResult } from './save-request';
import { isFailure } from '@shellhaul/model/failure';
import { createByCommand, replaceByCommand } from './save-by-command';
import { createBySftp, replaceBySftp } from './save-by-sftp';

const PERMISSION_BITS = 0o777;

export async function replaceFile(account: Account, request: SaveRequest): Promise<SaveResult> {
  try {
    return await replaceByCommand(account, request);
  } catch (error) {
    // `not-found` here is a file that SFTP has just read: some NAS systems root SFTP elsewhere.
    if (isFailure(error, 'no-shell', 'not-found') && !account.isRoot) {
      return replaceBySftp(account, request);
    }
    throw error;
  }
}

/** The new file has the permissions of the one that was edited. A taken name is left alone. */
export async function createFile(account: Account, request: SaveRequest): Promise<SaveResult> {
  const create = account.isRoot ? createByCommand : createBySftp;
  // The new file has another owner, who must not inherit a setuid bit.
  const base = { ...request.base, mode: request.base.mode & PERMISSION_BITS };
  try {
    await create(account, { ...request, base });
  } catch (error) {
    if (!(isFailure(error, 'name-taken') && await arrivedEarlier(account, request))) {
      throw error;
    }
  }
  return { kind: 'saved' };
}

/** Whether the name is taken by this same save, whose first answer was lost. */
async function arrivedEarlier(account: Account, request: SaveRequest): Promise<boolean> {
  if (request.abandonedIds.length === 0) {
    return false;
  }
  const [existing] = await Promise.allSettled([account.readWhole(request.path)]);
  return existing.status === 'fulfilled' && existing.value.digest === request.digest;
}
