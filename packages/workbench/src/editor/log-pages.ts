import type { HostFile } from './account';
import type { LogWindow } from './log-window';
import { Failure } from '@shellhaul/model/failure';
import { MAX_ROW_BYTES, splitPage } from './log-rows';
import { anchorOffset, extend, holds, windowOf, withEarlierLines } from './log-window';

const PAGE_BYTES = 128 * 1024;
/** A page of very short lines must not push all that is on the screen out of the window. */
const MAX_PAGE_LINES = 5000;
/** Further behind than this, Follow skips to the end. "Load earlier" has what it skipped. */
const MAX_CATCH_UP_BYTES = 512 * 1024;

export interface LogPage {
  window: LogWindow;
  /** Of the whole file. */
  size: number;
}

export async function readEnd(file: HostFile): Promise<LogPage> {
  const size = await file.size();
  const start = Math.max(size - PAGE_BYTES, 0);
  return { size, window: windowOf(splitPage(await file.read({ start, end: size }), start)) };
}

export async function readAround(file: HostFile, offset: number): Promise<LogPage> {
  const start = Math.max(offset - PAGE_BYTES / 2, 0);
  const range = { start, end: start + PAGE_BYTES };
  const [size, bytes] = await Promise.all([file.size(), file.read(range)]);
  if (offset > size) {
    throw replaced();
  }
  const lines = splitPage(bytes, start);
  const wanted = lines.findLastIndex(line => line.offset <= offset);
  const first = Math.max(wanted - MAX_PAGE_LINES / 2, 0);
  return { size, window: windowOf(lines.slice(first, first + MAX_PAGE_LINES)) };
}

export async function readEarlier(file: HostFile, { window, size }: LogPage): Promise<LogPage> {
  const start = Math.max(window.start - PAGE_BYTES, 0);
  const bytes = await file.read({ start, end: window.start + 2 * MAX_ROW_BYTES });
  const [firstRow] = window.rows;
  if (firstRow?.kind === 'line' && !holds(bytes, start, firstRow)) {
    throw replaced();
  }
  const lines = splitPage(bytes.subarray(0, window.start - start), start);
  return { size, window: withEarlierLines(window, lines.slice(-MAX_PAGE_LINES)) };
}

export async function readLater(file: HostFile, { window }: LogPage): Promise<LogPage> {
  const size = await file.size();
  const longer = await readUpTo(file, window, window.end + PAGE_BYTES);
  if (!longer) {
    throw replaced();
  }
  return { size, window: longer };
}

/** Reads on to the end. `null` if `file` no longer holds what the window shows. */
export async function catchUp(file: HostFile, { window }: LogPage): Promise<LogPage | null> {
  const size = await file.size();
  if (size - window.end > MAX_CATCH_UP_BYTES) {
    return readEnd(file);
  }
  const longer = await readUpTo(file, window, size);
  return longer && { size, window: longer };
}

async function readUpTo(file: HostFile, window: LogWindow, end: number): Promise<LogWindow | null> {
  return extend(window, await file.read({ start: anchorOffset(window), end }));
}

function replaced(): Failure {
  const message = 'This file has been rotated or rewritten. Go to its end to read the new one.';
  return new Failure('log-replaced', message);
}
