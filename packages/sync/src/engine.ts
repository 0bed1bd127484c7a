import type { PullAnswer } from '@shellhaul/model/api/sync';
import type { LibraryRecord } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { ApiClient } from './api-client';
import type { Draft } from './draft';
import type { Batch, Waiting } from './push';
import type { Replica } from './replica';
import type { Checkpoint } from './replica-store';
import { MAX_PUSH_RECORDS } from '@shellhaul/model/api/sync';
import { pause } from '@shellhaul/model/cancellation';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { applyPage, personalIdOf } from './pull';
import { applyPushAnswer, packBatch } from './push';
import { retryDelayMs } from './retry-delay';

/** Keeps a server that answers a long poll at once, with nothing, from being asked in a loop. */
const SHORTEST_EMPTY_POLL_MS = 1000;

export type SyncApi = Pick<ApiClient, 'pull' | 'push'>;

export type EngineState
  = | { kind: 'idle' | 'syncing' | 'synced' }
  /** A started engine tries again by itself after `failed`, and has stopped after `refused`. */
    | { kind: 'failed' | 'refused'; failure: Failure };

/** Keeps a replica and its server alike. Requests go one at a time, so cursors form one chain. */
export class SyncEngine {
  private readonly current = atom<EngineState>({ kind: 'idle' });
  private readonly inTurn = pLimit(1);
  /** Ends whatever is under way. */
  private working = new AbortController();
  /** Ends only a wait: the long poll, or the pause before a retry. */
  private waiting = new AbortController();
  private following: Promise<void> | undefined;
  private batchRecords = MAX_PUSH_RECORDS;

  readonly state: Atom<EngineState> = this.current;

  constructor(private readonly replica: Replica, private readonly api: SyncApi) {}

  /** Syncs, then sends each edit and takes in each change as it happens, until `stop`. */
  start(): void {
    this.following ??= this.follow(this.working.signal);
  }

  /** Cancels what is under way, and resolves once nothing more will be stored. */
  async stop(): Promise<void> {
    const { following } = this;
    this.halt();
    await Promise.all([following, this.inTurn(() => {})]);
  }

  /** Takes in all that changed, then sends all that waits. It needs no `start`. */
  syncNow(): Promise<void> {
    const { signal } = this.working;
    this.waiting.abort();
    return this.attempt(() => this.exchange(signal));
  }

  private halt(): void {
    this.working.abort();
    this.waiting.abort();
    this.working = new AbortController();
    this.following = undefined;
  }

  private async follow(signal: AbortSignal): Promise<void> {
    const { atoms, waiting } = this.replica;
    const unsubscribe = atoms.sub(waiting, () => this.waiting.abort());
    let isCaughtUp = false;
    let failures = 0;
    while (!signal.aborted) {
      this.waiting = new AbortController();
      const wait = this.waiting.signal;
      try {
        if (isCaughtUp) {
          await this.attempt(() => this.keepUp(signal, wait));
          failures = 0;
        } else {
          await this.attempt(() => this.exchange(signal));
          isCaughtUp = true;
        }
      } catch {
        // `attempt` has put the failure into the state.
        isCaughtUp = false;
        await pause(retryDelayMs(failures++), wait);
      }
    }
    unsubscribe();
  }

  private attempt(work: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      try {
        await work();
      } catch (error) {
        this.showFailure(error);
        throw error;
      }
    });
  }

  private showFailure(error: unknown): void {
    const failure = isFailure(error) ? error : new Failure('unexpected', describeError(error));
    if (failure.kind === 'cancelled') {
      this.show({ kind: 'idle' });
    } else if (failure.kind === 'signed-out' || failure.kind === 'subscription-required') {
      this.halt();
      this.show({ kind: 'refused', failure });
    } else {
      this.show({ kind: 'failed', failure });
    }
  }

  // The pull comes first: it tells the server's clock, and whether the server has lost anything.
  private async exchange(signal: AbortSignal): Promise<void> {
    this.show({ kind: 'syncing' });
    await this.pullAll(signal);
    await this.pushAll(signal);
    await this.noteSuccess();
  }

  private async keepUp(signal: AbortSignal, wait: AbortSignal): Promise<void> {
    await this.pushAll(signal);
    await this.noteSuccess();

    const askedAtMs = performance.now();
    const page = await this.pullPage(true, wait).catch(ignoreCancel);
    if (page?.more) {
      this.show({ kind: 'syncing' });
      await this.pullAll(signal);
    } else if (page?.records.length === 0) {
      await pause(askedAtMs + SHORTEST_EMPTY_POLL_MS - performance.now(), wait);
    }
  }

  private async pullAll(signal: AbortSignal): Promise<void> {
    let page: PullAnswer;
    do {
      page = await this.pullPage(false, signal);
    } while (page.more || page.cursor !== this.checkpoint().cursor);
  }

  private async pullPage(wait: boolean, signal: AbortSignal): Promise<PullAnswer> {
    const { cursor } = this.checkpoint();
    const page = await this.api.pull(cursor, wait, signal);
    await this.updateFrom(cursor, draft => applyPage(draft, page));
    return page;
  }

  private async pushAll(signal: AbortSignal): Promise<void> {
    const sent = new Set<LibraryRecord>();
    for (let batch = this.nextBatch(sent); batch.members.length > 0; batch = this.nextBatch(sent)) {
      this.show({ kind: 'syncing' });
      await this.pushBatch(batch, signal);
      batch.members.forEach(({ record }) => sent.add(record));
    }
  }

  private nextBatch(sent: Set<LibraryRecord>): Batch {
    const personalId = personalIdOf(this.checkpoint().workspaces);
    return packBatch(notYetSent(this.replica.queued(), sent), personalId, this.batchRecords);
  }

  /** Batches shrink on a link too slow for them, and grow back as they get through. */
  private async pushBatch(batch: Batch, signal: AbortSignal): Promise<void> {
    const { cursor } = this.checkpoint();
    try {
      const answer = await this.api.push(batch.payload, cursor, signal);
      await this.updateFrom(cursor, draft => applyPushAnswer(draft, batch, answer));
      this.batchRecords = Math.min(Math.ceil(this.batchRecords * 1.25), MAX_PUSH_RECORDS);
    } catch (error) {
      if (isFailure(error, 'timeout')) {
        this.batchRecords = Math.ceil(batch.members.length / 4);
      }
      throw error;
    }
  }

  /** Drops an answer if the replica started over while it was on its way. */
  private updateFrom(cursor: string, change: (draft: Draft) => void): Promise<void> {
    return this.replica.update((draft) => {
      if (draft.checkpoint.cursor === cursor) {
        change(draft);
      }
    });
  }

  private async noteSuccess(): Promise<void> {
    await this.replica.update(draft => draft.advance({ syncedAt: draft.nowMs }));
    this.show({ kind: 'synced' });
  }

  private checkpoint(): Checkpoint {
    return this.replica.atoms.get(this.replica.checkpoint);
  }

  private show(state: EngineState): void {
    this.replica.atoms.set(this.current, state);
  }
}

function* notYetSent(queued: Iterable<Waiting>, sent: Set<LibraryRecord>): Iterable<Waiting> {
  for (const waiting of queued) {
    if (!sent.has(waiting.record)) {
      yield waiting;
    }
  }
}

function ignoreCancel(error: unknown): undefined {
  if (!isFailure(error, 'cancelled')) {
    throw error;
  }
}
