import type { BackupDocument } from '@shellhaul/model/backup';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Account } from './account';
import type { RestoreOptions, RestorePreview } from './restore-preview';
import type { Sync } from './sync';
import { MAX_BACKUP_BYTES, readBackupFile } from '@shellhaul/model/backup';
import { atom } from 'jotai/vanilla';
import { readLastRestore } from '../library/history-table';
import { applyRestore, previewRestore } from './restore-preview';

export interface LastRestore {
  restoredAt: number;
  count: number;
}

/** Opens a backup, shows what it would do, applies it and takes it back. */
export class Restore {
  private readonly opened = atom<BackupDocument | null>(null);

  /** It follows the library, so it stays true while sync goes on behind it. */
  readonly preview: Atom<RestorePreview | null> = atom((get) => {
    const document = get(this.opened);
    get(this.core.library.revision);
    return document && previewRestore(this.core.library, document);
  });

  constructor(
    private readonly core: Core,
    private readonly account: Account,
    private readonly sync: Sync,
  ) {}

  async openBackup(id: string): Promise<void> {
    await this.show(await this.account.api().readBackup(id));
  }

  /** Resolves to false if the user picked no file. */
  async openFile(): Promise<boolean> {
    const file = await this.core.services.documents.pick(MAX_BACKUP_BYTES);
    if (file) {
      await this.show(readBackupFile(file.name, file.bytes));
    }
    return file !== null;
  }

  apply(preview: RestorePreview, options: RestoreOptions = {}): Promise<void> {
    return applyRestore(this.core.library, preview, options);
  }

  /** The restore that `undo` would take back, if there is one. */
  async last(): Promise<LastRestore | null> {
    const replaced = await readLastRestore(this.core.database);
    return replaced[0] ? { restoredAt: replaced[0].replacedAt, count: replaced.length } : null;
  }

  /** Puts back what the latest restore replaced. A record edited since then keeps that edit. */
  async undo(): Promise<void> {
    await this.core.library.settle(await readLastRestore(this.core.database), 'losing');
  }

  private async show(document: BackupDocument): Promise<void> {
    const { store, services } = this.core;
    if (store.get(this.sync.isAllowed) && services.online.get()) {
      // The preview should know of a deletion made elsewhere. It is still of use if sync fails.
      await Promise.allSettled([this.sync.now()]);
    }
    store.set(this.opened, document);
  }
}
