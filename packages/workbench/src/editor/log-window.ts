import type { Line } from './log-rows';
import { splitLines } from './log-rows';

export const MAX_WINDOW_BYTES = 4 * 1024 * 1024;
export const MAX_WINDOW_ROWS = 20_000;
/** SFTP shows no inode, so a file is known again by its last lines still being in their place. */
const ANCHOR_LINES = 3;

export type LogRow
  = | ({ kind: 'line'; key: string } & Line)
    /** The lines above come from a file that has since been rotated or emptied. */
    | { kind: 'rotation'; key: string };

/** The stretch of a file that is in memory. `start` and `end` are offsets in the current file. */
export interface LogWindow {
  rows: LogRow[];
  start: number;
  end: number;
  /** How many rotations were seen. It keeps the keys of rows apart. */
  rotations: number;
}

export function windowOf(lines: Line[]): LogWindow {
  const start = lines[0]?.offset ?? 0;
  return withLaterLines({ rows: [], start, end: start, rotations: 0 }, lines);
}

/** Where to read from for `extend`. */
export function anchorOffset(window: LogWindow): number {
  return anchorLines(window)[0]?.offset ?? window.end;
}

/** Adds what follows the window. `null` if `bytes` are from another file than the window is. */
export function extend(window: LogWindow, bytes: Uint8Array): LogWindow | null {
  const offset = anchorOffset(window);
  const anchors = anchorLines(window);
  if (!anchors.every(line => holds(bytes, offset, line))) {
    return null;
  }
  if (offset + bytes.length === window.end) {
    return window;
  }
  // The last line may not have been whole, so it is split again with what follows.
  const last = anchors.at(-1);
  const from = last?.offset ?? offset;
  const rows = last ? window.rows.slice(0, -1) : window.rows;
  return withLaterLines({ ...window, rows }, splitLines(bytes.slice(from - offset), from));
}

export function withEarlierLines(window: LogWindow, lines: Line[]): LogWindow {
  const all = [...rowsOf(window, lines), ...window.rows];
  const rows = all.slice(0, countFitting(all));
  return {
    ...window,
    rows,
    start: lines[0]?.offset ?? window.start,
    end: endOf(currentLines(rows)) ?? window.end,
  };
}

export function afterRotation({ rows, rotations }: LogWindow): LogWindow {
  const divider: LogRow = { kind: 'rotation', key: `${rotations}:end` };
  return { rows: [...rows, divider], start: 0, end: 0, rotations: rotations + 1 };
}

/** Whether `bytes`, which stand at `offset`, have `line` in its place. */
export function holds(bytes: Uint8Array, offset: number, line: Line): boolean {
  return line.bytes.every((byte, index) => bytes[line.offset - offset + index] === byte);
}

function withLaterLines(window: LogWindow, lines: Line[]): LogWindow {
  const all = [...window.rows, ...rowsOf(window, lines)];
  const rows = all.slice(all.length - countFitting(all.toReversed()));
  return {
    ...window,
    rows,
    start: currentLines(rows)[0]?.offset ?? window.start,
    end: endOf(lines) ?? window.end,
  };
}

function rowsOf({ rotations }: LogWindow, lines: Line[]): LogRow[] {
  return lines.map(line => ({ kind: 'line', key: `${rotations}:${line.offset}`, ...line }));
}

function currentLines(rows: LogRow[]): Line[] {
  const first = rows.findLastIndex(row => row.kind === 'rotation') + 1;
  return rows.slice(first).filter(row => row.kind === 'line');
}

function anchorLines({ rows }: LogWindow): Line[] {
  return currentLines(rows.slice(-ANCHOR_LINES));
}

function endOf(lines: Line[]): number | undefined {
  const last = lines.at(-1);
  return last && last.offset + last.bytes.length;
}

function countFitting(rows: LogRow[]): number {
  let bytes = 0;
  const firstOver = rows.findIndex((row) => {
    bytes += row.kind === 'line' ? row.bytes.length : 0;
    return bytes > MAX_WINDOW_BYTES;
  });
  return Math.min(firstOver < 0 ? rows.length : firstOver, MAX_WINDOW_ROWS);
}
