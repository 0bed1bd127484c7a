import { keepBoth } from '@shellhaul/workbench/transfers/conflicts';
import { screen } from '@testing-library/react-native';
import { addHost } from '../../../../../test/connect';
import { launchApp, pickFromMenu, press } from '../../../../../test/screens/render-app';

async function afterDownloading(path, files) {
  const app = await launchApp();
  const { transfers } = app.workbench;
  const host = app.device.ssh.addHost({});
  files.forEach(file => host.disk.writeFile(file, 'hello'));
  const hostId = await addHost(app.workbench, host);
  const id = await transfers.download({ hostId, paths: [path], to: 'downloads', ask: keepBoth });
  await transfers.whenStopped(id);
  return { ...app, host, id };
}

describe('transfers', () => {
  it('retries a failed download from the list', async () => {
    const { show, host } = await afterDownloading('/logs/app.log', []);
    await show('/transfers');
    await screen.findByText(/app\.log does not exist/);
    host.disk.writeFile('/logs/app.log', 'hello');

    await press('Retry app.log');

    expect(await screen.findByText('Done · 5 B')).toBeOnTheScreen();
  });

  it('lists the files of a transfer', async () => {
    const { show, id } = await afterDownloading('/logs', ['/logs/app.log']);

    await show(`/transfers/${id}`);

    expect(await screen.findByText('logs/app.log')).toBeOnTheScreen();
  });

  it('goes up a folder in Downloads on Android’s back button', async () => {
    const { show, device } = await afterDownloading('/logs', ['/logs/app.log']);
    await show('/downloads');
    await press(/^logs/);
    await screen.findByText('app.log');

    await device.pressBack();

    expect(await screen.findByRole('button', { name: 'More for logs' })).toBeOnTheScreen();
  });

  it('deletes a kept download, once confirmed', async () => {
    const { show } = await afterDownloading('/logs/app.log', ['/logs/app.log']);
    await show('/downloads');

    await pickFromMenu('More for app.log', 'Delete');
    await press('Delete');

    expect(await screen.findByText('No downloads')).toBeOnTheScreen();
  });
});
