import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { stamp } from '../api/client';
import { pairedBrowser } from '../api/pairing';
import { startRealServer } from '../api/real-server';
import { activityOf, addMember, keyOf, memberPath, newTeam, sharedCommand } from '../api/teams';

let server;
let team;
let owner;
let member;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  team = await newTeam(server);
  ({ owner } = team);
  member = await addMember(server, team);
});
afterAll(() => server.stop());

function edited(record, fields) {
  return { ...record, updatedAt: stamp(1), data: { ...record.data, ...fields } };
}

function deleted({ data, ...record }) {
  return { ...record, updatedAt: stamp(2), deletedAt: stamp(2) };
}

function sharedTemplate() {
  const data = { name: 'Web', port: 22, username: 'deploy', tags: [], notes: '' };
  return { ...sharedCommand(team), type: 'hostTemplate', data };
}

async function isTaken(phone, record) {
  const { rejected } = await phone.push([record]);
  return rejected.length === 0;
}

async function logged(query) {
  const { events } = await activityOf(team, query);
  return events.map(({ action, target }) => `${action} ${target}`);
}

describe('a push to a team', () => {
  it.each([
    ['owner', true],
    ['admin', true],
    ['member', false],
  ])('by its %s may add, change and delete in the library: %s', async (role, may) => {
    const phone = role === 'owner' ? owner : await addMember(server, team, role);
    const [command, template] = [sharedCommand(team), sharedTemplate()];
    await owner.push([command, template]);
    const attempts = [
      [sharedCommand(team), edited(command, { body: 'id' }), deleted(command)],
      [sharedTemplate(), edited(template, { port: 2222 }), deleted(template)],
    ];

    for (const record of attempts.flat()) {
      expect(await isTaken(phone, record)).toBe(may);
    }
  });

  it('from a member\'s browser is held to the same role', async () => {
    const browser = await pairedBrowser(member);

    const { body } = await browser.send('POST /sync', { records: [sharedCommand(team)] });

    expect(body.rejected).toMatchObject([{ code: 'forbidden' }]);
  });

  it('cannot put a host on the members\' phones', async () => {
    expect(await isTaken(owner, { ...owner.host(), workspaceId: team.id })).toBe(false);
  });
});

describe('a published key', () => {
  let key;
  beforeEach(async () => {
    key = keyOf(member, team, ['web.test']);
    await member.push([key]);
  });

  it('reaches its member and the admins, and no other member', async () => {
    const [admin, other] = [await addMember(server, team, 'admin'), await addMember(server, team)];

    expect(await member.pull()).toMatchObject({ records: [key] });
    expect(await admin.pull()).toMatchObject({ records: [key] });
    expect(await other.pull()).toMatchObject({ records: [], more: false });
  });

  it('cannot be published in another\'s name', async () => {
    const { email, userId } = owner.account;

    expect(await isTaken(member, edited(keyOf(member, team), { publishedBy: email }))).toBe(false);
    expect(await isTaken(member, edited(keyOf(member, team), { userId }))).toBe(false);
  });

  it('cannot be altered or taken over, even by the owner', async () => {
    expect(await isTaken(owner, edited(key, { publicKey: 'ssh-ed25519 AAAAother' }))).toBe(false);
    expect(await isTaken(owner, edited(key, keyOf(owner, team).data))).toBe(false);
  });

  it('can be removed by the owner, and not by another member', async () => {
    expect(await isTaken(await addMember(server, team), deleted(key))).toBe(false);
    expect(await isTaken(owner, deleted(key))).toBe(true);
  });

  it('does not reach another member as the loser of a conflict', async () => {
    const other = await addMember(server, team);
    await owner.push([deleted(key)]);

    const { conflicts } = await other.push([deleted(key)]);

    expect(conflicts).toEqual([]);
  });
});

