import type { ChannelEnd } from '@shellhaul/ssh/client';
import type { ActiveRun } from './active-run';
import type { RunEnding } from './run';
import type { Command } from './scripts/command';
import { START_SH } from '../connections/posix-script';
import { CONNECTION_NEEDED, endingOf, FORCED_COMMAND } from './host-report';
import { PlainStop } from './plain-stop';
import { PromptWatch } from './prompt-watch';
import { RunChannel } from './run-channel';
import { plainScript, terminalLoader, terminalScript } from './scripts/plain';

const TERMINAL_SIZE = { columns: 80, rows: 24 };
const CONTROL_C = '\x03';

/** Runs `command` on its channel alone, for a host that has nowhere to keep a run's folder. */
export async function runPlain(active: ActiveRun, command: Command): Promise<void> {
  const connection = await active.connect();
  const channel = new RunChannel({
    onStarted: hostSeconds => active.markStarted(hostSeconds),
    onText: bytes => active.append(bytes),
  });
  active.controls = { release: () => channel.close() };

  await channel.open(connection, START_SH, active.waitOptions);
  await active.markSent('plain');
  channel.send(plainScript(channel.marker, command, active.parts.timing.graceSeconds));
  await seeThrough(active, channel, command, 'stop\n');
}

/** Runs `command` in a terminal, where the user can answer it. */
export async function runInTerminal(active: ActiveRun, command: Command): Promise<void> {
  const connection = await active.connect();
  const prompts = new PromptWatch(active);
  const channel: RunChannel = new RunChannel({
    onStarted: (hostSeconds) => {
      active.markStarted(hostSeconds);
      prompts.restart();
      active.controls.type = (keys) => {
        channel.send(keys);
        prompts.restart();
      };
    },
    onText: (bytes) => {
      active.append(bytes);
      prompts.restart();
    },
  });
  active.controls = { release: () => channel.close() };

  const script = terminalScript(channel.marker, command);
  const loader = terminalLoader(channel.marker, new TextEncoder().encode(script).length);
  await channel.open(connection, loader, { ...active.waitOptions, terminal: TERMINAL_SIZE });
  channel.unlessGreeted(active.parts.timing.greetingMs, () => channel.close());
  await Promise.race([channel.greeting.promise, channel.closed.promise]);
  if (channel.report.greeted) {
    await active.markSent('plain');
    channel.send(script);
  }
  await seeThrough(active, channel, command, CONTROL_C).finally(() => prompts.stop());
}

async function seeThrough(
  active: ActiveRun,
  channel: RunChannel,
  command: Command,
  stopKeys: string,
): Promise<void> {
  const stop = new PlainStop(active, command.timeoutSeconds, {
    // Any sooner, the keys would be read as part of the script.
    ask: () => void channel.start.promise.then(() => channel.send(stopKeys)),
    force: () => {
      channel.signal('KILL');
      channel.close();
    },
  });
  const end = await channel.closed.promise;
  const endedByItself = end.kind === 'exit' || end.kind === 'signal';
  const stopped = stop.settle(endedByItself && !channel.report.survivors);
  active.requireHeld();
  if (!channel.report.greeted) {
    active.append(channel.chatter.since(0));
  }
  await active.finish(stopped ?? endingAfter(end, channel, active));
}

function endingAfter(end: ChannelEnd, { report }: RunChannel, { run }: ActiveRun): RunEnding {
  if (report.end) {
    return endingOf(report.end, report, run);
  }
  if (end.kind === 'signal') {
    return end;
  }
  return report.greeted || end.kind === 'connection-lost' ? CONNECTION_NEEDED : FORCED_COMMAND;
}
