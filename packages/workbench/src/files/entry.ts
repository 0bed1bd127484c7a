import type { DirectoryEntry, FileAttributes, FileKind } from '@shellhaul/ssh/sftp';
import { nameSortKey } from '@shellhaul/model/name-order';
import { childPath, isUtf8 } from './remote-name';

/** Where a link leads. `target` is the link's own text. */
export type LinkEnd
  = | { state: 'sound'; target: string; attributes: FileAttributes }
    | { state: 'dangling' | 'circular' | 'unreadable'; target: string };

/** One row of a folder. It has no path of its own: `pathOf` first checks that the name is sound. */
export interface Entry extends DirectoryEntry {
  /** Unique in its folder, which names that are not UTF-8 need not be. */
  id: string;
  folder: string;
  sortKey: string;
  /** Set on a link once it has been looked up. */
  link?: LinkEnd;
}

export function toEntry(folder: string, listed: DirectoryEntry, position: number): Entry {
  const { name, longName, kind, size, mode, uid, gid, modifiedSeconds } = listed;
  const id = isUtf8(name) ? name : `/${position}`;
  const sortKey = nameSortKey(name);
  return { id, folder, sortKey, name, longName, kind, size, mode, uid, gid, modifiedSeconds };
}

/** Throws for a name that cannot be addressed, so that no action reaches a look-alike. */
export function pathOf(entry: Entry): string {
  return childPath(entry.folder, entry.name);
}

/** Lets an action say why it cannot, before it asks the user anything. */
export function requireAddressable(entries: readonly Entry[]): void {
  entries.forEach(pathOf);
}

/** The attributes of what opening the entry would reach. */
export function seenThrough(entry: Entry): FileAttributes {
  return entry.link?.state === 'sound' ? entry.link.attributes : entry;
}

export function opensAs(entry: Entry): FileKind {
  return seenThrough(entry).kind;
}

export function isHidden(entry: Entry): boolean {
  return entry.name.startsWith('.');
}

/** The names in the server's `ls -l` line. A server need not give any. */
export function ownerNames({ longName, size }: Entry): { owner?: string; group?: string } {
  // A group's name may hold spaces, as "domain users" does, so it ends where the size begins.
  const columns = new RegExp(`^\\S{10,} +\\S+ +(\\S+) +(\\S.*?) +${size} `).exec(longName);
  return { owner: columns?.[1], group: columns?.[2] };
}
