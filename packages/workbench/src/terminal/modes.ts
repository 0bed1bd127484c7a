import { Buffer } from 'buffer';

const ESCAPE = 0x1B;
const LEFT_BRACKET = 0x5B;
const QUESTION_MARK = 0x3F;
const FULL_RESET = 0x63;
const MAX_SEQUENCE_BYTES = 48;

/** DEC private modes, which a program sets with `ESC [ ? n h` and resets with `ESC [ ? n l`. */
const APPLICATION_CURSOR_KEYS = 1;
const BRACKETED_PASTE = 2004;
const ALTERNATE_SCREENS = [47, 1047, 1049];
const MOUSE_AND_FOCUS_REPORTS = [9, 1000, 1002, 1003, 1004, 1006];
const TRACKED = [
  ...ALTERNATE_SCREENS,
  ...MOUSE_AND_FOCUS_REPORTS,
  APPLICATION_CURSOR_KEYS,
  BRACKETED_PASTE,
];

/** The tracked modes that are on. */
export type Modes = readonly number[];

/**
 * Follows the few modes that matter outside the view, which may not be mounted, or may be shown
 * only the end of the output. It looks at escape sequences alone, so a flood costs little.
 */
export class ModeTracker {
  modes: Modes = [];
  /** The start of a sequence that the last bytes cut short. */
  private unfinished: Uint8Array | undefined;

  get applicationCursorKeys(): boolean {
    return this.modes.includes(APPLICATION_CURSOR_KEYS);
  }

  get bracketedPaste(): boolean {
    return this.modes.includes(BRACKETED_PASTE);
  }

  get fullScreen(): boolean {
    return ALTERNATE_SCREENS.some(mode => this.modes.includes(mode));
  }

  read(next: Uint8Array): void {
    const bytes = this.unfinished ? Buffer.concat([this.unfinished, next]) : next;
    this.unfinished = undefined;
    for (let at = bytes.indexOf(ESCAPE); at !== -1; at = bytes.indexOf(ESCAPE, at + 1)) {
      if (bytes[at + 1] === FULL_RESET) {
        this.modes = [];
      } else if (bytes[at + 1] === LEFT_BRACKET && bytes[at + 2] === QUESTION_MARK) {
        this.readPrivateSequence(bytes.subarray(at, at + MAX_SEQUENCE_BYTES));
      } else if (at + 2 >= bytes.length) {
        this.unfinished = bytes.subarray(at);
      }
    }
  }

  private readPrivateSequence(bytes: Uint8Array): void {
    const [, numbers, final] = /^([\d;]*)(\D?)/.exec(String.fromCharCode(...bytes.subarray(3)))!;
    if (final === '' && bytes.length < MAX_SEQUENCE_BYTES) {
      this.unfinished = bytes;
    } else if (final === 'h' || final === 'l') {
      const named = TRACKED.filter(mode => numbers!.split(';').includes(String(mode)));
      const others = this.modes.filter(mode => !named.includes(mode));
      this.modes = final === 'h' ? [...others, ...named] : others;
    }
  }
}

/** The sequences that take a terminal from one set of modes to another. */
export function switchModes(from: Modes, to: Modes): string {
  const resets = from.filter(mode => !to.includes(mode)).map(mode => `\x1B[?${mode}l`);
  const sets = to.filter(mode => !from.includes(mode)).map(mode => `\x1B[?${mode}h`);
  return [...resets, ...sets].join('');
}
