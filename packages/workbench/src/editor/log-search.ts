import type { Account } from './account';
import { Buffer } from 'buffer';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { quote } from 'shlex';
import { lineAround, lineText } from './log-rows';

export const MAX_MATCHES = 200;
const BLOCK_BYTES = 1024 * 1024;
const HOST_SLICE_BLOCKS = 256;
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
  const sliceBytes = isOnHost ? HOST_SLICE_BLOCKS * BLOCK_BYTES : BLOCK_BYTES;
  let matches: Match[] = [];

  let start = Math.floor(size / sliceBytes) * sliceBytes;
  for (; start >= 0 && matches.length < MAX_MATCHES; start -= sliceBytes) {
    // Both look a little past the slice, where a match that starts within it may end.
    const found = isOnHost
      ? await grepSlice(account, path, text, start, signal)
      : await scanSlice(account, path, text, start);
    const offsets = found.filter(place => place < sliceBytes)
      .map(place => start + place)
      .reverse()
      .slice(0, MAX_MATCHES - matches.length);
    matches = [...matches, ...await excerptsAt(account, path, offsets)];
    stopIfAborted(signal);
    onProgress({ matches, share: start === 0 ? 1 : 1 - start / size });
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
    if (isFailure(error, 'no-shell')) {
      return false;
    }
    throw error;
  }
}

async function grepSlice(
  account: Account,
  path: string,
  text: string,
  start: number,
  signal: AbortSignal,
): Promise<number[]> {
  const slice = `bs=${BLOCK_BYTES} skip=${start / BLOCK_BYTES} count=${HOST_SLICE_BLOCKS + 1}`;
  const script = `dd ${slice} < ${quote(path)} | ${grepCommand(text)} | tail -n ${MAX_MATCHES}`;
  const { stdout } = await account.run(script, { signal });
  const found = new TextDecoder().decode(stdout).match(/^\d+/gm) ?? [];
  return found.map(Number);
}

async function scanSlice(
  account: Account,
  path: string,
  text: string,
  start: number,
): Promise<number[]> {
  const end = start + BLOCK_BYTES + Buffer.byteLength(text);
  const bytes = await account.withFile(path, file => file.read({ start, end }));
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
