import { randomBytes } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { addHost, moveHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { RunnerPhone, runRequest, waitForFile } from '../../../../test/runner';
import { hostData } from '../../../../test/samples';
import { openSshForSuite, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { answering, MB, startRig } from '../../../../test/transfers/rig';
import { destinationOf, findMove } from './destination';

describe('a move', () => {
  async function hostBehindBastion() {
    const { workbench } = await launchOnNewDevice();
    const { library } = workbench;
    const jumpHostId = await library.save('host', hostData({ hostname: 'fe80::1', port: 2200 }));
    const data = hostData({ label: 'db', hostname: 'db.test', port: 22, jumpHostId });
    const hostId = await library.save('host', data);
    return { library, jumpHostId, hostId, data, destination: destinationOf(library, hostId) };
  }

  it('names both ways to the host, with its jump host', async () => {
    const { library, jumpHostId, destination } = await hostBehindBastion();

    await moveHost({ library }, jumpHostId, 2201);

    expect(findMove(library, destination).message).toBe(
      'db was changed from deploy@db.test through deploy@[fe80::1]:2200 '
      + 'to deploy@db.test through deploy@[fe80::1]:2201.',
    );
  });

  it('is not made by a new label, or by capitals in the hostname', async () => {
    const { library, hostId, data, destination } = await hostBehindBastion();

    await library.save('host', { ...data, label: 'renamed', hostname: 'DB.test' }, { id: hostId });

    expect(findMove(library, destination)).toBeUndefined();
  });
});

describeWith(['openssh'], 'work whose host has moved', () => {
  const server = openSshForSuite();

  async function movedHost() {
    const { workbench } = await launchOnNewDevice();
    const hostId = await addHost(workbench, server);
    const destination = destinationOf(workbench.library, hostId);
    const other = await relayForTest(server);
    await moveHost(workbench, hostId, other.port);
    return { workbench, destination, other };
  }

  async function redirectMidway(rig, id) {
    await expect.poll(() => rig.shown(id).totals.doneBytes).toBeGreaterThan(0);
    const route = await moveHost(rig.workbench, rig.hostId, server.port);
    await rig.transfers.whenStopped(id);
    await rig.transfers.redirect(id, route);
  }

  it.each(['connect', 'connectToFinish', 'connectQuietly'])('gets no login by %s', async (way) => {
    const { workbench, destination, other } = await movedHost();

    const connecting = workbench.connections[way](destination);

    await expect(connecting).rejects.toMatchObject({ kind: 'host-changed' });
    expect(other.traffic().connections).toBe(0);
  });

  it('connects again once the edit is undone', async () => {
    const { workbench, destination } = await movedHost();

    await moveHost(workbench, destination.hostId, server.port);

    const { route } = await workbench.connections.connect(destination);
    expect(route).toBe(destination.route);
  });

  it('asks nothing about the other machine\'s files when it moved during the picker', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('notes.txt', 'theirs');
    await rig.phone.writeFile('notes.txt', 'mine');
    const { deviceFiles } = rig.device;
    const pickFiles = deviceFiles.pickFiles.bind(deviceFiles);
    deviceFiles.pickFiles = async (folder) => {
      await moveHost(rig.workbench, rig.hostId, server.port);
      return pickFiles(folder);
    };

    await expect(rig.upload(['notes.txt'])).rejects.toMatchObject({ kind: 'host-changed' });
  });

  it('finishes a transfer at the new address when the user says so', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('notes.txt', 'hello');
    rig.relay.goSilent();
    const id = await rig.startDownload(['notes.txt']);
    const route = await moveHost(rig.workbench, rig.hostId, server.port);
    await rig.transfers.whenStopped(id);

    await rig.transfers.redirect(id, route);
    await rig.retry(id);

    expect(await rig.downloads.readFile('notes.txt')).toBe('hello');
  });

  it('overwrites no file at the new address on an answer about the earlier one', async () => {
    const rig = await startRig(server, { bytesPerSecond: MB });
    await rig.host.writeFile('dump.bin', 'asked about');
    await rig.phone.writeFile('dump.bin', randomBytes(4 * MB));
    const id = await rig.startUpload(['dump.bin'], answering('overwrite'));
    await redirectMidway(rig, id);

    await rig.retry(id);

    expect((await rig.host.readFile('dump.bin')).slice(0, 20)).toBe('asked about');
  });

  it('joins no download from two files that are alike in size and time', async () => {
    const rig = await startRig(server, { bytesPerSecond: MB });
    async function fillWith(letter) {
      await rig.host.writeFile('disk.img', letter.repeat(4 * MB));
      await utimes(rig.host.path('disk.img'), 1, 1);
    }
    await fillWith('a');
    const id = await rig.startDownload(['disk.img']);
    await redirectMidway(rig, id);
    await fillWith('b');

    await rig.retry(id);

    expect(new Set(await rig.downloads.readFile('disk.img'))).toEqual(new Set('b'));
  });

  it('clears what a cancelled upload left only on its own machine', async () => {
    const rig = await startRig(server, { bytesPerSecond: MB });
    const { workbench, hostId } = rig;
    await rig.phone.writeFile('dump.bin', randomBytes(4 * MB));
    const id = await rig.startUpload(['dump.bin']);
    await expect.poll(() => rig.shown(id).totals.doneBytes).toBeGreaterThan(0);
    await moveHost(workbench, hostId, server.port);
    await rig.transfers.whenStopped(id);
    await rig.transfers.cancel(id);

    await rig.download(['missing.txt']);
    expect(await rig.host.list()).toHaveLength(1);

    await moveHost(workbench, hostId, rig.relay.port);
    await workbench.connections.connect(hostId);
    await expect.poll(() => rig.host.list()).toEqual([]);
  });

  it('tells again what a first run leaves on the host', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    await phone.runToEnd('true');

    await moveHost(phone.workbench, phone.hostId, server.port);

    expect(phone.runner.notesBefore(runRequest([phone.hostId], 'true')))
      .toMatchObject([{ kind: 'first-run' }]);
  });

  it('tells a run that is under way why it is out of contact', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(waitForFile('told'));
    t.onTestFinished(() => server.writeFile('told', ''));

    await moveHost(phone.workbench, phone.hostId, server.port);

    await expect.poll(() => phone.run(runId).wait?.message).toContain('web-1 was changed from');
  });

  it('finds a run again at the new address when the user says so', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.startOnHost(`${waitForFile('found')}; echo done`);
    const route = await moveHost(phone.workbench, phone.hostId, server.port);
    await server.writeFile('found', '');

    await phone.runner.redirect(runId, route);
    await phone.workbench.connections.connect(phone.hostId);

    expect(await phone.ended(runId)).toMatchObject({ state: 'succeeded', output: 'done\n' });
  });

  it('retrieves no artifact from the other machine', async (t) => {
    const phone = await RunnerPhone.launch(t, server);
    const runId = await phone.start('touch dump', { artifactPath: 'dump' });
    await phone.until(runId, run => run.artifact.state === 'available');

    await moveHost(phone.workbench, phone.hostId, server.port);

    await expect(phone.runner.artifacts.retrieve(runId))
      .rejects
      .toMatchObject({ kind: 'host-changed' });
  });
});
