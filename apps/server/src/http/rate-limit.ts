import type { Request, Response } from 'express';
import type { Services } from '../services';
import { createHmac } from 'node:crypto';
import { refusal } from '@shellhaul/model/api/errors';
import { countOf } from '@shellhaul/model/wording';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { explainDatabaseError } from '../database/database';

const HOUR_SECONDS = 3600;
const IPV6_NETWORK_BYTES = 8;

/** Counts one use by `subject`, and refuses it if that is one too many. */
export type RateLimit = (subject: string, response: Response) => Promise<void>;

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
    const key = createHmac('sha256', services.settings.AUTH_SECRET).update(`limit ${subject}`);
    try {
      await limiter.consume(key.digest('base64url'));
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

/** The client's address, or for IPv6 its /64 network, since one subscriber holds all of that. */
export function clientOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

/** The client's address as people know it, with no IPv6 wrapper around an IPv4 one. */
export function networkAddressOf({ ip = '' }: Pick<Request, 'ip'>): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toString() : 'an unknown address';
}
