import type { AddressInfo } from 'node:net';
import type { LinkShape } from './relay-lane';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, expect, it } from 'vitest';
import { forThisTest } from './for-this-test';
import { startRelay } from './relay';

const echoServer = createServer(socket => socket.on('error', () => {}).pipe(socket));
await once(echoServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void echoServer.close());

function relayToEcho(shape?: LinkShape) {
  return forThisTest(startRelay(echoServer.address() as AddressInfo, shape));
}

function echo({ port }: { port: number }, message: string) {
  return text(connect(port, '127.0.0.1').end(message));
}

it('takes at least the delay and the time that the rate allows', async () => {
  const relay = await relayToEcho({ roundTripMs: 60, bytesPerSecond: 100_000 });
  const startedAt = performance.now();

  await echo(relay, 'x'.repeat(10_000));

  expect(performance.now() - startedAt).toBeGreaterThanOrEqual(60 + 100);
});

it('cuts after exactly the bytes asked for', async () => {
  const relay = await relayToEcho();

  relay.cutAfter(3, 'down');

  expect(await echo(relay, 'abcdef')).toBe('abc');
});

it('delivers what was sent during a silence once it is restored', async () => {
  const relay = await relayToEcho();
  relay.goSilent();
  const answer = echo(relay, 'stalled');
  await expect.poll(relay.traffic).toEqual({ connections: 1, up: 0, down: 0 });

  await relay.restore();

  expect(await answer).toBe('stalled');
});

it('refuses connections until it is restored', async () => {
  const relay = await relayToEcho();

  relay.refuse();
  await expect(echo(relay, 'hello')).rejects.toMatchObject({ code: 'ECONNREFUSED' });

  await relay.restore();
  expect(await echo(relay, 'hello')).toBe('hello');
});
