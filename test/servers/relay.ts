import type { AddressInfo, Socket } from 'node:net';
import type { LinkShape } from './relay-lane';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Lane } from './relay-lane';

const HOSTNAME = '127.0.0.1';

/** `up` is from the client to the server. */
export type Direction = 'up' | 'down';

/** A bad network on loopback. It loses no packets, and has no TCP handshake or congestion. */
export interface Relay {
  hostname: string;
  port: number;
  /** Drops every open connection, with all that is on its way. New ones still work. */
  cut: () => void;
  /** Cuts, once, when that many more bytes have arrived. */
  cutAfter: (bytes: number, direction: Direction) => void;
  /** Delivers nothing, not even a close. What was sent meanwhile arrives after `restore`. */
  goSilent: () => void;
  /** Refuses new connections. Open ones stay. */
  refuse: () => void;
  /** Undoes `goSilent`, `refuse` and a `cutAfter` that is still to come. */
  restore: () => Promise<void>;
  /** Bytes delivered and connections accepted so far. */
  traffic: () => Record<Direction | 'connections', number>;
  stop: () => Promise<void>;
}

export async function startRelay(target: { port: number }, shape: LinkShape = {}): Promise<Relay> {
  const lanes = { up: new Lane(shape), down: new Lane(shape) };
  const bothLanes = Object.values(lanes);
  const sockets = new Set<Socket>();
  const socketOptions = { noDelay: true, allowHalfOpen: true };
  let connections = 0;

  const listener = createServer(socketOptions, (client) => {
    const server = connect({ ...socketOptions, host: HOSTNAME, port: target.port });
    for (const socket of [client, server]) {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    }
    lanes.up.carry(client, server);
    lanes.down.carry(server, client);
    connections += 1;
  });
  await once(listener.listen(0, HOSTNAME), 'listening');
  const { port } = listener.address() as AddressInfo;

  function cut(): void {
    sockets.forEach(socket => socket.destroy());
    bothLanes.forEach(lane => lane.discard());
  }

  // Destroying the receiver's socket too would drop bytes that count as delivered but are unread.
  function cutOnceRead(receiver: Socket): void {
    sockets.delete(receiver);
    cut();
    sockets.add(receiver);
    receiver.removeAllListeners('data');
    receiver.resume();
    receiver.end();
  }

  function refuse(): void {
    listener.close();
  }

  return {
    hostname: HOSTNAME,
    port,
    cut,
    cutAfter: (bytes, direction) => lanes[direction].tripAfter(bytes, cutOnceRead),
    goSilent: () => bothLanes.forEach(lane => lane.hold()),
    refuse,
    async restore() {
      bothLanes.forEach(lane => lane.restore());
      if (!listener.listening) {
        await once(listener.listen(port, HOSTNAME), 'listening');
      }
    },
    traffic: () => ({ up: lanes.up.deliveredBytes, down: lanes.down.deliveredBytes, connections }),
    async stop() {
      refuse();
      cut();
    },
  };
}
