import type { Channel, ChannelListener } from '@shellhaul/ssh/client';
import type { CaptureOptions, CommandResult } from './host-connection';
import { cancelled } from '@shellhaul/model/cancellation';
import { Failure } from '@shellhaul/model/failure';
import { SshFailure } from '@shellhaul/ssh/failure';
import { joinBytes } from '../join-bytes';

const DEFAULT_MAX_BYTES = 4 * 1024 * 1024;

/** Gathers all that the channel which `start` opens prints. Giving up closes the channel. */
export function gatherOutput(
  hostLabel: string,
  start: (listener: ChannelListener, giveUp: (failure: Failure) => void) => Promise<Channel>,
  { maxBytes = DEFAULT_MAX_BYTES, signal }: CaptureOptions,
): Promise<CommandResult> {
  return new Promise((resolve, reject) => {
    const output = { stdout: [] as Uint8Array[], stderr: [] as Uint8Array[] };
    let byteCount = 0;

    const opening = start({
      onData: (bytes, stream) => {
        byteCount += bytes.length;
        if (byteCount > maxBytes) {
          giveUp(new Failure('too-much-output', `${hostLabel} answered with too much output.`));
        } else {
          output[stream].push(bytes);
        }
      },
      onClose: (end) => {
        if (end.kind === 'connection-lost') {
          giveUp(new SshFailure('connection-lost', `The connection to ${hostLabel} was lost.`));
        } else {
          signal?.removeEventListener('abort', cancel);
          resolve({ end, stdout: joinBytes(output.stdout), stderr: joinBytes(output.stderr) });
        }
      },
    }, giveUp);
    opening.catch(giveUp);
    signal?.addEventListener('abort', cancel);

    function cancel(): void {
      giveUp(cancelled());
    }

    function giveUp(error: unknown): void {
      signal?.removeEventListener('abort', cancel);
      reject(error);
      opening.then(channel => channel.close(), reject);
    }
  });
}
