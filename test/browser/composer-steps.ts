import type { Page } from 'playwright-core';
import { fill, tap } from './steps';

/** From the open Composer to review. `options` are by label, such as "Artifact path". */
export async function reviewCommand(
  page: Page,
  command: string,
  options?: Record<string, string>,
): Promise<void> {
  await fill(page, { Command: command });
  if (options) {
    await tap(page, /^Run options/);
    await fill(page, options);
    await tap(page, 'Done');
  }
  await tap(page, 'Review');
}

/** In the Composer or in review, while no host is chosen. */
export async function chooseHosts(page: Page, labels: string[]): Promise<void> {
  await tap(page, /^Choose hosts/);
  for (const label of labels) {
    await page.getByRole('checkbox', { name: label }).click();
  }
  await tap(page, 'Done');
}
