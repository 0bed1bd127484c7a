import { describe, expect, it } from 'vitest';
import { connectTo, nextPrompt, saveHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { createFakeSshClient } from '../../../../test/fake-ssh/fake-ssh-client';
import { onOpenSshAndDropbear, relayForTest } from '../../../../test/server-fixtures';

onOpenSshAndDropbear('host keys', (server, serverForTest) => {
  async function reconnectAfter(change) {
    const own = await serverForTest({ hostKeyTypes: ['ecdsa'] });
    const { workbench } = await launchOnNewDevice();
    const { hostId } = await connectTo(workbench, own);
    const [firstKey] = own.hostKeys();
    workbench.connections.disconnect(hostId);
    await change(own);
    return { workbench, own, firstKey, connecting: workbench.connections.connect(hostId) };
  }

  it('shows the fingerprint of a server that it has not met', async () => {
    const { workbench } = await launchOnNewDevice();

    workbench.connections.startConnecting(await saveHost(workbench, server));

    const prompt = await nextPrompt(workbench, 'host-key');
    expect(prompt.key.fingerprint).toBe(server.hostKeys()[0].fingerprint);
  });

  it('sends no login when the user rejects the key', async () => {
    const own = await serverForTest();
    const { workbench } = await launchOnNewDevice();
    const connecting = workbench.connections.connect(await saveHost(workbench, own));

    (await nextPrompt(workbench, 'host-key')).decline();

    await expect(connecting).rejects.toMatchObject({ kind: 'host-key-rejected' });
    await expect.poll(own.log).toMatch(/\[preauth\]|Exit before auth/);
    expect(own.log()).not.toMatch(/publickey|authenticating user|\(user '/);
  });

  it('knows an accepted key after a restart', async () => {
    const { device, workbench } = await launchOnNewDevice();
    const { hostId } = await connectTo(workbench, server);

    const { connections } = await device.launch();

    await expect(connections.connectQuietly(hostId)).resolves.toBeDefined();
  });

  it('asks again once a known host is forgotten', async () => {
    const { device, workbench } = await launchOnNewDevice();
    const { hostId } = await connectTo(workbench, server);
    const { connections, store } = await device.launch();

    await connections.knownHosts.forget(store.get(connections.knownHosts.all)[0]);

    await expect(connections.connectQuietly(hostId)).rejects.toMatchObject({ kind: 'needs-user' });
  });

  it('blocks a changed key, and keeps the one that it knew', async () => {
    const { workbench, firstKey, connecting } = await reconnectAfter(own => own.changeHostKey());

    (await nextPrompt(workbench, 'changed-host-key')).decline();

    await expect(connecting).rejects.toThrow('web-1: The host key has changed');
    expect(workbench.store.get(workbench.connections.knownHosts.all)).toMatchObject([firstKey]);
  });

  it('replaces a changed key when the user says so', async () => {
    const { workbench, own, connecting } = await reconnectAfter(each => each.changeHostKey());

    await (await nextPrompt(workbench, 'changed-host-key')).answer(true);

    await connecting;
    expect(workbench.store.get(workbench.connections.knownHosts.all)).toMatchObject(own.hostKeys());
  });

  it('raises no alarm when a server gains a better type of key', async () => {
    const { connecting } = await reconnectAfter(own => own.addHostKey('ed25519'));

    await expect(connecting).resolves.toBeDefined();
  });

  it('does not carry trust over to another port', async () => {
    const { workbench } = await launchOnNewDevice();
    await connectTo(workbench, server);
    const otherPort = await saveHost(workbench, await relayForTest(server));

    const connecting = workbench.connections.connectQuietly(otherPort);

    await expect(connecting).rejects.toMatchObject({ kind: 'needs-user' });
  });

  it('takes the same address behind a jump host for another machine', async () => {
    const { workbench } = await launchOnNewDevice();
    const { hostId: jumpHostId } = await connectTo(workbench, server);
    const behind = await saveHost(workbench, server, { label: 'db', jumpHostId });

    workbench.connections.startConnecting(behind);

    expect((await nextPrompt(workbench, 'host-key')).host.id).toBe(behind);
  });
});

describe('two hosts that lead to one unknown machine', () => {
  it('ask about its key once', async () => {
    const ssh = createFakeSshClient();
    const machine = ssh.addHost();
    const { workbench } = await launchOnNewDevice({ ssh });
    const hostIds = [await saveHost(workbench, machine), await saveHost(workbench, machine)];
    const connecting = Promise.all(hostIds.map(id => workbench.connections.connect(id)));

    await (await nextPrompt(workbench, 'host-key')).answer(true);

    await expect(connecting).resolves.toHaveLength(2);
  });
});
