import type { DiskSpace, Sftp } from '@shellhaul/ssh/sftp';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import posix from 'path-browserify';
import { showName } from '../files/remote-name';
import { diskFull, nameTaken, notFound, permissionDenied } from './path-failures';

/** File systems refuse writes a little before their last block is gone. */
const NEARLY_FULL_BYTES = 1024 * 1024;

const VERBS = {
  read: 'read',
  write: 'write to',
  create: 'create',
  replace: 'replace',
  delete: 'delete',
};

export interface Attempt {
  /** `create` needs a name that is free, as a new file, a new folder or a rename's target does. */
  action: keyof typeof VERBS;
  path: string;
}

/**
 * Turns a failed request into a failure that names its path and cause: `not-found`,
 * `permission-denied`, `name-taken`, `disk-full`, `read-only`, or `sftp-failure` when the server
 * gives no clue. Any other error comes back as it is.
 */
export async function explainFailure(
  sftp: Sftp,
  error: unknown,
  { action, path }: Attempt,
): Promise<unknown> {
  if (isSshFailure(error, 'not-found')) {
    return notFound(action === 'create' ? posix.dirname(path) : path);
  }
  if (isSshFailure(error, 'permission-denied')) {
    return permissionDenied(VERBS[action], path);
  }
  if (!isSshFailure(error, 'sftp-failure')) {
    return error;
  }
  const found = action === 'read' ? undefined : await findCause(sftp, { action, path });
  const message = `The host could not ${VERBS[action]} ${showName(path)}, and gave no reason.`;
  return found ?? new Failure('sftp-failure', message, { cause: error });
}

/** SFTP has one code for a taken name, a full disk and much else, so ask what is the case. */
async function findCause(sftp: Sftp, { action, path }: Attempt): Promise<Failure | undefined> {
  const [existing, disk] = await Promise.allSettled([sftp.lstat(path), diskOf(sftp, path)]);
  if (action === 'create' && existing.status === 'fulfilled') {
    return nameTaken(path);
  }
  if (disk.status === 'rejected') {
    return undefined;
  }
  if (disk.value.readOnly) {
    return new Failure('read-only', `${showName(path)} is on a read-only file system.`);
  }
  // File systems such as /proc have no size at all.
  if (disk.value.totalBytes > 0 && disk.value.availableBytes < NEARLY_FULL_BYTES) {
    return diskFull();
  }
  if (action === 'create' && disk.value.availableInodes === 0) {
    const message = 'The host\'s disk reports no free inodes. Delete some files, then try again.';
    return new Failure('disk-full', message);
  }
  return undefined;
}

function diskOf(sftp: Sftp, path: string): Promise<DiskSpace> {
  return sftp.statvfs(path).catch(() => sftp.statvfs(posix.dirname(path)));
}
