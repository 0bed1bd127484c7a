import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newSubscriber } from '../api/client';
import { addRecord, changeRecord, dataOnServer } from '../api/library';
import { startRealServer } from '../api/real-server';
import { seriousFaults } from '../browser/axe';
import { openWebEditor } from '../browser/open-web-editor';
import { button, field, fill, tap } from '../browser/steps';
import { goTo, openRow, row, shownPairingCode } from '../browser/web-steps';
import { commandData } from '../samples';

const MAX_TAB_STOPS = 40;

let server;
let phone;
let hosts;
let page;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  phone = await newSubscriber(server);
  hosts = ['bastion', 'web-1', 'web-2'].map(label => phone.host({ label, tags: ['shop'] }));
  await phone.push(hosts);
  page = await openWebEditor(phone);
});
afterAll(() => server.stop());

describe('by keyboard alone', () => {
  const press = key => page.keyboard.press(key);
  const focused = control => control.and(page.locator(':focus'));
  const onServer = type => expect.poll(() => dataOnServer(phone, type));

  async function tabTo(control) {
    await control.waitFor();
    for (let stop = 0; stop < MAX_TAB_STOPS && await focused(control).count() === 0; stop++) {
      await press('Tab');
    }
  }

  /** Waits for the focus to be there, and does not put it there. */
  async function typeIn(control, text) {
    await focused(control).waitFor();
    await page.keyboard.type(text);
  }

  it('adds a host behind a jump host', async () => {
    await press('Alt+n');
    await typeIn(field(page, 'Hostname'), 'pg@db');
    await tabTo(page.getByRole('combobox', { name: 'Jump host' }));
    await press('Enter');
    await typeIn(page.getByRole('combobox', { name: 'Search' }), 'bas\n');
    await focused(page.getByRole('combobox', { name: 'Jump host' })).waitFor();
    await press('ControlOrMeta+Enter');

    const added = { hostname: 'db', username: 'pg', jumpHostId: hosts[0].id };
    await onServer('host').toContainEqual(expect.objectContaining(added));
  });

  it('finds several hosts and tags them', async () => {
    await press('ControlOrMeta+f');
    await typeIn(page.getByRole('searchbox'), 'web\n');
    await press('Shift+ArrowDown');
    await tabTo(button(page, 'Tag'));
    await press('Enter');
    await typeIn(field(page, 'Tags'), 'nginx\n');

    await onServer('host').toMatchObject([
      { label: 'bastion', tags: ['shop'] },
      { tags: ['shop', 'nginx'] },
      { tags: ['shop', 'nginx'] },
    ]);
  });

  it('looks at a host, comes back to its row, deletes it and undoes that', async () => {
    await press('End');
    await press('Enter');
    await focused(field(page, 'Hostname')).waitFor();
    await press('Escape');
    await focused(page.getByRole('grid')).waitFor();
    await press('Delete');
    await tabTo(button(page, 'Delete'));
    await press('Enter');
    await onServer('host').toMatchObject([{ label: 'bastion' }, { label: 'web-1' }]);

    await focused(page.getByRole('grid')).waitFor();
    await press('ControlOrMeta+z');

    await onServer('host').toHaveLength(3);
  });

  it('stays on its row when another device adds one above', async () => {
    await press('ArrowDown');
    await phone.push([phone.host({ label: 'api' })]);
    await row(page, 'api').waitFor();

    await press('Enter');

    expect(await field(page, 'Label').inputValue()).toBe('web-1');
  });

  it('goes to another page, is led to a field at fault, and saves a command', async () => {
    await tabTo(page.getByRole('link', { name: 'Commands' }));
    await press('Enter');
    await tabTo(button(page, 'New command'));
    await press('Enter');
    await typeIn(field(page, 'Title'), 'Logs\n');
    await typeIn(field(page, 'Command'), 'cd logs\ntail -n {{LINES}} app.log');
    await press('ControlOrMeta+Enter');

    await onServer('savedCommand').toMatchObject([{ title: 'Logs', variables: ['LINES'] }]);
  });
});

describe('axe finds nothing serious', () => {
  it('on the pairing page', async () => {
    await page.context().clearCookies();
    await page.reload();
    await shownPairingCode(page);

    expect(await seriousFaults(page)).toEqual([]);
  });

  it('on each page of the library, with its panel open', async () => {
    const { userId } = phone.account;
    const template = { name: 'A', port: 22, username: '', tags: [], notes: '' };
    const key = { userId, fingerprint: 'SHA256:a', publicKey: 'ssh-ed25519 AAAA', label: 'A' };
    await addRecord(phone, 'savedCommand', commandData({ title: 'A' }));
    await addRecord(phone, 'variable', { name: 'A', value: '1', scope: 'global' });
    await addRecord(phone, 'hostTemplate', template);
    await addRecord(phone, 'publishedKey', { ...key, provisionedHostIds: [hosts[0].id] });

    for (const name of ['Commands', 'Variables', 'Templates', 'Public keys']) {
      await goTo(page, name);
      await openRow(page, 'A');
      expect.soft(await seriousFaults(page), name).toEqual([]);
    }
    await goTo(page, 'Preferences');
    expect(await seriousFaults(page)).toEqual([]);
  });

  it('among the hosts, with each thing that opens over them', async () => {
    await page.getByLabel('Select all').click();
    await openRow(page, 'web-1');
    await fill(page, { Port: 'none' });
    await tap(page, 'Save');

    const openers = [page.getByLabel('Jump host'), button(page, 'More'), button(page, 'Tag')];
    for (const opener of openers) {
      await opener.click();
      expect.soft(await seriousFaults(page)).toEqual([]);
      await page.keyboard.press('Escape');
    }
  });

  it('in the preview of an import', async () => {
    await tap(page, 'Import SSH config');
    await fill(page, { 'SSH config': 'Include a\nHost web-1\n User a\n ProxyJump b@c\nHost d' });
    await page.getByRole('switch', { name: 'Import without the included files' }).click();
    await button(page, 'Import 2 hosts').waitFor();

    expect(await seriousFaults(page)).toEqual([]);
  });

  it('offline, and in a conflict', async () => {
    await page.context().setOffline(true);
    await openRow(page, 'bastion');
    await fill(page, { Label: 'mine' });
    await tap(page, 'Save');
    await button(page, 'Try again').waitFor();
    expect.soft(await seriousFaults(page)).toEqual([]);

    await changeRecord(phone, hosts[0], { label: 'theirs' });
    await page.context().setOffline(false);
    await tap(page, 'Review');
    expect(await seriousFaults(page)).toEqual([]);
  });
});
