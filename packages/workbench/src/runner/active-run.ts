import type { Connections } from '../connections/connections';
import type { HostConnection, WaitOptions } from '../connections/host-connection';
import type { Core } from '../core';
import type { HeldOutput, RunOutputs } from './output/run-outputs';
import type { Run, RunEnding, RunWait } from './run';
import type { RunTiming } from './run-limits';
import type { RunLog } from './run-log';
import { Failure } from '@shellhaul/model/failure';
import pLimit from 'p-limit';
import { unlessSealedElsewhere } from '../storage/sealer';
import { OutputTail } from './output/output-tail';

export interface RunnerParts {
  core: Core;
  connections: Connections;
  log: RunLog;
  outputs: RunOutputs;
  timing: RunTiming;
}

/** What the user can do to a run just now. Whoever holds its channel, or waits for one, sets it. */
export interface RunControls {
  cancel?: () => void;
  type?: (keys: string) => void;
  retry?: () => void;
  /** Lets go of the channel or the wait. The command on the host is left as it is. */
  release?: () => void;
}

/** A run that holds one of its host's slots: its output, and the steps that all its modes share. */
export class ActiveRun {
  controls: RunControls = {};
  tail = new OutputTail();

  private readonly aborter = new AbortController();
  private readonly output: HeldOutput;
  private readonly inTurn = pLimit(1);
  private savedUpTo: number | undefined;
  private heardAt: number | undefined;

  constructor(readonly parts: RunnerParts, private readonly initial: Run) {
    this.output = parts.outputs.hold(initial.id);
  }

  get run(): Run {
    return this.parts.log.get(this.initial.id) ?? this.initial;
  }

  get isReleased(): boolean {
    return this.aborter.signal.aborted;
  }

  get waitOptions(): WaitOptions {
    return { signal: this.aborter.signal, onWaiting: () => this.waitFor({ kind: 'channel' }) };
  }

  /** Only a run that has not started may ask the user for anything: a tap is behind that one. */
  async connect(): Promise<HostConnection> {
    const { connections } = this.parts;
    await this.loadOutput();
    this.requireHeld();
    const connection = this.run.state === 'running'
      ? await connections.connectQuietly(this.run)
      : await connections.connectToFinish(this.run);
    this.requireHeld();
    return connection;
  }

  /** Comes before the command is sent, so that no restart can take the run for an unsent one. */
  async markSent(mode: Run['mode']): Promise<void> {
    // This also loads the sealing key, which cannot be read once the phone is locked.
    await this.saveOutput();
    this.requireHeld();
    const now = Date.now();
    await this.save({ state: 'running', mode, startedAt: now, heardAt: now, wait: undefined });
    this.requireHeld();
  }

  markStarted(hostStartedSeconds: number): void {
    this.markHeard();
    this.parts.core.lifetime.background(this.save({ hostStartedSeconds, heardAt: this.heardAt }));
  }

  markHeard(): void {
    this.heardAt = Date.now();
  }

  append(bytes: Uint8Array, offset?: number): void {
    this.markHeard();
    this.tail.append(bytes, offset);
    this.output.announce();
  }

  waitFor(wait: RunWait | undefined): void {
    if (!this.isReleased && wait !== this.run.wait) {
      this.parts.log.show(this.run.id, { wait });
    }
  }

  /** Stores how far the run has come, in case the app is killed. */
  async checkpoint(): Promise<void> {
    const { heardAt } = this;
    if (heardAt !== undefined && heardAt !== this.run.heardAt) {
      await Promise.all([this.save({ heardAt }), this.saveOutput()]);
    }
  }

  async finish(ending: RunEnding, fields?: Partial<Run>): Promise<void> {
    await this.saveOutput();
    await this.parts.log.end(this.run.id, ending, fields);
  }

  /** Stops looking after the run. After this nothing more is sent for it. */
  release(): void {
    this.aborter.abort();
    this.controls.release?.();
    this.output.release();
  }

  requireHeld(): void {
    if (this.isReleased) {
      throw new Failure('cancelled', 'The run is no longer watched.');
    }
  }

  private async loadOutput(): Promise<void> {
    // On a phone restored from another's backup, the host still has the output.
    this.tail = await unlessSealedElsewhere(this.output.load()) ?? this.tail;
  }

  private save(fields: Partial<Run>): Promise<void> {
    return this.parts.log.save(this.run.id, fields);
  }

  private saveOutput(): Promise<void> {
    return this.inTurn(async () => {
      const { end } = this.tail;
      if (end !== this.savedUpTo) {
        await this.parts.outputs.save(this.run.id, this.tail);
        this.savedUpTo = end;
      }
    });
  }
}
