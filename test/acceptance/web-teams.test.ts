import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startRealServer } from '../api/real-server';
import { addMember, keyOf, memberPath, newTeam, sharedCommand } from '../api/teams';
import { openWebEditor } from '../browser/open-web-editor';
import { field, fill, tap } from '../browser/steps';
import { goTo, openRow, row } from '../browser/web-steps';

let server;
let team;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  team = await newTeam(server);
  await team.owner.push([sharedCommand(team, { title: 'Deploy' })]);
});
afterAll(() => server.stop());

async function dataIn(phone, workspaceId = phone.account.personalWorkspaceId) {
  const { records } = await phone.pull();
  return records.filter(record => record.workspaceId === workspaceId).map(record => record.data);
}

it('lets a member read a team’s command, and change only a copy', async () => {
  const member = await addMember(server, team);
  const page = await openWebEditor(member);
  await goTo(page, 'Commands');
  await openRow(page, 'Deploy');
  expect(await row(page, 'Deploy').textContent()).toContain('Ops');
  expect(await field(page, 'Command').isEditable()).toBe(false);

  await tap(page, 'Duplicate');
  await tap(page, 'Save');

  await expect.poll(() => dataIn(member)).toMatchObject([{ title: 'Deploy copy', shared: false }]);
});

it('lets an admin make a template for the team', async () => {
  const page = await openWebEditor(await addMember(server, team, 'admin'));

  await goTo(page, 'Templates');
  await tap(page, 'New template');
  await fill(page, { Name: 'Web' });
  await page.getByLabel('Workspace').selectOption('Ops (shared)');
  await tap(page, 'Save');

  await expect.poll(() => dataIn(team.owner, team.id)).toMatchObject([{}, { name: 'Web' }]);
});

/** Opens the review of an edit that `admin` made just as they lost that role. */
async function reviewRefusedEdit(admin) {
  const page = await openWebEditor(admin);
  await page.context().setOffline(true);
  await goTo(page, 'Commands');
  await openRow(page, 'Deploy');
  await fill(page, { Command: 'make deploy' });
  await tap(page, 'Save');
  await team.owner.ask(`PATCH ${memberPath(team, admin)}`, { role: 'member' });
  await page.context().setOffline(false);
  await tap(page, 'Review');
  return page;
}

it('asks before it discards a refused edit', async () => {
  const page = await reviewRefusedEdit(await addMember(server, team, 'admin'));

  await tap(page, 'Discard');

  expect(await page.getByRole('dialog').textContent()).toContain('Discard your change to Deploy?');
});

it('lets an admin who has lost that role keep a refused edit as their own', async () => {
  const admin = await addMember(server, team, 'admin');
  const page = await reviewRefusedEdit(admin);

  await tap(page, 'Keep as my own');

  await expect.poll(() => dataIn(admin)).toMatchObject([{ body: 'make deploy' }]);
});

it('shows the owner whose key is on which host', async () => {
  const member = await addMember(server, team);
  await member.push([keyOf(member, team, ['db.example.org'])]);
  const page = await openWebEditor(team.owner);

  await goTo(page, 'Public keys');

  expect(await row(page, 'Phone').getByRole('gridcell').allTextContents())
    .toEqual([member.account.email, 'deploy@db.example.org', 'Ops']);
});
