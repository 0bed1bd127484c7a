import { Buffer } from 'node:buffer';
import ssh2 from 'ssh2';
import { expect, it, onTestFinished } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { startRealServer } from '../api/real-server';
import { openPhone } from '../browser/open-phone';
import { addHost, button, fill, shownText, tap, tapBack, tapTab } from '../browser/steps';
import { signInOnScreen } from '../browser/sync-steps';
import { subscribe } from '../sync/sign-in';
import { Wiretap } from '../sync/wiretap';

const LOGIN = { hostname: '127.0.0.1', port: 1, username: 'deploy' };
const PASSWORD = 'planted-password';
const PASSPHRASE = 'planted-passphrase';
const KEY = ssh2.utils.generateKeyPairSync('ecdsa', {
  bits: 256,
  passphrase: PASSPHRASE,
  cipher: 'aes256-ctr',
});

async function savePassword(page, label) {
  await tap(page, /^Need a key or password/);
  await tap(page, new RegExp(`^${label}`));
  await fill(page, { Password: PASSWORD });
  await tap(page, 'Save');
  await tap(page, 'Done');
  await button(page, 'Turn on sync').waitFor();
  await tapBack(page);
}

async function importAndPublishKey(page) {
  await tapTab(page, 'Library');
  await tap(page, /^Keys/);
  await tap(page, 'Import');
  await fill(page, { 'Private key': KEY.private, 'Passphrase': PASSPHRASE });
  await tap(page, 'Import key');
  await tap(page, 'Publish');
  await button(page, 'Unpublish').waitFor();
  await tapBack(page);
  await button(page, 'Generate').waitFor();
  await tapBack(page);
}

function spellings(secret) {
  return ['utf8', 'hex', 'base64url'].map(encoding => Buffer.from(secret).toString(encoding));
}

it('syncs and backs up hosts with a password and a key, and sends neither', async () => {
  const server = await startRealServer({ buildApp: createDevApp });
  onTestFinished(() => server.stop());
  const wire = await new Wiretap(server.url).listen();
  onTestFinished(() => wire.stop());
  const { page } = await openPhone({ serverUrl: wire.url });
  await addHost(page, LOGIN, 'with-password');
  await signInOnScreen(page, server, await subscribe(server));
  await savePassword(page, 'with-password');
  await importAndPublishKey(page);
  await tapTab(page, 'Hosts');
  await addHost(page, LOGIN, 'with-key');

  await tapTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync' }).click();
  await expect.poll(() => shownText(page)).toContain('Up to date');
  await tap(page, 'Backup now');
  await expect.poll(() => shownText(page)).toContain('Backed up: 2 hosts, 1 published key');

  const onPhone = await page.evaluate(() => ({ ...localStorage }));
  expect(Object.values(onPhone)).toEqual(expect.arrayContaining([PASSWORD, KEY.private]));
  // A key file starts with its public half, which is published here. The private one is last.
  const privateLines = KEY.private.trim().split('\n').slice(-4, -2);
  const planted = [PASSWORD, PASSPHRASE, ...privateLines, onPhone['secret.device-identity']];
  for (const seen of [wire.transcript(), await server.dump()]) {
    expect(seen).toContain('with-password');
    expect(seen).toContain('"keyId"');
    expect(seen).not.toMatch(/"(?:key|password|passphrase|privateKey|secretRef)":|PRIVATE KEY/);
    expect(planted.flatMap(spellings).filter(secret => seen.includes(secret))).toEqual([]);
  }
});
