import { expect, it } from 'vitest';
import { addHost, nextPrompt, saveHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { onOpenSshAndDropbear, relayForTest } from '../../../../test/server-fixtures';
import { Connections } from './connections';
import { CONNECTION_LIMITS } from './limits';

onOpenSshAndDropbear('connections', (server) => {
  async function addRelayedHost(limits = {}) {
    const { device, workbench } = await launchOnNewDevice();
    const allLimits = { ...CONNECTION_LIMITS, ...limits };
    workbench.connections = await Connections.open(workbench, workbench.keys, allLimits);
    const relay = await relayForTest(server);
    const hostId = await addHost(workbench, relay);
    const state = () => workbench.store.get(workbench.connections.state(hostId));
    return { ...workbench, device, relay, hostId, state };
  }

  it('logs in once for all who ask', async () => {
    const { connections, relay, hostId } = await addRelayedHost();

    await Promise.all([connections.connect(hostId), connections.connect(hostId)]);
    await connections.connect(hostId);

    expect(relay.traffic().connections).toBe(1);
  });

  it('remembers when a host was last connected', async () => {
    const { connections, device, hostId } = await addRelayedHost();
    const before = Date.now();
    await connections.connect(hostId);

    const restarted = await device.launch();

    const times = restarted.store.get(restarted.connections.lastConnected);
    expect(times[hostId]).toBeGreaterThanOrEqual(before);
  });

  it('shows why a host could not be reached', async () => {
    const { connections, relay, hostId, state } = await addRelayedHost();
    relay.refuse();

    connections.startConnecting(hostId);

    const message = expect.stringMatching(/^web-1: .*refused/);
    await expect.poll(state).toEqual({ kind: 'failed', reason: 'refused', message });
  });

  it('connects anew after a drop', async () => {
    const { connections, relay, hostId, state } = await addRelayedHost();
    await connections.connect(hostId);
    relay.cut();
    await expect.poll(state).toMatchObject({ kind: 'lost' });

    await connections.connectQuietly(hostId);

    expect(state().kind).toBe('connected');
  });

  it('notices a link that goes silent', async () => {
    const { connections, relay, hostId, state } = await addRelayedHost({ silenceMs: 400 });
    await connections.connect(hostId);

    relay.goSilent();

    await expect.poll(state).toEqual({ kind: 'lost', message: 'web-1 stopped answering.' });
  });

  it('probes the link when the app comes back', async () => {
    const limits = { probeMs: 100, silenceMs: 600_000 };
    const { connections, device, relay, hostId, state } = await addRelayedHost(limits);
    await connections.connect(hostId);
    device.foreground.set(false);
    relay.goSilent();

    device.foreground.set(true);

    await expect.poll(state).toMatchObject({ kind: 'lost' });
  });

  it('does not reuse a connection after the address was edited', async () => {
    const { connections, library, hostId } = await addRelayedHost();
    await connections.connect(hostId);
    const elsewhere = await relayForTest(server);
    const { data } = library.get('host', hostId);

    await library.save('host', { ...data, port: elsewhere.port }, { id: hostId });
    await connections.connect(hostId);

    expect(elsewhere.traffic().connections).toBe(1);
  });

  it('keeps a connection when only the label was edited', async () => {
    const { connections, library, hostId } = await addRelayedHost();
    const connection = await connections.connect(hostId);
    const { data } = library.get('host', hostId);

    await library.save('host', { ...data, label: 'renamed' }, { id: hostId });

    expect(await connections.connect(hostId)).toBe(connection);
  });

  it('does not quietly undo a disconnect', async () => {
    const { connections, hostId } = await addRelayedHost();
    await connections.connect(hostId);

    connections.disconnect(hostId);

    await expect(connections.connectQuietly(hostId)).rejects.toMatchObject({ kind: 'needs-user' });
  });

  it('lets a quiet login ask once the user joins it', async () => {
    const { connections, hostId } = await addRelayedHost();
    const quiet = connections.connectQuietly(hostId);

    const connection = await connections.connect(hostId);

    expect(await quiet).toBe(connection);
  });

  it('withdraws the question of a login that is given up', async () => {
    const { workbench } = await launchOnNewDevice();
    const hostId = await saveHost(workbench, server);
    const connecting = workbench.connections.connect(hostId);
    await nextPrompt(workbench, 'host-key');

    workbench.connections.disconnect(hostId);

    await expect(connecting).rejects.toMatchObject({ kind: 'cancelled' });
    expect(workbench.store.get(workbench.connections.prompt)).toBeUndefined();
  });

  it('asks about two hosts one after the other', async () => {
    const { workbench } = await launchOnNewDevice();
    for (const label of ['one', 'two']) {
      const hostId = await saveHost(workbench, await relayForTest(server), { label });
      workbench.connections.startConnecting(hostId);
    }

    const first = await nextPrompt(workbench, 'host-key');
    first.decline();
    const second = await nextPrompt(workbench, 'host-key');

    expect([first.host.data.label, second.host.data.label].sort()).toEqual(['one', 'two']);
  });
});
