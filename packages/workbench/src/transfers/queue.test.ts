import { randomBytes } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { digestOf, MB, startRig } from '../../../../test/transfers/rig';
import { CONNECTION_LIMITS } from '../connections/limits';

describeWith(['openssh'], 'the queue', () => {
  const server = openSshForSuite();

  /** Downloads that stay where they are until the relay is restored. */
  async function startStalled(count) {
    const rig = await startRig(server);
    rig.relay.goSilent();
    const ids = [];
    for (let index = 0; index < count; index++) {
      await rig.host.writeFile(`${index}.txt`, 'hello');
      ids.push(await rig.startDownload([`${index}.txt`]));
    }
    return { rig, ids, states: () => ids.map(id => rig.shown(id).state) };
  }

  function pointHostElsewhere({ workbench: { library }, hostId }) {
    const edited = { ...library.get('host', hostId).data, port: server.port };
    return library.save('host', edited, { id: hostId });
  }

  it('runs three transfers of a host at once', async () => {
    const { states } = await startStalled(4);

    expect(states()).toEqual(['active', 'active', 'active', 'pending']);
  });

  it('runs a transfer that had to wait in its turn', async () => {
    const { rig, states } = await startStalled(4);

    await rig.relay.restore();

    await expect.poll(states).toEqual(['done', 'done', 'done', 'done']);
  });

  it('keeps the screen awake only while something moves', async () => {
    const { rig, ids } = await startStalled(1);
    expect(rig.device.keepAwake.tags.size).toBe(1);

    await rig.relay.restore();
    await rig.transfers.whenStopped(ids[0]);

    expect(rig.device.keepAwake.tags.size).toBe(0);
  });

  it('fails what is queued too when the link drops, and does not log in again', async () => {
    const { rig, states } = await startStalled(4);

    rig.relay.cut();
    await rig.relay.restore();

    await expect.poll(states).toEqual(['failed', 'failed', 'failed', 'failed']);
    expect(rig.relay.traffic().connections).toBe(1);
  });

  it('fails on a link that has gone silent, and can then be retried', async () => {
    const { rig, ids: [id] } = await startStalled(1);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    // A change of network makes the app probe the link.
    rig.device.online.set(false);
    await vi.advanceTimersByTimeAsync(2 * CONNECTION_LIMITS.probeMs);
    vi.useRealTimers();

    const { failure } = await rig.transfers.whenStopped(id);
    await rig.relay.restore();

    expect(failure).toContain('The connection was lost');
    expect((await rig.retry(id)).state).toBe('done');
  });

  it('resumes nothing by itself after a restart', async () => {
    const { rig, ids } = await startStalled(1);

    await rig.restartApp();

    expect(rig.shown(ids[0]).failure).toContain('Shellhaul was closed');
    expect(rig.workbench.store.get(rig.transfers.liveCount)).toBe(0);
  });

  it('shows progress and speed while a file moves', async () => {
    const rig = await startRig(server, { bytesPerSecond: MB / 5 });
    await rig.host.writeFile('dump.bin', randomBytes(8 * MB));

    const id = await rig.startDownload(['dump.bin']);

    await expect.poll(() => rig.shown(id).activity.bytesPerSecond).toBeGreaterThan(0);
    expect(rig.shown(id).totals.doneBytes).toBeGreaterThan(0);
  });

  it('pauses part-way, stays paused over a restart, and resumes', async () => {
    const onWrite = vi.fn();
    const quirk = real => ({ write: (...request) => real.write(...request).then(onWrite) });
    const rig = await startRig(server, { quirk });
    const bytes = randomBytes(4 * MB);
    await rig.phone.writeFile('dump.bin', bytes);
    const id = await rig.startUpload(['dump.bin']);
    onWrite.mockImplementationOnce(() => rig.transfers.pause(id));
    await rig.transfers.whenStopped(id);
    await rig.restartApp();
    expect(rig.shown(id).state).toBe('paused');

    await rig.retry(id);

    expect(digestOf(await rig.host.readBytes('dump.bin'))).toBe(digestOf(bytes));
  });

  it('resumes a transfer whose pause is still taking effect', async () => {
    const { rig, ids: [id] } = await startStalled(1);
    await rig.transfers.pause(id);

    const resuming = rig.retry(id);
    await rig.relay.restore();

    expect((await resuming).state).toBe('done');
  });

  it('leaves no part on the phone when a download is cancelled', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('dump.bin', randomBytes(MB));
    rig.relay.cutAfter(MB / 2, 'down');
    const { id } = await rig.download(['dump.bin']);

    await rig.transfers.cancel(id);

    expect(await rig.work.list()).toEqual([]);
    expect(await rig.downloads.exists('dump.bin')).toBe(false);
  });

  it('clears an upload that was cancelled offline from the host at the next login', async () => {
    const rig = await startRig(server);
    await rig.phone.writeFile('dump.bin', randomBytes(MB));
    rig.relay.cutAfter(MB / 2, 'up');
    const { id } = await rig.upload(['dump.bin']);
    await rig.transfers.cancel(id);
    await rig.transfers.clearFinished();
    await rig.restartApp();
    expect(await rig.host.list()).toHaveLength(1);

    await rig.workbench.connections.connect(rig.hostId);

    await expect.poll(() => rig.host.list()).toEqual([]);
  });

  it('clears an upload too that was cancelled on a silent link just before a restart', async () => {
    const onWrite = vi.fn();
    const quirk = real => ({ write: (...request) => real.write(...request).then(onWrite) });
    const rig = await startRig(server, { quirk });
    onWrite.mockImplementationOnce(rig.relay.goSilent);
    await rig.phone.writeFile('dump.bin', randomBytes(4 * MB));
    const id = await rig.startUpload(['dump.bin']);
    await expect.poll(() => rig.shown(id).totals.doneBytes).toBeGreaterThan(0);
    await rig.transfers.cancel(id);
    await rig.restartApp();
    await rig.relay.restore();

    await rig.workbench.connections.connect(rig.hostId);

    await expect.poll(() => rig.host.list()).toEqual([]);
  });

  it.each([
    ['running', 0],
    ['still queued', 3],
  ])('does not take a transfer that was %s to another machine', async (_state, place) => {
    const { rig, ids } = await startStalled(4);
    await pointHostElsewhere(rig);
    await rig.transfers.whenStopped(ids[place]);

    expect((await rig.retry(ids[place])).failure).toContain('meant for its earlier address');
  });

  it('does not verify against another machine', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('notes.txt', 'hello');
    const { id } = await rig.download(['notes.txt']);

    await pointHostElsewhere(rig);

    await expect(rig.transfers.verify(id)).rejects.toMatchObject({ kind: 'host-changed' });
  });

  it('clears only finished transfers from the list, for good', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('notes.txt', 'hello');
    await rig.download(['notes.txt']);
    const failed = await rig.download(['missing.txt']);

    await rig.transfers.clearFinished();
    await rig.restartApp();

    expect(rig.workbench.store.get(rig.transfers.all)).toMatchObject([{ id: failed.id }]);
  });

  it('tells which folders an upload changed', async () => {
    const rig = await startRig(server);
    const listener = vi.fn();
    rig.transfers.onUploaded(listener);
    await rig.phone.writeFile('site/index.html', 'hello');

    await rig.uploadFolder('site');

    expect(listener.mock.calls)
      .toEqual([[rig.hostId, rig.host.home], [rig.hostId, rig.host.path('site')]]);
  });
});
