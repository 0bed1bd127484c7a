import type { DataOf, LiveRecord, RecordType } from '@shellhaul/model/records';
import type { ApiDevice } from './client';
import { randomUUID } from 'node:crypto';
import { stamp } from './client';

/** Puts a new record on the server, by default in the device's personal workspace. */
export async function addRecord<Type extends RecordType>(
  device: ApiDevice,
  type: Type,
  data: DataOf<Type>,
  workspaceId: string = device.account.personalWorkspaceId,
): Promise<LiveRecord<Type>> {
  const record = { type, id: randomUUID(), workspaceId, updatedAt: stamp(0), data };
  const { rejected: [rejection] } = await device.push([record]);
  if (rejection) {
    throw new Error(rejection.reason);
  }
  return record as LiveRecord<Type>;
}

/** Changes some fields of a record, now. */
export async function changeRecord(
  device: ApiDevice,
  record: LiveRecord,
  fields: object,
): Promise<void> {
  const stamps = { baseUpdatedAt: record.updatedAt, updatedAt: new Date().toISOString() };
  await device.push([{ ...record, ...stamps, data: { ...record.data, ...fields } }]);
}

/** The data of every live record of one type that the server holds. */
export async function dataOnServer(device: ApiDevice, type: RecordType): Promise<unknown[]> {
  const { records } = await device.pull();
  return records.filter(record => record.type === type).flatMap(record => record.data ?? []);
}
