import type { RequestListener, Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { Failure } from '@shellhaul/model/failure';

/** Longer than the minute for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_MS = 65_000;
/** As long as a client waits for an answer. */
const SHUTDOWN_GRACE_MS = 15_000;
const IDLE_SWEEP_MS = 20;

export interface Listener {
  url: string;
  /** Takes no new connection, and resolves once the requests under way are answered. */
  close: () => Promise<void>;
}

function trackSockets(server: Server): Set<Socket> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

function closeIdle(server: Server, sockets: Set<Socket>): void {
  server.closeIdleConnections();
  // Node takes a connection that was opened in advance, and never used, for a busy one.
  for (const socket of sockets) {
    if (socket.bytesRead === 0) {
      socket.destroy();
    }
  }
}

async function drain(server: Server, sockets: Set<Socket>): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  // Node closes only the connections that are idle now, not those that become so.
  const sweep = setInterval(() => closeIdle(server, sockets), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  const sockets = trackSockets(server);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const message = code === 'EADDRINUSE'
      ? `Port ${port} on ${host} is taken: stop what is using it, or choose another.`
      : `Cannot listen on port ${port} of ${host} (${code}): check HOST and PORT.`;
    throw new Failure('cannot-listen', message, { cause });
  }
  const address = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    close: () => drain(server, sockets),
  };
}
