import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { SUBSCRIBED } from '../../../../../test/api/test-server';
import { press, type } from '../../../../../test/screens/render-app';
import { EMAIL, launchWithServer } from '../../../../../test/screens/with-server';
import { addHosts } from '../../../../../test/sync/hosts';

const TEAM = {
  id: randomUUID(),
  name: 'Ops',
  role: 'member',
  seats: 5,
  seatsUsed: 2,
  members: [],
  invitations: [],
};
const INVITATION = {
  id: randomUUID(),
  teamId: TEAM.id,
  teamName: 'Ops',
  ownerEmail: 'grace@shellhaul.test',
  expiresAt: '2999-01-01T00:00:00.000Z',
};

function cutTheLink() {
  const working = jest.mocked(fetch).getMockImplementation();
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  return () => jest.mocked(fetch).mockImplementation(working);
}

describe('signing in', () => {
  it('returns to the screen that asked for it', async () => {
    const { server, show } = await launchWithServer();
    await server.grant(EMAIL, SUBSCRIBED);
    await show('/backups');

    await press('Sign in');
    await type('Email', EMAIL);
    await press('Send code');
    await screen.findByLabelText('Code');
    await type('Code', await server.readCode(EMAIL));
    await press('Sign in');

    expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
  });

  it('tries again from the sheet that says why no code was sent', async () => {
    const { show } = await launchWithServer();
    await show('/account/sign-in');
    const mend = cutTheLink();
    await type('Email', EMAIL);
    await press('Send code');
    await screen.findByLabelText('No code was sent');

    mend();
    await press('Try again');

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });
});

describe('without a subscription', () => {
  it.each(['Pair a browser', 'Trusted devices'])('%s says what it needs', async (row) => {
    const { show, signIn } = await launchWithServer();
    await signIn();
    await show('/settings');

    await press(row);

    expect(await screen.findByText('This needs a subscription')).toBeOnTheScreen();
  });

  it.each(['/sync', '/plan'])('%s leads to an open invitation', async (route) => {
    const answers = { '/teams': { teams: [], invitations: [INVITATION] } };
    const { show, signIn } = await launchWithServer(answers);
    await signIn();
    await show(route);

    await press('Open Teams');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});

describe('a team’s screen', () => {
  async function showTeam() {
    const app = await launchWithServer({ '/teams': { teams: [TEAM], invitations: [] } });
    await app.signIn();
    await app.show(`/teams/${TEAM.id}`);
    await screen.findByText('2 of 5 seats used');
    return app;
  }

  it('tells a session that ended from a membership that did', async () => {
    const { server, workbench } = await showTeam();

    await server.empty();
    await act(() => Promise.allSettled([workbench.account.refresh()]));

    expect(await screen.findByText('This phone was signed out')).toBeOnTheScreen();
  });

  it('leads an owner who is short of seats to the plans', async () => {
    const teams = [{ ...TEAM, role: 'owner', seats: 0 }];
    const { show, signIn } = await launchWithServer({ '/teams': { teams, invitations: [] } });
    await signIn();
    await show(`/teams/${TEAM.id}`);

    await press('See plans');

    expect(await screen.findByText(/^Ask the operator/)).toBeOnTheScreen();
  });

  it('says over the screen that Refresh failed', async () => {
    await showTeam();
    cutTheLink();

    await press('Refresh');

    expect(await screen.findByText('That did not work')).toBeOnTheScreen();
  });
});

it('lists every host of another phone’s key when its row is tapped', async () => {
  const { server, workbench, show, signIn } = await launchWithServer();
  await server.grant(EMAIL, SUBSCRIBED);
  await signIn();
  await workbench.library.save('publishedKey', {
    userId: workbench.account.session().profile.userId,
    label: 'Old phone',
    fingerprint: 'SHA256:abc',
    publicKey: 'ssh-ed25519 AAAAC3',
    provisionedHostIds: await addHosts(workbench, 9),
  });
  await show('/account/devices');

  await press(/host-3 and 6 more$/);

  expect(await screen.findByText(/host-9/)).toBeOnTheScreen();
});
