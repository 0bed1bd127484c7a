import type { Core } from '../core';
import type { Run, RunText } from './run';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';
import { unlessSealedElsewhere } from '../storage/sealer';
import { runFactsSchema, runTextSchema } from './run';

type Storage = Pick<Core, 'database' | 'sealer'>;

const textColumn = jsonColumn(runTextSchema);

/** What shows in place of a sealed text. It reads as a comment, and is one to a shell. */
const STAND_IN = '# Encrypted, under a key that this phone lacks';
const SEALED = { commandText: STAND_IN, source: { body: STAND_IN, options: {} }, isSealed: true };

/** Oldest first, and still sealed. It reads no secret. */
export async function readRuns({ database }: Storage): Promise<Run[]> {
  const rows = await database.all(
    z.object({ data: jsonColumn(runFactsSchema) }),
    'SELECT data FROM runs ORDER BY position',
  );
  return rows.map(({ data }) => ({ ...data, ...SEALED }));
}

/** By run id. What another phone sealed is left out. */
export async function readRunTexts({ database, sealer }: Storage): Promise<Map<string, RunText>> {
  const rows = await database.all(
    z.object({ id: z.string(), sealed: z.string().nullable(), plain: z.string().nullable() }),
    'SELECT id, sealed_text AS sealed, plain_text AS plain FROM runs',
  );
  const texts = new Map<string, RunText>();
  await Promise.all(rows.map(async ({ id, sealed, plain }) => {
    const json = sealed === null ? plain : await unlessSealedElsewhere(sealer.unsealText(sealed));
    if (json !== null) {
      texts.set(id, textColumn.parse(json));
    }
  }));
  return texts;
}

/** Seals the texts that an earlier version of the app stored as they were. */
export async function sealPlainTexts({ database, sealer }: Storage): Promise<void> {
  const rows = await database.all(
    z.object({ id: z.string(), plain: z.string() }),
    'SELECT id, plain_text AS plain FROM runs WHERE plain_text IS NOT NULL',
  );
  if (rows.length === 0) {
    return;
  }
  const sealing = rows.map(async ({ id, plain }) => ({ id, text: await sealer.sealText(plain) }));
  await database.run(
    `UPDATE runs SET sealed_text = value ->> 'text', plain_text = NULL
     FROM json_each(?) WHERE runs.id = value ->> 'id'`,
    [JSON.stringify(await Promise.all(sealing))],
  );
  await database.eraseDeleted();
}

export async function insertRuns({ database, sealer }: Storage, runs: Run[]): Promise<void> {
  const sealing = runs.map(async (run) => {
    const text = JSON.stringify({ commandText: run.commandText, source: run.source });
    return { id: run.id, data: factsOf(run), text: await sealer.sealText(text) };
  });
  await database.run(
    `INSERT INTO runs (id, data, sealed_text)
     SELECT value ->> 'id', value ->> 'data', value ->> 'text' FROM json_each(?) ORDER BY key`,
    [JSON.stringify(await Promise.all(sealing))],
  );
}

/** A run's text never changes, so this too works on a locked phone. */
export function updateRuns({ database }: Storage, runs: Run[]): Promise<void> {
  return database.run(
    `UPDATE runs SET data = value FROM json_each(?) WHERE runs.id = value ->> 'id'`,
    [JSON.stringify(runs.map(factsOf))],
  );
}

export function deleteRuns({ database }: Storage, ids: string[]): Promise<void> {
  return database.run(
    'DELETE FROM runs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** Parsing drops every field that the schema does not name. */
function factsOf(run: Run): z.infer<typeof runFactsSchema> {
  return runFactsSchema.parse(run);
}
