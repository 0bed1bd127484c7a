import type { Database } from '@shellhaul/workbench/storage/database';
import { openDatabase } from '@shellhaul/workbench/storage/database';
import { MIGRATIONS } from '@shellhaul/workbench/storage/migrate';
import { onTestFinished } from 'vitest';
import { TestDevice } from './test-device';

/** A phone whose app, not yet updated, stored what `fill` writes. It lasts for the current test. */
export async function deviceAtVersion(
  version: number,
  fill: (database: Database, device: TestDevice) => Promise<void>,
): Promise<TestDevice> {
  const device = new TestDevice();
  onTestFinished(() => device.discard());
  const database = await openDatabase(await device.openDatabase());
  await database.exec(`${MIGRATIONS.slice(0, version).join('')} PRAGMA user_version = ${version}`);
  await fill(database, device);
  await database.close();
  return device;
}
