import type { ActiveRun } from './active-run';
import type { Command } from './scripts/command';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { START_SH } from '../connections/posix-script';
import { endingOf, FORCED_COMMAND, lacksSh } from './host-report';
import { readableText } from './output/output-text';
import { RunChannel } from './run-channel';
import { attachScript } from './scripts/attach';

/** The last two are the host's word that nothing started, and why. */
export type SupervisedResult = 'finished' | 'unsupervised' | 'no-sh';

/** The host counts whole seconds, so below this the phone's own time of the end is better. */
const LATE_NEWS_SECONDS = 2;

/**
 * Starts `command` under a supervisor and follows it to its end, across any number of lost
 * connections. Without a command it only attaches. It rejects only while nothing has been sent.
 */
export async function runSupervised(
  active: ActiveRun,
  command: Command | undefined,
): Promise<SupervisedResult> {
  const { firstRetryMs, longestRetryMs } = active.parts.timing;
  let pauseMs = firstRetryMs;
  while (true) {
    try {
      return await attach(active, mayStart(active) ? command : undefined);
    } catch (error) {
      if (active.isReleased || active.run.state !== 'running') {
        throw error;
      }
      pauseMs = active.run.wait ? Math.min(pauseMs * 2, longestRetryMs) : firstRetryMs;
      active.parts.core.lifetime.background(active.checkpoint());
      active.waitFor({ kind: 'contact', message: describeError(error) });
      await pause(active, isFailure(error, 'needs-user') ? undefined : pauseMs);
    }
  }
}

/** An unanswered start is safe to send again, but not long after the tap that asked for it. */
function mayStart({ run, parts }: ActiveRun): boolean {
  const isRecent = Date.now() - (run.startedAt ?? Date.now()) < parts.timing.awayMs;
  return isRecent && run.hostStartedSeconds === undefined && !run.cancelRequested;
}

/** Waits until told to retry, or for `pauseMs` if the app is then on the screen. */
function pause(active: ActiveRun, pauseMs: number | undefined): Promise<void> {
  return new Promise((resolve) => {
    const timer = pauseMs === undefined ? undefined : setTimeout(goOnIfInView, pauseMs);
    function goOn(): void {
      clearTimeout(timer);
      resolve();
    }
    function goOnIfInView(): void {
      if (active.parts.core.services.foreground.get()) {
        goOn();
      }
    }
    active.controls = { retry: goOnIfInView, release: goOn };
  });
}

/** One channel's worth of following. Losing the channel rejects. */
async function attach(active: ActiveRun, command: Command | undefined): Promise<SupervisedResult> {
  const isFirstTry = active.run.state !== 'running';
  const channel = await follow(active, command);
  try {
    active.requireHeld();
    const { report } = channel;
    if (report.end?.kind === 'unsupervised' && command) {
      return 'unsupervised';
    }
    if (report.end) {
      const { secondsAgo } = report.end;
      const endedAt = Date.now() - (secondsAgo < LATE_NEWS_SECONDS ? 0 : secondsAgo * 1000);
      const ending = endingOf(report.end, report, active.run);
      await active.finish(ending, { endedAt, diskFilled: report.diskFilled });
      channel.send('clean-up\n');
      return 'finished';
    }
    // Later on, a host that runs no script is more likely shutting down than refusing.
    const end = isFirstTry && !report.greeted ? await channel.closed.promise : undefined;
    if (end === undefined || end.kind === 'connection-lost') {
      throw new Failure('connection-lost', `The connection to ${active.run.hostLabel} was lost.`);
    }
    const chatter = channel.chatter.since(0);
    if (lacksSh(end, readableText(chatter))) {
      return 'no-sh';
    }
    active.append(chatter);
    await active.finish(FORCED_COMMAND);
    return 'finished';
  } finally {
    // The script goes once it has read all that it was sent.
    active.controls = {};
    channel.endInput();
  }
}

/** Resolves when the script has had its last word, or its channel has closed. */
async function follow(active: ActiveRun, command: Command | undefined): Promise<RunChannel> {
  const { timing } = active.parts;
  const connection = await active.connect();
  const channel: RunChannel = new RunChannel({
    onGreeting: () => {
      active.waitFor(undefined);
      active.controls.cancel = () => channel.send('cancel\n');
      if (active.run.cancelRequested) {
        active.controls.cancel();
      }
    },
    onStarted: hostSeconds => active.markStarted(hostSeconds),
    onPing: () => active.markHeard(),
    onOutput: (bytes, offset) => active.append(bytes, offset),
  });
  active.controls = { release: () => channel.close() };

  await channel.open(connection, START_SH, active.waitOptions);
  if (active.run.state !== 'running') {
    await active.markSent('supervised');
  }
  active.requireHeld();
  channel.send(attachScript(channel.marker, {
    runId: active.run.id,
    offset: active.tail.end,
    command: active.run.cancelRequested ? undefined : command,
    timing,
  }));
  // The end of its input lets a forced command finish, and harms no run.
  channel.unlessGreeted(timing.greetingMs, () => channel.endInput());
  await Promise.race([channel.lastWord.promise, channel.closed.promise]);
  return channel;
}
