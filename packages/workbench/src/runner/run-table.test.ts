import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { deviceAtVersion } from '../../../../test/device/older-database';
import { runRequest, untilRun } from '../../../../test/runner';
import { hostData } from '../../../../test/samples';

const COMMAND = 'mysql -phunter2 -e "select \'é\'"\n';

function runsOf({ runner, store }) {
  return store.get(runner.all);
}

function databaseText({ databasePath }) {
  return readFileSync(databasePath, 'latin1') + readFileSync(`${databasePath}-wal`, 'latin1');
}

/** In the background nothing starts, so no server is needed. */
async function phoneWithQueuedRun() {
  const { device, workbench } = await launchOnNewDevice();
  device.foreground.set(false);
  const request = runRequest([await workbench.library.save('host', hostData())], COMMAND);
  request.source.title = 'Log in with hunter2';
  const { runId } = await workbench.runner.start(request);
  return { device, workbench, runId, source: request.source };
}

describe('a run\'s command', () => {
  it('is not readable in the database', async () => {
    const { device, workbench, runId } = await phoneWithQueuedRun();

    await workbench.runner.cancel([runId]);

    expect(databaseText(device)).not.toContain('hunter2');
  });

  it('is there after a restart', async () => {
    const { device, source } = await phoneWithQueuedRun();
    await device.quit();
    device.foreground.set(true);

    const workbench = await device.launch();

    await expect.poll(() => runsOf(workbench)).toMatchObject([{ commandText: COMMAND, source }]);
  });

  it('is not unsealed by a launch in the background', async () => {
    const { device } = await phoneWithQueuedRun();
    const read = vi.spyOn(device.secureStore, 'get');

    await device.launch();

    expect(read).not.toHaveBeenCalled();
  });

  it('is unsealed when an app launched in the background comes to the screen', async () => {
    const { device } = await phoneWithQueuedRun();
    const workbench = await device.launch();

    device.foreground.set(true);

    await expect.poll(() => runsOf(workbench)).toMatchObject([{ commandText: COMMAND }]);
  });

  it('is unsealed later if the secure store refuses at first', async () => {
    const { device } = await phoneWithQueuedRun();
    await device.quit();
    device.foreground.set(true);
    device.secureStore.locked = true;
    const workbench = await device.launch();

    device.secureStore.locked = false;
    device.foreground.set(false);
    device.foreground.set(true);

    await expect.poll(() => runsOf(workbench)).toMatchObject([{ commandText: COMMAND }]);
  });

  it('does not start on a phone that was restored without its secure store', async () => {
    const { device, runId } = await phoneWithQueuedRun();
    await device.quit();
    device.secureStore.items.clear();
    device.foreground.set(true);
    const restored = await device.launch();

    await restored.runner.resume([runId]);

    const { ending } = await untilRun(restored, runId, run => run.ending);
    expect(ending.message).toContain('queued on another phone');
  });
});

describe('a run that version 7 stored as plain text', () => {
  const run = {
    id: 'run',
    hostId: 'host',
    hostLabel: 'db',
    source: { title: 'Query', body: COMMAND, options: { workingFolder: '/srv' } },
    commandText: COMMAND,
    holdsSecret: false,
    options: { workingFolder: '/srv' },
    state: 'succeeded',
    cancelRequested: false,
    createdAt: 1,
    ending: { kind: 'exit', code: 0 },
    artifact: { state: 'none' },
  };

  function olderPhone() {
    return deviceAtVersion(7, async (database) => {
      const deleted = { ...run, id: 'deleted', commandText: COMMAND.repeat(1000) };
      for (const each of [run, deleted]) {
        const row = [each.id, JSON.stringify(each)];
        await database.run('INSERT INTO runs (id, data) VALUES (?, ?)', row);
      }
      await database.run('DELETE FROM runs WHERE id = ?', [deleted.id]);
    });
  }

  it('opens whole, before and after it is sealed', async () => {
    const device = await olderPhone();

    const updated = await device.launch();
    await expect.poll(() => runsOf(updated)).toMatchObject([run]);

    const restarted = await device.launch();
    await expect.poll(() => runsOf(restarted)).toMatchObject([run]);
  });

  it('is no longer readable in the database, its free pages included', async () => {
    const device = await olderPhone();

    await device.launch();

    await expect.poll(() => databaseText(device)).not.toContain('hunter2');
  });
});
