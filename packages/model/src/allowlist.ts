import type { LibraryRecord } from './records';
import { z } from 'zod';
import { dataSchemas, RECORD_TYPES } from './records';
import { describeIssue } from './schema-issue';

/** Exactly as `toISOString` writes it, so that stamps compare as text. */
export const stampField = z.iso.datetime({ precision: 3 });

const envelopeSchema = z.strictObject({
  type: z.enum(RECORD_TYPES),
  // PostgreSQL would take two spellings for one id, and a device for two.
  id: z.uuid().lowercase(),
  workspaceId: z.string().min(1),
  updatedAt: stampField,
  deletedAt: stampField.optional(),
  data: z.unknown().optional(),
});

export type RecordCheck = { ok: true; record: LibraryRecord } | { ok: false; reason: string };

/**
 * The one gate for a record that leaves or enters a device, the server or a backup. It passes only
 * known types with known fields, and no schema has a field for a secret.
 */
export function checkRecord(value: unknown): RecordCheck {
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) {
    return { ok: false, reason: describeIssue(envelope.error) };
  }

  const { type, id, workspaceId, updatedAt, deletedAt, data } = envelope.data;
  if (deletedAt !== undefined) {
    return data === undefined
      ? { ok: true, record: { type, id, workspaceId, updatedAt, deletedAt } }
      : { ok: false, reason: 'A deleted record must hold no data' };
  }

  const content = dataSchemas[type].safeParse(data);
  if (!content.success) {
    return { ok: false, reason: describeIssue(content.error) };
  }
  const record = { type, id, workspaceId, updatedAt, data: content.data } as LibraryRecord;
  return { ok: true, record };
}
