import type { LibraryRecord } from '../records';
import { z } from 'zod';
import { idField, timeField } from '../fields';
import { roleField } from '../roles';

export const MAX_PUSH_RECORDS = 500;
export const MAX_PUSH_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_RECORDS = 2000;
/** A page ends with the record that passes this size, so that it arrives on a slow link. */
export const PAGE_BYTES = 1024 * 1024;
export const LONG_POLL_MS = 10_000;
/** How far past the server's clock a pushed stamp may be. */
export const MAX_STAMP_LEAD_MS = 60_000;
const MAX_CURSOR_CHARACTERS = 8000;
const MAX_ID_CHARACTERS = 100;

const cursorField = z.string().max(MAX_CURSOR_CHARACTERS).default('');

/** Known only by its key until `checkRecord` reads it, so that a bad record fails alone. */
const uncheckedRecordSchema = z.looseObject({
  workspaceId: z.string().max(MAX_ID_CHARACTERS),
  id: z.string().max(MAX_ID_CHARACTERS),
});

export const workspaceSchema = z.object({
  id: idField,
  name: z.string(),
  kind: z.enum(['personal', 'pro']),
  role: roleField,
});

/** The query of `GET /sync`. */
export const pullQuerySchema = z.object({
  since: cursorField,
  wait: z.stringbool().default(false),
});

export const pullAnswerSchema = z.object({
  /** With `reset`, the server lacks what the cursor names, and `records` start from the first. */
  workspaces: z.array(workspaceSchema.extend({ reset: z.boolean() })),
  records: z.array(uncheckedRecordSchema),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: timeField,
});

/** The body of `POST /sync`. */
export const pushRequestSchema = z.object({
  records: z.array(z.unknown())
    .max(MAX_PUSH_RECORDS, `Push at most ${MAX_PUSH_RECORDS} records at a time`)
    .pipe(z.array(uncheckedRecordSchema)),
  cursor: cursorField,
});

const rejectionSchema = z.object({
  workspaceId: z.string(),
  id: z.string(),
  /** After `future-stamp`, a device stamps the edit again by `serverTime` and pushes it again. */
  code: z.enum(['invalid', 'forbidden', 'future-stamp', 'over-quota']).catch('invalid'),
  reason: z.string(),
});

export const pushAnswerSchema = z.object({
  rejected: z.array(rejectionSchema),
  /** `winner` is what the server holds now. */
  conflicts: z.array(z.object({ winner: uncheckedRecordSchema, loser: uncheckedRecordSchema })),
  /** Replaces the cursor that was sent. If the server ever loses this push, it gets `reset`. */
  cursor: z.string(),
  serverTime: timeField,
});

/**
 * `baseUpdatedAt` is the server's stamp that the edit was made on, and a new record has none. A
 * record that is only offered again after a reset gives its own `updatedAt`.
 */
export type PushedRecord = LibraryRecord & { baseUpdatedAt?: string };

export type UncheckedRecord = z.infer<typeof uncheckedRecordSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
export type PullAnswer = z.infer<typeof pullAnswerSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
