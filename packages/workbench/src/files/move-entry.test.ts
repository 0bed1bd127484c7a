import { expect, it } from 'vitest';
import { describeOnEachServer, ODD_NAMES, refusalKinds } from '../../../../test/files/browsing';

describeOnEachServer('renaming', (start) => {
  it('renames from every odd name', async () => {
    const { browser, here, show, rows } = await start();
    await Promise.all(ODD_NAMES.map(name => here.writeFile(name, name)));
    await show();

    for (const [index, entry] of rows().entries()) {
      await browser.actions.rename(entry, `-${index} "🚀"`);
      expect(await here.readFile(`-${index} "🚀"`)).toBe(entry.name);
    }
  });

  it('replaces no file, empty folder or dangling link', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('my-file', 'mine');
    await here.mkdir('my-folder');
    await here.writeFile('file', 'theirs');
    await here.mkdir('folder');
    await here.symlink('missing', 'link');
    await show();

    for (const from of ['my-file', 'my-folder']) {
      for (const to of ['file', 'folder', 'link']) {
        await expect(browser.actions.rename(row(from), to)).rejects.toThrow('already exists');
      }
    }

    expect(await here.list()).toEqual(['file', 'folder', 'link', 'my-file', 'my-folder']);
  });

  it('names a file that vanished first', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('brief.txt', '');
    await show();
    await here.remove('brief.txt');

    const renaming = browser.actions.rename(row('brief.txt'), 'other.txt');

    await expect(renaming).rejects.toThrow('brief.txt does not exist');
  });
});

describeOnEachServer('moving', (start) => {
  async function startWithTakenName() {
    const browsing = await start();
    const { browser, here, show, row } = browsing;
    await here.writeFile('app.log', 'new');
    await here.writeFile('old/app.log', 'old');
    await show();
    const taken = await browser.actions.findTaken([row('app.log')], here.path('old'));
    return { ...browsing, taken };
  }

  it('moves a selection of every odd name', async () => {
    const { browser, here, show, rows } = await start();
    await Promise.all(ODD_NAMES.map(name => here.writeFile(name, '')));
    await show();
    await here.mkdir('there');

    const outcome = await browser.actions.move(rows(), here.path('there'));

    expect(outcome).toEqual({ done: ODD_NAMES.length, refused: [] });
    expect(await here.list('there')).toEqual(ODD_NAMES.toSorted());
  });

  it('replaces nothing unasked', async () => {
    const { browser, here, taken } = await startWithTakenName();

    const outcome = await browser.actions.move(taken, here.path('old'));

    expect(refusalKinds(outcome)).toEqual(['name-taken']);
    expect(await here.readFile('old/app.log')).toBe('old');
  });

  it('keeps both when asked to', async () => {
    const { browser, here, taken } = await startWithTakenName();

    await browser.actions.move(taken, here.path('old'), { taken, ifTaken: 'keep-both' });

    expect(await here.list('old')).toEqual(['app (2).log', 'app.log']);
  });

  it('overwrites only the names that the user was asked about', async () => {
    const { browser, here, show, row, taken } = await startWithTakenName();
    await here.writeFile('late.log', 'new');
    await here.writeFile('old/late.log', 'old');
    await show();

    const entries = [row('app.log'), row('late.log')];
    await browser.actions.move(entries, here.path('old'), { taken, ifTaken: 'overwrite' });

    expect(await here.readFile('old/app.log')).toBe('new');
    expect(await here.readFile('old/late.log')).toBe('old');
  });

  it('does not overwrite a file with a link to it', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('real/site.conf', 'the only copy');
    await here.symlink('real/site.conf', 'site.conf');
    await show();

    const taken = [row('site.conf')];
    await browser.actions.move(taken, here.path('real'), { taken, ifTaken: 'overwrite' });

    expect(await here.readFile('real/site.conf')).toBe('the only copy');
  });

  it('refuses to move a folder into itself, even by way of a link', async () => {
    const { browser, here, show, row } = await start();
    await here.mkdir('app/inner');
    await here.symlink('app/inner', 'shortcut');
    await show();

    const outcome = await browser.actions.move([row('app')], here.path('shortcut'));

    expect(refusalKinds(outcome)).toEqual(['into-itself']);
  });
});
