import { DAY_MS } from '@shellhaul/model/access';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { addHosts, deleteHost, editHost, hostLabels } from '../../../../test/sync/hosts';

function labelsOf(entries) {
  return entries.map(entry => entry.data.label);
}

async function phoneWithOneHost() {
  const { device, workbench } = await launchOnNewDevice();
  const [id] = await addHosts(workbench, 1);
  return { device, workbench, library: workbench.library, id };
}

describe('the history, with no account', () => {
  it('lists the last value of a deleted record, and its earlier ones apart', async () => {
    const { workbench, library, id } = await phoneWithOneHost();
    await editHost(workbench, id, { label: 'renamed' });

    await deleteHost(workbench, id);

    expect(labelsOf(await library.recentlyDeleted())).toEqual(['renamed']);
    expect(labelsOf(await library.earlierVersions())).toEqual(['host-1']);
  });

  it('brings a deleted record back under its own id', async () => {
    const { workbench, library, id } = await phoneWithOneHost();
    await deleteHost(workbench, id);

    await library.write(await library.recentlyDeleted());

    expect(library.get('host', id)?.data.label).toBe('host-1');
    expect(await library.recentlyDeleted()).toEqual([]);
  });

  it.each([
    ['keeps a value for 29 days', 29, ['host-1']],
    ['has forgotten it after 31', 31, []],
    ['keeps it when the clock jumps a year ahead', 365, ['host-1']],
  ])('%s', async (_title, days, expected) => {
    const { device, workbench, id } = await phoneWithOneHost();
    await deleteHost(workbench, id);

    device.clockErrorMs = days * DAY_MS;
    const { library } = await device.launch();

    expect(labelsOf(await library.recentlyDeleted())).toEqual(expected);
  });
});

describe('an edit', () => {
  it('is still queued after a restart', async () => {
    const { device, id } = await phoneWithOneHost();

    const { library, store } = await device.launch();

    expect(store.get(library.waiting)).toMatchObject([{ id }]);
  });

  it.each(['sync_queue', 'record_history'])('is not stored if writing %s fails', async (table) => {
    const { device, workbench, id } = await phoneWithOneHost();
    await workbench.database.exec(`
      CREATE TEMP TRIGGER refuse BEFORE INSERT ON ${table}
      BEGIN SELECT RAISE(ABORT, 'disk full'); END
    `);

    await expect(editHost(workbench, id, { label: 'renamed' })).rejects.toThrow('disk full');

    expect(hostLabels(workbench)).toEqual(['host-1']);
    expect(hostLabels(await device.launch())).toEqual(['host-1']);
  });

  it('gets no new stamp if it changes nothing', async () => {
    const { workbench, library, id } = await phoneWithOneHost();
    const { updatedAt } = library.get('host', id);

    await editHost(workbench, id, {});

    expect(library.get('host', id).updatedAt).toBe(updatedAt);
  });
});
