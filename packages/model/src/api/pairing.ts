import type { Failure } from '../failure';
import { z } from 'zod';
import { idField, timeField } from '../fields';
import { refusal } from './errors';

export const PAIRING_CODE_CHARACTERS = 8;
const PAIRING_LIFETIME_MINUTES = 5;
export const PAIRING_LIFETIME_MS = PAIRING_LIFETIME_MINUTES * 60_000;
/** No two of these look alike, and without vowels they spell no word. */
export const PAIRING_ALPHABET = 'CDFGHJKMNPRTVWXY3479';

/** People type codes in any case, with spaces or a dash. */
export const pairingCodeField = z.string()
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .length(PAIRING_CODE_CHARACTERS, `The code has ${PAIRING_CODE_CHARACTERS} characters`);

/** The answer of `POST /pairing`. It gives a duration, since the browser's clock may be wrong. */
export const pairingOfferSchema = z.object({
  id: idField,
  code: z.string(),
  expiresInMs: z.int(),
});

const pairedSchema = z.object({
  kind: z.literal('paired'),
  userId: idField,
  email: z.string(),
  personalWorkspaceId: idField,
});

/** The answer of `GET /pairing`: where the browser that asks stands. */
export const pairingStateSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unpaired') }),
  z.object({ kind: z.literal('waiting'), id: idField }),
  pairedSchema,
]);

/** The body of `POST /pairing/look-up` and `POST /pairing/confirm`. */
export const pairingRequestSchema = z.object({ code: pairingCodeField });

/** The answer of `POST /pairing/look-up`. */
export const askingBrowserSchema = z.object({
  name: z.string(),
  networkAddress: z.string(),
  askedAt: timeField,
});

export type PairingOffer = z.infer<typeof pairingOfferSchema>;
export type Paired = z.infer<typeof pairedSchema>;
export type PairingState = z.infer<typeof pairingStateSchema>;
export type AskingBrowser = z.infer<typeof askingBrowserSchema>;

/** One answer for a wrong, used or expired code, so that it tells a guesser nothing. */
export function wrongPairingCode(): Failure {
  return refusal('wrong-code', 'That code is wrong or has expired. Check the one in the browser.');
}

export function alreadyPaired(): Failure {
  return refusal('forbidden', 'This browser is already paired.');
}
