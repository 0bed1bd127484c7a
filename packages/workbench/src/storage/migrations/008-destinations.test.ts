import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { deviceAtVersion } from '../../../../../test/device/older-database';
import { openText } from '../../../../../test/editor';
import { runRequest } from '../../../../../test/runner';
import { hostData } from '../../../../../test/samples';
import { findRoute } from '../../connections/route';
import { openLocalValue } from '../local-value';
import { Sealer } from '../sealer';

const [jumpHostId, hostId, deletedId, circleId] = Array.from({ length: 4 }, () => randomUUID());
const HOSTS = {
  [jumpHostId]: hostData({ hostname: 'FE80::1', username: 'zoë "z"\\' }),
  [hostId]: hostData({ hostname: 'DB.test', jumpHostId }),
  [circleId]: hostData({ jumpHostId: circleId }),
};
const EDITS = JSON.stringify({
  content: { text: 'new', format: { encoding: 'utf-8', hasBom: false, lineEnds: 'lf' } },
  base: { digest: 'digest', mode: 0o644, isGenerated: false },
  unanswered: [],
  needsSudo: false,
});

async function updatedPhone() {
  const device = await deviceAtVersion(7, async (database, { secureStore }) => {
    const sealer = new Sealer(secureStore);
    const seal = text => sealer.seal(new TextEncoder().encode(text));
    const insert = (table, ...values) =>
      database.run(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`, values);

    for (const [id, data] of Object.entries(HOSTS)) {
      const stamp = new Date().toISOString();
      await insert('records', 'personal', id, 'host', stamp, null, JSON.stringify(data));
    }
    await insert('keys', 'key', 'Work', 'ed25519', 'SHA256:a', 'ssh-ed25519 AAAA', 'key.a', 0, 1);
    for (const id of [hostId, deletedId]) {
      await insert('editor_drafts', id, '/app.conf', 1, await seal(EDITS), await seal('old'));
      await insert('editor_last_saves', id, '/app.conf', 1, await seal('digest'), await seal('a'));
      await insert('key_installs', 'key', id);
    }
    const route = JSON.stringify([['zoë "z"\\', '[fe80::1]:1'], ['deploy', 'db.test:1']]);
    await insert('credentials', hostId, route, 'password.a');
    await secureStore.set('password.a', 'hunter2', 'when-unlocked');
    await insert('local_values', 'run-hosts', JSON.stringify([hostId, deletedId]));
    await insert('local_values', 'upload-leftovers', JSON.stringify([{ hostId, path: '/a.part' }]));
  });
  const workbench = await device.launch();
  return { ...workbench, route: findRoute(workbench.library, hostId) };
}

describe('what version 7 stored by host', () => {
  it('opens a draft as meant for its host, with its earlier version', async () => {
    const phone = await updatedPhone();

    const document = await openText(phone, hostId, '/app.conf');

    expect(document.get()).toMatchObject(
      { content: { text: 'new' }, file: { route: phone.route.id }, canUndoSave: true },
    );
  });

  it('opens the draft of a deleted host', async () => {
    const document = await openText(await updatedPhone(), deletedId, '/app.conf');

    expect(document.get().content.text).toBe('new');
  });

  it('keeps every install of a key', async () => {
    const { keys, route } = await updatedPhone();

    expect(new Set(keys.get('key').installs))
      .toEqual(new Set([{ hostId, route: route.id }, { hostId: deletedId }]));
  });

  it('keeps a password', async () => {
    const { connections, route } = await updatedPhone();

    expect(await connections.passwords.read(route)).toBe('hunter2');
  });

  it('does not tell of a first run again', async () => {
    const { runner } = await updatedPhone();

    expect(runner.notesBefore(runRequest([hostId], 'uptime'))).toEqual([]);
  });

  it('still knows what an upload left on the host', async () => {
    const phone = await updatedPhone();

    const leftovers = await openLocalValue(phone, 'upload-leftovers', z.unknown(), []);

    expect(leftovers.get()).toEqual([{ hostId, route: phone.route.id, path: '/a.part' }]);
  });
});
