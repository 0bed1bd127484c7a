import type { RunOptions } from '@shellhaul/model/saved-command';
import { truncate, utimes } from 'node:fs/promises';
import { it } from 'vitest';
import { RunnerPhone } from '../../../../test/runner';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { MAX_ARTIFACT_BYTES } from './run-limits';

async function runAndLook(phone: RunnerPhone, text: string, options: RunOptions) {
  return phone.until(await phone.start(text, options), run => run.artifact.state !== 'none');
}

describeWith(['openssh'], 'an artifact', () => {
  const server = openSshForSuite();

  it.concurrent('is available, with its size, after the run that made it', async (test) => {
    const phone = await RunnerPhone.launch(test, server);

    const { artifact } = await runAndLook(phone, 'echo data >made', { artifactPath: '~/made' });

    test.expect(artifact).toMatchObject(
      { state: 'available', path: server.path('made'), size: 5, olderThanRun: false },
    );
  });

  it.concurrent('is looked for from the working folder', async (test) => {
    const phone = await RunnerPhone.launch(test, server);
    await server.mkdir('app');
    const options = { artifactPath: 'out', workingFolder: 'app' };

    const { artifact } = await runAndLook(phone, 'touch out', options);

    test.expect(artifact).toMatchObject({ state: 'available', path: server.path('app/out') });
  });

  it.concurrent('is missing when the command makes no file', async (test) => {
    const phone = await RunnerPhone.launch(test, server);

    const { artifact } = await runAndLook(phone, 'true', { artifactPath: 'unmade' });

    test.expect(artifact.state).toBe('missing');
  });

  it.concurrent('is missing when its path is a folder', async (test) => {
    const phone = await RunnerPhone.launch(test, server);

    const { artifact } = await runAndLook(phone, 'mkdir built', { artifactPath: 'built' });

    test.expect(artifact).toMatchObject({ reason: 'That is a folder, not a file.' });
  });

  it.concurrent('is flagged when it is older than the run', async (test) => {
    const phone = await RunnerPhone.launch(test, server);
    await server.writeFile('stale', 'old');
    await utimes(server.path('stale'), 1000, 1000);

    const { artifact } = await runAndLook(phone, 'true', { artifactPath: 'stale' });

    test.expect(artifact).toMatchObject({ state: 'available', olderThanRun: true });
  });

  it.concurrent('is looked for on reconnect when the link drops as the run ends', async (test) => {
    const phone = await RunnerPhone.launch(test, server);
    const { connections, store } = phone.workbench;
    const runId = await phone.start('touch late', { artifactPath: 'late' });
    await phone.until(runId, run => run.ending);
    phone.relay.cut();
    await test.expect.poll(() => store.get(connections.state(phone.hostId)).kind).toBe('lost');

    await connections.connect(phone.hostId);

    await test.expect.poll(() => phone.run(runId)?.artifact.state).toBe('available');
  });

  it.concurrent('is retrieved through the transfer queue, and only when asked', async (test) => {
    const phone = await RunnerPhone.launch(test, server);
    const { store, transfers } = phone.workbench;
    const { id } = await runAndLook(phone, 'echo data >wanted', { artifactPath: 'wanted' });
    test.expect(store.get(transfers.all)).toEqual([]);

    await phone.runner.artifacts.retrieve(id);

    await phone.until(id, run => run.artifact.state === 'retrieved');
    test.expect(store.get(transfers.all)).toMatchObject([{ state: 'done' }]);
  });

  it.concurrent('is not retrieved once it has grown past 500 MB', async (test) => {
    const phone = await RunnerPhone.launch(test, server);
    const { store, transfers } = phone.workbench;
    const { id } = await runAndLook(phone, 'touch growing', { artifactPath: 'growing' });
    await truncate(server.path('growing'), MAX_ARTIFACT_BYTES + 1);

    await phone.runner.artifacts.retrieve(id);

    await test.expect.poll(() => store.get(transfers.all)[0]?.failure).toContain('500 MB');
    test.expect(phone.run(id)?.artifact.state).toBe('available');
  });
});
