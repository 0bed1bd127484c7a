import type { Address } from '@shellhaul/ssh/ssh2/socket';
import type { Duplex as NodeDuplex } from 'node:stream';
import { Buffer } from 'buffer';
import { socketFailure, socketFailureKindOf } from '@shellhaul/ssh/ssh2/socket';
import { fromByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';
import { Duplex } from 'readable-stream';

/** The system counts this, so it also holds while Android has stopped the app's own timers. */
const CONNECT_TIMEOUT_MS = 20_000;

export function openSocket(address: Address, signal: AbortSignal): Promise<NodeDuplex> {
  const socket = new TcpSocket.Socket();
  return new Promise((resolve, reject) => {
    function abandon(): void {
      socket.destroy();
      reject(socketFailure('timeout', address));
    }

    signal.addEventListener('abort', abandon);
    // Neither system passes on an error code, only its own sentence.
    socket.once('error', (error) => {
      reject(socketFailure(socketFailureKindOf(error.message), address, error));
    });
    socket.once('connect', () => {
      signal.removeEventListener('abort', abandon);
      if (!socket.destroyed) {
        socket.setNoDelay(true);
        resolve(toStream(socket));
      }
    });
    const { hostname: host, port } = address;
    socket.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
  });
}

/**
 * Makes the native socket the Node stream that ssh2 needs. Android reports no failed read, so
 * there a reset shows only at the next write, which a keepalive supplies.
 */
function toStream(socket: InstanceType<typeof TcpSocket.Socket>): NodeDuplex {
  // Android throws in native code at a write to a socket that has ended.
  let hasEnded = false;

  const stream = new Duplex({
    allowHalfOpen: false,
    // SSH's own windows bound what arrives, so the native socket is never paused.
    read() {},
    // Packets that queue during one native write leave together in the next.
    writev(queued, done) {
      if (hasEnded || socket.destroyed) {
        done();
        return;
      }
      const bytes = Buffer.concat(Array.from(queued, ({ chunk }) => chunk as Uint8Array));
      socket.write(fromByteArray(bytes), 'base64', done);
    },
    final(done) {
      done();
      stream.destroy();
    },
    destroy(error, done) {
      socket.destroy();
      done(error);
    },
  });

  function onEnd(): void {
    hasEnded = true;
    stream.push(null);
  }

  socket.on('data', bytes => stream.push(bytes));
  socket.on('error', error => stream.destroy(error));
  socket.on('end', onEnd);
  socket.on('close', onEnd);
  // A write that the close overtook is never acknowledged, so the stream would not end by itself.
  stream.on('end', () => stream.destroy());
  return stream;
}
