import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { hostData } from '../../../../test/samples';
import { addHosts, deleteHost, editHost, hostLabels } from '../../../../test/sync/hosts';

const SINCE_THE_BACKUP = ['edited', 'host-3', 'newer'];

/** Since its export, one host was deleted, one edited and one added. It is not signed in. */
async function phoneThatMovedOn() {
  const { device, workbench } = await launchOnNewDevice();
  const ids = await addHosts(workbench, 3);
  await workbench.backups.exportFile();
  await deleteHost(workbench, ids[0]);
  await editHost(workbench, ids[1], { label: 'edited' });
  await workbench.library.save('host', hostData({ label: 'newer' }));
  return { ...workbench, device, ids, file: device.documents.shared[0].text };
}

async function previewOf({ device, restore, store }, text) {
  device.documents.willPick('backup.json', text);
  await restore.openFile();
  return store.get(restore.preview);
}

describe('restoring from a file', () => {
  it('shows what it would do, and changes nothing yet', async () => {
    const phone = await phoneThatMovedOn();

    const preview = await previewOf(phone, phone.file);

    expect(preview).toMatchObject({
      added: [{ data: { label: 'host-1' } }],
      changed: [{ data: { label: 'host-2' } }],
      others: [{ data: { label: 'newer' } }],
      unchangedCount: 1,
    });
    expect(hostLabels(phone)).toEqual(SINCE_THE_BACKUP);
  });

  it('keeps what the backup lacks', async () => {
    const phone = await phoneThatMovedOn();

    await phone.restore.apply(await previewOf(phone, phone.file));

    expect(hostLabels(phone)).toEqual(['host-1', 'host-2', 'host-3', 'newer']);
  });

  it('removes what the backup lacks when asked to', async () => {
    const phone = await phoneThatMovedOn();

    await phone.restore.apply(await previewOf(phone, phone.file), { removeOthers: true });

    expect(hostLabels(phone)).toEqual(['host-1', 'host-2', 'host-3']);
  });

  it('reads one that an editor saved with a BOM and CRLF', async () => {
    const phone = await phoneThatMovedOn();

    const preview = await previewOf(phone, `\uFEFF${phone.file.replaceAll('\n', '\r\n')}`);

    expect(preview).toEqual(await previewOf(phone, phone.file));
  });

  it.each([
    ['cut short', file => file.slice(0, -40), 'damaged'],
    ['with a bad record', file => file.replace('"port": 1', '"port": 70000'), 'Port must be'],
    ['of another app', () => '{"hosts": []}', 'not a Shellhaul backup'],
    ['of a newer version', file => file.replace('"version": 1', '"version": 2'), 'newer version'],
  ])('refuses one %s, and changes nothing', async (_title, spoil, reason) => {
    const phone = await phoneThatMovedOn();

    await expect(previewOf(phone, spoil(phone.file))).rejects.toThrow(reason);

    expect(hostLabels(phone)).toEqual(SINCE_THE_BACKUP);
  });
});

describe('undoing a restore', () => {
  it('puts everything back, also after a restart', async () => {
    const phone = await phoneThatMovedOn();
    await phone.restore.apply(await previewOf(phone, phone.file), { removeOthers: true });
    const restarted = await phone.device.launch();

    await restarted.restore.undo();

    expect(hostLabels(restarted)).toEqual(SINCE_THE_BACKUP);
    expect(await restarted.restore.last()).toBeNull();
  });

  it('keeps an edit that was made since', async () => {
    const phone = await phoneThatMovedOn();
    await phone.restore.apply(await previewOf(phone, phone.file));
    await editHost(phone, phone.ids[0], { label: 'since' });

    await phone.restore.undo();

    expect(hostLabels(phone)).toEqual([...SINCE_THE_BACKUP, 'since']);
  });

  it('keeps a record that the restore removed and that was made anew since', async () => {
    const phone = await phoneThatMovedOn();
    const preview = await previewOf(phone, phone.file);
    await phone.restore.apply(preview, { removeOthers: true });
    await phone.library.save('host', hostData({ label: 'since' }), preview.others[0]);

    await phone.restore.undo();

    expect(hostLabels(phone)).toEqual(['edited', 'host-3', 'since']);
  });
});
