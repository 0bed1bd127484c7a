import type { RecordCounts } from '../backup';
import { z } from 'zod';
import { idField, timeField } from '../fields';

/** Each kind is counted apart, so that daily backups never push out a manual one. */
export const BACKUPS_KEPT_OF_EACH_KIND = 20;

const backupKindField = z.enum(['manual', 'daily']);
const countsField: z.ZodType<RecordCounts> = z.record(z.string(), z.int());

/** The query of `POST /backups`, whose body is the backup document. */
export const backupQuerySchema = z.object({ kind: backupKindField.default('manual') });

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
export type BackupSummary = z.infer<typeof backupSummarySchema>;
