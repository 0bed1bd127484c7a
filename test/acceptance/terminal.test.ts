import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { addHost, fill, openHub, shownText, tap, tapBack, tapTab } from '../browser/steps';
import { terminalText, typeLine } from '../browser/terminal-steps';
import { openSshForSuite, openSshForTest, relayForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

async function openTerminal(server) {
  const { page } = await openPhone();
  await openHub(page, server);
  return { page, text: () => terminalText(page) };
}

describeWith(['openssh'], 'the terminal', () => {
  const server = openSshForSuite();

  it('interrupts a command and recalls it with the key row', async () => {
    const { page, text } = await openTerminal(server);
    await typeLine(page, 'echo round-$((++n)); cat');
    await expect.poll(text).toContain('round-1');

    await page.getByRole('switch', { name: 'Ctrl' }).click();
    await page.keyboard.type('c');
    await expect.poll(text).toMatch(/\^C\n./);
    await tap(page, 'Arrow up');
    await typeLine(page, ';');

    await expect.poll(text).toContain('round-2');
  });

  it('tells the server its size when the phone turns', async () => {
    const { page, text } = await openTerminal(server);
    await typeLine(page, 'trap "stty size" WINCH; echo set-$?');
    await expect.poll(text).toContain('set-0');

    await page.setViewportSize({ width: 560, height: 420 });

    await expect.poll(text).toMatch(/\d+ \d+$/m);
    expect(await text()).toMatch(new RegExp(`\\b${(await text()).split('\n').length} \\d+$`, 'm'));
  });

  it('keeps its output across tabs, the list of hosts and a reconnect', async () => {
    const relay = await relayForTest(server);
    const { page, text } = await openTerminal(relay);
    await typeLine(page, 'echo old-$((1 + 1))');
    await expect.poll(text).toContain('old-2');

    await tapTab(page, 'Files');
    await tapBack(page);
    await tap(page, /^web-1/);
    relay.cut();
    await tap(page, 'Reconnect');
    await typeLine(page, 'echo new-$((1 + 1))');

    await expect.poll(text).toMatch(/old-2.*new-2/s);
  });
});

describeWith(['openssh', 'accounts'], 'a login with a password and a code', () => {
  it('asks for each, and again for a wrong password', async () => {
    const server = await openSshForTest({ login: 'password-and-code' });
    const { page } = await openPhone();
    await addHost(page, server);
    await tap(page, /^web-1/);
    await tap(page, 'Accept');

    for (const password of ['mistyped', server.password]) {
      const code = await server.issueCode();
      await fill(page, { Password: password });
      await tap(page, 'Log in');
      await fill(page, { 'Verification code': code });
      await tap(page, 'Continue');
    }

    await expect.poll(() => shownText(page)).toContain('Connected');
  });
});
