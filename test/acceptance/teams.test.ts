import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { newEmail } from '../api/client';
import { startRealServer } from '../api/real-server';
import { addMember, invite, keyOf, memberPath, newTeam, sharedCommand } from '../api/teams';
import { openPhone } from '../browser/open-phone';
import { button, fill, shownText, tap, tapBack, tapTab } from '../browser/steps';
import { openTeams } from '../browser/team-steps';

let server;
beforeAll(async () => {
  server = await startRealServer({ buildApp: createDevApp });
});
afterAll(() => server.stop());

/** From a team's screen. */
async function syncAndOpenCommands(page) {
  await tap(page, 'Turn on sync');
  await tapBack(page);
  await button(page, /^Ops/).waitFor();
  await tapBack(page);
  await tapTab(page, 'Library');
  await tap(page, /^Commands/);
}

it('lets someone with no plan accept an invitation and use the shared library', async () => {
  const team = await newTeam(server);
  await team.owner.push([sharedCommand(team, { title: 'Deploy' })]);
  const email = newEmail();
  await invite(team, email);
  const { page } = await openPhone({ serverUrl: server.url });
  await openTeams(page, server, email);

  await tap(page, 'Accept');
  await syncAndOpenCommands(page);

  await button(page, /^Deploy.*Ops$/).waitFor();
  await tap(page, 'More for Deploy');
  await expect.poll(() => shownText(page)).toContain('Copy to my library');
  expect(await shownText(page)).not.toContain('Edit');
});

it('keeps what an admin typed while their role was taken away', async () => {
  const team = await newTeam(server);
  const admin = await addMember(server, team, 'admin');
  const command = sharedCommand(team, { title: 'Deploy' });
  await team.owner.push([command]);
  const { page } = await openPhone({ serverUrl: server.url });
  await openTeams(page, server, admin.account.email);
  await tap(page, /^Ops/);
  await syncAndOpenCommands(page);
  await tap(page, 'More for Deploy');
  await tap(page, 'Edit');
  await fill(page, { Command: 'typed with care' });

  await team.owner.ask(`PATCH ${memberPath(team, admin)}`, { role: 'member' });
  await expect.poll(() => shownText(page)).toContain('You can no longer change');
  await tap(page, 'Save');
  await tap(page, 'Save as my own');

  await button(page, 'Deploy typed with care').waitFor();
  expect(await team.owner.pull()).toMatchObject({ records: [command] });
});

it('pages through the activity, and filters it', async () => {
  const team = await newTeam(server);
  const member = await addMember(server, team);
  await member.push([keyOf(member, team, ['web.test'])]);
  await team.owner.push(Array.from({ length: 110 }, () => sharedCommand(team)));
  const { page } = await openPhone({ serverUrl: server.url });
  await openTeams(page, server, team.owner.account.email);
  await tap(page, /^Ops/);
  await tap(page, /^Activity/);

  await page.mouse.move(200, 500);
  await expect.poll(async () => {
    await page.mouse.wheel(0, 3000);
    return shownText(page);
  }).toContain('Team created');
  await tap(page, 'Host: any');
  await tap(page, 'web.test');

  await button(page, 'Host: web.test').waitFor();
  await expect.poll(() => shownText(page)).toContain('Key provisioned');
  expect(await shownText(page)).not.toContain('Command added');
});
