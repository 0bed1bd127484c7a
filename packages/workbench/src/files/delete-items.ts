import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Inventory } from './inventory';
import type { Tally } from './tally';
import type { WalkedEntry } from './walk-tree';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { explainFailure } from '../remote/explain-failure';
import { unlessMissing } from '../remote/regular-file';
import { listFolder } from './list-folder';
import { unlessRefused } from './refusal';
import { nameProblem, showName } from './remote-name';
import { parentOf } from './remote-path';

/** Deletes what was counted and nothing else, so a file that has appeared since then stays. */
export async function deleteItems(sftp: Sftp, inventory: Inventory, tally: Tally): Promise<void> {
  const contents = groupByFolder(inventory.items);

  async function deleteContents(folder: string): Promise<boolean> {
    const deleted = await Promise.all((contents.get(folder) ?? []).map(deleteItem));
    return deleted.every(Boolean);
  }

  async function deleteItem({ kind, path, relativePath }: WalkedEntry): Promise<boolean> {
    if (kind !== 'folder') {
      return tally.step(relativePath, () => deleteFile(sftp, path));
    }
    return await tally.check(relativePath, () => requireSameKind(sftp, path))
      && await deleteContents(path)
      && tally.step(relativePath, () => deleteEmptyFolder(sftp, path));
  }

  await deleteContents(inventory.folder);
}

function groupByFolder(items: WalkedEntry[]): Map<string, WalkedEntry[]> {
  const contents = new Map<string, WalkedEntry[]>();
  for (const item of items) {
    const folder = parentOf(item.path);
    const siblings = contents.get(folder) ?? [];
    siblings.push(item);
    contents.set(folder, siblings);
  }
  return contents;
}

/** While the user decided, a link may have taken the folder's place. */
async function requireSameKind(sftp: Sftp, path: string): Promise<void> {
  const now = await unlessMissing(sftp.lstat(path));
  if (now && now.kind !== 'folder') {
    const message = `${showName(path)} is no longer a folder, and was left alone.`;
    throw new Failure('not-a-folder', message);
  }
}

async function deleteFile(sftp: Sftp, path: string): Promise<void> {
  try {
    await unlessMissing(sftp.unlink(path));
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'delete', path });
  }
}

async function deleteEmptyFolder(sftp: Sftp, path: string): Promise<void> {
  try {
    await unlessMissing(sftp.rmdir(path));
  } catch (error) {
    const leftover = isSshFailure(error, 'sftp-failure') && await explainLeftover(sftp, path);
    throw leftover || await explainFailure(sftp, error, { action: 'delete', path });
  }
}

async function explainLeftover(sftp: Sftp, folder: string): Promise<Failure | undefined> {
  const [left] = await unlessRefused(listFolder(sftp, folder)) ?? [];
  if (!left) {
    return undefined;
  }
  const message = `“${showName(left.name)}” appeared in ${showName(folder)} after the count, `
    + 'so both were kept.';
  return nameProblem(left.name) ?? new Failure('not-empty', message);
}
