import type { Run, RunEnding } from './run';
import { stateAfter } from './run';
import { MAX_RUNS_PER_HOST } from './run-limits';

/** The queued runs whose turn has come. `live` is every unfinished run, oldest first. */
export function runsToStart(live: Run[]): Run[] {
  const slotsTaken = new Map<string, number>();
  const takenOn = (run: Run): number => slotsTaken.get(run.hostId) ?? 0;
  for (const run of live.filter(each => each.state !== 'queued')) {
    slotsTaken.set(run.hostId, takenOn(run) + 1);
  }

  const starting: Run[] = [];
  const busyBatches = new Set<string | undefined>();
  for (const run of live) {
    const isReady = run.state === 'queued' && !run.wait && !busyBatches.has(run.batch?.id);
    if (isReady && takenOn(run) < MAX_RUNS_PER_HOST) {
      slotsTaken.set(run.hostId, takenOn(run) + 1);
      starting.push(run);
    }
    if (run.batch?.order === 'one-at-a-time') {
      busyBatches.add(run.batch.id);
    }
  }
  return starting;
}

/** The queued runs that must never start, now that `run` has ended this way. */
export function runsStoppedBy(run: Run, ending: RunEnding, live: Run[]): Run[] {
  const { batch } = run;
  // Taking one host out of the line is no failure.
  const hadItsTurn = run.state !== 'queued';
  if (batch?.order !== 'one-at-a-time' || !hadItsTurn || stateAfter(ending) === 'succeeded') {
    return [];
  }
  return live.filter(each => each.batch?.id === batch.id && each.state === 'queued');
}
