import type { Locator, Page } from 'playwright-core';
import type { ServerLogin } from '../connect';

/** A string must be the button's whole name. A row's name is all its text, so use a pattern. */
export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function tap(page: Page, name: string | RegExp): Promise<void> {
  await button(page, name).click();
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function tapBack(page: Page): Promise<void> {
  await page.getByRole('link', { name: /back$/i }).click();
}

export async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

/** All the text that the user can see. Use it as `expect.poll(() => shownText(page))`. */
export async function shownText(page: Page): Promise<string> {
  return page.locator('body').ariaSnapshot();
}

/** From any tab, and back to Hosts. */
export async function importKey(page: Page, privateKey: string): Promise<void> {
  await tapTab(page, 'Library');
  await tap(page, /^Keys/);
  await tap(page, 'Import');
  await fill(page, { 'Private key': privateKey });
  await tap(page, 'Import key');
  await button(page, 'Install on host').waitFor();
  await tapBack(page);
  await button(page, 'Generate').waitFor();
  await tapBack(page);
  await tapTab(page, 'Hosts');
}

/** Adds `server` from the Hosts tab. It logs in with the phone's first key, or else a password. */
export async function addHost(page: Page, server: ServerLogin, label = 'web-1'): Promise<void> {
  const { hostname, port, username } = server;
  await tap(page, /^Add(?: host)?$/);
  await fill(page, { Hostname: `${username}@${hostname}:${port}`, Label: label });
  await tap(page, 'Save');
  await button(page, `More for ${label}`).waitFor();
}

/** From a fresh installation to the hub of `server`, connected with its key. */
export async function openHub(page: Page, server: ServerLogin, label = 'web-1'): Promise<void> {
  await importKey(page, server.privateKey!);
  await addHost(page, server, label);
  await tap(page, new RegExp(`^${label}`));
  await tap(page, /^(?:Trust|Accept)/);
}
