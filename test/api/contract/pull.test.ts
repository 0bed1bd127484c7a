import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { commandData } from '../../samples';
import { newSubscriber, secondPhone } from '../client';
import { LAPSED, SUBSCRIBED } from '../test-server';
import { BOTH_SERVERS } from './both-servers';

describe.each(BOTH_SERVERS)('pulling from %s', (_name, start) => {
  let server;
  let phone;
  let tablet;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    phone = await newSubscriber(server);
    tablet = await secondPhone(server, phone);
  });
  afterAll(() => server.stop());

  it('gives a new account its empty personal workspace', async () => {
    const id = phone.account.personalWorkspaceId;

    expect(await phone.pull()).toMatchObject({
      workspaces: [{ id, name: 'Personal', kind: 'personal', role: 'owner', reset: false }],
      records: [],
      more: false,
    });
  });

  it('gives only what came after the cursor', async () => {
    await phone.push([phone.host()]);
    const { cursor } = await tablet.pull();
    const later = phone.host();

    await phone.push([later]);

    expect(await tablet.pull(cursor)).toMatchObject({ records: [later], more: false });
  });

  it('pages through many records', async () => {
    const hosts = Array.from({ length: 2100 }, () => phone.host());
    for (let index = 0; index < hosts.length; index += 500) {
      await phone.push(hosts.slice(index, index + 500));
    }

    const first = await tablet.pull();
    const second = await tablet.pull(first.cursor);

    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toEqual(hosts);
  });

  it('keeps a page of large records near 1 MB', async () => {
    const data = commandData({ body: 'x'.repeat(8000) });
    await phone.push(Array.from({ length: 200 }, () => {
      return { ...phone.host(), type: 'savedCommand', data };
    }));

    const first = await tablet.pull();
    const second = await tablet.pull(first.cursor);

    expect(JSON.stringify(first).length).toBeLessThan(1_100_000);
    expect(first.records.length + second.records.length).toBe(200);
  });

  it('misses nothing while many write at once', async () => {
    const hosts = Array.from({ length: 200 }, () => phone.host());
    const seen = [];
    let page = await tablet.pull();

    const writing = Promise.all(hosts.map(host => phone.push([host])));
    while (seen.length < hosts.length) {
      page = await tablet.wait(page.cursor);
      seen.push(...page.records.map(record => record.id));
    }
    await writing;

    expect(seen.sort()).toEqual(hosts.map(host => host.id).sort());
  });

  it('keeps the records through a lapse and a renewal', async () => {
    const host = phone.host();
    await phone.push([host]);

    await server.grant(phone.account.email, LAPSED);
    await server.grant(phone.account.email, SUBSCRIBED);

    expect(await tablet.pull()).toMatchObject({ records: [host] });
  });

  describe('with the cursor of a push', () => {
    it('skips what the device itself sent', async () => {
      const { cursor } = await phone.push([phone.host()]);

      expect(await phone.pull(cursor)).toMatchObject({ records: [], cursor });
    });

    it('does not skip what another device sent first', async () => {
      const before = await phone.pull();
      const theirs = tablet.host();
      await tablet.push([theirs]);

      const { cursor } = await phone.push([phone.host()], before.cursor);

      const { records } = await phone.pull(cursor);
      expect(records).toContainEqual(theirs);
    });
  });

  describe('after a rollback', () => {
    it('resets a device whose push was lost, and starts from the first record', async () => {
      const kept = phone.host();
      const before = await phone.push([kept]);
      const dump = await server.dump();
      const { cursor } = await phone.push([phone.host()], before.cursor);

      await server.restore(dump);

      const page = await phone.pull(cursor);
      expect(page).toMatchObject({ workspaces: [{ reset: true }], records: [kept] });
      expect(await phone.pull(page.cursor)).toMatchObject({ workspaces: [{ reset: false }] });
    });

    it('still resets it after other pushes have used the lost versions', async () => {
      const dump = await server.dump();
      const { cursor } = await phone.push([phone.host()]);
      await server.restore(dump);

      await tablet.push([tablet.host(), tablet.host()]);

      expect(await phone.pull(cursor)).toMatchObject({ workspaces: [{ reset: true }] });
    });

    it('still resets it when it pushes before it pulls', async () => {
      const dump = await server.dump();
      const lost = await phone.push([phone.host()]);
      await server.restore(dump);

      const { cursor } = await phone.push([phone.host()], lost.cursor);

      expect(await phone.pull(cursor)).toMatchObject({ workspaces: [{ reset: true }] });
    });

    it('resets a device whose account had to be made again', async () => {
      const { cursor } = await phone.push([phone.host()]);
      await server.empty();

      await server.grant(phone.account.email, SUBSCRIBED);
      const signedInAgain = await secondPhone(server, phone);

      expect(await signedInAgain.pull(cursor)).toMatchObject({ workspaces: [{ reset: true }] });
    });
  });

  describe('while waiting', () => {
    let waiting;
    beforeEach(async () => {
      const { cursor } = await tablet.pull();
      waiting = tablet.send(`GET /sync?since=${cursor}&wait=1`);
      // A round trip gives the poll time to begin its wait.
      await phone.pull();
    });

    it('answers with the next edit', async () => {
      const host = phone.host();

      await phone.push([host]);

      expect(await waiting).toMatchObject({ status: 200, body: { records: [host] } });
    });

    it('ends when the device is revoked', async () => {
      await phone.ask(`DELETE /devices/${tablet.account.deviceId}`);

      expect(await waiting).toMatchObject({ status: 401 });
    });

    it('ends when the account is deleted', async () => {
      await phone.ask('DELETE /account');

      expect(await waiting).toMatchObject({ status: 401 });
    });

    it('ends when the subscription is taken away', async () => {
      await server.grant(phone.account.email, LAPSED);

      expect(await waiting).toMatchObject({ status: 403 });
    });
  });
});
