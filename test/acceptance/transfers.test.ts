import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { button, openHub, shownText, tap, tapTab } from '../browser/steps';
import { openSshForTest, relayForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { digestOf, MB } from '../transfers/rig';

describeWith(['openssh'], 'transfers', () => {
  it('uploads beside a file of the same name, and shows it in the folder', async () => {
    const server = await openSshForTest();
    await server.writeFile('notes.txt', 'old');
    const buffer = randomBytes(1000);
    const { page } = await openPhone();
    await openHub(page, server);
    await tapTab(page, 'Files');

    const choosing = page.waitForEvent('filechooser');
    await tap(page, 'Add');
    await tap(page, /^Upload files/);
    await (await choosing).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer });
    await tap(page, 'Keep both');

    await button(page, 'More for notes (2).txt').waitFor();
    expect(await server.readFile('notes.txt')).toBe('old');
    expect(digestOf(await server.readBytes('notes (2).txt'))).toBe(digestOf(buffer));
  });

  it('retries a dropped download after a restart, then verifies and shares it', async () => {
    const server = await openSshForTest();
    const relay = await relayForTest(server);
    const bytes = randomBytes(2 * MB);
    await server.writeFile('dump.bin', bytes);
    const phone = await openPhone();
    await openHub(phone.page, relay);
    await tapTab(phone.page, 'Files');
    await tap(phone.page, 'More for dump.bin');
    await tap(phone.page, 'Download');
    relay.cutAfter(MB, 'down');
    await tap(phone.page, /^Keep in Shellhaul/);
    await expect.poll(() => shownText(phone.page)).toContain('Download of dump.bin failed');

    await phone.kill();
    await phone.launch('/jobs?show=transfers');
    await tap(phone.page, /^dump\.bin/);
    await tap(phone.page, 'Retry');
    await tap(phone.page, 'Verify');
    await expect.poll(() => shownText(phone.page)).toContain('SHA-256 matches.');
    await tap(phone.page, /^Kept in/);
    const sharing = phone.page.waitForEvent('download');
    await tap(phone.page, /^dump\.bin 2 MB/);

    expect(digestOf(await readFile(await (await sharing).path()))).toBe(digestOf(bytes));
  });
});
