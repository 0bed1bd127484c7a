import { Failure } from '@shellhaul/model/failure';
import { joinPath } from './remote-path';

const REPLACEMENT_CHARACTER = '\uFFFD';
const SYMBOLS: Record<string, string> = { '\n': '↵', '\t': '⇥' };

/** Controls, line breaks, and the invisible marks that let one name pass for another. */
const UNSEEN = /[\p{Cc}\u061C\u200B\u200E\u200F\u2028-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
const EDGE_SPACE = /^ | $/g;

/** A name or path on one line, with what cannot be seen spelled out. It is for the eye only. */
export function showName(name: string): string {
  return name.replace(UNSEEN, spellOut).replace(EDGE_SPACE, '␣');
}

function spellOut(character: string): string {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return SYMBOLS[character] ?? `‹U+${code}›`;
}

/**
 * ssh2 turns each byte that is not UTF-8 into U+FFFD. Sent back, such a name or path would reach
 * nothing, or another file that really has U+FFFD in its name.
 */
export function isUtf8(nameOrPath: string): boolean {
  return !nameOrPath.includes(REPLACEMENT_CHARACTER);
}

/** Why nothing may be done with a name that a server listed, or `undefined` if it is sound. */
export function nameProblem(name: string): Failure<'name-not-utf8' | 'unsafe-name'> | undefined {
  if (!isUtf8(name)) {
    return notUtf8(name);
  }
  if (name === '' || name === '.' || name === '..' || name.includes('/') || name.includes('\0')) {
    const message = `The host listed “${showName(name)}”, which no file can be called. `
      + 'It was left alone.';
    return new Failure('unsafe-name', message);
  }
  return undefined;
}

/** The path of a name that a server listed. Throws its `nameProblem`, if it has one. */
export function childPath(folder: string, name: string): string {
  const problem = nameProblem(name);
  if (problem) {
    throw problem;
  }
  return joinPath(folder, name);
}

/** Guards a path that was pasted, or that `realpath` or `readlink` gave. */
export function requireUtf8(path: string): string {
  if (!isUtf8(path)) {
    throw notUtf8(path);
  }
  return path;
}

function notUtf8(nameOrPath: string): Failure<'name-not-utf8'> {
  const message = `The name “${showName(nameOrPath)}” is not UTF-8, so Shellhaul cannot tell it `
    + 'from others like it. Rename it in the terminal first.';
  return new Failure('name-not-utf8', message);
}
