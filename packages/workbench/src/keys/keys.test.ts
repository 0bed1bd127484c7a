import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { fakePrivateKey } from '../../../../test/fake-ssh/fake-keys';
import { createFakeSshClient } from '../../../../test/fake-ssh/fake-ssh-client';
import { hostData } from '../../../../test/samples';
import { hostsUsingKey } from './key-use';

async function phoneWithKey() {
  const { device, workbench } = await launchOnNewDevice();
  const key = await workbench.keys.generate('My phone');
  return { device, workbench, key, privateKey: await device.secureStore.get(key.secretRef) };
}

describe('keys', () => {
  it('keeps the private half out of the database', async () => {
    const { device, privateKey } = await phoneWithKey();

    await device.quit();

    const seedLine = privateKey.split('\n')[4];
    expect(readFileSync(device.databasePath, 'latin1')).not.toContain(seedLine);
  });

  it('erases the private half with the key', async () => {
    const { device, workbench, key } = await phoneWithKey();

    await workbench.keys.delete(key.id);

    expect(device.secureStore.values()).toEqual([]);
  });

  it('refuses the same key twice, naming the first', async () => {
    const { workbench, privateKey } = await phoneWithKey();

    await expect(workbench.keys.import({ privateKey })).rejects.toThrow('as “My phone”');
  });

  it('says so when a restored phone lacks the private half', async () => {
    const { device, key } = await phoneWithKey();
    device.secureStore.items.clear();

    const restored = await device.launch();

    await expect(restored.keys.unlock(key.id)).rejects.toMatchObject({ kind: 'key-missing' });
  });

  it('gives a missing private half back to the same key', async () => {
    const { device, workbench, key, privateKey } = await phoneWithKey();
    device.secureStore.items.clear();

    await workbench.keys.import({ privateKey });

    expect(await device.secureStore.get(key.secretRef)).toBe(privateKey);
  });

  it('saves no key that the secure store did not keep', async () => {
    const { device, workbench: { keys, store } } = await launchOnNewDevice();
    device.secureStore.set = async () => {};

    await expect(keys.generate('Lost')).rejects.toMatchObject({ kind: 'key-not-stored' });

    expect(store.get(keys.all)).toEqual([]);
  });

  it('keeps no private half of a key that the database refused', async () => {
    const { device, workbench: { database, keys } } = await launchOnNewDevice();
    await database.exec('PRAGMA query_only = ON');

    await expect(keys.generate('Lost')).rejects.toThrow('readonly');

    expect(device.secureStore.values()).toEqual([]);
  });

  it('does not take a new key for the missing half of one on a restored phone', async () => {
    const { device, key } = await phoneWithKey();
    device.secureStore.items.clear();
    const { keys } = await device.launch();

    await keys.generate('New phone');

    await expect(keys.unlock(key.id)).rejects.toMatchObject({ kind: 'key-missing' });
  });

  it('needs the passphrase again after a restart', async () => {
    const { device, workbench } = await launchOnNewDevice({ ssh: createFakeSshClient() });
    const privateKey = fakePrivateKey('laptop', 'open sesame');
    const key = await workbench.keys.import({ privateKey, passphrase: 'open sesame' });

    const { keys } = await device.launch();

    await expect(keys.unlock(key.id)).rejects.toMatchObject({ kind: 'passphrase-needed' });
  });

  it('tells which hosts use a key', async () => {
    const { workbench, key } = await phoneWithKey();
    const id = await workbench.library.save('host', hostData({ authMethod: 'key', keyId: key.id }));
    await workbench.library.save('host', hostData({ authMethod: 'password' }));

    expect(hostsUsingKey(workbench, key.id)).toMatchObject([{ id }]);
  });
});
