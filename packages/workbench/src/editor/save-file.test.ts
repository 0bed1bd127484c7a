import { lstat, stat } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { moveHost } from '../../../../test/connect';
import { typeOver } from '../../../../test/editor';
import { phoneOn } from '../../../../test/editor-phone';
import { describeWith } from '../../../../test/servers/describe-with';
import { ROOT } from '../../../../test/servers/home';
import { startOpenSsh } from '../../../../test/servers/openssh';

const SMALL_DISK_BYTES = 256 * 1024;

describeWith(['openssh', 'accounts'], 'saving on awkward hosts', () => {
  describe('an SFTP-only account', () => {
    const sftpOnly = () => phoneOn(startOpenSsh({ sftp: 'only' }));

    it('saves through a link, and keeps the mode', async () => {
      const { host, edited } = await sftpOnly();
      await host.writeFile('site/run.sh', 'old', { mode: 0o750 });
      await host.symlink('site/run.sh', 'run');

      await (await edited('run')).save();

      expect(await host.readFile('site/run.sh')).toBe('new');
      expect(await host.modeOf('site/run.sh')).toBe(0o750);
      expect((await lstat(host.path('run'))).isSymbolicLink()).toBe(true);
    });

    it('does not overwrite a file that changed', async () => {
      const { host, edited } = await sftpOnly();
      await host.writeFile('page', 'old');
      const document = await edited('page');
      await host.writeFile('page', 'odd');

      expect(await document.save()).toMatchObject({ kind: 'changed' });
      expect(await host.readFile('page')).toBe('odd');
      expect(await host.list()).toEqual(['page']);
    });

    it('does not rename over a read-only file', async () => {
      const { host, edited } = await sftpOnly();
      await host.writeFile('page', 'old', { mode: 0o444 });

      expect(await (await edited('page')).save()).toMatchObject({ kind: 'denied' });
    });

    it('changes a file\'s owner only once that is agreed', async () => {
      const { host, edited } = await sftpOnly();
      await host.writeFile('page', 'old', { owner: ROOT, mode: 0o666 });
      const document = await edited('page');
      expect(await document.save()).toEqual({ kind: 'owner-would-change' });
      expect(await host.readFile('page')).toBe('old');

      await document.retry({ mayChangeOwner: true });

      expect(await host.readFile('page')).toBe('new');
      expect(await stat(host.path('page'))).toMatchObject({ uid: host.uid });
    });

    it('asks about the owner again at the host\'s new address', async () => {
      const { host, hostId, workbench, edited } = await sftpOnly();
      await host.writeFile('page', 'old', { owner: ROOT, mode: 0o666 });
      const document = await edited('page');
      const route = await moveHost(workbench, hostId, host.port);
      await document.save({ mayChangeOwner: true });

      await document.redirect(route);

      expect(await document.retry()).toEqual({ kind: 'owner-would-change' });
    });

    it('refuses a file that it could only write into', async () => {
      const { host, edited } = await sftpOnly();
      await host.mkdir('locked', { owner: ROOT, mode: 0o755 });
      await host.writeFile('locked/page', 'old');

      expect(await (await edited('locked/page')).save()).toEqual({ kind: 'cannot-replace' });
      expect(await host.readFile('locked/page')).toBe('old');
    });
  });

  describe('a full disk', () => {
    it.each([
      ['with a shell', { unprivileged: true }],
      ['with SFTP only', { sftp: 'only' }],
    ])('is named, and harms nothing, %s', async (_name, options) => {
      const starting = startOpenSsh({ ...options, diskBytes: SMALL_DISK_BYTES });
      const { host, edited } = await phoneOn(starting);
      await host.writeFile('page', 'old');

      const outcome = await (await edited('page', 'x'.repeat(2 * SMALL_DISK_BYTES))).save();

      expect(outcome).toEqual({ kind: 'failed', message: expect.stringContaining('disk is full') });
      expect(await host.readFile('page')).toBe('old');
      expect(await host.list()).toEqual(['page']);
    });

    it('still takes an edit that needs no more room', async () => {
      const starting = startOpenSsh({ unprivileged: true, diskBytes: SMALL_DISK_BYTES });
      const { host, edited } = await phoneOn(starting);
      await host.writeFile('page', 'old'.padEnd(SMALL_DISK_BYTES));

      await (await edited('page')).save();

      expect((await host.readFile('page')).trim()).toBe('new');
    });
  });

  describe('a host with no tool for SHA-256', () => {
    async function editingWithoutSha256() {
      const { host, edited } = await phoneOn(startOpenSsh({ shell: 'busybox' }));
      await host.remove('../busybox/sha256sum');
      await host.writeFile('page', 'an old page');
      return { host, document: await edited('page') };
    }

    it('saves', async () => {
      const { host, document } = await editingWithoutSha256();

      await document.save();

      expect(await host.readFile('page')).toBe('an new page');
    });

    it('does not overwrite a file that changed', async () => {
      const { host, document } = await editingWithoutSha256();
      await host.writeFile('page', 'an odd page');

      expect(await document.save()).toMatchObject({ kind: 'changed' });
    });
  });

  it('saves on a server that allows one channel', async () => {
    const { host, edited } = await phoneOn(startOpenSsh({ config: ['MaxSessions 1'] }));
    await host.writeFile('page', 'old');

    expect(await (await edited('page')).save()).toEqual({ kind: 'saved' });
  });

  it('sends only the edited stretch of a large file', async () => {
    const { host, relay, edited } = await phoneOn(startOpenSsh());
    const filler = 'x'.repeat(500_000);
    await host.writeFile('page', `${filler}old${filler}`);
    const document = await edited('page');
    const before = relay.traffic();

    expect(await document.save()).toEqual({ kind: 'saved' });

    const after = relay.traffic();
    expect(after.up + after.down - before.up - before.down).toBeLessThan(10_000);
  });

  it.each(['bash', 'busybox'])('sends only the edits that lie far apart, to %s', async (shell) => {
    const { host, relay, edited } = await phoneOn(startOpenSsh({ shell }));
    const filler = Array.from({ length: 20_000 }, (_, index) => `line ${index}\n`).join('');
    await host.writeFile('page', `old${filler}middle${filler}last`);
    const document = await edited('page');
    typeOver(document, 'middle', '');
    typeOver(document, 'last', 'the very énd');
    const before = relay.traffic();

    await document.save();

    expect(await host.readFile('page')).toBe(`new${filler}${filler}the very énd`);
    expect(relay.traffic().up - before.up).toBeLessThan(10_000);
  });
});
