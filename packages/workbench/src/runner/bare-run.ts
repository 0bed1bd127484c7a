import type { ChannelEnd } from '@shellhaul/ssh/client';
import type { ActiveRun } from './active-run';
import type { RunEnding } from './run';
import type { Command } from './scripts/command';
import { deferred } from './deferred';
import { CONNECTION_NEEDED } from './host-report';
import { PlainStop } from './plain-stop';

const NEEDS_SH: RunEnding = {
  kind: 'not-started',
  message: 'This host has no sh, which a working folder and a secret value both need.',
};

/** Hands the text straight to the server, for a host with no `sh`, such as a router. */
export async function runBare(active: ActiveRun, command: Command): Promise<void> {
  if (command.workingFolder !== undefined || active.run.holdsSecret) {
    return active.finish(NEEDS_SH);
  }
  const connection = await active.connect();
  await active.markSent('plain');
  // The text goes with the opening of its channel, so Cancel must end any wait for one.
  const waiting = new AbortController();
  active.controls = { cancel: () => waiting.abort(), release: () => waiting.abort() };
  const closed = deferred<ChannelEnd>();
  const channel = await connection.exec(command.text, {
    onData: bytes => active.append(bytes),
    onClose: closed.resolve,
  }, { ...active.waitOptions, signal: waiting.signal });
  active.waitFor(undefined);
  channel.endInput();

  function close(): void {
    channel.close();
    closed.resolve({ kind: 'closed' });
  }
  active.controls = { release: close };
  const stop = new PlainStop(active, command.timeoutSeconds, {
    ask: () => channel.signal('TERM'),
    force: close,
  });
  const end = await closed.promise;
  const stopped = stop.settle(end.kind === 'exit' || end.kind === 'signal');
  active.requireHeld();
  await active.finish(stopped ?? endingAfter(end));
}

function endingAfter(end: ChannelEnd): RunEnding {
  if (end.kind === 'closed') {
    return { kind: 'unknown', message: 'The host reported no exit code.' };
  }
  return end.kind === 'connection-lost' ? CONNECTION_NEEDED : end;
}
