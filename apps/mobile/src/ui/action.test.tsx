import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, press, type } from '../../../../test/screens/render-app';

it('shows no spinner on a row whose sheet is up', async () => {
  const { show } = await launchApp();
  await show('/settings');

  await press(/^Run timeout/);

  await screen.findByRole('button', { name: 'Cancel' });
  expect(screen.queryAllByLabelText('Working', { includeHiddenElements: true })).toHaveLength(0);
});

it('shows a spinner on a button whose work goes on', async () => {
  const { workbench, show } = await launchApp();
  await show('/variables/new');
  await type('Name', 'LINES');
  await type('Value', '200');
  jest.spyOn(workbench.library, 'write').mockReturnValue(new Promise(() => {}));

  await press('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
