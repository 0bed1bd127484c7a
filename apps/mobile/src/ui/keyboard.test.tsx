import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { addHost } from '../../../../test/connect';
import { openLoaded } from '../../../../test/editor';
import { launchApp, press } from '../../../../test/screens/render-app';

function launchAboveKeyboard() {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
  const keyboard = { ...KeyboardController.state(), isVisible: true };
  jest.mocked(useKeyboardState).mockImplementation(select => select!(keyboard));
  return launchApp();
}

async function showReplace() {
  const { device, workbench, show } = await launchAboveKeyboard();
  const host = device.ssh.addHost();
  const path = '/etc/app.conf';
  host.disk.writeFile(path, 'workers = 2');
  const file = await openLoaded(workbench, { hostId: await addHost(workbench, host), path });
  await show(`/editor/${file.id}`);
  await press('Find and replace');
  await press('Replace');
}

it('scrolls a sheet to the end of the focused field and its error', async () => {
  const { device, workbench, show } = await launchAboveKeyboard();
  const host = device.ssh.addHost({ password: 'right' });
  const hostId = await addHost(workbench, { ...host, password: 'old' }, { authMethod: 'password' });
  await show(`/hosts/${hostId}`);
  const field = await screen.findByLabelText('Password');
  const heading = screen.getByText(/^Log in to/);
  const [top, height, shown] = [100, 110, 150];
  jest.mocked(View.prototype.measureLayout)
    .mockImplementation((_content, report) => report(0, top, 288, height));

  fireEvent(field, 'focus');
  fireEvent(heading, 'layout', { nativeEvent: { layout: { height: shown } } });

  expect(ScrollView.prototype.scrollTo)
    .toHaveBeenLastCalledWith({ y: top + height - shown, animated: false });
});

it('gives the room of a list’s buttons to its matches', async () => {
  const { device, workbench, show } = await launchAboveKeyboard();
  await addHost(workbench, device.ssh.addHost(), { tags: ['prod'] });

  await show('/composer/hosts');

  expect(await screen.findByText('web-1')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(?:Done|prod)/ })).toHaveLength(0);
});

it('gives the room of a tab’s title to its matches', async () => {
  const { device, workbench, show } = await launchAboveKeyboard();
  await addHost(workbench, device.ssh.addHost());

  await show('/');

  expect(await screen.findByText('web-1')).toBeOnTheScreen();
  expect(screen.queryAllByRole('heading', { name: 'Hosts' })).toHaveLength(0);
});

it('puts the replacement in the place of Find’s options', async () => {
  await showReplace();

  expect(screen.getByPlaceholderText('Replace with')).toBeOnTheScreen();
  expect(screen.queryByText('Match case')).not.toBeOnTheScreen();
});

it('brings the options back when Find is tapped', async () => {
  await showReplace();

  fireEvent(screen.getByLabelText('Find'), 'focus');

  expect(screen.getByText('Match case')).toBeOnTheScreen();
});
