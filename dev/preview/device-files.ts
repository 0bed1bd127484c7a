import type { DeviceFiles, DevicePath, Picked } from '@shellhaul/workbench/transfers/device-files';
import type { MemoryItem } from './memory-files';
import { folderOf, inside, lastName } from '@shellhaul/workbench/transfers/device-files';
import { MemoryFiles } from './memory-files';

/** Every file is held in the page's memory. */
const FREE_BYTES = 1_000_000_000;

/**
 * Picking uses the browser's file chooser. A page cannot write to a folder, so sharing a file and
 * copying it to a picked folder are both a browser download.
 */
export function createBrowserDeviceFiles(): DeviceFiles {
  const opening = openCachedFiles();
  return {
    pickFiles: async folder => pickFiles(await opening, folder),
    pickFolder: async () => pickFolder(await opening),
    share: async file => download(await opening, file),
    stat: async path => (await opening).stat(path),
    list: async folder => (await opening).list(folder),
    makeFolder: async folder => (await opening).makeFolder(folder),
    remove: async path => (await opening).remove(path),
    openReader: async file => (await opening).openReader(file),
    openWriter: async file => (await opening).openWriter(file),
    moveFile: async (from, to) => (await opening).moveFile(from, to),
    copyFile: async (from, to) => {
      const files = await opening;
      await files.copyFile(from, to);
      download(files, to);
    },
    freeBytes: async () => FREE_BYTES,
  };
}

/** Mirrors the files in the browser's cache storage, so that they outlast a reload. */
async function openCachedFiles(): Promise<MemoryFiles> {
  const cache = await caches.open('device-files');
  const items = new Map<string, MemoryItem>();
  for (const response of await cache.matchAll()) {
    const { key, kind, modifiedMs } = JSON.parse(response.headers.get('item')!);
    const bytes = new Uint8Array(await response.arrayBuffer());
    items.set(key, { kind, modifiedMs, bytes, size: bytes.length });
  }

  return new MemoryFiles(items, (key, item) => {
    if (!item) {
      return cache.delete(`/${key}`);
    }
    const { kind, modifiedMs, bytes, size } = item;
    const headers = { item: JSON.stringify({ key, kind, modifiedMs }) };
    return cache.put(`/${key}`, new Response(bytes.subarray(0, size), { headers }));
  });
}

async function pickFiles(files: MemoryFiles, folder: DevicePath): Promise<Picked[]> {
  const picked: Picked[] = [];
  for (const file of await choose({ multiple: true })) {
    const path = inside(folder, String(picked.length));
    await copyIn(files, file, path);
    picked.push({ name: file.name, path });
  }
  return picked;
}

/** A browser reports only a folder's files, so an empty folder reads as a refusal. */
async function pickFolder(files: MemoryFiles): Promise<Picked | null> {
  const chosen = await choose({ webkitdirectory: true });
  const name = chosen[0]?.webkitRelativePath.split('/')[0];
  if (name === undefined) {
    return null;
  }
  const path = { root: `picked:${name}`, names: [] };
  await files.remove(path);
  for (const file of chosen) {
    await copyIn(files, file, inside(path, ...file.webkitRelativePath.split('/').slice(1)));
  }
  return { name, path };
}

async function copyIn(files: MemoryFiles, file: File, path: DevicePath): Promise<void> {
  await files.makeFolder(folderOf(path));
  await files.writeWhole(path, new Uint8Array(await file.arrayBuffer()));
}

function choose(settings: { multiple?: true; webkitdirectory?: true }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, settings);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files ?? []]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function download(files: MemoryFiles, file: DevicePath): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([files.readWhole(file)]));
  link.download = lastName(file);
  link.click();
}
