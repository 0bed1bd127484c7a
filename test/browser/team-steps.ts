import type { Page } from 'playwright-core';
import type { TestServer } from '../api/test-server';
import { tap, tapBack } from './steps';
import { signInOnScreen } from './sync-steps';

/** From any tab to the Teams screen, signed in and with sync still off. */
export async function openTeams(page: Page, server: TestServer, email: string): Promise<void> {
  await signInOnScreen(page, server, email);
  await tapBack(page);
  await tap(page, /^Teams/);
}
