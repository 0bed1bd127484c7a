import { screen } from '@testing-library/react-native';
import { commandData, hostData } from '../../../../../test/samples';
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

  it('offers to generate a key for hosts that need one, with no detour', async () => {
    const { workbench, show } = await launchApp();
    await workbench.library.save('host', hostData({ authMethod: 'key' }));
    await show('/sync/finish-setup');

    await press('Set key for 1 host');
    await press(/^Generate a key/);
    await press('Generate');

    expect(await screen.findByRole('button', { name: 'Install on host' })).toBeOnTheScreen();
  });

  it('shows what a refused change holds', async () => {
    const { workbench: { library }, show } = await launchApp();
    const id = await library.save('savedCommand', commandData({ body: 'make deploy' }));
    await library.update((draft) => {
      draft.queue.put({ ...draft.queue.get(library.get('savedCommand', id)), refusal: 'No room' });
    });
    await show('/sync/not-synced');

    await press(/^Disk usage/);

    expect(await screen.findByText('make deploy')).toBeOnTheScreen();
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
