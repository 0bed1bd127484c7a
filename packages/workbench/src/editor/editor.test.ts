import type { TestServer } from '../../../../test/servers/test-server';
import type { Workbench } from '../workbench';
import { execFileSync, spawn } from 'node:child_process';
import { link, lstat, stat, utimes } from 'node:fs/promises';
import process from 'node:process';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { addHost } from '../../../../test/connect';
import { TestDevice } from '../../../../test/device/test-device';
import { openLoaded, openText, shownAs, typeOver } from '../../../../test/editor';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { ROOT } from '../../../../test/servers/home';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { MAX_EDITABLE_BYTES } from './snapshot';

describeWith(['openssh', 'accounts'], 'editing on OpenSSH', () => {
  describeEditing(() => startOpenSsh({ unprivileged: true }));
});

describeWith(['dropbear', 'accounts'], 'editing on Dropbear with BusyBox', () => {
  describeEditing(() => startDropbear({ shell: 'busybox' }));
});

function describeEditing(start: () => Promise<TestServer>) {
  const device = new TestDevice();
  let host: TestServer;
  let workbench: Workbench;
  let hostId: string;

  beforeAll(async () => {
    host = await start();
    workbench = await device.launch();
    hostId = await addHost(workbench, host);
  });

  afterAll(async () => {
    await device.discard();
    await host.stop();
  });

  const open = (name: string) => openLoaded(workbench, { hostId, path: host.path(name) });

  /** Opens a file and types "new" over its "old". */
  async function edited(name: string) {
    const document = await openText(workbench, hostId, host.path(name));
    typeOver(document, 'old', 'new');
    return document;
  }

  describe('opening', () => {
    it('edits a file of exactly 2 MB', async () => {
      await host.writeFile('largest', 'a'.repeat(MAX_EDITABLE_BYTES));

      expect((await open('largest')).get().kind).toBe('editing');
    });

    it('shows a larger file read-only', async () => {
      await host.writeFile('larger', 'a'.repeat(MAX_EDITABLE_BYTES + 1));

      expect((await open('larger')).get().kind).toBe('viewing');
    });

    it('reads a file in /proc, which reports no size', async () => {
      const ownLimits = `/proc/${process.pid}/limits`;

      const document = await openText(workbench, hostId, ownLimits);

      expect(document.get().content.text).toBe(await host.readFile(ownLimits));
    });

    it('refuses a named pipe', async () => {
      execFileSync('mkfifo', [host.path('pipe')]);

      expect(shownAs(await open('pipe'), 'failed').message).toContain('named pipe');
    });

    it('names a file that is missing', async () => {
      expect(shownAs(await open('missing'), 'failed').message).toContain('missing does not exist');
    });

    it('tells a denied permission from other failures', async () => {
      await host.writeFile('secret', 'old', { owner: ROOT, mode: 0o600 });

      expect((await open('secret')).get().kind).toBe('denied');
    });

    it('does not take UTF-16 for text', async () => {
      await host.writeFile('wide', Uint8Array.of(0x61, 0, 0x62, 0));

      expect((await open('wide')).get()).toMatchObject({ kind: 'not-text', reason: 'binary' });
    });

    it('edits a file that is not UTF-8 as Latin-1 on request', async () => {
      await host.writeFile('latin', Uint8Array.of(0xE9, 0x61, 0x80));
      const file = await open('latin');
      expect(file.get()).toMatchObject({ kind: 'not-text', reason: 'not-utf8' });

      await file.openAsLatin1();
      typeOver(file.document!, 'a', 'ü');
      await file.document!.save();

      expect(await host.readBytes('latin')).toEqual(Uint8Array.of(0xE9, 0xFC, 0x80));
    });

    it('comes back to the same edits after its screen was left', async () => {
      await host.writeFile('left', 'old');
      await edited('left');

      await (await open('left')).leave();

      expect((await open('left')).document?.get().content.text).toBe('new');
    });

    it('keeps the edits while the same file is followed as a log', async () => {
      await host.writeFile('both', 'old');
      await edited('both');

      await openLoaded(workbench, { hostId, path: host.path('both') }, { follow: true });

      expect((await open('both')).document?.get().content.text).toBe('new');
    });

    it('reads a file afresh if it was left without edits', async () => {
      await host.writeFile('afresh', 'first');
      await (await open('afresh')).leave();

      await host.writeFile('afresh', 'second');

      expect((await open('afresh')).document?.get().content.text).toBe('second');
    });
  });

  describe('saving', () => {
    it.each([
      ['longer', 'a\nold\nz', 'old', 'much longer', 'a\nmuch longer\nz'],
      ['shorter', '\uFEFFa\r\nold\nz\r\n', 'old', '', '\uFEFFa\r\n\nz\r\n'],
      ['repeating', 'aaaa', 'a', 'aa', 'aaaaa'],
      ['emptied', 'old', 'old', '', ''],
      ['filled', '', '', 'new', 'new'],
    ])('changes only the edited bytes: %s', async (name, before, old, insert, after) => {
      await host.writeFile(name, before);
      const document = await openText(workbench, hostId, host.path(name));
      typeOver(document, old, insert);

      expect(await document.save()).toEqual({ kind: 'saved' });
      expect(await host.readFile(name)).toBe(after);
    });

    it('writes nothing until it is asked to', async () => {
      await host.writeFile('untouched', 'old');

      await (await edited('untouched')).storeDraft();

      expect(await host.readFile('untouched')).toBe('old');
    });

    it('keeps the mode, owner and group', async () => {
      await host.writeFile('shared', 'old', { mode: 0o670, owner: { uid: 0, gid: host.gid } });

      await (await edited('shared')).save();

      expect(await host.readFile('shared')).toBe('new');
      expect(await stat(host.path('shared'))).toMatchObject({ uid: 0, gid: host.gid });
      expect(await host.modeOf('shared')).toBe(0o670);
    });

    it('keeps a hard link', async () => {
      await host.writeFile('first-name', 'old');
      await link(host.path('first-name'), host.path('second-name'));

      await (await edited('first-name')).save();

      expect(await host.readFile('second-name')).toBe('new');
    });

    it('writes through a symbolic link', async () => {
      await host.writeFile('available/site', 'old');
      await host.symlink('../available/site', 'enabled/site');

      await (await edited('enabled/site')).save();

      expect(await host.readFile('available/site')).toBe('new');
      expect((await lstat(host.path('enabled/site'))).isSymbolicLink()).toBe(true);
    });

    it('takes any name, and leaves nothing beside the file', async () => {
      const name = '-a "b" \'c\'\n$(d) `e` \\f [g] %s! 🙂';
      await host.writeFile(`odd ${name}/${name}`, 'old');

      await (await edited(`odd ${name}/${name}`)).save();

      expect(await host.readFile(`odd ${name}/${name}`)).toBe('new');
      expect(await host.list(`odd ${name}`)).toEqual([name]);
    });

    it('saves a writable file in a folder that is not', async () => {
      await host.mkdir('locked', { owner: ROOT, mode: 0o755 });
      await host.writeFile('locked/mine', 'old');

      await (await edited('locked/mine')).save();

      expect(await host.readFile('locked/mine')).toBe('new');
    });

    it('leaves a read-only file and its folder as they are', async () => {
      await host.writeFile('frozen/file', 'old', { mode: 0o444 });

      expect(await (await edited('frozen/file')).save()).toMatchObject({ kind: 'denied' });
      expect(await host.readFile('frozen/file')).toBe('old');
      expect(await host.list('frozen')).toEqual(['file']);
    });

    it('sets a value in /proc', async () => {
      const sleeper = spawn('sleep', ['60'], { uid: host.uid, gid: host.gid });
      onTestFinished(() => void sleeper.kill());
      const path = `/proc/${sleeper.pid}/oom_score_adj`;
      const document = await openText(workbench, hostId, path);
      typeOver(document, document.get().content.text, '1000\n');

      expect(await document.save()).toEqual({ kind: 'saved' });
      expect(await host.readFile(path)).toBe('1000\n');
    });

    it('keeps what is typed during a save as unsaved', async () => {
      await host.writeFile('busy', 'old');
      const document = await edited('busy');

      const saving = document.save();
      typeOver(document, 'new', 'newer');
      await saving;

      expect(await host.readFile('busy')).toBe('new');
      expect(workbench.store.get(document.isDirty)).toBe(true);
    });
  });

  describe('a file that changed on the host', () => {
    async function inConflict(name: string) {
      await host.writeFile(name, 'old\n', { mode: 0o600 });
      const document = await edited(name);
      await host.writeFile(name, 'theirs\n');
      await document.save();
      return document;
    }

    it('is not overwritten, even when its size and time are the same', async () => {
      await host.writeFile('same-second', 'old 1');
      await utimes(host.path('same-second'), 1000, 1000);
      const document = await edited('same-second');
      await host.writeFile('same-second', 'odd 1');
      await utimes(host.path('same-second'), 1000, 1000);

      expect(await document.save()).toMatchObject({ kind: 'changed' });
      expect(await host.readFile('same-second')).toBe('odd 1');
    });

    it('shows the difference', async () => {
      expect((await inConflict('compared')).difference()).toEqual([
        { kind: 'host', line: 1, text: 'theirs' },
        { kind: 'mine', line: 1, text: 'new' },
      ]);
    });

    it('is replaced by Overwrite', async () => {
      await (await inConflict('overwritten')).overwrite();

      expect(await host.readFile('overwritten')).toBe('new\n');
    });

    it('asks again if it changes once more before Overwrite', async () => {
      const document = await inConflict('restless');
      await host.writeFile('restless', 'newer still\n');

      expect(await document.overwrite()).toMatchObject({ kind: 'changed' });
      expect(await host.readFile('restless')).toBe('newer still\n');
    });

    it('comes back when Overwrite is undone', async () => {
      const document = await inConflict('regretted');
      await document.overwrite();

      await document.undoSave();

      expect(await host.readFile('regretted')).toBe('theirs\n');
    });

    it('takes the place of the edits on Reload', async () => {
      const document = await inConflict('reloaded');

      await (await open('reloaded')).reload();

      expect(document.get().content.text).toBe('theirs\n');
      expect(workbench.store.get(document.isDirty)).toBe(false);
    });

    it('does not take the place of what is typed during Reload', async () => {
      const document = await inConflict('hasty');

      const reloading = (await open('hasty')).reload();
      typeOver(document, 'new', 'newer');

      await expect(reloading).rejects.toMatchObject({ kind: 'edited-meanwhile' });
      expect(document.get().content.text).toBe('newer\n');
    });

    it('stays beside the edits after Save as, which are no more readable than it', async () => {
      await (await inConflict('kept')).save({ newPath: host.path('kept.mine') });

      expect(await host.readFile('kept')).toBe('theirs\n');
      expect(await host.readFile('kept.mine')).toBe('new\n');
      expect(await host.modeOf('kept.mine')).toBe(0o600);
    });

    it('is not replaced by Save as under its own name', async () => {
      const outcome = await (await inConflict('taken')).save({ newPath: host.path('taken') });

      expect(outcome).toEqual({ kind: 'failed', message: expect.stringContaining('exists') });
      expect(await host.readFile('taken')).toBe('theirs\n');
    });

    it('is left alone once it is too large to compare', async () => {
      await host.writeFile('grown', 'old');
      const document = await edited('grown');
      await host.writeFile('grown', 'a'.repeat(MAX_EDITABLE_BYTES + 1));

      expect(await document.save()).toEqual({ kind: 'outgrown' });
    });
  });

  describe('a file that vanished', () => {
    async function vanished(name: string) {
      await host.writeFile(name, 'old', { mode: 0o750 });
      const document = await edited(name);
      await host.remove(name);
      return document;
    }

    it('is not made again unasked', async () => {
      expect(await (await vanished('gone')).save()).toEqual({ kind: 'vanished' });
      expect(await host.exists('gone')).toBe(false);
    });

    it('is made again on request, with its mode', async () => {
      await (await vanished('back')).save({ newPath: host.path('back') });

      expect(await host.readFile('back')).toBe('new');
      expect(await host.modeOf('back')).toBe(0o750);
    });

    it('keeps its edits when Reload fails', async () => {
      const document = await vanished('unread');

      await expect((await open('unread')).reload()).rejects.toMatchObject({ kind: 'not-found' });

      expect(document.get().content.text).toBe('new');
    });
  });
}
