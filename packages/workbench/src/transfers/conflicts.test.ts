import { randomBytes } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { answering, MB, startRig } from '../../../../test/transfers/rig';

describeWith(['openssh'], 'a taken name', () => {
  const server = openSshForSuite();

  async function rigWithTaken(...names) {
    const rig = await startRig(server);
    for (const name of names) {
      await rig.host.writeFile(name, 'old');
      await rig.phone.writeFile(name, 'newer');
    }
    return rig;
  }

  it('shows both files in the question', async () => {
    const rig = await rigWithTaken('a.txt');
    const ask = vi.fn(async () => null);

    await rig.startUpload(['a.txt'], ask);

    expect(ask.mock.calls).toMatchObject([
      [{ name: 'a.txt', existing: { size: 3 }, incoming: { size: 5 }, canOverwrite: true }],
    ]);
  });

  it('starts nothing on Cancel, and drops the copies of the picked files', async () => {
    const rig = await rigWithTaken('a.txt');
    await rig.phone.writeFile('free.txt', 'free');

    const id = await rig.startUpload(['free.txt', 'a.txt'], async () => null);

    expect(id).toBeNull();
    expect(await rig.host.list()).toEqual(['a.txt']);
    expect(await rig.work.list()).toEqual([]);
  });

  it('takes the next free number on Keep both', async () => {
    const rig = await rigWithTaken('site.tar.gz', 'site (2).tar.gz');

    await rig.upload(['site.tar.gz'], answering('keep-both'));

    expect(await rig.host.readFile('site.tar.gz')).toBe('old');
    expect(await rig.host.readFile('site (3).tar.gz')).toBe('newer');
  });

  it('asks about each name, until an answer is for all', async () => {
    const rig = await rigWithTaken('a', 'b', 'c');
    const ask = vi.fn()
      .mockResolvedValueOnce({ choice: 'skip' })
      .mockResolvedValueOnce({ choice: 'overwrite', forAll: true });

    await rig.upload(['a', 'b', 'c'], ask);

    expect(ask.mock.calls.map(([conflict]) => conflict.remaining)).toEqual([2, 1]);
    expect(await Promise.all(['a', 'b', 'c'].map(rig.host.readFile)))
      .toEqual(['old', 'newer', 'newer']);
  });

  it('asks again, even after Overwrite for all, where a file meets a folder', async () => {
    const rig = await rigWithTaken('a');
    await rig.phone.writeFile('logs', 'a file');
    await rig.host.writeFile('logs/app.log', 'precious');
    const ask = vi.fn()
      .mockResolvedValueOnce({ choice: 'overwrite', forAll: true })
      .mockResolvedValueOnce({ choice: 'skip' });

    await rig.upload(['a', 'logs'], ask);

    expect(ask.mock.lastCall[0]).toMatchObject({ name: 'logs', canOverwrite: false });
  });

  it('merges a folder on Overwrite, and keeps what only the host has', async () => {
    const rig = await rigWithTaken('site/index.html');
    await rig.host.writeFile('site/.env', 'precious');

    await rig.uploadFolder('site', answering('overwrite'));

    expect(await rig.host.readFile('site/index.html')).toBe('newer');
    expect(await rig.host.readFile('site/.env')).toBe('precious');
  });

  it('keeps two picked files of one name apart', async () => {
    const rig = await startRig(server);
    await rig.phone.writeFile('may/report.csv', 'may');
    await rig.phone.writeFile('june/report.csv', 'june');

    await rig.upload(['may/report.csv', 'june/report.csv']);

    expect(await rig.host.list()).toEqual(['report (2).csv', 'report.csv']);
  });

  it('spares a file that appears during an upload, and asks about it on Retry', async () => {
    const rig = await startRig(server);
    await rig.phone.writeFile('dump.bin', randomBytes(MB));
    rig.relay.cutAfter(MB / 2, 'up');
    const { id } = await rig.upload(['dump.bin']);
    await rig.host.writeFile('dump.bin', 'theirs');

    const refused = await rig.retry(id);
    await rig.retry(id, answering('keep-both'));

    expect(refused.failure).toContain('already exists');
    expect(await rig.host.readFile('dump.bin')).toBe('theirs');
    expect(await rig.host.list()).toEqual(['dump (2).bin', 'dump.bin']);
  });

  it('spares a file that appears on the phone during a download', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('dump.bin', randomBytes(MB));
    rig.relay.cutAfter(MB / 2, 'down');
    const { id } = await rig.download(['dump.bin']);
    await rig.downloads.writeFile('dump.bin', 'mine');

    const refused = await rig.retry(id);

    expect(refused.failure).toContain('already exists on this phone');
    expect(await rig.downloads.readFile('dump.bin')).toBe('mine');
  });

  it('gives a name to only one of two downloads that finish together', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('may/report.csv', 'may');
    await rig.host.writeFile('june/report.csv', 'june');

    const both = await Promise.all([
      rig.download(['may/report.csv']),
      rig.download(['june/report.csv']),
    ]);

    expect(both.map(transfer => transfer.state).toSorted()).toEqual(['done', 'failed']);
  });

  it('replaces a file in a picked folder on Overwrite', async () => {
    const rig = await rigWithTaken('a.txt');
    rig.device.deviceFiles.willPick(rig.phone.home);

    await rig.downloadToPickedFolder(['a.txt'], answering('overwrite'));

    expect(await rig.phone.readFile('a.txt')).toBe(await rig.host.readFile('a.txt'));
  });
});
