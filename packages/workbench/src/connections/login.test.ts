import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import { expect, it, vi } from 'vitest';
import { addHost, connectTo, nextPrompt } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { onOpenSshAndDropbear, openSshForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';

onOpenSshAndDropbear('logging in by key', (server) => {
  /** A host as sync brings it. By default its key is one that another phone holds. */
  function addSyncedHost(workbench, keyId = randomUUID()) {
    const fields = { authMethod: 'key', keyId };
    return addHost(workbench, { ...server, privateKey: undefined }, fields);
  }

  async function launchWithLockedKey(passphrase) {
    await server.writeFile('key', server.privateKey, { mode: 0o600 });
    execFileSync('ssh-keygen', ['-p', '-a', '1', '-N', passphrase, '-f', server.path('key')]);
    const { device, workbench } = await launchOnNewDevice();
    const privateKey = await server.readFile('key');
    const key = await workbench.keys.import({ privateKey, passphrase });
    const hostId = await addSyncedHost(workbench, key.id);
    await workbench.connections.trustHostKey(hostId, server.hostKeys()[0]);
    return { workbench: await device.launch(), hostId };
  }

  it('asks for a passphrase until it is the right one', async () => {
    const { workbench, hostId } = await launchWithLockedKey('open sesame');
    const connecting = workbench.connections.connect(hostId);
    const prompt = await nextPrompt(workbench, 'passphrase');

    await expect(prompt.answer('open barley')).rejects.toMatchObject({ kind: 'wrong-passphrase' });
    await prompt.answer('open sesame');

    await expect(connecting).resolves.toBeDefined();
  });

  it('asks for a passphrase once when two hosts wait for the same key', async () => {
    const { workbench, hostId } = await launchWithLockedKey('open sesame');
    const twinId = await workbench.library.save('host', workbench.library.get('host', hostId).data);
    const unlock = vi.spyOn(workbench.keys, 'unlock');
    const connecting = Promise.all([hostId, twinId].map(id => workbench.connections.connect(id)));
    await expect.poll(() => unlock.mock.calls).toHaveLength(2);

    await (await nextPrompt(workbench, 'passphrase')).answer('open sesame');

    await expect(connecting).resolves.toHaveLength(2);
  });

  it('asks once which key to use for a host from another phone', async () => {
    const { device, workbench } = await launchOnNewDevice();
    const key = await workbench.keys.import({ privateKey: server.privateKey });
    const hostId = await addSyncedHost(workbench);
    const connecting = workbench.connections.connect(hostId);
    await (await nextPrompt(workbench, 'key')).answer(key);
    await connecting;

    const restarted = await device.launch();

    await expect(restarted.connections.connectQuietly(hostId)).resolves.toBeDefined();
  });

  it('uses another key for one login only', async () => {
    const { workbench, workbench: { connections } } = await launchOnNewDevice();
    const hostId = await addHost(workbench, { ...server, privateKey: generateEd25519Key('new') });
    const oldKey = await workbench.keys.import({ privateKey: server.privateKey });

    await connections.connectWithKey(hostId, oldKey);
    connections.disconnect(hostId);

    await expect(connections.connect(hostId)).rejects.toMatchObject({ kind: 'login-rejected' });
  });

  it('keeps the choice of a key out of what syncs', async () => {
    const { workbench } = await launchOnNewDevice();
    const key = await workbench.keys.import({ privateKey: server.privateKey });
    const host = workbench.library.get('host', await addSyncedHost(workbench));

    await workbench.connections.keyChoices.choose(key.id, [host.id]);

    expect(workbench.store.get(workbench.connections.hostsNeedingCredentials)).toEqual([]);
    expect(workbench.library.get('host', host.id)).toEqual(host);
  });

  it('says so when the phone has no key at all', async () => {
    const { workbench } = await launchOnNewDevice();

    const connecting = workbench.connections.connect(await addSyncedHost(workbench));

    await expect(connecting).rejects.toThrow('web-1: This phone has no key yet.');
  });

  it('does not keep knocking when the phone has no key', async () => {
    const { workbench, workbench: { connections } } = await launchOnNewDevice();
    const hostId = await addSyncedHost(workbench);
    await Promise.allSettled([connections.connect(hostId)]);

    await expect(connections.connectQuietly(hostId)).rejects.toThrow('Connect to web-1 to go on.');
  });

  it('says so when the server rejects the key', async () => {
    const { workbench } = await launchOnNewDevice();

    const connecting = connectTo(workbench, { ...server, privateKey: generateEd25519Key('other') });

    await expect(connecting).rejects.toThrow(/^web-1: \S+ rejected the key for \S+\. Check/);
  });
});

describeWith(['openssh', 'accounts'], 'logging in with a one-time code', () => {
  it.each(['key-and-code', 'password-and-code'])('passes %s', async (login) => {
    const server = await openSshForTest({ login });
    const code = await server.issueCode();
    const { workbench } = await launchOnNewDevice();
    const connecting = connectTo(workbench, server);

    await (await nextPrompt(workbench, 'challenge')).answer([code]);

    await expect(connecting).resolves.toBeDefined();
  });
});
