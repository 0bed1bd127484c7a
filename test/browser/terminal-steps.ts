import type { Page } from 'playwright-core';

/** The rows that the terminal shows. */
export async function terminalText(page: Page): Promise<string> {
  const rows = await page.locator('.xterm-rows > div').allTextContents();
  return rows.map(row => row.replaceAll('\xA0', ' ').trimEnd()).join('\n');
}

/** Waits for a shell, taps the terminal, and types `line` and Enter. */
export async function typeLine(page: Page, line: string): Promise<void> {
  await page.getByRole('button', { name: 'Esc', exact: true, disabled: false }).waitFor();
  await page.locator('.xterm').tap();
  await page.keyboard.insertText(line);
  await page.keyboard.press('Enter');
}
