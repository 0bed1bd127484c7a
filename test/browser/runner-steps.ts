import type { Page } from 'playwright-core';
import { reviewCommand } from './composer-steps';
import { tap, tapTab } from './steps';

/** From a host's hub, through the Composer and review, to the new run's screen. */
export async function startRun(
  page: Page,
  command: string,
  options?: Record<string, string>,
): Promise<void> {
  await tapTab(page, 'Runner');
  await tap(page, 'New run');
  await reviewCommand(page, command, options);
  await tap(page, 'Run in Runner');
}
