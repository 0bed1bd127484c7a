import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { Ledger } from './ledger';
import type { Leftovers } from './leftovers';
import type { Transfer } from './transfer';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import pLimit from 'p-limit';
import { Pacer } from '../remote/pacer';
import { runAttempt } from './attempt';
import { isFinished } from './transfer';

/** More than one, so that a small file need not wait for a large one. */
const MAX_ACTIVE_PER_HOST = 3;
/** Keeps the speed on the screen honest while nothing arrives. */
const TICK_MS = 500;

const DROPPED = 'The connection was lost. Retry continues where it stopped.';

type Ending = Pick<Transfer, 'state' | 'failure'>;

interface Running {
  stop: AbortController;
  pacer: Pacer;
}

/** Decides which pending transfers run, and sees each attempt to its end. */
export class Queue {
  private readonly waiting = new Set<Ledger>();
  private readonly running = new Map<Ledger, Running>();
  private readonly idleListeners = new Set<(ledger: Ledger) => void>();
  private readonly placeInTurn = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    private readonly leftovers: Leftovers,
  ) {}

  async add(ledger: Ledger): Promise<void> {
    const saved = ledger.update({ state: 'pending', failure: undefined, verdicts: undefined });
    this.waiting.add(ledger);
    this.startWhatFits();
    await saved;
  }

  /** The new state shows at once, though requests in flight may take a while to end. */
  async stop(ledger: Ledger, ending: Ending): Promise<void> {
    const running = this.running.get(ledger);
    running?.stop.abort();
    this.waiting.delete(ledger);
    await ledger.update({ failure: undefined, ...ending });
    if (!running) {
      await this.wrapUp(ledger);
    }
  }

  /** Calls `listener` when a transfer has stopped, and nothing touches its files any more. */
  onIdle(listener: (ledger: Ledger) => void): () => void {
    this.idleListeners.add(listener);
    return () => void this.idleListeners.delete(listener);
  }

  async whenIdle(ledger: Ledger): Promise<void> {
    if (!this.isBusyWith(ledger)) {
      return;
    }
    await new Promise<void>((resolve) => {
      const stop = this.onIdle((idle) => {
        if (idle === ledger) {
          stop();
          resolve();
        }
      });
    });
  }

  close(): void {
    this.isClosed = true;
    this.idleListeners.clear();
    this.waiting.clear();
    this.running.forEach(({ stop }) => stop.abort());
  }

  private isBusyWith(ledger: Ledger): boolean {
    return this.waiting.has(ledger) || this.running.has(ledger);
  }

  private startWhatFits(): void {
    for (const ledger of this.waiting) {
      const { hostId, direction } = ledger.transfer;
      const beside = [...this.running].filter(([other]) => other.transfer.hostId === hostId);
      if (beside.length < MAX_ACTIVE_PER_HOST && !this.running.has(ledger)) {
        // Transfers that go the same way share a link, so they share its bound on bytes in flight.
        const sameWay = beside.find(([other]) => other.transfer.direction === direction);
        const running = { stop: new AbortController(), pacer: sameWay?.[1].pacer ?? new Pacer() };
        this.waiting.delete(ledger);
        this.running.set(ledger, running);
        this.core.lifetime.background(this.run(ledger, running));
      }
    }
  }

  private async run(ledger: Ledger, running: Running): Promise<void> {
    const { lifetime, services: { keepAwake } } = this.core;
    const tag = `transfer-${ledger.transfer.id}`;
    const ticker = setInterval(() => ledger.tick(), TICK_MS);
    lifetime.background(keepAwake.hold(tag));
    lifetime.background(ledger.update({ state: 'active' }));

    const ending = await this.attempt(ledger, running);

    clearInterval(ticker);
    lifetime.background(keepAwake.release(tag));
    this.running.delete(ledger);
    if (this.isClosed) {
      return;
    }
    // Whoever stopped it has already said what it is now.
    lifetime.background(ledger.update(running.stop.signal.aborted ? {} : ending));
    this.startWhatFits();
    if (!this.isBusyWith(ledger)) {
      await this.wrapUp(ledger);
    }
  }

  private async attempt(ledger: Ledger, { stop: { signal }, pacer }: Running): Promise<Ending> {
    const { hostId } = ledger.transfer;
    const { deviceFiles } = this.core.services;
    const { placeInTurn } = this;
    try {
      ledger.setActivity('connecting');
      const connection = await this.connections.connectToFinish(ledger.transfer);
      await runAttempt({ ledger, connection, deviceFiles, pacer, signal, placeInTurn });
      return judge(ledger);
    } catch (error) {
      const failure = isFailure(error, 'connection-lost') ? DROPPED : describeError(error);
      if (!signal.aborted) {
        this.failWaitingIfDisconnected(hostId, failure);
      }
      return { state: 'failed', failure };
    }
  }

  private async wrapUp(ledger: Ledger): Promise<void> {
    try {
      if (isFinished(ledger.transfer)) {
        await this.leftovers.clear(ledger);
      }
    } finally {
      this.idleListeners.forEach(listener => listener(ledger));
    }
  }

  /** Otherwise each would log in again in its turn, with nobody having asked for that. */
  private failWaitingIfDisconnected(hostId: string, failure: string): void {
    if (this.connections.isConnected(hostId)) {
      return;
    }
    for (const ledger of this.waiting) {
      if (ledger.transfer.hostId === hostId) {
        this.core.lifetime.background(this.stop(ledger, { state: 'failed', failure }));
      }
    }
  }
}

function judge({ entries }: Ledger): Ending {
  const failed = entries.filter(entry => entry.state === 'failed');
  if (failed.length === 0) {
    return { state: 'done' };
  }
  const reasons = new Set(failed.map(entry => entry.problem?.message));
  const [reason] = reasons;
  const failure = reasons.size === 1 ? reason : `${countOf(failed.length, 'item')} did not arrive.`;
  return { state: 'failed', failure };
}
