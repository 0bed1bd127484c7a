import { utimes } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { describeEditing } from '../../../../test/editing-suite';
import { typeOver } from '../../../../test/editor';
import { MAX_EDITABLE_BYTES } from './snapshot';

describeEditing('a file that changed on the host', (editing) => {
  async function inConflict(name: string) {
    const { host, edited } = editing();
    await host.writeFile(name, 'old\n', { mode: 0o600 });
    const document = await edited(name);
    await host.writeFile(name, 'theirs\n');
    await document.save();
    return document;
  }

  it('is not overwritten, even when its size and time are the same', async () => {
    const { host, edited } = editing();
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
    const { host } = editing();
    await (await inConflict('overwritten')).overwrite();

    expect(await host.readFile('overwritten')).toBe('new\n');
  });

  it('asks again if it changes once more before Overwrite', async () => {
    const { host } = editing();
    const document = await inConflict('restless');
    await host.writeFile('restless', 'newer still\n');

    expect(await document.overwrite()).toMatchObject({ kind: 'changed' });
    expect(await host.readFile('restless')).toBe('newer still\n');
  });

  it('comes back when Overwrite is undone', async () => {
    const { host } = editing();
    const document = await inConflict('regretted');
    await document.overwrite();

    await document.undoSave();

    expect(await host.readFile('regretted')).toBe('theirs\n');
  });

  it('takes the place of the edits on Reload', async () => {
    const { workbench, open } = editing();
    const document = await inConflict('reloaded');

    await (await open('reloaded')).reload();

    expect(document.get().content.text).toBe('theirs\n');
    expect(workbench.store.get(document.isDirty)).toBe(false);
  });

  it('does not take the place of what is typed during Reload', async () => {
    const { open } = editing();
    const document = await inConflict('hasty');

    const reloading = (await open('hasty')).reload();
    typeOver(document, 'new', 'newer');

    await expect(reloading).rejects.toMatchObject({ kind: 'edited-meanwhile' });
    expect(document.get().content.text).toBe('newer\n');
  });

  it('stays beside the edits after Save as, which are no more readable than it', async () => {
    const { host } = editing();
    await (await inConflict('kept')).save({ newPath: host.path('kept.mine') });

    expect(await host.readFile('kept')).toBe('theirs\n');
    expect(await host.readFile('kept.mine')).toBe('new\n');
    expect(await host.modeOf('kept.mine')).toBe(0o600);
  });

  it('is not replaced by Save as under its own name', async () => {
    const { host } = editing();
    const outcome = await (await inConflict('taken')).save({ newPath: host.path('taken') });

    expect(outcome).toEqual({ kind: 'failed', message: expect.stringContaining('exists') });
    expect(await host.readFile('taken')).toBe('theirs\n');
  });

  it('is left alone once it is too large to compare', async () => {
    const { host, edited } = editing();
    await host.writeFile('grown', 'old');
    const document = await edited('grown');
    await host.writeFile('grown', 'a'.repeat(MAX_EDITABLE_BYTES + 1));

    expect(await document.save()).toEqual({ kind: 'outgrown' });
  });
});

describeEditing('a file that vanished', (editing) => {
  async function vanished(name: string) {
    const { host, edited } = editing();
    await host.writeFile(name, 'old', { mode: 0o750 });
    const document = await edited(name);
    await host.remove(name);
    return document;
  }

  it('is not made again unasked', async () => {
    const { host } = editing();
    expect(await (await vanished('gone')).save()).toEqual({ kind: 'vanished' });
    expect(await host.exists('gone')).toBe(false);
  });

  it('is made again on request, with its mode', async () => {
    const { host } = editing();
    await (await vanished('back')).save({ newPath: host.path('back') });

    expect(await host.readFile('back')).toBe('new');
    expect(await host.modeOf('back')).toBe(0o750);
  });

  it('keeps its edits when Reload fails', async () => {
    const { open } = editing();
    const document = await vanished('unread');

    await expect((await open('unread')).reload()).rejects.toMatchObject({ kind: 'not-found' });

    expect(document.get().content.text).toBe('new');
  });
});
