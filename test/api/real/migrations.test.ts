import { join } from 'node:path';
import { withConnection } from '@shellhaul/server/database/connection';
import { createTeam } from '@shellhaul/server/teams/teams';
import { runner } from 'node-pg-migrate';
import { expect, it, onTestFinished } from 'vitest';
import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { ApiDevice, newEmail } from '../client';
import { RealServer } from '../real-server';
import { teamSeenBy } from '../teams';
import { TestDatabase } from '../test-database';
import { SUBSCRIBED } from '../test-server';

/** A server that has yet to start, on a database that has had only the first migrations. */
async function serverAfter(count) {
  const database = await TestDatabase.create();
  const server = new RealServer(database, [], await startMailCatcher(() => {}), {});
  onTestFinished(() => server.stop());
  const dir = join(import.meta.dirname, '../../../apps/server/migrations');
  const options = { dir, count, direction: 'up', migrationsTable: 'migrations', log: () => {} };
  await withConnection(database.url, dbClient => runner({ ...options, dbClient }));
  return server;
}

it('keeps the sessions, teams and invitations of a database with six migrations', async () => {
  const server = await serverAfter(6);
  const email = newEmail();
  await server.grant(email, { ...SUBSCRIBED, seats: 5 });
  const session = await server.addPhone(email);
  const id = await createTeam(server.backDoor, session.account, 'Ops', new Date());
  await server.backDoor.query(`
    INSERT INTO invitations (workspace_id, email, expires_at) VALUES ($1, $2, '2999-01-01')
  `, [id, 'ada@shellhaul.test']);

  await server.restart();

  expect(await teamSeenBy(new ApiDevice(server.url, session)))
    .toMatchObject({ id, members: [{ email }], invitations: [{ email: 'ada@shellhaul.test' }] });
});
