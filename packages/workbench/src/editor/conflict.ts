import type { Account } from './account';
import type { Conflict, SaveRequest } from './save-request';
import { isFailure } from '@shellhaul/model/failure';

/** Reads the file again. `null` means that it still is the version that was edited. */
export async function findConflict(
  account: Account,
  { path, base }: SaveRequest,
): Promise<Conflict | null> {
  try {
    const theirs = await account.readWhole(path);
    return theirs.digest === base.digest ? null : { kind: 'changed', theirs };
  } catch (error) {
    if (isFailure(error, 'not-found', 'too-large')) {
      return { kind: error.kind === 'not-found' ? 'vanished' : 'outgrown' };
    }
    throw error;
  }
}
