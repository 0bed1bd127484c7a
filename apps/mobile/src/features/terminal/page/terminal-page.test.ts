import { Buffer } from 'node:buffer';
import { createRequire } from 'node:module';
import { build } from 'vite';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { launchChromium } from '../../../../../../test/browser/chromium';
import { terminalText } from '../../../../../../test/browser/terminal-steps';

const { resolve } = createRequire(import.meta.url);
const lib = { entry: resolve('./terminal-page.ts'), name: 'bundle', formats: ['iife'] };
const inMemory = { lib, write: false };
const [bundle] = await build({ configFile: false, logLevel: 'error', build: inMemory });
const browser = await launchChromium();
afterAll(() => browser.close());

async function openPage() {
  const viewport = { width: 390, height: 400 };
  const page = await browser.newPage({ viewport, hasTouch: true, isMobile: true });
  onTestFinished(() => page.close());
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <div class="terminal-page"></div>`);
  await page.addStyleTag({ path: resolve('@xterm/xterm/css/xterm.css') });
  await page.addStyleTag({ path: resolve('./terminal-page.css') });
  await page.addScriptTag({ content: bundle.output[0].code });
  await page.evaluate(() => {
    const appearance = { scheme: 'dark', fontSize: 13, screenReader: false };
    window.events = [];
    const report = event => window.events.push(event);
    window.view = new window.bundle.TerminalPage(document.querySelector('div'), appearance, report);
  });

  const devTools = await page.context().newCDPSession(page);
  const events = async kind => (await page.evaluate('events')).filter(each => each.kind === kind);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let writes = 0;

  return {
    page,
    devTools,
    events,
    touch,
    rows: async () => (await terminalText(page)).split('\n'),
    typed: async () => (await events('typed')).map(event => event.text).join(''),
    selected: async () => (await events('selected')).at(-1)?.text,
    async write(output, replayed = false) {
      const write = { id: ++writes, base64: Buffer.from(output).toString('base64'), replayed };
      await page.evaluate(each => window.view.write(each), write);
      await expect.poll(() => events('drawn')).toHaveLength(writes);
    },
    async drag(from, to) {
      await touch('touchStart', from);
      await touch('touchMove', to);
      await touch('touchEnd');
    },
  };
}

/** Replays what an Android keyboard does, through Chromium's own input method handling. */
async function openWithAndroidKeyboard() {
  const view = await openPage();
  await view.page.touchscreen.tap(100, 100);

  async function asKey(method, params) {
    const key = { key: 'Unidentified', windowsVirtualKeyCode: 229 };
    await view.devTools.send('Input.dispatchKeyEvent', { ...key, type: 'rawKeyDown' });
    await view.devTools.send(method, params);
    await view.devTools.send('Input.dispatchKeyEvent', { ...key, type: 'keyUp' });
  }

  return {
    ...view,
    commit: text => asKey('Input.insertText', { text }),
    async compose(steps, replacing = {}) {
      for (const text of steps) {
        const caret = { selectionStart: text.length, selectionEnd: text.length };
        await asKey('Input.imeSetComposition', { text, ...caret, ...replacing });
      }
    },
  };
}

describe('typing on an Android keyboard', () => {
  it('asks for no prediction', async () => {
    const { page } = await openPage();

    const uncorrected = '[autocomplete=off][autocorrect=off][autocapitalize=off][spellcheck=false]';

    expect(await page.locator(`textarea${uncorrected}`).count()).toBe(1);
  });

  it('sends each letter before its word ends', async () => {
    const { compose, typed } = await openWithAndroidKeyboard();

    await compose(['j', 'jj']);

    expect(await typed()).toBe('jj');
  });

  it('sends each word once', async () => {
    const { page, compose, commit, typed } = await openWithAndroidKeyboard();

    await compose(['l', 'ls']);
    await commit('ls');
    await commit(' ');
    await compose(['e', 'et', 'etc']);
    await page.keyboard.press('Enter');
    await compose(['w']);

    expect(await typed()).toBe('ls etc\rw');
  });

  it('does not double a word that the keyboard takes up again', async () => {
    const { compose, commit, typed } = await openWithAndroidKeyboard();
    await compose(['l', 'ls']);
    await commit('ls');

    await compose(['lsb'], { replacementStart: 0, replacementEnd: 2 });
    await commit('lsb');

    expect(await typed()).toBe('lsb');
  });

  it('erases inside a word, and before it', async () => {
    const { page, compose, typed } = await openWithAndroidKeyboard();

    await compose(['l', 'lx', 'l', '']);
    await page.keyboard.press('Backspace');

    expect(await typed()).toBe('lx\x7F\x7F\x7F');
  });

  it('replaces spelling with the character that it stands for', async () => {
    const { compose, commit, typed } = await openWithAndroidKeyboard();

    await compose(['n', 'ni']);
    await commit('你');

    expect(await typed()).toBe('ni\x7F\x7F你');
  });
});

describe('the terminal page', () => {
  const hundredLines = Array.from({ length: 100 }, (_, at) => `line ${at}`).join('\r\n');

  it('sends each real key once', async () => {
    const { page, typed } = await openPage();
    await page.touchscreen.tap(100, 100);

    await page.keyboard.type('Go  "A" é');

    expect(await typed()).toBe('Go  "A" é');
  });

  it('draws a character that two writes split', async () => {
    const { write, rows } = await openPage();
    const bytes = Buffer.from('日本');

    await write(bytes.subarray(0, 4));
    await write(bytes.subarray(4));

    await expect.poll(rows).toContain('日本');
  });

  it('gives wide characters two columns', async () => {
    const { write, typed } = await openPage();

    await write('日🚀\x1B[6n');

    expect(await typed()).toBe('\x1B[1;5R');
  });

  it('answers no question in replayed output', async () => {
    const { write, typed } = await openPage();

    await write('\x1B[6n\x1B[c', true);

    expect(await typed()).toBe('');
  });

  it('scrolls back under a finger', async () => {
    const { write, drag, rows } = await openPage();
    await write(hundredLines);
    await expect.poll(rows).toContain('line 99');

    await drag({ x: 100, y: 100 }, { x: 100, y: 300 });

    await expect.poll(rows).not.toContain('line 99');
  });

  it.each([
    ['arrow keys', '\x1B[?1049h', '\x1B[A\x1B[A'],
    ['wheel reports', '\x1B[?1049;1000;1006h', '\x1B[<64;'],
  ])('turns a drag into %s for a full-screen program', async (_what, modes, expected) => {
    const { write, drag, typed } = await openPage();
    await write(modes);

    await drag({ x: 100, y: 100 }, { x: 100, y: 160 });

    await expect.poll(typed).toContain(expected);
  });

  it('reports a drag to a program that knows only the oldest mouse encoding', async () => {
    const { write, drag, events } = await openPage();
    await write('\x1B[?1049;1000h');

    await drag({ x: 100, y: 100 }, { x: 100, y: 160 });

    const reports = async () => (await events('mouse-bytes')).map(event => atob(event.base64));
    await expect.poll(reports).toContainEqual(expect.stringContaining('\x1B[M`'));
  });

  it('selects the word under a long press, and more with a drag', async () => {
    const { write, touch, drag, selected } = await openPage();
    await write('see /var/log/app.log for more');

    await touch('touchStart', { x: 80, y: 10 });
    await expect.poll(selected).toBe('/var/log/app.log');
    await touch('touchEnd');
    await drag({ x: 150, y: 10 }, { x: 300, y: 10 });

    await expect.poll(selected).toBe('/var/log/app.log for more');
  });

  it('keeps a selection when the keyboard closes', async () => {
    const { page, write, events, selected } = await openPage();
    await write('for the Composer');
    await page.evaluate(() => window.view.select('all'));

    await page.setViewportSize({ width: 390, height: 700 });

    await expect.poll(() => events('resized')).toHaveLength(1);
    expect(await selected()).toBe('for the Composer');
  });

  it('keeps the last line in view when the keyboard takes half the room', async () => {
    const { page, write, events, rows } = await openPage();
    await write(hundredLines);

    await page.setViewportSize({ width: 390, height: 200 });

    await expect.poll(() => events('resized')).toHaveLength(1);
    await expect.poll(async () => (await rows()).at(-1)).toBe('line 99');
  });
});
