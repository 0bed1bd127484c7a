import type { BrowserContext, ConsoleMessage, Page } from 'playwright-core';
import type { ApiDevice } from '../api/client';
import { onTestFinished } from 'vitest';
import { pairedBrowser } from '../api/pairing';
import { browser } from './open-phone';

const DESKTOP = { width: 1360, height: 800 };

function openWindow(): Promise<BrowserContext> {
  return browser.newContext({ viewport: DESKTOP, reducedMotion: 'reduce' });
}

/** A window costs more than most tests do. The editor keeps nothing in it but a cookie. */
const sharedWindow = await openWindow();

/** A desktop's tab in a window of its own, for the current test. */
export async function openTab(): Promise<Page> {
  const ownWindow = await openWindow();
  const page = await ownWindow.newPage();
  watch(page, () => ownWindow.close());
  return page;
}

/** The editor, already paired with `phone`, in the tab that the tests of a file take turns with. */
export async function openWebEditor(phone: ApiDevice): Promise<Page> {
  const page = sharedWindow.pages()[0] ?? await sharedWindow.newPage();
  watch(page, async () => {
    await sharedWindow.pages()[0]?.goto('about:blank');
    await sharedWindow.setOffline(false);
  });

  const { headers } = await pairedBrowser(phone);
  const [name = '', value = ''] = headers.Cookie!.split('=');
  const domain = new URL(phone.url).hostname;
  await sharedWindow.addCookies([{ name, value, domain, path: '/', secure: true }]);
  await page.setViewportSize(DESKTOP);
  await page.goto(phone.url);
  await page.getByRole('heading', { name: 'Hosts' }).waitFor();
  return page;
}

/** Fails the current test on an uncaught error or a broken policy. */
function watch(page: Page, cleanUp: () => Promise<void>): void {
  const errors: Error[] = [];
  const noteError = (error: Error): void => void errors.push(error);
  const noteBreach = (message: ConsoleMessage): void => {
    if (/Content.Security.Policy|Trusted/.test(message.text())) {
      errors.push(new Error(message.text()));
    }
  };
  page.on('pageerror', noteError).on('console', noteBreach);

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      console.error(`The page showed:\n${await page.locator('body').ariaSnapshot()}`);
    }
    await cleanUp();
    page.off('pageerror', noteError).off('console', noteBreach);
    if (errors.length > 0) {
      throw errors[0];
    }
  });
}
