import type { Run, RunEnding } from './run';
import { countOf } from '@shellhaul/model/wording';
import dayjs from 'dayjs';
import { MAX_RUNS_PER_HOST } from './run-limits';
import { DEFAULT_RUN_OPTIONS } from './run-options';

const MAY_STILL_RUN = 'The host did not confirm that everything stopped, so the command may still '
  + 'be running.';
/** The phone knows only when it learned of these, which may be hours later. */
const ENDINGS_WITHOUT_TIME: RunEnding['kind'][] = ['lost', 'unknown', 'not-started'];
const WANTS_TERMINAL = new RegExp([
  'terminal is required',
  'no tty present',
  'must have a tty',
  'must be run from a terminal',
  'not a (?:tty|terminal)',
  '/dev/tty',
  'EOF when reading',
  '[[(]y(?:es)?/no?[\\])]',
].join('|'), 'i');

/** Where a run stands: a few words for a list, and a sentence or two where more is to be said. */
export interface RunStatus {
  label: string;
  detail?: string;
}

export function titleOf(run: Run): string {
  return run.source.title ?? run.commandText.trim().split('\n', 1)[0]!;
}

export function statusOf(run: Run): RunStatus {
  if (run.ending) {
    return statusAfter(run.ending, run);
  }
  if (run.wait?.kind === 'channel') {
    const detail = `${run.hostLabel} allows no more sessions just now. Close its terminal, or let `
      + 'other work finish.';
    return { label: 'Waiting for a session', detail };
  }
  if (run.state === 'queued') {
    return queuedStatus(run);
  }
  return run.state === 'connecting' ? { label: 'Connecting' } : runningStatus(run);
}

function queuedStatus(run: Run): RunStatus {
  if (run.wait?.kind === 'tap') {
    const detail = 'This was queued before you left, and starts only if you still want it.';
    return { label: 'Waiting for your tap', detail };
  }
  const turn = run.batch?.order === 'one-at-a-time'
    ? 'the hosts before it have succeeded'
    : `one of the ${MAX_RUNS_PER_HOST} runs on ${run.hostLabel} ends`;
  return { label: 'Queued', detail: `It starts when ${turn}, while Shellhaul is open.` };
}

function runningStatus(run: Run): RunStatus {
  const { wait } = run;
  if (wait?.kind === 'contact') {
    return {
      label: `Out of contact since ${formatMoment(run.heardAt ?? run.createdAt)}`,
      detail: `${wait.message ?? ''} ${whenContactIsBack(run)}`.trim(),
    };
  }
  if (run.cancelRequested) {
    return { label: 'Cancelling' };
  }
  if (wait?.kind === 'answer') {
    return wait.prompt === ''
      ? { label: 'May be waiting for input', detail: 'It has printed nothing for a while.' }
      : { label: 'Waiting for an answer' };
  }
  if (run.mode === 'plain') {
    const why = run.options.needsTerminal ? '' : `${run.hostLabel} cannot keep runs by itself. `;
    return { label: 'Running', detail: `${why}This run needs its connection: keep the app open.` };
  }
  return { label: 'Running' };
}

function whenContactIsBack(run: Run): string {
  if (run.cancelRequested) {
    return 'Your Cancel is delivered as soon as contact is back.';
  }
  return run.hostStartedSeconds === undefined
    ? 'The host has not confirmed the start. The command will not run twice.'
    : 'The run goes on there, and catches up here when contact is back.';
}

function statusAfter(ending: RunEnding, run: Run): RunStatus {
  switch (ending.kind) {
    case 'exit':
      return exitStatus(ending.code, ending.likelySignal);
    case 'signal':
      return { label: `Failed: signal ${ending.signal}` };
    case 'timeout': {
      const minutes = run.options.timeoutMinutes ?? DEFAULT_RUN_OPTIONS.timeoutMinutes;
      const result = ending.confirmed ? 'It was stopped.' : MAY_STILL_RUN;
      const detail = `It reached its limit of ${countOf(minutes, 'minute')}. ${result}`;
      return { label: 'Failed: timeout', detail };
    }
    case 'cancelled':
      return ending.confirmed
        ? { label: 'Cancelled' }
        : { label: 'Cancelled, may still be running', detail: MAY_STILL_RUN };
    case 'skipped':
      return { label: 'Skipped', detail: 'It never ran, because an earlier host did not succeed.' };
    case 'not-connected':
      return { label: 'Failed: could not connect', detail: ending.message };
    case 'not-started':
      return { label: 'Failed: did not start', detail: ending.message };
    case 'lost': {
      const detail = 'The host has no outcome for this run and no sign of it. It may have '
        + 'restarted, or something killed the run.';
      return { label: 'Failed: lost on the host', detail };
    }
    case 'unknown':
      return { label: 'Failed: outcome unknown', detail: ending.message };
  }
}

function exitStatus(code: number, likelySignal: string | undefined): RunStatus {
  return {
    label: code === 0 ? 'Succeeded' : `Failed: exit code ${code}`,
    detail: likelySignal && `This code often means that signal ${likelySignal} ended the command.`,
  };
}

/** Whether a run's last words suggest that it failed for want of someone to ask. */
export function seemsToWantTerminal(run: Run, lastOutput: string): boolean {
  return run.state === 'failed' && !run.options.needsTerminal && WANTS_TERMINAL.test(lastOutput);
}

/** "14:05" for today, and otherwise "3 Jan 14:05". */
export function formatMoment(time: number): string {
  const moment = dayjs(time);
  if (moment.isSame(dayjs(), 'day')) {
    return moment.format('HH:mm');
  }
  return moment.format(moment.isSame(dayjs(), 'year') ? 'D MMM HH:mm' : 'D MMM YYYY');
}

/** "0.4 s", "42 s", "3 min 5 s", "1 h 20 min". A live run has one only given `now`. */
export function durationOf(run: Run, now?: number): string | undefined {
  const until = run.endedAt ?? now;
  const isUnknown = run.ending && ENDINGS_WITHOUT_TIME.includes(run.ending.kind);
  if (run.startedAt === undefined || until === undefined || isUnknown) {
    return undefined;
  }
  const exact = Math.max(until - run.startedAt, 0) / 1000;
  const seconds = Math.floor(exact);
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 60) {
    return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  }
  if (minutes > 0) {
    return `${minutes} min ${seconds % 60} s`;
  }
  return `${run.ending && seconds < 10 ? exact.toFixed(1) : seconds} s`;
}
