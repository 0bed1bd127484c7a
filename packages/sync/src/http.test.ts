import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createBackup } from '@shellhaul/model/backup';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from './api-client';

async function serve(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

async function clientOf(listener, settings = {}) {
  const serverUrl = await serve(listener);
  return new ApiClient({ serverUrl, readToken: async () => 'the-token', ...settings });
}

function answering(status, body, headers = {}) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

describe('a call to the server', () => {
  it('fails with the code and the sentence of a refusal', async () => {
    const error = { code: 'subscription-required', message: 'Renew first.' };
    const client = await clientOf(answering(403, JSON.stringify({ error })));

    const calling = client.listBackups();

    await expect(calling).rejects.toMatchObject({ kind: error.code, message: 'Renew first.' });
  });

  it('times out when an answer begins and never ends', async () => {
    const client = await clientOf((_request, response) => response.write('{'), { timeoutMs: 50 });

    await expect(client.readAccount()).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('tells a cancel from a timeout', async () => {
    const cancel = new AbortController();
    const client = await clientOf(() => cancel.abort());

    await expect(client.pull('', true, cancel.signal)).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it('does not take a proxy’s 401 for the end of the session', async () => {
    const client = await clientOf(answering(401, '<h1>Authorization Required</h1>'));

    await expect(client.readAccount()).rejects.toMatchObject({ kind: 'bad-answer' });
  });

  it('does not take a hotel’s login page for a success', async () => {
    const client = await clientOf(answering(200, '<h1>Welcome</h1>'));

    await expect(client.deleteAccount()).rejects.toMatchObject({ kind: 'bad-answer' });
  });

  it('follows no redirect', async () => {
    const reached = [];
    const elsewhere = await serve(request => reached.push(request.url));
    const client = await clientOf(answering(307, '', { Location: elsewhere }));

    await expect(client.readAccount()).rejects.toMatchObject({ kind: 'bad-answer' });

    expect(reached).toEqual([]);
  });

  it('keeps the token out of its failure', async () => {
    const client = await clientOf(request => request.socket.destroy());

    const failure = await client.readAccount().catch(error => error);

    expect(failure.kind).toBe('unreachable');
    expect(inspect(failure, { depth: null })).not.toContain('the-token');
  });
});

describe('a backup on a slow link', () => {
  const backup = createBackup([], '2027-01-01T00:00:00.000Z');
  const summary = {
    id: crypto.randomUUID(),
    kind: 'manual',
    createdAt: backup.createdAt,
    deviceName: 'Phone',
    sizeBytes: 1,
    counts: {},
  };

  /** Its link reports `progress` after each pause, and then answers with `data`. */
  function slowClient(progress, pauseSeconds, data) {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const adapter = async (config) => {
      for (const seconds of pauseSeconds) {
        vi.advanceTimersByTime(seconds * 1000);
        config[progress]?.();
      }
      return { status: 200, headers: {}, data };
    };
    return new ApiClient({ serverUrl: '', adapter });
  }

  it('goes up for as long as its bytes move', async () => {
    const client = slowClient('onUploadProgress', [14, 14, 14], summary);

    expect(await client.createBackup(backup, 'manual')).toEqual(summary);
  });

  it('comes down for as long as its bytes move', async () => {
    const client = slowClient('onDownloadProgress', [14, 14, 14], backup);

    expect(await client.readBackup(summary.id)).toEqual(backup);
  });

  it('times out when nothing has moved for 15 seconds', async () => {
    const client = slowClient('onUploadProgress', [14, 15], summary);

    await expect(client.createBackup(backup, 'manual')).rejects.toMatchObject({ kind: 'timeout' });
  });
});
