import type { Page } from 'playwright-core';
import { fill, tap, tapTab } from './steps';

/** From a host's hub, through the Composer and review, to the new run's screen. */
export async function startRun(page: Page, command: string, artifactPath?: string): Promise<void> {
  await tapTab(page, 'Runner');
  await tap(page, 'New run');
  await fill(page, { Command: command });
  if (artifactPath !== undefined) {
    await tap(page, /^Run options/);
    await fill(page, { 'Artifact path': artifactPath });
    await tap(page, 'Done');
  }
  await tap(page, 'Review');
  await tap(page, 'Run in Runner');
}
