import type { AddressInfo, Socket } from 'node:net';
import type { OpenSshOptions } from '../servers/openssh';
import dns from 'node:dns';
import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { describeWith } from '../servers/describe-with';
import { forThisTest } from '../servers/for-this-test';
import { ROOT } from '../servers/home';
import { startOpenSsh } from '../servers/openssh';
import { logIn, record, runCommand } from './client-calls';

const client = createNodeSshClient();
const loopback = (port: number) => ({ hostname: '127.0.0.1', port, username: 'deploy' });

async function listen(onConnection: (socket: Socket) => void) {
  const listener = createServer(socket => onConnection(socket.resume().on('error', () => {})));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return loopback((listener.address() as AddressInfo).port);
}

async function connectTo(options?: OpenSshOptions) {
  const server = await forThisTest(startOpenSsh(options));
  return { server, connection: await logIn(client, server) };
}

describe('a connection that cannot be made', () => {
  it('names an unknown name', async () => {
    const notFound = Object.assign(new Error('not found'), { code: 'ENOTFOUND' });
    const lookup = vi.spyOn(dns, 'lookup');
    lookup.mockImplementation((_name, _how, done) => done(notFound));
    onTestFinished(() => lookup.mockRestore());

    const login = logIn(client, { ...loopback(22), hostname: 'nowhere.invalid' });

    await expect(login).rejects.toMatchObject({ kind: 'unknown-name' });
  });

  it('names a refused port', async () => {
    const login = logIn(client, loopback(await getPort({ host: '127.0.0.1' })));

    await expect(login).rejects.toMatchObject({ kind: 'refused' });
  });

  it('names a server that never answers', async () => {
    const login = logIn(client, await listen(() => {}), { timeoutMs: 50 });

    await expect(login).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('names a web server', async () => {
    const address = await listen(socket => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'));

    await expect(logIn(client, address)).rejects.toMatchObject({ kind: 'not-ssh' });
  });

  it('names a server that quotes our own greeting in its complaint', async () => {
    const address = await listen(socket => socket.once('data', sent => socket.end(`Bad: ${sent}`)));

    await expect(logIn(client, address)).rejects.toMatchObject({ kind: 'not-ssh' });
  });

  it('names a mail server, which greets and then waits', async () => {
    const address = await listen(socket => socket.write('220 mail ready\r\n'));

    const login = logIn(client, address, { timeoutMs: 1000 });

    await expect(login).rejects.toMatchObject({ kind: 'not-ssh' });
  });

  it.each(['', 'Exceeded MaxStartups\r\n'])('names a busy server that says %j', async (words) => {
    const address = await listen(socket => socket.end(words));

    await expect(logIn(client, address)).rejects.toThrow('It may be busy');
  });
});

describeWith(['openssh'], 'a server that refuses', () => {
  it.each([
    ['KexAlgorithms diffie-hellman-group14-sha1', 'no key exchange algorithm'],
    ['Ciphers chacha20-poly1305@openssh.com', 'no cipher'],
  ])('all but %s', async (setting, words) => {
    await expect(connectTo({ config: [setting] })).rejects.toMatchObject({
      kind: 'no-common-algorithm',
      message: expect.stringContaining(words),
    });
  });

  it('one more channel', async () => {
    const { connection } = await connectTo({ config: ['MaxSessions 1'] });
    await connection.exec('cat', record());

    await expect(runCommand(connection, 'id')).rejects.toMatchObject({ kind: 'channel-refused' });
    await expect(connection.sftp(() => {})).rejects.toMatchObject({ kind: 'channel-refused' });
  });

  it('a terminal, and gets that channel back', async () => {
    const { connection } = await connectTo({ config: ['PermitTTY no', 'MaxSessions 1'] });

    const shell = connection.shell({ columns: 80, rows: 24 }, record());

    await expect(shell).rejects.toMatchObject({ kind: 'request-refused' });
    await expect.poll(() => runCommand(connection, 'printf ok')).toMatchObject({ stdout: 'ok' });
  });

  it('sFTP, and gets that channel back', async () => {
    const { connection } = await connectTo({ sftp: 'none', config: ['MaxSessions 1'] });

    await expect(connection.sftp(() => {})).rejects.toMatchObject({ kind: 'no-sftp' });
    await expect.poll(() => runCommand(connection, 'printf ok')).toMatchObject({ stdout: 'ok' });
  });

  it('to be a jump host', async () => {
    const { server, connection } = await connectTo({ config: ['AllowTcpForwarding no'] });

    const login = logIn({ ...client, connect: connection.jump }, server);

    await expect(login).rejects.toMatchObject({ kind: 'forwarding-refused' });
  });

  it('the port, behind a jump host', async () => {
    const { connection } = await connectTo();
    const closedPort = loopback(await getPort({ host: '127.0.0.1' }));

    const login = logIn({ ...client, connect: connection.jump }, closedPort);

    await expect(login).rejects.toMatchObject({ kind: 'refused' });
  });
});

describeWith(['openssh'], 'a broken SFTP channel', () => {
  it.each([
    ['echo Welcome; cat', 'sftp-garbled'],
    ['echo █ Welcome; cat', 'sftp-garbled'],
    ['seq 100000', 'sftp-garbled'],
    ['exit 127', 'no-sftp'],
  ])('spares the connection when the login runs `%s`', async (script, kind) => {
    const { connection } = await connectTo({ config: [`ForceCommand ${script}`] });

    await expect(connection.sftp(() => {})).rejects.toMatchObject({ kind });
    await expect(connection.probe(30_000)).resolves.toBeUndefined();
  });

  it('is given up when a login script waits for input', async () => {
    const { connection } = await connectTo({ config: ['ForceCommand wc -c'] });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const opening = connection.sftp(() => {});

    vi.advanceTimersToNextTimer();

    await expect(opening).rejects.toMatchObject({ kind: 'no-sftp' });
  });

  it('fails what waits when its server dies, and spares the connection', async () => {
    const config = ['ForceCommand cd; echo $$ > pid; exec $SSH_ORIGINAL_COMMAND'];
    const { server, connection } = await connectTo({ config });
    const onClose = vi.fn();
    await runCommand(connection, 'mkfifo pipe');
    const sftp = await connection.sftp(onClose);
    const waiting = sftp.open('pipe', 'read').catch(error => error.kind);

    await runCommand(connection, `kill ${await server.readFile('pid')}`);

    expect(await waiting).toBe('connection-lost');
    expect(onClose).toHaveBeenCalledOnce();
    await expect(connection.probe(30_000)).resolves.toBeUndefined();
  });
});

describeWith(['openssh', 'accounts'], 'an SFTP request', () => {
  it('names a denied permission', async () => {
    const { server, connection } = await connectTo({ sftp: 'only' });
    await server.writeFile('private', '', { mode: 0o600, owner: ROOT });
    const sftp = await connection.sftp(() => {});

    await expect(sftp.open('private', 'read')).rejects.toMatchObject({ kind: 'permission-denied' });
  });

  it('can learn that the disk is full', async () => {
    const { server, connection } = await connectTo({ diskBytes: 65_536 });
    await server.writeFile('filler', new Uint8Array(65_536));
    const sftp = await connection.sftp(() => {});

    const space = await sftp.statvfs('.');

    expect(space).toMatchObject({ totalBytes: 65_536, availableBytes: 0, readOnly: false });
  });
});
