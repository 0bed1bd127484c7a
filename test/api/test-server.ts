import type { Entitlement } from '@shellhaul/model/access';
import type { VerifyAnswer } from '@shellhaul/model/api/sign-in';

export const SUBSCRIBED = { subscriptionActiveUntil: '2999-01-01T00:00:00.000Z' };
export const LAPSED = { subscriptionActiveUntil: '2001-01-01T00:00:00.000Z' };

/** What a test can do to the real server and to its stand-in alike, from behind the API. */
export interface TestServer {
  /** The code in the newest mail to this address. */
  readCode: (email: string) => Promise<string>;
  /** Makes a valid code without mailing it. */
  issueCode: (email: string) => Promise<string>;
  grant: (email: string, changes: Partial<Entitlement>) => Promise<void>;
  /** Signs a new phone in without a code. */
  addPhone: (email: string, name?: string) => Promise<VerifyAnswer>;
  /** All that the database holds, as text. */
  dump: () => Promise<string>;
  /** Rolls the database back to a dump. */
  restore: (dump: string) => Promise<void>;
  empty: () => Promise<void>;
  stop: () => Promise<void>;
}
