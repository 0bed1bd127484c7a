import type { Page } from 'playwright-core';
import type { TestServer } from '../api/test-server';
import { field, fill, tap, tapTab } from './steps';

/** From any tab to the Sync screen, signed in and with sync still off. */
export async function signInOnScreen(page: Page, server: TestServer, email: string): Promise<void> {
  await tapTab(page, 'Settings');
  await tap(page, /^Sign in/);
  await signInWithCode(page, server, email);
  await page.getByRole('heading', { name: 'Sync', exact: true }).waitFor();
}

/** On the open sign-in screen. */
export async function signInWithCode(page: Page, server: TestServer, email: string): Promise<void> {
  await fill(page, { Email: email });
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await fill(page, { Code: await server.readCode(email) });
  await tap(page, 'Sign in');
}

/** For a button whose name the screen behind the sheet has too. */
export async function tapInSheet(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
