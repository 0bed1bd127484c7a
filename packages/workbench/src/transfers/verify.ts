import type { HostConnection } from '../connections/host-connection';
import type { Ledger } from './ledger';
import type { TransferEntry } from './transfer';
import { Failure } from '@shellhaul/model/failure';
import { sha256OnHost } from '../remote/sha256';

/** Compares the SHA-256 of each file that arrived with the one that the host computes now. */
export async function verifyEntries(connection: HostConnection, ledger: Ledger): Promise<void> {
  const files = ledger.entries.filter(({ kind, state }) => kind === 'file' && state === 'done');
  // A log may have grown since it was downloaded, so only the part that was taken counts.
  const isDownload = ledger.transfer.direction === 'down';
  const hashes = await sha256OnHost(connection, files.map(({ remotePath, size }) => {
    return { path: remotePath, length: isDownload ? size : undefined };
  }));
  if (hashes.every(hash => hash === undefined)) {
    const message = 'The host could not compute SHA-256. The files may be gone from it, it may '
      + 'lack sha256sum, or this account may not run commands.';
    throw new Failure('cannot-verify', message);
  }

  const verdicts = { same: 0, different: 0, unchecked: 0 };
  files.forEach((file, index) => {
    const verdict = judge(file, hashes[index]);
    verdicts[verdict] += 1;
    ledger.updateEntry(file.position, { verdict });
  });
  await ledger.update({ verdicts });
}

function judge(file: TransferEntry, onHost?: string): NonNullable<TransferEntry['verdict']> {
  if (onHost === undefined) {
    return 'unchecked';
  }
  return onHost === file.sha256 ? 'same' : 'different';
}
