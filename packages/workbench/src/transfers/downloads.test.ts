import { expect, it } from 'vitest';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { kernelFile } from '../../../../test/transfers/kernel-file';
import { neverAsked, startRig } from '../../../../test/transfers/rig';
import { DOWNLOADS, inside } from './device-files';

describeWith(['openssh'], 'where downloads go', () => {
  const server = openSshForSuite();

  async function retrieve(rig, name, maxBytes) {
    const path = rig.host.path(name);
    const id = await rig.transfers.retrieve({ hostId: rig.hostId, path, maxBytes });
    return rig.transfers.whenStopped(id);
  }

  it('saves to the picked folder, and keeps no copy', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('logs/app.log', 'line');
    rig.device.deviceFiles.willPick(rig.phone.home);

    await rig.downloadToPickedFolder(['logs']);

    expect(await rig.phone.readFile('logs/app.log')).toBe('line');
    expect(await rig.work.list()).toEqual([]);
    expect(await rig.downloads.exists('logs')).toBe(false);
  });

  it('keeps the file in app storage when no folder is granted', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('app.log', 'line');

    const transfer = await rig.downloadToPickedFolder(['app.log']);

    expect(transfer).toMatchObject({ state: 'done', wasRefused: true });
    expect(await rig.transfers.downloads.list(DOWNLOADS)).toMatchObject([{ name: 'app.log' }]);
  });

  it('keeps files in app storage, beside older ones, when the picked folder refuses', async () => {
    const rig = await startRig(server);
    await rig.downloads.writeFile('logs/app.log', 'older');
    rig.device.deviceFiles.willPick(rig.phone.home);
    const { id } = await rig.downloadToPickedFolder(['logs']);
    await rig.host.writeFile('logs/app.log', 'line');
    rig.device.deviceFiles.refusesPickedFolders = true;

    const transfer = await rig.retry(id);

    expect(transfer).toMatchObject({ state: 'done', wasRefused: true });
    expect(await rig.downloads.list('logs')).toEqual(['app (2).log', 'app.log']);
  });

  it('lets no name from the server lead out of the folder', async () => {
    const quirk = real => ({
      readdir: async (handle) => {
        const entries = await real.readdir(handle);
        return entries && entries.map(entry => ({ ...entry, name: '../escaped' }));
      },
    });
    const rig = await startRig(server, { quirk });
    await rig.host.writeFile('logs/app.log', 'line');
    await rig.host.writeFile('escaped', 'outside');

    const transfer = await rig.download(['logs']);

    expect(transfer.totals).toMatchObject({ files: 0, skipped: 1 });
    expect(await rig.downloads.list()).toEqual(['logs']);
  });

  it('verifies the files as they are in Downloads now', async () => {
    const rig = await startRig(server);
    await Promise.all(['a', 'b', 'c'].map(name => rig.host.writeFile(name, 'same')));
    const { id } = await rig.download(['a', 'b', 'c']);
    await rig.downloads.writeFile('a', 'sane');
    await rig.downloads.remove('b');

    await rig.transfers.verify(id);

    const entries = await rig.transfers.entries(id);
    expect(entries.map(entry => entry.verdict)).toEqual(['different', 'unchecked', 'same']);
  });

  it('verifies the part that was taken of a log that has grown since', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('app.log', 'first\n');
    const { id } = await rig.download(['app.log']);
    await rig.host.writeFile('app.log', 'first\nsecond\n');

    await rig.transfers.verify(id);

    expect(rig.shown(id).verdicts).toMatchObject({ same: 1 });
  });

  it('verifies a file in a picked folder that is out of reach by now', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('app.log', 'line');
    rig.device.deviceFiles.willPick(rig.phone.home);
    const { id } = await rig.downloadToPickedFolder(['app.log']);
    rig.device.deviceFiles.refusesPickedFolders = true;

    await rig.transfers.verify(id);

    expect(rig.shown(id).verdicts).toMatchObject({ same: 1 });
  });

  it('says what to do when Downloads cannot be read', async () => {
    const rig = await startRig(server);
    await rig.downloads.writeFile('logs', 'not a folder');

    await expect(rig.transfers.downloads.list(inside(DOWNLOADS, 'logs')))
      .rejects
      .toThrow('could not read the folder');
  });

  it('shares a kept file after a restart', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('app.log', 'line');
    const { id } = await rig.download(['app.log']);
    await rig.restartApp();

    await rig.transfers.downloads.share(rig.shown(id).keptFile);

    expect(rig.device.deviceFiles.shared).toEqual([rig.downloads.path('app.log')]);
  });

  it('copies a kept folder to one that is picked later', async () => {
    const rig = await startRig(server);
    await rig.downloads.writeFile('logs/2026/app.log', 'line');
    rig.device.deviceFiles.willPick(rig.phone.home);

    await rig.transfers.downloads.saveToFolder(inside(DOWNLOADS, 'logs'), neverAsked);

    expect(await rig.phone.readFile('logs/2026/app.log')).toBe('line');
  });

  it('retrieves an artifact beside the one from the last run', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('out.tgz', '12345');
    await rig.downloads.writeFile('out.tgz', 'older');

    await retrieve(rig, 'out.tgz', 5);

    expect(await rig.downloads.readFile('out (2).tgz')).toBe('12345');
  });

  it('refuses an artifact that is over its limit', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('out.tgz', '123456');

    expect((await retrieve(rig, 'out.tgz', 5)).failure).toBe('out.tgz is over the limit of 5 B.');
  });

  it('stops at the limit in a file that reports no size', async () => {
    await server.writeFile('version', '123456');
    const rig = await startRig(server, { quirk: kernelFile(server.path('version'), 0) });

    expect((await retrieve(rig, 'version', 5)).failure).toContain('over the limit');
  });
});
