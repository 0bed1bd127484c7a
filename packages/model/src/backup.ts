import type { DataOf, LibraryRecord, RecordType } from './records';
import { z } from 'zod';
import { checkRecord } from './allowlist';
import { Failure } from './failure';
import { timeField } from './fields';
import { describeIssue } from './schema-issue';
import { decodeTextFile } from './text-file';

export const BACKUP_FORMAT = 'shellhaul-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;

export type BackupFailureKind
  = | 'backup-damaged'
    | 'backup-foreign'
    | 'backup-newer'
    | 'backup-too-large';

/** It names no workspace, so that a backup restores into any account, or none. */
export type BackupRecord = {
  [Type in RecordType]: { type: Type; id: string; updatedAt: string; data: DataOf<Type> }
}[RecordType];

export interface BackupDocument {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: string;
  records: BackupRecord[];
}

export type RecordCounts = Partial<Record<RecordType, number>>;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });
const documentSchema = z.strictObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timeField,
  records: z.array(z.unknown()),
});

function damaged(cause: string): Failure<BackupFailureKind> {
  return new Failure('backup-damaged', `This backup is damaged. ${cause}.`);
}

function foreign(): Failure<BackupFailureKind> {
  return new Failure('backup-foreign', 'This is not a Shellhaul backup.');
}

function checkEntry(entry: unknown, index: number): BackupRecord {
  if (typeof entry !== 'object' || Array.isArray(entry)) {
    throw damaged(`Record ${index + 1} is not an object`);
  }
  const check = checkRecord({ ...entry, workspaceId: BACKUP_FORMAT });
  if (!check.ok) {
    throw damaged(`Record ${index + 1}: ${check.reason}`);
  }
  const { type, id, updatedAt, data } = check.record;
  if (!data) {
    throw damaged(`Record ${index + 1} holds no data`);
  }
  return { type, id, updatedAt, data } as BackupRecord;
}

/** Checks parsed JSON whole, and fails with the reason why it is not a backup to restore. */
export function checkBackup(value: unknown): BackupDocument {
  if (!formatSchema.safeParse(value).success) {
    throw foreign();
  }
  if (newerSchema.safeParse(value).success) {
    const message = 'A newer version of Shellhaul made this backup. Update, then try again.';
    throw new Failure('backup-newer', message);
  }
  const document = documentSchema.safeParse(value);
  if (!document.success) {
    throw damaged(describeIssue(document.error));
  }
  return { ...document.data, records: requireDistinct(document.data.records.map(checkEntry)) };
}

/** The whole of a backup that came in parts, each of which has been checked. */
export function joinBackup(earlier: BackupRecord[], lastPart: BackupDocument): BackupDocument {
  return { ...lastPart, records: requireDistinct([...earlier, ...lastPart.records]) };
}

function requireDistinct(records: BackupRecord[]): BackupRecord[] {
  if (new Set(records.map(record => record.id)).size < records.length) {
    throw damaged('Two of its records have the same id');
  }
  return records;
}

/** A backup of the live records among `records`, which are one workspace's. */
export function createBackup(records: LibraryRecord[], createdAt: string): BackupDocument {
  const live = records.filter(record => record.data);
  return checkBackup({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, records: live });
}

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new Failure('backup-too-large', 'A backup can be at most 10 MB, and this is larger.');
  }
}

/** Reads a file that the user picked. A BOM or CRLF line ends make no difference. */
export function readBackupFile(name: string, bytes: Uint8Array): BackupDocument {
  checkBackupSize(bytes.length);
  return checkBackup(parseJson(decodeTextFile(name, bytes)));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw text.includes(BACKUP_FORMAT) ? damaged('It is cut short or not valid JSON') : foreign();
  }
}

export function countRecords(records: readonly { type: RecordType }[]): RecordCounts {
  const counts: RecordCounts = {};
  for (const { type } of records) {
    counts[type] = (counts[type] ?? 0) + 1;
  }
  return counts;
}
