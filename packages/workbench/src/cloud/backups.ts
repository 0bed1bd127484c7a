import type { BackupKind, BackupSummary } from '@shellhaul/model/api/backups';
import type { BackupDocument } from '@shellhaul/model/backup';
import type { ApiClient } from '@shellhaul/sync/api-client';
import type { Core } from '../core';
import type { Account } from './account';
import type { Ownership } from './ownership';
import { checkBackupSize, createBackup, MAX_BACKUP_BYTES } from '@shellhaul/model/backup';
import { isFailure } from '@shellhaul/model/failure';
import { BackupUpload } from '@shellhaul/sync/backup-upload';
import { isOutcomeUnknown } from '@shellhaul/sync/retry-keys';
import dayjs from 'dayjs';
import pLimit from 'p-limit';

/** Copies of the personal workspace: on the server, or in a file that needs no account. */
export class Backups {
  /** The server keeps one upload for a device. */
  private readonly inTurn = pLimit(1);
  private interrupted: BackupUpload | undefined;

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
    return this.inTurn(() => this.upload(api, document, kind));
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

  private async upload(
    api: ApiClient,
    document: BackupDocument,
    kind: BackupKind,
  ): Promise<BackupSummary> {
    const resumed = this.interrupted?.isOf(document, kind) ? this.interrupted : undefined;
    const upload = resumed ?? new BackupUpload(document, kind);
    this.interrupted = undefined;
    try {
      return await upload.send(api);
    } catch (error) {
      // The earlier parts have expired, or were sent before a new sign-in.
      if (resumed && isFailure(error, 'not-found')) {
        return this.upload(api, document, kind);
      }
      if (isOutcomeUnknown(error)) {
        this.interrupted = upload;
      }
      throw error;
    }
  }

  private document(): BackupDocument {
    const { library } = this.core;
    return createBackup(library.personalRecords(), new Date(library.now()).toISOString());
  }
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
