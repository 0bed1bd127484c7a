import type { BackupDocument } from '@shellhaul/model/backup';
import type { LiveRecord } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Account } from './account';
import type { Sync } from './sync';
import { MAX_BACKUP_BYTES, readBackupFile } from '@shellhaul/model/backup';
import { hasSameContent } from '@shellhaul/model/last-write';
import { applyEdit } from '@shellhaul/sync/edits';
import { atom } from 'jotai/vanilla';
import { readLastRestore } from '../library/history-table';
import { PERSONAL_WORKSPACE } from '../library/library';

/** What restoring a backup would do to the library as it is now. */
export interface RestorePreview {
  createdAt: string;
  added: LiveRecord[];
  /** As the backup has them. */
  changed: LiveRecord[];
  /** On this phone and not in the backup. They are removed only if the user asks. */
  others: LiveRecord[];
  unchangedCount: number;
}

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
    return document && compare(document, this.core.library.personalRecords());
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

  /** Its values become new edits, so they outrank tombstones and reach the other devices. */
  apply({ added, changed, others }: RestorePreview, { removeOthers = false } = {}): Promise<void> {
    const removals = removeOthers ? others.map(record => ({ ...record, data: null })) : [];
    const edits = [...added, ...changed, ...removals];
    return this.core.library.update((draft) => {
      edits.forEach(edit => applyEdit(draft, edit, 'restore'));
    });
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

function compare({ createdAt, records }: BackupDocument, library: LiveRecord[]): RestorePreview {
  const unmatched = new Map(library.map(record => [record.id, record]));
  const added: LiveRecord[] = [];
  const changed: LiveRecord[] = [];
  for (const record of records) {
    const restored = { ...record, workspaceId: PERSONAL_WORKSPACE };
    const current = unmatched.get(record.id);
    unmatched.delete(record.id);
    if (!current) {
      added.push(restored);
    } else if (!hasSameContent(current, restored)) {
      changed.push(restored);
    }
  }
  const unchangedCount = records.length - added.length - changed.length;
  return { createdAt, added, changed, others: [...unmatched.values()], unchangedCount };
}
