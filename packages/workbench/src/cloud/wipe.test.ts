import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MemoryServer } from '../../../../test/api/memory-server';
import { openSqliteDriver } from '../../../../test/device/sqlite-driver';
import { hostData } from '../../../../test/samples';
import { editHost, hostLabels } from '../../../../test/sync/hosts';
import { restart, twoPhones } from '../../../../test/sync/phones';
import { destinationOf } from '../connections/destination';
import { DOWNLOADS, inside, WORK } from '../transfers/device-files';
import { wipeDevice } from './wipe';

const MARK = 'planted-mark';

let server;
beforeAll(async () => server = await new MemoryServer().listen());
afterAll(() => server.stop());

async function wipedPhone() {
  const [phone, other] = await twoPhones(server);
  const { device } = phone;
  const hostId = await phone.library.save('host', hostData({ label: MARK }));
  await editHost(phone, hostId, { port: 2 });
  await phone.connections.passwords.remember(hostId, 'hunter2');
  const key = await phone.keys.generate(MARK);
  await phone.keys.noteInstalled(key.id, destinationOf(phone.library, hostId));
  await phone.sealer.seal(new Uint8Array(1));
  await phone.backups.exportFile();
  for (const folder of [DOWNLOADS, WORK]) {
    await device.deviceFiles.makeFolder(folder);
    writeFileSync(device.deviceFiles.locate(inside(folder, 'kept.txt')), MARK);
  }
  await phone.sync.now();

  await device.quit();
  await wipeDevice(device);
  return { phone, other, device };
}

describe('wiping the phone', () => {
  it('leaves no secret', async () => {
    const { device } = await wipedPhone();

    expect([...device.secureStore.items.keys()]).toEqual([]);
  });

  it('leaves no row in any table', async () => {
    const { device } = await wipedPhone();
    const sqlite = openSqliteDriver(device.databasePath);

    const tables = await sqlite.all(`SELECT name FROM sqlite_schema WHERE type = 'table'`, []);
    const readRows = table => sqlite.all(`SELECT * FROM ${table.name}`, []);
    const rows = await Promise.all(tables.map(readRows));
    await sqlite.close();

    expect(rows.flat()).toEqual([]);
  });

  it('leaves nothing readable in any file, the database’s free pages included', async () => {
    const { device } = await wipedPhone();

    const marked = readdirSync(device.folder, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .filter(entry => readFileSync(join(entry.parentPath, entry.name)).includes(MARK));

    expect([...marked, ...device.documents.shared]).toEqual([]);
  });

  it('starts the app as new', async () => {
    const { phone } = await wipedPhone();

    const restarted = await restart(phone);

    expect(restarted.store.get(restarted.account.state)).toEqual({ kind: 'signed-out' });
    expect(hostLabels(restarted)).toEqual([]);
  });

  it('deletes nothing from other devices', async () => {
    const { phone, other } = await wipedPhone();
    await restart(phone);

    await other.sync.now();

    expect(hostLabels(other)).toEqual([MARK]);
  });
});
