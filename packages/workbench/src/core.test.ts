import { rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../test/device/launch';
import { hostData } from '../../../test/samples';
import { FIXED_SECRETS } from './storage/secure-store';

describe('opening the workbench', () => {
  it('clears the secrets that an earlier installation left in the keychain', async () => {
    const { device } = await launchOnNewDevice();
    await device.secureStore.set(FIXED_SECRETS.aiKey, 'old key', 'when-unlocked');
    await device.quit();
    rmSync(device.databasePath);

    await device.launch();

    expect(await device.secureStore.get(FIXED_SECRETS.aiKey)).toBeNull();
  });

  it('clears the private keys and passwords of an earlier installation too', async () => {
    const { device, workbench: { connections, keys, library } } = await launchOnNewDevice();
    const hostId = await library.save('host', hostData());
    await Promise.all([keys.generate('Old'), connections.passwords.remember(hostId, 'hunter2')]);
    await device.quit();
    rmSync(device.databasePath);

    await device.launch();

    expect([...device.secureStore.items.keys()]).toEqual([]);
  });

  it('erases the plain copy of what was last shared', async () => {
    const { device } = await launchOnNewDevice();
    await device.documents.share('run.txt', 'output');

    await device.launch();

    expect(device.documents.shared).toEqual([]);
  });

  it('keeps secrets across an ordinary restart', async () => {
    const { device } = await launchOnNewDevice();
    await device.secureStore.set(FIXED_SECRETS.aiKey, 'my key', 'when-unlocked');

    await device.launch();

    expect(await device.secureStore.get(FIXED_SECRETS.aiKey)).toBe('my key');
  });
});
