import { Failure } from '@shellhaul/model/failure';
import { createStore } from 'jotai/vanilla';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MemoryServer } from '../../../test/api/memory-server';
import { LAPSED, SUBSCRIBED } from '../../../test/api/test-server';
import { addHosts, editHost, hostLabels } from '../../../test/sync/hosts';
import { ApiClient } from './api-client';
import { SyncEngine } from './engine';
import { memoryStore } from './memory-store';
import { discardRefused, retryRefused } from './refused-edits';
import { Replica } from './replica';

const EMAIL = 'ada@shellhaul.test';

/** The engine over memory, as the web editor runs it. */
async function openEditor(server) {
  const { token } = await server.addPhone(EMAIL);
  const endpoint = { serverUrl: '', adapter: server.adapter, readToken: async () => token };
  const api = new ApiClient(endpoint);
  const atoms = createStore();
  const library = new Replica(memoryStore, atoms);
  const engine = new SyncEngine(library, api);
  onTestFinished(() => engine.stop());
  return { api, atoms, library, engine };
}

async function twoEditors() {
  const server = new MemoryServer();
  await server.grant(EMAIL, SUBSCRIBED);
  return { server, first: await openEditor(server), second: await openEditor(server) };
}

function refuseNextPush({ api }) {
  vi.spyOn(api, 'push').mockImplementationOnce(async ([{ workspaceId, id }], cursor) => ({
    rejected: [{ workspaceId, id, code: 'forbidden', reason: 'Only admins may' }],
    conflicts: [],
    cursor,
    serverTime: new Date().toISOString(),
  }));
}

function withFakeTimers() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
}

describe('a started engine', () => {
  it('carries each edit to another as it is made', async () => {
    const { first, second } = await twoEditors();
    first.engine.start();
    second.engine.start();
    const [id] = await addHosts(first, 1);
    await expect.poll(() => hostLabels(second)).toEqual(['host-1']);

    await editHost(second, id, { label: 'renamed' });

    await expect.poll(() => hostLabels(first), { timeout: 5000 }).toEqual(['renamed']);
  });

  it('tries again by itself after a failure', async () => {
    const { first } = await twoEditors();
    await addHosts(first, 1);
    vi.spyOn(first.api, 'push').mockRejectedValueOnce(new Failure('unreachable', 'No route.'));

    first.engine.start();

    await expect.poll(() => first.atoms.get(first.library.waiting)).toEqual([]);
  });

  it('waits longer between tries while the server stays away', async () => {
    const { first } = await twoEditors();
    const pull = vi.spyOn(first.api, 'pull').mockRejectedValue(new Failure('unreachable', 'Gone.'));
    withFakeTimers();

    first.engine.start();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(pull.mock.calls.length).toBeGreaterThanOrEqual(7);
    expect(pull.mock.calls.length).toBeLessThanOrEqual(10);
  });

  it('does not ask in a loop when a long poll comes back at once', async () => {
    const { first } = await twoEditors();
    const emptyPage = await first.api.pull('', false);
    const pull = vi.spyOn(first.api, 'pull').mockResolvedValue(emptyPage);
    withFakeTimers();

    first.engine.start();
    await vi.advanceTimersByTimeAsync(10_000);

    expect(pull.mock.calls.length).toBeLessThanOrEqual(12);
  });

  it('stops when the subscription has ended', async () => {
    const { server, first } = await twoEditors();
    await server.grant(EMAIL, LAPSED);

    first.engine.start();

    await expect.poll(() => first.atoms.get(first.engine.state))
      .toMatchObject({ kind: 'refused', failure: { kind: 'subscription-required' } });
  });
});

describe('an upload', () => {
  it('gets through a link that is too slow for a full batch', async () => {
    const { first, second } = await twoEditors();
    await addHosts(first, 300);
    const push = first.api.push.bind(first.api);
    vi.spyOn(first.api, 'push').mockImplementation((records, cursor) => records.length > 200
      ? Promise.reject(new Failure('timeout', 'Too slow.'))
      : push(records, cursor));
    await expect(first.engine.syncNow()).rejects.toThrow('Too slow.');

    await first.engine.syncNow();
    await second.engine.syncNow();

    expect(hostLabels(second)).toHaveLength(300);
  });

  it('is not downloaded again', async () => {
    const { first } = await twoEditors();
    await addHosts(first, 3);

    await first.engine.syncNow();

    const { cursor } = first.atoms.get(first.library.checkpoint);
    expect(await first.api.pull(cursor, false)).toMatchObject({ records: [] });
  });
});

describe('an edit that the server refuses', () => {
  async function refusedEdit() {
    const { first, second } = await twoEditors();
    const [id] = await addHosts(first, 1);
    await first.engine.syncNow();
    await editHost(first, id, { label: 'refused' });
    refuseNextPush(first);
    await first.engine.syncNow();
    return { first, second, record: first.library.get('host', id) };
  }

  it('is set aside with the reason, and not sent again', async () => {
    const { first, record } = await refusedEdit();

    await first.engine.syncNow();

    expect(first.atoms.get(first.library.refused)).toEqual([{ record, reason: 'Only admins may' }]);
  });

  it('is sent again when the user retries it', async () => {
    const { first, second, record } = await refusedEdit();

    await retryRefused(first.library, [record]);
    await first.engine.syncNow();
    await second.engine.syncNow();

    expect(hostLabels(second)).toEqual(['refused']);
  });

  it('gives way to the server’s value when the user discards it', async () => {
    const { first, record } = await refusedEdit();

    await discardRefused(first.library, record);
    await first.engine.syncNow();

    expect(hostLabels(first)).toEqual(['host-1']);
  });
});
