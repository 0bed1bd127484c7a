import type { HostConnection } from '../connections/host-connection';
import type { Original } from '../remote/place-by-rename';
import type { Attempt, Finish } from './step';
import type { TransferEntry } from './transfer';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { showName } from '../files/remote-name';
import { explainFailure } from '../remote/explain-failure';
import { replaceByCopy } from '../remote/place-by-copy';
import { placeAsNew, replaceByRename } from '../remote/place-by-rename';
import { unlessMissing } from '../remote/regular-file';
import { discardTemporary } from '../remote/temporary-file';

/** A folder that is there already is used. That replaces nothing: each file is placed by itself. */
export async function makeFolderOnHost({ sftp }: Attempt, entry: TransferEntry): Promise<void> {
  const path = entry.remotePath;
  try {
    await sftp.mkdir(path);
  } catch (error) {
    const failure = await explainFailure(sftp, error, { action: 'create', path });
    const existing = isFailure(failure, 'name-taken') ? await unlessMissing(sftp.stat(path)) : null;
    if (existing?.kind !== 'folder') {
      throw failure;
    }
  }
}

export async function placeUpload(
  { sftp, connection }: Attempt,
  temporary: string,
  path: string,
  original: Original | null,
): Promise<Finish | void> {
  if (!original) {
    return placeAsNew(sftp, temporary, path);
  }
  try {
    await replaceByRename(sftp, temporary, original);
  } catch (error) {
    // A file that is itself a mount point, as in a container, refuses a rename with no reason.
    if (!isFailure(error, 'owner-would-change', 'unsupported', 'sftp-failure')) {
      throw error;
    }
    return () => copyInstead(connection, temporary, original.path, error);
  }
}

async function copyInstead(
  connection: HostConnection,
  temporary: string,
  path: string,
  refusal: Failure,
): Promise<void> {
  try {
    await replaceByCopy(connection, temporary, path);
  } catch (error) {
    if (!keepsTemporary(error)) {
      await connection.withSftp('transfer', sftp => discardTemporary(sftp, temporary));
    }
    if (!isFailure(error, 'no-shell')) {
      throw error;
    }
    const reason = refusal.kind === 'owner-would-change'
      ? refusal.message
      : `This host cannot replace ${showName(path)} in one step.`;
    throw new Failure('cannot-replace', `${reason} It was left as it is. Upload with Keep both.`);
  }
}

/** After these, the temporary file is what Retry goes on with. */
export function keepsTemporary(error: unknown): boolean {
  return isFailure(error, 'cancelled', 'connection-lost', 'name-taken', 'copy-interrupted');
}
