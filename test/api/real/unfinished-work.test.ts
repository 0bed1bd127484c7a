import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@shellhaul/model/access';
import { createBackup } from '@shellhaul/model/backup';
import { expect, it, onTestFinished } from 'vitest';
import { newSubscriber, send, stamp } from '../client';
import { startRealServer } from '../real-server';

it.each([
  ['receipts', 'POST /backups', 60 * 60_000],
  ['backup_parts', `POST /backups/parts?upload=${randomUUID()}&position=0`, DAY_MS],
])('purges %s when their time is up, and no sooner', async (table, line, lifetimeMs) => {
  let nowMs = Date.now();
  const server = await startRealServer({ now: () => new Date(nowMs) });
  onTestFinished(() => server.stop());
  const { token } = await newSubscriber(server);
  const headers = { 'Idempotency-Key': randomUUID() };
  await send(server.url, line, { token, headers, body: createBackup([], stamp(0)) });

  async function rowsAfter(delayMs) {
    nowMs += delayMs;
    await server.purge();
    return server.backDoor.query(`SELECT FROM ${table}`);
  }

  expect(await rowsAfter(lifetimeMs - 1)).toHaveLength(1);
  expect(await rowsAfter(1)).toEqual([]);
});
