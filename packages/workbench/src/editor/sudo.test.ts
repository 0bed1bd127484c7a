import { readFile, stat } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { shownAs, typeOver } from '../../../../test/editor';
import { phoneOn } from '../../../../test/editor-phone';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { ROOT } from '../../../../test/servers/home';
import { startOpenSsh } from '../../../../test/servers/openssh';

describeWith(['openssh', 'dropbear', 'accounts'], 'sudo', () => {
  /** A phone with edits to a file that only root may write. */
  async function editingRootsFile(starting = startOpenSsh({ sudo: 'with-password' })) {
    const phone = await phoneOn(starting);
    await phone.host.mkdir('etc', { owner: ROOT, mode: 0o755 });
    await phone.host.writeFile('etc/hosts', 'old', { owner: ROOT, mode: 0o644 });
    const sudo = vi.fn(async (_attempt: number): Promise<string | null> => phone.host.password);
    return { ...phone, sudo, document: await phone.edited('etc/hosts') };
  }

  it('is not used unasked, even where it needs no password', async () => {
    const { host, document } = await editingRootsFile(startOpenSsh({ sudo: 'without-password' }));

    expect(await document.save()).toMatchObject({ kind: 'denied' });
    expect(await host.readFile('etc/hosts')).toBe('old');
  });

  it.each([
    ['OpenSSH', () => startOpenSsh({ sudo: 'with-password' })],
    ['Dropbear', () => startDropbear({ sudo: 'with-password' })],
    ['fish', () => startOpenSsh({ sudo: 'with-password', shell: 'fish' })],
    ['tcsh', () => startOpenSsh({ sudo: 'with-password', shell: 'tcsh' })],
  ])('saves with the password on %s', async (_name, start) => {
    const { host, document, sudo } = await editingRootsFile(start());

    expect(await document.save({ sudo })).toEqual({ kind: 'saved' });
    expect(await host.readFile('etc/hosts')).toBe('new');
    expect(await host.list('etc')).toEqual(['hosts']);
  });

  it('asks for no password where sudo wants none', async () => {
    const starting = startOpenSsh({ sudo: 'without-password' });
    const { host, document, sudo } = await editingRootsFile(starting);

    await document.save({ sudo });

    expect(sudo).not.toHaveBeenCalled();
    expect(await host.readFile('etc/hosts')).toBe('new');
  });

  it('asks again after a wrong password', async () => {
    const { document, sudo } = await editingRootsFile();
    sudo.mockResolvedValueOnce('wrong');

    expect(await document.save({ sudo })).toEqual({ kind: 'saved' });
    expect(sudo.mock.calls).toEqual([[1], [2]]);
  });

  it('keeps the password nowhere, and so asks at each save', async () => {
    const { host, device, document, sudo } = await editingRootsFile();
    await document.save({ sudo });

    await document.undoSave({ sudo });
    await device.quit();

    expect(sudo).toHaveBeenCalledTimes(2);
    expect(device.secureStore.values().join()).not.toContain(host.password);
    expect(await readFile(device.databasePath, 'latin1')).not.toContain(host.password);
  });

  it.each([
    ['needs your password', { sudo: 'with-password' }, null],
    ['did not accept the password', { sudo: 'with-password' }, 'wrong'],
    ['is not allowed', { sudoers: ['Defaults !authenticate'] }, null],
    ['only in a terminal', { sudo: 'with-password', sudoers: ['Defaults requiretty'] }, null],
    ['is not installed', { shell: 'busybox' }, null],
    ['cannot run commands', { sftp: 'only' }, null],
  ])('says "%s" when it fails for that reason', async (reason, options, password) => {
    const { host, document } = await editingRootsFile(startOpenSsh(options));

    const outcome = await document.save({ sudo: async () => password });

    expect(outcome).toEqual({ kind: 'failed', message: expect.stringContaining(reason) });
    expect(await host.readFile('etc/hosts')).toBe('old');
  });

  it('does not overwrite a file that changed', async () => {
    const { host, document, sudo } = await editingRootsFile();
    await host.writeFile('etc/hosts', 'theirs', { owner: ROOT });

    expect(await document.save({ sudo })).toMatchObject({ kind: 'changed' });
    expect(await host.readFile('etc/hosts')).toBe('theirs');
  });

  it('saves under a new name in a folder of root\'s', async () => {
    const { host, document, sudo } = await editingRootsFile();
    const newPath = host.path('etc/hosts.new');
    expect(await document.save({ newPath })).toMatchObject({ kind: 'denied' });

    await document.retry({ sudo });

    expect(await host.readFile(newPath)).toBe('new');
    expect(await host.modeOf(newPath)).toBe(0o644);
    expect(await host.list('etc')).toEqual(['hosts', 'hosts.new']);
  });

  it('opens a file that only root may read, and carries every byte both ways', async () => {
    const { host, open, sudo } = await editingRootsFile();
    const everyByte = Uint8Array.from({ length: 256 }, (_byte, index) => index);
    await host.writeFile('etc/shadow', everyByte, { owner: ROOT, mode: 0o600 });
    const file = await open('etc/shadow');

    await file.retry({ sudo });
    await file.openAsLatin1();
    const { document } = shownAs(file, 'editing');
    const { text } = document.get().content;
    typeOver(document, text, `-${[...text].reverse().join('')}`);
    await document.save({ sudo });

    expect(await host.readBytes('etc/shadow')).toEqual(Uint8Array.of(0x2D, ...everyByte.reverse()));
    expect(await stat(host.path('etc/shadow'))).toMatchObject({ uid: 0, mode: 0o100600 });
  });
});