describe('activity', () => {
  it('says who changed the library and from which device, and holds no command', async () => {
    const command = sharedCommand(team, { title: 'Deploy', body: './deploy.sh' });

    await owner.push([command]);
    await owner.push([edited(command, { body: './deploy.sh --force' })]);
    await owner.push([deleted(command)]);

    const { events } = await activityOf(team);
    const by = { actorEmail: owner.account.email, deviceId: owner.account.deviceId };
    expect(events.slice(0, 3)).toMatchObject([
      { ...by, action: 'command.deleted', target: 'Deploy' },
      { ...by, action: 'command.changed', target: 'Deploy' },
      { ...by, action: 'command.added', target: 'Deploy' },
    ]);
    expect(JSON.stringify(events)).not.toContain('deploy.sh');
  });

  it('follows a member from invitation to removal', async () => {
    await owner.ask(`PATCH ${memberPath(team, member)}`, { role: 'admin' });
    await owner.ask(`DELETE ${memberPath(team, member)}`);

    const steps = ['removed', 'made-admin', 'joined', 'invited'];
    const lines = steps.map(step => `member.${step} ${member.account.email}`);
    expect(await logged()).toEqual([...lines, 'team.created Ops']);
  });

  it('gains nothing from a push that is repeated, refused, outdated or personal', async () => {
    const command = sharedCommand(team);
    const newer = edited(command, { body: 'uptime' });
    await owner.push([newer]);
    const before = await logged();

    await owner.push([newer]);
    await member.push([sharedCommand(team)]);
    await owner.push([command, owner.host()]);

    expect(await logged()).toEqual(before);
  });

  it('gains an event only from a renaming that changes the name', async () => {
    await owner.ask(`PATCH /teams/${team.id}`, { name: 'Ops' });
    await owner.ask(`PATCH /teams/${team.id}`, { name: 'Platform' });

    expect(await logged({ action: 'team.renamed' })).toEqual(['team.renamed Platform']);
  });

  it('that cannot be written takes its change with it', async () => {
    const alter = change => server.database.query(`ALTER TABLE audit_events ${change}`);
    await alter('ADD CONSTRAINT unwritable CHECK (false) NOT VALID');
    onTestFinished(() => alter('DROP CONSTRAINT unwritable'));

    await owner.send('POST /sync', { records: [sharedCommand(team)] });
    await owner.send(`DELETE ${memberPath(team, member)}`);

    expect(await member.pull()).toMatchObject({ workspaces: [{}, { id: team.id }], records: [] });
  });

  it('names each host once, when a key is provisioned there', async () => {
    const key = keyOf(member, team, ['web.test']);

    await member.push([key]);
    await member.push([edited(key, keyOf(member, team, ['web.test', 'DB.test']).data)]);

    const { events } = await activityOf(team, { action: 'key.provisioned' });
    expect(events.map(event => event.host)).toEqual(['db.test', 'web.test']);
  });

  it('is filtered by member, host and action, alone or together', async () => {
    await member.push([keyOf(member, team, ['web.test', 'db.test'])]);
    await owner.push([keyOf(owner, team, ['web.test'])]);
    const actorId = member.account.userId;

    expect(await logged({ actorId })).toHaveLength(4);
    expect(await logged({ host: 'web.test' })).toHaveLength(2);
    expect(await logged({ action: 'team.created' })).toEqual(['team.created Ops']);
    expect(await logged({ actorId, host: 'web.test', action: 'key.provisioned' }))
      .toEqual(['key.provisioned Phone (SHA256:abc)']);
  });

  it('offers former members and every host as filters', async () => {
    await member.push([keyOf(member, team, ['web.test', 'db.test'])]);
    await member.ask(`POST /teams/${team.id}/leave`);

    const { actors, hosts } = await owner.ask(`GET /teams/${team.id}/activity/filters`);

    expect(actors).toHaveLength(2);
    expect(actors).toContainEqual({ id: member.account.userId, email: member.account.email });
    expect(hosts).toEqual(['db.test', 'web.test']);
  });

  it('comes in pages that neither repeat nor skip while events arrive', async () => {
    const titles = Array.from({ length: 100 }, (_, index) => `Command ${index}`);
    await owner.push(titles.map(title => sharedCommand(team, { title })));

    const first = await activityOf(team, { action: 'command.added' });
    await owner.push([sharedCommand(team)]);
    const second = await activityOf(team, { action: 'command.added', before: first.next });

    const targets = [...first.events, ...second.events].map(event => event.target);
    expect(targets).toEqual(titles.toReversed());
    expect(second.next).toBeNull();
  });

  it.each(['before=x', 'actorId=1', 'action=run', 'host=%00'])('refuses %s', async (query) => {
    const reply = await owner.send(`GET /teams/${team.id}/activity?${query}`);

    expect(reply.body.error.code).toBe('invalid-request');
  });
});
