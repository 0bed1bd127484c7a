import { Failure } from '../failure';
import { withPlainCharacters } from '../odd-characters';

const KEYWORD = /^([a-z][a-z\d]*)(?:\s*=\s*|\s+|$)/i;

export interface ConfigLine {
  number: number;
  /** In lower case. */
  keyword: string;
  writtenKeyword: string;
  /** All that follows the keyword, with its quotes and its comment. */
  rest: string;
}

/** Never quotes the line, since the wrong file may have been picked, and hold a secret. */
export function badLine(number: number, fault: string): Failure<'bad-config'> {
  return new Failure('bad-config', `Line ${number} ${fault}.`);
}

/** The lines that hold an option. As in `ssh`, one that cannot be read fails the whole file. */
export function readLines(text: string): ConfigLine[] {
  return withPlainCharacters(text).split('\n').flatMap((untrimmed, index) => {
    const line = untrimmed.trim();
    if (line === '' || line.startsWith('#')) {
      return [];
    }
    const [start = '', writtenKeyword] = KEYWORD.exec(line) ?? [];
    if (writtenKeyword === undefined) {
      throw badLine(index + 1, 'is not an SSH config’s option and its value, such as Port 22');
    }
    const keyword = writtenKeyword.toLowerCase();
    return { number: index + 1, keyword, writtenKeyword, rest: line.slice(start.length) };
  });
}

/** Splits a value as `ssh` does. Unlike a shell, it keeps the backslash in `DOMAIN\user`. */
export function wordsOf({ number, writtenKeyword, rest }: ConfigLine): [string, ...string[]] {
  const words: string[] = [];
  let word: string | undefined;
  let quote: string | undefined;
  for (const [token] of `${rest}\t`.matchAll(/\\['"\\ ]|./g)) {
    if (token === '#' && word === undefined) {
      break;
    } else if (token === quote) {
      quote = undefined;
    } else if (quote === undefined && (token === '"' || token === '\'')) {
      quote = token;
      word ??= '';
    } else if (quote !== undefined || token.trim() !== '') {
      word = (word ?? '') + token.slice(-1);
    } else if (word !== undefined) {
      words.push(word);
      word = undefined;
    }
  }

  const [first, ...others] = words;
  if (quote !== undefined) {
    throw badLine(number, 'has a quote that is not closed');
  }
  if (!first) {
    throw badLine(number, `gives ${writtenKeyword} no value`);
  }
  return [first, ...others];
}
