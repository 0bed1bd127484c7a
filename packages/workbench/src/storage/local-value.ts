import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { jsonColumn } from './json-column';

/** One small value that survives a restart and never syncs. */
export interface LocalValue<Value> {
  atom: Atom<Value>;
  get: () => Value;
  /** The new value shows at once. The promise tells whether it was stored. */
  set: (value: Value) => Promise<void>;
}

export async function openLocalValue<Value>(
  { database, store }: Pick<Core, 'database' | 'store'>,
  name: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): Promise<LocalValue<Value>> {
  const [row] = await database.all(
    z.object({ value: jsonColumn(schema) }),
    'SELECT value FROM local_values WHERE name = ?',
    [name],
  );
  const current = atom<Value>(row ? row.value : initial);

  return {
    atom: current,
    get: () => store.get(current),
    set: (value) => {
      store.set(current, value);
      return database.run(
        'INSERT OR REPLACE INTO local_values (name, value) VALUES (?, ?)',
        [name, JSON.stringify(value)],
      );
    },
  };
}
