import type { SecureStore } from './secure-store';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { z } from 'zod';
import { jsonColumn } from './json-column';
import { FIXED_SECRETS } from './secure-store';

/** The secure store's item that tells which names were given out. */
export const NAME_SERIES = 'name-series';

/** The prefix keeps a new name apart from those in a database restored from another phone. */
const seriesSchema = jsonColumn(z.object({ prefix: z.string(), count: z.int() })).nullable();

/**
 * Numbers the private keys and passwords. The secure store cannot be listed, and on iOS it outlasts
 * an uninstall, so it must tell by itself what it may hold.
 */
export class SecretNames {
  private readonly inTurn = pLimit(1);

  constructor(private readonly secureStore: SecureStore) {}

  next(): Promise<string> {
    return this.inTurn(async () => {
      const { prefix, count } = await readSeries(this.secureStore);
      const series = JSON.stringify({ prefix, count: count + 1 });
      await this.secureStore.set(NAME_SERIES, series, 'when-unlocked');
      return `${prefix}.${count}`;
    });
  }
}

/** Deletes every secret that can be found without the database. */
export async function clearSecrets(secureStore: SecureStore): Promise<void> {
  const { prefix, count } = await readSeries(secureStore);
  const numbered = Array.from({ length: count }, (_name, index) => `${prefix}.${index}`);
  for (const name of [...numbered, ...Object.values(FIXED_SECRETS), NAME_SERIES]) {
    await secureStore.delete(name);
  }
}

async function readSeries(secureStore: SecureStore): Promise<{ prefix: string; count: number }> {
  return seriesSchema.parse(await secureStore.get(NAME_SERIES)) ?? { prefix: randomId(), count: 0 };
}
