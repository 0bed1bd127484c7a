import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { openSqliteDriver } from '../../../../test/device/sqlite-driver';
import { openDatabase } from './database';
import { migrate } from './migrate';

async function openNotes() {
  const database = await openDatabase(openSqliteDriver(':memory:'));
  await database.exec('CREATE TABLE notes (text TEXT)');
  const notes = () => database.all(z.object({ text: z.string() }), 'SELECT text FROM notes');
  return { database, notes };
}

async function insertThenFail(queries) {
  await queries.run('INSERT INTO notes VALUES (?)', ['inside']);
  throw new Error('stop');
}

describe('the database', () => {
  it('undoes a transaction that fails', async () => {
    const { database, notes } = await openNotes();

    await expect(database.transaction(insertThenFail)).rejects.toThrow('stop');

    expect(await notes()).toEqual([]);
  });

  it('keeps a write that is made while another transaction fails', async () => {
    const { database, notes } = await openNotes();

    await Promise.allSettled([
      database.transaction(insertThenFail),
      database.run('INSERT INTO notes VALUES (?)', ['outside']),
    ]);

    expect(await notes()).toEqual([{ text: 'outside' }]);
  });

  it('refuses to migrate what a newer app saved', async () => {
    const { database } = await openNotes();
    await database.exec('PRAGMA user_version = 9999');

    await expect(migrate(database)).rejects.toMatchObject({ kind: 'newer-database' });
  });
});
