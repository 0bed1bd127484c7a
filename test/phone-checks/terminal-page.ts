import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OutputLog } from '@shellhaul/workbench/terminal/output-log';
import { ScreenFeed } from '@shellhaul/workbench/terminal/screen-feed';
import { launchChromium } from '../browser/chromium';
import { terminalText } from '../browser/terminal-steps';
import { simulateWebView } from './simulated-web-view';

const APPEARANCE = { scheme: 'dark', fontSize: 13, screenReader: false };
const ASK_CURSOR_POSITION = '\x1B[6n';

/** Exported pages are named by their hashes. The terminal's is the one with xterm's styles. */
function findTerminalPage(exportFolder: string): string {
  const folder = join(exportFolder, 'www.bundle');
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const holding = (ending: string, text: string): string | undefined => files.find(file =>
    file.endsWith(ending) && readFileSync(join(folder, file), 'utf8').includes(text));

  const styles = holding('.css', '.xterm-screen');
  const html = styles && holding('.html', styles);
  assert(html, 'An exported page has xterm’s styles');
  return join(folder, html);
}

/** Runs the exported terminal page across a simulated bridge, which the preview does not have. */
export async function checkTerminalPage(exportFolder: string): Promise<void> {
  const log = new OutputLog();
  const feed = new ScreenFeed(log);
  let typed = '';

  function print(text: string): void {
    log.append(new TextEncoder().encode(text));
    feed.flush();
  }

  const browser = await launchChromium();
  try {
    const view = await simulateWebView(browser, findTerminalPage(exportFolder), APPEARANCE, {
      onEvent: (event: { kind: string; writeId: number; text: string }) => {
        if (event.kind === 'ready') {
          feed.attach(write => view.call('write', write));
        } else if (event.kind === 'drawn') {
          feed.acknowledge(event.writeId);
        } else if (event.kind === 'typed') {
          typed += event.text;
          print(event.text);
        }
      },
    });
    const { page } = view;
    const shows = (hasText: string): Promise<void> =>
      page.locator('.xterm-rows', { hasText }).waitFor();

    print(`${'日本語 output\r\n'.repeat(20_000)}${ASK_CURSOR_POSITION}ready>`);
    await view.load();
    await shows('ready>');
    assert.match(await terminalText(page), /^(?:日本語 output\n){20,}ready>$/, 'It fills its view');

    await page.touchscreen.tap(100, 100);
    await page.keyboard.type('uptime');
    await shows('ready>uptime');

    await view.load();
    await shows('ready>uptime');
    assert.equal(typed, 'uptime', 'Replayed output types nothing');
  } finally {
    await browser.close();
  }
}
