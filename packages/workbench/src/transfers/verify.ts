import type { HostConnection } from '../connections/host-connection';
import type { DeviceFiles } from './device-files';
import type { Ledger } from './ledger';
import type { TransferEntry } from './transfer';
import { Failure } from '@shellhaul/model/failure';
import { sha256OnHost, sha256Together } from '../remote/sha256';
import { sha256OnPhone } from './device-files';

/** A shell's time for each argument grows with how many it was given. */
const FILES_PER_COMMAND = 1000;
/** Below this, starting a process takes a host longer than the hashing. */
const SMALL_FILE_BYTES = 1_000_000;

interface Hashed {
  file: TransferEntry;
  onPhone: string | undefined;
  onHost: string | undefined;
}

/** Compares the SHA-256 of each file that arrived with the one that the host computes now. */
export async function verifyEntries(
  connection: HostConnection,
  deviceFiles: DeviceFiles,
  ledger: Ledger,
): Promise<void> {
  const files = ledger.entries.filter(({ kind, state }) => kind === 'file' && state === 'done');
  const isDownload = ledger.transfer.direction === 'down';
  const hashed: Hashed[] = [];
  while (files.length > 0) {
    const some = files.splice(0, FILES_PER_COMMAND);
    hashed.push(...await hashBothEnds(connection, deviceFiles, some, isDownload));
  }
  if (hashed.every(({ onHost }) => onHost === undefined)) {
    const message = 'The host could not compute SHA-256. The files may be gone from it, it may '
      + 'lack sha256sum, or this account may not run commands.';
    throw new Failure('cannot-verify', message);
  }

  const verdicts = { same: 0, different: 0, unchecked: 0 };
  for (const { file, onPhone, onHost } of hashed) {
    const verdict = judge(onPhone, onHost);
    verdicts[verdict] += 1;
    ledger.updateEntry(file.position, { verdict });
  }
  await ledger.update({ verdicts });
}

/** Small files are hashed together first. Whatever that leaves in doubt is then hashed alone. */
async function hashBothEnds(
  connection: HostConnection,
  deviceFiles: DeviceFiles,
  files: TransferEntry[],
  isDownload: boolean,
): Promise<Hashed[]> {
  const small = files.filter(file => file.size < SMALL_FILE_BYTES);
  const together = await sha256Together(connection, small.map(file => file.remotePath));
  const hashed: Hashed[] = [];
  for (const file of files) {
    const onPhone = file.sha256 ?? await hashIfKept(deviceFiles, file);
    hashed.push({ file, onPhone, onHost: together.get(file.remotePath) });
  }

  const doubtful = hashed.filter(({ onPhone, onHost }) => judge(onPhone, onHost) !== 'same');
  if (doubtful.length > 0) {
    // A log may have grown since it was downloaded, so only the part that was taken counts.
    const alone = await sha256OnHost(connection, doubtful.map(({ file }) => {
      return { path: file.remotePath, length: isDownload ? file.size : undefined };
    }));
    doubtful.forEach((each, index) => each.onHost = alone[index]);
  }
  return hashed;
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
