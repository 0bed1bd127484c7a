import { keepBoth } from '@shellhaul/workbench/transfers/conflicts';
import { screen } from '@testing-library/react-native';
import { addHost, moveHost } from '../../../../../test/connect';
import { openLoaded, typeOver } from '../../../../../test/editor';
import { launchApp, pickFromMenu, press } from '../../../../../test/screens/render-app';

const PATH = '/etc/app.conf';

/** Only the machine on port 2222 has the file, unless the test gives it to `first` too. */
async function launchWithTwoMachines() {
  const app = await launchApp();
  const first = app.device.ssh.addHost({});
  app.device.ssh.addHost({ port: 2222 }).disk.writeFile(PATH, 'theirs');
  const hostId = await addHost(app.workbench, first);
  async function move() {
    await moveHost(app.workbench, hostId, 2222);
    await app.workbench.connections.passwords.remember(hostId, first.password);
  }
  return { ...app, first, hostId, move };
}

describe('a host that has moved', () => {
  async function showEditsAfterMove() {
    const { workbench, show, first, hostId, move } = await launchWithTwoMachines();
    first.disk.writeFile(PATH, 'old');
    const file = await openLoaded(workbench, { hostId, path: PATH });
    typeOver(file.document, 'old', 'new');
    await move();
    await show(`/editor/${file.id}`);
    return workbench;
  }

  it('is not connected to by a Save that the user cancels', async () => {
    const { connections, store } = await showEditsAfterMove();

    await press('Save');
    await press('Cancel');

    expect(screen.getByText('This text is from an earlier address')).toBeOnTheScreen();
    expect([...store.get(connections.states).values()]).toMatchObject([{ kind: 'lost' }]);
  });

  it('has its own file compared once the user saves there', async () => {
    await showEditsAfterMove();

    await press('Save');
    await press('Use new address');

    expect(await screen.findByText('“app.conf” changed on web-1')).toBeOnTheScreen();
  });

  it('is pointed out before an open file is downloaded', async () => {
    await showEditsAfterMove();

    await pickFromMenu('More for this file', 'Download');

    expect(await screen.findByText('Use the new address?')).toBeOnTheScreen();
  });

  it('gets a transfer\'s Retry once the user agrees', async () => {
    const { workbench: { transfers }, show, hostId, move } = await launchWithTwoMachines();
    const id = await transfers.download({ hostId, paths: [PATH], to: 'downloads', ask: keepBoth });
    await transfers.whenStopped(id);
    await move();
    await show('/transfers');

    await press('Retry app.conf');
    await press('Use new address');

    expect(await screen.findByText('Done · 6 B')).toBeOnTheScreen();
  });

  it('is pointed out before a command is run again', async () => {
    const { device, workbench: { runner }, show, hostId, move } = await launchWithTwoMachines();
    device.foreground.set(false);
    const targets = [{ hostId, text: 'reboot', keptText: 'reboot', options: {} }];
    const source = { body: 'reboot', options: {} };
    const { runId } = await runner.start({ source, targets, order: 'together' });
    await runner.cancel([runId]);
    await move();
    await show(`/runs/${runId}`);

    await press('Run again');

    expect(await screen.findByText(/^web-1 was changed from \S+ to \S+:2222\./)).toBeOnTheScreen();
  });
});
