import type { OddCharacter } from './odd-characters';
import type { Piece } from './placeholders';
import { findOddCharacters } from './odd-characters';
import { textOf } from './resolve';

type ValueFault = 'empty-value' | 'split-value' | 'open-quote';

export interface CommandWarning {
  kind: OddCharacter | ValueFault;
  /** It names a variable but never quotes a value, which may be secret. */
  text: string;
}

const CHARACTER_WARNINGS: Record<OddCharacter, string> = {
  'curly-quote': 'This holds curly quotes, which a shell does not take for quotes.',
  'long-dash': 'This holds a long dash. Options start with plain hyphens.',
  'invisible': 'This holds an invisible character or an unusual space, shown by its code.',
  'control': 'This holds a control character, shown by its code.',
};

const VALUE_WARNINGS: Record<ValueFault, string> = {
  'empty-value': 'is empty.',
  'split-value': 'will be split by the shell. If it is meant as one word, check its quotes.',
  'open-quote': 'holds a quote that changes how the shell reads the rest.',
};

const WORD_BREAK = /[ \t\n;&|<>()]/;

/** Where a shell may read a resolved command otherwise than its author does. */
export function warningsFor(pieces: readonly Piece[]): CommandWarning[] {
  const warnings: CommandWarning[] = findOddCharacters(textOf(pieces))
    .map(kind => ({ kind, text: CHARACTER_WARNINGS[kind] }));

  const reader = new QuoteReader();
  for (const { text, name } of pieces) {
    const kind = readPiece(reader, text);
    if (name !== undefined && kind) {
      warnings.push({ kind, text: `The value of ${name} ${VALUE_WARNINGS[kind]}` });
    }
  }
  return [...new Map(warnings.map(warning => [warning.text, warning])).values()];
}

function readPiece(reader: QuoteReader, text: string): ValueFault | undefined {
  const { closer, wordBreaks } = reader;
  for (const character of text) {
    reader.read(character);
  }
  if (text === '') {
    return 'empty-value';
  }
  if (reader.wordBreaks > wordBreaks) {
    return 'split-value';
  }
  return reader.closer === closer ? undefined : 'open-quote';
}

/** Follows a POSIX shell's quotes, comments and `$(…)` far enough to tell where words end. */
class QuoteReader {
  wordBreaks = 0;

  /** What ends each construct that is open, the innermost last. A line end closes a comment. */
  private readonly closers: string[] = [];
  private previous = ' ';
  private isEscaped = false;

  get closer(): string | undefined {
    return this.closers.at(-1);
  }

  read(character: string): void {
    if (this.isEscaped) {
      this.isEscaped = false;
      return;
    }
    if (character === this.closer) {
      this.wordBreaks += Number(WORD_BREAK.test(character));
      this.closers.pop();
    } else if (this.closer === '"') {
      this.readInDoubleQuotes(character);
    } else if (this.closer === undefined || this.closer === ')') {
      this.readUnquoted(character);
    }
    this.previous = character;
  }

  private readInDoubleQuotes(character: string): void {
    this.isEscaped = character === '\\';
    if (character === '(' && this.previous === '$') {
      this.closers.push(')');
    }
  }

  private readUnquoted(character: string): void {
    this.isEscaped = character === '\\';
    this.wordBreaks += Number(WORD_BREAK.test(character));
    if (character === '"' || character === '\'') {
      this.closers.push(character);
    } else if (character === '(') {
      this.closers.push(')');
    } else if (character === '#' && WORD_BREAK.test(this.previous)) {
      this.closers.push('\n');
    }
  }
}
