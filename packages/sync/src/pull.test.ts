import { createStore } from 'jotai/vanilla';
import { describe, expect, it } from 'vitest';
import { launchOnNewDevice } from '../../../test/device/launch';
import { commandData } from '../../../test/samples';
import { memoryStore } from './memory-store';
import { applyPage } from './pull';
import { Replica } from './replica';

const OWN = { id: crypto.randomUUID(), name: 'Personal', kind: 'personal', role: 'owner' };
const TEAM = { id: crypto.randomUUID(), name: 'Operations', kind: 'pro', role: 'admin' };
const ID = crypto.randomUUID();

function command(workspace, title) {
  const head = { type: 'savedCommand', id: ID, workspaceId: workspace.id };
  return { ...head, updatedAt: '2020-01-01T00:00:00.000Z', data: commandData({ title }) };
}

function pull(library, workspaces, records = []) {
  const serverTime = new Date().toISOString();
  const page = { workspaces, records, cursor: 'next', more: false, serverTime };
  return library.update(draft => applyPage(draft, page));
}

function titles(library) {
  return library.atoms.get(library.all('savedCommand')).map(({ data }) => data.title);
}

async function teamMember() {
  const { device, workbench: { library } } = await launchOnNewDevice();
  await pull(library, [OWN, TEAM], [command(OWN, 'own'), command(TEAM, 'shared')]);
  return { device, library };
}

describe('several workspaces', () => {
  it('keep records with the same id apart', async () => {
    const { library } = await teamMember();

    expect(library.get('savedCommand', ID).data.title).toBe('own');
    expect(library.get('savedCommand', ID, TEAM.id).data.title).toBe('shared');
  });

  it('offer again only the one that was reset', async () => {
    const { library } = await teamMember();

    await pull(library, [OWN, { ...TEAM, reset: true }]);

    expect(library.atoms.get(library.waiting)).toEqual([command(TEAM, 'shared')]);
  });

  it('lose a team that is no longer listed, history and all', async () => {
    const { device, library } = await teamMember();
    await library.delete(command(TEAM, 'shared'));

    await pull(library, [OWN]);

    const restarted = await device.launch();
    expect(titles(restarted.library)).toEqual(['own']);
    expect(await restarted.library.recentlyDeleted()).toEqual([]);
  });

  it('keep an unsent edit to a lost team in Recently deleted', async () => {
    const { library } = await teamMember();
    await library.write([command(TEAM, 'my edit')]);

    await pull(library, [OWN]);

    expect(titles(library)).toEqual(['own']);
    expect(await library.recentlyDeleted()).toMatchObject([{ data: { title: 'my edit' } }]);
  });
});

describe('a record that an older version set aside', () => {
  it('is taken in at the next start', async () => {
    const snapshot = { ...await memoryStore.load(), unreadable: [command(TEAM, 'readable now')] };
    const library = new Replica({ ...memoryStore, load: async () => snapshot }, createStore());

    await library.load();

    expect(titles(library)).toEqual(['readable now']);
    expect(library.atoms.get(library.unreadable)).toEqual([]);
  });
});
