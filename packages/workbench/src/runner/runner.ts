import type { Atom } from 'jotai/vanilla';
import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import type { Transfers } from '../transfers/transfers';
import type { RunnerParts } from './active-run';
import type { BatchResults } from './batch-results';
import type { OutputView } from './output/output-view';
import type { Run, RunEnding } from './run';
import type { RunTiming } from './run-limits';
import type { PlannedRuns } from './run-notes';
import type { RunNote, RunRequest, Started } from './run-request';
import { Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { findRouteId } from '../connections/route';
import { openLocalValue } from '../storage/local-value';
import { Artifacts } from './artifacts';
import { batchResults } from './batch-results';
import { newRuns } from './new-runs';
import { outputView } from './output/output-view';
import { RunOutputs } from './output/run-outputs';
import { RUN_TIMING } from './run-limits';
import { RunLog } from './run-log';
import { notesBefore } from './run-notes';
import { Scheduler } from './scheduler';

const UNWATCHED: RunEnding = {
  kind: 'unknown',
  message: 'You stopped watching. The command may have finished, or may still be running.',
};

/** Runs reviewed commands on hosts, apart from their terminals, and keeps their history. */
export class Runner {
  /** Oldest first. */
  readonly all: Atom<Run[]>;
  readonly byId: Atom<ReadonlyMap<string, Run>>;
  readonly liveCount: Atom<number>;
  readonly artifacts: Artifacts;

  private readonly scheduler: Scheduler;

  private constructor(
    private readonly parts: RunnerParts,
    transfers: Transfers,
    /** The routes to the accounts whose folder the user has been told about. */
    private readonly knownRoutes: LocalValue<string[]>,
  ) {
    this.all = parts.log.all;
    this.byId = parts.log.byId;
    this.liveCount = atom(get => get(parts.log.live).length);
    this.artifacts = new Artifacts(parts, transfers);
    this.scheduler = new Scheduler(parts);
  }

  static async open(
    core: Core,
    connections: Connections,
    transfers: Transfers,
    timing: RunTiming = RUN_TIMING,
  ): Promise<Runner> {
    const log = await RunLog.open(core);
    const parts = { core, connections, log, outputs: new RunOutputs(core), timing };
    const knownRoutes = await openLocalValue(core, 'run-routes', z.array(z.string()), []);
    return new Runner(parts, transfers, knownRoutes);
  }

  /** What review tells the user before these runs start. */
  notesBefore(planned: PlannedRuns): RunNote[] {
    const { library, store } = this.parts.core;
    const known = new Set<string | undefined>(this.knownRoutes.get());
    return notesBefore(planned, {
      live: store.get(this.parts.log.live),
      hasHadRun: hostId => known.has(findRouteId(library, hostId)),
      labelOf: hostId => library.get('host', hostId)?.data.label ?? 'a deleted host',
    });
  }

  /** Resolves once the runs are stored, before any has connected. */
  async start(request: RunRequest): Promise<Started> {
    this.parts.core.gate.requireCore();
    const runs = newRuns(this.parts.core.library, request);
    runs.forEach((run, index) => {
      if (run.holdsSecret) {
        this.scheduler.keepSecretText(run.id, request.targets[index]!.text);
      }
    });
    await this.parts.log.add(runs);
    this.scheduler.advance();
    this.rememberRoutes(runs.filter(run => !run.options.needsTerminal));

    const { id, batch } = runs[0]!;
    return batch ? { kind: 'batch', batchId: batch.id } : { kind: 'run', runId: id };
  }

  /** The tap that queued runs wait for after a restart or a long absence. */
  async resume(runIds: string[]): Promise<void> {
    const { log } = this.parts;
    await log.unseal();
    log.showAll(runIds.filter(id => log.get(id)?.wait?.kind === 'tap'), { wait: undefined });
    this.scheduler.advance();
  }

  /** For when the user says that the host's new route leads to the same machine. */
  async redirect(runId: string, route: string): Promise<void> {
    await this.parts.log.save(runId, { route });
    this.scheduler.activeRun(runId)?.controls.retry?.();
  }

  /** A run that was sent ends when its host has stopped it. Offline, the request is kept. */
  async cancel(runIds: string[]): Promise<void> {
    const { log } = this.parts;
    const wasSent = (id: string): boolean => log.get(id)?.state === 'running';
    const unsent = runIds.filter(id => !wasSent(id));
    this.scheduler.release(unsent);
    await Promise.all([
      log.endAll(unsent, { kind: 'cancelled', confirmed: true }),
      ...runIds.filter(wasSent).map(id => this.askToCancel(id)),
    ]);
    this.scheduler.advance();
  }

  /** Frees the slot of a run whose host is gone. The command is left to itself. */
  async stopWatching(runId: string): Promise<void> {
    const { log } = this.parts;
    const active = this.scheduler.activeRun(runId);
    this.scheduler.release([runId]);
    await active?.checkpoint();
    const wasCancelled = log.get(runId)?.cancelRequested;
    await log.end(runId, wasCancelled ? { kind: 'cancelled', confirmed: false } : UNWATCHED);
    this.scheduler.advance();
  }

  /** Types into a run's terminal. What is typed is kept nowhere. */
  type(runId: string, keys: string): void {
    const type = this.scheduler.activeRun(runId)?.controls.type;
    if (!type) {
      throw new Failure('not-asking', 'This run is not taking input.');
    }
    type(keys);
  }

  /** Deletes finished runs with their output. Live ones are left alone. */
  delete(runIds: string[]): Promise<void> {
    return this.parts.log.remove(runIds);
  }

  /** Makes a new atom, so a screen keeps the one that it is given. */
  output(runId: string): Atom<OutputView> {
    return outputView(this.parts.outputs, runId);
  }

  /** Makes a new atom, so a screen keeps the one that it is given. */
  results(batchId: string): Atom<BatchResults | undefined> {
    return batchResults(this.parts, batchId);
  }

  private async askToCancel(runId: string): Promise<void> {
    await this.parts.log.save(runId, { cancelRequested: true });
    this.scheduler.activeRun(runId)?.controls.cancel?.();
  }

  private rememberRoutes(runs: Run[]): void {
    const known = this.knownRoutes.get();
    const added = runs.flatMap(run => run.route ?? []).filter(route => !known.includes(route));
    if (added.length > 0) {
      this.parts.core.lifetime.background(this.knownRoutes.set([...known, ...added]));
    }
  }
}
