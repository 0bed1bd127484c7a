import type { RecordCounts } from '../backup';
import type { Failure } from '../failure';
import { z } from 'zod';
import { idField, timeField } from '../fields';
import { refusal } from './errors';

/** Each kind is counted apart, so that daily backups never push out a manual one. */
export const BACKUPS_KEPT_OF_EACH_KIND = 20;
const MAX_BACKUP_PARTS = 1000;

const backupKindField = z.enum(['manual', 'daily']);
const countsField: z.ZodType<RecordCounts> = z.record(z.string(), z.int());

/** The query of `POST /backups/parts`, whose body is a backup document with some of the records. */
export const backupPlaceSchema = z.object({
  upload: idField,
  position: z.coerce.number().int().min(0).lt(MAX_BACKUP_PARTS),
});

/** The query of `POST /backups`, whose body is the backup document, or its last part. */
export const backupQuerySchema = backupPlaceSchema.partial().extend({
  kind: backupKindField.default('manual'),
});

/** The answer of `POST /backups`. */
export const backupSummarySchema = z.object({
  id: idField,
  kind: backupKindField,
  createdAt: timeField,
  deviceName: z.string(),
  sizeBytes: z.int(),
  counts: countsField,
});

/** The answer of `GET /backups`, newest first. */
export const backupListSchema = z.object({ backups: z.array(backupSummarySchema) });

export type BackupKind = z.infer<typeof backupKindField>;
export type BackupPlace = z.infer<typeof backupPlaceSchema>;
export type BackupSummary = z.infer<typeof backupSummarySchema>;

export function partsMissing(): Failure {
  return refusal('not-found', 'The server no longer has the start of this backup. Back up again.');
}
