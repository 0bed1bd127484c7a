import { keepRefusedAsOwn } from '@shellhaul/sync/refused-edits';
import { destinationOf } from '@shellhaul/workbench/connections/destination';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newEmail, stamp } from '../api/client';
import { startRealServer } from '../api/real-server';
import { activityOf, invite, keyOf, newTeam, sharedCommand } from '../api/teams';
import { LAPSED } from '../api/test-server';
import { hostData } from '../samples';
import { syncingPhone } from '../sync/phones';

let server;
let team;
let command;
let email;
/** A member with no plan of their own, who has synced the team's one command. */
let phone;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  team = await newTeam(server);
  command = sharedCommand(team, { body: 'uptime' });
  await team.owner.push([command]);
  email = newEmail();
  phone = await syncingPhone(server, email);
  await join();
});
afterAll(() => server.stop());

async function join() {
  await phone.teams.answer(await invite(team, email), 'accept');
  await phone.sync.now();
}

function ownerAsks(method, body) {
  const { userId } = phone.account.session().profile;
  return team.owner.ask(`${method} /teams/${team.id}/members/${userId}`, body);
}

function onPhone(type) {
  return phone.store.get(phone.library.all(type));
}

function editCommand(body) {
  return phone.library.save('savedCommand', { ...command.data, body }, command);
}

it('a seat brings the services and the shared library', () => {
  expect(phone.store.get(phone.account.hasServices)).toBe(true);
  expect(onPhone('savedCommand')).toEqual([command]);
});

it('review keeps the text that was picked when an admin changes the command', async () => {
  await phone.composer.composeFor(await phone.library.save('host', hostData()));
  await phone.composer.pick(command);

  const data = { ...command.data, body: 'reboot' };
  await team.owner.push([{ ...command, data, updatedAt: stamp(1) }]);
  await phone.sync.now();

  expect(onPhone('savedCommand')).toMatchObject([{ data }]);
  expect(phone.store.get(phone.composer.review).targets).toMatchObject([{ text: 'uptime' }]);
});

describe('the shared library', () => {
  it('goes from the phone of a removed member, who can no longer sync', async () => {
    phone.device.foreground.set(true);

    await ownerAsks('DELETE');

    await expect.poll(() => onPhone('savedCommand')).toEqual([]);
  });

  it('goes with sync off too, when the app is next opened', async () => {
    await phone.sync.turnOff();
    await ownerAsks('DELETE');

    phone.device.foreground.set(true);

    await expect.poll(() => onPhone('savedCommand')).toEqual([]);
  });

  it('comes back on joining again', async () => {
    await phone.teams.leave(team.id);
    await expect.poll(() => onPhone('savedCommand')).toEqual([]);

    await join();

    expect(onPhone('savedCommand')).toEqual([command]);
  });

  it('stays when the owner\'s plan ends', async () => {
    await server.grant(team.owner.account.email, LAPSED);

    await phone.account.refresh();
    await phone.teams.load();

    expect(phone.store.get(phone.account.hasServices)).toBe(false);
    expect(onPhone('savedCommand')).toEqual([command]);
  });
});

describe('an admin', () => {
  beforeEach(async () => {
    await team.owner.push([keyOf(team.owner, team)]);
    await phone.sync.now();
    await ownerAsks('PATCH', { role: 'admin' });
    await phone.sync.now();
  });

  it('gets the keys that were published before their promotion', () => {
    expect(onPhone('publishedKey')).toHaveLength(1);
  });

  it('keeps only their own keys after a demotion, with nothing set aside', async () => {
    await phone.publishedKeys.publish(await phone.keys.generate('Mine'), team.id);
    await phone.sync.now();

    await ownerAsks('PATCH', { role: 'member' });
    await phone.sync.now();

    expect(onPhone('publishedKey')).toMatchObject([{ data: { label: 'Mine' } }]);
    expect(phone.store.get(phone.library.refused)).toEqual([]);
    expect(phone.store.get(phone.library.waiting)).toEqual([]);
  });

  it('can keep as their own an edit that a demotion overtook', async () => {
    await editCommand('typed offline');
    await ownerAsks('PATCH', { role: 'member' });
    await phone.sync.now();

    await keepRefusedAsOwn(phone.library, phone.store.get(phone.library.refused)[0].record);
    await phone.sync.now();

    expect(onPhone('savedCommand')).toMatchObject([
      { workspaceId: 'personal', data: { body: 'typed offline', shared: false } },
      command,
    ]);
  });

  it('finds in Recently deleted an edit that their removal overtook', async () => {
    await editCommand('typed offline');
    await ownerAsks('DELETE');

    phone.device.foreground.set(true);

    await expect.poll(() => phone.library.recentlyDeleted())
      .toMatchObject([{ workspaceId: 'personal', data: { body: 'typed offline' } }]);
  });
});

describe('a key that is published to the team', () => {
  let key;
  let hostId;
  beforeEach(async () => {
    const host = hostData({ hostname: 'web.test', label: 'Private label', tags: ['private-tag'] });
    hostId = await phone.library.save('host', host);
    await phone.library.save('host', hostData({ hostname: 'private.test' }));
    key = await phone.keys.generate('Phone');
    await phone.publishedKeys.publish(key, team.id);
    await phone.keys.noteInstalled(key.id, destinationOf(phone.library, hostId));
    await phone.sync.now();
  });

  it('shows admins the logins that it opens, and nothing else of the member\'s hosts', async () => {
    const { records } = await team.owner.pull();

    const provisionedOn = [{ hostname: 'web.test', username: 'deploy' }];
    expect(records[1].data).toMatchObject({ publishedBy: email, provisionedOn });
    expect(JSON.stringify([records, await activityOf(team)])).not.toMatch(/private/i);
  });

  it('names both machines once it is installed on a host whose address has changed', async () => {
    await phone.library.save('host', hostData({ hostname: 'new.test' }), { id: hostId });

    await phone.keys.noteInstalled(key.id, destinationOf(phone.library, hostId));
    await phone.sync.now();

    const { records } = await team.owner.pull();
    expect(records[1].data.provisionedOn)
      .toMatchObject([{ hostname: 'web.test' }, { hostname: 'new.test' }]);
  });

  it('does not name an address that the host got between the install and publishing', async () => {
    await phone.publishedKeys.unpublish(key, team.id);
    await phone.library.save('host', hostData({ hostname: 'new.test' }), { id: hostId });

    await phone.publishedKeys.publish(phone.keys.get(key.id), team.id);
    await phone.sync.now();

    const { records } = await team.owner.pull();
    expect(records[1].data.provisionedOn).toMatchObject([{ hostname: 'web.test' }]);
  });

  it('still names a host that the member has deleted from their list', async () => {
    await phone.library.delete(phone.library.get('host', hostId));
    await phone.keys.rename(key.id, 'Old phone');
    await phone.sync.now();

    const { records } = await team.owner.pull();

    const provisionedOn = [{ hostname: 'web.test' }];
    expect(records[1].data).toMatchObject({ label: 'Old phone', provisionedOn });
  });
});
