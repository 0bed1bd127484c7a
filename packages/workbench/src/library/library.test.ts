import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { hostData } from '../../../../test/samples';
import { PERSONAL_WORKSPACE } from './library';
import { readRecords } from './record-table';

describe('the library', () => {
  it('keeps a record across a restart', async () => {
    const { device, workbench } = await launchOnNewDevice();
    const id = await workbench.library.save('host', hostData({ label: 'web-1' }));

    const restarted = await device.launch();

    expect(restarted.library.get('host', id)?.data.label).toBe('web-1');
  });

  it('keeps a tombstone for a deleted record', async () => {
    const { workbench: { library, database } } = await launchOnNewDevice();
    const id = await library.save('host', hostData());

    await library.delete(library.get('host', id));

    expect(await readRecords(database)).toMatchObject([{ id, deletedAt: expect.any(String) }]);
  });

  it('stores none of a batch when one edit is invalid', async () => {
    const { workbench: { library, store } } = await launchOnNewDevice();
    const edit = data =>
      ({ type: 'host', id: crypto.randomUUID(), workspaceId: PERSONAL_WORKSPACE, data });

    const writing = library.write([edit(hostData()), edit(hostData({ port: 70_000 }))]);

    await expect(writing).rejects.toThrow('Port must be 1–65535');
    expect(store.get(library.all('host'))).toEqual([]);
  });

  it('changes one preference and keeps the others', async () => {
    const { workbench: { library, store } } = await launchOnNewDevice();
    await library.setPreferences({ fileSort: 'size' });

    await library.setPreferences({ editorWrap: false });

    expect(store.get(library.preferences)).toMatchObject({ fileSort: 'size', editorWrap: false });
  });
});
