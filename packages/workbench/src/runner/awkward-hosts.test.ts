import type { TestContext } from 'vitest';
import type { OpenSshOptions } from '../../../../test/servers/openssh';
import { chmod } from 'node:fs/promises';
import { it } from 'vitest';
import { RunnerPhone, waitForFile } from '../../../../test/runner';
import { describeWith } from '../../../../test/servers/describe-with';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { seemsToWantTerminal } from './run-wording';

async function launch(test: TestContext, options: OpenSshOptions = {}) {
  const server = await startOpenSsh({ unprivileged: true, ...options });
  test.onTestFinished(() => server.stop());
  return { server, phone: await RunnerPhone.launch(test, server, { greetingMs: 3000 }) };
}

describeWith(['openssh', 'accounts'], 'a run on an awkward host', () => {
  const loops = [
    { shell: 'fish', text: 'for n in 1 2\necho $n\nend\nexit 3' },
    { shell: 'tcsh', text: 'foreach n (1 2)\necho $n\nend\nexit 3' },
  ] as const;

  it.concurrent.for(loops)('is read by the account\'s $shell', async ({ shell, text }, test) => {
    const { phone } = await launch(test, { shell });

    const run = await phone.runToEnd(text);

    test.expect(run).toMatchObject({ mode: 'supervised', output: '1\n2\n', ending: { code: 3 } });
  });

  it.concurrent.for(loops)('can have a terminal under $shell', async ({ shell, text }, test) => {
    const { phone } = await launch(test, { shell });

    const run = await phone.runToEnd(text, { needsTerminal: true });

    test.expect(run).toMatchObject({ output: '1\r\n2\r\n', ending: { code: 3 } });
  });

  it.concurrent('waits for a session under MaxSessions 2, where Cancel needs none', async (test) => {
    const { phone } = await launch(test, { config: ['MaxSessions 2'] });
    const first = await phone.startOnHost(waitForFile('never'));
    await phone.startOnHost(waitForFile('never'));
    const third = await phone.start('echo ok');
    await phone.until(third, run => run.wait?.kind === 'channel');

    await phone.runner.cancel([first]);

    test.expect(await phone.ended(third)).toMatchObject({ state: 'succeeded', output: 'ok\n' });
  });

  it.concurrent('runs on its connection when the home is read-only', async (test) => {
    const { server, phone } = await launch(test);
    await chmod(server.home, 0o555);

    const run = await phone.runToEnd('pwd; exit 7', { workingFolder: '/usr' });

    test.expect(run).toMatchObject({ mode: 'plain', output: '/usr\n', ending: { code: 7 } });
  });

  it.concurrent('is cancelled though it ignores TERM when the home is read-only', async (test) => {
    const { server, phone } = await launch(test);
    await chmod(server.home, 0o555);
    const runId = await phone.start('trap "" TERM; echo ready; sleep 60 | cat');
    await phone.untilShown(runId, 'ready');

    await phone.runner.cancel([runId]);

    test.expect((await phone.ended(runId)).ending).toEqual({ kind: 'cancelled', confirmed: true });
  });

  it.concurrent('can free a disk that is full', async (test) => {
    const { server, phone } = await launch(test, { diskBytes: 65_536 });
    await server.writeFile('huge.log', new Uint8Array(65_536));

    const run = await phone.runToEnd('rm huge.log && echo freed');

    test.expect(run).toMatchObject({ state: 'succeeded', output: 'freed\n' });
  });

  it.concurrent('keeps its exit code when its output fills the disk', async (test) => {
    const { phone } = await launch(test, { diskBytes: 65_536 });

    const run = await phone.runToEnd('seq 100000 && exit 7');

    test.expect(run).toMatchObject({ ending: { code: 7 }, diskFilled: true });
  });

  it.concurrent('is no success when a forced command exits with 0', async (test) => {
    const { phone } = await launch(test, { config: ['ForceCommand echo backups only'] });

    const run = await phone.runToEnd('echo ok');

    test.expect(run).toMatchObject({ ending: { kind: 'not-started' }, output: 'backups only\n' });
  });

  it.concurrent('does not hang on a forced command that reads its input', async (test) => {
    const { phone } = await launch(test, { config: ['ForceCommand cat >/dev/null'] });

    test.expect((await phone.runToEnd('echo ok')).ending).toMatchObject({ kind: 'not-started' });
  });

  it.concurrent('is no success when a login script exits before the command', async (test) => {
    const { server, phone } = await launch(test);
    await server.writeFile('.profile', 'exec sh\n');

    test.expect((await phone.runToEnd('echo ok')).ending).toMatchObject({ kind: 'not-started' });
  });

  it.concurrent('leaves out what the shell prints before the script starts', async (test) => {
    const { server, phone } = await launch(test);
    await server.writeFile('.bashrc', 'printf Welcome\n');

    test.expect((await phone.runToEnd('echo ok')).output).toBe('ok\n');
  });

  it.concurrent('goes straight to the server where there is no sh', async (test) => {
    const { server, phone } = await launch(test);
    await server.writeFile('.bashrc', 'PATH=/nowhere\n');

    const run = await phone.runToEnd('echo ok; exit 7');

    test.expect(run).toMatchObject({ mode: 'plain', output: 'ok\n', ending: { code: 7 } });
  });

  it.concurrent('fails at once at a sudo prompt, and points to a terminal', async (test) => {
    const { phone } = await launch(test, { sudo: 'with-password' });

    const run = await phone.runToEnd('sudo id -u');

    test.expect(seemsToWantTerminal(run, run.output)).toBe(true);
  });

  it.concurrent('takes the sudo password in a terminal', async (test) => {
    const { server, phone } = await launch(test, { sudo: 'with-password' });
    const runId = await phone.start('sudo id -un', { needsTerminal: true });
    await phone.until(runId, run => run.wait?.kind === 'answer');

    phone.runner.type(runId, `${server.password}\r`);

    test.expect((await phone.ended(runId)).output).toMatch(/password for [\w-]+: \s+root\s+$/);
  });

  it.concurrent('may still be running when Cancel cannot reach what root runs', async (test) => {
    const { server, phone } = await launch(test, { sudo: 'without-password' });
    const loop = `trap "" TERM; echo ready; HOME=${server.home}; ${waitForFile('never')}`;
    const runId = await phone.start(`sudo sh -c '${loop}'`);
    await phone.untilShown(runId, 'ready');

    await phone.runner.cancel([runId]);

    test.expect((await phone.ended(runId)).ending).toEqual({ kind: 'cancelled', confirmed: false });
  });
});
