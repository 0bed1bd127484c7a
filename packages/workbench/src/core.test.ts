import { rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../test/device/launch';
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

  it('keeps secrets across an ordinary restart', async () => {
    const { device } = await launchOnNewDevice();
    await device.secureStore.set(FIXED_SECRETS.aiKey, 'my key', 'when-unlocked');

    await device.launch();

    expect(await device.secureStore.get(FIXED_SECRETS.aiKey)).toBe('my key');
  });
});
