import type { Response } from 'express';
import type { Services } from '../services';
import { refusal } from '@shellhaul/model/api/errors';
import { countOf } from '@shellhaul/model/wording';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { explainDatabaseError } from '../database/database';
import { keyedHash } from '../keyed-hash';

const HOUR_SECONDS = 3600;

/** Counts one use by `subject`, and refuses it if that is one too many. */
type RateLimit = (subject: string, response: Response) => Promise<void>;

/** The counts are in PostgreSQL, raised in one statement, so they hold across processes. */
export function hourlyLimit(services: Services, name: string, uses: number): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: services.database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: uses,
    duration: HOUR_SECONDS,
  });

  return async (subject, response) => {
    // The table holds no email or network address in the clear.
    const key = keyedHash(services.settings.AUTH_SECRET, `limit ${subject}`);
    try {
      await limiter.consume(key.toString('base64url'));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw explainDatabaseError(error);
      }
      const seconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
      response.set('Retry-After', String(seconds));
      const wait = countOf(Math.ceil(seconds / 60), 'minute');
      throw refusal('rate-limited', `Too many attempts. Try again in ${wait}.`);
    }
  };
}
