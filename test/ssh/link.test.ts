import type { LinkShape } from '../servers/relay-lane';
import type { TestServer } from '../servers/test-server';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { describeWith } from '../servers/describe-with';
import { forThisTest } from '../servers/for-this-test';
import { startOpenSsh } from '../servers/openssh';
import { startRelay } from '../servers/relay';
import { logIn, record, runCommand } from './client-calls';

const SILENCE_LIMIT_MS = 1500;
/** Takes longer than the silence limit to cross the slow link. */
const LONG_HAUL_BYTES = 250_000;
const SLOW_LINK = { bytesPerSecond: 150_000, queueMs: 10_000 };

describeWith(['openssh'], 'an open connection', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startOpenSsh();
  });
  afterAll(() => server.stop());

  async function connect(shape?: LinkShape, silenceLimitMs = SILENCE_LIMIT_MS) {
    const relay = await forThisTest(startRelay(server, shape));
    const onClose = vi.fn();
    const options = { port: relay.port, silenceLimitMs, onClose };
    return { relay, onClose, connection: await logIn(createNodeSshClient(), server, options) };
  }

  it('fails everything that waits when it drops', async () => {
    const { relay, connection, onClose } = await connect();
    const sftp = await connection.sftp(() => {});
    const output = record();
    await connection.exec('cat', output);
    relay.goSilent();
    const waiting = [sftp.stat('.'), connection.exec('id', record()), connection.probe(60_000)];

    relay.cut();

    const lost = { kind: 'connection-lost' };
    expect(await Promise.allSettled(waiting)).toMatchObject(waiting.map(() => ({ reason: lost })));
    expect(await output.ended).toEqual(lost);
    expect(onClose.mock.calls).toEqual([['dropped']]);
  });

  it('fails a login that drops half way', async () => {
    const relay = await forThisTest(startRelay(server));
    relay.cutAfter(1200, 'down');

    const login = logIn(createNodeSshClient(), server, { port: relay.port });

    await expect(login).rejects.toThrow('lost during login');
  });

  it('notices silence', async () => {
    const { relay, onClose } = await connect();

    relay.goSilent();

    await expect.poll(() => onClose.mock.calls).toEqual([['went-silent']]);
  });

  it('ends when a probe gets no answer', async () => {
    const { relay, connection, onClose } = await connect({}, 60_000);

    relay.goSilent();

    await expect(connection.probe(50)).rejects.toMatchObject({ kind: 'connection-lost' });
    expect(onClose.mock.calls).toEqual([['went-silent']]);
  });

  it('outlives a command that is quiet for longer than the silence limit', async () => {
    const { connection } = await connect();

    expect(await runCommand(connection, 'sleep 1.7')).toMatchObject({ end: { code: 0 } });
  });

  it('outlives a probe whose answer is queued behind a slow download', async () => {
    await server.writeFile('download', new Uint8Array(LONG_HAUL_BYTES));
    const { connection } = await connect(SLOW_LINK);
    const sftp = await connection.sftp(() => {});
    const handle = await sftp.open('download', 'read');
    const [first, rest] = [sftp.read(handle, 0, 1), sftp.read(handle, 0, LONG_HAUL_BYTES)];
    await first;

    await connection.probe(1000);

    expect(await rest).toHaveLength(LONG_HAUL_BYTES);
  });

  it('outlives keepalives that are queued behind a slow upload', async () => {
    const { connection, onClose } = await connect(SLOW_LINK);
    const sftp = await connection.sftp(() => {});
    const handle = await sftp.open('upload', 'create');
    const piece = new Uint8Array(sftp.limits.maxWriteBytes);
    const length = Math.ceil(LONG_HAUL_BYTES / piece.length);
    const offsets = Array.from({ length }, (_, index) => index * piece.length);

    await Promise.all(offsets.map(offset => sftp.write(handle, offset, piece)));

    expect(onClose).not.toHaveBeenCalled();
  });

  it('outlives slow input to a command that says nothing', async () => {
    const { connection } = await connect(SLOW_LINK);
    const output = record();
    const channel = await connection.exec('wc -c', output);

    channel.write(new Uint8Array(LONG_HAUL_BYTES));
    channel.endInput();

    expect(await output.ended).toEqual({ kind: 'exit', code: 0 });
  });

  it('stops a flood at the server while a shell is paused', async () => {
    const { relay, connection } = await connect({}, 60_000);
    const output = record();
    const shell = await connection.shell({ columns: 80, rows: 24 }, output);

    shell.pause();
    shell.write(new TextEncoder().encode('exec head -c 5000000 /dev/zero\n'));
    await expect.poll(() => relay.traffic().down).toBeGreaterThan(250_000);
    await runCommand(connection, 'head -c 5000000 /dev/zero');

    expect(relay.traffic().down).toBeLessThan(5_000_000 + 700_000);
    shell.resume();
    await output.ended;
    expect(output.text().length).toBeGreaterThan(5_000_000);
  });
});
