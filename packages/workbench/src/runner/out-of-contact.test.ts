import { it } from 'vitest';
import { RunnerPhone, RUNS_FOLDER, waitForFile } from '../../../../test/runner';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { durationOf, statusOf } from './run-wording';

describeWith(['openssh'], 'a run that is out of contact', () => {
  const server = openSshForSuite();

  it.concurrent('stays running, and says since when', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('never'));

    phone.loseSignal();

    const run = await phone.until(runId, each => each.wait);
    t.expect(run.state).toBe('running');
    t.expect(statusOf(run).label).toMatch(/^Out of contact since .*\d\d:\d\d$/);
  });

  it.concurrent('is sent no more output until the phone has answered', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const burst = 'seq 9000; sleep 0.5';
    const runId = await phone.startOnHost(
      `${waitForFile('stalled')}; for n in $(seq 12); do ${burst}; done`,
    );
    phone.relay.goSilent();
    await server.writeFile('stalled', '');
    await t.expect.poll(() => server.exists(`${RUNS_FOLDER}/${runId}/drained`)).toBe(true);

    await phone.relay.restore();
    const { droppedBytes, output } = await phone.ended(runId);

    t.expect(phone.relay.traffic().down).toBeLessThan(0.9 * (droppedBytes + output.length));
  });

  it.concurrent('reattaches as soon as the network returns', async (t) => {
    const phone = await RunnerPhone.launch(t, server, { firstRetryMs: 3_600_000 });
    const runId = await phone.startOnHost(`${waitForFile('network')}; echo done`);
    phone.device.online.set(false);
    phone.relay.cut();
    await phone.until(runId, run => run.wait);
    await server.writeFile('network', '');

    phone.device.online.set(true);

    t.expect(await phone.ended(runId)).toMatchObject({ state: 'succeeded', output: 'done\n' });
  });

  it.concurrent('has its whole output and exit code after the app was closed', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.start(`echo before; ${waitForFile('closed')}; echo after; exit 7`);
    await phone.untilShown(runId, 'before');

    await phone.device.quit();
    await server.writeFile('closed', '');
    await phone.restart();

    t.expect(await phone.ended(runId))
      .toMatchObject({ ending: { code: 7 }, output: 'before\nafter\n' });
  });

  it.concurrent('is left alone while the app is opened in the background', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('background'));
    phone.device.foreground.set(false);

    await phone.restart();
    await server.writeFile('background', '');

    t.expect(phone.workbench.store.get(phone.workbench.connections.states).size).toBe(0);
    phone.device.foreground.set(true);
    t.expect((await phone.ended(runId)).state).toBe('succeeded');
  });

  it.concurrent('keeps a Cancel over a restart, and delivers it on reconnect', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('never'));
    phone.loseSignal();

    await phone.runner.cancel([runId]);
    await phone.restart();
    await phone.relay.restore();

    t.expect((await phone.ended(runId)).ending).toEqual({ kind: 'cancelled', confirmed: true });
  });

  it.concurrent('keeps its true outcome when a Cancel arrives too late', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('too-late'));
    phone.loseSignal();
    await phone.runner.cancel([runId]);

    await server.writeFile('too-late', '');
    await t.expect.poll(() => server.exists(`${RUNS_FOLDER}/${runId}/drained`)).toBe(true);
    await phone.relay.restore();

    t.expect((await phone.ended(runId)).state).toBe('succeeded');
  });

  it.concurrent('runs once when the link drops in the middle of its start', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    await phone.workbench.connections.connect(phone.hostId);
    phone.relay.cutAfter(4000, 'up');

    const { state } = await phone.runToEnd('echo ran >>start-count');

    t.expect([state, phone.relay.traffic().connections]).toEqual(['succeeded', 2]);
    t.expect(await server.readFile('start-count')).toBe('ran\n');
  });

  it.concurrent('is not started by a restart when its start never arrived', async (t) => {
    const phone = await RunnerPhone.launch(t, server, { firstRetryMs: 3_600_000 });
    await phone.workbench.connections.connect(phone.hostId);
    phone.relay.cutAfter(4000, 'up');
    const runId = await phone.start('touch unasked');
    await phone.until(runId, run => run.wait);

    await phone.restart();

    t.expect((await phone.ended(runId)).ending).toMatchObject({ kind: 'not-started' });
    t.expect(await server.exists('unasked')).toBe(false);
  });

  it.concurrent('is lost when the host no longer has its folder', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.start(`echo ready; ${waitForFile('never')}`);
    await phone.untilShown(runId, 'ready');
    phone.loseSignal();

    await server.remove(`${RUNS_FOLDER}/${runId}`);
    await phone.relay.restore();

    t.expect((await phone.ended(runId)).ending).toEqual({ kind: 'lost' });
  });

  it.concurrent('gives up its slot when the user stops watching', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('never'));
    phone.loseSignal();

    await phone.runner.stopWatching(runId);

    t.expect(phone.run(runId)).toMatchObject({ state: 'failed', ending: { kind: 'unknown' } });
    t.expect(phone.workbench.store.get(phone.runner.liveCount)).toBe(0);
  });

  it.concurrent('shows no duration when its end was never seen', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('never'));

    await phone.runner.stopWatching(runId);

    t.expect(durationOf(phone.run(runId)!)).toBeUndefined();
  });
});
