import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Entry } from './entry';
import type { SkippedEntry, WalkedEntry } from './walk-tree';
import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { requireAddressable } from './entry';
import { walkEntries } from './walk-tree';

const MAX_INVENTORY_ENTRIES = 200_000;

export interface Totals {
  /** All that is not a folder. A link counts as one file, whatever it leads to. */
  files: number;
  folders: number;
  bytes: number;
}

/** Some entries of one folder, with all that lies below them. */
export interface Inventory {
  folder: string;
  items: WalkedEntry[];
  skipped: SkippedEntry[];
  totals: Totals;
}

export interface InventoryOptions {
  onProgress?: (totals: Totals) => void;
  signal?: AbortSignal;
  maxEntries?: number;
}

/** `entries` are one or more rows of the same folder. */
export async function takeInventory(
  sftp: Sftp,
  entries: readonly Entry[],
  { onProgress, signal, maxEntries = MAX_INVENTORY_ENTRIES }: InventoryOptions = {},
): Promise<Inventory> {
  requireAddressable(entries);
  const { folder } = entries[0]!;
  const items: WalkedEntry[] = [];
  const totals: Totals = { files: 0, folders: 0, bytes: 0 };

  function onEntries(found: WalkedEntry[]): void {
    for (const item of found) {
      items.push(item);
      totals[item.kind === 'folder' ? 'folders' : 'files']++;
      totals.bytes += bytesOf(item);
    }
    onProgress?.({ ...totals });
  }

  const walk = await walkEntries(sftp, folder, entries, { onEntries, maxEntries, signal });
  if (walk.truncated) {
    const message = `This is more than ${countOf(maxEntries, 'item')}, which is too many to go `
      + 'through over SFTP. Use the terminal.';
    throw new Failure('tree-too-large', message);
  }
  return { folder, items, skipped: walk.skipped, totals };
}

/** The entries of an inventory's one folder, each with the size of all below it, largest first. */
export function largestInside({ items }: Inventory): WalkedEntry[] {
  const byName = new Map<string, WalkedEntry>();
  // A walk reports each folder before what it holds.
  for (const item of items.slice(1)) {
    const name = item.relativePath.split('/', 2)[1]!;
    const entry = byName.get(name) ?? { ...item, size: 0 };
    entry.size += bytesOf(item);
    byName.set(name, entry);
  }
  return [...byName.values()].sort((left, right) => right.size - left.size);
}

function bytesOf({ kind, size }: WalkedEntry): number {
  return kind === 'file' ? size : 0;
}
