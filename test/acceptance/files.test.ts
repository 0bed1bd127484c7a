import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { button, fill, openHub, shownText, tap, tapTab } from '../browser/steps';
import { fillFolder } from '../files/fill-folder';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

async function openFiles(server) {
  const { page } = await openPhone();
  await openHub(page, server);
  await tapTab(page, 'Files');
  return page;
}

async function isOnScreen(locator) {
  const box = await locator.count() > 0 ? await locator.boundingBox() : null;
  return box !== null && box.y > 0 && box.y < locator.page().viewportSize().height;
}

describeWith(['openssh'], 'the Files tab', () => {
  it('deletes a folder only after saying how much is in it', async () => {
    const server = await openSshForTest();
    await server.writeFile('old/logs/app.log', 'x'.repeat(2000));
    const page = await openFiles(server);

    await tap(page, 'More for old');
    await tap(page, 'Delete');
    const question = page.getByRole('dialog', { name: 'Delete “old” from web-1?' });
    expect(await question.textContent()).toContain('holds 1 file (2 kB) and 1 folder');
    expect(await server.exists('old/logs/app.log')).toBe(true);

    await tap(page, 'Delete');
    await page.getByText('3 items deleted').waitFor();
    expect(await server.exists('old')).toBe(false);
    await expect.poll(() => shownText(page)).not.toContain('More for old');
  });

  it('moves a selection, and keeps both where a name is taken', async () => {
    const server = await openSshForTest();
    for (const name of ['a.log', 'b.log', 'old/a.log']) {
      await server.writeFile(name, name);
    }
    const page = await openFiles(server);

    await tap(page, 'More for a.log');
    await tap(page, 'Select');
    await page.getByRole('checkbox', { name: /^b\.log/ }).click();
    await tap(page, 'Move');
    await tap(page, 'old');
    await tap(page, 'Move here');
    await tap(page, /^Keep both/);

    await expect.poll(() => server.list('old')).toEqual(['a (2).log', 'a.log', 'b.log']);
  });

  it('finds a picture by name, and previews it', async () => {
    const server = await openSshForTest();
    const picture = await readFile(new URL('../../apps/mobile/assets/icon.png', import.meta.url));
    await server.writeFile('site/static/logo.png', picture);
    const page = await openFiles(server);

    await tap(page, 'Search');
    await page.getByRole('searchbox', { name: 'Name to find' }).fill('*.png');
    await tap(page, 'Search');
    await tap(page, /^logo\.png/);
    await button(page, 'Folder static').waitFor();
    await tap(page, /^logo\.png/);

    const image = page.locator('img[alt="logo.png"]');
    await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
  });

  it('scrolls to a file that is reached by its path', async () => {
    const server = await openSshForTest();
    fillFolder(server.path('reports'), 2000);
    const page = await openFiles(server);

    await tap(page, 'Go to');
    await fill(page, { Path: '~/reports/report-1500.log' });
    await tap(page, 'Go');

    await expect.poll(() => isOnScreen(button(page, 'More for report-1500.log'))).toBe(true);
  });

  it('comes back up to where the list was left', async () => {
    const server = await openSshForTest();
    for (let number = 1; number <= 60; number++) {
      await server.writeFile(`site-${number}/index.html`, '');
    }
    const page = await openFiles(server);
    await button(page, 'More for site-1').hover();
    await page.mouse.wheel(0, 2300);

    await tap(page, /^site-40/);
    await button(page, 'More for index.html').waitFor();
    await tap(page, 'Up');

    await expect.poll(() => isOnScreen(button(page, 'More for site-40'))).toBe(true);
  });
});
