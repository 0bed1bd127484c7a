import type { SftpHandle } from '@shellhaul/ssh/sftp';
import type { Original } from '../remote/place-by-rename';
import type { DeviceAttributes, DeviceReader } from './device-files';
import type { Attempt, Finish } from './step';
import type { TransferEntry } from './transfer';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { parentOf } from '../files/remote-path';
import { explainFailure } from '../remote/explain-failure';
import { findOriginal } from '../remote/place-by-rename';
import { unlessMissing, withReadHandle } from '../remote/regular-file';
import { discardTemporary, fillAndClose, NEW_FILE_MODE, PRIVATE_MODE, temporaryPathIn } from '../remote/temporary-file';
import { bytesMatch, hashesMatch } from './compare';
import { withReader } from './device-files';
import { goneFromPhone, sourceChanged } from './failures';
import { keepsTemporary, placeUpload } from './place-upload';
import { readAhead } from './read-ahead';
import { isUnchanged } from './transfer';

const STARTED_AGAIN = 'It changed on this phone, so it was started again.';

interface Upload {
  entry: TransferEntry;
  reader: DeviceReader;
  temporary: string;
  /** The file that it replaces. */
  original: Original | null;
}

/** Uploads into a temporary file beside the target, which gets its name only when it is whole. */
export async function uploadFile(attempt: Attempt, listed: TransferEntry): Promise<Finish | void> {
  const { sftp, ledger, deviceFiles } = attempt;
  const entry = await restartIfChanged(attempt, listed);
  const path = entry.remotePath;
  let temporary: string | undefined;
  try {
    const original = entry.overwrite ? await unlessMissing(findOriginal(sftp, path)) : null;
    const folder = parentOf(original?.path ?? path);
    temporary = temporaryPathIn(folder, `${ledger.transfer.id}-${entry.position}`);
    const upload = { entry, temporary, original };
    return await withReader(deviceFiles, entry.devicePath, (reader) => {
      return send(attempt, { ...upload, reader });
    });
  } catch (error) {
    const action = entry.overwrite ? 'replace' : 'create';
    const failure = await explainFailure(sftp, error, { action, path });
    if (temporary && !keepsTemporary(failure)) {
      await discardTemporary(sftp, temporary);
      ledger.updateEntry(entry.position, { doneBytes: 0 });
    }
    throw failure;
  }
}

async function send(attempt: Attempt, upload: Upload): Promise<Finish | void> {
  const { sftp, ledger } = attempt;
  const { entry, reader, temporary, original } = upload;

  const kept = entry.temporaryPath ? await unlessMissing(sftp.lstat(temporary)) : null;
  if (entry.temporaryPath && !kept && await isPlacedAlready(attempt, upload)) {
    const sha256 = await reader.sha256(entry.size);
    ledger.updateEntry(entry.position, { sha256, doneBytes: entry.size });
    return;
  }

  const canResume = kept?.kind === 'file' && entry.doneBytes > 0 && kept.size >= entry.doneBytes;
  if (kept && !canResume) {
    await sftp.unlink(temporary);
  }
  const handle = await (canResume ? sftp.open(temporary, 'write') : create(attempt, upload));
  await fill(attempt, upload, handle, canResume ? entry.doneBytes : 0);

  if (!isUnchanged(entry, await statSource(attempt, entry))) {
    throw sourceChanged(entry.label);
  }
  stopIfAborted(attempt.signal);
  return placeUpload(attempt, temporary, entry.remotePath, original);
}

async function create(attempt: Attempt, upload: Upload): Promise<SftpHandle> {
  const { entry, temporary, original } = upload;
  // Stored first, so that the file can be cleared away whatever happens next.
  attempt.ledger.updateEntry(entry.position, { temporaryPath: temporary, doneBytes: 0 });
  await attempt.ledger.save();
  const mode = original ? PRIVATE_MODE : NEW_FILE_MODE;
  return attempt.pacer.time(() => attempt.sftp.open(temporary, 'create', mode));
}

async function fill(
  { sftp, ledger, pacer, signal }: Attempt,
  { entry: { position, label, size }, reader, original }: Upload,
  handle: SftpHandle,
  start: number,
): Promise<void> {
  const readSource = readAhead(reader, size);

  function read(offset: number, length: number): Uint8Array {
    const bytes = readSource(offset, length);
    if (bytes.length < length) {
      throw sourceChanged(label);
    }
    return bytes;
  }

  const filling = fillAndClose(sftp, handle, { size, read }, {
    start,
    pacer,
    signal,
    flush: original !== null,
    onWritten: doneBytes => ledger.updateEntry(position, { doneBytes }),
  });
  const hashing = reader.sha256(size);
  // The reader must stay open until both have ended.
  await Promise.allSettled([filling, hashing]);
  await filling;
  ledger.updateEntry(position, { sha256: await hashing });
}

/** The link may have dropped after the host renamed the file, and before it could say so. */
async function isPlacedAlready(attempt: Attempt, { entry, reader }: Upload): Promise<boolean> {
  const { remotePath, size } = entry;
  const placed = await unlessMissing(attempt.sftp.stat(remotePath));
  if (placed?.kind !== 'file' || placed.size !== size) {
    return false;
  }
  const matches = await hashesMatch(attempt, remotePath, reader, size);
  return matches ?? withReadHandle(attempt.sftp, remotePath, (handle) => {
    return bytesMatch(attempt, handle, reader, { start: 0, end: size });
  });
}

async function restartIfChanged(attempt: Attempt, entry: TransferEntry): Promise<TransferEntry> {
  const { size, modifiedMs } = await statSource(attempt, entry);
  if (!isUnchanged(entry, { size, modifiedMs })) {
    const note = entry.temporaryPath ? STARTED_AGAIN : undefined;
    attempt.ledger.updateEntry(entry.position, { size, modifiedMs, doneBytes: 0, note });
  }
  return attempt.ledger.entries[entry.position]!;
}

async function statSource(attempt: Attempt, entry: TransferEntry): Promise<DeviceAttributes> {
  const source = await attempt.deviceFiles.stat(entry.devicePath);
  if (source?.kind !== 'file') {
    throw goneFromPhone(entry.label);
  }
  return source;
}
