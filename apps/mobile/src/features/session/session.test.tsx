import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addHost, connectTo, saveHost } from '../../../../../test/connect';
import { fakePrivateKey } from '../../../../../test/fake-ssh/fake-keys';
import { reply } from '../../../../../test/fake-ssh/fake-process';
import { launchApp, pickFromMenu, press, type } from '../../../../../test/screens/render-app';

/** Shows a host's hub, and plays the terminal's page. */
async function showHub(query = '') {
  const { device, workbench, show } = await launchApp();
  const host = device.ssh.addHost();
  let props;
  let drawn = '';
  device.TerminalView = (latest) => {
    props = latest;
    return null;
  };
  const tell = event => act(async () => props.onEvent(event));

  function write({ id, base64 }) {
    drawn += atob(base64);
    queueMicrotask(() => props.onEvent({ kind: 'drawn', writeId: id }));
  }

  async function loadPage() {
    drawn = '';
    props.ref.current = { write };
    await tell({ kind: 'ready', size: { columns: 48, rows: 20 } });
    await waitFor(() => expect(drawn).toContain('$ '));
  }

  await show(`/hosts/${await addHost(workbench, host)}${query}`);
  await screen.findByText('Connected');
  return { host, tell, loadPage, killPage: () => act(async () => props.dom.onRenderProcessGone()) };
}

describe('the Session hub', () => {
  it('opens the shell at the size of the page', async () => {
    const { host, loadPage } = await showHub();

    await loadPage();

    expect(host.shells).toMatchObject([{ terminal: { columns: 48, rows: 20 } }]);
  });

  it('opens no shell for another tab', async () => {
    const { host } = await showHub('?tab=runner');

    expect(host.shells).toEqual([]);
  });

  it('draws the same shell again after its web view has died', async () => {
    const { host, loadPage, killPage } = await showHub();
    await loadPage();

    await killPage();
    await loadPage();

    expect(host.shells).toHaveLength(1);
  });

  it('opens a new shell at the next visit after the last one ended', async () => {
    const { host, loadPage } = await showHub();
    await loadPage();
    await act(async () => host.shells[0].exit(0));
    await screen.findByText('The shell ended.');

    await act(async () => router.back());
    await press(/^web-1/);
    await loadPage();

    await waitFor(() => expect(host.shells).toHaveLength(2));
  });

  it('asks before a paste that would run at once', async () => {
    const { host, loadPage, tell } = await showHub();
    await loadPage();

    await tell({ kind: 'pasted', text: 'reboot\n' });
    await screen.findByText('Paste and run on web-1?');
    expect(host.shells[0].input).toBe('');

    await press('Paste');
    expect(host.shells[0].input).toBe('reboot\r');
  });

  it('takes Android’s back button on a host key for Reject', async () => {
    const { device, workbench, show } = await launchApp();
    await show(`/hosts/${await saveHost(workbench, device.ssh.addHost())}`);
    await screen.findByText('Trust web-1?');

    await device.pressBack();

    expect(await screen.findByText(/You rejected the host key/)).toBeOnTheScreen();
  });
});

describe('a host that does not know its key', () => {
  async function showHostWithNewKey(options) {
    const { device, workbench, show } = await launchApp();
    const host = device.ssh.addHost(options);
    host.onCommand('authorized_keys', reply({}));
    const hostId = await addHost(workbench, { ...host, privateKey: fakePrivateKey('new') });
    await show(`/hosts/${hostId}`);
    return { host, workbench };
  }

  it('offers to install it once a password has got in', async () => {
    await showHostWithNewKey({ password: 'hunter2' });
    await type('Password', 'hunter2');
    await press('Log in');

    await press('Install key');
    await press('Install');

    expect(await screen.findByText('Key installed')).toBeOnTheScreen();
  });

  it('installs it through another key where it takes no password', async () => {
    const { host, workbench } = await showHostWithNewKey();
    await act(() => workbench.keys.import({ privateKey: host.privateKey, label: 'old' }));

    await press('Install key');
    await press('Log in with “old”');
    await press('Install');

    expect(await screen.findByText('Key installed')).toBeOnTheScreen();
  });
});

describe('the list of known hosts', () => {
  it('forgets a key after asking', async () => {
    const { device, workbench, show } = await launchApp();
    await connectTo(workbench, device.ssh.addHost());
    await show('/known-hosts');

    await pickFromMenu(/^More for/, 'Forget');
    await press('Forget');

    expect(await screen.findByText('No known hosts yet')).toBeOnTheScreen();
  });
});
