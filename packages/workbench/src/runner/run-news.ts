import type { Run } from './run';
import type { Started } from './run-request';
import { isLive } from './run';
import { statusOf } from './run-wording';

/** Something that a user who is looking elsewhere in the app should hear of. */
export interface RunNews {
  about: Started;
  isGood: boolean;
  text: string;
}

type Runs = ReadonlyMap<string, Run>;

/** A run has asked a question or ended by itself, or the last run of a batch has ended. */
export function newsBetween(before: Runs, after: Runs): RunNews | undefined {
  for (const run of after.values()) {
    const earlier = before.get(run.id);
    if (!earlier || earlier === run) {
      continue;
    }
    const asks = run.wait?.kind === 'answer' && earlier.wait?.kind !== 'answer';
    const hasEnded = isLive(earlier) && !isLive(run) && run.state !== 'cancelled';
    if (hasEnded && run.batch) {
      return newsOfBatch(run.batch.id, after);
    }
    if (asks || hasEnded) {
      const text = `${run.hostLabel} · ${statusOf(run).label}`;
      return { about: { kind: 'run', runId: run.id }, isGood: run.state === 'succeeded', text };
    }
  }
  return undefined;
}

function newsOfBatch(batchId: string, all: Runs): RunNews | undefined {
  const runs = [...all.values()].filter(run => run.batch?.id === batchId);
  if (runs.some(isLive)) {
    return undefined;
  }
  const succeeded = runs.filter(run => run.state === 'succeeded').length;
  const text = `The run succeeded on ${succeeded} of ${runs.length} hosts`;
  return { about: { kind: 'batch', batchId }, isGood: succeeded === runs.length, text };
}
