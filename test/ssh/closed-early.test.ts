import type { TestServer } from '../servers/test-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { forThisTest } from '../servers/for-this-test';
import { startRelay } from '../servers/relay';
import { logIn, record, runCommand } from './client-calls';

describeWith(['dropbear'], 'on Dropbear, just as another command exits', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startDropbear();
  });
  afterAll(() => server.stop());

  async function connectWithCat() {
    const relay = await forThisTest(startRelay(server, { roundTripMs: 30 }));
    const connection = await logIn(createNodeSshClient(), server, { port: relay.port });
    return { connection, cat: await connection.exec('cat', record()) };
  }

  it('still opens SFTP', async () => {
    const { connection, cat } = await connectWithCat();

    const opening = connection.sftp(() => {});
    cat.endInput();

    expect(await (await opening).realpath('.')).toBe(server.home);
  });

  it('still opens a shell', async () => {
    const { connection, cat } = await connectWithCat();
    const output = record();

    const opening = connection.shell({ columns: 80, rows: 24 }, output);
    cat.endInput();

    (await opening).write(new TextEncoder().encode('exit 5\n'));
    expect(await output.ended).toEqual({ kind: 'exit', code: 5 });
  });

  it('neither repeats a command nor says that it was refused', async () => {
    const { connection, cat } = await connectWithCat();

    const running = runCommand(connection, 'echo ran >> log');
    cat.endInput();

    const outcome = await running.then(({ end }) => end.kind, failure => failure.kind);
    expect(outcome).toBeOneOf(['exit', 'closed-early']);
    await expect.poll(() => server.readFile('log')).toBe('ran\n');
  });
});
