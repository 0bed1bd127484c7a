import { act, screen, waitFor } from '@testing-library/react-native';
import { addHost, connectTo, saveHost } from '../../../../../test/connect';
import { launchApp, pickFromMenu, press } from '../../../../../test/screens/render-app';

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
