import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SshFailure } from '@shellhaul/ssh/failure';
import { describe, expect, it } from 'vitest';
import { readRange, writeRange } from './ranges';
import { readBytes } from './read-file';

const HANDLE = new Uint8Array();
const SIZE = 1_000_000;
const WHOLE = { start: 0, end: SIZE };

/** One file on a server that answers out of order, as OpenSSH never does, and may have limits. */
function quirkyServer(file, { maxAnswerBytes = Infinity, maxRequests = Infinity } = {}) {
  const server = { requests: 0, inFlight: 0 };

  async function answer(work) {
    server.requests += 1;
    server.inFlight += 1;
    const isTooMany = server.inFlight > maxRequests;
    for (let turns = (server.requests * 7) % 5; turns >= 0; turns--) {
      await nextTurn();
    }
    server.inFlight -= 1;
    if (isTooMany) {
      throw new SshFailure('sftp-failure', 'Failure');
    }
    return work();
  }

  return Object.assign(server, {
    limits: { maxReadBytes: 256_000, maxWriteBytes: 32_000 },
    read: (_handle, offset, length) =>
      answer(() => file.subarray(offset, offset + Math.min(length, maxAnswerBytes))),
    write: (_handle, offset, bytes) => answer(() => file.set(bytes, offset)),
  });
}

function readFrom(bytes) {
  return (offset, length) => bytes.subarray(offset, offset + length);
}

describe('reading a range', () => {
  const file = randomBytes(SIZE);

  it('hands over bytes in order, whatever order they are answered in', async () => {
    const bytes = await readBytes(quirkyServer(file), HANDLE, { start: 5, end: SIZE - 5 });

    expect(file.subarray(5, -5).equals(bytes)).toBe(true);
  });

  it('asks again for the rest of a short answer', async () => {
    const bytes = await readBytes(quirkyServer(file, { maxAnswerBytes: 5000 }), HANDLE, WHOLE);

    expect(file.equals(bytes)).toBe(true);
  });

  it('stops where the file ends', async () => {
    const beyond = { start: 0, end: 100 * SIZE };

    expect(await readRange(quirkyServer(file), HANDLE, beyond, () => {})).toBe(SIZE);
  });

  it('steps down on a server that refuses many requests at once', async () => {
    const bytes = await readBytes(quirkyServer(file, { maxRequests: 2 }), HANDLE, WHOLE);

    expect(file.equals(bytes)).toBe(true);
  });

  it('gives up soon on a failure that stepping down does not cure', async () => {
    const server = quirkyServer(file, { maxRequests: 0 });

    await expect(readBytes(server, HANDLE, WHOLE)).rejects.toMatchObject({ kind: 'sftp-failure' });
    expect(server.requests).toBeLessThan(50);
  });
});

describe('writing a range', () => {
  const source = randomBytes(SIZE);

  it('reports an offset only when everything before it is written', async () => {
    const file = Buffer.alloc(SIZE);
    const wasWhole = [];
    const onWritten = offset => wasWhole.push(file.compare(source, 0, offset, 0, offset) === 0);

    await writeRange(quirkyServer(file), HANDLE, WHOLE, readFrom(source), { onWritten });

    expect(new Set(wasWhole)).toEqual(new Set([true]));
    expect(file.equals(source)).toBe(true);
  });

  it('leaves no request in flight when it is stopped', async () => {
    const server = quirkyServer(Buffer.alloc(SIZE));
    const stop = new AbortController();
    const flow = { signal: stop.signal, onWritten: () => stop.abort() };

    const writing = writeRange(server, HANDLE, WHOLE, readFrom(source), flow);

    await expect(writing).rejects.toMatchObject({ kind: 'cancelled' });
    expect(server.inFlight).toBe(0);
  });
});
