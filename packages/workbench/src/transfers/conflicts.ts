import type { FileAttributes, FileKind, Sftp } from '@shellhaul/ssh/sftp';
import type { DeviceFiles, DevicePath } from './device-files';
import { joinPath } from '../files/remote-path';
import { explainFailure } from '../remote/explain-failure';
import { unlessMissing } from '../remote/regular-file';
import { inside } from './device-files';
import { findFreeName, foldName } from './names';

/** What either end can tell about a file. */
export interface Facts {
  kind: FileKind;
  size: number;
  modifiedMs: number;
}

export interface Conflict {
  name: string;
  incoming: Facts;
  existing: Facts;
  /** Only a file replaces a file, and only a folder merges into a folder. */
  canOverwrite: boolean;
  /** How many more taken names follow this one. */
  remaining: number;
  /** Whether the user chose nothing else, so that skipping it would leave nothing to do. */
  isAlone: boolean;
}

export interface ConflictAnswer {
  choice: 'overwrite' | 'keep-both' | 'skip';
  forAll?: boolean;
}

/** `null` is Cancel: nothing starts at all. */
export type AskConflict = (conflict: Conflict) => Promise<ConflictAnswer | null>;

export const keepBoth: AskConflict = async () => ({ choice: 'keep-both', forAll: true });

/** The folder that things are about to go into. */
export interface Target {
  find: (name: string) => Promise<Facts | null>;
  /** Gives the same text for names that the folder cannot tell apart. */
  fold: (name: string) => string;
}

export interface Arrival {
  name: string;
  /** Asked only when the name is taken. */
  describe: () => Promise<Facts>;
}

export type Settled<Item> = Item & { overwrite: boolean };

/** Gives each arrival its final name, leaving out those that are skipped. `null` is Cancel. */
export async function settleNames<Item extends Arrival>(
  arrivals: Item[],
  target: Target,
  ask: AskConflict,
): Promise<Settled<Item>[] | null> {
  const found = await Promise.all(arrivals.map(({ name }) => target.find(name)));
  const settled: Settled<Item>[] = [];
  const claimed = new Set<string>();
  let remaining = found.filter(existing => existing !== null).length;
  let standing: ConflictAnswer | undefined;

  async function isTaken(name: string): Promise<boolean> {
    return claimed.has(target.fold(name)) || await target.find(name) !== null;
  }

  async function decide(arrival: Item, existing: Facts): Promise<ConflictAnswer | null> {
    remaining -= 1;
    if (standing && standing.choice !== 'overwrite') {
      return standing;
    }
    const incoming = await arrival.describe();
    const canOverwrite = incoming.kind === existing.kind;
    if (standing && canOverwrite) {
      return standing;
    }
    const { name } = arrival;
    const isAlone = arrivals.length === 1;
    const answer = await ask({ name, incoming, existing, canOverwrite, remaining, isAlone });
    standing = answer?.forAll ? answer : standing;
    return answer;
  }

  for (const [index, arrival] of arrivals.entries()) {
    const existing = found[index];
    const answer = existing ? await decide(arrival, existing) : undefined;
    if (answer === null) {
      return null;
    }
    if (answer?.choice === 'skip') {
      continue;
    }
    const needsNewName = answer?.choice === 'keep-both' || claimed.has(target.fold(arrival.name));
    const name = needsNewName ? await findFreeName(arrival.name, isTaken) : arrival.name;
    claimed.add(target.fold(name));
    settled.push({ ...arrival, name, overwrite: answer?.choice === 'overwrite' && !needsNewName });
  }
  return settled;
}

export function factsOf({ kind, size, modifiedSeconds }: FileAttributes): Facts {
  return { kind, size, modifiedMs: modifiedSeconds * 1000 };
}

export function hostFolder(sftp: Sftp, folder: string): Target {
  async function find(name: string): Promise<Facts | null> {
    const path = joinPath(folder, name);
    try {
      const found = await unlessMissing(sftp.lstat(path));
      // A link stands for what it leads to. One that leads nowhere still takes the name.
      const target = found?.kind === 'link' ? await sftp.stat(path).catch(() => found) : found;
      return target && factsOf(target);
    } catch (error) {
      throw await explainFailure(sftp, error, { action: 'create', path });
    }
  }
  return { find, fold: name => name };
}

export function phoneFolder(deviceFiles: DeviceFiles, folder: DevicePath): Target {
  return { find: name => deviceFiles.stat(inside(folder, name)), fold: foldName };
}
