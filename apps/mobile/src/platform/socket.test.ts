import type { TestServer } from '../../../../test/servers/test-server';
import { createPrivateKey, randomBytes } from 'node:crypto';
import { createSsh2Client } from '@shellhaul/ssh/ssh2/client';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { describeWith } from '../../../../test/servers/describe-with';
import { forThisTest } from '../../../../test/servers/for-this-test';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { startRelay } from '../../../../test/servers/relay';
import { logIn, record } from '../../../../test/ssh/client-calls';
import { countOpenSockets, sendNativeEvent, TcpSockets } from '../../../../test/ssh/native-sockets';
import { openSocket } from './socket';

// The library's own JavaScript runs. Only what is native is replaced.
vi.mock('react-native-quick-base64', () => import('base64-js'));
vi.mock('react-native', async () => {
  const { NativeEventEmitter, TcpSockets } = await import('../../../../test/ssh/native-sockets');
  return { NativeEventEmitter, NativeModules: { TcpSockets } };
});
// Its index mixes two module systems, which only Metro accepts.
vi.mock('react-native-tcp-socket', async () => {
  const { default: Socket } = await import('react-native-tcp-socket/src/Socket.js');
  return { default: { Socket } };
});

const client = createSsh2Client(openSocket, createPrivateKey);
const NOWHERE = { hostname: 'refused.invalid', port: 22, username: 'deploy' };
const NOT_RESOLVED = 'Unable to resolve host "refused.invalid": '
  + 'No address associated with hostname';
const NOT_CONNECTED = 'failed to connect to refused.invalid/192.0.2.1 (port 22) '
  + 'from /192.0.2.2 (port 40000) after 20000ms';

afterEach(() => vi.restoreAllMocks());

// The sentences are those of CocoaAsyncSocket on iOS, and of libcore on Android.
it.each([
  ['iOS', 'unknown-name', 'nodename nor servname provided, or not known'],
  ['iOS', 'refused', 'Connection refused'],
  ['iOS', 'unreachable', 'No route to host'],
  ['iOS', 'unreachable', 'Host is down'],
  ['iOS', 'timeout', 'Attempt to connect to host timed out'],
  ['Android', 'unknown-name', NOT_RESOLVED],
  ['Android', 'refused', `${NOT_CONNECTED}: isConnected failed: ECONNREFUSED (Connection refused)`],
  ['Android', 'unreachable', `${NOT_CONNECTED}: connect failed: EHOSTUNREACH (No route to host)`],
  ['Android', 'timeout', NOT_CONNECTED],
])('names a failure on %s as %s', async (_system, kind, error) => {
  vi.spyOn(TcpSockets, 'connect').mockImplementation(id => sendNativeEvent('error', id, { error }));

  await expect(logIn(client, NOWHERE)).rejects.toMatchObject({ kind });
});

it('closes a socket that is still connecting when time runs out', async () => {
  vi.spyOn(TcpSockets, 'connect').mockImplementation(() => {});
  const destroy = vi.spyOn(TcpSockets, 'destroy');

  await expect(logIn(client, NOWHERE, { timeoutMs: 1 })).rejects.toMatchObject({ kind: 'timeout' });
  expect(destroy).toHaveBeenCalledOnce();
});

describeWith(['openssh'], 'the phone\'s socket', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startOpenSsh();
  });
  afterAll(() => server.stop());

  it('carries a megabyte each way intact', async () => {
    const text = randomBytes(500_000).toString('hex');
    const output = record();
    const cat = await (await logIn(client, server)).exec('cat', output);

    cat.write(new TextEncoder().encode(text));
    cat.endInput();

    await output.ended;
    expect(output.text() === text).toBe(true);
  });

  it('reports a drop in the middle of an upload', async () => {
    const relay = await forThisTest(startRelay(server));
    const onClose = vi.fn();
    const connection = await logIn(client, server, { port: relay.port, onClose });
    const counter = await connection.exec('wc -c', record());

    relay.cutAfter(100_000, 'up');
    counter.write(new Uint8Array(1_000_000));

    await expect.poll(() => onClose.mock.calls).toEqual([['dropped']]);
  });

  it('writes nothing after the other end has closed', async () => {
    const connect = vi.spyOn(TcpSockets, 'connect');
    const write = vi.spyOn(TcpSockets, 'write');
    const stream = await openSocket(server, new AbortController().signal);
    // No socket has data after its end, so the server's greeting must come first.
    await expect.poll(() => stream.readableLength).toBeGreaterThan(0);
    sendNativeEvent('end', connect.mock.calls[0][0]);
    await expect.poll(countOpenSockets).toBe(0);

    stream.write('late');

    expect(write).not.toHaveBeenCalled();
  });

  it('is closed with its connection', async () => {
    const connection = await logIn(client, server);

    connection.close();

    expect(countOpenSockets()).toBe(0);
  });
});
