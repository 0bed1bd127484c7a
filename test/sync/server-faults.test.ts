import { withConnection } from '@shellhaul/server/database/connection';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startRealServer } from '../api/real-server';
import { SUBSCRIBED } from '../api/test-server';
import { hostData } from '../samples';
import { addHosts, deleteHost, editHost, hostLabels, losingValues } from './hosts';
import { emailOf, syncingPhone, syncInTurn, twoPhones } from './phones';
import { signIn } from './sign-in';

let server;
beforeAll(async () => server = await startRealServer());
afterAll(() => server.stop());

/** Holds a push inside its database transaction, strikes, and expects the push to fail. */
async function strikeInMidPush(phone, strike) {
  const blockedQueries = () => server.database.query(`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `);
  await withConnection(server.database.url, async (client) => {
    await client.query('BEGIN; LOCK TABLE records IN SHARE MODE');
    const syncing = Promise.allSettled([phone.sync.now()]);
    await expect.poll(blockedQueries).not.toEqual([]);
    await strike(await blockedQueries());
    expect(await syncing).toMatchObject([{ status: 'rejected' }]);
  });
}

describe('nothing is lost when', () => {
  it('the server is killed in the middle of a push', async () => {
    await server.restart({ process: true });
    const [first, second] = await twoPhones(server);
    await addHosts(first, 20);

    await strikeInMidPush(first, () => server.kill());
    await server.restart();
    await syncInTurn(first, second);

    expect(hostLabels(second)).toHaveLength(20);
  });

  it('the database drops the connection of a push', async () => {
    const [first, second] = await twoPhones(server);
    await addHosts(first, 20);

    await strikeInMidPush(first, ([{ pid }]) =>
      server.database.query('SELECT pg_terminate_backend($1)', [pid]));
    await syncInTurn(first, second);

    expect(hostLabels(second)).toHaveLength(20);
  });

  it('the database drops all its connections under two open apps', async () => {
    const [first, second] = await twoPhones(server);
    first.device.foreground.set(true);
    second.device.foreground.set(true);
    const [id] = await addHosts(first, 1);
    await expect.poll(() => hostLabels(second)).toEqual(['host-1']);

    await server.dropConnections();
    await editHost(first, id, { label: 'after the drop' });

    await expect.poll(() => hostLabels(second)).toEqual(['after the drop']);
  });

  it('the database is rolled back past an edit, a delete and a new host', async () => {
    const [first, second] = await twoPhones(server);
    const [edited, deleted] = await addHosts(first, 3);
    await first.sync.now();
    const dump = await server.dump();
    await editHost(first, edited, { label: 'edited' });
    await deleteHost(first, deleted);
    await first.library.save('host', hostData({ label: 'added' }));
    await first.sync.now();

    await server.restore(dump);
    await syncInTurn(first, second);

    expect(hostLabels(first)).toEqual(['added', 'edited', 'host-3']);
    expect(hostLabels(second)).toEqual(['added', 'edited', 'host-3']);
    expect(losingValues(first)).toEqual([]);
  });

  it('the database is emptied, and the user signs in again', async () => {
    const first = await syncingPhone(server);
    const email = emailOf(first);
    await addHosts(first, 20);
    await first.sync.now();

    await server.empty();
    await expect(first.sync.now()).rejects.toMatchObject({ kind: 'signed-out' });
    await server.grant(email, SUBSCRIBED);
    await signIn(first, server, email);
    const second = await syncingPhone(server, email);
    await syncInTurn(first, second);

    expect(hostLabels(first)).toHaveLength(20);
    expect(hostLabels(second)).toHaveLength(20);
  });
});
