import type { Preferences } from '@shellhaul/model/preferences';
import type { Entry } from './entry';
import { compareText } from '@shellhaul/model/name-order';
import { filterByWords } from '@shellhaul/model/search';
import { opensAs, seenThrough } from './entry';
import { joinPath } from './remote-path';

export type SortOrder = Pick<Preferences, 'fileSort' | 'fileSortDescending'>;

export const A_TO_Z: SortOrder = { fileSort: 'name', fileSortDescending: false };

type Comparison = (left: Entry, right: Entry) => number;

const byName: Comparison = (left, right) => {
  return compareText(left.sortKey, right.sortKey) || compareText(left.name, right.name);
};

const COMPARISONS: Record<SortOrder['fileSort'], Comparison> = {
  name: byName,
  size: (left, right) => seenThrough(left).size - seenThrough(right).size,
  time: (left, right) => seenThrough(left).modifiedSeconds - seenThrough(right).modifiedSeconds,
};

/** Folders, and links to them, come first in every order. Ties go by name. */
export function sortEntries(
  entries: readonly Entry[],
  { fileSort, fileSortDescending }: SortOrder,
): Entry[] {
  const sign = fileSortDescending ? -1 : 1;
  const compare = COMPARISONS[fileSort];
  const inOrder: Comparison = (left, right) => sign * compare(left, right) || byName(left, right);

  const folders = entries.filter(entry => opensAs(entry) === 'folder');
  const others = entries.filter(entry => opensAs(entry) !== 'folder');
  // A folder's size says nothing about what it holds.
  return folders.sort(fileSort === 'size' ? byName : inOrder).concat(others.sort(inOrder));
}

/** The folders among `entries` that `moving` could be moved into. */
export function moveTargets(entries: readonly Entry[], moving: readonly Entry[]): Entry[] {
  const moved = new Set(moving.map(({ folder, id }) => joinPath(folder, id)));
  const folders = entries.filter(entry => opensAs(entry) === 'folder');
  return sortEntries(folders.filter(({ folder, id }) => !moved.has(joinPath(folder, id))), A_TO_Z);
}

/** Matches words anywhere in a name, or the whole name if `query` has a `*`, as `*.log` does. */
export function matchNames<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  if (!query.includes('*')) {
    return filterByWords(items, query, item => [item.name]);
  }
  const pieces = query.trim().normalize().toLowerCase().split('*');
  return items.filter(item => fitsPattern(item.name.normalize().toLowerCase(), pieces));
}

function fitsPattern(name: string, pieces: string[]): boolean {
  let position = 0;
  for (const piece of pieces) {
    const found = name.indexOf(piece, position);
    if (found === -1) {
      return false;
    }
    position = found + piece.length;
  }
  return name.startsWith(pieces[0]!) && name.endsWith(pieces.at(-1)!);
}
