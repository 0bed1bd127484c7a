import type { Page } from 'playwright-core';
import type { TestServer } from '../api/test-server';
import { tap, tapTab } from './steps';
import { signInWithCode } from './sync-steps';

/** From any tab to the Teams screen, signed in and with sync still off. */
export async function openTeams(page: Page, server: TestServer, email: string): Promise<void> {
  await tapTab(page, 'Settings');
  await tap(page, /^Teams/);
  await tap(page, 'Sign in');
  await signInWithCode(page, server, email);
}
