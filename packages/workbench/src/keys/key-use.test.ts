import { expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { hostData } from '../../../../test/samples';
import { hostsUsingKey, logInWithKey } from './key-use';

it('uses a key on this phone without taking another phone’s from the host', async () => {
  const { workbench } = await launchOnNewDevice();
  const data = hostData({ authMethod: 'key', keyId: crypto.randomUUID() });
  const host = workbench.library.get('host', await workbench.library.save('host', data));
  const key = await workbench.keys.generate('This phone');

  await logInWithKey(workbench, host, key.id);

  expect(hostsUsingKey(workbench, key.id)).toEqual([host]);
});
