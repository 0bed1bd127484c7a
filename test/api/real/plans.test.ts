import { DAY_MS } from '@shellhaul/model/access';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newSubscriber } from '../client';
import { startRealServer } from '../real-server';
import { newTeam, seat, sharedCommand } from '../teams';
import { LAPSED, SUBSCRIBED } from '../test-server';

let server;
let nowMs = Date.now();
let phone;
let host;
let cursor;
beforeAll(async () => {
  server = await startRealServer({ now: () => new Date(nowMs) });
});
beforeEach(async () => {
  phone = await newSubscriber(server);
  host = phone.host();
  ({ cursor } = await phone.push([host]));
  await phone.backUp([host]);
});
afterAll(() => server.stop());

function endSubscriptionNow({ account }) {
  return server.grant(account.email, { subscriptionActiveUntil: new Date(nowMs).toISOString() });
}

function purgeAfterDays(days) {
  nowMs += days * DAY_MS;
  return server.purge();
}

/** Once as a record and once in the backup, while they are kept. */
async function copiesOfHost() {
  const copies = await server.database.query(`
    SELECT FROM records WHERE strpos(body, $1) > 0
    UNION ALL SELECT FROM backup_objects WHERE strpos(document, $1) > 0
  `, [host.id]);
  return copies.length;
}

describe('cloud data', () => {
  it.each([[90, 2], [91, 0]])('%i days after expiry has %i copies', async (days, copies) => {
    await endSubscriptionNow(phone);

    await purgeAfterDays(days);

    expect(await copiesOfHost()).toBe(copies);
  });

  it('is gone from every table once a server has started after its time', async () => {
    await endSubscriptionNow(phone);
    nowMs += 91 * DAY_MS;

    await server.restart();

    await expect.poll(() => server.dump()).not.toContain(host.id);
  });

  it('stays for as long as the subscription runs', async () => {
    await purgeAfterDays(1000);

    expect(await copiesOfHost()).toBe(2);
  });

  it('gets its 90 days even if the end of the subscription is set long ago', async () => {
    await server.grant(phone.account.email, LAPSED);

    await purgeAfterDays(89);

    expect(await copiesOfHost()).toBe(2);
  });

  it('is asked for again by a reset when the user comes back', async () => {
    await endSubscriptionNow(phone);
    await purgeAfterDays(91);

    await server.grant(phone.account.email, SUBSCRIBED);

    expect(await phone.pull(cursor)).toMatchObject({ workspaces: [{ reset: true }], records: [] });
  });
});

describe('a seat in a team', () => {
  let team;
  beforeEach(async () => {
    team = await newTeam(server);
    await seat(team, phone);
    await endSubscriptionNow(phone);
  });

  it('lends the owner\'s subscription', async () => {
    expect(await phone.send('GET /sync')).toMatchObject({ status: 200 });
  });

  it('lends nothing once that ends', async () => {
    await endSubscriptionNow(team.owner);

    expect(await phone.send('GET /sync')).toMatchObject({ status: 403 });
  });

  it('keeps the member\'s own data from the purge', async () => {
    await purgeAfterDays(91);

    expect(await copiesOfHost()).toBe(2);
  });

  describe.each([
    ['leaves', () => phone.ask(`POST /teams/${team.id}/leave`)],
    ['sees the team deleted', () => team.owner.ask(`DELETE /teams/${team.id}`)],
    ['inherits the team', () => team.owner.ask('DELETE /account')],
    ['sees the owner\'s plan ended long ago', () => server.grant(team.owner.account.email, LAPSED)],
  ])('of a member who %s', (_how, loseSeat) => {
    it('leaves their own data its 90 days', async () => {
      nowMs += 200 * DAY_MS;
      await loseSeat();

      await purgeAfterDays(89);
      expect(await copiesOfHost()).toBe(2);
      await purgeAfterDays(2);
      expect(await copiesOfHost()).toBe(0);
    });
  });

  it.each([[90, true], [91, false]])('%i days unpaid, has its library: %s', async (days, kept) => {
    const title = `Shared for ${days} days`;
    await team.owner.push([sharedCommand(team, { title })]);
    await endSubscriptionNow(team.owner);

    await purgeAfterDays(days);

    expect((await server.dump()).includes(title)).toBe(kept);
  });
});
