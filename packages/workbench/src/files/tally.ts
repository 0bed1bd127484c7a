import type { Failure } from '@shellhaul/model/failure';
import { isFailure } from '@shellhaul/model/failure';
import pLimit from 'p-limit';

export const STEPS_IN_FLIGHT = 128;

/** How an action on many entries ended. */
export interface Outcome {
  done: number;
  /** `name` is relative to the folder in which the action began. */
  refused: { name: string; failure: Failure }[];
  /** Set when the rest was never tried. */
  cutShortBy?: 'user' | 'lost-connection';
}

/** Runs the steps of such an action side by side. One that is refused does not stop the others. */
export class Tally {
  readonly outcome: Outcome = { done: 0, refused: [] };

  private readonly inTurn = pLimit(STEPS_IN_FLIGHT);

  constructor(
    private readonly signal: AbortSignal,
    private readonly onProgress: (done: number) => void,
  ) {}

  /** A step that counts. Resolves to whether it succeeded. */
  async step(name: string, work: () => Promise<void>): Promise<boolean> {
    const succeeded = await this.check(name, work);
    if (succeeded) {
      this.outcome.done++;
      this.onProgress(this.outcome.done);
    }
    return succeeded;
  }

  /** A step that changes nothing, and so counts only if it is refused. */
  check(name: string, work: () => Promise<void>): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.signal.aborted) {
        this.outcome.cutShortBy ??= 'user';
      }
      if (this.outcome.cutShortBy) {
        return false;
      }
      try {
        await work();
        return true;
      } catch (error) {
        this.note(name, error);
        return false;
      }
    });
  }

  private note(name: string, error: unknown): void {
    if (!isFailure(error)) {
      throw error;
    }
    if (error.kind === 'connection-lost') {
      this.outcome.cutShortBy = 'lost-connection';
    } else if (error.kind === 'cancelled') {
      this.outcome.cutShortBy ??= 'user';
    } else {
      this.outcome.refused.push({ name, failure: error });
    }
  }
}
