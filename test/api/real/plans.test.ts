import { DAY_MS } from '@shellhaul/model/access';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newSubscriber } from '../client';
import { startRealServer } from '../real-server';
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

/** A server purges as it starts, and finishes doing so before it stops. */
async function purgeAfterDays(days) {
  nowMs += days * DAY_MS;
  await server.restart();
  await server.restart();
}

/** Once as a record and once in the backup, while they are kept. */
async function copiesOfHost() {
  const dump = await server.dump();
  return dump.split(`"id":"${host.id}"`).length - 1;
}

async function seatInTeamOf(owner) {
  await server.database.query(`
    WITH team AS (
      INSERT INTO workspaces (name, kind, owner_id) VALUES ('Ops', 'pro', $1) RETURNING id
    )
    INSERT INTO memberships (workspace_id, user_id, role, joined_at)
    SELECT id, $1::uuid, 'owner', now() FROM team
    UNION SELECT id, $2::uuid, 'member', now() FROM team
  `, [owner.account.userId, phone.account.userId]);
  const { workspaces } = await owner.pull();
  return workspaces.find(workspace => workspace.kind === 'pro').id;
}

describe('cloud data', () => {
  it.each([[90, 2], [91, 0]])('%i days after expiry has %i copies', async (days, copies) => {
    await endSubscriptionNow(phone);

    await purgeAfterDays(days);

    expect(await copiesOfHost()).toBe(copies);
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

describe('a seat in a Pro workspace', () => {
  let owner;
  let teamId;
  beforeEach(async () => {
    owner = await newSubscriber(server);
    teamId = await seatInTeamOf(owner);
    await endSubscriptionNow(phone);
  });

  it('lends the subscription, and brings the team\'s records', async () => {
    const shared = { ...owner.host(), workspaceId: teamId };

    await owner.push([shared]);

    expect(await phone.pull(cursor)).toMatchObject({ records: [shared], more: false });
  });

  it('does not let a member change them', async () => {
    const { rejected } = await phone.push([{ ...phone.host(), workspaceId: teamId }]);

    expect(rejected).toMatchObject([{ code: 'forbidden' }]);
  });

  it('lends nothing once the owner\'s subscription ends', async () => {
    await endSubscriptionNow(owner);

    expect(await phone.send('GET /sync')).toMatchObject({ status: 403 });
  });

  it('keeps the member\'s own data from the purge', async () => {
    await purgeAfterDays(91);

    expect(await copiesOfHost()).toBe(2);
  });
});
