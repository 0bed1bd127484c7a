import { Buffer } from 'node:buffer';
import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DOWNLOADS, eraseAppStorage, folderOf, inside, withReader, WORK } from '@shellhaul/workbench/transfers/device-files';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createDeviceFiles } from '../../apps/mobile/src/platform/device-files';
import { MemoryFiles } from '../../dev/preview/memory-files';
import { NodeDeviceFiles } from './device-files';
import { fakePhone, providerDocuments, uriMakers } from './fake-expo-file-system';

vi.mock('expo', () => ({ requireNativeModule: () => providerDocuments }));
vi.mock('expo-file-system', () => import('./fake-expo-file-system'));
vi.mock('expo-document-picker', () => ({}));
vi.mock('expo-sharing', () => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('react-native-quick-crypto', () => import('node:crypto'));

async function onNode(home, folder) {
  const files = new NodeDeviceFiles(home);
  files.willPick(folder);
  return [files, (await files.pickFolder()).path];
}

async function inThePreview() {
  const files = new MemoryFiles(new Map(), async () => {});
  const picked = { root: 'picked', names: [] };
  await files.makeFolder(picked);
  return [files, picked];
}

function onThePhone(uriOf) {
  return async (home, folder) => {
    Object.assign(fakePhone, { home, nextPickedUri: uriOf(folder), onCopy() {}, onRename() {} });
    const files = createDeviceFiles();
    return [files, (await files.pickFolder()).path];
  };
}

const PHONES = [
  ['on the phone, with an iOS folder', onThePhone(uriMakers.file)],
  ['on the phone, with an Android storage folder', onThePhone(uriMakers.storage)],
  ['on the phone, with an Android cloud folder', onThePhone(uriMakers.cloud)],
];

const part = inside(WORK, 'id', '0.part');
let files;
let picked;

async function setUp(open) {
  const home = mkdtempSync(join(tmpdir(), 'shellhaul-files-'));
  mkdirSync(join(home, 'picked'));
  [files, picked] = await open(home, join(home, 'picked'));
  return () => rmSync(home, { recursive: true });
}

async function write(path, content, offset = 0) {
  await files.makeFolder(folderOf(path));
  const writer = await files.openWriter(path);
  writer.write(offset, Buffer.from(content));
  await writer.close();
}

function read(path, offset = 0) {
  return withReader(files, path, async reader => Buffer.from(reader.read(offset, 99)).toString());
}

async function namesIn(folder) {
  return (await files.list(folder)).map(entry => entry.name).toSorted();
}

describe.each([
  ['on Node', onNode],
  ['in the preview', inThePreview],
  ...PHONES,
])('device files %s', (_title, open) => {
  beforeEach(() => setUp(open));

  it('keeps what a file holds when it is opened again for writing', async () => {
    await write(part, 'hello there');

    await write(part, 'world', 6);

    expect(await read(part)).toBe('hello world');
  });

  it('reads from an offset up to the end', async () => {
    await write(part, 'hello world');

    expect(await read(part, 6)).toBe('world');
  });

  it('hashes only the start that is asked for', async () => {
    const bytes = randomBytes(5_000_000);
    await write(part, bytes);

    const hash = await withReader(files, part, reader => reader.sha256(4_500_001));

    expect(hash).toBe(createHash('sha256').update(bytes.subarray(0, 4_500_001)).digest('hex'));
  });

  it('tells files, folders and missing things apart', async () => {
    await write(part, 'hello');

    expect(await files.stat(part)).toMatchObject({ kind: 'file', size: 5 });
    expect(await files.stat(folderOf(part))).toMatchObject({ kind: 'folder' });
    expect(await files.stat(inside(picked, 'no', 'such'))).toBeNull();
  });

  it('moves a file over another', async () => {
    await write(part, 'new');
    await write(inside(DOWNLOADS, 'a'), 'older');

    await files.moveFile(part, inside(DOWNLOADS, 'a'));

    expect(await read(inside(DOWNLOADS, 'a'))).toBe('new');
    expect(await files.stat(part)).toBeNull();
  });

  it('never moves or copies a file over a folder', async () => {
    await write(part, 'new');
    await write(inside(DOWNLOADS, 'a', 'precious'), 'kept');
    await files.makeFolder(inside(picked, 'a'));

    await expect(files.moveFile(part, inside(DOWNLOADS, 'a'))).rejects.toThrow();
    await expect(files.copyFile(part, inside(picked, 'a'))).rejects.toThrow();
    expect(await read(inside(DOWNLOADS, 'a', 'precious'))).toBe('kept');
  });

  it.each([5, 2_000_000])('copies %i bytes over a file in a picked folder', async (size) => {
    const target = inside(picked, 'logs', '2026', '[1] 50% #é?|🫖.log');
    await files.makeFolder(folderOf(target));
    await write(part, 'old');
    await files.copyFile(part, target);
    await write(part, 'x'.repeat(size));

    await files.copyFile(part, target);

    expect(await files.list(folderOf(target))).toMatchObject([{ name: target.names[2], size }]);
    expect(await read(target, size - 2)).toBe('xx');
    expect(await files.stat(part)).toMatchObject({ size });
    expect(await namesIn(WORK)).toEqual(['id']);
  });

  it('refuses to make a folder where a file is', async () => {
    await write(part, 'hello');
    await files.copyFile(part, inside(picked, 'a'));

    await expect(files.makeFolder(inside(picked, 'a'))).rejects.toThrow();
  });

  it('erases app storage, and leaves a picked folder alone', async () => {
    await write(part, 'hello');
    await files.copyFile(part, inside(picked, 'a'));

    await eraseAppStorage(files);

    expect(await files.stat(part)).toBeNull();
    expect(await namesIn(picked)).toEqual(['a']);
  });
});

describe.each(PHONES)('a picked folder %s', (_title, open) => {
  beforeEach(() => setUp(open));

  async function copyIn(name, content) {
    await write(part, content);
    await files.copyFile(part, inside(picked, name));
  }

  function refuse() {
    throw new Error('Refused');
  }

  it('has the name that the user sees', async () => {
    expect((await files.pickFolder()).name).toBe('picked');
  });

  it('has nothing under the final name while a copy is written', async () => {
    fakePhone.onCopy = vi.fn(() => readdirSync(join(fakePhone.home, 'picked')));

    await copyIn('a', 'new');

    expect(fakePhone.onCopy).toHaveLastReturnedWith([expect.stringMatching(/\.part$/)]);
  });

  it('still has the old file while the new one is written', async () => {
    await copyIn('a', 'old');
    fakePhone.onCopy = vi.fn(() => readFileSync(join(fakePhone.home, 'picked/a'), 'utf8'));

    await copyIn('a', 'new');

    expect(fakePhone.onCopy).toHaveLastReturnedWith('old');
  });

  it.each([
    ['the copy fails part-way', { onCopy: refuse }],
    ['nothing can be renamed', { onRename: refuse }],
    ['the new one cannot take its name', { onRename: from => from.endsWith('.part') && refuse() }],
  ])('keeps the old file, and nothing else, when %s', async (_cause, faults) => {
    await copyIn('a', 'old');
    Object.assign(fakePhone, faults);

    await expect(copyIn('a', 'new')).rejects.toThrow('Refused');

    expect(await namesIn(picked)).toEqual(['a']);
    expect(readFileSync(join(fakePhone.home, 'picked/a'), 'utf8')).toBe('old');
  });
});
