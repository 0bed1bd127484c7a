import { randomBytes, randomUUID } from 'node:crypto';
import { createBackup } from '@shellhaul/model/backup';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { stamp } from '../../../test/api/client';
import { MemoryServer } from '../../../test/api/memory-server';
import { commandData } from '../../../test/samples';
import { subscribe } from '../../../test/sync/sign-in';
import { ApiClient } from './api-client';
import { BackupUpload } from './backup-upload';

const BYTES_PER_SECOND = 8000;

let api;
let link;
let workspaceId;

/** The clock moves by the time that each body takes. The link stalls once `goodForMs` are over. */
beforeEach(async () => {
  const server = new MemoryServer();
  const { token, account } = await server.addPhone(await subscribe(server));
  workspaceId = account.personalWorkspaceId;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  link = { goodForMs: Infinity, durationsMs: [] };

  function adapter(config) {
    const durationMs = new Blob([config.data ?? '']).size / BYTES_PER_SECOND * 1000;
    link.durationsMs.push(durationMs);
    link.goodForMs -= durationMs;
    vi.advanceTimersByTime(link.goodForMs < 0 ? 15_000 : durationMs);
    return config.signal.aborted ? Promise.reject(new Error('Aborted')) : server.adapter(config);
  }
  api = new ApiClient({ serverUrl: '', adapter, readToken: async () => token });
});

/** Each is 8 KB of text that hardly compresses. */
function commands(count) {
  return Array.from({ length: count }, () => {
    const data = commandData({ body: randomBytes(6000).toString('base64') });
    return { type: 'savedCommand', id: randomUUID(), workspaceId, updatedAt: stamp(0), data };
  });
}

describe('a backup of 3 MB at 8 KB a second', () => {
  let document;
  let upload;
  beforeEach(() => {
    document = createBackup(commands(375), stamp(0));
    upload = new BackupUpload(document, 'manual');
  });

  it('arrives whole, with no request that takes 15 seconds', async () => {
    const { id } = await upload.send(api);

    expect(await api.readBackup(id)).toEqual(document);
    expect(Math.max(...link.durationsMs)).toBeLessThan(15_000);
  });

  it('fails when the link has stalled for 15 seconds', async () => {
    link.goodForMs = 60_000;

    await expect(upload.send(api)).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('sends only the stalled part twice when it is retried', async () => {
    await new BackupUpload(document, 'daily').send(api);
    const partCount = link.durationsMs.splice(0).length;
    link.goodForMs = 60_000;
    await expect(upload.send(api)).rejects.toThrow();
    link.goodForMs = Infinity;

    expect(await upload.send(api)).toMatchObject({ counts: { savedCommand: 375 } });
    expect(link.durationsMs).toHaveLength(partCount + 1);
  });
});

it('a full batch of a first sync arrives at 8 KB a second', async () => {
  expect(await api.push(commands(32), '')).toMatchObject({ rejected: [] });
});
