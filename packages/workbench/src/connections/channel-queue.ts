import type { WaitOptions } from './host-connection';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { isSshFailure } from '@shellhaul/ssh/failure';

export type ChannelUse = 'shell' | 'command' | 'sftp';

// OpenSSH frees a channel only when its process has ended, which can be after we see it close.
const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 10_000;
const MAX_REFUSALS_WITH_NONE_OPEN = 4;

interface ChannelQueueOptions {
  hostLabel: string;
  waitLimitMs: number;
  /** Closes a channel that nothing is using, if there is one. */
  makeRoom: () => void;
  onCrowded: (crowded: boolean) => void;
}

/** Counts a connection's channels, and makes work wait while the server refuses another. */
export class ChannelQueue {
  private readonly open = new Set<{ use: ChannelUse }>();
  private readonly sleepers = new Set<() => void>();
  private waitingCount = 0;

  constructor(private readonly options: ChannelQueueOptions) {}

  get crowded(): boolean {
    return this.waitingCount > 0;
  }

  /** Counts the channel that `start` opens, until it calls the `onClosed` that it is given. */
  async count<Opened>(
    use: ChannelUse,
    start: (onClosed: () => void) => Promise<Opened>,
  ): Promise<Opened> {
    const channel = { use, closed: false };
    const opened = await start(() => {
      channel.closed = true;
      this.open.delete(channel);
      this.wake();
    });
    if (!channel.closed) {
      this.open.add(channel);
    }
    return opened;
  }

  /** Repeats `attempt` until the server no longer refuses its channel. */
  async whenFree<Opened>(attempt: () => Promise<Opened>, wait: WaitOptions): Promise<Opened> {
    const opened = await unlessRefused(attempt, wait.signal);
    if (opened !== null) {
      return opened;
    }
    this.countWaiting(1);
    try {
      wait.onWaiting?.();
      return await this.retry(attempt, wait);
    } finally {
      this.countWaiting(-1);
    }
  }

  /** Has all waiting work try again now. */
  wake(): void {
    for (const wakeSleeper of [...this.sleepers]) {
      wakeSleeper();
    }
  }

  private async retry<Opened>(attempt: () => Promise<Opened>, wait: WaitOptions): Promise<Opened> {
    const deadline = wait.onWaiting ? Infinity : Date.now() + this.options.waitLimitMs;
    let delayMs = FIRST_RETRY_MS;
    let refusalsWithNoneOpen = 0;
    while (Date.now() < deadline && refusalsWithNoneOpen < MAX_REFUSALS_WITH_NONE_OPEN) {
      const sleeping = this.sleep(Math.min(delayMs, deadline - Date.now()), wait.signal);
      this.options.makeRoom();
      const woken = await sleeping;
      const opened = await unlessRefused(attempt, wait.signal);
      if (opened !== null) {
        return opened;
      }
      delayMs = woken ? FIRST_RETRY_MS : Math.min(delayMs * 2, LONGEST_RETRY_MS);
      refusalsWithNoneOpen = this.open.size === 0 ? refusalsWithNoneOpen + 1 : 0;
    }
    throw new Failure('no-free-channel', this.explainRefusal());
  }

  /** Resolves to whether something woke it early. */
  private sleep(delayMs: number, signal: AbortSignal | undefined): Promise<boolean> {
    const { sleepers } = this;
    return new Promise((resolve) => {
      const timer = setTimeout(finish, signal?.aborted ? 0 : delayMs, false);
      function wakeSleeper(): void {
        finish(true);
      }
      function finish(woken: boolean): void {
        clearTimeout(timer);
        sleepers.delete(wakeSleeper);
        signal?.removeEventListener('abort', wakeSleeper);
        resolve(woken);
      }
      sleepers.add(wakeSleeper);
      signal?.addEventListener('abort', wakeSleeper);
    });
  }

  private countWaiting(change: 1 | -1): void {
    const wasCrowded = this.crowded;
    this.waitingCount += change;
    if (this.crowded !== wasCrowded) {
      this.options.onCrowded(this.crowded);
    }
  }

  private explainRefusal(): string {
    const { hostLabel } = this.options;
    if (this.open.size === 0) {
      return `${hostLabel} accepted the login, but allows this account no sessions.`;
    }
    const limit = `${hostLabel} allows ${countOf(this.open.size, 'session')} at a time.`;
    const hasShell = [...this.open].some(channel => channel.use === 'shell');
    return hasShell
      ? `${limit} Close its shell or let other work finish, then try again.`
      : `${limit} Let a run or transfer finish, then try again.`;
  }
}

async function unlessRefused<Opened>(
  attempt: () => Promise<Opened>,
  signal: AbortSignal | undefined,
): Promise<Opened | null> {
  stopIfAborted(signal);
  try {
    return await attempt();
  } catch (error) {
    if (isSshFailure(error, 'channel-refused')) {
      return null;
    }
    throw error;
  }
}
