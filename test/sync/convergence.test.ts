import process from 'node:process';
import { DAY_MS } from '@shellhaul/model/access';
import { createBackup } from '@shellhaul/model/backup';
import { ApiClient } from '@shellhaul/sync/api-client';
import { applyRestore, previewRestore } from '@shellhaul/workbench/cloud/restore-preview';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startRealServer } from '../api/real-server';
import { hostData } from '../samples';
import { deleteHost } from './hosts';
import { subscribe } from './sign-in';
import { UnreliableDevice } from './unreliable-device';
import { snapshotWorkspace } from './workspace-snapshot';

// `SYNC_SEEDS=1000` runs it at length.
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 8) }, (_, index) => index + 1);
const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const HOST_IDS = Array.from({ length: 3 }, () => crypto.randomUUID());

const device = fc.nat(DEVICE_COUNT - 1);
const id = fc.constantFrom(...HOST_IDS);

function step(weight, kind, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), device, ...fields }) };
}

const plainStep = fc.oneof(
  step(24, 'edit', { id }),
  step(10, 'add'),
  step(8, 'delete', { id }),
  step(16, 'sync'),
  step(3, 'backUp'),
  step(3, 'restore', { removeOthers: fc.boolean() }),
  step(5, 'restart'),
  step(8, 'setClock', { errorMs: fc.constantFrom(0, 2000, 45_000, 365 * DAY_MS, -365 * DAY_MS) }),
  step(2, 'snapshotOrRollBack'),
);

const troubledSync = step(1, 'sync', {
  lose: fc.constantFrom(undefined, 'pull-answer', 'push', 'push-answer', 'push-answer'),
  editsWhatItSends: fc.boolean(),
  meanwhile: fc.array(fc.oneof(plainStep, step(1, 'editWaiting')), { maxLength: 3 }),
});

const anyStep = fc.noBias(fc.oneof({ weight: 3, arbitrary: plainStep }, troubledSync));

let server;
beforeAll(async () => server = await startRealServer());
afterAll(() => server.stop());

/** One account's devices, and every label that was typed on any of them. */
class Story {
  devices = [];
  typed = [];
  syncing = new Set();

  async addDevice(email) {
    const { token, account } = await server.addPhone(email);
    this.workspaceId = account.personalWorkspaceId;
    const api = new ApiClient({ serverUrl: server.url, readToken: async () => token });
    const added = await UnreliableDevice.open(api);
    onTestFinished(() => added.close());
    this.devices.push(added);
  }

  async play(steps) {
    for (const each of steps) {
      await this[each.kind](this.devices[each.device], each);
    }
  }

  async edit({ library }, { id }) {
    const label = `edit-${this.typed.length}`;
    this.typed.push(label);
    await library.save('host', hostData({ label }), { id });
  }

  add(device) {
    return this.edit(device, { id: crypto.randomUUID() });
  }

  async editWaiting(device) {
    const newest = [...device.library.queued()].at(-1);
    if (newest) {
      await this.edit(device, newest.record);
    }
  }

  delete(device, { id }) {
    return deleteHost(device, id);
  }

  async sync(device, { lose, editsWhatItSends, meanwhile = [] }) {
    if (this.syncing.has(device)) {
      return;
    }
    const interlude = async () => {
      await this.play(meanwhile);
      if (editsWhatItSends) {
        await this.editWaiting(device);
      }
    };
    this.syncing.add(device);
    await device.sync({ lose, meanwhile: interlude });
    this.syncing.delete(device);

    // Checked at once, since a later step would often send it after all, and so hide the fault.
    expect(await device.forgottenEdits()).toEqual([]);
  }

  backUp({ library }) {
    this.backup = createBackup(library.personalRecords(), new Date().toISOString());
  }

  async restore({ library }, { removeOthers }) {
    if (this.backup) {
      await applyRestore(library, previewRestore(library, this.backup), { removeOthers });
    }
  }

  async restart(device) {
    if (!this.syncing.has(device)) {
      await device.restart();
    }
  }

  setClock(device, { errorMs }) {
    device.clockErrorMs = errorMs;
  }

  async snapshotOrRollBack() {
    if (this.rollBack) {
      await this.rollBack();
      this.rollBack = undefined;
    } else {
      this.rollBack = await snapshotWorkspace(server.backDoor, this.workspaceId);
    }
  }
}

it.each(SEEDS)('ends alike on every device, with every edit reachable (seed %i)', async (seed) => {
  const email = await subscribe(server);
  const story = new Story();
  // One more than the story uses: it joins at the end, and so shows what the server holds.
  for (let count = 0; count <= DEVICE_COUNT; count++) {
    await story.addDevice(email);
  }

  await story.play(fc.sample(anyStep, { seed, numRuns: STEP_COUNT }));
  for (const each of [...story.devices, ...story.devices]) {
    await each.sync();
  }

  const stored = await Promise.all(story.devices.map(each => each.storedRecords()));
  const reachable = (await Promise.all(story.devices.map(each => each.reachableNames()))).flat();
  expect(stored).toEqual(story.devices.map(() => stored.at(-1)));
  expect(story.devices.flatMap(({ library }) => [...library.queued()])).toEqual([]);
  expect(story.typed.filter(label => !reachable.includes(label))).toEqual([]);
});
