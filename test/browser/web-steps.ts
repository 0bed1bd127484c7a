import type { Locator, Page } from 'playwright-core';
import type { ApiDevice } from '../api/client';

export async function shownPairingCode(page: Page): Promise<string> {
  return await page.getByLabel('Pairing code').textContent() ?? '';
}

/** Opens the web editor on `phone`'s server, and has `phone` confirm its code. */
export async function pairWith(page: Page, phone: ApiDevice): Promise<void> {
  await page.goto(phone.url);
  await phone.ask('POST /pairing/confirm', { code: await shownPairingCode(page) });
  await page.getByRole('heading', { name: 'Hosts' }).waitFor();
}

/** Follows a link of the side rail. */
export async function goTo(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name }).click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}

export function rowNames(page: Page): Promise<string[]> {
  return page.getByRole('rowheader').allTextContents();
}

export function row(page: Page, name: string): Locator {
  return page.getByRole('row').filter({ has: page.getByRole('rowheader', { name, exact: true }) });
}

export async function openRow(page: Page, name: string): Promise<void> {
  await row(page, name).getByRole('rowheader').click();
}

export async function pickFromMenu(page: Page, rowName: string, item: string): Promise<void> {
  await page.getByRole('button', { name: `More for ${rowName}`, exact: true }).click();
  await page.getByRole('menuitem', { name: item }).click();
}
