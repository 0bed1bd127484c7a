import type { BackupKind, BackupSummary } from '@shellhaul/model/api/backups';
import type { BackupDocument } from '@shellhaul/model/backup';
import type { Core } from '../core';
import type { Account } from './account';
import type { Ownership } from './ownership';
import { checkBackupSize, createBackup, MAX_BACKUP_BYTES } from '@shellhaul/model/backup';
import dayjs from 'dayjs';

/** Copies of the personal workspace: on the server, or in a file that needs no account. */
export class Backups {
  constructor(
    private readonly core: Core,
    private readonly account: Account,
    private readonly ownership: Ownership,
  ) {}

  async create(kind: BackupKind = 'manual'): Promise<BackupSummary> {
    const api = this.account.api();
    await this.ownership.claim();
    const document = this.document();
    checkBackupSize(byteLength(JSON.stringify(document)));
    return api.createBackup(document, kind);
  }

  /** Newest first. */
  async list(): Promise<BackupSummary[]> {
    return this.account.api().listBackups();
  }

  async exportFile(): Promise<void> {
    const document = this.document();
    const indented = `${JSON.stringify(document, null, 2)}\n`;
    // Indentation must not be what makes a file too large to import.
    const text = byteLength(indented) <= MAX_BACKUP_BYTES ? indented : JSON.stringify(document);
    checkBackupSize(byteLength(text));
    const name = `shellhaul-backup-${dayjs(document.createdAt).format('YYYY-MM-DD-HHmm')}.json`;
    await this.core.services.documents.share(name, text);
  }

  private document(): BackupDocument {
    const { library } = this.core;
    return createBackup(library.personalRecords(), new Date(library.now()).toISOString());
  }
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
