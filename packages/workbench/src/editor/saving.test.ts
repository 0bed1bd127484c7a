import { spawn } from 'node:child_process';
import { link, lstat, stat } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { describeEditing } from '../../../../test/editing-suite';
import { openText, typeOver } from '../../../../test/editor';
import { ROOT } from '../../../../test/servers/home';

describeEditing('saving a file', (editing) => {
  it.each([
    ['longer', 'a\nold\nz', 'old', 'much longer', 'a\nmuch longer\nz'],
    ['shorter', '\uFEFFa\r\nold\nz\r\n', 'old', '', '\uFEFFa\r\n\nz\r\n'],
    ['repeating', 'aaaa', 'a', 'aa', 'aaaaa'],
    ['emptied', 'old', 'old', '', ''],
    ['filled', '', '', 'new', 'new'],
  ])('changes only the edited bytes: %s', async (name, before, old, insert, after) => {
    const { host, hostId, workbench } = editing();
    await host.writeFile(name, before);
    const document = await openText(workbench, hostId, host.path(name));
    typeOver(document, old, insert);

    expect(await document.save()).toEqual({ kind: 'saved' });
    expect(await host.readFile(name)).toBe(after);
  });

  it('writes nothing until it is asked to', async () => {
    const { host, edited } = editing();
    await host.writeFile('untouched', 'old');

    await (await edited('untouched')).storeDraft();

    expect(await host.readFile('untouched')).toBe('old');
  });

  it('keeps the mode, owner and group', async () => {
    const { host, edited } = editing();
    await host.writeFile('shared', 'old', { mode: 0o670, owner: { uid: 0, gid: host.gid } });

    await (await edited('shared')).save();

    expect(await host.readFile('shared')).toBe('new');
    expect(await stat(host.path('shared'))).toMatchObject({ uid: 0, gid: host.gid });
    expect(await host.modeOf('shared')).toBe(0o670);
  });

  it('keeps a hard link', async () => {
    const { host, edited } = editing();
    await host.writeFile('first-name', 'old');
    await link(host.path('first-name'), host.path('second-name'));

    await (await edited('first-name')).save();

    expect(await host.readFile('second-name')).toBe('new');
  });

  it('writes through a symbolic link', async () => {
    const { host, edited } = editing();
    await host.writeFile('available/site', 'old');
    await host.symlink('../available/site', 'enabled/site');

    await (await edited('enabled/site')).save();

    expect(await host.readFile('available/site')).toBe('new');
    expect((await lstat(host.path('enabled/site'))).isSymbolicLink()).toBe(true);
  });

  it('takes any name, and leaves nothing beside the file', async () => {
    const { host, edited } = editing();
    const name = '-a "b" \'c\'\n$(d) `e` \\f [g] %s! 🙂';
    await host.writeFile(`odd ${name}/${name}`, 'old');

    await (await edited(`odd ${name}/${name}`)).save();

    expect(await host.readFile(`odd ${name}/${name}`)).toBe('new');
    expect(await host.list(`odd ${name}`)).toEqual([name]);
  });

  it('saves a writable file in a folder that is not', async () => {
    const { host, edited } = editing();
    await host.mkdir('locked', { owner: ROOT, mode: 0o755 });
    await host.writeFile('locked/mine', 'old');

    await (await edited('locked/mine')).save();

    expect(await host.readFile('locked/mine')).toBe('new');
  });

  it('leaves a read-only file and its folder as they are', async () => {
    const { host, edited } = editing();
    await host.writeFile('frozen/file', 'old', { mode: 0o444 });

    expect(await (await edited('frozen/file')).save()).toMatchObject({ kind: 'denied' });
    expect(await host.readFile('frozen/file')).toBe('old');
    expect(await host.list('frozen')).toEqual(['file']);
  });

  it('sets a value in /proc', async () => {
    const { host, hostId, workbench } = editing();
    const sleeper = spawn('sleep', ['60'], { uid: host.uid, gid: host.gid });
    onTestFinished(() => void sleeper.kill());
    const path = `/proc/${sleeper.pid}/oom_score_adj`;
    const document = await openText(workbench, hostId, path);
    typeOver(document, document.get().content.text, '1000\n');

    expect(await document.save()).toEqual({ kind: 'saved' });
    expect(await host.readFile(path)).toBe('1000\n');
  });

  it('keeps what is typed during a save as unsaved', async () => {
    const { host, workbench, edited } = editing();
    await host.writeFile('busy', 'old');
    const document = await edited('busy');

    const saving = document.save();
    typeOver(document, 'new', 'newer');
    await saving;

    expect(await host.readFile('busy')).toBe('new');
    expect(workbench.store.get(document.isDirty)).toBe(true);
  });
});
