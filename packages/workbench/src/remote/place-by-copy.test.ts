import { randomBytes } from 'node:crypto';
import { linkSync } from 'node:fs';
import { expect, it } from 'vitest';
import { connectTo } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { openSshForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { replaceByCopy } from './place-by-copy';

async function connectWith(options) {
  const server = await openSshForTest({ unprivileged: true, ...options });
  const { workbench } = await launchOnNewDevice();
  const { connection } = await connectTo(workbench, server);
  const copy = (from, to) => replaceByCopy(connection, server.path(from), server.path(to));
  return { server, copy };
}

describeWith(['openssh', 'accounts'], 'copying a temporary file over its target', () => {
  it('keeps the inode, so that a hard link sees the new content', async () => {
    const { server, copy } = await connectWith({});
    await server.writeFile('target', 'the old, longer text');
    await server.writeFile('temporary', 'new');
    linkSync(server.path('target'), server.path('twin'));

    await copy('temporary', 'target');

    expect(await server.readFile('twin')).toBe('new');
    expect(await server.exists('temporary')).toBe(false);
  });

  it('leaves the target as it was when the disk has no room for the new content', async () => {
    const { server, copy } = await connectWith({ diskBytes: 1_000_000 });
    await server.writeFile('target', 'precious');
    await server.writeFile('temporary', randomBytes(700_000));

    await expect(copy('temporary', 'target')).rejects.toMatchObject({ kind: 'disk-full' });
    expect(await server.readFile('target')).toBe('precious');
  });

  it('names a target that the account may not write', async () => {
    const { server, copy } = await connectWith({});
    await server.writeFile('target', 'old', { mode: 0o444 });
    await server.writeFile('temporary', 'new');

    await expect(copy('temporary', 'target')).rejects.toMatchObject({ kind: 'permission-denied' });
  });

  it('does not bring back a target that has vanished', async () => {
    const { server, copy } = await connectWith({});
    await server.writeFile('temporary', 'new');

    await expect(copy('temporary', 'target')).rejects.toMatchObject({ kind: 'not-found' });
    expect(await server.exists('target')).toBe(false);
  });

  it('spells out an invisible character when it names a path', async () => {
    const { server, copy } = await connectWith({});
    await server.writeFile('temporary', 'new');

    await expect(copy('temporary', 'app\u202Egol')).rejects.toThrow('app‹U+202E›gol');
  });

  it.each(['bash', 'busybox', 'fish', 'tcsh'])('reaches any name through %s', async (shell) => {
    const { server, copy } = await connectWith({ shell });
    const name = 'it\'s 100% "odd"!\n$(x) \\\\ é';
    await server.writeFile(name, 'old');
    await server.writeFile('temporary', 'newer');

    await copy('temporary', name);

    expect(await server.readFile(name)).toBe('newer');
  });
});
