import { screen } from '@testing-library/react-native';
import { launchApp, press, type } from '../../../../../test/screens/render-app';
import { addHosts, deleteHost, hostLabels } from '../../../../../test/sync/hosts';

describe('with no account', () => {
  it('brings a host back from Recently deleted', async () => {
    const { workbench, show } = await launchApp();
    const [id] = await addHosts(workbench, 1);
    await deleteHost(workbench, id);
    await show('/sync/deleted');

    await press(/^host-1/);
    await press('Restore');

    expect(await screen.findByText('Nothing was deleted')).toBeOnTheScreen();
    expect(hostLabels(workbench)).toEqual(['host-1']);
  });

  it('shows what sync would send', async () => {
    const { workbench, show } = await launchApp();
    await addHosts(workbench, 1);
    await show('/sync');

    await press('What leaves this phone');

    expect(await screen.findByText(/"label": "host-1"/)).toBeOnTheScreen();
  });

  it('says why a file is not a backup', async () => {
    const { device, show } = await launchApp();
    device.documents.willPick('notes.txt', 'Buy tea');
    await show('/backups');

    await press('Import from a file');

    expect(await screen.findByText('This is not a Shellhaul backup.')).toBeOnTheScreen();
  });

  it('refuses a server address without HTTPS, beside its field', async () => {
    const { show } = await launchApp();
    await show('/account/sign-in');

    await type('Email', 'ada@shellhaul.test');
    await type('Server address', 'http://127.0.0.1:1');
    await press('Send code');

    expect(await screen.findByText('The address must start with https://')).toBeOnTheScreen();
  });
});
