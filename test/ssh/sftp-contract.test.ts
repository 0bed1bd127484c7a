import type { SshConnection } from '@shellhaul/ssh/client';
import type { Sftp } from '@shellhaul/ssh/sftp';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { logIn, optionsFor, runCommand } from './client-calls';
import { onEveryHost } from './contract-hosts';

const bytesOf = (text: string) => new TextEncoder().encode(text);

onEveryHost((host) => {
  let connection: SshConnection;
  let sftp: Sftp;

  beforeAll(async () => {
    connection = await host.client.connect(optionsFor(host.client, host));
    sftp = await connection.sftp(() => {});
  });
  afterAll(() => connection.close());

  async function put(path: string, text: string, mode?: number) {
    const handle = await sftp.open(path, 'create', mode);
    await sftp.write(handle, 0, bytesOf(text));
    await sftp.close(handle);
  }

  async function textOf(path: string, offset = 0) {
    const handle = await sftp.open(path, 'read');
    const bytes = await sftp.read(handle, offset, 1000);
    await sftp.close(handle);
    return new TextDecoder().decode(bytes);
  }

  async function link(target: string, path: string) {
    host.fake?.disk.symlink(target, path);
    await runCommand(connection, `ln -s ${target} ${path}`);
  }

  async function list(path: string) {
    const handle = await sftp.opendir(path);
    const entries = [];
    for (let batch = await sftp.readdir(handle); batch; batch = await sftp.readdir(handle)) {
      entries.push(...batch);
    }
    await sftp.close(handle);
    return Object.fromEntries(entries.map(({ name, kind }) => [name, kind]));
  }

  it('starts in the home folder', async () => {
    expect(await sftp.realpath('.')).toBe(host.home);
  });

  it('reads from an offset', async () => {
    await put('offset', 'abcdef');

    expect(await textOf('offset', 2)).toBe('cdef');
  });

  it('reads no bytes at the end of a file', async () => {
    await put('short', 'abc');

    expect(await textOf('short', 3)).toBe('');
  });

  it('takes writes of its full limit, in flight together and out of order', async () => {
    const size = sftp.limits.maxWriteBytes;
    const bytes = Uint8Array.from({ length: 2 * size }, (_, index) => index % 251);
    const writing = await sftp.open('pieces', 'create');

    await Promise.all([size, 0].map(at => sftp.write(writing, at, bytes.subarray(at, at + size))));

    const reading = await sftp.open('pieces', 'read');
    expect(await sftp.fstat(reading)).toMatchObject({ size: 2 * size });
    expect(await sftp.read(reading, size - 5, 10)).toStrictEqual(bytes.slice(size - 5, size + 5));
  });

  it('creates a file with the mode asked for', async () => {
    await put('secret', 'abc', 0o600);

    expect(await sftp.stat('secret')).toMatchObject({ kind: 'file', size: 3, mode: 0o600 });
  });

  it('refuses to create a name that exists', async () => {
    await put('once', 'first');

    await expect(put('once', 'second')).rejects.toMatchObject({ kind: 'sftp-failure' });
  });

  it('opens a file for writing without emptying it', async () => {
    await put('patched', 'abcdef');

    await sftp.write(await sftp.open('patched', 'write'), 2, bytesOf('XY'));

    expect(await textOf('patched')).toBe('abXYef');
  });

  it.each(['read', 'write'] as const)('finds no missing file to %s', async (access) => {
    await expect(sftp.open('missing', access)).rejects.toMatchObject({ kind: 'not-found' });
  });

  it('changes mode and time by name', async () => {
    await put('dated', 'abc');

    await sftp.setstat('dated', { mode: 0o750, modifiedSeconds: 1e9 });

    expect(await sftp.stat('dated')).toMatchObject({ size: 3, mode: 0o750, modifiedSeconds: 1e9 });
  });

  it('shortens a file by its handle', async () => {
    await put('long', 'abcdef');

    await sftp.fsetstat(await sftp.open('long', 'write'), { size: 2 });

    expect(await textOf('long')).toBe('ab');
  });

  it('lists a folder, with links as links and odd names intact', async () => {
    await sftp.mkdir('listed');
    await sftp.mkdir('listed/inner');
    await put('listed/ -"日本"\n\\$x', '');
    await link('inner', 'listed/link');

    const kinds = await list('listed');

    expect(kinds).toEqual({ 'inner': 'folder', 'link': 'link', ' -"日本"\n\\$x': 'file' });
  });

  it('tells a link from what it leads to', async () => {
    await put('target', 'abc');
    await link('target', 'pointer');

    expect(await sftp.lstat('pointer')).toMatchObject({ kind: 'link' });
    expect(await sftp.stat('pointer')).toMatchObject({ kind: 'file' });
    expect(await sftp.readlink('pointer')).toBe('target');
    expect(await sftp.realpath('pointer')).toBe(`${host.home}/target`);
  });

  it('renames a folder with what it holds', async () => {
    await sftp.mkdir('before');
    await put('before/file', 'kept');

    await sftp.rename('before', 'after');

    expect(await textOf('after/file')).toBe('kept');
  });

  it('refuses to rename onto a file', async () => {
    await put('mine', 'mine');
    await put('theirs', 'theirs');

    await expect(sftp.rename('mine', 'theirs')).rejects.toMatchObject({ kind: 'sftp-failure' });
    expect(await textOf('theirs')).toBe('theirs');
  });

  it('refuses to rename onto an empty folder', async () => {
    await sftp.mkdir('moving');
    await sftp.mkdir('empty');

    await expect(sftp.rename('moving', 'empty')).rejects.toMatchObject({ kind: 'sftp-failure' });
  });

  it('refuses to rename onto a dangling link', async () => {
    await link('somewhere', 'fresh');
    await link('nowhere', 'dangling');

    await expect(sftp.rename('fresh', 'dangling')).rejects.toMatchObject({ kind: 'sftp-failure' });
  });

  it('replaces a file in one step, or says that it cannot and changes nothing', async () => {
    await put('new', 'new');
    await put('old', 'old');

    const outcome = await sftp.posixRename('new', 'old').then(() => 'done', error => error.kind);

    expect([outcome, await textOf('old')]).toBeOneOf([['done', 'new'], ['unsupported', 'old']]);
  });

  it('removes a folder only once it is empty', async () => {
    await sftp.mkdir('full');
    await put('full/file', '');
    await expect(sftp.rmdir('full')).rejects.toMatchObject({ kind: 'sftp-failure' });

    await sftp.unlink('full/file');
    await sftp.rmdir('full');

    await expect(sftp.stat('full')).rejects.toMatchObject({ kind: 'not-found' });
  });

  it('fails what waits when its channel ends, and spares other channels', async () => {
    const second = await connection.sftp(() => {});
    const waiting = second.stat('.');

    second.end();

    await expect(waiting).rejects.toMatchObject({ kind: 'connection-lost' });
    expect(await sftp.stat('.')).toMatchObject({ kind: 'folder' });
  });

  it('reports its end once when the connection closes', async () => {
    const onClose = vi.fn();
    const other = await logIn(host.client, host);
    const doomed = await other.sftp(onClose);

    other.close();
    doomed.end();

    await expect(doomed.stat('.')).rejects.toMatchObject({ kind: 'connection-lost' });
    expect(onClose).toHaveBeenCalledOnce();
  });
});
