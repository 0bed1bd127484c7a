import type { DeviceAttributes, DeviceFiles, DevicePath } from './device-files';
import type { Attempt } from './step';
import type { TransferEntry } from './transfer';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { DOWNLOADS, folderOf, inside, isInDownloads, lastName, sha256OnPhone } from './device-files';
import { findFreeName } from './names';

export async function makeFolderOnPhone(attempt: Attempt, entry: TransferEntry): Promise<void> {
  const { deviceFiles } = attempt;
  try {
    await deviceFiles.makeFolder(entry.devicePath);
  } catch (error) {
    await deviceFiles.makeFolder(await fallBackToDownloads(attempt, entry, error));
  }
}

/** Gives a whole part its name. If the picked folder refuses it, it is kept in Downloads. */
export async function saveDownload(
  attempt: Attempt,
  entry: TransferEntry,
  part: DevicePath,
): Promise<void> {
  const { deviceFiles, ledger } = attempt;
  try {
    await place(deviceFiles, entry, part);
  } catch (error) {
    const wanted = await fallBackToDownloads(attempt, entry, error);
    const folder = folderOf(wanted);
    const name = await findFreeName(lastName(wanted), async (candidate) => {
      return await deviceFiles.stat(inside(folder, candidate)) !== null;
    });
    await keep(deviceFiles, part, inside(folder, name));
    ledger.updateEntry(entry.position, { devicePath: inside(folder, name) });
  }
}

async function place(files: DeviceFiles, entry: TransferEntry, part: DevicePath): Promise<void> {
  const target = entry.devicePath;
  const existing = await files.stat(target);
  const isFree = !existing || (entry.overwrite && existing.kind === 'file');
  if (isFree && isInDownloads(target)) {
    await keep(files, part, target);
  } else if (isFree) {
    await files.copyFile(part, target);
    await files.remove(part);
  } else if (!await isPlacedAlready(files, entry, part, existing)) {
    const message = `${lastName(target)} already exists on this phone, and was left as it is.`;
    throw new Failure('name-taken', message);
  }
}

/** Downloads is not there before its first file, and the user can delete any folder in it. */
async function keep(files: DeviceFiles, part: DevicePath, target: DevicePath): Promise<void> {
  await files.makeFolder(folderOf(target));
  await files.moveFile(part, target);
}

/** The app may have been closed between placing a file and recording that. */
async function isPlacedAlready(
  files: DeviceFiles,
  { devicePath, size }: TransferEntry,
  part: DevicePath,
  existing: DeviceAttributes,
): Promise<boolean> {
  return existing.kind === 'file'
    && existing.size === size
    && await sha256OnPhone(files, part, size) === await sha256OnPhone(files, devicePath, size);
}

/** Resolves to the entry's place in Downloads, or rethrows an error that is no refusal. */
async function fallBackToDownloads(
  { ledger }: Attempt,
  { devicePath }: TransferEntry,
  error: unknown,
): Promise<DevicePath> {
  if (isFailure(error) || isInDownloads(devicePath)) {
    throw error;
  }
  if (!ledger.transfer.wasRefused) {
    await ledger.update({ wasRefused: true });
  }
  return inside(DOWNLOADS, ...devicePath.names);
}
