import { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import { readlink, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { describeOnEachServer, ODD_NAMES } from '../../../../test/files/browsing';
import { fillFolder } from '../../../../test/files/fill-folder';
import { ROOT } from '../../../../test/servers/home';
import { describeDeletion, warningOf } from './file-words';
import { largestInside } from './inventory';
import { commonBits, toggleBit } from './mode';

function writeLatin1Name(folder, name) {
  return writeFile(Buffer.concat([Buffer.from(`${folder}/`), Buffer.from(name, 'latin1')]), '');
}

const kindsOf = outcome => outcome.refused.map(({ failure }) => failure.kind);

describeOnEachServer('acting on files', (start) => {
  it('ranks what a counted folder holds by the size of all below it', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('var/dump', 'x'.repeat(30));
    await here.writeFile('var/log/app.log', 'x'.repeat(20));
    await here.writeFile('var/log/old/app.log', 'x'.repeat(20));
    await show();

    expect(largestInside(await browser.actions.count([row('var')])))
      .toMatchObject([{ name: 'log', kind: 'folder', size: 40 }, { name: 'dump', size: 30 }]);
  });

  describe('creating', () => {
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

  describe('renaming', () => {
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

  describe('moving', () => {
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

      expect(kindsOf(outcome)).toEqual(['name-taken']);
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

      expect(kindsOf(outcome)).toEqual(['into-itself']);
    });
  });

  describe('changing permissions', () => {
    it('changes only the chosen bit of files whose modes differ', async () => {
      const { browser, here, show, rows } = await start();
      await here.writeFile('notes.txt', '', { mode: 0o644 });
      await here.writeFile('deploy.sh', '', { mode: 0o755 });
      await show();

      await browser.actions.changeMode(rows(), toggleBit(commonBits([0o644, 0o755]), 0o020));

      expect(await here.modeOf('notes.txt')).toBe(0o664);
      expect(await here.modeOf('deploy.sh')).toBe(0o775);
    });

    it('does not reach through a link', async () => {
      const { browser, here, show, row } = await start();
      await here.writeFile('secret', '', { mode: 0o600 });
      await here.symlink('secret', 'link');
      await show();

      await browser.actions.changeMode([row('link')], commonBits([0o777]));

      expect(await here.modeOf('secret')).toBe(0o600);
    });

    it('says that only the owner may', async () => {
      const { browser, here, show, rows } = await start();
      await here.writeFile('theirs', '', { owner: ROOT });
      await show();

      const { refused } = await browser.actions.changeMode(rows(), commonBits([0o777]));

      expect(refused[0].failure.message).toContain('only the owner');
    });
  });

  describe('deleting', () => {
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

      expect(kindsOf(outcome)).toEqual(['not-empty']);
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

  describe('a name that is not UTF-8', () => {
    it('is listed and marked, apart from others like it', async () => {
      const { here, show, rows } = await start();
      await writeLatin1Name(here.home, 'café');
      await writeLatin1Name(here.home, 'cafè');

      await show();

      expect(rows().map(warningOf)).toEqual(['Name is not UTF-8', 'Name is not UTF-8']);
      expect(rows()[0].id).not.toBe(rows()[1].id);
    });

    it('never leads an action to its look-alike', async () => {
      const { browser, here, show, rows } = await start();
      await writeLatin1Name(here.home, 'café');
      await show();
      const [entry] = rows();
      await here.writeFile('caf\uFFFD', 'look-alike', { mode: 0o600 });
      await here.mkdir('there');
      const { actions } = browser;

      await expect(browser.openingFor(entry)).rejects.toThrow('is not UTF-8');
      await expect(actions.rename(entry, 'other')).rejects.toThrow('is not UTF-8');
      await expect(actions.count([entry])).rejects.toThrow('is not UTF-8');
      expect(kindsOf(await actions.move([entry], here.path('there')))).toEqual(['name-not-utf8']);
      await actions.changeMode([entry], commonBits([0o777]));

      expect(await here.modeOf('caf\uFFFD')).toBe(0o600);
    });

    it('keeps the folder that holds it from being deleted, and says why', async () => {
      const { browser: { actions }, here, show, rows } = await start();
      await here.mkdir('app');
      await writeLatin1Name(here.path('app'), 'café');
      await show();

      const outcome = await actions.delete(await actions.count(rows()));

      expect(kindsOf(outcome)).toEqual(['name-not-utf8']);
    });
  });
});
