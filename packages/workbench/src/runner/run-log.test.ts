import { describe, expect, it, vi } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { runRequest } from '../../../../test/runner';
import { hostData } from '../../../../test/samples';
import { filterRuns } from './run-filter';
import { MAX_HISTORY_RUNS } from './run-limits';

/** In the background nothing starts, so no server is needed. */
async function launchInBackground() {
  const { device, workbench } = await launchOnNewDevice();
  device.foreground.set(false);
  const hostId = await workbench.library.save('host', hostData());
  const runs = () => workbench.store.get(workbench.runner.all);
  return { device, store: workbench.store, runner: workbench.runner, hostId, runs };
}

describe('run history', () => {
  it('drops its oldest finished run when it is full, and never a live one', async () => {
    const { runner, hostId, runs } = await launchInBackground();
    await runner.start(runRequest([hostId], 'oldest, and live'));
    await runner.start(runRequest([hostId], 'finished'));
    await runner.cancel([runs()[1]!.id]);

    const hostIds = Array.from<string>({ length: MAX_HISTORY_RUNS }).fill(hostId);
    await runner.start(runRequest(hostIds, 'newer'));

    expect(runs().slice(0, 2).map(run => run.commandText)).toEqual(['oldest, and live', 'newer']);
  });

  it('changes as seldom to cancel a hundred queued runs as to cancel one', async () => {
    const { store, runner, hostId, runs } = await launchInBackground();
    await runner.start(runRequest(Array.from<string>({ length: 101 }).fill(hostId), 'uptime'));
    const [first, ...others] = runs().map(run => run.id);
    const onChange = vi.fn();
    store.sub(runner.all, onChange);
    await runner.cancel([first]);
    const changesForOne = onChange.mock.calls.length;

    await runner.cancel(others);

    expect(onChange).toHaveBeenCalledTimes(2 * changesForOne);
  });

  it('has no deleted run after a restart', async () => {
    const { device, runner, hostId, runs } = await launchInBackground();
    await runner.start(runRequest([hostId], 'uptime'));
    const runIds = runs().map(run => run.id);
    await runner.cancel(runIds);

    await runner.delete(runIds);

    const restarted = await device.launch();
    expect(restarted.store.get(restarted.runner.all)).toEqual([]);
  });

  it('gains nothing from a request in which one host is gone', async () => {
    const { runner, hostId, runs } = await launchInBackground();

    const starting = runner.start(runRequest([hostId, 'deleted'], 'uptime'));

    await expect(starting).rejects.toMatchObject({ kind: 'host-missing' });
    expect(runs()).toEqual([]);
  });

  it('is narrowed by state and by words together', async () => {
    const { runner, hostId, runs } = await launchInBackground();
    for (const text of ['df -h', 'df -i', 'uptime']) {
      await runner.start(runRequest([hostId], text));
    }
    await runner.cancel(runs().slice(1).map(run => run.id));

    expect(filterRuns(runs(), 'cancelled', 'WEB df')).toMatchObject([{ commandText: 'df -i' }]);
  });
});
