const CURLY_SINGLE_QUOTE = /[‘’‚‛]/g;
const CURLY_DOUBLE_QUOTE = /[“”„‟]/g;
const LONG_DASH = /[\u2010-\u2015\u2212]/g;
const CONTROL = /[^\P{Cc}\t\n]/gu;
const ODD_SPACE = /[^\P{Z} ]/gu;
const ZERO_WIDTH = /[\p{Cf}\u115F\u1160\u3164\uFFA0]/gu;
const UNSEEN = [CONTROL, ODD_SPACE, ZERO_WIDTH];

export type OddCharacter = 'curly-quote' | 'long-dash' | 'invisible' | 'control';

const PATTERNS: Record<OddCharacter, RegExp[]> = {
  'curly-quote': [CURLY_SINGLE_QUOTE, CURLY_DOUBLE_QUOTE],
  'long-dash': [LONG_DASH],
  'invisible': [ODD_SPACE, ZERO_WIDTH],
  'control': [CONTROL],
};

/** What a phone's keyboard or a web page puts into a command, and a shell reads otherwise. */
export function findOddCharacters(text: string): OddCharacter[] {
  const kinds = Object.keys(PATTERNS) as OddCharacter[];
  return kinds.filter(kind => PATTERNS[kind].some(pattern => text.search(pattern) !== -1));
}

/** For showing only: each character that cannot be seen becomes its code, such as `<U+200B>`. */
export function spellOutUnseen(text: string): string {
  return UNSEEN.reduce((shown, pattern) => shown.replace(pattern, codeOf), text);
}

/** `text` as it was most likely meant. A keyboard makes an em dash out of two hyphens. */
export function withPlainCharacters(text: string): string {
  return text
    .replace(CURLY_SINGLE_QUOTE, '\'')
    .replace(CURLY_DOUBLE_QUOTE, '"')
    .replace(LONG_DASH, dash => dash === '—' ? '--' : '-')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(ODD_SPACE, ' ')
    .replace(ZERO_WIDTH, '')
    .replace(CONTROL, '');
}

function codeOf(character: string): string {
  return `<U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}>`;
}
