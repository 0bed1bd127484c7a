import type { Locator, Page } from 'playwright-core';
import type { ServerLogin } from '../connect';
import { openHub, tap, tapTab } from './steps';

/** From a fresh installation, opens a file in the home folder of `server`. */
export async function openFromFiles(page: Page, server: ServerLogin, name: string): Promise<void> {
  await openHub(page, server);
  await tapTab(page, 'Files');
  await tap(page, new RegExp(`^${name}`));
}

export function fileText(page: Page): Locator {
  return page.getByRole('textbox', { name: 'File text' });
}

/** Taps past the end of a line, counted from 1, and types there. */
export async function typeAtEndOfLine(page: Page, line: number, text: string): Promise<void> {
  const row = fileText(page).locator('.cm-line').nth(line - 1);
  const width = await row.evaluate(element => element.clientWidth);
  await row.click({ position: { x: width - 2, y: 8 } });
  await page.keyboard.type(text);
}

export async function chooseFromFileMenu(page: Page, item: string): Promise<void> {
  await tap(page, 'More for this file');
  await tap(page, item);
}
