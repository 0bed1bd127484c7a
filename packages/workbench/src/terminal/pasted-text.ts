import { Failure } from '@shellhaul/model/failure';

/** Control characters other than tabs and line ends. A terminal would take them for keys. */
const KEY_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;
/** Without a line editor, macOS and BusyBox cut a line at 1,024 bytes, and run what is left. */
const MAX_UNBRACKETED_LINE_BYTES = 1000;

/** Inside the brackets, a shell takes tabs and line ends as text, and runs nothing. */
export function encodePaste(text: string, bracketed: boolean): string {
  const typed = text.replace(KEY_CHARACTERS, '').replace(/\r?\n/g, '\r');
  return bracketed ? `\x1B[200~${typed}\x1B[201~` : typed;
}

/** A paste and one Enter. It fails where the shell would not get exactly what was reviewed. */
export function encodeCommand(text: string, bracketed: boolean): string {
  if (text.search(KEY_CHARACTERS) !== -1) {
    const message = 'This holds a control character, which a terminal would take for a key press.';
    throw new Failure('control-character', message);
  }
  if (!bracketed && text.split('\n').some(isTooLongUnbracketed)) {
    const message = 'This terminal might cut so long a line short. Run it in the Runner instead.';
    throw new Failure('line-too-long', message);
  }
  return `${encodePaste(text.replace(/[\r\n]+$/, ''), bracketed)}\r`;
}

function isTooLongUnbracketed(line: string): boolean {
  return new TextEncoder().encode(line).length > MAX_UNBRACKETED_LINE_BYTES;
}

/**
 * Quotes a word for whichever shell has the terminal. POSIX quoting is not enough: between single
 * quotes, fish still reads backslashes and csh still reads `!`.
 */
export function quoteForAnyShell(word: string): string {
  return /^[\w./-]+$/.test(word) ? word : `'${word.replace(/['\\!]/g, '\'\\$&\'')}'`;
}
