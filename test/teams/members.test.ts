import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { newEmail, newSubscriber } from '../api/client';
import { startRealServer } from '../api/real-server';
import { activityOf, addMember, invite, keyOf, memberPath, newTeam, newUser, seat, sharedCommand, teamSeenBy } from '../api/teams';
import { SUBSCRIBED } from '../api/test-server';

let server;
let team;
let owner;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  team = await newTeam(server, { seats: 5 });
  ({ owner } = team);
});
afterAll(() => server.stop());

function tryInviting(email = newEmail()) {
  return owner.send(`POST /teams/${team.id}/invitations`, { email });
}

async function rolesSeenBy(phone) {
  const { members } = await teamSeenBy(phone);
  return Object.fromEntries(members.map(({ email, role }) => [email, role]));
}

describe('seats', () => {
  it('are not exceeded by 20 invitations at once, and refused ones leave no trace', async () => {
    const mailsBefore = server.mails.length;

    const replies = await Promise.all(Array.from({ length: 20 }, () => tryInviting()));

    expect(replies.filter(reply => reply.status === 201)).toHaveLength(4);
    expect(replies.filter(reply => reply.body.error?.code === 'no-seat')).toHaveLength(16);
    expect(await teamSeenBy(owner)).toMatchObject({ seats: 5, seatsUsed: 5 });
    expect((await activityOf(team, { action: 'member.invited' })).events).toHaveLength(4);
    expect(server.mails).toHaveLength(mailsBefore + 4);
  });

  it('serve one team, even if several are created at once', async () => {
    const phone = await newSubscriber(server);
    await server.grant(phone.account.email, { seats: 5 });

    await Promise.all(Array.from({ length: 5 }, () => phone.send('POST /teams', { name: 'A' })));

    expect((await phone.ask('GET /teams')).teams).toHaveLength(1);
  });

  it('are freed by withdrawing, declining, leaving and removing', async () => {
    const [leaver, removed] = [await addMember(server, team), await addMember(server, team)];
    const decliner = await newUser(server);

    await owner.ask(`DELETE /teams/${team.id}/invitations/${await invite(team)}`);
    await decliner.ask(`POST /invitations/${await invite(team, decliner.account.email)}/decline`);
    await leaver.ask(`POST /teams/${team.id}/leave`);
    await owner.ask(`DELETE ${memberPath(team, removed)}`);

    expect(await teamSeenBy(owner)).toMatchObject({ seatsUsed: 1, invitations: [] });
  });

  it('go to those who joined first when the plan shrinks', async () => {
    const [first, second] = [await addMember(server, team), await addMember(server, team)];

    await server.grant(owner.account.email, { seats: 2 });

    expect(await first.send('GET /sync')).toMatchObject({ status: 200 });
    expect(await second.send('GET /sync')).toMatchObject({ status: 403 });
  });

  it('that the plan has lost cannot be taken, and the invitation stays', async () => {
    const guest = await newUser(server);
    const id = await invite(team, guest.account.email);
    await server.grant(owner.account.email, { seats: 1 });

    const reply = await guest.send(`POST /invitations/${id}/accept`);

    expect(reply.body.error.code).toBe('no-seat');
    expect(await guest.ask('GET /teams')).toMatchObject({ teams: [], invitations: [{ id }] });
  });
});

describe('an invitation', () => {
  it('is mailed', async () => {
    const email = newEmail();

    await tryInviting(` ${email.toUpperCase()} `);

    expect(server.mails.at(-1).to).toContain(email);
  });

  it('waits for an address that has no account yet', async () => {
    const email = newEmail();
    await tryInviting(` ${email.toUpperCase()} `);

    const { invitations } = await (await newUser(server, email)).ask('GET /teams');

    expect(invitations).toMatchObject([{ teamName: 'Ops', ownerEmail: owner.account.email }]);
  });

  it('is refused for someone who is a member or invited', async () => {
    const email = newEmail();
    await invite(team, email);

    const replies = [await tryInviting(email), await tryInviting(owner.account.email)];

    expect(replies.map(each => each.body.error.code)).toEqual(['already-seated', 'already-seated']);
  });

  it('cannot be accepted once it is withdrawn', async () => {
    const guest = await newUser(server);
    const id = await invite(team, guest.account.email);

    await owner.ask(`DELETE /teams/${team.id}/invitations/${id}`);

    expect(await guest.send(`POST /invitations/${id}/accept`)).toMatchObject({ status: 404 });
  });

  it('cannot be withdrawn through another team', async () => {
    const id = await invite(await newTeam(server));

    const reply = await owner.send(`DELETE /teams/${team.id}/invitations/${id}`);

    expect(reply.status).toBe(404);
  });

  it('shows to a plain member only as a used seat', async () => {
    const member = await addMember(server, team);

    await invite(team);

    expect(await teamSeenBy(member)).toMatchObject({ seatsUsed: 3, invitations: [] });
  });

  it('stands if its mail fails, and the answer says so', async () => {
    const unmailed = await startRealServer();
    onTestFinished(() => unmailed.stop());
    team = await newTeam(unmailed);
    ({ owner } = team);
    await unmailed.mailCatcher.stop();

    expect(await tryInviting()).toMatchObject({ status: 201, body: { wasMailed: false } });
    expect(await teamSeenBy(owner)).toMatchObject({ seatsUsed: 2 });
  });
});

