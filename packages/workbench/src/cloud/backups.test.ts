import { DAY_MS } from '@shellhaul/model/access';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MemoryServer } from '../../../../test/api/memory-server';
import { addHosts } from '../../../../test/sync/hosts';
import { restart, syncingPhone } from '../../../../test/sync/phones';
import { syncInBackground } from './triggers';

let server;
beforeAll(async () => server = await new MemoryServer().listen());
afterAll(() => server.stop());

async function phoneWithOneDailyBackup() {
  const phone = await syncingPhone(server);
  await addHosts(phone, 1);
  await phone.dailyBackup.turnOn();
  return restart(phone);
}

describe('a backup', () => {
  it('is listed with its device and counts, and needs no sync', async () => {
    const phone = await syncingPhone(server);
    await phone.sync.turnOff();
    await addHosts(phone, 2);

    await phone.backups.create();

    expect(await phone.backups.list())
      .toMatchObject([{ kind: 'manual', deviceName: 'Test phone', counts: { host: 2 } }]);
  });
});

describe('the daily backup', () => {
  it.each([
    ['is made a day later if something changed', { days: 1, newHosts: 1 }, 2],
    ['is not made again on the same day', { days: 0.9, newHosts: 1 }, 1],
    ['is not made if nothing changed', { days: 1, newHosts: 0 }, 1],
    ['is not held off by a clock that was set back', { days: -365, newHosts: 1 }, 2],
  ])('%s', async (_title, { days, newHosts }, expected) => {
    const phone = await phoneWithOneDailyBackup();
    await addHosts(phone, newHosts);

    phone.device.clockErrorMs = days * DAY_MS;
    await syncInBackground(phone);

    expect(await phone.backups.list()).toHaveLength(expected);
  });

  it('says why it was not made', async () => {
    const phone = await syncingPhone(server);
    await addHosts(phone, 1);
    phone.wire.stop();

    await phone.dailyBackup.turnOn();

    expect(phone.store.get(phone.dailyBackup.problem)).toContain('could not be reached');
  });
});
