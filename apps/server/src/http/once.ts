import type { Request } from 'express';
import type { Buffer } from 'node:buffer';
import type { Queries } from '../database/database';
import type { Services } from '../services';
import { parseRequest, RETRY_KEY_HEADER, RETRY_WINDOW_MS, retryKeyField } from '@shellhaul/model/api/request';
import { tokenOf } from '../devices/admit';
import { keyedHash } from '../keyed-hash';

/** What a receipt may keep of a result: nothing of the user's but an id. */
export type Kept = string | boolean | void;

export function retryKeyOf(request: Request): string | undefined {
  return parseRequest(retryKeyField, request.get(RETRY_KEY_HEADER));
}

function receiptIdOf(
  { settings }: Services,
  request: Request,
  proof: string | undefined = tokenOf(request, settings),
): Buffer | undefined {
  const key = retryKeyOf(request);
  const name = `receipt ${key} ${request.method} ${request.originalUrl} ${proof}`;
  return key ? keyedHash(settings.AUTH_SECRET, name) : undefined;
}

/**
 * Runs a request's work in a transaction. Its retry, which has the same key and the same `proof` of
 * who is asking, gets the first result instead. By default, the proof is the sender's token.
 */
export function once<Result extends Kept>(
  services: Services,
  request: Request,
  work: (queries: Queries) => Promise<Result>,
  proof?: string,
): Promise<Result> {
  const id = receiptIdOf(services, request, proof);
  if (!id) {
    return services.database.transaction(work);
  }
  const now = services.now();
  return services.database.transaction(async (queries) => {
    // A retry that arrives while the first try is at work waits here for its outcome.
    const claimed = await queries.query(`
      INSERT INTO receipts (id, expires_at) VALUES ($1, $3)
      ON CONFLICT (id) DO UPDATE SET expires_at = $3 WHERE receipts.expires_at <= $2
      RETURNING id
    `, [id, now, new Date(now.getTime() + RETRY_WINDOW_MS)]);
    if (claimed.length === 0) {
      const [first] = await queries.query<{ result: Result }>(`
        SELECT result FROM receipts WHERE id = $1
      `, [id]);
      return first!.result;
    }
    const result = await work(queries);
    await queries.query(`
      UPDATE receipts SET result = $2 WHERE id = $1
    `, [id, JSON.stringify(result)]);
    return result;
  });
}

export async function wasCarriedOut(services: Services, request: Request): Promise<boolean> {
  const found = await services.database.query(`
    SELECT FROM receipts WHERE id = $1 AND expires_at > $2
  `, [receiptIdOf(services, request), services.now()]);
  return found.length > 0;
}
