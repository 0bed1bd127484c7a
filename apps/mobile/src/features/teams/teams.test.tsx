import { randomUUID } from 'node:crypto';
import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { commandData } from '../../../../../test/samples';
import { launchApp, pickFromMenu, press } from '../../../../../test/screens/render-app';
import { launchWithServer } from '../../../../../test/screens/with-server';

async function launchInTeamAs(role) {
  const app = await launchApp();
  const team = { id: randomUUID(), name: 'Ops', kind: 'pro', role };
  await app.workbench.library.update(draft => draft.advance({ workspaces: [team] }));
  return { ...app, team };
}

function commandsOf({ store, library }) {
  return store.get(library.all('savedCommand'));
}

it('moves an admin\'s own command to the team, and marks it', async () => {
  const { workbench, show, team } = await launchInTeamAs('admin');
  await workbench.library.save('savedCommand', commandData());
  await show('/commands');

  await pickFromMenu('More for Disk usage', 'Share with Ops');
  await press('Share');

  await screen.findByText('Ops');
  expect(commandsOf(workbench)).toMatchObject([{ workspaceId: team.id, data: { shared: true } }]);
});

it('gives a member a copy of a shared command', async () => {
  const { workbench, show, team } = await launchInTeamAs('member');
  const workspaceId = team.id;
  await workbench.library.save('savedCommand', commandData({ shared: true }), { workspaceId });
  await show('/commands');

  await pickFromMenu('More for Disk usage', 'Copy to my library');

  await screen.findByText('Copied to your library');
  expect(commandsOf(workbench))
    .toMatchObject([{ workspaceId }, { workspaceId: 'personal', data: { shared: false } }]);
});

it('does not tell a user who is leaving that they are not in the team', async () => {
  const team = { id: randomUUID(), name: 'Ops', role: 'member', seats: 5, seatsUsed: 2 };
  const list = { teams: [{ ...team, members: [], invitations: [] }], invitations: [] };
  const { workbench, show, signIn } = await launchWithServer({ '/teams': list });
  jest.spyOn(workbench.teams, 'leave').mockReturnValue(new Promise(() => {}));
  await signIn();
  await show(`/teams/${team.id}`);
  await press('Leave team');
  await press('Leave');

  list.teams = [];
  await act(() => workbench.teams.load());

  expect(screen.getByText('Leaving the team…')).toBeOnTheScreen();
});
