import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { DemoLogin } from '../sample-library';
import { randomUUID } from 'node:crypto';
import { once, setMaxListeners } from 'node:events';
import { newWebSocketRpcSession } from 'capnweb';
import { WebSocket, WebSocketServer } from 'ws';
import { createSession } from './session';

// capnweb reads the global WebSocket, which Node 20 lacks.
globalThis.WebSocket ??= WebSocket as unknown as typeof globalThis.WebSocket;

interface BridgeOptions {
  /** The only origin that may connect. */
  pageOrigin: string;
  demoLogin?: DemoLogin;
}

export interface Bridge {
  /** It holds the token, which is made anew at each start. */
  url: string;
  stop: () => void;
}

/** A browser has no TCP, so the preview's SSH runs in this process, reached over a WebSocket. */
export async function startBridge({ pageOrigin, demoLogin }: BridgeOptions): Promise<Bridge> {
  const path = `/${randomUUID()}`;
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: ({ origin, req }: { origin: string; req: IncomingMessage }) =>
      origin === pageOrigin && req.url === path,
  });
  server.on('connection', (socket) => {
    const page = new AbortController();
    setMaxListeners(0, page.signal);
    socket.on('close', () => page.abort());
    const session = createSession(page.signal, demoLogin);
    newWebSocketRpcSession(socket as unknown as globalThis.WebSocket, session);
  });
  await once(server, 'listening');

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}${path}`,
    stop: () => {
      server.clients.forEach(socket => socket.terminate());
      server.close();
    },
  };
}
