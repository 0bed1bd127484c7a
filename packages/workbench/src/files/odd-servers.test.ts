import { SshFailure } from '@shellhaul/ssh/failure';
import { describe, expect, it } from 'vitest';
import { listFolder } from './list-folder';
import { walkTree } from './walk-tree';

const file = name => ({ name, kind: 'file' });
const folder = name => ({ name, kind: 'folder' });

/** Gives one entry for each request. `entriesOf` says what a path holds. */
function serverWith(entriesOf, overrides = {}) {
  return {
    opendir: async path => [...entriesOf(path)],
    readdir: async left => left.length > 0 ? [left.shift()] : null,
    close: async () => {},
    lstat: async () => ({ kind: 'folder' }),
    ...overrides,
  };
}

async function walk(sftp, maxEntries = 100) {
  const paths = [];
  const onEntries = entries => paths.push(...entries.map(entry => entry.path));
  return { paths, ...await walkTree(sftp, '/top', { onEntries, maxEntries }) };
}

describe('listing on an odd server', () => {
  it('steps down when requests side by side are refused', async () => {
    const entries = ['a', 'b', 'c'].map(file);
    const plain = serverWith(() => entries);
    let inFlight = 0;
    async function readdir(handle) {
      const isAlone = ++inFlight === 1;
      await Promise.resolve();
      inFlight--;
      return isAlone ? plain.readdir(handle) : Promise.reject(new SshFailure('sftp-failure', ''));
    }

    expect(await listFolder({ ...plain, readdir }, '/top')).toEqual(entries);
  });

  it('gives up on a folder that never ends', async () => {
    const batch = Array.from({ length: 5000 }).fill(file('again'));
    const sftp = serverWith(() => [], { readdir: async () => batch });

    await expect(listFolder(sftp, '/top')).rejects.toThrow('more than 250,000 items');
  });
});

describe('walking on an odd server', () => {
  it('makes no path of a name that would lead elsewhere', async () => {
    const sftp = serverWith(() => [folder('..'), file('../../etc/passwd'), file(''), file('ok')]);

    const { paths, skipped } = await walk(sftp);

    expect(paths).toEqual(['/top/ok']);
    expect(skipped).toHaveLength(3);
  });

  it('does not enter a link that was listed as a folder', async () => {
    const sftp = serverWith(
      path => path === '/top' ? [folder('link')] : [file('precious')],
      { lstat: async () => ({ kind: 'link' }) },
    );

    expect((await walk(sftp)).paths).toEqual(['/top/link']);
  });

  it('ends in a tree that has no bottom', async () => {
    const sftp = serverWith(() => [folder('a'), folder('b')]);

    const { paths, truncated } = await walk(sftp, 25);

    expect(paths).toHaveLength(25);
    expect(truncated).toBe(true);
  });
});

describe('a walk that meets one huge folder', () => {
  it.each(['/top', '/top/sessions'])('reads no more of %s than it can use', async (huge) => {
    const unread = Array.from({ length: 5000 }, (_, index) => file(`session-${index}`));
    const opendir = async path => path === huge ? unread : [folder('sessions')];

    const { paths, ...result } = await walk(serverWith(undefined, { opendir }));

    expect(result).toEqual({ truncated: true, skipped: [] });
    expect(paths).toHaveLength(100);
    expect(unread.length).toBeGreaterThan(4500);
  });
});
