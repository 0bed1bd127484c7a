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

/**
 * Visits all that lies below `root`, nearest first. A link below the root is reported and never
 * followed. The walk fails only if the root cannot be listed, or the connection is lost.
 */
export async function walkTree(
  sftp: Sftp,
  root: string,
  options: WalkOptions,
): Promise<WalkResult> {
  const listed = await listFolder(sftp, root, { signal: options.signal });
  return walkEntries(sftp, root, listed, options);
}

/** Like `walkTree`, for some of the entries that were listed in `root`. */
export async function walkEntries(
  sftp: Sftp,
  root: string,
  chosen: readonly DirectoryEntry[],
  { onEntries, maxEntries, shouldEnter = () => true, signal }: WalkOptions,
): Promise<WalkResult> {
  const result: WalkResult = { skipped: [], truncated: false };
  const inTurn = pLimit(FOLDERS_IN_FLIGHT);
  let room = maxEntries;
  let failed = false;

  async function visit(prefix: string, listed: readonly DirectoryEntry[]): Promise<void> {
    result.truncated ||= listed.length > room;
    const entries: WalkedEntry[] = [];
    for (const entry of listed.slice(0, room)) {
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
      return failed || result.truncated ? [] : listRealFolder(sftp, path, signal);
    }).catch((error: unknown) => {
      if (!isFailure(error) || isFailure(error, 'connection-lost', 'cancelled')) {
        throw error;
      }
      result.skipped.push({ relativePath, failure: error });
      return [];
    });
    if (!failed && listed.length > 0) {
      await visit(`${relativePath}/`, listed);
    }
  }

  try {
    await visit('', chosen);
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
  signal: AbortSignal | undefined,
): Promise<DirectoryEntry[]> {
  const [listed, { kind }] = await Promise.all([
    listFolder(sftp, path, { signal }),
    sftp.lstat(path),
  ]);
  if (kind !== 'folder') {
    throw new Failure('not-a-folder', 'This is a link to a folder, and was not followed.');
  }
  return listed;
}
