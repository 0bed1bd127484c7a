import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, press, type } from '../../../../../test/screens/render-app';

async function pickConfig(content) {
  const { device, show } = await launchApp();
  device.documents.willPick('config', content);
  await show('/');
  await press('Import SSH config');
  await press('Pick a file');
}

describe('importing an SSH config', () => {
  it('adds its hosts, with the username given for those that have none', async () => {
    await pickConfig('Host db\n  HostName 192.0.2.5\n  ProxyJump ops@gate');

    await press(/^Hosts with no User/);
    await type('Username', 'ada');
    await press('Use');
    await press('Import 2 hosts');

    expect(await screen.findByText('ada@192.0.2.5')).toBeOnTheScreen();
  });

  it('offers the hosts below an Include once the user has ruled it out', async () => {
    await pickConfig('Include colima\nHost db\n  User pg');
    await screen.findByText('Import 0 hosts');

    fireEvent(screen.getByLabelText('Import without the included files'), 'valueChange', true);

    expect(await screen.findByText('Import 1 host')).toBeOnTheScreen();
  });

  it('says why a host is skipped', async () => {
    await pickConfig('Host db\n  ProxyCommand nc %h %p');

    expect(await screen.findByText(/cannot run its ProxyCommand, on line 2/)).toBeOnTheScreen();
  });
});
