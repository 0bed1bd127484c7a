import type { RunnerParts } from './active-run';
import type { Run } from './run';
import { ActiveRun } from './active-run';
import { driveRun } from './drive-run';
import { runsToStart } from './run-queue';

const SECRET_NOT_KEPT = 'Its secret value was not kept when Shellhaul closed. Run it again to give '
  + 'the value once more.';
const SEALED_ELSEWHERE = 'It was queued on another phone, and its command can only be read there.';

const idsOf = (runs: Run[]): string[] => runs.map(run => run.id);
const wasSent = (run: Run): boolean => run.state === 'running';

/** Decides when each run starts or reattaches, as slots, the network and the user come and go. */
export class Scheduler {
  private readonly active = new Map<string, ActiveRun>();
  /** By run id: each unfinished run's text that holds a secret. It is never stored. */
  private readonly secretTexts = new Map<string, string>();
  /** What the app's last life left unfinished, until the user is here to see to it. */
  private inherited: Run[];
  private leftAt: number | undefined;
  private closed = false;

  constructor(private readonly parts: RunnerParts) {
    this.inherited = this.live;
    parts.log.showAll(idsOf(this.inherited), { wait: { kind: 'tap' } });
    parts.log.showAll(idsOf(this.inherited.filter(wasSent)), { wait: { kind: 'contact' } });
    this.watchDevice();
  }

  activeRun(runId: string): ActiveRun | undefined {
    return this.active.get(runId);
  }

  keepSecretText(runId: string, text: string): void {
    this.secretTexts.set(runId, text);
  }

  /** Starts whatever may start. Queued runs advance only while the app is on the screen. */
  advance(): void {
    this.forgetSpentSecrets();
    if (this.closed || !this.parts.core.services.foreground.get()) {
      return;
    }
    const starting = runsToStart(this.live);
    this.parts.log.showAll(idsOf(starting), { state: 'connecting' });
    starting.forEach(run => this.background(this.start(run)));
  }

  /** Takes runs out of the queue, or off their channels, for good. */
  release(runIds: string[]): void {
    const { log } = this.parts;
    // They must not start while their endings are being stored.
    log.showAll(runIds.filter(id => log.get(id)?.state === 'queued'), { wait: { kind: 'tap' } });
    runIds.forEach(id => this.deactivate(id));
  }

  private get live(): Run[] {
    return this.parts.core.store.get(this.parts.log.live);
  }

  private start(run: Run): Promise<void> {
    if (run.isSealed) {
      return this.failToStart(run, SEALED_ELSEWHERE);
    }
    const text = run.holdsSecret ? this.secretTexts.get(run.id) : run.commandText;
    return text === undefined ? this.failToStart(run, SECRET_NOT_KEPT) : this.drive(run, text);
  }

  private async drive(run: Run, text: string | undefined): Promise<void> {
    const active = new ActiveRun(this.parts, run);
    this.active.set(run.id, active);
    await driveRun(active, text);
    if (!active.isReleased) {
      this.release([run.id]);
      this.advance();
    }
  }

  private async failToStart(run: Run, message: string): Promise<void> {
    await this.parts.log.end(run.id, { kind: 'not-started', message });
    this.advance();
  }

  private forgetSpentSecrets(): void {
    for (const runId of this.secretTexts.keys()) {
      if (this.parts.log.get(runId)?.ending) {
        this.secretTexts.delete(runId);
      }
    }
  }

  private deactivate(runId: string): void {
    this.active.get(runId)?.release();
    this.active.delete(runId);
  }

  private watchDevice(): void {
    const { core: { lifetime, services, store }, connections, timing } = this.parts;
    const checkpoints = setInterval(() => this.background(this.checkpoint()), timing.checkpointMs);
    const stops = [
      services.foreground.subscribe(inView => inView ? this.comeBack() : this.leave()),
      services.online.subscribe(online => this.retry(() => online)),
      store.sub(connections.states, () => this.retry(run => connections.isConnected(run.hostId))),
    ];
    lifetime.onClose(async () => {
      this.closed = true;
      clearInterval(checkpoints);
      stops.forEach(stop => stop());
      this.active.forEach(active => active.release());
      await this.checkpoint();
    });
    if (services.foreground.get()) {
      this.comeBack();
    }
  }

  private leave(): void {
    this.leftAt = Date.now();
    this.background(this.checkpoint());
  }

  private comeBack(): void {
    if (this.leftAt !== undefined && Date.now() - this.leftAt >= this.parts.timing.awayMs) {
      this.holdForTap(this.live.filter(run => !wasSent(run)));
    }
    for (const run of this.inherited.filter(wasSent)) {
      this.background(this.drive(run, undefined));
    }
    this.inherited = [];
    this.retry(() => true);
    this.advance();
  }

  private holdForTap(runs: Run[]): void {
    const held = { state: 'queued', wait: { kind: 'tap' } } as const;
    this.parts.log.showAll(idsOf(runs), held);
    for (const { id } of runs.filter(run => run.state === 'connecting')) {
      this.deactivate(id);
      // It may have been about to be stored as sent.
      this.background(this.parts.log.save(id, { ...held, startedAt: undefined }));
    }
  }

  private retry(applies: (run: Run) => boolean): void {
    for (const active of this.active.values()) {
      if (active.controls.retry && applies(active.run)) {
        active.controls.retry();
      }
    }
  }

  private async checkpoint(): Promise<void> {
    await Promise.all([...this.active.values()].map(active => active.checkpoint()));
  }

  private background(work: Promise<unknown>): void {
    this.parts.core.lifetime.background(work);
  }
}
