import type { Sftp } from '@shellhaul/ssh/sftp';
import type { ModeChange } from './mode';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { explainFailure } from '../remote/explain-failure';
import { applyModeChange } from './mode';
import { showName } from './remote-name';

export async function changeMode(sftp: Sftp, path: string, change: ModeChange): Promise<void> {
  try {
    const { kind, mode } = await sftp.lstat(path);
    // SFTP would change whatever the link leads to, which the user has not seen.
    if (kind === 'link') {
      const message = `${showName(path)} is a link, which has no permissions of its own.`;
      throw new Failure('is-a-link', message);
    }
    await sftp.setstat(path, { mode: applyModeChange(mode, change) });
  } catch (error) {
    if (isSshFailure(error, 'permission-denied')) {
      const message = `Permission denied: only the owner of ${showName(path)} may change this.`;
      throw new Failure('permission-denied', message, { cause: error });
    }
    throw await explainFailure(sftp, error, { action: 'write', path });
  }
}
