import type { ActiveRun } from './active-run';
import type { RunEnding } from './run';

/** Time for the host's own KILL to be heard of, before the phone gives up on it. */
const CONFIRMATION_SECONDS = 2;

interface StopSteps {
  ask: () => void;
  force: () => void;
}

/** Cancels and times out a run that has no supervisor to do it. */
export class PlainStop {
  private reason: 'cancelled' | 'timeout' | undefined;
  private timer: ReturnType<typeof setTimeout>;

  constructor(
    private readonly active: ActiveRun,
    timeoutSeconds: number,
    private readonly steps: StopSteps,
  ) {
    this.timer = setTimeout(() => this.stop('timeout'), timeoutSeconds * 1000);
    active.controls.cancel = () => this.stop('cancelled');
    if (active.run.cancelRequested) {
      this.stop('cancelled');
    }
  }

  /** Call it when the channel has closed. Gives the run's ending if the run was stopped. */
  settle(confirmed: boolean): RunEnding | undefined {
    clearTimeout(this.timer);
    this.active.controls = {};
    return this.reason && { kind: this.reason, confirmed };
  }

  private stop(reason: 'cancelled' | 'timeout'): void {
    if (this.reason) {
      return;
    }
    this.reason = reason;
    clearTimeout(this.timer);
    const { graceSeconds } = this.active.parts.timing;
    this.timer = setTimeout(this.steps.force, (graceSeconds + CONFIRMATION_SECONDS) * 1000);
    this.steps.ask();
  }
}
