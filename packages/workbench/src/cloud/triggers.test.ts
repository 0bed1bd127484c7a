import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MemoryServer } from '../../../../test/api/memory-server';
import { LAPSED, SUBSCRIBED } from '../../../../test/api/test-server';
import { addHosts, hostLabels } from '../../../../test/sync/hosts';
import { emailOf, restart, syncingPhone, twoPhones } from '../../../../test/sync/phones';
import { syncInBackground } from './triggers';

let server;
beforeAll(async () => server = await new MemoryServer().listen());
afterAll(() => server.stop());

function statusOf({ store, sync }) {
  return store.get(sync.status).title;
}

async function openApp() {
  const phone = await syncingPhone(server);
  phone.device.foreground.set(true);
  await expect.poll(() => statusOf(phone)).toBe('Up to date');
  return phone;
}

describe('sync', () => {
  it('runs after an edit', async () => {
    const phone = await openApp();

    const [id] = await addHosts(phone, 1);

    await expect.poll(() => server.dump()).toContain(id);
  });

  it('runs on coming to the foreground', async () => {
    const [phone, other] = await twoPhones(server);
    await addHosts(other, 1);
    await other.sync.now();

    phone.device.foreground.set(true);

    await expect.poll(() => hostLabels(phone)).toEqual(['host-1']);
  });

  it('runs after a renewal, also if the phone heard only the refusal of the lapse', async () => {
    const phone = await openApp();
    await phone.account.refresh();
    phone.wire.loseNextAnswer('GET /account');
    await server.grant(emailOf(phone), LAPSED);
    await expect.poll(() => phone.store.get(phone.sync.engine.state).kind).toBe('refused');
    const [id] = await addHosts(phone, 1);

    await server.grant(emailOf(phone), SUBSCRIBED);
    await phone.account.refresh();

    await expect.poll(() => server.dump()).toContain(id);
  });

  async function editOffline() {
    const phone = await openApp();
    phone.device.online.set(false);
    const [id] = await addHosts(phone, 1);
    return { phone, id };
  }

  it('says that it is offline', async () => {
    const { phone } = await editOffline();

    expect(statusOf(phone)).toBe('Offline — changes saved locally');
  });

  it('runs on reconnect', async () => {
    const { phone, id } = await editOffline();

    phone.device.online.set(true);

    await expect.poll(() => server.dump()).toContain(id);
  });

  it('sends an edit that was made just before leaving the app', async () => {
    const phone = await openApp();

    const [id] = await addHosts(phone, 1);
    phone.device.foreground.set(false);

    await expect.poll(() => server.dump()).toContain(id);
  });

  it('runs as the background task of a locked phone', async () => {
    const phone = await syncingPhone(server);
    const [id] = await addHosts(phone, 1);
    phone.device.secureStore.locked = true;

    await syncInBackground(await restart(phone));

    expect(await server.dump()).toContain(id);
  });

  it('sends nothing once it is turned off', async () => {
    const phone = await openApp();

    await phone.sync.turnOff();
    const [id] = await addHosts(phone, 1);
    await syncInBackground(await restart(phone));

    expect(phone.wire.transcript()).not.toContain(id);
  });

  it('shows for a record the very payload that it sends', async () => {
    const phone = await syncingPhone(server);
    const [id] = await addHosts(phone, 1);
    const shown = JSON.stringify(phone.sync.payloadOf(phone.library.get('host', id)));

    await phone.sync.now();

    expect(phone.wire.bodiesOf('POST /sync')[0]).toContain(`"records":[${shown}]`);
  });
});
