import { screen, waitFor } from '@testing-library/react-native';
import { addHost } from '../../../../../test/connect';
import { launchApp, pickFromMenu, press, type } from '../../../../../test/screens/render-app';

async function showFiles(files: Record<string, string>) {
  const { device, workbench, show } = await launchApp();
  const host = device.ssh.addHost({});
  for (const [path, content] of Object.entries(files)) {
    host.disk.writeFile(path, content);
  }
  await show(`/hosts/${await addHost(workbench, host)}?tab=files`);
  return { device, disk: host.disk };
}

it('renames only once that is confirmed', async () => {
  const { disk } = await showFiles({ 'old.txt': 'text' });

  await pickFromMenu('More for old.txt', 'Rename');
  await type('New name', 'new.txt');
  await press('Continue');
  await screen.findByText('Rename on web-1?');
  expect(disk.exists('new.txt')).toBe(false);

  await press('Rename');
  await waitFor(() => expect(disk.exists('new.txt')).toBe(true));
});

it('keeps a refused name in its field, with the reason', async () => {
  await showFiles({ 'app.log': '' });
  await screen.findByText('app.log');

  await pickFromMenu('Add', 'New folder');
  await type('Name', 'a/b');
  await press('Create');

  expect(await screen.findByText('A name cannot contain a slash.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a/b')).toBeOnTheScreen();
});

it('refuses a mode that is not octal', async () => {
  await showFiles({ 'deploy.sh': '' });

  await pickFromMenu('More for deploy.sh', 'Permissions');
  await type('Mode in octal', '798');
  await press('Apply');

  expect(await screen.findByText(/digits from 0 to 7/)).toBeOnTheScreen();
});

it('ends a selection, and stays in the folder, on Android’s back button', async () => {
  const { device } = await showFiles({ 'logs/app.log': '' });
  await press(/^logs/);
  await pickFromMenu('More for app.log', 'Select');

  await device.pressBack();

  expect(await screen.findByLabelText('More for app.log')).toBeOnTheScreen();
});

it('leaves the folder on Android’s back button once a selection has ended', async () => {
  const { device } = await showFiles({ 'logs/app.log': '' });
  await press(/^logs/);
  await pickFromMenu('More for app.log', 'Select');
  await device.pressBack();

  await device.pressBack();

  expect(await screen.findByLabelText('More for logs')).toBeOnTheScreen();
});

it('shows every row again when the filter is cancelled', async () => {
  await showFiles({ 'app.log': '', 'notes.txt': '' });
  await screen.findByText('notes.txt');
  await press('Filter');
  await type('Filter this folder', '*.log');
  expect(screen.queryByText('notes.txt')).toBeNull();

  await press('Cancel');

  expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
});

it('leads from a folder’s size to what is in it', async () => {
  await showFiles({ 'var/log/app.log': 'text' });

  await pickFromMenu('More for var', 'Folder size');
  await press(/^log/);

  expect(await screen.findByLabelText('More for app.log')).toBeOnTheScreen();
});

it('hands a quoted path to the Composer', async () => {
  await showFiles({ 'two words.txt': '' });

  await pickFromMenu('More for two words.txt', 'Use in Composer');

  expect(await screen.findByDisplayValue(/'\/.*two words\.txt'/)).toBeOnTheScreen();
});
