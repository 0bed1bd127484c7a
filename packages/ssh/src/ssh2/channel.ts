import type { ClientChannel } from 'ssh2';
import type { Channel, ChannelEnd, ChannelListener } from '../client';
import type { Link } from './link';
import { asBuffer, asPlainBytes } from './bytes';
import { Lifespan } from './lifespan';
import { MAX_UNANSWERED_BYTES } from './link';

/** Call this inside the callback that hands `stream` over: its exit may be in the same packet. */
export function attachChannel(
  link: Link,
  stream: ClientChannel,
  listener: ChannelListener,
): Channel {
  let state: 'open' | 'input-ended' | 'closed' = 'open';
  const life = new Lifespan<ChannelEnd>((end) => {
    state = 'closed';
    listener.onClose(end);
  });
  const leaveLink = link.onEnd(() => life.end({ kind: 'connection-lost' }));
  life.onEnd(leaveLink);
  onceFinished(stream, end => life.end(end));

  function unlessClosed<Args extends unknown[]>(
    action: (...args: Args) => void,
  ): (...args: Args) => void {
    return (...args) => {
      if (state !== 'closed' && !link.ended) {
        action(...args);
      }
    };
  }

  function write(bytes: Uint8Array): void {
    if (state !== 'open' || !stream.writable) {
      return;
    }
    let rest = bytes;
    while (rest.length > MAX_UNANSWERED_BYTES) {
      stream.write(asBuffer(rest.subarray(0, MAX_UNANSWERED_BYTES)));
      link.sendKeepalive();
      rest = rest.subarray(MAX_UNANSWERED_BYTES);
    }
    stream.write(asBuffer(rest));
  }

  function endInput(): void {
    if (state === 'open' && stream.writable) {
      state = 'input-ended';
      // After end(), ssh2 would close the channel as soon as output ends, before the exit status.
      stream.write('', unlessClosed(() => stream.eof()));
    }
  }

  function resume(): void {
    stream.resume();
    stream.stderr.resume();
  }

  const deliver = unlessClosed(listener.onData.bind(listener));
  stream.on('data', (bytes: Uint8Array) => deliver(asPlainBytes(bytes), 'stdout'));
  stream.stderr.on('data', (bytes: Uint8Array) => deliver(asPlainBytes(bytes), 'stderr'));

  return {
    write: unlessClosed(write),
    endInput: unlessClosed(endInput),
    resize: unlessClosed(({ rows, columns }) => stream.setWindow(rows, columns, 0, 0)),
    signal: unlessClosed(name => stream.signal(name)),
    pause: unlessClosed(() => {
      stream.pause();
      stream.stderr.pause();
    }),
    resume: unlessClosed(resume),
    close: unlessClosed(() => {
      state = 'closed';
      stream.close();
      // ssh2 reports the close only once the output that it holds has been read.
      resume();
    }),
  };
}

/** Output can follow the exit status, so a command has ended only when both streams close. */
function onceFinished(stream: ClientChannel, onFinished: (end: ChannelEnd) => void): void {
  let end: ChannelEnd = { kind: 'closed' };
  let openStreams = 2;

  function onStreamClosed(): void {
    openStreams -= 1;
    if (openStreams === 0) {
      onFinished(end);
    }
  }

  stream.once('exit', (code: number | null, signal: string = '') => {
    end = code === null
      ? { kind: 'signal', signal: signal.replace(/^SIG/, '') }
      : { kind: 'exit', code };
  });
  stream.once('close', onStreamClosed);
  stream.stderr.once('close', onStreamClosed);
}
