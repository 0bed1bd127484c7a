import { expect, it } from 'vitest';
import { describeOnEachServer } from '../../../../test/files/browsing';

describeOnEachServer('creating', (start) => {
  it('shows a new folder in the list', async () => {
    const { browser, here, show, rows } = await start();
    await show();

    await browser.actions.createFolder(here.home, 'releases ');

    await expect.poll(rows).toMatchObject([{ name: 'releases', kind: 'folder' }]);
  });

  it('makes an empty file', async () => {
    const { browser, here } = await start();

    await browser.actions.createFile(here.home, 'notes.txt');

    expect(await here.readFile('notes.txt')).toBe('');
  });

  it('leaves a file alone whose name a new one asks for', async () => {
    const { browser, here } = await start();
    await here.writeFile('notes.txt', 'keep');

    const creating = browser.actions.createFile(here.home, 'notes.txt');

    await expect(creating).rejects.toMatchObject({ kind: 'name-taken' });
    expect(await here.readFile('notes.txt')).toBe('keep');
  });
});
