import { withConnection } from '@shellhaul/server/database/connection';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newEmail, newSubscriber, send } from '../client';
import { startRealServer } from '../real-server';

let server;
let phone;
beforeAll(async () => {
  server = await startRealServer();
});
beforeEach(async () => {
  phone = await newSubscriber(server);
});
afterAll(() => server.stop());

async function health() {
  const reply = await send(server.url, 'GET /health').catch(() => undefined);
  return reply?.status ?? 'unreachable';
}

/** Resolves once the server has read the workspace for a long poll, and so begun to wait. */
async function startWaiting() {
  const { cursor } = await phone.pull();
  const [{ sentAt }] = await server.database.query('SELECT now()::text AS "sentAt"');
  const reply = phone.send(`GET /sync?since=${cursor}&wait=1`);
  await expect.poll(() => server.database.query(`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle' AND query_start > $1
      AND query LIKE '%hasCursorMark%'
  `, [sentAt])).not.toHaveLength(0);
  return { reply };
}

/** Pushes, holding the push between storing its records and committing while `interrupt` runs. */
function pushInterrupted(records, interrupt) {
  return withConnection(server.database.url, async (client) => {
    await client.query('BEGIN; LOCK earlier_marks IN SHARE MODE');
    const reply = phone.send('POST /sync', { records }).catch(() => 'no answer');
    await expect.poll(() => server.database.query(`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND backend_xid IS NOT NULL
    `)).toHaveLength(1);
    await interrupt();
    await client.query('COMMIT');
    return reply;
  });
}

describe('when PostgreSQL drops its connections', () => {
  it('still wakes a device that was waiting', async () => {
    const host = phone.host();
    const waiting = await startWaiting();

    await server.dropConnections();
    await expect.poll(health).toBe(200);
    await phone.push([host]);

    expect(await waiting.reply).toMatchObject({ status: 200, body: { records: [host] } });
  });

  it('asks for a push that was under way again, and has stored none of it', async () => {
    const reply = await pushInterrupted([phone.host()], () => server.database.query(`
      SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'
    `));

    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    expect(await phone.pull()).toMatchObject({ records: [] });
  });

  it('is unhealthy until it can connect again, and signs nobody out', async () => {
    await server.database.allowConnections(false);
    await server.dropConnections();
    const during = [await health(), (await phone.send('GET /account')).status];

    await server.database.allowConnections(true);

    expect(during).toEqual([503, 503]);
    expect(await health()).toBe(200);
  });
});

it('keeps no part of a push when it is killed in the middle', async () => {
  await server.restart({ process: true });
  const reply = await pushInterrupted([phone.host()], () => server.kill('SIGKILL'));

  await server.restart();

  expect(reply).toBe('no answer');
  expect(await phone.pull()).toMatchObject({ records: [] });
});

it('answers what is under way at SIGTERM, and then exits cleanly', async () => {
  await server.restart({ process: true });
  const host = phone.host();
  const waiting = await startWaiting();
  let exited;

  const pushed = await pushInterrupted([host], async () => {
    exited = server.kill('SIGTERM');
    await expect.poll(health).toBe('unreachable');
  });

  expect([pushed.status, (await waiting.reply).status]).toEqual([200, 200]);
  expect(await exited).toEqual([0]);
  await server.restart();
  expect(await phone.pull()).toMatchObject({ records: [host] });
});

it('says so when the mail server is down', async () => {
  await server.mailCatcher.stop();

  const reply = await send(server.url, 'POST /auth/code', { body: { email: newEmail() } });

  expect(reply).toMatchObject({ status: 502, body: { error: { code: 'mail-failed' } } });
});
