import type { ChangeFeed } from './change-feed';
import { LONG_POLL_MS } from '@shellhaul/model/api/sync';

export interface LongPoll<Result> {
  changes: Pick<ChangeFeed, 'subscribe' | 'isStopped'>;
  userId: string;
  /** Aborts when the client goes away. */
  signal: AbortSignal;
  read: () => Promise<Result>;
  isNews: (result: Result) => boolean;
}

/**
 * Reads now and after each of the user's changes, until there is news, the time is up, the client
 * leaves or the server stops. Resolves to what it read last.
 */
export async function longPoll<Result>(poll: LongPoll<Result>): Promise<Result> {
  const { changes, signal } = poll;
  let wake = (): void => {};
  // It subscribes before the first read, so that no change falls between the two.
  const unsubscribe = changes.subscribe(poll.userId, () => wake());
  let deadline: NodeJS.Timeout | undefined;
  const over = new Promise<'over'>((resolve) => {
    deadline = setTimeout(resolve, LONG_POLL_MS, 'over');
    signal.addEventListener('abort', () => resolve('over'));
  });

  try {
    while (true) {
      const changed = new Promise<void>((resolve) => {
        wake = resolve;
      });
      const result = await poll.read();
      if (poll.isNews(result) || changes.isStopped || signal.aborted) {
        return result;
      }
      if (await Promise.race([over, changed]) === 'over' || changes.isStopped) {
        return result;
      }
    }
  } finally {
    clearTimeout(deadline);
    unsubscribe();
  }
}
