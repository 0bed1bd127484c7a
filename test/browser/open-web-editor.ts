import type { Page } from 'playwright-core';
import type { ApiDevice } from '../api/client';
import { onTestFinished } from 'vitest';
import { browser } from './open-phone';
import { pairWith } from './web-steps';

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

export async function openWebEditor(phone: ApiDevice): Promise<Page> {
  const page = await openTab();
  await pairWith(page, phone);
  return page;
}
