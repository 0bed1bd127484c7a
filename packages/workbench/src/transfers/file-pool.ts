import type { TransferEntry } from './transfer';

const MAX_FILES_IN_FLIGHT = 128;
/** Small files need company to fill the link. Large ones are better finished one after another. */
const MAX_BYTES_IN_PROGRESS = 32 * 1024 * 1024;
const MAX_TRIES = 3;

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
  const queue = entries.map(({ position, size }) => ({ position, size, tries: 1 }));
  const errors: unknown[] = [];
  let maxFiles = MAX_FILES_IN_FLIGHT;
  let files = 0;
  let bytes = 0;
  let next = 0;
  let wake = (): void => {};

  async function run(task: (typeof queue)[number]): Promise<void> {
    files += 1;
    bytes += task.size;
    const crowd = files;
    try {
      const outcome = await work(task.position, task.tries < MAX_TRIES);
      if (outcome === 'crowded') {
        maxFiles = Math.min(maxFiles, Math.ceil(Math.max(crowd, files) / 2));
      }
      if (outcome !== 'settled') {
        queue.push({ ...task, tries: task.tries + 1 });
      }
    } catch (error) {
      errors.push(error);
    }
    files -= 1;
    bytes -= task.size;
    wake();
  }

  function mayStartAnother(): boolean {
    const hasRoom = files < maxFiles && (files < 2 || bytes < MAX_BYTES_IN_PROGRESS);
    return hasRoom && next < queue.length && errors.length === 0;
  }

  while (true) {
    while (mayStartAnother()) {
      void run(queue[next]!);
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
}
