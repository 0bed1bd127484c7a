/** How each key's escape sequence ends, as in xterm. */
const SEQUENCE_ENDS = {
  Up: 'A',
  Down: 'B',
  Right: 'C',
  Left: 'D',
  Home: 'H',
  End: 'F',
  PgUp: '5~',
  PgDn: '6~',
  F1: 'P',
  F2: 'Q',
  F3: 'R',
  F4: 'S',
  F5: '15~',
  F6: '17~',
  F7: '18~',
  F8: '19~',
  F9: '20~',
  F10: '21~',
  F11: '23~',
  F12: '24~',
};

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

/** A key that types no character. */
export type NamedKey = keyof typeof SEQUENCE_ENDS;

export interface Modifiers {
  ctrl: boolean;
  alt: boolean;
}

export const NO_MODIFIERS: Modifiers = { ctrl: false, alt: false };

export function encodeKey(key: NamedKey, modifiers: Modifiers, applicationMode: boolean): string {
  const end = SEQUENCE_ENDS[key];
  const number = end.slice(0, -1);
  const modifierCode = 1 + (modifiers.alt ? 2 : 0) + (modifiers.ctrl ? 4 : 0);
  if (modifierCode > 1) {
    return `\x1B[${number || 1};${modifierCode}${end.at(-1)}`;
  }
  // F1 to F4 always have the form that arrows, Home and End have in application mode.
  const hasShortForm = number === '' && (applicationMode || key.startsWith('F'));
  return hasShortForm ? `\x1BO${end}` : `\x1B[${end}`;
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
