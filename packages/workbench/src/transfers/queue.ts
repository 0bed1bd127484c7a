import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { Ledger } from './ledger';
import type { Transfer } from './transfer';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import pLimit from 'p-limit';
import { Pacer } from '../remote/pacer';
import { runAttempt } from './attempt';

/** More than one, so that a small file need not wait for a large one. */
const MAX_ACTIVE_PER_HOST = 3;
/** Keeps the speed on the screen honest while nothing arrives. */
const TICK_MS = 500;

const DROPPED = 'The connection was lost. Retry continues where it stopped.';
const OTHER_MACHINE = 'The host’s address or account was changed after this began. '
  + 'Change it back to continue, or cancel this and start again.';

type Ending = Pick<Transfer, 'state' | 'failure'>;

interface Running {
  stop: AbortController;
  pacer: Pacer;
}

/** Decides which pending transfers run, and sees each attempt to its end. */
export class Queue {
  private readonly waiting = new Set<Ledger>();
  private readonly running = new Map<Ledger, Running>();
  private readonly placeInTurn = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    /** Called when a transfer has stopped, and nothing touches its files any more. */
    private readonly onIdle: (ledger: Ledger) => Promise<void>,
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
      await this.onIdle(ledger);
    }
  }

  isBusyWith(ledger: Ledger): boolean {
    return this.waiting.has(ledger) || this.running.has(ledger);
  }

  close(): void {
    this.isClosed = true;
    this.waiting.clear();
    this.running.forEach(({ stop }) => stop.abort());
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
      await this.onIdle(ledger);
    }
  }

  private async attempt(ledger: Ledger, { stop: { signal }, pacer }: Running): Promise<Ending> {
    const { hostId } = ledger.transfer;
    const { deviceFiles } = this.core.services;
    const { placeInTurn } = this;
    try {
      ledger.setActivity('connecting');
      const connection = await this.connections.connectToFinish(hostId);
      const { route = connection.route } = ledger.transfer;
      if (route !== connection.route) {
        return { state: 'failed', failure: OTHER_MACHINE };
      }
      this.core.lifetime.background(ledger.update({ route }));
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

  /** Otherwise each would log in again in its turn, with nobody having asked for that. */
  private failWaitingIfDisconnected(hostId: string, failure: string): void {
    if (this.core.store.get(this.connections.state(hostId)).kind === 'connected') {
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
