import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { addHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { openLoaded, openText, typeOver } from '../../../../test/editor';
import { openSshForSuite, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { FIXED_SECRETS } from '../storage/secure-store';
import { Drafts } from './drafts';
import { Editor } from './editor';
import { EDITOR_LIMITS } from './editor-parts';

describeWith(['openssh'], 'what the editor keeps on the phone', () => {
  const host = openSshForSuite();

  /** A phone on which "old-secret" in app.conf has been edited to "new-secret". */
  async function phoneWithEdits() {
    const { device, workbench } = await launchOnNewDevice();
    const relay = await relayForTest(host);
    await host.writeFile('app.conf', 'old-secret\r\n');
    const hostId = await addHost(workbench, relay);
    const file = { hostId, path: host.path('app.conf') };
    const document = await openText(workbench, hostId, file.path);
    typeOver(document, 'old', 'new');
    const restart = async () => openText(await device.launch(), hostId, file.path);
    return { device, workbench, relay, file, document, restart };
  }

  describe('unsaved edits', () => {
    it('come back after a restart, with no connection', async () => {
      const { document, relay, restart } = await phoneWithEdits();
      typeOver(document, 'new', 'newest');
      relay.refuse();

      expect((await restart()).get().content.text).toBe('newest-secret\n');
    });

    it('open with no connection after Follow failed on their file', async () => {
      const { workbench, relay, file, document } = await phoneWithEdits();
      relay.refuse();
      relay.cut();
      await (await openLoaded(workbench, file, { follow: true })).leave();

      expect(await openText(workbench, file.hostId, file.path)).toBe(document);
    });

    it('are listed after a restart', async () => {
      const { device, file } = await phoneWithEdits();

      const { editor, store } = await device.launch();

      expect(store.get(editor.drafts)).toMatchObject([file]);
    });

    it('are saved after a restart in the file\'s own format', async () => {
      const { restart } = await phoneWithEdits();

      await (await restart()).save();

      expect(await host.readFile('app.conf')).toBe('new-secret\r\n');
    });

    it('still meet a change that was made while the app was closed', async () => {
      const { restart } = await phoneWithEdits();
      await host.writeFile('app.conf', 'theirs');

      expect(await (await restart()).save()).toMatchObject({ kind: 'changed' });
    });

    it('are stored at once when the app leaves the screen', async () => {
      const { device, workbench } = await launchOnNewDevice();
      const limits = { ...EDITOR_LIMITS, draftIntervalMs: 3_600_000 };
      const editor = await Editor.open(workbench, workbench.connections, limits);
      await host.writeFile('app.conf', 'old');
      const file = { hostId: await addHost(workbench, host), path: host.path('app.conf') };
      const document = await openText({ ...workbench, editor }, file.hostId, file.path);
      typeOver(document, 'old', 'new');
      typeOver(document, 'new', 'newest');

      device.foreground.set(false);

      const drafts = await Drafts.open(workbench);
      await expect.poll(async () => (await drafts.read(file))?.draft.content.text).toBe('newest');
    });

    it('leave the list once they are saved', async () => {
      const { workbench, document } = await phoneWithEdits();

      await document.save();

      expect(workbench.store.get(workbench.editor.drafts)).toEqual([]);
    });

    it('leave the list once they are saved under another name', async () => {
      const { workbench, document } = await phoneWithEdits();

      await document.save({ newPath: host.path('other.conf') });

      expect(workbench.store.get(workbench.editor.drafts)).toEqual([]);
    });

    it('stay gone once they are discarded', async () => {
      const { workbench, file, restart } = await phoneWithEdits();

      await workbench.editor.discardDraft(file);

      expect((await restart()).get().content.text).toBe('old-secret\n');
    });

    it('say that they cannot be read on a phone restored from a backup', async () => {
      const { device, file } = await phoneWithEdits();
      await device.quit();
      await device.secureStore.delete(FIXED_SECRETS.sealingKey);

      expect((await openLoaded(await device.launch(), file)).get().kind).toBe('unreadable-draft');
    });

    it('reach the host although the phone can store nothing', async () => {
      const { workbench, document } = await phoneWithEdits();
      await workbench.database.exec('PRAGMA query_only = ON');

      expect(await document.save()).toEqual({ kind: 'saved' });
      expect(await host.readFile('app.conf')).toBe('new-secret\r\n');
    });

    it('raise a warning when the phone cannot store them', async () => {
      const { workbench, document } = await phoneWithEdits();
      await workbench.database.exec('PRAGMA query_only = ON');

      typeOver(document, 'new', 'newest');

      await expect.poll(() => workbench.store.get(workbench.lifetime.problem)?.message)
        .toContain('could not store your edits');
    });
  });

  describe('the last save', () => {
    it('can be undone after a restart', async () => {
      const { document, restart } = await phoneWithEdits();
      await document.save();

      await (await restart()).undoSave();

      expect(await host.readFile('app.conf')).toBe('old-secret\r\n');
    });

    it('is not undone over a later change on the host', async () => {
      const { document } = await phoneWithEdits();
      await document.save();
      await host.writeFile('app.conf', 'theirs');

      expect(await document.undoSave()).toMatchObject({ kind: 'changed' });
      expect(await host.readFile('app.conf')).toBe('theirs');
    });

    it('is not undone over newer edits', async () => {
      const { document } = await phoneWithEdits();
      await document.save();
      typeOver(document, 'new', 'newest');

      await expect(document.undoSave()).rejects.toMatchObject({ kind: 'unsaved-edits' });
    });
  });

  it('has none of a file\'s text readable in the database', async () => {
    const { device, document } = await phoneWithEdits();
    await document.save();
    typeOver(document, 'new', 'newest');
    await device.quit();

    const stored = await readFile(device.databasePath, 'latin1');

    expect(stored).toContain('app.conf');
    expect(stored).not.toContain('-secret');
  });
});
