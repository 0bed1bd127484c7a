import type { FileAttributes, Sftp } from '@shellhaul/ssh/sftp';
import type { HostConnection } from '../connections/host-connection';
import type { Entry } from './entry';
import { isFailure } from '@shellhaul/model/failure';
import { unlessMissing } from '../remote/regular-file';
import { pathOf } from './entry';
import { listFolder } from './list-folder';
import { unlessRefused } from './refusal';

/** A change that takes the name `to`: a move, or without `from` a new file or folder. */
export type NameChange = { to: string } & ({ from: Entry } | { made: 'file' | 'folder' });

/** Changes whose answers were lost with the link. A retry would find its own name taken. */
export class UnconfirmedChanges {
  private readonly changes = new Set<string>();

  /** Does `work`, unless an earlier try turns out to have made the change. */
  async once(
    connection: HostConnection,
    change: NameChange,
    work: () => Promise<void>,
  ): Promise<void> {
    try {
      if (!await this.wasMade(connection, change)) {
        await work();
      }
      this.changes.delete(idOf(change));
    } catch (error) {
      if (isFailure(error, 'connection-lost')) {
        this.changes.add(idOf(change));
      }
      throw error;
    }
  }

  async wasMade(connection: HostConnection, change: NameChange): Promise<boolean> {
    return this.changes.has(idOf(change))
      && await connection.withSftp('browse', sftp => unlessRefused(holds(sftp, change))) === true;
  }
}

function idOf(change: NameChange): string {
  return JSON.stringify(['from' in change ? pathOf(change.from) : change.made, change.to]);
}

/** Whether the host is as the change would have left it. */
async function holds(sftp: Sftp, change: NameChange): Promise<boolean> {
  const found = await sftp.lstat(change.to);
  if ('from' in change) {
    return looksLike(found, change.from) && !await unlessMissing(sftp.lstat(pathOf(change.from)));
  }
  if (found.kind !== change.made) {
    return false;
  }
  return (found.kind === 'file' ? found.size : (await listFolder(sftp, change.to)).length) === 0;
}

/** A folder's size depends on its disk. */
function looksLike(found: FileAttributes, moved: FileAttributes): boolean {
  return found.kind === moved.kind
    && found.modifiedSeconds === moved.modifiedSeconds
    && (found.kind === 'folder' || found.size === moved.size);
}
