import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import { destinationOf } from '@shellhaul/workbench/connections/destination';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { startRealServer } from '../api/real-server';
import { openPhone } from '../browser/open-phone';
import { addHost, button, fill, importKey, shownText, tap, tapBack, tapTab } from '../browser/steps';
import { signInOnScreen, tapInSheet } from '../browser/sync-steps';
import { terminalText, typeLine } from '../browser/terminal-steps';
import { hostData } from '../samples';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { editHost, hostLabels } from '../sync/hosts';
import { emailOf, syncingPhone } from '../sync/phones';
import { subscribe } from '../sync/sign-in';

const LOGIN = { hostname: '127.0.0.1', port: 1, username: 'deploy' };

let server;
beforeAll(async () => server = await startRealServer({ buildApp: createDevApp }));
afterAll(() => server.stop());

describeWith(['openssh'], 'a lost phone', () => {
  it('is revoked from a new one, which gets its hosts and reaches a shell', async () => {
    const { hostname, port, username, privateKey } = await openSshForTest();
    const lost = await syncingPhone(server);
    const lostKey = await lost.keys.generate('Lost key');
    const login = { hostname, port, username, authMethod: 'key', keyId: lostKey.id };
    const hostId = await lost.library.save('host', hostData({ label: 'web-1', ...login }));
    await lost.library.save('host', hostData({ label: 'web-2', ...login }));
    const installs = [destinationOf(lost.library, hostId)];
    await lost.publishedKeys.publish({ ...lostKey, installs });
    await lost.sync.now();
    const { page } = await openPhone({ serverUrl: server.url });

    await signInOnScreen(page, server, emailOf(lost));
    await tap(page, 'Turn on sync');
    await tap(page, 'Set key for 2 hosts');
    await tap(page, /^Import a key/);
    await fill(page, { 'Private key': privateKey, 'Label': 'Spare' });
    await tap(page, 'Import key');
    await tap(page, 'Done');
    await button(page, 'Sync now').waitFor();
    await tapBack(page);

    await tap(page, 'Trusted devices');
    await expect.poll(() => shownText(page)).toMatch(/Lost key\s+Installed on web-1/);
    await tap(page, 'More for Test phone');
    await tap(page, 'Revoke');
    await tapInSheet(page, 'Revoke');
    await expect.poll(() => shownText(page)).toContain('Device revoked');
    await expect(lost.sync.now()).rejects.toMatchObject({ kind: 'signed-out' });

    await tapBack(page);
    await tapTab(page, 'Hosts');
    await tap(page, /^web-2/);
    await tap(page, /^(?:Trust|Accept)/);
    await expect.poll(() => terminalText(page)).toMatch(/[#$]/);
    await typeLine(page, 'echo $((6 * 7))-ready');
    await expect.poll(() => terminalText(page)).toContain('42-ready');
  });
});

it('announces an offline edit that lost, and sends it once the user picks it', async () => {
  const other = await syncingPhone(server);
  other.device.foreground.set(true);
  const { page, context } = await openPhone({ serverUrl: server.url });
  await addHost(page, LOGIN);
  await signInOnScreen(page, server, emailOf(other));
  await tap(page, 'Turn on sync');
  await expect.poll(() => hostLabels(other)).toEqual(['web-1']);
  await tapBack(page);

  await context.setOffline(true);
  await expect.poll(() => shownText(page)).toContain('Offline — changes saved locally');
  await tapTab(page, 'Hosts');
  await tap(page, 'More for web-1');
  await tap(page, 'Edit');
  await fill(page, { Label: 'typed offline' });
  await tap(page, 'Save');
  await expect.poll(() => shownText(page)).toContain('More for typed offline');
  await editHost(other, other.library.personalRecords()[0].id, { label: 'later' });
  await other.sync.now();
  await context.setOffline(false);
  await tap(page, 'Review');
  await page.getByRole('group', { name: 'The other change' }).getByRole('button').click();

  await expect.poll(() => hostLabels(other)).toEqual(['typed offline']);
});

it('moves a library to another phone in a file, with no account', async () => {
  const { page: old } = await openPhone();
  await addHost(old, LOGIN);
  await tapTab(old, 'Settings');
  await tap(old, 'Backups and restore');
  const [file] = await Promise.all([old.waitForEvent('download'), tap(old, 'Export to a file')]);
  const { page } = await openPhone();
  page.on('filechooser', async chooser => chooser.setFiles(await file.path()));

  await tapTab(page, 'Settings');
  await tap(page, 'Backups and restore');
  await tap(page, 'Import from a file');
  await expect.poll(() => shownText(page)).toContain('Adds 1, changes 0, removes 0');
  await tap(page, 'Restore');

  await expect.poll(() => shownText(page)).toMatch(/Need a password[\s\S]*web-1/);
});

it('deletes the account and, when asked to, wipes the phone', async () => {
  const email = await subscribe(server);
  const { page } = await openPhone({ serverUrl: server.url });
  await importKey(page, generateEd25519Key('Phone'));
  await addHost(page, LOGIN);
  await signInOnScreen(page, server, email);
  await tapBack(page);

  await tap(page, 'Delete account');
  await page.getByRole('switch', { name: 'Also wipe this phone' }).click();
  await tap(page, 'Delete account');
  await fill(page, { Email: email });
  await tapInSheet(page, 'Delete');

  await expect.poll(() => shownText(page)).toContain('Start without an account');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await server.dump()).not.toContain(email);
});
