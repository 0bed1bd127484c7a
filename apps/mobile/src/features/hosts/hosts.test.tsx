import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePrivateKey } from '../../../../../test/fake-ssh/fake-keys';
import { hostData } from '../../../../../test/samples';
import { launchApp, pickFromMenu, press, type } from '../../../../../test/screens/render-app';

async function showHosts(...hosts) {
  const app = await launchApp();
  for (const host of hosts) {
    await app.workbench.library.save('host', hostData(host));
  }
  await app.show('/');
  return app;
}

describe('the Hosts tab', () => {
  it('narrows the list as the user searches', async () => {
    await showHosts({ label: 'web' }, { label: 'db' });

    await type('Search hosts', 'DB');

    expect(screen.getAllByRole('button', { name: /^More for/ })).toHaveLength(1);
  });

  it('shows a tag as it was typed, and not in capitals', async () => {
    await showHosts({ tags: ['Prod-EU'] });

    const title = await screen.findByRole('heading', { name: 'Prod-EU' });

    expect(title.props.className).not.toContain('uppercase');
  });

  it('gives a new host the key that is imported from its editor', async () => {
    await showHosts();
    await press('Add');
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Key' })));

    await press('Import a key');
    await type('Private key', fakePrivateKey('laptop'));
    await type('Label', 'Laptop');
    await press('Import key');

    expect(await screen.findByRole('button', { name: 'Key: Laptop' })).toBeOnTheScreen();
  });

  it('deletes a host from its long-press menu, once confirmed', async () => {
    await showHosts({ label: 'web' });

    await pickFromMenu(/^web/, 'Delete');
    await press('Delete');

    expect(await screen.findByText('Add your first host')).toBeOnTheScreen();
  });

  it('keeps the host when Android’s back button closes the question', async () => {
    const { device } = await showHosts({ label: 'web' });

    await pickFromMenu('More for web', 'Delete');
    await device.pressBack();

    expect(await screen.findByRole('button', { name: 'More for web' })).toBeOnTheScreen();
  });

  it('duplicates a host', async () => {
    await showHosts({ label: 'web' });

    await pickFromMenu('More for web', 'Duplicate');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'More for web copy' })).toBeOnTheScreen();
  });

  it('starts a new host from one that was saved as a template', async () => {
    await showHosts({ label: 'web', port: 2222 });
    await pickFromMenu('More for web', 'Save as template');
    await press('Save');

    await pickFromMenu('Other ways to add hosts', 'Import from template');
    await press(/^web/);

    expect(await screen.findByLabelText('Port')).toHaveDisplayValue('2222');
  });
});

describe('the host editor', () => {
  it('fills its fields from a pasted command', async () => {
    await showHosts();
    await press('Add');

    await type('Hostname', 'ssh -p 2222 deploy@example.org');

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('deploy');
  });

  it('says that Save was refused, since the field at fault may be out of view', async () => {
    await showHosts();
    await press('Add');

    await press('Save');

    expect(await screen.findByText('Check the marked fields')).toBeOnTheScreen();
  });

  it('keeps what another device changed while it was open', async () => {
    const { workbench: { library, store } } = await showHosts({ label: 'web' });
    const [host] = store.get(library.all('host'));
    await pickFromMenu('More for web', 'Edit');
    await type('Username', 'root');

    await act(() => library.save('host', { ...host.data, port: 2222 }, host));
    await press('Save');

    expect(await screen.findByText('root@127.0.0.1:2222')).toBeOnTheScreen();
  });
});
