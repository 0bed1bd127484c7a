import { z } from 'zod';

export const MAX_LABEL_CHARACTERS = 60;
const MAX_TAGS = 20;
export const DEFAULT_SSH_PORT = 22;

const PRIVATE_KEY_BLOCK = /BEGIN [A-Z0-9 ]{0,40}PRIVATE KEY|PuTTY-User-Key-File-\d/;
// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const PORT_MESSAGE = 'Port must be 1–65535';

/** Text that may sync: bounded, storable, and with no private key pasted into it. */
export function textField(name: string, maxCharacters: number): z.ZodString {
  return z.string()
    .max(maxCharacters, `${name} must be at most ${maxCharacters} characters`)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), `${name} holds an unreadable character`)
    .refine(text => !PRIVATE_KEY_BLOCK.test(text), `${name} must not hold a private key`);
}

/** One line of text, without the stray spaces around it. It may be empty. */
export function lineField(name: string, maxCharacters: number): z.ZodType<string, string> {
  const line = textField(name, maxCharacters).regex(/^\P{Cc}*$/u, `${name} must be one line`);
  return z.string().trim().pipe(line);
}

export function requiredLineField(
  name: string,
  maxCharacters: number = MAX_LABEL_CHARACTERS,
): z.ZodType<string, string> {
  return lineField(name, maxCharacters).refine(line => line !== '', `${name} is required`);
}

/** Shortens `text` so that `suffix` fits too, and leaves no half of an emoji at the cut. */
export function withSuffix(text: string, suffix: string, maxCharacters: number): string {
  return text.slice(0, maxCharacters - suffix.length).replace(UNSTORABLE_CHARACTER, '') + suffix;
}

export const idField = z.uuid();
export const timeField = z.iso.datetime();
export const portField = z.int(PORT_MESSAGE).min(1, PORT_MESSAGE).max(65_535, PORT_MESSAGE);

export const tagsField = z.array(requiredLineField('A tag', 40))
  .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags`)
  .overwrite(tags => [...new Set(tags)]);
