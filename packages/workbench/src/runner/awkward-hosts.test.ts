import type { TestContext } from 'vitest';
import type { OpenSshOptions } from '../../../../test/servers/openssh';
import { chmod } from 'node:fs/promises';
import { it, vi } from 'vitest';
import { RunnerPhone, waitForFile } from '../../../../test/runner';
import { describeWith } from '../../../../test/servers/describe-with';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { seemsToWantTerminal } from './run-wording';

async function launch(t: TestContext, options: OpenSshOptions = {}) {
  const server = await startOpenSsh({ unprivileged: true, ...options });
  t.onTestFinished(() => server.stop());
  return { server, phone: await RunnerPhone.launch(t, server, { greetingMs: 3000 }) };
}

/** A shell takes the session that a run frees when it learns that it cannot be supervised. */
async function takeSessionAfterFirstTry({ workbench, hostId }: RunnerPhone) {
  const connection = await workbench.connections.connect(hostId);
  const { exec } = connection;
  vi.spyOn(connection, 'exec')
    .mockImplementationOnce(exec)
    .mockImplementationOnce(async (...request) => {
      await connection.shell({ columns: 80, rows: 24 }, { onData: () => {}, onClose: () => {} });
      return exec(...request);
    });
}

describeWith(['openssh', 'accounts'], 'a run on an awkward host', () => {
  const loops = [
    { shell: 'fish', text: 'for n in 1 2\necho $n\nend\nexit 3' },
    { shell: 'tcsh', text: 'foreach n (1 2)\necho $n\nend\nexit 3' },
  ] as const;

  it.concurrent.for(loops)('is read by the account\'s $shell', async ({ shell, text }, t) => {
    const { phone } = await launch(t, { shell });

    const run = await phone.runToEnd(text);

    t.expect(run).toMatchObject({ mode: 'supervised', output: '1\n2\n', ending: { code: 3 } });
  });

  it.concurrent.for(loops)('can have a terminal under $shell', async ({ shell, text }, t) => {
    const { phone } = await launch(t, { shell });

    const run = await phone.runToEnd(text, { needsTerminal: true });

    t.expect(run).toMatchObject({ output: '1\r\n2\r\n', ending: { code: 3 } });
  });

  it.concurrent('waits for a session under MaxSessions 2, where Cancel needs none', async (t) => {
    const { phone } = await launch(t, { config: ['MaxSessions 2'] });
    const first = await phone.startOnHost(waitForFile('never'));
    await phone.startOnHost(waitForFile('never'));
    const third = await phone.start('echo ok');
    await phone.until(third, run => run.wait?.kind === 'channel');

    await phone.runner.cancel([first]);

    t.expect(await phone.ended(third)).toMatchObject({ state: 'succeeded', output: 'ok\n' });
  });

  it.concurrent('runs on its connection when the home is read-only', async (t) => {
    const { server, phone } = await launch(t);
    await chmod(server.home, 0o555);

    const run = await phone.runToEnd('pwd; exit 7', { workingFolder: '/usr' });

    t.expect(run).toMatchObject({ mode: 'plain', output: '/usr\n', ending: { code: 7 } });
  });

  it.concurrent('is cancelled though it ignores TERM when the home is read-only', async (t) => {
    const { server, phone } = await launch(t);
    await chmod(server.home, 0o555);
    const runId = await phone.start('trap "" TERM; echo ready; sleep 60 | cat');
    await phone.untilShown(runId, 'ready');

    await phone.runner.cancel([runId]);

    t.expect((await phone.ended(runId)).ending).toEqual({ kind: 'cancelled', confirmed: true });
  });

  it.concurrent('can free a disk that is full', async (t) => {
    const { server, phone } = await launch(t, { diskBytes: 65_536 });
    await server.writeFile('huge.log', new Uint8Array(65_536));

    const run = await phone.runToEnd('rm huge.log && echo freed');

    t.expect(run).toMatchObject({ state: 'succeeded', output: 'freed\n' });
  });

  it.concurrent('keeps its exit code when its output fills the disk', async (t) => {
    const { phone } = await launch(t, { diskBytes: 65_536 });

    const run = await phone.runToEnd('seq 100000 && exit 7');

    t.expect(run).toMatchObject({ ending: { code: 7 }, diskFilled: true });
  });

  it.concurrent('is no success when a forced command exits with 0', async (t) => {
    const { phone } = await launch(t, { config: ['ForceCommand echo backups only'] });

    const run = await phone.runToEnd('echo ok');

    t.expect(run).toMatchObject({ ending: { kind: 'not-started' }, output: 'backups only\n' });
  });

  it.concurrent('does not hang on a forced command that reads its input', async (t) => {
    const { phone } = await launch(t, { config: ['ForceCommand cat >/dev/null'] });

    t.expect((await phone.runToEnd('echo ok')).ending).toMatchObject({ kind: 'not-started' });
  });

  it.concurrent('does not hang on a forced command that holds its terminal', async (t) => {
    const { phone } = await launch(t, { config: ['ForceCommand cat'] });

    const { ending } = await phone.runToEnd('echo ok', { needsTerminal: true });

    t.expect(ending).toMatchObject({ kind: 'not-started' });
  });

  it.concurrent('is no success when a login script exits before the command', async (t) => {
    const { server, phone } = await launch(t);
    await server.writeFile('.profile', 'exec sh\n');

    t.expect((await phone.runToEnd('echo ok')).ending).toMatchObject({ kind: 'not-started' });
  });

  it.concurrent('leaves out what the shell prints before the script starts', async (t) => {
    const { server, phone } = await launch(t);
    await server.writeFile('.bashrc', 'printf Welcome\n');

    t.expect((await phone.runToEnd('echo ok')).output).toBe('ok\n');
  });

  it.concurrent('goes straight to the server where there is no sh', async (t) => {
    const { server, phone } = await launch(t);
    await server.writeFile('.bashrc', 'PATH=/nowhere\n');

    const run = await phone.runToEnd('echo ok; exit 7');

    t.expect(run).toMatchObject({ mode: 'plain', output: 'ok\n', ending: { code: 7 } });
  });

  it.concurrent.for([
    { lack: 'sh', bashrc: 'PATH=/nowhere' },
    { lack: 'folder for runs', bashrc: 'export XDG_STATE_HOME=~/.bashrc' },
  ])('is never sent when cancelled as it waits, on a host with no $lack', async ({ bashrc }, t) => {
    const { server, phone } = await launch(t, { config: ['MaxSessions 1'] });
    await server.writeFile('.bashrc', bashrc);
    await takeSessionAfterFirstTry(phone);
    const runId = await phone.start('echo ran');
    await phone.until(runId, run => run.wait?.kind === 'channel');

    await phone.runner.cancel([runId]);

    t.expect(await phone.ended(runId))
      .toMatchObject({ ending: { kind: 'cancelled', confirmed: true }, output: '' });
  });

  it.concurrent('fails at once at a sudo prompt, and points to a terminal', async (t) => {
    const { phone } = await launch(t, { sudo: 'with-password' });

    const run = await phone.runToEnd('sudo id -u');

    t.expect(seemsToWantTerminal(run, run.output)).toBe(true);
  });

  it.concurrent('takes the sudo password in a terminal', async (t) => {
    const { server, phone } = await launch(t, { sudo: 'with-password' });
    const runId = await phone.start('sudo id -un', { needsTerminal: true });
    await phone.until(runId, run => run.wait?.kind === 'answer');

    phone.runner.type(runId, `${server.password}\r`);

    t.expect((await phone.ended(runId)).output).toMatch(/password for [\w-]+: \s+root\s+$/);
  });

  it.concurrent('may still be running when Cancel cannot reach what root runs', async (t) => {
    const { server, phone } = await launch(t, { sudo: 'without-password' });
    const loop = `trap "" TERM; echo ready; HOME=${server.home}; ${waitForFile('never')}`;
    const runId = await phone.start(`sudo sh -c '${loop}'`);
    await phone.untilShown(runId, 'ready');

    await phone.runner.cancel([runId]);

    t.expect((await phone.ended(runId)).ending).toEqual({ kind: 'cancelled', confirmed: false });
  });
});
