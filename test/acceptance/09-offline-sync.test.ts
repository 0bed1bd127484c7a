import { expect, it, onTestFinished } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { startRealServer } from '../api/real-server';
import { openPhone } from '../browser/open-phone';
import { openTab } from '../browser/open-web-editor';
import { button, fill, shownText, tap, tapBack, tapTab } from '../browser/steps';
import { signInOnScreen, tapInSheet } from '../browser/sync-steps';
import { goTo, shownPairingCode } from '../browser/web-steps';
import { subscribe } from '../sync/sign-in';

async function pairOnScreen(page, web) {
  const code = await shownPairingCode(web);
  await tap(page, 'Pair a browser');
  await fill(page, { 'Pairing code': code.toLowerCase() });
  await tap(page, 'Continue');
  await page.getByText(/^Pair Chrom\w+ on \w+\?$/).waitFor();
  await tapInSheet(page, 'Pair');
}

it('shows a command that was edited offline in the web editor within 30 s', async () => {
  const server = await startRealServer({ buildApp: createDevApp });
  onTestFinished(() => server.stop());
  const { page, context } = await openPhone({ serverUrl: server.url });
  const web = await openTab();
  await web.goto(server.url);
  await signInOnScreen(page, server, await subscribe(server));
  await tap(page, 'Turn on sync');
  await tapBack(page);
  await pairOnScreen(page, web);

  await goTo(web, 'Commands');
  await tap(web, 'New command');
  await fill(web, { Title: 'Disk usage', Command: 'df -h' });
  await tap(web, 'Save');
  await tapTab(page, 'Library');
  await tap(page, /^Commands/);
  await button(page, 'More for Disk usage').waitFor();

  await context.setOffline(true);
  await tap(page, 'More for Disk usage');
  await tap(page, 'Edit');
  await fill(page, { Command: 'du -sh /var' });
  await tap(page, 'Save');
  await page.getByText('Command saved').waitFor();
  expect(await shownText(web)).toContain('df -h');

  await context.setOffline(false);

  await expect.poll(() => shownText(web), { timeout: 30_000 }).toContain('du -sh /var');
});
