import { Failure } from '@shellhaul/model/failure';
import { z } from 'zod';
import { isUtf8 } from './remote-name';
import { joinPath } from './remote-path';

const MAX_NAME_BYTES = 255;

/** A name that the user types for a new or renamed entry. */
const newNameField = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .refine(name => !name.includes('/'), 'A name cannot contain a slash')
  .refine(name => name !== '.' && name !== '..', 'A name cannot be “.” or “..”')
  .refine(name => isUtf8(name) && !name.includes('\0'), 'This name has a broken character')
  .refine(
    name => new TextEncoder().encode(name).length <= MAX_NAME_BYTES,
    `A name can be at most ${MAX_NAME_BYTES} bytes long`,
  );

export function pathForNewName(folder: string, typed: string): string {
  const name = newNameField.safeParse(typed);
  if (!name.success) {
    throw new Failure('invalid-name', `${name.error.issues[0]!.message}.`);
  }
  return joinPath(folder, name.data);
}
