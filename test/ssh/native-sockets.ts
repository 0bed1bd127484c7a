// A stand-in for react-native-tcp-socket's native half, on Node's sockets. It follows the Android
// module, which is the stricter of the two.
import type { Socket } from 'node:net';
import { EventEmitter } from 'node:events';
import { connect } from 'node:net';

const events = new EventEmitter().setMaxListeners(0);
const sockets = new Map<number, Socket>();

export function sendNativeEvent(name: string, id: number, fields?: object): void {
  setImmediate(() => events.emit(name, { id, ...fields }));
}

function find(id: number): Socket {
  const socket = sockets.get(id);
  if (!socket) {
    throw new Error(`No socket with id ${id}`);
  }
  return socket;
}

function close(id: number): void {
  sockets.get(id)?.destroy();
  if (sockets.delete(id)) {
    sendNativeEvent('close', id);
  }
}

export const TcpSockets = {
  connect(id: number, host: string, port: number): void {
    const socket = connect({ host, port, allowHalfOpen: true });
    sockets.set(id, socket);
    socket.on('connect', () => sendNativeEvent('connect', id, { connection: {} }));
    socket.on('data', bytes => sendNativeEvent('data', id, { data: bytes.toString('base64') }));
    socket.on('end', () => sendNativeEvent('end', id));
    socket.on('error', error => sendNativeEvent('error', id, { error: error.message }));
  },
  write(id: number, base64: string, msgId: number): void {
    find(id).write(base64, 'base64', (error) => {
      sendNativeEvent('written', id, { msgId, err: error?.message });
    });
  },
  setNoDelay(id: number, noDelay: boolean): void {
    find(id).setNoDelay(noDelay);
  },
  end: close,
  destroy: close,
};

export class NativeEventEmitter {
  addListener(name: string, listener: (event: object) => void): { remove: () => void } {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
}

export function countOpenSockets(): number {
  return sockets.size;
}
