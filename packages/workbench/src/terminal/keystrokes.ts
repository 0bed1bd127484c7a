const ARROW_LETTERS = { up: 'A', down: 'B', right: 'C', left: 'D' };

/** What Ctrl makes of the characters that are not letters or one of `@[\]^_`, as in xterm. */
const CONTROL_CODES: Record<string, string> = {
  ' ': '\x00',
  '2': '\x00',
  '3': '\x1B',
  '4': '\x1C',
  '5': '\x1D',
  '6': '\x1E',
  '7': '\x1F',
  '/': '\x1F',
  '-': '\x1F',
  '8': '\x7F',
  '?': '\x7F',
};

export type Arrow = keyof typeof ARROW_LETTERS;

export interface Modifiers {
  ctrl: boolean;
  alt: boolean;
}

export const NO_MODIFIERS: Modifiers = { ctrl: false, alt: false };

export function encodeArrow(arrow: Arrow, modifiers: Modifiers, applicationMode: boolean): string {
  const letter = ARROW_LETTERS[arrow];
  const code = 1 + (modifiers.alt ? 2 : 0) + (modifiers.ctrl ? 4 : 0);
  if (code > 1) {
    return `\x1B[1;${code}${letter}`;
  }
  return applicationMode ? `\x1BO${letter}` : `\x1B[${letter}`;
}

/** The modifiers apply to the first character of `text`. */
export function encodeTyped(text: string, { ctrl, alt }: Modifiers): string {
  const first = ctrl ? withControl(text.charAt(0)) : text.charAt(0);
  return `${alt ? '\x1B' : ''}${first}${text.slice(1)}`;
}

function withControl(character: string): string {
  if (/[a-z@[\\\]^_]/i.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) & 0x1F);
  }
  return CONTROL_CODES[character] ?? character;
}
