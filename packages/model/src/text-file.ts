import { Failure } from './failure';

/** The text of a file that the user picked, without its BOM. */
export function decodeTextFile(name: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    const message = `${name} is not UTF-8 text. Save it as UTF-8 and pick it again.`;
    throw new Failure('not-utf8', message, { cause });
  }
}
