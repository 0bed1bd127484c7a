import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Atom } from 'jotai/vanilla';
import type { HostConnection } from '../connections/host-connection';
import type { Transfers } from '../transfers/transfers';
import type { RunnerParts } from './active-run';
import type { Artifact, Run } from './run';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { atom } from 'jotai/vanilla';
import { requireUnmoved } from '../connections/destination';
import { resolvePath } from '../files/remote-path';
import { MAX_ARTIFACT_BYTES } from './run-limits';

/** File times can trail the clock by a moment, and both are cut to whole seconds. */
const CLOCK_SLACK_SECONDS = 1;

function awaitsCheck({ options, state, artifact }: Run): boolean {
  const isUnchecked = artifact.state === 'none' && artifact.problem === undefined;
  return options.artifactPath !== undefined && state === 'succeeded' && isUnchecked;
}

/** Looks for the files that runs declare, and fetches one when the user asks. */
export class Artifacts {
  private readonly checking = new Set<string>();
  private readonly unchecked: Atom<Run[]>;

  constructor(private readonly parts: RunnerParts, private readonly transfers: Transfers) {
    const { core: { lifetime, store }, connections, log } = parts;
    this.unchecked = atom(get => get(log.all).filter(awaitsCheck));
    const stops = [
      store.sub(this.unchecked, () => this.checkWhereDue()),
      store.sub(connections.states, () => this.checkWhereDue()),
      transfers.onEnded(transfer => lifetime.background(this.noteIfRetrieved(transfer.id))),
    ];
    lifetime.onClose(() => stops.forEach(stop => stop()));
  }

  async check(runId: string): Promise<void> {
    const run = this.require(runId);
    await this.look(run, await this.parts.connections.connect(run));
  }

  /** Queues the download. The artifact is `retrieved` once that is done. */
  async retrieve(runId: string): Promise<void> {
    const { artifact, hostId, route } = this.require(runId);
    requireUnmoved(this.parts.core.library, { hostId, route });
    if (artifact.state === 'none' || artifact.state === 'missing') {
      throw new Failure('no-artifact', 'This run has no artifact to retrieve.');
    }
    const request = { hostId, path: artifact.path, maxBytes: MAX_ARTIFACT_BYTES };
    const transferId = await this.transfers.retrieve(request);
    await this.parts.log.save(runId, { artifact: { ...artifact, transferId } });
    await this.noteIfRetrieved(transferId);
  }

  /** A check that a lost connection cuts short is made when the host is next connected. */
  private checkWhereDue(): void {
    const { lifetime, store } = this.parts.core;
    for (const run of store.get(this.unchecked)) {
      if (this.parts.connections.isConnected(run.hostId) && !this.checking.has(run.id)) {
        this.checking.add(run.id);
        lifetime.background(this.checkUnasked(run).finally(() => this.checking.delete(run.id)));
      }
    }
  }

  private async checkUnasked(run: Run): Promise<void> {
    try {
      await this.look(run, await this.parts.connections.connectQuietly(run));
    } catch (error) {
      if (!isFailure(error, 'connection-lost') && this.parts.connections.isConnected(run.hostId)) {
        const problem = describeError(error);
        await this.parts.log.save(run.id, { artifact: { state: 'none', problem } });
      }
    }
  }

  private async look(run: Run, connection: HostConnection): Promise<void> {
    const artifact = await connection.withSftp('browse', sftp => findArtifact(sftp, run));
    await this.parts.log.save(run.id, { artifact });
  }

  private async noteIfRetrieved(transferId: string): Promise<void> {
    const { core: { store }, log } = this.parts;
    if (store.get(this.transfers.one(transferId))?.state !== 'done') {
      return;
    }
    for (const { id, artifact } of store.get(log.all)) {
      if (artifact.state === 'available' && artifact.transferId === transferId) {
        await log.save(id, { artifact: { ...artifact, state: 'retrieved' } });
      }
    }
  }

  private require(runId: string): Run {
    const run = this.parts.log.get(runId);
    if (!run) {
      throw new Failure('no-artifact', 'This run was deleted.');
    }
    return run;
  }
}

async function findArtifact(sftp: Sftp, run: Run): Promise<Artifact> {
  const home = await sftp.realpath('.');
  const folder = resolvePath(run.options.workingFolder ?? '~', { home });
  const path = resolvePath(run.options.artifactPath ?? '', { home, folder });
  try {
    const { kind, size, modifiedSeconds } = await sftp.stat(path);
    if (kind !== 'file') {
      return { state: 'missing', path, reason: `That is a ${kind}, not a file.` };
    }
    const olderThanRun = modifiedSeconds < (run.hostStartedSeconds ?? 0) - CLOCK_SLACK_SECONDS;
    return { state: 'available', path, size, modifiedSeconds, olderThanRun };
  } catch (error) {
    if (isSshFailure(error, 'not-found')) {
      return { state: 'missing', path, reason: 'The command left no file there.' };
    }
    if (isSshFailure(error, 'permission-denied')) {
      return { state: 'missing', path, reason: 'This account may not look in that folder.' };
    }
    throw error;
  }
}
