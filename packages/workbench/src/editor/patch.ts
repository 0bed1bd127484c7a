import type { ByteRange } from '../remote/ranges';
import { Buffer } from 'buffer';
import { joinBytes } from '../join-bytes';

/** Each gap costs the host a few processes, so short ones and very many are sent instead. */
const MIN_GAP_BYTES = 1024;
const MAX_GAPS = 16;
/** How far beyond an edit's start the two versions are searched for where they meet again. */
const MAX_ADDED_BYTES = 4096;
const MAX_REMOVED_BYTES = 16 * 1024;

/** What lies unchanged between two edits. It comes after `sentBefore` more bytes of `sent`. */
export interface Gap extends ByteRange {
  sentBefore: number;
}

/** The old version's first `head` and last `tail` bytes, around `sent` and its gaps. */
export interface Patch {
  head: number;
  tail: number;
  gaps: Gap[];
  sent: Uint8Array;
}

export function patchBetween(old: Uint8Array, edited: Uint8Array): Patch {
  const head = sameAtStart(old, edited);
  const tail = sameAtEnd(old.subarray(head), edited.subarray(head));
  const gaps: Gap[] = [];
  const edits: Uint8Array[] = [];
  let rest = edited.subarray(head, edited.length - tail);
  while (gaps.length < MAX_GAPS) {
    const gap = findGap(old, gaps.at(-1)?.end ?? head, rest);
    if (!gap) {
      break;
    }
    gaps.push(gap);
    edits.push(rest.subarray(0, gap.sentBefore));
    rest = rest.subarray(gap.sentBefore + gap.end - gap.start);
  }
  return { head, tail, gaps, sent: joinBytes([...edits, rest]) };
}

/** `rest` starts with an edit, which was made at `from` in `old`. */
function findGap(old: Uint8Array, from: number, rest: Uint8Array): Gap | undefined {
  const nearby = searchable(old, from, MAX_REMOVED_BYTES + MIN_GAP_BYTES);
  const furthest = Math.min(MAX_ADDED_BYTES, rest.length - MIN_GAP_BYTES);
  for (let sentBefore = 16; sentBefore <= furthest; sentBefore *= 2) {
    const found = nearby.indexOf(searchable(rest, sentBefore, MIN_GAP_BYTES));
    if (found !== -1) {
      const start = from + found;
      const end = start + sameAtStart(old.subarray(start), rest.subarray(sentBefore));
      return { sentBefore, start, end };
    }
  }
  return undefined;
}

/** Hermes searches text natively, and bytes only in a loop. */
function searchable(bytes: Uint8Array, start: number, length: number): string {
  return Buffer.from(bytes.subarray(start, start + length)).toString('latin1');
}

function sameAtStart(left: Uint8Array, right: Uint8Array): number {
  const most = Math.min(left.length, right.length);
  let count = 0;
  while (count < most && left[count] === right[count]) {
    count++;
  }
  return count;
}

function sameAtEnd(left: Uint8Array, right: Uint8Array): number {
  const most = Math.min(left.length, right.length);
  let count = 0;
  while (count < most && left[left.length - 1 - count] === right[right.length - 1 - count]) {
    count++;
  }
  return count;
}
