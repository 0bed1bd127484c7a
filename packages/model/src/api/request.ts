import type { Failure } from '../failure';
import type { Route } from './permissions';
import { z } from 'zod';
import { MAX_BACKUP_BYTES } from '../backup';
import { idField } from '../fields';
import { describeIssue } from '../schema-issue';
import { countOf } from '../wording';
import { refusal } from './errors';
import { MAX_PUSH_BYTES } from './sync';

const MAX_FORM_BYTES = 4096;

/** A change sent again with the same key in this header is answered alike, and made once. */
export const RETRY_KEY_HEADER = 'Idempotency-Key';
export const RETRY_WINDOW_MS = 60 * 60_000;
export const retryKeyField = z.uuid(`${RETRY_KEY_HEADER} must be a UUID`).optional();

/** The routes that take a JSON body, and how large it may be. */
export const MAX_BODY_BYTES: Partial<Record<Route, number>> = {
  'POST /auth/code': MAX_FORM_BYTES,
  'POST /auth/verify': MAX_FORM_BYTES,
  'PATCH /devices/:id': MAX_FORM_BYTES,
  'POST /pairing/look-up': MAX_FORM_BYTES,
  'POST /pairing/confirm': MAX_FORM_BYTES,
  'POST /teams': MAX_FORM_BYTES,
  'PATCH /teams/:id': MAX_FORM_BYTES,
  'POST /teams/:id/invitations': MAX_FORM_BYTES,
  'PATCH /teams/:id/members/:userId': MAX_FORM_BYTES,
  'POST /sync': MAX_PUSH_BYTES,
  'POST /backups': MAX_BACKUP_BYTES,
  'POST /backups/parts': MAX_BACKUP_BYTES,
};

/** The parameters of a route that ends in `:id`. */
export const idParamsSchema = z.object({ id: idField });

export function bodyTooLarge(maxBytes: number): Failure {
  return refusal('too-large', `This is too large: the limit is ${countOf(maxBytes, 'byte')}.`);
}

/** Returns a part of a request cleaned by its schema, or refuses it with the rule that it broke. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw refusal('invalid-request', `${describeIssue(result.error)}.`);
  }
  return result.data;
}
