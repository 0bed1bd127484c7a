import type { Page } from 'playwright-core';
import type { ApiDevice } from '../api/client';
import { onTestFinished } from 'vitest';
import { pairedBrowser } from '../api/pairing';
import { browser } from './open-phone';

/** A desktop's tab for the current test. An uncaught error or a broken policy fails the test. */
export async function openTab(): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 1360, height: 800 },
    reducedMotion: 'reduce',
  });
  const errors: Error[] = [];
  context.on('weberror', error => errors.push(error.error()));
  context.on('console', (message) => {
    if (/Content.Security.Policy|Trusted/.test(message.text())) {
      errors.push(new Error(message.text()));
    }
  });
  const page = await context.newPage();

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      console.error(`The page showed:\n${await page.locator('body').ariaSnapshot()}`);
    }
    await context.close();
    if (errors.length > 0) {
      throw errors[0];
    }
  });
  return page;
}

/** It is paired through the API beforehand, which spares each test the wait for the page's poll. */
export async function openWebEditor(phone: ApiDevice): Promise<Page> {
  const [page, paired] = await Promise.all([openTab(), pairedBrowser(phone)]);
  const [name = '', value = ''] = paired.headers.Cookie!.split('=');
  const scope = { domain: new URL(phone.url).hostname, path: '/', secure: true };
  await page.context().addCookies([{ name, value, ...scope }]);
  await page.goto(phone.url);
  await page.getByRole('heading', { name: 'Hosts' }).waitFor();
  return page;
}
