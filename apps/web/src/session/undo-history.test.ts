import { deletionOf } from '@shellhaul/sync/host-edits';
import { memoryStore } from '@shellhaul/sync/memory-store';
import { Replica } from '@shellhaul/sync/replica';
import { createStore } from 'jotai';
import { beforeEach, expect, it } from 'vitest';
import { hostData } from '../../../../test/samples';
import { UndoHistory } from './undo-history';

let replica;
let history;
let host;
beforeEach(async () => {
  replica = new Replica(memoryStore, createStore());
  history = new UndoHistory(replica);
  host = replica.get('host', await replica.save('host', hostData()));
});

it('takes back one step after another', async () => {
  await history.write([{ ...host, data: hostData({ tags: ['web'] }) }]);
  await history.write([deletionOf(host)]);

  await history.undo(history.latest);
  await history.undo(history.latest);

  expect(replica.get('host', host.id).data).toEqual(host.data);
});

it('leaves a record alone that another device has changed since', async () => {
  const step = await history.write([{ ...host, data: hostData({ tags: ['web'] }) }]);
  await replica.save('host', hostData({ tags: ['web'], port: 2222 }), host);

  expect(await history.undo(step)).toBe(1);
  expect(replica.get('host', host.id).data.port).toBe(2222);
});
