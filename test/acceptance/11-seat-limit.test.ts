import { expect, it, onTestFinished } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { startRealServer } from '../api/real-server';
import { activityOf, addMember, newTeam } from '../api/teams';
import { openPhone } from '../browser/open-phone';
import { field, fill, shownText, tap } from '../browser/steps';
import { openTeams } from '../browser/team-steps';

it('blocks an invitation with a seat message when all 5 are used, and logs nothing', async () => {
  const server = await startRealServer({ buildApp: createDevApp });
  onTestFinished(() => server.stop());
  const team = await newTeam(server, { seats: 5 });
  await Promise.all(Array.from({ length: 4 }, () => addMember(server, team)));
  const activityBefore = await activityOf(team);
  const { page } = await openPhone({ serverUrl: server.url });
  await openTeams(page, server, team.owner.account.email);
  await tap(page, /^Ops/);
  await expect.poll(() => shownText(page)).toContain('5 of 5 seats used');

  await tap(page, 'Invite');
  await fill(page, { Email: 'sixth@shellhaul.test' });
  await tap(page, 'Send');

  await expect.poll(() => shownText(page)).toContain('No seat is free');
  expect(await field(page, 'Email').inputValue()).toBe('sixth@shellhaul.test');
  expect(await activityOf(team)).toEqual(activityBefore);
  expect(await server.dump()).not.toContain('sixth@');
});
