import type { DeviceFiles } from './device-files';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import prettyBytes from 'pretty-bytes';
import { showName } from '../files/remote-name';
import { MAX_ENTRIES } from './transfer';

/** Left free on the phone, so that the database and other apps can still write. */
const SPARE_BYTES = 20_000_000;

export function sourceChanged(label: string): Failure {
  const message = `${showName(label)} kept changing while it was copied. `
    + 'Try again when it is at rest.';
  return new Failure('source-changed', message);
}

export function goneFromPhone(label: string): Failure {
  const message = `${showName(label)} is gone from this phone, or Shellhaul’s access to it has `
    + 'ended. Pick it again.';
  return new Failure('not-found', message);
}

export function tooManyEntries(label: string): Failure {
  const message = `${showName(label)} is too large: one transfer takes `
    + `${countOf(MAX_ENTRIES, 'file')} and folders at most. `
    + 'Choose less, or pack it into an archive.';
  return new Failure('too-many', message);
}

export function checkMaxBytes(label: string, size: number, maxBytes = Infinity): void {
  if (size > maxBytes) {
    const message = `${showName(label)} is over the limit of ${prettyBytes(maxBytes)}.`;
    throw new Failure('too-large', message);
  }
}

export async function checkRoomOnPhone(deviceFiles: DeviceFiles, bytes: number): Promise<void> {
  const missing = bytes + SPARE_BYTES - await deviceFiles.freeBytes();
  if (missing > 0) {
    const message = `This phone’s storage is too full. Free ${prettyBytes(missing)}, then retry.`;
    throw new Failure('phone-full', message);
  }
}

/** The host's failures come named. The phone's file system throws plain errors, with no code. */
export async function toFailure(deviceFiles: DeviceFiles, error: unknown): Promise<Failure> {
  if (isFailure(error)) {
    return error;
  }
  if (await deviceFiles.freeBytes() < SPARE_BYTES) {
    return new Failure('phone-full', 'This phone’s storage is full. Free some space, then retry.');
  }
  const detail = error instanceof Error ? error.message : String(error);
  return new Failure('phone-error', `This phone could not use the file: ${detail}`);
}
