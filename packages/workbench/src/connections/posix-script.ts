import type { Channel, ChannelListener } from '@shellhaul/ssh/client';
import type { ScriptArguments, ScriptInput, ScriptListener } from './host-connection';
import { Buffer } from 'buffer';
import { retryIfClosedEarly } from '@shellhaul/ssh/closed-early';
import { quote } from 'shlex';
import { v4 as randomId } from 'uuid';

/** Means the same in sh, csh and fish. The script follows on standard input, unseen by them. */
export const START_SH = 'exec sh -s';
const MAX_CHATTER_BYTES = 1024;

/** Runs `script` through `exec`. See `HostConnection.execScript`. */
export async function startScript(
  exec: (command: string, listener: ChannelListener) => Promise<Channel>,
  script: string,
  listener: ScriptListener,
  { args = [], input, laterInput }: ScriptArguments & ScriptInput,
): Promise<Channel> {
  const token = randomId();
  const marker = `begin-${token}\n`;
  const streams = { stdout: new ChatterFilter(marker), stderr: new ChatterFilter(marker) };
  let sendInput: (() => Promise<void>) | undefined;

  const filtering: ChannelListener = {
    onData: (bytes, stream) => {
      const hadStarted = streams.stdout.passedMarker;
      const own = streams[stream].filter(bytes);
      if (streams.stdout.passedMarker && !hadStarted) {
        void sendInput?.();
        listener.onStart?.();
      }
      if (own.length > 0) {
        listener.onData(own, stream);
      }
    },
    onClose: end => listener.onClose(end, {
      started: streams.stdout.passedMarker,
      chatter: `${streams.stdout.chatter}${streams.stderr.chatter}`.trim(),
    }),
  };

  const channel = await retryIfClosedEarly(() => exec(START_SH, filtering));
  channel.write(new TextEncoder().encode(wrapScript(script, args, token)));
  const coming = input ?? laterInput;
  if (coming) {
    // sh reads ahead, so input that arrived with the script would be swallowed with it.
    sendInput = async () => {
      channel.write(await coming);
      channel.endInput();
    };
  } else {
    channel.endInput();
  }
  return channel;
}

/**
 * One compound command, which sh reads whole before it runs any of it. The `exit` keeps sh from
 * taking unread input for more commands.
 */
export function wrapScript(script: string, args: string[], token: string): string {
  return [
    '{',
    `printf 'begin-%s\\n' ${token}`,
    `printf 'begin-%s\\n' ${token} >&2`,
    `set -- ${args.map(quote).join(' ')}`,
    script,
    'exit',
    '}',
    '',
  ].join('\n');
}

/** Holds back all that a stream says before `marker`: a login script's greetings and errors. */
class ChatterFilter {
  passedMarker = false;
  private before = Buffer.alloc(0);

  constructor(private readonly marker: string) {}

  get chatter(): string {
    return this.before.toString();
  }

  filter(bytes: Uint8Array): Uint8Array {
    if (this.passedMarker) {
      return bytes;
    }
    const heard = Buffer.concat([this.before, bytes]);
    const markerAt = heard.indexOf(this.marker);
    this.passedMarker = markerAt !== -1;
    const chatterEnd = this.passedMarker ? markerAt : heard.length;
    this.before = Buffer.from(heard.subarray(0, chatterEnd).subarray(-MAX_CHATTER_BYTES));
    return heard.subarray(chatterEnd + this.marker.length);
  }
}
