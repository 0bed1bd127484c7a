import type { Channel } from '@shellhaul/ssh/client';
import type { CaptureOptions, CommandResult, ScriptListener } from './host-connection';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { gatherOutput } from './gather-output';

/** Gathers the output of the script that `start` sends, and fails if it never begins. */
export async function captureScript(
  hostLabel: string,
  start: (listener: ScriptListener) => Promise<Channel>,
  options: CaptureOptions & { startLimitMs: number },
): Promise<CommandResult> {
  let began = false;
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  const gathering = gatherOutput(hostLabel, async (listener, giveUp) => {
    const channel = await start({
      onStart: () => {
        began = true;
      },
      onData: listener.onData,
      onClose: (end, { chatter }) => {
        if (began || end.kind === 'connection-lost') {
          listener.onClose(end);
        } else {
          giveUp(noShell(hostLabel, chatter));
        }
      },
    });
    startTimer = setTimeout(() => {
      if (!began) {
        giveUp(neverBegan(hostLabel));
      }
    }, options.startLimitMs);
    return channel;
  }, options);

  try {
    return await gathering;
  } catch (error) {
    throw isSshFailure(error, 'request-refused') ? noShell(hostLabel, '') : error;
  } finally {
    clearTimeout(startTimer);
  }
}

function noShell(hostLabel: string, chatter: string): Failure {
  const said = chatter === '' ? '' : ` It said: ${chatter}`;
  return new Failure('no-shell', `This account on ${hostLabel} cannot run commands.${said}`);
}

function neverBegan(hostLabel: string): Failure {
  const message = `${hostLabel} did not begin the command. A login script may want input.`;
  return new Failure('timeout', message);
}
