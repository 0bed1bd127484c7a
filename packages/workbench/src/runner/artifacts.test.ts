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

  it.concurrent('is available, with its size, after the run that made it', async (t) => {
    const phone = await RunnerPhone.launch(t, server);

    const { artifact } = await runAndLook(phone, 'echo data >made', { artifactPath: '~/made' });

    t.expect(artifact).toMatchObject(
      { state: 'available', path: server.path('made'), size: 5, olderThanRun: false },
    );
  });

  it.concurrent('is looked for from the working folder', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    await server.mkdir('app');
    const options = { artifactPath: 'out', workingFolder: 'app' };

    const { artifact } = await runAndLook(phone, 'touch out', options);

    t.expect(artifact).toMatchObject({ state: 'available', path: server.path('app/out') });
  });

  it.concurrent('is missing when the command makes no file', async (t) => {
    const phone = await RunnerPhone.launch(t, server);

    const { artifact } = await runAndLook(phone, 'true', { artifactPath: 'unmade' });

    t.expect(artifact.state).toBe('missing');
  });

  it.concurrent('is missing when its path is a folder', async (t) => {
    const phone = await RunnerPhone.launch(t, server);

    const { artifact } = await runAndLook(phone, 'mkdir built', { artifactPath: 'built' });

    t.expect(artifact).toMatchObject({ reason: 'That is a folder, not a file.' });
  });

  it.concurrent('is flagged when it is older than the run', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    await server.writeFile('stale', 'old');
    await utimes(server.path('stale'), 1000, 1000);

    const { artifact } = await runAndLook(phone, 'true', { artifactPath: 'stale' });

    t.expect(artifact).toMatchObject({ state: 'available', olderThanRun: true });
  });

  it.concurrent('is looked for on reconnect when the link drops as the run ends', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const { connections, store } = phone.workbench;
    const runId = await phone.start('touch late', { artifactPath: 'late' });
    await phone.until(runId, run => run.ending);
    phone.relay.cut();
    await t.expect.poll(() => store.get(connections.state(phone.hostId)).kind).toBe('lost');

    await connections.connect(phone.hostId);

    await t.expect.poll(() => phone.run(runId)?.artifact.state).toBe('available');
  });

  it.concurrent('is retrieved through the transfer queue, and only when asked', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const { store, transfers } = phone.workbench;
    const { id } = await runAndLook(phone, 'echo data >wanted', { artifactPath: 'wanted' });
    t.expect(store.get(transfers.all)).toEqual([]);

    await phone.runner.artifacts.retrieve(id);

    await phone.until(id, run => run.artifact.state === 'retrieved');
    t.expect(store.get(transfers.all)).toMatchObject([{ state: 'done' }]);
  });

  it.concurrent('is not retrieved once it has grown past 500 MB', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const { store, transfers } = phone.workbench;
    const { id } = await runAndLook(phone, 'touch growing', { artifactPath: 'growing' });
    await truncate(server.path('growing'), MAX_ARTIFACT_BYTES + 1);

    await phone.runner.artifacts.retrieve(id);

    await t.expect.poll(() => store.get(transfers.all)[0]?.failure).toContain('500 MB');
    t.expect(phone.run(id)?.artifact.state).toBe('available');
  });
});
