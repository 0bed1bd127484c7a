import type { DirectoryEntry, Sftp, SftpHandle } from '@shellhaul/ssh/sftp';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { isSshFailure } from '@shellhaul/ssh/failure';

const MAX_FOLDER_ENTRIES = 250_000;

// OpenSSH answers a request with at most 100 entries, or about 12 KB. Most folders are small, so
// the first round of requests is too, and each round after it is larger.
const FIRST_REQUESTS_IN_FLIGHT = 4;
const GROWTH_PER_ROUND = 8;
const MAX_REQUESTS_IN_FLIGHT = 128;

export interface ListOptions {
  /** Called with each batch as it arrives. */
  onEntries?: (entries: DirectoryEntry[]) => void;
  /** Stops the listing, which then fails as `cancelled`. */
  signal?: AbortSignal;
  /** Lowers the limit. A larger folder gives that many, then fails as `folder-too-large`. */
  maxEntries?: number;
}

/** Lists a folder in the server's order. A link is listed as a link. */
export async function listFolder(
  sftp: Sftp,
  path: string,
  { onEntries, signal, maxEntries = Infinity }: ListOptions = {},
): Promise<DirectoryEntry[]> {
  const limit = Math.min(maxEntries, MAX_FOLDER_ENTRIES);
  const listed: DirectoryEntry[] = [];

  function take(entries: DirectoryEntry[]): void {
    stopIfAborted(signal);
    const fitting = entries.slice(0, limit - listed.length);
    listed.push(...fitting);
    onEntries?.(fitting);
    if (fitting.length < entries.length) {
      const message = `This folder holds more than ${countOf(limit, 'item')}. `
        + 'Use the terminal for the rest.';
      throw new Failure('folder-too-large', message);
    }
  }

  try {
    await readFolder(sftp, path, MAX_REQUESTS_IN_FLIGHT, take);
  } catch (error) {
    if (!isSshFailure(error, 'sftp-failure')) {
      throw error;
    }
    // Some servers refuse many requests at once. Start again, one request at a time.
    const seen = new Set(listed.map(entry => entry.name));
    await readFolder(sftp, path, 1, entries => take(entries.filter(each => !seen.has(each.name))));
  }
  return listed;
}

async function readFolder(
  sftp: Sftp,
  path: string,
  maxInFlight: number,
  take: (entries: DirectoryEntry[]) => void,
): Promise<void> {
  const handle = await sftp.opendir(path);
  try {
    await readBatches(sftp, handle, maxInFlight, take);
  } finally {
    // Nothing depends on the answer, and waiting for it would cost a round trip.
    void Promise.allSettled([sftp.close(handle)]);
  }
}

async function readBatches(
  sftp: Sftp,
  handle: SftpHandle,
  maxInFlight: number,
  take: (entries: DirectoryEntry[]) => void,
): Promise<void> {
  let requests = Math.min(FIRST_REQUESTS_IN_FLIGHT, maxInFlight);
  let ended = false;
  while (!ended) {
    for (const pending of Array.from({ length: requests }, () => ask(sftp, handle))) {
      const answer = await pending;
      if ('error' in answer) {
        // A server may refuse the requests that came after the end.
        if (!ended) {
          throw answer.error;
        }
      } else if (answer.entries === null) {
        ended = true;
      } else {
        take(answer.entries);
      }
    }
    requests = Math.min(requests * GROWTH_PER_ROUND, maxInFlight);
  }
}

type Answer = { entries: DirectoryEntry[] | null } | { error: unknown };

function ask(sftp: Sftp, handle: SftpHandle): Promise<Answer> {
  return sftp.readdir(handle).then(entries => ({ entries }), (error: unknown) => ({ error }));
}
