import type { HostConnection } from '../connections/host-connection';
import type { DeviceFiles } from './device-files';
import type { Ledger } from './ledger';
import type { TransferEntry } from './transfer';
import { Failure } from '@shellhaul/model/failure';
import { sha256OnHost } from '../remote/sha256';
import { sha256OnPhone } from './device-files';

/** A shell's time for each argument grows with how many it was given. */
const FILES_PER_COMMAND = 1000;

/** Compares the SHA-256 of each file that arrived with the one that the host computes now. */
export async function verifyEntries(
  connection: HostConnection,
  deviceFiles: DeviceFiles,
  ledger: Ledger,
): Promise<void> {
  const files = ledger.entries.filter(({ kind, state }) => kind === 'file' && state === 'done');
  // A log may have grown since it was downloaded, so only the part that was taken counts.
  const isDownload = ledger.transfer.direction === 'down';
  const requests = files.map(({ remotePath, size }) => {
    return { path: remotePath, length: isDownload ? size : undefined };
  });
  const hashes: (string | undefined)[] = [];
  while (requests.length > 0) {
    hashes.push(...await sha256OnHost(connection, requests.splice(0, FILES_PER_COMMAND)));
  }
  if (hashes.every(hash => hash === undefined)) {
    const message = 'The host could not compute SHA-256. The files may be gone from it, it may '
      + 'lack sha256sum, or this account may not run commands.';
    throw new Failure('cannot-verify', message);
  }

  const verdicts = { same: 0, different: 0, unchecked: 0 };
  for (const [index, file] of files.entries()) {
    const verdict = judge(file.sha256 ?? await hashIfKept(deviceFiles, file), hashes[index]);
    verdicts[verdict] += 1;
    ledger.updateEntry(file.position, { verdict });
  }
  await ledger.update({ verdicts });
}

async function hashIfKept(
  deviceFiles: DeviceFiles,
  { devicePath }: TransferEntry,
): Promise<string | undefined> {
  const kept = await deviceFiles.stat(devicePath);
  return kept?.kind === 'file' ? sha256OnPhone(deviceFiles, devicePath, kept.size) : undefined;
}

function judge(onPhone?: string, onHost?: string): NonNullable<TransferEntry['verdict']> {
  if (onPhone === undefined || onHost === undefined) {
    return 'unchecked';
  }
  return onHost === onPhone ? 'same' : 'different';
}
