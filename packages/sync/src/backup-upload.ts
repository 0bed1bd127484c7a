import type { BackupKind, BackupSummary } from '@shellhaul/model/api/backups';
import type { BackupDocument, BackupRecord } from '@shellhaul/model/backup';
import type { ApiClient } from './api-client';
import { v4 as randomId } from 'uuid';

/** Few enough to cross a weak mobile link in the time that any request has. */
const PART_CHARACTERS = 64 * 1024;

/**
 * One backup on its way to the server. fetch does not tell how an upload is going, so it goes in
 * parts: each answer shows that the link is moving, and a failure costs only the part under way.
 */
export class BackupUpload {
  private readonly id = randomId();
  private readonly parts: BackupRecord[][];
  private position = 0;

  constructor(private readonly document: BackupDocument, private readonly kind: BackupKind) {
    this.parts = splitIntoParts(document.records);
  }

  isOf({ records }: BackupDocument, kind: BackupKind): boolean {
    return kind === this.kind && JSON.stringify(records) === JSON.stringify(this.document.records);
  }

  /** After a failure, it goes on where it stopped. */
  async send(api: ApiClient): Promise<BackupSummary> {
    while (true) {
      const part = { ...this.document, records: this.parts[this.position]! };
      const place = { upload: this.id, position: this.position };
      if (this.position === this.parts.length - 1) {
        return api.createBackup(part, this.kind, place);
      }
      await api.sendBackupPart(part, place);
      this.position++;
    }
  }
}

function splitIntoParts(records: BackupRecord[]): BackupRecord[][] {
  const parts: BackupRecord[][] = [[]];
  let characters = 0;
  for (const record of records) {
    if (characters >= PART_CHARACTERS) {
      parts.push([]);
      characters = 0;
    }
    parts.at(-1)!.push(record);
    characters += JSON.stringify(record).length;
  }
  return parts;
}
