import { execFileSync } from 'node:child_process';
import { readlink } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { describeOnEachServer, ODD_NAMES, refusalKinds } from '../../../../test/files/browsing';
import { fillFolder } from '../../../../test/files/fill-folder';
import { ROOT } from '../../../../test/servers/home';
import { describeDeletion } from './file-words';
import { largestInside } from './inventory';

describeOnEachServer('deleting', (start) => {
  it('ranks what a counted folder holds by the size of all below it', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('var/dump', 'x'.repeat(30));
    await here.writeFile('var/log/app.log', 'x'.repeat(20));
    await here.writeFile('var/log/old/app.log', 'x'.repeat(20));
    await show();

    expect(largestInside(await browser.actions.count([row('var')])))
      .toMatchObject([{ name: 'log', kind: 'folder', size: 40 }, { name: 'dump', size: 30 }]);
  });

  it('first says how much a folder holds', async () => {
    const { browser, here, show, rows } = await start();
    await here.writeFile('app/a.txt', 'x'.repeat(1500));
    await here.writeFile('app/logs/.b', 'x'.repeat(500));
    await show();

    const inventory = await browser.actions.count(rows());

    expect(describeDeletion(rows(), inventory))
      .toBe('This folder holds 2 files (2 kB) and 1 folder. This cannot be undone.');
  });

  it('deletes a tree of every odd name, and a FIFO', async () => {
    const { browser: { actions }, here, show, rows } = await start();
    for (const name of ODD_NAMES) {
      await here.writeFile(`${name}/${name}`, '');
    }
    execFileSync('mkfifo', [here.path('queue')]);
    await show();

    const outcome = await actions.delete(await actions.count(rows()));

    expect(outcome).toEqual({ done: ODD_NAMES.length * 2 + 1, refused: [] });
    expect(await here.list()).toEqual([]);
  });

  it('deletes links, and never what they lead to', async () => {
    const { browser: { actions }, here, show, row } = await start();
    await here.writeFile('precious/data', 'keep');
    await here.symlink('precious', 'direct');
    await here.symlink('../precious', 'app/inside');
    await here.symlink('circle', 'app/circle');
    await show();

    await actions.delete(await actions.count([row('app'), row('direct')]));

    expect(await here.list()).toEqual(['precious']);
    expect(await here.readFile('precious/data')).toBe('keep');
  });

  it('does not follow a link that took a folder’s place after the count', async () => {
    const { browser: { actions }, here, show, row } = await start();
    await here.writeFile('precious/data', 'keep');
    await here.writeFile('app/cache/data', '');
    await show();
    const inventory = await actions.count([row('app')]);
    await here.remove('app/cache');
    await here.symlink('../precious', 'app/cache');

    await actions.delete(inventory);

    expect(await here.readFile('precious/data')).toBe('keep');
    expect(await readlink(here.path('app/cache'))).toBe('../precious');
  });

  it('keeps a file that appeared after the count', async () => {
    const { browser: { actions }, here, show, rows } = await start();
    await here.writeFile('uploads/old', '');
    await show();
    const inventory = await actions.count(rows());
    await here.writeFile('uploads/new', '');

    const outcome = await actions.delete(inventory);

    expect(refusalKinds(outcome)).toEqual(['not-empty']);
    expect(await here.list('uploads')).toEqual(['new']);
  });

  it('deletes what it may, and lists what it may not', async () => {
    const { browser: { actions }, here, show, rows } = await start();
    await here.writeFile('app/mine', '');
    await here.writeFile('app/theirs/file', '');
    await here.mkdir('app/theirs', { mode: 0o755, owner: ROOT });
    await show();

    const outcome = await actions.delete(await actions.count(rows()));

    expect(outcome).toMatchObject({
      done: 1,
      refused: [{ name: 'app/theirs/file', failure: { kind: 'permission-denied' } }],
    });
  });

  it('leaves the rest when it is stopped', async () => {
    const { workbench: { store }, browser: { actions }, here, show, rows } = await start();
    fillFolder(here.home, 400);
    await show();
    const inventory = await actions.count(rows());
    store.sub(actions.activity, () => {
      const activity = store.get(actions.activity);
      return activity?.done > 0 && activity.stop();
    });

    const outcome = await actions.delete(inventory);

    expect(outcome.cutShortBy).toBe('user');
    expect(await here.list()).toHaveLength(400 - outcome.done);
  });
});
