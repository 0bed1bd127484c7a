import { variableId } from '@shellhaul/model/variable';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { hostData } from '../../../../test/samples';
import { deleteHost, describeHostDeletion } from './delete-host';

describe('deleting a host', () => {
  it('says which hosts jump through it', async () => {
    const { workbench, workbench: { library } } = await launchOnNewDevice();
    const jumpHostId = await library.save('host', hostData({ label: 'bastion' }));
    await library.save('host', hostData({ label: 'db', jumpHostId }));

    const description = describeHostDeletion(workbench, library.get('host', jumpHostId));

    expect(description).toContain('It is the jump host of db');
  });

  it('takes its own variables with it, and no others', async () => {
    const { workbench, workbench: { library, store } } = await launchOnNewDevice();
    const hostId = await library.save('host', hostData());
    for (const scope of [{ scope: 'host', hostId }, { scope: 'global' }]) {
      const variable = { name: 'N', value: '1', ...scope };
      await library.save('variable', variable, { id: variableId(variable) });
    }

    await deleteHost(workbench, library.get('host', hostId));

    expect(store.get(library.all('variable'))).toMatchObject([{ data: { scope: 'global' } }]);
  });
});