describe('a long poll', () => {
  /** One that ran out would answer with what it read before the change. */
  async function pollDuring(phone, change) {
    const { cursor } = await phone.pull();
    const poll = phone.send(`GET /sync?since=${cursor}&wait=1`);
    await phone.pull();
    await change();
    return poll;
  }

  it('is refused as soon as its member loses their only seat', async () => {
    const member = await addMember(server, team);

    const reply = await pollDuring(member, () => owner.ask(`DELETE ${memberPath(team, member)}`));

    expect(reply.body.error.code).toBe('subscription-required');
  });

  it('ends without the team if the removed member has a plan of their own', async () => {
    const member = await newSubscriber(server);
    await seat(team, member);

    const reply = await pollDuring(member, () => owner.ask(`DELETE ${memberPath(team, member)}`));

    expect(reply.body.workspaces).toMatchObject([{ kind: 'personal' }]);
  });

  it('ends with the new role', async () => {
    const member = await addMember(server, team);
    const promote = () => owner.ask(`PATCH ${memberPath(team, member)}`, { role: 'admin' });

    const reply = await pollDuring(member, promote);

    expect(reply.body.workspaces[1]).toMatchObject({ id: team.id, role: 'admin' });
  });
});

describe('the owner', () => {
  it('can be neither removed, demoted nor replaced by an admin', async () => {
    const admin = await addMember(server, team, 'admin');

    const replies = [
      await admin.send(`DELETE ${memberPath(team, owner)}`),
      await admin.send(`PATCH ${memberPath(team, owner)}`, { role: 'member' }),
      await admin.send(`PATCH ${memberPath(team, admin)}`, { role: 'owner' }),
    ];

    expect(replies.map(reply => reply.status)).toEqual([403, 403, 403]);
  });

  it('hands over to a member whose plan has the seats, and becomes an admin', async () => {
    const heir = await addMember(server, team);
    await server.grant(heir.account.email, { ...SUBSCRIBED, seats: 2 });

    await owner.ask(`PATCH ${memberPath(team, heir)}`, { role: 'owner' });

    expect(await rolesSeenBy(heir))
      .toEqual({ [heir.account.email]: 'owner', [owner.account.email]: 'admin' });
  });

  it('cannot hand over to a member without the seats', async () => {
    const heir = await addMember(server, team);

    const reply = await owner.send(`PATCH ${memberPath(team, heir)}`, { role: 'owner' });

    expect(reply.body.error.code).toBe('no-seat');
    expect(await teamSeenBy(owner)).toMatchObject({ role: 'owner', seats: 5 });
    expect((await activityOf(team, { action: 'member.made-owner' })).events).toEqual([]);
  });
});

describe('deleting an account', () => {
  it('passes its team to an admin before an older member', async () => {
    const member = await addMember(server, team);
    const admin = await addMember(server, team, 'admin');

    await owner.ask('DELETE /account');

    expect(await rolesSeenBy(member))
      .toEqual({ [admin.account.email]: 'owner', [member.account.email]: 'member' });
  });

  it('leaves the library to its team', async () => {
    const member = await addMember(server, team);
    const heir = await addMember(server, team, 'admin');
    const command = sharedCommand(team);
    await owner.push([command]);

    await owner.ask('DELETE /account');
    await server.grant(heir.account.email, { ...SUBSCRIBED, seats: 2 });

    expect(await member.pull()).toMatchObject({ records: [command] });
  });

  it('leaves an owner even if the heirs go at the same moment', async () => {
    const heirs = [await addMember(server, team, 'admin'), await addMember(server, team, 'admin')];
    const last = await addMember(server, team);

    await Promise.all([owner, ...heirs].map(phone => phone.ask('DELETE /account')));

    expect(await rolesSeenBy(last)).toEqual({ [last.account.email]: 'owner' });
  });

  it('does not stretch an heir\'s seats over two teams', async () => {
    const heir = (await newTeam(server)).owner;
    await seat(team, heir);

    await owner.ask('DELETE /account');

    expect((await heir.ask('GET /teams')).teams).toMatchObject([{ seats: 5 }, { seats: 0 }]);
  });

  it('deletes a team that has nobody else', async () => {
    await invite(team);

    await owner.ask('DELETE /account');

    expect(await server.dump()).not.toContain(team.id);
  });

  it.each(['member', 'former member'])('erases a %s and their keys from the team', async (who) => {
    const member = await addMember(server, team);
    await member.push([keyOf(member, team)]);
    await invite(await newTeam(server), member.account.email);
    if (who === 'former member') {
      await member.ask(`POST /teams/${team.id}/leave`);
    }

    await member.ask('DELETE /account');

    const dump = await server.dump();
    const { email, userId, deviceId } = member.account;
    expect([email, userId, deviceId].filter(trace => dump.includes(trace))).toEqual([]);
    expect((await owner.pull()).records).toMatchObject([{ deletedAt: expect.any(String) }]);
  });
});
