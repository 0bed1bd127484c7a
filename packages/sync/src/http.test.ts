import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createBackup } from '@shellhaul/model/backup';
import axios from 'axios';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from './api-client';
import { fetchAdapter } from './fetch-adapter';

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

  /** Its link brings a part of `data` after each pause. */
  function slowClient(pauseSeconds, data) {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const adapter = async (config) => {
      for (const seconds of pauseSeconds) {
        vi.advanceTimersByTime(seconds * 1000);
        config.onDownloadProgress?.();
      }
      return { status: 200, headers: {}, data };
    };
    return new ApiClient({ serverUrl: '', adapter });
  }

  it('has longer to go up the larger it is', async () => {
    const large = { ...backup, records: [randomBytes(375_000).toString('base64')] };

    expect(await slowClient([60], summary).createBackup(large, 'manual')).toEqual(summary);
  });

  it('has 15 seconds to go up if it is small', async () => {
    const client = slowClient([15], summary);

    await expect(client.createBackup(backup, 'manual')).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('comes down for as long as its bytes move', async () => {
    expect(await slowClient([14, 14, 14], backup).readBackup(summary.id)).toEqual(backup);
  });

  it('times out when nothing has come down for 15 seconds', async () => {
    const client = slowClient([14, 15], backup);

    await expect(client.readBackup(summary.id)).rejects.toMatchObject({ kind: 'timeout' });
  });
});

describe('an answer that arrives in parts', () => {
  it('reports each part, and joins a character that they split', async () => {
    const bytes = new TextEncoder().encode('é');
    let finish;
    const url = await serve((_request, response) => {
      response.write(bytes.subarray(0, 1));
      finish = () => response.end(bytes.subarray(1));
    });
    const onDownloadProgress = vi.fn().mockImplementationOnce(() => finish());

    const { data } = await axios.get(url, { adapter: fetchAdapter, onDownloadProgress });

    expect(data).toBe('é');
  });

  it('times out even if its stream ignores the signal', async () => {
    const fetch = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => fetch.mockRestore());
    fetch.mockResolvedValue(new Response(new ReadableStream()));
    const client = new ApiClient({ serverUrl: '', timeoutMs: 50 });

    await expect(client.readAccount()).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('counts as a lost connection if it breaks off', async () => {
    const client = await clientOf((request, response) => {
      response.write('{', () => request.socket.destroy());
    });

    await expect(client.readAccount()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
