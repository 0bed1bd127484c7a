import type { Run } from './run';
import type { RunNote, RunOrder, RunTarget } from './run-request';
import { listNames } from '@shellhaul/model/wording';
import { MAX_RUNS_PER_HOST } from './run-limits';

const ONLY_WHILE_OPEN = 'only while Shellhaul is open. After a restart or five minutes away, what '
  + 'is left waits for your tap.';

export interface PlannedRuns {
  targets: Pick<RunTarget, 'hostId' | 'options'>[];
  order: RunOrder;
}

interface Circumstances {
  live: Run[];
  /** Whether the host, as it is now, has had a supervised run from this phone. */
  hasHadRun: (hostId: string) => boolean;
  labelOf: (hostId: string) => string;
}

export function notesBefore({ targets, order }: PlannedRuns, now: Circumstances): RunNote[] {
  const namesOf = (some: PlannedRuns['targets']): string =>
    listNames(some.map(target => now.labelOf(target.hostId)));
  const busy = targets.filter(({ hostId }) => {
    const ahead = now.live.filter(run => run.hostId === hostId && run.wait?.kind !== 'tap');
    return ahead.length >= MAX_RUNS_PER_HOST;
  });
  const fresh = targets.filter(({ hostId, options }) =>
    !options.needsTerminal && !now.hasHadRun(hostId));

  const notes: RunNote[] = [];
  if (busy.length > 0) {
    const text = `This will be queued on ${namesOf(busy)}, where ${MAX_RUNS_PER_HOST} runs are `
      + `under way. Queued runs start ${ONLY_WHILE_OPEN}`;
    notes.push({ kind: 'queued', text });
  }
  if (order === 'one-at-a-time' && targets.length > 1) {
    notes.push({ kind: 'one-at-a-time', text: `The next host starts ${ONLY_WHILE_OPEN}` });
  }
  if (targets.some(target => target.options.needsTerminal)) {
    const text = 'A run in a terminal needs its connection. Keep Shellhaul open until it ends.';
    notes.push({ kind: 'needs-connection', text });
  }
  if (fresh.length > 0) {
    const text = `So that runs outlive a lost connection, Shellhaul keeps their output in `
      + `~/.local/state/shellhaul on ${namesOf(fresh)} until this phone has it. Nothing is `
      + 'installed.';
    notes.push({ kind: 'first-run', text });
  }
  return notes;
}
