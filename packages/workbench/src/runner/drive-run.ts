import type { ActiveRun } from './active-run';
import type { Run, RunEnding } from './run';
import type { Command } from './scripts/command';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { runBare } from './bare-run';
import { CONNECTION_NEEDED } from './host-report';
import { runInTerminal, runPlain } from './plain-run';
import { DEFAULT_RUN_OPTIONS } from './run-options';
import { runSupervised } from './supervised-run';

/** Takes a run to its stored outcome, unless it is released. With no `text` it was sent before. */
export async function driveRun(active: ActiveRun, text: string | undefined): Promise<void> {
  try {
    await (text === undefined ? resume(active) : start(active, commandOf(active, text)));
  } catch (error) {
    if (!active.isReleased) {
      await active.parts.log.end(active.run.id, endingAfter(error, active.run));
    }
  }
}

async function resume(active: ActiveRun): Promise<void> {
  if (active.run.mode === 'supervised') {
    await runSupervised(active, undefined);
  } else {
    await active.parts.log.end(active.run.id, CONNECTION_NEEDED);
  }
}

async function start(active: ActiveRun, command: Command): Promise<void> {
  try {
    await startBestWay(active, command);
  } catch (error) {
    // A phone often learns that its connection is dead only by using it. Nothing was sent on it.
    if (!isFailure(error, 'connection-lost') || active.run.state !== 'connecting') {
      throw error;
    }
    await startBestWay(active, command);
  }
}

async function startBestWay(active: ActiveRun, command: Command): Promise<void> {
  if (active.run.options.needsTerminal) {
    return keepingAwake(active, () => runInTerminal(active, command));
  }
  const result = await runSupervised(active, command);
  if (result === 'finished') {
    return;
  }
  if (active.run.cancelRequested) {
    return active.finish({ kind: 'cancelled', confirmed: true });
  }
  // Nothing has started, so a Cancel from here on must keep the command from being sent.
  active.parts.log.show(active.run.id, { state: 'connecting' });
  const runUnsupervised = result === 'no-sh' ? runBare : runPlain;
  return keepingAwake(active, () => runUnsupervised(active, command));
}

/** A phone that locks itself loses its connection, and with it a run that has no supervisor. */
async function keepingAwake(active: ActiveRun, work: () => Promise<void>): Promise<void> {
  const { lifetime, services: { keepAwake } } = active.parts.core;
  const tag = `run-${active.run.id}`;
  lifetime.background(keepAwake.hold(tag));
  try {
    await work();
  } finally {
    lifetime.background(keepAwake.release(tag));
  }
}

function commandOf({ run: { options }, parts }: ActiveRun, text: string): Command {
  const minutes = options.timeoutMinutes ?? DEFAULT_RUN_OPTIONS.timeoutMinutes;
  return {
    text,
    workingFolder: options.workingFolder,
    loginShell: options.loginShell ?? DEFAULT_RUN_OPTIONS.loginShell,
    timeoutSeconds: minutes * parts.timing.secondsPerMinute,
  };
}

function endingAfter(error: unknown, run: Run): RunEnding {
  const message = describeError(error);
  if (isFailure(error, 'cancelled') && run.cancelRequested) {
    return { kind: 'cancelled', confirmed: true };
  }
  if (isFailure(error, 'host-changed', 'request-refused', 'no-free-channel')) {
    return { kind: 'not-started', message };
  }
  if (run.state === 'running') {
    return { kind: 'unknown', message };
  }
  return { kind: isFailure(error) ? 'not-connected' : 'not-started', message };
}
