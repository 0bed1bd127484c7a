import { atom } from 'jotai/vanilla';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { toEntry } from './entry';
import { FolderView } from './folder-view';
import { completionsOf } from './path-completion';

function entriesOf(listed) {
  const defaults = { kind: 'file', size: 0, modifiedSeconds: 0 };
  return listed.map((each, index) => {
    const fields = typeof each === 'string' ? { name: each } : each;
    return toEntry('/srv', { ...defaults, ...fields }, index);
  });
}

async function viewOf(listed, preferences = {}) {
  const { workbench } = await launchOnNewDevice();
  await workbench.library.setPreferences(preferences);
  const entries = entriesOf(listed);
  const view = new FolderView(workbench, atom({ status: 'ready', folder: '/srv', entries }));
  const namesIn = rows => workbench.store.get(rows).map(row => row.name);
  return { view, entries, namesIn };
}

describe('the order of rows', () => {
  it('is natural, with folders first', async () => {
    const folder = { name: 'zones', kind: 'folder' };
    const { view, namesIn } = await viewOf(['log.10', 'Makefile', 'log.2', folder, 'École']);

    expect(namesIn(view.rows)).toEqual(['zones', 'École', 'log.2', 'log.10', 'Makefile']);
  });

  it('can put the largest first, with ties by name', async () => {
    const { view, namesIn } = await viewOf(
      [{ name: 'b', size: 1 }, { name: 'c', size: 9 }, { name: 'a', size: 1 }],
      { fileSort: 'size', fileSortDescending: true },
    );

    expect(namesIn(view.rows)).toEqual(['c', 'a', 'b']);
  });

  it('can put the oldest first', async () => {
    const { view, namesIn } = await viewOf(
      [{ name: 'a', modifiedSeconds: 20 }, { name: 'b', modifiedSeconds: 10 }],
      { fileSort: 'time' },
    );

    expect(namesIn(view.rows)).toEqual(['b', 'a']);
  });
});

describe('hidden files', () => {
  it.each([[false, ['app']], [true, ['.env', 'app']]])('when shown is %s', async (shown, names) => {
    const { view, namesIn } = await viewOf(['app', '.env'], { showHiddenFiles: shown });

    expect(namesIn(view.rows)).toEqual(names);
  });
});

describe('the filter', () => {
  it.each([
    ['LOG err', ['error.log']],
    ['*.log', ['access.log', 'error.log']],
    ['a*.log*', ['access.log', 'access.log.1']],
    ['log*log', []],
    ['[1]', ['copy[1]']],
    ['env', ['.env']],
  ])('narrows the rows to %j', async (filter, names) => {
    const all = ['access.log', 'access.log.1', 'error.log', 'log', 'copy[1]', '.env'];
    const { view, namesIn } = await viewOf(all);

    view.setFilter(filter);

    expect(namesIn(view.rows)).toEqual(names);
  });
});

describe('the selection', () => {
  it('outlasts a change of filter', async () => {
    const { view, entries, namesIn } = await viewOf(['one', 'two']);
    view.toggle(entries[0]);

    view.setFilter('two');
    view.toggle(entries[1]);

    expect(namesIn(view.selection)).toEqual(['one', 'two']);
  });

  it('leaves out a name that cannot be addressed', async () => {
    const { view, entries, namesIn } = await viewOf(['caf\uFFFD', '../up', 'plain']);

    view.select(entries);

    expect(namesIn(view.selection)).toEqual(['plain']);
  });
});

describe('completing a typed path', () => {
  it.each([
    ['/var/l', ['/var/log/', '/var/Lock']],
    ['~/', ['~/log/', '~/Lock']],
    ['.', ['.cache']],
  ])('completes %j', (typed, texts) => {
    const entries = entriesOf(['Lock', { name: 'log', kind: 'folder' }, '.cache']);

    expect(completionsOf(typed, entries).map(({ text }) => text)).toEqual(texts);
  });
});
