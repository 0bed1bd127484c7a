import { DAY_MS } from '@shellhaul/model/access';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { addHost, moveHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { openLoaded, openText, shownAs, typeOver } from '../../../../test/editor';
import { openSshForSuite, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { HISTORY_DAYS } from '../library/history-table';

describeWith(['openssh'], 'a file whose host is given another address', () => {
  const host = openSshForSuite();

  /** Both addresses hold the same file, so no check of its content can tell them apart. */
  async function openFile(options?) {
    const { device, workbench } = await launchOnNewDevice();
    const other = await relayForTest(host);
    await host.writeFile('app.conf', 'old\n');
    const hostId = await addHost(workbench, host);
    const path = host.path('app.conf');
    const file = await openLoaded(workbench, { hostId, path }, options);
    async function move() {
      const route = await moveHost(workbench, hostId, other.port);
      await workbench.connections.trustHostKey(hostId, host.hostKeys()[0]);
      return route;
    }
    const restart = async () => openText(await device.launch(), hostId, path);
    return { workbench, hostId, file, document: file.document, move, restart };
  }

  it('is not saved there', async () => {
    const { document, move } = await openFile();
    typeOver(document, 'old', 'new');
    await move();

    const outcome = await document.save();

    expect(outcome.message).toContain('meant for its earlier address');
    expect(await host.readFile('app.conf')).toBe('old\n');
  });

  it('is not saved there from a draft after a restart', async () => {
    const { document, move, restart } = await openFile();
    typeOver(document, 'old', 'new');
    await move();

    const draft = await restart();
    await draft.save();

    expect(draft.get().content.text).toBe('new\n');
    expect(await host.readFile('app.conf')).toBe('old\n');
  });

  it('is saved once the edit of the address is undone', async () => {
    const { workbench, hostId, document, move } = await openFile();
    typeOver(document, 'old', 'new');
    await move();

    await moveHost(workbench, hostId, host.port);

    expect(await document.save()).toEqual({ kind: 'saved' });
  });

  it('is saved there when the user says so, also after a restart', async () => {
    const { document, move, restart } = await openFile();
    typeOver(document, 'old', 'new');

    await document.redirect(await move());
    await (await restart()).save();

    expect(await host.readFile('app.conf')).toBe('new\n');
  });

  it('still meets a conflict there if that file differs', async () => {
    const { document, move } = await openFile();
    typeOver(document, 'old', 'new');
    await document.redirect(await move());
    await host.writeFile('app.conf', 'theirs\n');

    expect(await document.save()).toMatchObject({ kind: 'changed' });
  });

  it('belongs to the new address after a reload', async () => {
    const { file, document, move } = await openFile();
    await move();

    await file.reload();
    typeOver(document, 'old', 'new');

    expect(await document.save()).toEqual({ kind: 'saved' });
  });

  it('keeps its text when an undo of its last save is refused', async () => {
    const { document, move } = await openFile();
    typeOver(document, 'old', 'new');
    await document.save();
    await move();

    await expect(document.undoSave()).rejects.toMatchObject({ kind: 'host-changed' });
    expect(document.get().content.text).toBe('new\n');
  });

  it('is not offered the version that a save on the earlier machine replaced', async () => {
    const { document, move, restart } = await openFile();
    typeOver(document, 'old', 'new');
    await document.save();
    await move();

    expect((await restart()).get().canUndoSave).toBe(false);
  });

  it('gains no lines from there in the viewer', async () => {
    const { workbench, hostId, file, move } = await openFile({ follow: true });
    const { viewer } = shownAs(file, 'viewing');
    await move();
    await workbench.connections.connect(hostId);

    await viewer.loadLater();

    expect(viewer.get().problem).toContain('meant for its earlier address');
  });
});

describeWith(['openssh'], 'the version that a save replaced on a deleted host', () => {
  const host = openSshForSuite();

  it.each([
    ['stays while the host can be brought back', HISTORY_DAYS - 1, 1],
    ['goes after that', HISTORY_DAYS + 1, 0],
  ])('%s', async (_when, days, rowCount) => {
    const { device, workbench } = await launchOnNewDevice();
    await host.writeFile('app.conf', 'old\n');
    const hostId = await addHost(workbench, host);
    const document = await openText(workbench, hostId, host.path('app.conf'));
    typeOver(document, 'old', 'new');
    await document.save();
    await workbench.library.delete(workbench.library.get('host', hostId));

    device.clockErrorMs = days * DAY_MS;
    const { database } = await device.launch();

    const rows = await database.all(z.unknown(), 'SELECT * FROM editor_last_saves');
    expect(rows).toHaveLength(rowCount);
  });
});
