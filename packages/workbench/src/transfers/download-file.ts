import type { SftpHandle } from '@shellhaul/ssh/sftp';
import type { Facts } from './conflicts';
import type { DevicePath } from './device-files';
import type { Attempt } from './step';
import type { TransferEntry } from './transfer';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { explainFailure } from '../remote/explain-failure';
import { readInTurn, readRange } from '../remote/ranges';
import { statRegularFile, withReadHandle } from '../remote/regular-file';
import { bytesMatch, hashesMatch } from './compare';
import { factsOf } from './conflicts';
import { folderOf, inside, isInDownloads, sha256OnPhone, withReader, WORK } from './device-files';
import { checkMaxBytes, sourceChanged } from './failures';
import { saveDownload } from './save-download';
import { isUnchanged } from './transfer';

/** Some files in /proc report no size and never end. */
const MAX_UNSIZED_BYTES = 64_000_000;
const TAIL_BYTES = 64 * 1024;

const STARTED_AGAIN = 'It changed on the host, so it was started again.';
const GREW = 'It grew meanwhile, and was taken up to its size at the start.';

/** Downloads into a part file in app storage, which gets its name only when it is whole. */
export async function downloadFile(attempt: Attempt, entry: TransferEntry): Promise<void> {
  const { sftp, ledger, deviceFiles } = attempt;
  const path = entry.remotePath;
  const part = inside(WORK, ledger.transfer.id, `${entry.position}.part`);
  try {
    // What this attempt has just listed is no FIFO, so its stat and open share a round trip.
    const stat = attempt.pacer.time(() => statRegularFile(sftp, path));
    void Promise.allSettled([stat]);
    if (attempt.listedEarlier.has(entry.position)) {
      await stat;
    }
    await withReadHandle(sftp, path, async (handle) => {
      const started = await findStart(attempt, entry, part, factsOf(await stat));
      const size = await fillPart(attempt, started, part, handle);
      // Verify can read a file in Downloads when it is asked to. Any other goes out of reach.
      const staysInReach = isInDownloads(entry.devicePath);
      const [sha256] = await Promise.all([
        staysInReach ? undefined : sha256OnPhone(deviceFiles, part, size),
        checkSource(attempt, started, part, handle, size),
      ]);
      ledger.updateEntry(entry.position, { size, doneBytes: size, sha256 });
    });
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'read', path });
  }
  await attempt.placeInTurn(() => {
    stopIfAborted(attempt.signal);
    return saveDownload(attempt, ledger.entries[entry.position]!, part);
  });
}

/** Resolves to the entry as it stands now: where it stopped, or back at its first byte. */
async function findStart(
  attempt: Attempt,
  entry: TransferEntry,
  part: DevicePath,
  source: Facts,
): Promise<TransferEntry> {
  const { ledger, deviceFiles } = attempt;
  const { position, remotePath, doneBytes } = entry;
  const kept = await deviceFiles.stat(part);

  if (kept && doneBytes > 0 && kept.size >= doneBytes) {
    if (isUnchanged(entry, source)) {
      return entry;
    }
    const wasAppendedTo = source.size > entry.size && await withReader(
      deviceFiles,
      part,
      reader => hashesMatch(attempt, remotePath, reader, doneBytes),
    );
    if (wasAppendedTo) {
      return entry;
    }
    ledger.updateEntry(position, { note: STARTED_AGAIN });
  }

  checkMaxBytes(entry.label, source.size, ledger.transfer.maxBytes);
  if (kept) {
    await deviceFiles.remove(part);
  }
  ledger.updateEntry(position, { size: source.size, modifiedMs: source.modifiedMs, doneBytes: 0 });
  if (doneBytes > 0) {
    // After a crash, the old resume point must not be taken for one in the new part.
    await ledger.save();
  }
  await deviceFiles.makeFolder(folderOf(part));
  return ledger.entries[position]!;
}

/** Resolves to the number of bytes that the part holds. */
async function fillPart(
  attempt: Attempt,
  { position, label, size, doneBytes }: TransferEntry,
  part: DevicePath,
  handle: SftpHandle,
): Promise<number> {
  const { sftp, ledger, deviceFiles } = attempt;
  const writer = await deviceFiles.openWriter(part);
  try {
    if (size > 0) {
      return await readRange(sftp, handle, { start: doneBytes, end: size }, (bytes, offset) => {
        writer.write(offset, bytes);
        ledger.updateEntry(position, { doneBytes: offset + bytes.length });
      }, attempt);
    }
    const maxBytes = Math.min(ledger.transfer.maxBytes ?? Infinity, MAX_UNSIZED_BYTES);
    const write = (bytes: Uint8Array, offset: number): void => writer.write(offset, bytes);
    const reached = await readInTurn(sftp, handle, { start: 0, end: maxBytes + 1 }, write, attempt);
    checkMaxBytes(label, reached, maxBytes);
    return reached;
  } finally {
    await writer.close();
  }
}

/** Refuses a part that may mix two versions of the file. A log that only grew is fine. */
async function checkSource(
  attempt: Attempt,
  entry: TransferEntry,
  part: DevicePath,
  handle: SftpHandle,
  partSize: number,
): Promise<void> {
  if (entry.size === 0) {
    return;
  }
  const source = factsOf(await attempt.sftp.fstat(handle));
  // Files in /sys report the size of a memory page, whatever they hold.
  const isWhole = partSize === entry.size || entry.remotePath.startsWith('/sys/');
  if (isWhole && isUnchanged(entry, source)) {
    return;
  }

  const grew = source.size > entry.size;
  const tail = { start: Math.max(partSize - TAIL_BYTES, 0), end: partSize };
  const stillMatches = isWhole && await withReader(attempt.deviceFiles, part, async (reader) => {
    const matches = await hashesMatch(attempt, entry.remotePath, reader, partSize);
    return matches ?? (grew && bytesMatch(attempt, handle, reader, tail));
  });
  if (!stillMatches) {
    throw sourceChanged(entry.label);
  }
  if (grew) {
    attempt.ledger.updateEntry(entry.position, { note: GREW });
  }
}
