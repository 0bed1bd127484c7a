import type { DirectoryEntry, Sftp } from '@shellhaul/ssh/sftp';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { Failure, isFailure } from '@shellhaul/model/failure';
import pLimit from 'p-limit';
import { listFolder } from './list-folder';
import { nameProblem } from './remote-name';
import { joinPath } from './remote-path';

const FOLDERS_IN_FLIGHT = 32;

export interface WalkedEntry extends DirectoryEntry {
  path: string;
  /** From the walk's root, such as `logs/app.log`. Each name in it is sound. */
  relativePath: string;
}

/** A name that cannot be addressed, or a folder that could not be listed. */
export interface SkippedEntry {
  relativePath: string;
  failure: Failure;
}

export interface WalkOptions {
  /** Called once for each folder, and for a folder before any folder inside it. */
  onEntries: (entries: WalkedEntry[]) => void;
  /** The walk ends early, as `truncated`, when the tree holds more than this. */
  maxEntries: number;
  /** Whether to go into a folder. Without this, the walk goes into all of them. */
  shouldEnter?: (folder: WalkedEntry) => boolean;
  /** Stops the walk, which then fails as `cancelled`. */
  signal?: AbortSignal;
}

export interface WalkResult {
  skipped: SkippedEntry[];
  truncated: boolean;
}

/** What a walk reads of a folder. It stops reading where it has no room for more. */
interface Listed {
  entries: readonly DirectoryEntry[];
  isWhole: boolean;
}

const NOTHING: Listed = { entries: [], isWhole: true };

/**
 * Visits all that lies below `root`, nearest first. A link below the root is reported and never
 * followed. The walk fails only if the root cannot be listed, or the connection is lost.
 */
export async function walkTree(
  sftp: Sftp,
  root: string,
  options: WalkOptions,
): Promise<WalkResult> {
  return walk(sftp, root, await listUpTo(sftp, root, options.maxEntries, options.signal), options);
}

/** Like `walkTree`, for some of the entries that were listed in `root`. */
export function walkEntries(
  sftp: Sftp,
  root: string,
  chosen: readonly DirectoryEntry[],
  options: WalkOptions,
): Promise<WalkResult> {
  return walk(sftp, root, { entries: chosen, isWhole: true }, options);
}

async function walk(
  sftp: Sftp,
  root: string,
  top: Listed,
  { onEntries, maxEntries, shouldEnter = () => true, signal }: WalkOptions,
): Promise<WalkResult> {
  const result: WalkResult = { skipped: [], truncated: false };
  const inTurn = pLimit(FOLDERS_IN_FLIGHT);
  let room = maxEntries;
  let failed = false;

  async function visit(prefix: string, listed: Listed): Promise<void> {
    result.truncated ||= !listed.isWhole || listed.entries.length > room;
    const entries: WalkedEntry[] = [];
    for (const entry of listed.entries.slice(0, room)) {
      const relativePath = prefix + entry.name;
      const failure = nameProblem(entry.name);
      if (failure) {
        result.skipped.push({ relativePath, failure });
      } else {
        entries.push({ ...entry, relativePath, path: joinPath(root, relativePath) });
      }
      room--;
    }
    onEntries(entries);
    const folders = entries.filter(entry => entry.kind === 'folder' && shouldEnter(entry));
    await Promise.all(folders.map(enter));
  }

  async function enter({ path, relativePath }: WalkedEntry): Promise<void> {
    const listed = await inTurn(async () => {
      stopIfAborted(signal);
      return failed || result.truncated ? NOTHING : listRealFolder(sftp, path, room, signal);
    }).catch((error: unknown) => {
      if (!isFailure(error) || isFailure(error, 'connection-lost', 'cancelled')) {
        throw error;
      }
      result.skipped.push({ relativePath, failure: error });
      return NOTHING;
    });
    if (!failed && (listed.entries.length > 0 || !listed.isWhole)) {
      await visit(`${relativePath}/`, listed);
    }
  }

  try {
    await visit('', top);
  } catch (error) {
    failed = true;
    throw error;
  }
  return result;
}

/** Some servers list a link to a folder as a folder, and a link may replace a folder meanwhile. */
async function listRealFolder(
  sftp: Sftp,
  path: string,
  maxEntries: number,
  signal: AbortSignal | undefined,
): Promise<Listed> {
  const [listed, { kind }] = await Promise.all([
    listUpTo(sftp, path, maxEntries, signal),
    sftp.lstat(path),
  ]);
  if (kind !== 'folder') {
    throw new Failure('not-a-folder', 'This is a link to a folder, and was not followed.');
  }
  return listed;
}

async function listUpTo(
  sftp: Sftp,
  path: string,
  maxEntries: number,
  signal: AbortSignal | undefined,
): Promise<Listed> {
  const entries: DirectoryEntry[] = [];
  const onEntries = (batch: DirectoryEntry[]): number => entries.push(...batch);
  try {
    await listFolder(sftp, path, { onEntries, maxEntries, signal });
    return { entries, isWhole: true };
  } catch (error) {
    if (isFailure(error, 'folder-too-large')) {
      return { entries, isWhole: false };
    }
    throw error;
  }
}
