import { confirmPairing } from '@shellhaul/sync/pairing-api';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newEmail } from '../api/client';
import { ApiBrowser } from '../api/pairing';
import { startRealServer } from '../api/real-server';
import { activityOf, addMember, invite, newTeam } from '../api/teams';
import { commandData, hostData } from '../samples';
import { emailOf, newPhone, syncingPhone } from './phones';
import { signIn, subscribe } from './sign-in';

let server;
let phone;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

async function loseAnswer(route, action) {
  phone.wire.loseNextAnswer(route);
  await expect(action()).rejects.toMatchObject({ kind: 'unreachable' });
}

/** Resolves to what the user gets when they try again. */
async function retried(route, action) {
  await loseAnswer(route, action);
  return action();
}

it('a sign-in whose answer was lost works with the same code, and makes one device', async () => {
  phone = await newPhone(server);
  const address = await phone.account.requestCode(await subscribe(server));
  const code = await server.readCode(address.email);

  await retried('POST /auth/verify', () => phone.account.signIn(address, code));

  expect(await phone.account.api().listDevices()).toHaveLength(1);
});

describe('after a lost answer, the retry of', () => {
  beforeEach(async () => {
    phone = await syncingPhone(server);
  });

  it('a pairing succeeds, and makes one browser', async () => {
    const { code } = await new ApiBrowser(server.url).askForCode();

    await retried('POST /pairing/confirm', () => confirmPairing(phone.account.api(), code));

    const devices = await phone.account.api().listDevices();
    expect(devices).toMatchObject([{ kind: 'phone' }, { kind: 'browser' }]);
  });

  it('a backup gives the one that was stored', async () => {
    const backup = await retried('POST /backups', () => phone.backups.create());

    expect(await phone.backups.list()).toEqual([backup]);
  });

  it('a backup holds what was edited meanwhile', async () => {
    await loseAnswer('POST /backups', () => phone.backups.create());
    await phone.library.save('host', hostData());

    expect(await phone.backups.create()).toMatchObject({ counts: { host: 1 } });
  });

  it('a backup starts afresh where the server lacks its first parts', async () => {
    const long = commandData({ body: 'x'.repeat(8000) });
    await Promise.all(Array.from({ length: 20 }, () => phone.library.save('savedCommand', long)));
    await loseAnswer('POST /backups', () => phone.backups.create());
    await signIn(phone, server, emailOf(phone));

    expect(await phone.backups.create()).toMatchObject({ counts: { savedCommand: 20 } });
  });

  it('a rename of a device succeeds', async () => {
    const { deviceId: id } = phone.account.session().profile;

    await retried(`PATCH /devices/${id}`, () => phone.account.api().renameDevice(id, 'Work'));

    expect(await phone.account.api().listDevices()).toMatchObject([{ name: 'Work' }]);
  });

  it('a revocation succeeds', async () => {
    const { account: { deviceId: id } } = await server.addPhone(emailOf(phone));

    await retried(`DELETE /devices/${id}`, () => phone.account.api().revokeDevice(id));

    expect(await phone.account.api().listDevices()).toMatchObject([{ isCurrent: true }]);
  });

  it('deleting the account succeeds, though sync has found the session ended', async () => {
    await loseAnswer('DELETE /account', () => phone.account.delete());
    await expect(phone.sync.now()).rejects.toMatchObject({ kind: 'signed-out' });

    await phone.account.delete();

    expect(phone.store.get(phone.account.state)).toEqual({ kind: 'signed-out' });
  });

  it('creating a team gives the one that was made', async () => {
    await server.grant(emailOf(phone), { seats: 5 });

    const id = await retried('POST /teams', () => phone.teams.create('Ops'));

    expect(phone.store.get(phone.teams.list).teams).toMatchObject([{ id }]);
  });
});

it('a revoked phone is not told that it has deleted the account', async () => {
  phone = await syncingPhone(server);
  await phone.account.api().revokeDevice(phone.account.session().profile.deviceId);

  await expect(phone.account.delete()).rejects.toMatchObject({ kind: 'signed-out' });
});

