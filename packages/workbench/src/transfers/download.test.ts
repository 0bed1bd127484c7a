import { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFileSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { onOpenSshAndDropbear } from '../../../../test/server-fixtures';
import { kernelFile } from '../../../../test/transfers/kernel-file';
import { digestOf, MB, startRig } from '../../../../test/transfers/rig';

/** A quirk that runs `change` once, when the first bytes have been read. */
function afterFirstRead(change) {
  const pending = [change];
  return real => ({
    read: async (...request) => {
      const bytes = await real.read(...request);
      pending.pop()?.();
      return bytes;
    },
  });
}

function rewrite(path, bytes) {
  writeFileSync(path, bytes, { flag: 'r+' });
  utimesSync(path, 1000, 1000);
}

onOpenSshAndDropbear('downloading', (server) => {
  it('brings a large file byte for byte', async () => {
    const rig = await startRig(server);
    const bytes = randomBytes(3 * MB + 1);
    await rig.host.writeFile('dump.bin', bytes);

    const transfer = await rig.download(['dump.bin']);

    expect(transfer).toMatchObject({ state: 'done', totals: { doneBytes: bytes.length } });
    expect(digestOf(await rig.downloads.readBytes('dump.bin'))).toBe(digestOf(bytes));
  });

  it('brings a whole folder, with its empty files and folders', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('site/css/main.css', 'body {}');
    await rig.host.writeFile('site/.keep', '');
    await rig.host.mkdir('site/cache');

    await rig.download(['site']);

    expect(await rig.downloads.list('site')).toEqual(['.keep', 'cache', 'css']);
    expect(await rig.downloads.readFile('site/css/main.css')).toBe('body {}');
  });

  it('brings a link to a file as that file', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('available/shop.conf', 'listen 80;');
    await rig.host.symlink('../available/shop.conf', 'enabled/shop.conf');

    await rig.download(['enabled']);

    expect(await rig.downloads.readFile('enabled/shop.conf')).toBe('listen 80;');
  });

  it('skips and lists what a phone cannot hold', async () => {
    const rig = await startRig(server);
    await rig.host.symlink('.', 'run/loop');
    await rig.host.symlink('nowhere', 'run/dangling');
    execFileSync('mkfifo', [rig.host.path('run/pipe')]);

    const { id, state } = await rig.download(['run']);

    const skipped = (await rig.transfers.entries(id)).filter(entry => entry.state === 'skipped');
    expect(state).toBe('done');
    expect(Object.fromEntries(skipped.map(each => [each.label, each.problem.message]))).toEqual({
      'run/loop': 'It is a link to a folder.',
      'run/dangling': expect.stringContaining('leads nowhere'),
      'run/pipe': 'It is a named pipe (FIFO).',
    });
  });

  it('refuses a FIFO without blocking the files beside it', async () => {
    const rig = await startRig(server);
    execFileSync('mkfifo', [rig.host.path('pipe')]);
    await rig.host.writeFile('notes.txt', 'hello');

    const transfer = await rig.download(['pipe', 'notes.txt']);

    expect(transfer.failure).toContain('is a named pipe (FIFO), not a regular file');
    expect(await rig.downloads.list()).toEqual(['notes.txt']);
  });

  it('keeps apart names that a phone would refuse or confuse', async () => {
    const rig = await startRig(server);
    const names = ['Makefile', 'makefile', 'a:b', 'a?b', '..\\up', 'two\nlines', '-[x] 🫖'];
    for (const name of names) {
      await rig.host.writeFile(`odd/${name}`, name);
    }

    await rig.download(['odd']);

    const saved = await rig.downloads.list('odd');
    const contents = await Promise.all(saved.map(name => rig.downloads.readFile(`odd/${name}`)));
    expect(contents.toSorted()).toEqual(names.toSorted());
    expect(saved.map(name => name.toLowerCase()).toSorted()).toEqual(
      ['-[x] 🫖', '.._up', 'a_b', 'a_b (2)', 'makefile', 'makefile (2)', 'two_lines'],
    );
  });

  it('is not done while a name that is not UTF-8 is left behind', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('old/plain.txt', 'plain');
    writeFileSync(Buffer.from(`${rig.host.path('old')}/caf\xE9`, 'latin1'), 'latin');

    const { id } = await rig.download(['old']);

    expect(await rig.retry(id)).toMatchObject({
      state: 'failed',
      failure: expect.stringContaining('is not UTF-8'),
      totals: { doneFiles: 1, failed: 1 },
    });
  });

  it('reads a file in /proc to its end, though it reports no size', async () => {
    await server.writeFile('version', 'Linux');
    const rig = await startRig(server, { quirk: kernelFile(server.path('version'), 0) });

    await rig.download(['version']);

    expect(await rig.downloads.readFile('version')).toBe('Linux');
  });

  it('reads a file in /sys, though it holds less than it reports', async () => {
    await server.writeFile('mtu', '1500');
    const rig = await startRig(server, { quirk: kernelFile(server.path('mtu'), 4096) });

    await rig.download(['/sys/made-up/mtu']);

    expect(await rig.downloads.readFile('mtu')).toBe('1500');
  });

  it('takes a growing log up to its size at the start', async () => {
    let log;
    const quirk = afterFirstRead(() => appendFileSync(log, 'one more line\n'));
    const rig = await startRig(server, { quirk });
    log = rig.host.path('app.log');
    const start = randomBytes(MB);
    await rig.host.writeFile('app.log', start);

    const { id } = await rig.download(['app.log']);

    expect(digestOf(await rig.downloads.readBytes('app.log'))).toBe(digestOf(start));
    expect((await rig.transfers.entries(id))[0].note).toContain('It grew');
  });

  it('starts again when the file is rewritten under it', async () => {
    let path;
    const newer = randomBytes(MB);
    const rig = await startRig(server, { quirk: afterFirstRead(() => rewrite(path, newer)) });
    path = rig.host.path('shop.db');
    await rig.host.writeFile('shop.db', randomBytes(MB));

    await rig.download(['shop.db']);

    expect(digestOf(await rig.downloads.readBytes('shop.db'))).toBe(digestOf(newer));
  });

  it('starts again when the file is cut short under it', async () => {
    let log;
    const rig = await startRig(server, { quirk: afterFirstRead(() => truncateSync(log, 3)) });
    log = rig.host.path('app.log');
    await rig.host.writeFile('app.log', 'x'.repeat(MB));

    await rig.download(['app.log']);

    expect(await rig.downloads.readFile('app.log')).toBe('xxx');
  });

  it('continues after a drop and a restart, without fetching the start again', async () => {
    const rig = await startRig(server);
    const bytes = randomBytes(4 * MB);
    await rig.host.writeFile('dump.bin', bytes);
    rig.relay.cutAfter(3 * MB, 'down');
    const { id } = await rig.download(['dump.bin']);
    await rig.restartApp();

    await rig.retry(id);

    expect(digestOf(await rig.downloads.readBytes('dump.bin'))).toBe(digestOf(bytes));
    expect(rig.relay.traffic().down).toBeLessThan(6.5 * MB);
  });

  it('continues a log that only grew since the drop', async () => {
    const rig = await startRig(server);
    const start = randomBytes(2 * MB);
    await rig.host.writeFile('app.log', start);
    rig.relay.cutAfter(1.5 * MB, 'down');
    const { id } = await rig.download(['app.log']);
    appendFileSync(rig.host.path('app.log'), 'one more line\n');

    await rig.retry(id);

    expect(digestOf(await rig.downloads.readBytes('app.log'))).toBe(digestOf(start));
  });

  it('starts again, and says why, when the file changed since the drop', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('dump.bin', randomBytes(2 * MB));
    rig.relay.cutAfter(1.5 * MB, 'down');
    const { id } = await rig.download(['dump.bin']);
    const newer = randomBytes(2.5 * MB);
    await rig.host.writeFile('dump.bin', newer);

    await rig.retry(id);

    expect(digestOf(await rig.downloads.readBytes('dump.bin'))).toBe(digestOf(newer));
    expect((await rig.transfers.entries(id))[0].note).toContain('It changed on the host');
  });
});
