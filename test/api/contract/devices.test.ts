import { once } from 'node:events';
import { request } from 'node:http';
import { deviceListSchema } from '@shellhaul/model/api/devices';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newSubscriber, secondPhone } from '../client';
import { pairedBrowser } from '../pairing';
import { BOTH_SERVERS } from './both-servers';

describe.each(BOTH_SERVERS)('devices and accounts on %s', (_name, start) => {
  let server;
  let nowMs = Date.now();
  beforeAll(async () => {
    server = await start({ now: () => new Date(nowMs) });
  });
  afterAll(() => server.stop());

  async function devicesOf(phone) {
    return deviceListSchema.parse(await phone.ask('GET /devices')).devices;
  }

  it('lists the devices oldest first, and marks the one that asks', async () => {
    const phone = await newSubscriber(server);
    nowMs += 1000;
    const tablet = await secondPhone(server, phone);

    expect(await devicesOf(tablet)).toMatchObject([
      { id: phone.account.deviceId, name: 'Test phone', kind: 'phone', isCurrent: false },
      { id: tablet.account.deviceId, name: 'Second phone', kind: 'phone', isCurrent: true },
    ]);
  });

  it('notes when a device was last seen', async () => {
    const phone = await newSubscriber(server);
    nowMs += 5 * 60_000;

    await phone.pull();

    expect(await devicesOf(phone)).toMatchObject([{ lastSeenAt: new Date(nowMs).toISOString() }]);
  });

  it('renames a device, and keeps its name as text', async () => {
    const phone = await newSubscriber(server);
    const name = `Zoë's <b>📱</b>'); DROP TABLE devices; --`;

    await phone.ask(`PATCH /devices/${phone.account.deviceId}`, { name });

    expect(await devicesOf(phone)).toMatchObject([{ name }]);
  });

  it('revokes the browsers that a phone paired along with it', async () => {
    const lost = await newSubscriber(server);
    const browser = await pairedBrowser(lost);
    const phone = await secondPhone(server, lost);

    await phone.ask(`DELETE /devices/${lost.account.deviceId}`);

    expect(await browser.send('GET /sync')).toMatchObject({ status: 401 });
    expect(await devicesOf(phone)).toMatchObject([{ id: phone.account.deviceId }]);
  });

  it('refuses a push whose device was revoked while it was being sent', async () => {
    const phone = await newSubscriber(server);
    const lost = await secondPhone(server, phone);
    const headers = { 'Authorization': `Bearer ${lost.token}`, 'Content-Type': 'application/json' };
    const push = request(`${server.url}/sync`, { method: 'POST', headers });
    const answered = once(push, 'response');
    await new Promise(resolve => push.write(' ', resolve));

    await phone.ask(`DELETE /devices/${lost.account.deviceId}`);
    push.end(JSON.stringify({ records: [lost.host()] }));

    const [response] = await answered;
    expect(response.resume().statusCode).toBe(401);
  });

  it('signs out only the device that asks', async () => {
    const phone = await newSubscriber(server);
    const tablet = await secondPhone(server, phone);

    await phone.ask('POST /auth/sign-out');

    expect(await phone.send('GET /account')).toMatchObject({ status: 401 });
    expect(await tablet.send('GET /account')).toMatchObject({ status: 200 });
  });

  it('leaves no trace of a deleted account', async () => {
    const phone = await newSubscriber(server);
    const host = phone.host({ label: 'to-be-forgotten' });
    await phone.push([host]);
    await phone.backUp([host]);
    const traces = [host.data.label, phone.account.email, phone.account.userId, host.workspaceId];
    const before = await server.dump();

    await phone.ask('DELETE /account');

    const after = await server.dump();
    expect(traces.filter(trace => before.includes(trace))).toEqual(traces);
    expect(traces.filter(trace => after.includes(trace))).toEqual([]);
  });
});
