import { expect, it } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { newEmail } from '../api/client';
import { startRealServer } from '../api/real-server';
import { LAPSED, SUBSCRIBED } from '../api/test-server';
import { openPhone } from '../browser/open-phone';
import { openHub, shownText, tap, tapBack, tapTab } from '../browser/steps';
import { signInOnScreen } from '../browser/sync-steps';
import { terminalText, typeLine } from '../browser/terminal-steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { forThisTest } from '../servers/for-this-test';

describeWith(['openssh'], 'a subscription that expires while Core is owned', () => {
  it('disables sync, and leaves Terminal and Files working', async () => {
    const host = await openSshForTest();
    await host.writeFile('notes.txt', 'hello');
    const server = await forThisTest(startRealServer({ buildApp: createDevApp }));
    const email = newEmail();
    await server.grant(email, { ...SUBSCRIBED, core: true });
    const { page } = await openPhone({ serverUrl: server.url });
    // Otherwise the trial, and not Core, would keep the terminal working.
    await page.evaluate('setBilling({ trialDaysLeft: -1 })');
    await signInOnScreen(page, server, email);
    await tap(page, 'Turn on sync');
    await expect.poll(() => shownText(page)).toContain('Up to date');
    await tapBack(page);

    await server.grant(email, LAPSED);
    await page.context().setOffline(true);
    await page.context().setOffline(false);

    await expect.poll(() => shownText(page)).toContain('Sync needs a subscription');
    expect(await shownText(page)).toContain('Plan Core');
    expect(await page.getByRole('switch', { name: 'Sync' }).isDisabled()).toBe(true);
    await tapTab(page, 'Hosts');
    await openHub(page, host);
    await typeLine(page, 'echo $((6 * 7))');
    await expect.poll(() => terminalText(page)).toMatch(/^42$/m);
    await tapTab(page, 'Files');
    await expect.poll(() => shownText(page)).toContain('notes.txt');
  });
});