describe('in a team, after a lost answer,', () => {
  let team;
  let path;
  beforeEach(async () => {
    team = await newTeam(server);
    path = `/teams/${team.id}`;
  });

  const eventsOf = async action => (await activityOf(team, { action })).events;

  describe('the owner’s retry of', () => {
    beforeEach(async () => {
      phone = await syncingPhone(server, team.owner.account.email);
    });

    it('a rename is logged once', async () => {
      await retried(`PATCH ${path}`, () => phone.teams.rename(team.id, 'Night shift'));

      expect(await eventsOf('team.renamed')).toHaveLength(1);
    });

    it('an invitation says that it was mailed, and mails it once', async () => {
      const to = newEmail();

      const sent = await retried(`POST ${path}/invitations`, () => phone.teams.invite(team.id, to));

      expect(sent.wasMailed).toBe(true);
      expect(server.mails.filter(mail => mail.to.includes(to))).toHaveLength(1);
    });

    it('an invitation that they have withdrawn since is a new one', async () => {
      const to = newEmail();
      await loseAnswer(`POST ${path}/invitations`, () => phone.teams.invite(team.id, to));
      await phone.teams.load();
      const [{ invitations }] = phone.store.get(phone.teams.list).teams;
      await phone.teams.withdraw(team.id, invitations[0].id);

      await phone.teams.invite(team.id, to);

      expect(await eventsOf('member.invited')).toHaveLength(2);
    });

    it('a withdrawal is logged once', async () => {
      const id = await invite(team);

      await retried(`DELETE ${path}/invitations/${id}`, () => phone.teams.withdraw(team.id, id));

      expect(await eventsOf('member.uninvited')).toHaveLength(1);
    });

    it.each(['admin', 'owner'])('making a member %s is logged once', async (role) => {
      const { account: { userId, email } } = await addMember(server, team);
      await server.grant(email, { ...team.owner.account.entitlement, seats: 5 });

      await retried(`PATCH ${path}/members/${userId}`, () => {
        return phone.teams.changeRole(team.id, userId, role);
      });

      expect(await eventsOf(`member.made-${role}`)).toHaveLength(1);
    });

    it('a removal is logged once', async () => {
      const { account: { userId } } = await addMember(server, team);

      await retried(`DELETE ${path}/members/${userId}`, () => phone.teams.remove(team.id, userId));

      expect(await eventsOf('member.removed')).toHaveLength(1);
    });

    it('a demotion is a new one, once the list shows them promoted again', async () => {
      const { account: { userId } } = await addMember(server, team);
      const route = `PATCH ${path}/members/${userId}`;
      const promote = () => team.owner.ask(route, { role: 'admin' });
      const demote = () => phone.teams.changeRole(team.id, userId, 'member');
      await promote();
      await loseAnswer(route, demote);
      await promote();
      await phone.teams.load();

      await demote();

      expect(await eventsOf('member.made-member')).toHaveLength(2);
    });

    it('deleting the team succeeds', async () => {
      await retried(`DELETE ${path}`, () => phone.teams.delete(team.id));

      expect(phone.store.get(phone.teams.list).teams).toEqual([]);
    });
  });

  describe('the invited user’s retry of', () => {
    let id;
    beforeEach(async () => {
      phone = await syncingPhone(server);
      id = await invite(team, emailOf(phone));
    });

    it.each([
      ['accept', 'member.joined'],
      ['decline', 'member.declined'],
    ])('%s is logged once', async (answer, action) => {
      await retried(`POST /invitations/${id}/${answer}`, () => phone.teams.answer(id, answer));

      expect(await eventsOf(action)).toHaveLength(1);
    });

    it('leaving is logged once', async () => {
      await phone.teams.answer(id, 'accept');

      await retried(`POST ${path}/leave`, () => phone.teams.leave(team.id));

      expect(await eventsOf('member.left')).toHaveLength(1);
    });

    it('leaving is a new one, once they have joined again', async () => {
      await phone.teams.answer(id, 'accept');
      await loseAnswer(`POST ${path}/leave`, () => phone.teams.leave(team.id));
      await phone.teams.answer(await invite(team, emailOf(phone)), 'accept');

      await phone.teams.leave(team.id);

      expect(phone.store.get(phone.teams.list).teams).toEqual([]);
    });
  });
});
