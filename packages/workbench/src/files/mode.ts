const ALL_BITS = 0o7777;

/** Bits to turn on and bits to turn off. Each file keeps its own value of all the others. */
export interface ModeChange {
  set: number;
  clear: number;
}

export function applyModeChange(mode: number, { set, clear }: ModeChange): number {
  return (mode | set) & ~clear;
}

/** The change that alters none of `modes`: it names only the bits on which they all agree. */
export function commonBits(modes: readonly number[]): ModeChange {
  return {
    set: modes.reduce((bits, mode) => bits & mode, ALL_BITS),
    clear: modes.reduce((bits, mode) => bits & ~mode, ALL_BITS),
  };
}

export function bitState({ set, clear }: ModeChange, bit: number): boolean | 'mixed' {
  return (set | clear) & bit ? (set & bit) !== 0 : 'mixed';
}

export function toggleBit({ set, clear }: ModeChange, bit: number): ModeChange {
  return set & bit
    ? { set: set & ~bit, clear: clear | bit }
    : { set: set | bit, clear: clear & ~bit };
}

/** The one mode that a change gives every file, if it names every bit. */
export function exactMode({ set, clear }: ModeChange): number | undefined {
  return (set | clear) === ALL_BITS ? set : undefined;
}

/** Reads `644` or `2775`. */
export function parseOctal(text: string): number | undefined {
  return /^[0-7]{3,4}$/.test(text.trim()) ? Number.parseInt(text, 8) : undefined;
}

export function showOctal(mode: number): string {
  return mode.toString(8).padStart(3, '0');
}

/** As `ls -l` shows it, such as `rwxr-sr-x`. */
export function showMode(mode: number): string {
  return showTriple(mode >> 6, mode & 0o4000 ? 's' : undefined)
    + showTriple(mode >> 3, mode & 0o2000 ? 's' : undefined)
    + showTriple(mode, mode & 0o1000 ? 't' : undefined);
}

function showTriple(bits: number, special: 's' | 't' | undefined): string {
  const read = bits & 4 ? 'r' : '-';
  const write = bits & 2 ? 'w' : '-';
  const execute = bits & 1 ? special ?? 'x' : special?.toUpperCase() ?? '-';
  return read + write + execute;
}
