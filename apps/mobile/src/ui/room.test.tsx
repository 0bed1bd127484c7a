import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { addHost } from '../../../../test/connect';
import { launchApp, press } from '../../../../test/screens/render-app';

function launchOnSmallPhone({ fontScale = 1, keyboardOpen = false }) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  const keyboard = { ...KeyboardController.state(), isVisible: keyboardOpen };
  jest.mocked(useKeyboardState).mockImplementation(select => select!(keyboard));
  return launchApp();
}

it('gives a row’s subtitle a second line when text is large', async () => {
  const { show } = await launchOnSmallPhone({ fontScale: 1.6 });

  await show('/library');

  expect(await screen.findByText('For one host or many')).toHaveProp('numberOfLines', 2);
});

it('leaves the room above the keyboard to a filter’s matches', async () => {
  const { device, workbench, show } = await launchOnSmallPhone({ keyboardOpen: true });
  await show(`/hosts/${await addHost(workbench, device.ssh.addHost())}?tab=files`);

  await press('Filter');

  expect(screen.queryByRole('button', { name: 'Go to' })).not.toBeOnTheScreen();
});
