import { z } from 'zod';
import { Failure, isFailure } from '../failure';

/** Every code that the server refuses with, and its HTTP status. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  'wrong-code': 400,
  'backup-damaged': 400,
  'backup-foreign': 400,
  'backup-newer': 400,
  'signed-out': 401,
  'subscription-required': 403,
  'forbidden': 403,
  'not-found': 404,
  'no-seat': 409,
  'already-seated': 409,
  'too-large': 413,
  'backup-too-large': 413,
  'rate-limited': 429,
  'internal': 500,
  'mail-failed': 502,
  'unavailable': 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is open, since a newer server may have more. `message` is a sentence for the user. */
export const errorAnswerSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;

export function refusal(code: ErrorCode, message: string, cause?: unknown): Failure<ErrorCode> {
  return new Failure(code, message, { cause });
}

export function isRefusal(error: unknown): error is Failure<ErrorCode> {
  return isFailure(error) && error.kind in ERROR_STATUS;
}

export function signedOut(): Failure<ErrorCode> {
  return refusal('signed-out', 'This device is not signed in. Sign in to continue.');
}

/** One answer for a wrong, used, expired or exhausted code, so that it tells a guesser nothing. */
export function wrongCode(): Failure<ErrorCode> {
  const message = 'That code is wrong or has expired. Use the newest one, or ask for another.';
  return refusal('wrong-code', message);
}

/** Also the answer for another user's things, so that it does not tell whether they exist. */
export function notFound(
  thing: 'backup' | 'device' | 'invitation' | 'member' | 'route' | 'team',
): Failure<ErrorCode> {
  return refusal('not-found', `There is no such ${thing}.`);
}
