import type { DiskSpace, FileAttributes, FileKind } from '@shellhaul/ssh/sftp';
import type { Entry, LinkEnd } from './entry';
import type { Inventory, Totals } from './inventory';
import type { Search } from './name-search';
import type { Outcome } from './tally';
import { describeError } from '@shellhaul/model/failure';
import { countOf, listNames } from '@shellhaul/model/wording';
import dayjs from 'dayjs';
import prettyBytes from 'pretty-bytes';
import { nameProblem, showName } from './remote-name';

/** As in `ls -l`, a time shows its year once it is about six months away. */
const RECENT_MS = 182 * 24 * 60 * 60 * 1000;

export const KIND_LABELS: Record<FileKind, string> = {
  file: 'File',
  folder: 'Folder',
  link: 'Link',
  fifo: 'Named pipe',
  socket: 'Socket',
  device: 'Device',
};

const LINK_WARNINGS: Record<LinkEnd['state'], string | undefined> = {
  sound: undefined,
  dangling: 'Dangling link',
  circular: 'Circular link',
  unreadable: 'Target cannot be read',
};

const NAME_WARNINGS = {
  'name-not-utf8': 'Name is not UTF-8',
  'unsafe-name': 'Name is not valid',
};

export function quoteName(name: string): string {
  return `“${showName(name)}”`;
}

/** “app.log”, or "3 items". */
export function nameEntries(entries: readonly Entry[]): string {
  return entries.length === 1 ? quoteName(entries[0]!.name) : countOf(entries.length, 'item');
}

export function listEntries(entries: readonly Entry[]): string {
  return listNames(entries.map(entry => quoteName(entry.name)));
}

/** The mark on a row that cannot be opened. */
export function warningOf({ name, link }: Entry): string | undefined {
  const problem = nameProblem(name);
  return problem ? NAME_WARNINGS[problem.kind] : link && LINK_WARNINGS[link.state];
}

/** A row's second line: "12.3 kB · 7 Jan 14:05". */
export function summarize({ kind, size, modifiedSeconds }: FileAttributes, now: number): string {
  const isRecent = Math.abs(now - modifiedSeconds * 1000) < RECENT_MS;
  const time = dayjs.unix(modifiedSeconds).format(isRecent ? 'D MMM HH:mm' : 'D MMM YYYY');
  if (kind === 'folder') {
    return time;
  }
  return `${kind === 'file' ? prettyBytes(size) : KIND_LABELS[kind]} · ${time}`;
}

export function exactTime(seconds: number): string {
  return dayjs.unix(seconds).format('D MMM YYYY, HH:mm:ss');
}

export function exactSize(bytes: number): string {
  const exact = countOf(bytes, 'byte');
  return bytes < 1000 ? exact : `${prettyBytes(bytes)} (${exact})`;
}

export function describeDisk(disk: DiskSpace | undefined): string {
  if (!disk) {
    return 'The host does not say';
  }
  const space = `${prettyBytes(disk.availableBytes)} of ${prettyBytes(disk.totalBytes)}`;
  return disk.readOnly ? `${space}, read-only` : space;
}

/** What the one folder of an inventory holds. */
export function describeContents({ totals, skipped }: Inventory): string {
  const inside = describeTotals({ ...totals, folders: totals.folders - 1 }) ?? 'Nothing';
  return skipped.length > 0 ? `${inside}; ${countOf(skipped.length, 'item')} not read` : inside;
}

/** The sentences of a delete confirmation. */
export function describeDeletion(entries: readonly Entry[], inventory: Inventory): string {
  const { items, skipped } = inventory;
  const sentences = [describeAmount(entries, inventory)];
  if (items.some(item => item.kind === 'link')) {
    sentences.push('A link is deleted, but never what it leads to.');
  }
  if (skipped.length > 0) {
    const names = listNames(skipped.map(each => quoteName(each.relativePath)));
    sentences.push(`${names} could not be read, and may have to stay.`);
  }
  return [...sentences, 'This cannot be undone.'].filter(Boolean).join(' ');
}

function describeAmount(entries: readonly Entry[], inventory: Inventory): string | undefined {
  const { totals, skipped } = inventory;
  if (entries.length > 1) {
    return `In all, that is ${describeTotals(totals)}.`;
  }
  if (totals.folders === 0) {
    return entries[0]?.kind === 'file' ? `This file is ${prettyBytes(totals.bytes)}.` : undefined;
  }
  const inside = describeTotals({ ...totals, folders: totals.folders - 1 });
  if (inside === undefined) {
    return skipped.length === 0 ? 'This folder is empty.' : undefined;
  }
  return `This folder holds ${inside}.`;
}

function describeTotals({ files, folders, bytes }: Totals): string | undefined {
  const parts = [];
  if (files > 0) {
    parts.push(`${countOf(files, 'file')} (${prettyBytes(bytes)})`);
  }
  if (folders > 0) {
    parts.push(countOf(folders, 'folder'));
  }
  return parts.length > 0 ? parts.join(' and ') : undefined;
}

/** How far an action got. `verb` is such as "deleted". */
export function describeOutcome(verb: string, { done, cutShortBy }: Outcome): string {
  const amount = done === 0 ? 'Nothing was' : countOf(done, 'item was', 'items were');
  const progress = `${amount} ${verb}`;
  if (cutShortBy === 'lost-connection') {
    // Requests that were on their way may have arrived, though their answers did not.
    const known = done === 0 ? `Some may have been ${verb}` : `${progress}, and perhaps more`;
    return `The connection was lost. ${known}. Reconnect to see what is left.`;
  }
  return cutShortBy === 'user' ? `${progress}. You stopped it before the rest.` : `${progress}.`;
}

export function describeSearch(search: Search): string {
  const found = countOf(search.matches.length, 'match', 'matches');
  const seen = countOf(search.entriesSeen, 'item');
  switch (search.status) {
    case 'searching':
      return `${found} in ${seen} so far`;
    case 'stopped':
      return `Stopped with ${found} in ${seen}`;
    case 'too-many-matches':
      return `These are the first ${found}. Type more of the name to narrow them down.`;
    case 'too-many-entries':
      return `The search ended after ${seen}, with ${found}. Start it from a deeper folder.`;
    case 'failed':
      return describeError(search.error);
    case 'done':
      return search.skipped > 0
        ? `${found} in ${seen}. ${countOf(search.skipped, 'item')} could not be read.`
        : `${found} in ${seen}`;
  }
}
