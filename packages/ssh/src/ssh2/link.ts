import type { Duplex } from 'node:stream';
import type { CloseReason, ConnectOptions } from '../client';
import type { PatchedClient } from './patched';
import { connectionLost, Lifespan } from './lifespan';

/**
 * The most that is sent without drawing an answer, and just under one SSH packet. A keepalive
 * queues behind an upload, so on a slow link only these answers show that the server is there.
 */
export const MAX_UNANSWERED_BYTES = 32_000;

const CHECKS_PER_SILENCE_LIMIT = 5;

/** A logged-in transport, which ends when it is closed, drops or goes silent. */
export class Link extends Lifespan<CloseReason> {
  private chunksHeard = 0;

  constructor(
    readonly client: PatchedClient,
    private readonly socket: Duplex,
    options: ConnectOptions,
  ) {
    super((reason) => {
      if (reason === 'closed-by-us') {
        client.end();
      }
      socket.destroy();
      options.onClose(reason);
    });
    socket.prependListener('data', () => {
      this.chunksHeard += 1;
      // What arrives may open a window, and ssh2 then sends all that had waited for it.
      this.gatherWrites();
    });
    client.on('error', () => this.end('dropped'));
    client.on('end', () => this.end('dropped'));
    client.on('close', () => this.end('dropped'));
    this.watchForSilence(options.silenceLimitMs);
  }

  /** Has packets that are sent together leave in one write, which costs less than one each. */
  gatherWrites(): void {
    if (this.socket.writableCorked === 0) {
      this.socket.cork();
      queueMicrotask(() => this.socket.uncork());
    }
  }

  sendKeepalive(): void {
    this.ping().catch(() => this.end('dropped'));
  }

  /** The answer may be queued behind a download, so only a wait with no bytes at all is fatal. */
  async probe(timeoutMs: number): Promise<void> {
    const stopCounting = this.countQuietPeriods(timeoutMs, () => this.end('went-silent'));
    await this.ping().finally(stopCounting);
  }

  private ping(): Promise<void> {
    return this.request(reply => this.client.ping(reply), connectionLost);
  }

  private watchForSilence(limitMs: number): void {
    const stopCounting = this.countQuietPeriods(limitMs / CHECKS_PER_SILENCE_LIMIT, (periods) => {
      if (periods === 1) {
        this.sendKeepalive();
      }
      // The silence began somewhere in the period before the first quiet one.
      if (periods === CHECKS_PER_SILENCE_LIMIT - 1) {
        this.end('went-silent');
      }
    });
    this.onEnd(stopCounting);
  }

  /** Counts timer ticks and not clock time, so that time spent suspended is not silence. */
  private countQuietPeriods(periodMs: number, onQuiet: (periods: number) => void): () => void {
    let chunksBefore = this.chunksHeard;
    let periods = 0;
    const timer = setInterval(() => {
      periods = this.chunksHeard === chunksBefore ? periods + 1 : 0;
      chunksBefore = this.chunksHeard;
      if (periods > 0) {
        onQuiet(periods);
      }
    }, periodMs);
    return () => clearInterval(timer);
  }
}
