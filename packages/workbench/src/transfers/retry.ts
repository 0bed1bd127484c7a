import type { AskConflict, ConflictAnswer } from './conflicts';
import type { Ledger } from './ledger';
import type { Ends } from './plan';
import type { NewEntry, TransferEntry } from './transfer';
import { nameOf, parentOf } from '../files/remote-path';
import { folderOf } from './device-files';
import { planDownload, planUpload } from './plan';

type Changes = Map<number, Partial<TransferEntry>>;

const PENDING = { state: 'pending', problem: undefined } as const;
const SKIPPED = { state: 'skipped' } as const;

/**
 * How the failed entries change for another attempt: all of them, or the one at `position`. Where
 * a name was taken while the file was on its way, the user is asked now. `null` is Cancel.
 */
export async function planRetry(
  ends: Ends,
  { transfer, entries }: Ledger,
  position?: number,
): Promise<Changes | null> {
  const failed = entries.filter((entry) => {
    const isWanted = position === undefined || entry.position === position;
    // A file that is retried alone still needs its folder.
    return entry.state === 'failed' && (isWanted || entry.kind === 'folder');
  });
  const changes: Changes = new Map(failed.map(entry => [entry.position, PENDING]));

  const taken = failed.filter(each => each.kind === 'file' && each.problem?.kind === 'name-taken');
  const asking = { ...ends, ask: askAsOneSeries(ends.ask, taken.length, entries.length === 1) };
  for (const entry of taken) {
    const { remotePath, devicePath } = entry;
    const source = { name: nameOf(remotePath), path: devicePath };
    const planned = transfer.direction === 'up'
      ? await planUpload(asking, [source], parentOf(remotePath))
      : await planDownload(asking, [remotePath], folderOf(devicePath));
    if (!planned) {
      return null;
    }
    changes.set(entry.position, planned[0] ? renamed(entry, planned[0]) : SKIPPED);
  }
  return changes;
}

function renamed(entry: TransferEntry, planned: NewEntry): Partial<TransferEntry> {
  const folders = entry.label.split('/').slice(0, -1);
  return { ...planned, ...PENDING, label: [...folders, planned.label].join('/') };
}

/** The files lie in different folders and are planned one by one, yet "for all" covers them all. */
function askAsOneSeries(ask: AskConflict, count: number, isAlone: boolean): AskConflict {
  let remaining = count;
  let standing: ConflictAnswer | undefined;
  return async (conflict) => {
    remaining -= 1;
    if (standing && (standing.choice !== 'overwrite' || conflict.canOverwrite)) {
      return standing;
    }
    const answer = await ask({ ...conflict, remaining, isAlone });
    standing = answer?.forAll ? answer : standing;
    return answer;
  };
}
