import { jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SUBSCRIBED } from '../../../../../test/api/test-server';
import { launchApp, press } from '../../../../../test/screens/render-app';
import { EMAIL, launchWithServer } from '../../../../../test/screens/with-server';
import { addHosts } from '../../../../../test/sync/hosts';
import { signIn } from '../../../../../test/sync/sign-in';

/** It is signed in, with sync still off, to an account that has an earlier phone's host. */
async function launchNewPhone() {
  const { server, device, workbench: earlier } = await launchWithServer();
  await server.grant(EMAIL, SUBSCRIBED);
  await signIn(earlier, server, EMAIL);
  await addHosts(earlier, 1);
  await earlier.sync.turnOn();
  await earlier.sync.now();

  const app = await launchApp({ defaultServerUrl: device.defaultServerUrl });
  await signIn(app.workbench, server, EMAIL);
  return app;
}

function stallTheLink() {
  const working = jest.mocked(fetch).getMockImplementation();
  let release;
  const stall = new Promise(resolve => release = resolve);
  jest.mocked(fetch).mockImplementation((...request) => stall.then(() => working(...request)));
  return release;
}

it('leads from the empty list of hosts to those of the account', async () => {
  const { show } = await launchNewPhone();
  await show('/');

  await press('Open Sync');
  await press('Turn on sync');

  expect(await screen.findByText('host-1')).toBeOnTheScreen();
});

it('lets a slow first sync cover no screen that was opened meanwhile', async () => {
  const { show, workbench } = await launchNewPhone();
  await show('/sync');
  const release = stallTheLink();
  await press('Turn on sync');
  await act(async () => router.navigate('/hosts/new'));

  release();
  await act(() => workbench.sync.now());

  expect(screen.getByLabelText('Hostname')).toBeOnTheScreen();
});
