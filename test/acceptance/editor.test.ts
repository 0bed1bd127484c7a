import { appendFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { chooseFromFileMenu, fileText, openFromFiles, typeAtEndOfLine } from '../browser/editor-steps';
import { openPhone } from '../browser/open-phone';
import { fill, shownText, tap, tapTab } from '../browser/steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

async function opened(name: string, content: string) {
  const server = await openSshForTest();
  await server.writeFile(name, content);
  const phone = await openPhone();
  await openFromFiles(phone.page, server, name);
  return { phone, page: phone.page, server };
}

describeWith(['openssh'], 'the editor', () => {
  it('keeps each line\'s own end while lines are extended, split and joined', async () => {
    const { page, server } = await opened('notes.txt', '\uFEFFa\r\nb \nc\r\nd\r\nx\ry');

    await typeAtEndOfLine(page, 3, '');
    await page.keyboard.press('Delete');
    await typeAtEndOfLine(page, 2, '\n2');
    await typeAtEndOfLine(page, 1, '!\n1');
    await tap(page, 'Save');

    await expect.poll(() => server.readFile('notes.txt'))
      .toBe('\uFEFFa!\r\n1\r\nb \n2\ncd\r\nx\ry');
  });

  it('saves what Replace all, Go to line and the key row did', async () => {
    const { page, server } = await opened('site.conf', 'listen 80;\r\nlisten [::]:80;\r\n');

    await tap(page, 'Find and replace');
    await tap(page, 'Replace');
    await fill(page, { 'Find': '80', 'Replace with': '443' });
    await tap(page, 'Replace all');
    await tap(page, 'Close find');
    await chooseFromFileMenu(page, 'Go to line');
    await fill(page, { 'Line number': '2' });
    await tap(page, 'Go');
    await tap(page, '#');
    await tap(page, 'Save');

    await expect.poll(() => server.readFile('site.conf'))
      .toBe('listen 443;\r\n#listen [::]:443;\r\n');
  });

  it.each([
    { line: 'a short line', length: 10, marks: 2 },
    { line: 'a minified line', length: 50_000, marks: 0 },
  ])('marks $marks brackets in a file with $line', async ({ length, marks }) => {
    const { page } = await opened('data.txt', `first\n${'x'.repeat(length)}`);

    await typeAtEndOfLine(page, 1, '()');

    expect(await fileText(page).locator('.cm-matchingBracket').count()).toBe(marks);
  });

  it('leads back to unsaved edits after the app was killed', async () => {
    const { phone, page } = await opened('app.conf', 'workers = 2');
    await typeAtEndOfLine(page, 1, '0');
    await page.waitForFunction('workbench.store.get(workbench.editor.drafts).length > 0');

    await phone.kill();
    const restarted = await phone.launch();
    await tapTab(restarted, 'Jobs');
    await tap(restarted, /^Unsaved edits/);

    await expect.poll(() => fileText(restarted).textContent()).toBe('workers = 20');
  });
});

describeWith(['openssh'], 'the viewer', () => {
  it('opens a large log at its end, follows it, and searches all of it', async () => {
    const log = `first line\n${'GET /health 200\n'.repeat(200_000)}last line\n`;
    const { page, server } = await opened('access.log', log);
    await expect.poll(() => shownText(page)).toContain('last line');

    await tap(page, 'Follow');
    await appendFile(server.path('access.log'), `${'GET /new 200\n'.repeat(300)}newest line\n`);
    await expect.poll(() => shownText(page)).toContain('newest line');

    await tap(page, 'Search');
    await fill(page, { 'Find in the whole file': 'FIRST' });
    await tap(page, 'Find');

    await expect.poll(() => shownText(page)).toContain('first line');
  });

  it('keeps to the end of a followed log when the phone is turned', async () => {
    const line = `${'GET /health 200 '.repeat(5)}\n`;
    const { page, server } = await opened('access.log', line.repeat(30_000));
    await tap(page, 'Follow');

    for (const [width, height] of [[844, 390], [390, 844]]) {
      await page.setViewportSize({ width, height });
      await appendFile(server.path('access.log'), `${line.repeat(100)}turned to ${width}\n`);

      await expect.poll(() => shownText(page)).toContain(`turned to ${width}`);
    }
  });
});
