import type { Attempt, Finish, Step, Steps } from './step';
import type { Transfer, TransferEntry } from './transfer';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { isFailure } from '@shellhaul/model/failure';
import { parentOf } from '../files/remote-path';
import { isInDownloads } from './device-files';
import { downloadFile } from './download-file';
import { checkRoomOnPhone, toFailure } from './failures';
import { runPool } from './file-pool';
import { listOnHost } from './list-on-host';
import { listOnPhone } from './list-on-phone';
import { makeFolderOnHost } from './place-upload';
import { makeFolderOnPhone } from './save-download';
import { uploadFile } from './upload-file';

const STEPS: Record<Transfer['direction'], Steps> = {
  up: { list: listOnPhone, makeFolder: makeFolderOnHost, moveFile: uploadFile },
  down: { list: listOnHost, makeFolder: makeFolderOnPhone, moveFile: downloadFile },
};

/** These would befall every other file too. */
const ENDS_THE_ATTEMPT = ['cancelled', 'connection-lost', 'disk-full', 'phone-full'];

/** Takes every pending entry as far as it will go. One that fails does not hold up the rest. */
export async function runAttempt(
  parts: Omit<Attempt, 'sftp' | 'listedEarlier' | 'finishes'>,
): Promise<void> {
  const { ledger, connection, signal } = parts;
  const listed = ledger.entries.filter(entry => entry.kind !== 'unlisted');
  const listedEarlier = new Set(listed.map(entry => entry.position));
  const finishes = new Map<number, Finish>();

  const attempt = await connection.withSftp('transfer', async (sftp) => {
    const lent = { ...parts, sftp, listedEarlier, finishes };
    await runSteps(lent);
    return lent;
  }, { signal, onWaiting: () => ledger.setActivity('waiting') });

  for (const [position, finish] of finishes) {
    await runStep(attempt, finish, [ledger.entries[position]!]);
  }
}

async function runSteps(attempt: Attempt): Promise<void> {
  const { ledger } = attempt;
  const { direction } = ledger.transfer;

  function pending(kind: TransferEntry['kind']): TransferEntry[] {
    return ledger.entries.filter(entry => entry.kind === kind && entry.state === 'pending');
  }

  ledger.setActivity('listing');
  await runStep(attempt, STEPS[direction].list, pending('unlisted'));
  if (direction === 'down') {
    await checkRoomOnPhone(attempt.deviceFiles, roomNeededFor(pending('file')));
  }
  for (const level of byDepth(pending('folder'))) {
    await runStep(attempt, STEPS[direction].makeFolder, withParentMade(attempt, level));
  }

  ledger.setActivity('moving');
  await runStep(attempt, STEPS[direction].moveFile, withParentMade(attempt, pending('file')));
}

function runStep(attempt: Attempt, step: Step, entries: TransferEntry[]): Promise<void> {
  const { ledger, deviceFiles, signal } = attempt;
  return runPool(entries, async (position, mayTryAgain) => {
    stopIfAborted(signal);
    const entry = ledger.entries[position]!;
    try {
      const finish = await step(attempt, entry);
      if (finish) {
        attempt.finishes.set(position, finish);
      } else if (entry.kind !== 'unlisted') {
        ledger.updateEntry(position, { state: 'done', temporaryPath: undefined });
      }
    } catch (error) {
      const failure = await toFailure(deviceFiles, error);
      const { kind, message } = failure;
      if (isFailure(failure, ...ENDS_THE_ATTEMPT)) {
        throw failure;
      }
      if (mayTryAgain && (kind === 'sftp-failure' || kind === 'source-changed')) {
        return kind === 'sftp-failure' ? 'crowded' : 'again';
      }
      ledger.updateEntry(position, { state: 'failed', problem: { kind, message } });
    }
    return 'settled';
  });
}

/** What lies in a folder that could not be made fails for the same reason, without a request. */
function withParentMade({ ledger }: Attempt, entries: TransferEntry[]): TransferEntry[] {
  const unmade = ledger.entries.filter(each => each.kind === 'folder' && each.state === 'failed');
  const problems = new Map(unmade.map(folder => [folder.remotePath, folder.problem]));
  const ready: TransferEntry[] = [];
  for (const entry of entries) {
    const problem = problems.get(parentOf(entry.remotePath));
    if (problem) {
      ledger.updateEntry(entry.position, { state: 'failed', problem });
    } else {
      ready.push(entry);
    }
  }
  return ready;
}

function byDepth(folders: TransferEntry[]): TransferEntry[][] {
  const levels: TransferEntry[][] = [];
  for (const folder of folders) {
    const depth = folder.label.split('/').length;
    levels[depth] ??= [];
    levels[depth].push(folder);
  }
  return levels.filter(level => level.length > 0);
}

/** A file on its way to a picked folder is there twice for a moment. */
function roomNeededFor(files: TransferEntry[]): number {
  let remaining = 0;
  let largestCopy = 0;
  for (const { size, doneBytes, devicePath } of files) {
    remaining += size - doneBytes;
    largestCopy = Math.max(largestCopy, isInDownloads(devicePath) ? 0 : size);
  }
  return remaining + largestCopy;
}
