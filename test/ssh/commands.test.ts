import type { TestServer } from '../servers/test-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { startOpenSsh } from '../servers/openssh';
import { logIn, record, runCommand } from './client-calls';

for (const [name, start] of [['OpenSSH', startOpenSsh], ['Dropbear', startDropbear]] as const) {
  describeWith(['openssh', 'dropbear', 'accounts'], `a command on ${name}`, () => {
    let server: TestServer;
    const connect = () => logIn(createNodeSshClient(), server);

    beforeAll(async () => {
      // OpenSSH 9.2 passes no signal on to root's commands.
      server = await start({ unprivileged: true });
    });
    afterAll(() => server.stop());

    it('can be signalled after its input has ended', async () => {
      const output = record();
      const channel = await (await connect()).exec('cat; echo ready; exec sleep 20', output);
      channel.endInput();
      await expect.poll(() => output.text()).toBe('ready\n');

      channel.signal('TERM');

      expect(await output.ended).toEqual({ kind: 'signal', signal: 'TERM' });
    });

    it('reports its exit code when it has closed its output earlier', async () => {
      const output = record();

      (await (await connect()).exec('exec >&- 2>&-; sleep 0.2; exit 3', output)).endInput();

      expect(await output.ended).toEqual({ kind: 'exit', code: 3 });
    });

    it('delivers more than a window of errors before it ends', async () => {
      const { stderr } = await runCommand(await connect(), 'head -c 5000000 /dev/zero >&2');

      expect(stderr).toHaveLength(5_000_000);
    });

    it('ends although it never read its input', async () => {
      const output = record();
      const channel = await (await connect()).exec('sleep 0.1; exit 4', output);

      channel.write(new Uint8Array(5_000_000));
      channel.endInput();

      expect(await output.ended).toEqual({ kind: 'exit', code: 4 });
    });
  });
}
