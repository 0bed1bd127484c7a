import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { addHost, importKey, shownText, tap } from '../browser/steps';
import { terminalText, typeLine } from '../browser/terminal-steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

async function tapUnknownHost() {
  const server = await openSshForTest();
  const { page } = await openPhone();
  await importKey(page, server.privateKey);
  await addHost(page, server);
  await tap(page, /^web-1/);
  return { page, server };
}

describeWith(['openssh'], 'a host with an unknown key', () => {
  it('shows the fingerprint, and opens no session on Reject', async () => {
    const { page, server } = await tapUnknownHost();
    await expect.poll(() => shownText(page)).toContain(server.hostKeys()[0].fingerprint);

    await tap(page, 'Reject');

    await expect.poll(() => shownText(page)).toContain('You rejected the host key');
    expect(server.log()).not.toContain('publickey');
  });

  it('is blocked when the accepted key changes, until the user replaces it', async () => {
    const { page, server } = await tapUnknownHost();
    await tap(page, 'Accept');
    await typeLine(page, 'true');
    await server.changeHostKey();
    await tap(page, 'Session menu');
    await tap(page, 'Disconnect');

    await tap(page, 'Connect');
    await expect.poll(() => shownText(page)).toContain('The host key of web-1 has changed');
    await tap(page, 'Replace key');
    await tap(page, 'Replace and connect');

    await typeLine(page, 'echo $((6 * 7))');
    await expect.poll(() => terminalText(page)).toMatch(/^42$/m);
  });
});
