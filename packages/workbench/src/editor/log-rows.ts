import Anser from 'anser';

const LINE_FEED = 0x0A;
/** A longer line goes on in further rows, since one huge text view stalls a phone. */
export const MAX_ROW_BYTES = 2048;

/** A line of a file, with its line break if it has one yet. */
export interface Line {
  offset: number;
  bytes: Uint8Array;
}

/** `bytes` stand at `offset` in their file, and begin a line. */
export function splitLines(bytes: Uint8Array, offset: number): Line[] {
  const lines: Line[] = [];
  let start = 0;
  while (start < bytes.length) {
    const length = bytes.subarray(start, start + MAX_ROW_BYTES).indexOf(LINE_FEED) + 1;
    const end = length > 0 ? start + length : characterStart(bytes, start + MAX_ROW_BYTES);
    lines.push({ offset: offset + start, bytes: bytes.subarray(start, end) });
    start = end;
  }
  return lines;
}

/** Like `splitLines`, for bytes that may begin anywhere. The end of a cut line is left out. */
export function splitPage(bytes: Uint8Array, offset: number): Line[] {
  if (offset === 0) {
    return splitLines(bytes, offset);
  }
  const cutLength = bytes.subarray(0, MAX_ROW_BYTES).indexOf(LINE_FEED) + 1;
  const start = cutLength > 0 ? cutLength : characterStart(bytes, 0);
  return splitLines(bytes.subarray(start), offset + start);
}

/** The part of `bytes` that is on the same line as `index`. */
export function lineAround(bytes: Uint8Array, index: number): Uint8Array {
  const start = bytes.lastIndexOf(LINE_FEED, index) + 1;
  const end = bytes.indexOf(LINE_FEED, index);
  return bytes.subarray(characterStart(bytes, start), end < 0 ? bytes.length : end);
}

/** Decoding is slow on a phone, so it is left to the rows that are on the screen. */
export function lineText(bytes: Uint8Array): string {
  return Anser.ansiToText(new TextDecoder().decode(bytes)).trimEnd();
}

/** The first index from `index` on that is not within a UTF-8 character of up to 4 bytes. */
function characterStart(bytes: Uint8Array, index: number): number {
  let start = Math.min(index, bytes.length);
  while (start < index + 3 && ((bytes[start] ?? 0) & 0xC0) === 0x80) {
    start++;
  }
  return start;
}
