import type { Database } from './database';
import { Failure } from '@shellhaul/model/failure';
import { z } from 'zod';
import library from './migrations/001-library';
import keys from './migrations/002-keys';
import connections from './migrations/003-connections';
import transfers from './migrations/004-transfers';
import editor from './migrations/005-editor';
import runner from './migrations/006-runner';
import sync from './migrations/007-sync';
import destinations from './migrations/008-destinations';
import sealedRuns from './migrations/009-sealed-runs';

/** A database's version is how many of these it has had. A released one is never edited. */
export const MIGRATIONS = [
  library,
  keys,
  connections,
  transfers,
  editor,
  runner,
  sync,
  destinations,
  sealedRuns,
];

export async function readVersion(database: Database): Promise<number> {
  const [row] = await database.all(z.object({ user_version: z.int() }), 'PRAGMA user_version');
  return row!.user_version;
}

export async function migrate(database: Database): Promise<void> {
  const version = await readVersion(database);
  if (version > MIGRATIONS.length) {
    throw new Failure(
      'newer-database',
      'Your data was saved by a newer Shellhaul. Update the app to open it; nothing was changed.',
    );
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await database.transaction(async (queries) => {
    for (const migration of MIGRATIONS.slice(version)) {
      await queries.exec(migration);
    }
    await queries.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
