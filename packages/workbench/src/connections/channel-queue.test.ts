import { expect, it, vi } from 'vitest';
import { captureCommand } from '../../../../test/capture-command';
import { connectTo } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { openSshForSuite, openSshForTest, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { Connections } from './connections';
import { CONNECTION_LIMITS } from './limits';

const SIZE = { columns: 80, rows: 24 };
const UNHEARD = { onData: () => {}, onClose: () => {} };
const SUCCESS = { end: { kind: 'exit', code: 0 } };
const readHome = sftp => sftp.realpath('.');

async function connect(server, channelWaitMs = 30_000) {
  const { workbench } = await launchOnNewDevice();
  const limits = { ...CONNECTION_LIMITS, channelWaitMs };
  workbench.connections = await Connections.open(workbench, workbench.keys, limits);
  const { connection, hostId } = await connectTo(workbench, server);
  return { connection, state: () => workbench.store.get(workbench.connections.state(hostId)) };
}

describeWith(['openssh'], 'a server that allows two sessions, with a shell in one', () => {
  const server = openSshForSuite({ config: ['MaxSessions 2'] });

  it('has an idle SFTP channel give way to a command, and come back', async () => {
    const { connection } = await connect(server);
    await connection.shell(SIZE, UNHEARD);
    await connection.withSftp('browse', readHome);

    expect(await captureCommand(connection, 'true')).toMatchObject(SUCCESS);
    expect(await connection.withSftp('browse', readHome)).toBe(server.home);
  });

  it('browses during a transfer', async () => {
    const { connection } = await connect(server);
    await connection.shell(SIZE, UNHEARD);
    const browse = () => connection.withSftp('browse', readHome);

    const home = await connection.withSftp('transfer', browse);

    expect(home).toBe(server.home);
  });

  it('runs a waiting command when the transfer ends', async () => {
    const { connection, state } = await connect(server);
    await connection.shell(SIZE, UNHEARD);
    let running;

    await connection.withSftp('transfer', async () => {
      running = captureCommand(connection, 'true');
      await expect.poll(state).toMatchObject({ crowded: true });
    });

    expect(await running).toMatchObject(SUCCESS);
  });

  it('gets through a crowd of work without hurting the shell', async () => {
    const { connection } = await connect(server);
    const onClose = vi.fn();
    await connection.shell(SIZE, { ...UNHEARD, onClose });

    await Promise.all([1, 2, 3].flatMap(() => [
      captureCommand(connection, 'true'),
      connection.withSftp('browse', readHome),
      connection.withSftp('transfer', readHome),
    ]));

    expect(onClose).not.toHaveBeenCalled();
  });
});

describeWith(['openssh'], 'a server that allows one session', () => {
  const server = openSshForSuite({ config: ['MaxSessions 1'] });

  it('has an idle SFTP channel give way to the shell', async () => {
    const { connection } = await connect(server);
    await connection.withSftp('browse', readHome);

    await expect(connection.shell(SIZE, UNHEARD)).resolves.toBeDefined();
  });

  it('tells work that shows no waiting why it cannot go on', async () => {
    const { connection } = await connect(server, 200);
    await connection.shell(SIZE, UNHEARD);

    const browsing = connection.withSftp('browse', readHome);

    await expect(browsing).rejects.toThrow('web-1 allows 1 session at a time. Close its shell');
  });

  it('lets work that shows its waiting go on when the shell closes', async () => {
    const { connection } = await connect(server, 0);
    const shell = await connection.shell(SIZE, UNHEARD);

    const result = await captureCommand(connection, 'true', { onWaiting: () => shell.close() });

    expect(result).toMatchObject(SUCCESS);
  });

  it('lets waiting work be cancelled', async () => {
    const { connection, state } = await connect(server);
    await connection.shell(SIZE, UNHEARD);
    const cancelling = new AbortController();

    const wait = { signal: cancelling.signal, onWaiting: () => cancelling.abort() };
    const running = connection.exec('true', UNHEARD, wait);

    await expect(running).rejects.toMatchObject({ kind: 'cancelled' });
    expect(state()).toMatchObject({ crowded: false });
  });

  it('fails waiting work when the connection drops', async () => {
    const relay = await relayForTest(server);
    const { connection } = await connect(relay);
    await connection.shell(SIZE, UNHEARD);

    const running = captureCommand(connection, 'true', { onWaiting: relay.cut });

    await expect(running).rejects.toMatchObject({ kind: 'connection-lost' });
  });
});

describeWith(['openssh'], 'a server that allows no sessions', () => {
  it('says so, even to work that would wait', async () => {
    const { connection } = await connect(await openSshForTest({ config: ['MaxSessions 0'] }));

    const opening = connection.shell(SIZE, UNHEARD, { onWaiting: () => {} });

    await expect(opening).rejects.toThrow('allows this account no sessions');
  });
});
