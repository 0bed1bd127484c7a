import { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import { truncate, utimes } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { describeOnEachServer, ODD_NAMES } from '../../../../test/files/browsing';
import { fillFolder } from '../../../../test/files/fill-folder';
import { ROOT } from '../../../../test/servers/home';
import { ownerNames } from './entry';
import { warningOf } from './file-words';

describeOnEachServer('listing a folder', (start) => {
  it('gives each row its size, time, mode and owner', async () => {
    const { server, here, show, row } = await start();
    await here.writeFile('deploy.sh', '12345', { mode: 0o750 });
    await utimes(here.path('deploy.sh'), 1_700_000_000, 1_700_000_000);

    await show();

    const entry = row('deploy.sh');
    expect(entry).toMatchObject({ size: 5, modifiedSeconds: 1_700_000_000, mode: 0o750 });
    expect(ownerNames(entry).owner).toBe(server.username);
  });

  it('opens a folder of every odd name', async () => {
    const { browser, here, show, row, names } = await start();
    for (const name of ODD_NAMES) {
      await here.writeFile(`${name}/${name}`, '');
    }

    for (const name of ODD_NAMES) {
      await show();
      await browser.open((await browser.openingFor(row(name))).path);
      expect(names()).toEqual([name]);
    }
  });

  it('shows the first rows of a large folder before the rest arrive', async () => {
    const { workbench, browser, here, show, names } = await start();
    const all = fillFolder(here.home, 1200);
    const counts = [];
    workbench.store.sub(browser.view.rows, () => counts.push(names().length));

    await show();

    expect(counts.find(count => count > 0)).toBeLessThan(300);
    expect(names()).toEqual(all);
  });

  it('opens a link to a folder, and sorts it with the folders', async () => {
    const { browser, here, show, row, names } = await start();
    await here.mkdir('releases');
    await here.writeFile('app.log', '');
    await here.symlink('releases', 'current');

    await show();

    expect(names()).toEqual(['current', 'releases', 'app.log']);
    expect(row('current').link.target).toBe('releases');
    expect(await browser.openingFor(row('current'))).toMatchObject({ as: 'folder' });
  });

  it('marks each link that leads nowhere, with why', async () => {
    const { here, show, rows } = await start();
    await here.mkdir('.locked', { mode: 0o700, owner: ROOT });
    await here.symlink('missing', 'dangling');
    await here.symlink('dangling', 'dangling-chain');
    await here.symlink('ping', 'pong');
    await here.symlink(here.path('pong'), 'ping');
    await here.symlink('self/below', 'self');
    await here.symlink('.locked/secret', 'shut-out');

    await show();

    expect(Object.fromEntries(rows().map(row => [row.name, warningOf(row)]))).toEqual({
      'dangling': 'Dangling link',
      'dangling-chain': 'Dangling link',
      'ping': 'Circular link',
      'pong': 'Circular link',
      'self': 'Circular link',
      'shut-out': 'Target cannot be read',
    });
  });

  it('says why a dangling link does not open', async () => {
    const { browser, here, show, row } = await start();
    await here.symlink('/no/such/place', 'old');
    await show();

    await expect(browser.openingFor(row('old'))).rejects.toThrow('/no/such/place, which does not');
  });

  it('reveals what a link leads to', async () => {
    const { workbench, browser, here, show, row } = await start();
    await here.writeFile('available/site.conf', '');
    await here.symlink('available/site.conf', 'enabled.conf');
    await show();

    await browser.revealTarget(row('enabled.conf'));

    expect(browser.folder).toBe(here.path('available'));
    expect(workbench.store.get(browser.view.marked)).toBe('site.conf');
  });

  it('refuses to open a FIFO', async () => {
    const { browser, here, show, row } = await start();
    execFileSync('mkfifo', [here.path('queue.png')]);
    await show();

    await expect(browser.openingFor(row('queue.png'))).rejects.toThrow('is a named pipe');
  });

  it('names a folder that may not be read', async () => {
    const { browser, here } = await start();
    await here.mkdir('private', { mode: 0o700, owner: ROOT });

    await browser.open(here.path('private'));

    expect(browser.listing.get().error.message).toMatch(/^Permission denied.*\/private\.$/);
  });

  it('drops the rows of a folder that has vanished', async () => {
    const { browser, here, show } = await start();
    await here.writeFile('app.log', '');
    await show();
    await here.remove('.');

    await browser.refresh();

    expect(browser.listing.get()).toMatchObject({ entries: [], error: { kind: 'not-found' } });
  });

  it('tells the free space', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('app.log', '');
    await show();

    const disk = await browser.diskSpaceAt(row('app.log'));

    expect(disk.availableBytes).toBeGreaterThan(0);
    expect(disk.totalBytes).toBeGreaterThanOrEqual(disk.availableBytes);
  });
});

describeOnEachServer('previewing pictures', (start) => {
  it('steps from one picture to the next, past other files', async () => {
    const { workbench, browser, here, show, row, rows } = await start();
    await here.writeFile('a.png', 'first');
    await here.writeFile('b.txt', '');
    await here.writeFile('c.JPG', 'second');
    await show();

    await browser.gallery.open(row('a.png'), rows());
    await browser.gallery.show(1);

    expect(workbench.store.get(browser.gallery.shown)).toMatchObject({
      count: 2,
      uri: `data:image/jpeg;base64,${Buffer.from('second').toString('base64')}`,
    });
  });

  it('refuses a picture that is too large to hold', async () => {
    const { workbench, browser, here, show, row, rows } = await start();
    await here.writeFile('scan.png', '');
    await truncate(here.path('scan.png'), 2e9);
    await show();

    await browser.gallery.open(row('scan.png'), rows());

    expect(workbench.store.get(browser.gallery.shown).error.kind).toBe('too-large');
  });
});

describeOnEachServer('searching by name', (start) => {
  it('finds names at any depth, the nearest first', async () => {
    const { workbench, browser, here } = await start();
    await here.writeFile('a/b/.hidden/Error.log', '');
    await here.writeFile('a/notes.txt', '');
    await here.writeFile('app.log', '');

    await browser.search.start(here.home, '*.log');

    const { matches } = workbench.store.get(browser.search.state);
    expect(matches.map(match => match.relativePath)).toEqual(['app.log', 'a/b/.hidden/Error.log']);
  });

  it('does not follow a link back up the tree', async () => {
    const { workbench, browser, here } = await start();
    await here.writeFile('a/needle', '');
    await here.symlink('..', 'a/up');

    await browser.search.start(here.home, 'needle');

    expect(workbench.store.get(browser.search.state).matches).toHaveLength(1);
  });

  it('goes on past a folder that may not be read, and counts it', async () => {
    const { workbench, browser, here } = await start();
    await here.mkdir('private', { mode: 0o700, owner: ROOT });
    await here.writeFile('public/needle', '');

    await browser.search.start(here.home, 'needle');

    const search = workbench.store.get(browser.search.state);
    expect(search).toMatchObject({ status: 'done', skipped: 1, matches: [{ name: 'needle' }] });
  });

  it('keeps what it has found when it is stopped', async () => {
    const { workbench: { store }, browser: { search }, here } = await start();
    await here.writeFile('needle-1', '');
    await here.writeFile('a/b/c/needle-2', '');
    store.sub(search.state, () => store.get(search.state).matches.length > 0 && search.stop());

    await search.start(here.home, 'needle');

    const stopped = { status: 'stopped', matches: [{ name: 'needle-1' }] };
    expect(store.get(search.state)).toMatchObject(stopped);
  });
});
