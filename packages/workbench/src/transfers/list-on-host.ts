import type { FileAttributes, Sftp } from '@shellhaul/ssh/sftp';
import type { SkippedEntry, WalkedEntry } from '../files/walk-tree';
import type { Attempt } from './step';
import type { NewEntry, TransferEntry } from './transfer';
import { sortByName } from '@shellhaul/model/name-order';
import { isSshFailure } from '@shellhaul/ssh/failure';
import pLimit from 'p-limit';
import { requireUtf8 } from '../files/remote-name';
import { joinPath, parentOf } from '../files/remote-path';
import { walkTree } from '../files/walk-tree';
import { explainFailure } from '../remote/explain-failure';
import { KIND_NAMES, requireRegularFile } from '../remote/regular-file';
import { factsOf } from './conflicts';
import { inside } from './device-files';
import { checkMaxBytes, tooManyEntries } from './failures';
import { namesForPhone } from './names';
import { MAX_ENTRIES } from './transfer';

const LINKS_IN_FLIGHT = 64;

/** Finds out what the user chose to download. If that is a link, they meant what it leads to. */
export async function listOnHost(attempt: Attempt, entry: TransferEntry): Promise<void> {
  const { sftp, ledger } = attempt;
  const { maxBytes } = ledger.transfer;
  const path = requireUtf8(entry.remotePath);
  try {
    const attributes = await sftp.stat(path);
    if (attributes.kind === 'folder' && maxBytes === undefined) {
      ledger.add(await listBelow(attempt, entry));
      ledger.updateEntry(entry.position, { kind: 'folder' });
    } else {
      requireRegularFile(path, attributes);
      checkMaxBytes(entry.label, attributes.size, maxBytes);
      ledger.updateEntry(entry.position, asFile(attributes));
    }
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'read', path });
  }
}

async function listBelow(attempt: Attempt, root: TransferEntry): Promise<NewEntry[]> {
  const { sftp, ledger, signal } = attempt;
  const listed = new Map<string, NewEntry>();
  const links: NewEntry[] = [];

  function below(relativePath: string): NewEntry {
    return {
      label: `${root.label}/${relativePath}`,
      remotePath: joinPath(root.remotePath, relativePath),
      devicePath: root.devicePath,
      overwrite: root.overwrite,
    };
  }

  function addSiblings(siblings: WalkedEntry[]): void {
    const names = namesForPhone(siblings.map(sibling => sibling.name));
    siblings.forEach((sibling, index) => {
      const name = names[index]!;
      const folder = listed.get(parentOf(sibling.relativePath)) ?? root;
      const entry: NewEntry = {
        ...below(sibling.relativePath),
        ...(sibling.kind === 'folder' ? { kind: 'folder' } : asFileOrSkipped(sibling, 'It is')),
        devicePath: inside(folder.devicePath, name),
        note: name === sibling.name ? undefined : `Named “${name}” on this phone.`,
      };
      listed.set(sibling.relativePath, entry);
      if (sibling.kind === 'link') {
        links.push(entry);
      }
    });
  }

  const { skipped, truncated } = await walkTree(sftp, root.remotePath, {
    onEntries: addSiblings,
    maxEntries: Math.max(MAX_ENTRIES - ledger.entries.length, 0),
    signal,
  });
  if (truncated) {
    throw tooManyEntries(root.label);
  }
  await pLimit(LINKS_IN_FLIGHT).map(links, async (link) => {
    Object.assign(link, await followLink(sftp, link.remotePath));
  });

  const unnamed: NewEntry[] = [];
  for (const each of skipped) {
    const folder = listed.get(each.relativePath);
    if (folder && each.failure.kind !== 'unsafe-name') {
      Object.assign(folder, asUnlisted(each));
    } else {
      unnamed.push({ ...below(each.relativePath), ...asUnlisted(each) });
    }
  }
  return sortByName([...listed.values(), ...unnamed], entry => entry.label);
}

/** A phone has no links, so one to a file arrives as that file. One to a folder might loop. */
async function followLink(sftp: Sftp, path: string): Promise<Partial<TransferEntry>> {
  try {
    return asFileOrSkipped(await sftp.stat(path), 'It is a link to');
  } catch (error) {
    if (isSshFailure(error, 'not-found', 'permission-denied', 'sftp-failure')) {
      return asSkipped('It is a link that leads nowhere that this account can reach.');
    }
    throw error;
  }
}

function asFile(attributes: FileAttributes): Partial<TransferEntry> {
  return { ...factsOf(attributes), kind: 'file', state: 'pending', problem: undefined };
}

function asFileOrSkipped(attributes: FileAttributes, opening: string): Partial<TransferEntry> {
  const { kind } = attributes;
  return kind === 'file' ? asFile(attributes) : asSkipped(`${opening} ${KIND_NAMES[kind]}.`);
}

function asSkipped(message: string): Partial<TransferEntry> {
  return { state: 'skipped', problem: { kind: 'not-a-file', message } };
}

/** Retry lists a failed entry again. A name that no file can have is never sent to the host. */
function asUnlisted({ failure: { kind, message } }: SkippedEntry): Partial<TransferEntry> {
  const isNoFile = kind === 'unsafe-name' || kind === 'not-a-folder';
  return { kind: 'unlisted', state: isNoFile ? 'skipped' : 'failed', problem: { kind, message } };
}
