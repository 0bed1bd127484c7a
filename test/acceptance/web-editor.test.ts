import { Buffer } from 'node:buffer';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newSubscriber } from '../api/client';
import { addRecord, changeRecord, dataOnServer } from '../api/library';
import { startRealServer } from '../api/real-server';
import { openWebEditor } from '../browser/open-web-editor';
import { button, field, fill, shownText, tap } from '../browser/steps';
import { goTo, openRow, pickFromMenu, row, rowNames } from '../browser/web-steps';
import { hostData } from '../samples';

let server;
let phone;
let page;
let web1;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  phone = await newSubscriber(server);
  web1 = await addRecord(phone, 'host', hostData({ label: 'web-1' }));
  page = await openWebEditor(phone);
});
afterAll(() => server.stop());

const onServer = type => expect.poll(() => dataOnServer(phone, type));

describe('editing', () => {
  it('adds a host from a template and an ssh command', async () => {
    const template = { name: 'Database', port: 22, username: 'pg', tags: ['db'], notes: '' };
    await addRecord(phone, 'hostTemplate', template);

    await goTo(page, 'Templates');
    await pickFromMenu(page, 'Database', 'New host from this');
    await fill(page, { Hostname: 'ssh -p 2222 -J web-1 db.example.org' });
    await tap(page, 'Save');

    await onServer('host').toContainEqual(expect.objectContaining({
      hostname: 'db.example.org',
      port: 2222,
      username: 'pg',
      tags: ['db'],
      jumpHostId: web1.id,
    }));
  });

  it('duplicates a host', async () => {
    await pickFromMenu(page, 'web-1', 'Duplicate');
    await tap(page, 'Save');

    await onServer('host').toEqual([web1.data, { ...web1.data, label: 'web-1 copy' }]);
  });

  it('refuses a private key in a command, in the phone’s words', async () => {
    await goTo(page, 'Commands');
    await tap(page, 'New command');
    await fill(page, { Title: 'Oops', Command: '-----BEGIN OPENSSH PRIVATE KEY-----' });
    await tap(page, 'Save');

    await expect.poll(() => shownText(page)).toContain('Command must not hold a private key');
  });

  it('renames a variable without leaving the old one', async () => {
    await goTo(page, 'Variables');
    await tap(page, 'New variable');
    await fill(page, { Name: 'lines', Value: '50' });
    await tap(page, 'Save');

    await openRow(page, 'LINES');
    await fill(page, { Name: 'ROWS' });
    await tap(page, 'Save');

    await onServer('variable').toEqual([{ name: 'ROWS', value: '50', scope: 'global' }]);
  });

  it('saves preferences, in a narrow window too', async () => {
    await page.setViewportSize({ width: 360, height: 560 });
    await goTo(page, 'Preferences');
    await fill(page, { 'Run timeout in minutes': '90' });
    await page.getByRole('switch', { name: 'Show hidden files' }).click();
    await tap(page, 'Save');

    await onServer('preferences').toMatchObject([{ runTimeoutMinutes: 90, showHiddenFiles: true }]);
  });

  it('fits a row, with its menu, in a narrow window', async () => {
    await page.setViewportSize({ width: 360, height: 560 });

    const menu = await button(page, 'More for web-1').boundingBox();

    expect(menu.x + menu.width).toBeLessThan(360);
  });

  it('deletes only the selected hosts that the search shows, and undoes it', async () => {
    await phone.push([phone.host({ label: 'web-2' }), phone.host({ label: 'db' })]);
    await row(page, 'db').waitFor();
    await page.getByLabel('Select all').click();
    await page.getByRole('searchbox').fill('web');

    await tap(page, 'Delete');
    await tap(page, 'Delete 2 hosts');
    await onServer('host').toMatchObject([{ label: 'db' }]);

    await tap(page, 'Undo');
    await onServer('host').toHaveLength(3);
  });

  it('keeps typed text when the user declines to leave it', async () => {
    await openRow(page, 'web-1');
    await fill(page, { Label: 'shop' });

    await page.getByRole('link', { name: 'Commands' }).click();
    await tap(page, 'Keep editing');

    expect(await field(page, 'Label').inputValue()).toBe('shop');
  });

  it('shows markup as text', async () => {
    const label = '<img src=x onerror=alert(1)>';

    await changeRecord(phone, web1, { label });

    await expect.poll(() => rowNames(page)).toEqual([label]);
  });
});

describe('a change from another device', () => {
  beforeEach(async () => {
    await openRow(page, 'web-1');
    await fill(page, { Label: 'typed here' });
  });

  it('reaches the untouched fields of an open form, and no others', async () => {
    await changeRecord(phone, web1, { label: 'from the phone', port: 2222 });
    await expect.poll(() => field(page, 'Port').inputValue()).toBe('2222');
    await tap(page, 'Save');

    await onServer('host').toMatchObject([{ label: 'typed here', port: 2222 }]);
  });

  it('leaves the form open when it is a deletion', async () => {
    const now = new Date().toISOString();
    await phone.push([{ ...web1, data: undefined, updatedAt: now, deletedAt: now }]);
    await page.getByText('Saving brings it back.').waitFor();
    await tap(page, 'Save');

    await onServer('host').toMatchObject([{ label: 'typed here' }]);
  });
});

describe('a change made offline', () => {
  beforeEach(async () => {
    await page.context().setOffline(true);
    await openRow(page, 'web-1');
    await fill(page, { Label: 'offline' });
    await tap(page, 'Save');
    await page.getByText('1 change has not reached the server').waitFor();
  });

  it('makes the browser ask before closing', async () => {
    const asking = page.waitForEvent('dialog');

    await page.close({ runBeforeUnload: true });
    const question = await asking;
    // The tab is let go: after a refused close, Chromium can hang at its next navigation.
    await Promise.all([page.waitForEvent('close'), question.accept()]);

    expect(question.type()).toBe('beforeunload');
  });

  it('is sent when the connection returns', async () => {
    await page.context().setOffline(false);

    await onServer('host').toMatchObject([{ label: 'offline' }]);
    await expect.poll(() => shownText(page)).toContain('All changes synced');
  });

  it('can be brought back after a later one has beaten it', async () => {
    await changeRecord(phone, web1, { label: 'later' });
    await page.context().setOffline(false);

    await tap(page, 'Review');
    await page.getByRole('group', { name: 'The other change' }).getByRole('button').click();

    await onServer('host').toMatchObject([{ label: 'offline' }]);
  });
});

it('imports a picked SSH config once, however often it is picked', async () => {
  const buffer = Buffer.from('\uFEFFHost db\r\n  User pg\r\n  ProxyJump ops@gate\r\n');
  async function pickConfig() {
    await tap(page, 'Import SSH config');
    const picker = page.waitForEvent('filechooser');
    await tap(page, 'Pick a file');
    await (await picker).setFiles({ name: 'config', mimeType: 'text/plain', buffer });
  }

  await pickConfig();
  await tap(page, 'Import 2 hosts');
  await pickConfig();

  await onServer('host').toHaveLength(3);
  await expect.poll(() => page.getByText('Already saved').count()).toBe(2);
});
