import { createHash } from 'node:crypto';
import { chromium } from 'playwright-core';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { newSubscriber } from '../api/client';
import { addRecord } from '../api/library';
import { startRealServer } from '../api/real-server';
import { LAPSED, SUBSCRIBED } from '../api/test-server';
import { findChromium } from '../browser/chromium';
import { openTab, openWebEditor } from '../browser/open-web-editor';
import { shownText, tap } from '../browser/steps';
import { tapInSheet } from '../browser/sync-steps';
import { goTo, pairWith, rowNames, shownPairingCode } from '../browser/web-steps';
import { hostData } from '../samples';

let server;
let phone;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  phone = await newSubscriber(server);
  await addRecord(phone, 'host', hostData({ label: 'web-1' }));
});
afterAll(() => server.stop());

it('counts a code’s time down, and then offers a new one', async () => {
  const page = await openTab();
  await page.clock.install();
  await page.goto(server.url);
  const firstCode = await shownPairingCode(page);

  await page.clock.fastForward('02:01');
  await expect.poll(() => shownText(page)).toMatch(/Expires in 2:\d\d/);
  await page.clock.fastForward('03:00');
  await tap(page, 'Show a new code');

  expect(await shownPairingCode(page)).not.toBe(firstCode);
});

it('ends the open page when its browser is revoked', async () => {
  const page = await openWebEditor(phone);

  const { devices } = await phone.ask('GET /devices');
  await phone.ask(`DELETE /devices/${devices.at(-1).id}`);

  await expect.poll(() => shownText(page)).toContain('This browser’s access was ended.');
  expect(await page.content()).not.toContain('web-1');
});

it('signs out', async () => {
  const page = await openWebEditor(phone);

  await tap(page, 'Sign out');
  await tapInSheet(page, 'Sign out');

  await expect.poll(() => shownText(page)).toContain('You have signed out.');
  expect(await phone.ask('GET /devices')).toMatchObject({ devices: [{ kind: 'phone' }] });
});

it('stays paired over a reload, with nothing kept where a script could read it', async () => {
  const page = await openTab();
  await pairWith(page, phone);
  await goTo(page, 'Commands');

  await page.reload();

  await expect.poll(() => shownText(page)).toContain('Add your first command');
  expect(await page.evaluate(() => [document.cookie, localStorage.length])).toEqual(['', 0]);
});

it('waits out a lapsed subscription', async () => {
  const page = await openWebEditor(phone);
  await server.grant(phone.account.email, LAPSED);
  await page.reload();
  await expect.poll(() => shownText(page)).toContain('an active subscription. On your phone');

  await server.grant(phone.account.email, SUBSCRIBED);
  await tap(page, 'Try again');

  await expect.poll(() => rowNames(page)).toEqual(['web-1']);
});

it('comes with a policy that allows nothing inline and nothing from elsewhere', async () => {
  const { headers } = await fetch(server.url);

  expect(headers.get('Content-Security-Policy')).toContain('default-src \'none\'');
  expect(headers.get('Content-Security-Policy')).not.toMatch(/unsafe|https?:|data:|\*/);
});

it('comes with a policy that holds the hashes of its inline styles, and no others', async () => {
  const page = await openWebEditor(phone);
  const { headers } = await fetch(server.url);

  const styles = ['', ...await page.locator('style').allTextContents()];

  expect(headers.get('Content-Security-Policy').match(/(?<=sha256-)[^']+/g))
    .toEqual(styles.map(style => createHash('sha256').update(style).digest('base64')));
});

it('can be installed as an app', async ({ onTestFinished }) => {
  // Chromium installs nothing from a private window, which its other contexts are.
  const profile = await chromium.launchPersistentContext('', { executablePath: findChromium() });
  onTestFinished(() => profile.close());
  const page = await profile.newPage();
  await page.goto(server.url);
  const devTools = await profile.newCDPSession(page);
  const { manifest } = await devTools.send('Page.getAppManifest');

  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(manifest.name).toBe('Shellhaul');
});
