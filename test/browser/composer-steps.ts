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
