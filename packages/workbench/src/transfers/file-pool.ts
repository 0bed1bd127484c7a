import type { TransferEntry } from './transfer';

const MAX_FILES_IN_FLIGHT = 128;
/** Small files need company to fill the link. Large ones are better finished one after another. */
const MAX_BYTES_IN_PROGRESS = 32 * 1024 * 1024;
const MAX_TRIES = 3;
/** After this many files have settled, a pool that stepped down takes one more at a time. */
const FILES_PER_STEP_UP = 4;

/** `crowded` is a failure that may come from having too many files open at once. */
export type Outcome = 'settled' | 'again' | 'crowded';

/**
 * Works through `entries`, many at a time. Once `work` throws, no more are started, and the error
 * is thrown on when those in progress have ended.
 */
export async function runPool(
  entries: readonly TransferEntry[],
  work: (position: number, mayTryAgain: boolean) => Promise<Outcome>,
): Promise<void> {
  let left = entries;
  for (let tries = 1; tries < MAX_TRIES; tries++) {
    left = await tryEach(left, MAX_FILES_IN_FLIGHT, position => work(position, true));
  }
  // Alone, so that what fails now has not failed for its company.
  await tryEach(left, 1, position => work(position, false));
}

/** Resolves to the entries that need another try. */
async function tryEach(
  entries: readonly TransferEntry[],
  ceiling: number,
  work: (position: number) => Promise<Outcome>,
): Promise<TransferEntry[]> {
  const unsettled: TransferEntry[] = [];
  const errors: unknown[] = [];
  let maxFiles = ceiling;
  let files = 0;
  let bytes = 0;
  let next = 0;
  let wake = (): void => {};

  async function run(entry: TransferEntry): Promise<void> {
    files += 1;
    bytes += entry.size;
    const crowd = files;
    try {
      const outcome = await work(entry.position);
      if (outcome === 'crowded') {
        maxFiles = Math.min(maxFiles, Math.ceil(Math.max(crowd, files) / 2));
      }
      if (outcome === 'settled') {
        maxFiles = Math.min(maxFiles + 1 / FILES_PER_STEP_UP, ceiling);
      } else {
        unsettled.push(entry);
      }
    } catch (error) {
      errors.push(error);
    }
    files -= 1;
    bytes -= entry.size;
    wake();
  }

  function mayStartAnother(): boolean {
    const hasRoom = files < maxFiles && (files < 2 || bytes < MAX_BYTES_IN_PROGRESS);
    return hasRoom && next < entries.length && errors.length === 0;
  }

  while (true) {
    while (mayStartAnother()) {
      void run(entries[next]!);
      next += 1;
    }
    if (files === 0) {
      break;
    }
    await new Promise<void>((resolve) => {
      wake = resolve;
    });
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return unsettled;
}
