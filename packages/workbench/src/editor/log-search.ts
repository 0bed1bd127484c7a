import type { ByteRange } from '../remote/ranges';
import type { Account } from './account';
import { Buffer } from 'buffer';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { quote } from 'shlex';
import { stopIfAborted } from '../remote/stop';
import { lineAround, lineText } from './log-rows';
import { rangeCommand } from './root-account';

export const MAX_MATCHES = 200;
const HOST_SLICE_BYTES = 128 * 1024 * 1024;
const PHONE_SLICE_BYTES = 1024 * 1024;
/** How much of its line is shown on each side of a match. */
const EXCERPT_BYTES = 160;

export interface Match {
  offset: number;
  excerpt: string;
}

export interface SearchProgress {
  /** Newest first. */
  matches: Match[];
  /** How much of the file has been searched, from 0 to 1. */
  share: number;
}

/**
 * Searches a whole file from its end backwards, ignoring the case of ASCII letters. The host's grep
 * does it where it can. Otherwise the file is read, a slice at a time.
 */
export async function searchLog(
  account: Account,
  path: string,
  text: string,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (found: SearchProgress) => void },
): Promise<void> {
  if (!/^[^\n]+$/.test(text)) {
    throw new Failure('not-one-line', 'Enter some text that stands on one line.');
  }
  const size = await account.withFile(path, file => file.size());
  const isOnHost = await canGrep(account, path);
  const sliceBytes = isOnHost ? HOST_SLICE_BYTES : PHONE_SLICE_BYTES;
  let matches: Match[] = [];

  for (let end = size; end > 0 && matches.length < MAX_MATCHES; end -= sliceBytes) {
    // A match that starts in this slice may end in the one after it.
    const slice = { start: Math.max(end - sliceBytes, 0), end: end + Buffer.byteLength(text) - 1 };
    const found = isOnHost
      ? await grepSlice(account, path, text, slice, signal)
      : await scanSlice(account, path, text, slice);
    const offsets = found.toReversed()
      .slice(0, MAX_MATCHES - matches.length)
      .map(index => slice.start + index);
    matches = [...matches, ...await excerptsAt(account, path, offsets)];
    stopIfAborted(signal);
    onProgress({ matches, share: 1 - slice.start / size });
  }
}

/** Where `text` stands in `line`, by the same rule as the search. */
export function placesOf(text: string, line: string): number[] {
  const needle = foldAscii(text);
  const folded = foldAscii(line);
  const places: number[] = [];
  let place = needle === '' ? -1 : folded.indexOf(needle);
  while (place >= 0) {
    places.push(place);
    place = folded.indexOf(needle, place + needle.length);
  }
  return places;
}

function foldAscii(text: string): string {
  return text.replaceAll(/[A-Z]+/g, letters => letters.toLowerCase());
}

function grepCommand(text: string): string {
  return `LC_ALL=C grep -a -b -o -i -F -e ${quote(text)}`;
}

/** BusyBox's grep cannot give offsets, and an SFTP-only account has none. */
async function canGrep(account: Account, path: string): Promise<boolean> {
  try {
    const { stdout } = await account.run(`[ -r ${quote(path)} ] && echo ab | ${grepCommand('b')}`);
    return new TextDecoder().decode(stdout) === '1:b\n';
  } catch (error) {
    if (isFailure(error, 'no-shell', 'request-refused')) {
      return false;
    }
    throw error;
  }
}

async function grepSlice(
  account: Account,
  path: string,
  text: string,
  slice: ByteRange,
  signal: AbortSignal,
): Promise<number[]> {
  const script = `${rangeCommand(path, slice)} | ${grepCommand(text)} | tail -n ${MAX_MATCHES}`;
  const { stdout } = await account.run(script, { signal });
  const found = new TextDecoder().decode(stdout).match(/^\d+/gm) ?? [];
  return found.map(Number);
}

async function scanSlice(
  account: Account,
  path: string,
  text: string,
  slice: ByteRange,
): Promise<number[]> {
  const bytes = await account.withFile(path, file => file.read(slice));
  // As Latin-1 each byte is one character, so a place in the text is an offset in the file.
  return placesOf(Buffer.from(text).toString('latin1'), Buffer.from(bytes).toString('latin1'));
}

async function excerptsAt(account: Account, path: string, offsets: number[]): Promise<Match[]> {
  if (offsets.length === 0) {
    return [];
  }
  return account.withFile(path, file => Promise.all(offsets.map(async (offset) => {
    const start = Math.max(offset - EXCERPT_BYTES, 0);
    const bytes = await file.read({ start, end: offset + EXCERPT_BYTES });
    return { offset, excerpt: lineText(lineAround(bytes, offset - start)) };
  })));
}
