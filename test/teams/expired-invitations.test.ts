import { DAY_MS } from '@shellhaul/model/access';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startRealServer } from '../api/real-server';
import { invite, newTeam, newUser, seat, teamSeenBy } from '../api/teams';

let server;
let nowMs = Date.now();
let team;
let guest;
let invitationId;
beforeAll(async () => {
  server = await startRealServer({ now: () => new Date(nowMs) });
});
beforeEach(async () => {
  team = await newTeam(server);
  guest = await newUser(server);
  invitationId = await invite(team, guest.account.email);
});
afterAll(() => server.stop());

it('an invitation can be accepted on its last day', async () => {
  nowMs += 14 * DAY_MS - 1;
  await server.purge();

  await guest.ask(`POST /invitations/${invitationId}/accept`);

  expect(await teamSeenBy(guest)).toMatchObject({ id: team.id });
});

describe('after 14 days, an invitation', () => {
  beforeEach(() => {
    nowMs += 14 * DAY_MS;
  });

  it('holds no seat', async () => {
    expect(await teamSeenBy(team.owner)).toMatchObject({ seatsUsed: 1, invitations: [] });
  });

  it('is no longer offered', async () => {
    expect(await guest.ask('GET /teams')).toEqual({ teams: [], invitations: [] });
  });

  it('cannot be accepted', async () => {
    const reply = await guest.send(`POST /invitations/${invitationId}/accept`);

    expect(reply.body.error.message).toContain('has expired');
  });

  it('can be sent anew', async () => {
    await seat(team, guest);

    expect(await teamSeenBy(guest)).toMatchObject({ id: team.id, seatsUsed: 2 });
  });

  it('is deleted by the purge', async () => {
    await server.purge();

    expect(await server.backDoor.query('SELECT email FROM invitations')).toEqual([]);
  });
});
