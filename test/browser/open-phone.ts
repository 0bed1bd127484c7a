import type { Browser } from 'playwright-core';
import type { PhoneOptions } from './preview-phone';
import { afterAll, inject, onTestFinished } from 'vitest';
import { launchChromium } from './chromium';
import { PreviewPhone } from './preview-phone';

/** One browser serves a test file. */
export const browser: Browser = await launchChromium();
afterAll(() => browser.close());

/** A fresh installation that lasts for the current test. An uncaught error in it fails the test. */
export async function openPhone(options: PhoneOptions = {}): Promise<PreviewPhone> {
  const phone = await PreviewPhone.open(browser, inject('previewUrl'), options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !phone.page.isClosed()) {
      console.error(`The screen showed:\n${await phone.page.locator('body').ariaSnapshot()}`);
    }
    await phone.discard();
    if (phone.errors.length > 0) {
      throw phone.errors[0];
    }
  });
  return phone;
}
