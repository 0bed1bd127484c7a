import type { TestContext } from 'vitest';
import { it, vi } from 'vitest';
import { RunnerPhone } from '../../../../test/runner';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { startRelay } from '../../../../test/servers/relay';

const COUNT = 'echo ran >>count';

/** Another command exits as the channel for `opening` is opened, so Dropbear closes that. */
async function launch(t: TestContext, opening: string) {
  const server = await startDropbear();
  t.onTestFinished(() => server.stop());
  const relay = await startRelay(server, { roundTripMs: 100 });
  t.onTestFinished(() => relay.stop());
  const phone = await RunnerPhone.launch(t, { ...server, port: relay.port });

  const connection = await phone.workbench.connections.connect(phone.hostId);
  const onData = vi.fn();
  const other = await connection.exec('echo ready; read', { onData, onClose: () => {} });
  await t.expect.poll(() => onData).toHaveBeenCalled();
  const { exec } = connection;
  vi.spyOn(connection, 'exec').mockImplementation((command, ...rest) => {
    const channel = exec(command, ...rest);
    if (command.startsWith(opening)) {
      other.endInput();
    }
    return channel;
  });
  return { server, phone };
}

describeWith(['dropbear', 'accounts'], 'a run whose channel Dropbear closes early', () => {
  it.concurrent('runs once under a supervisor', async (t) => {
    const { server, phone } = await launch(t, 'exec sh');

    const { state } = await phone.runToEnd(COUNT);

    t.expect([state, await server.readFile('count')]).toEqual(['succeeded', 'ran\n']);
  });

  it.concurrent('runs once in a terminal', async (t) => {
    const { server, phone } = await launch(t, 'exec sh');

    const { state } = await phone.runToEnd(COUNT, { needsTerminal: true });

    t.expect([state, await server.readFile('count')]).toEqual(['succeeded', 'ran\n']);
  });

  it.concurrent('is not sent again to a host with no sh, where it may have run', async (t) => {
    const { server, phone } = await launch(t, COUNT);
    await server.writeFile('.bashrc', 'PATH=/nowhere\n');

    const { ending } = await phone.runToEnd(COUNT);

    // On a busy machine the other command can exit too late to disturb this one.
    t.expect(ending?.kind).toBeOneOf(['unknown', 'exit']);
    await t.expect.poll(() => server.readFile('count')).toBe('ran\n');
  });
});
