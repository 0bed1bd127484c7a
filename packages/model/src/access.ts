import { z } from 'zod';
import { timeField } from './fields';

export const TRIAL_DAYS = 14;
/** How long the server keeps synced records and backups after a subscription ends. */
export const CLOUD_RETENTION_DAYS = 90;
export const DAY_MS = 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  core: z.boolean(),
  subscriptionActiveUntil: timeField.nullable(),
  /** The seats of a Pro workspace that the subscription pays for. */
  seats: z.int().min(0),
  source: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  core: false,
  subscriptionActiveUntil: null,
  seats: 0,
  source: 'none',
};

/** All that decides what someone may use. */
export interface Standing {
  entitlement: Pick<Entitlement, 'core' | 'subscriptionActiveUntil'>;
  trialEndsAt: string;
  /** A seat in a Pro workspace lends its owner's subscription, which ends at this time. */
  lentSeatUntil: string | null;
}

export type Plan = 'trial' | 'core' | 'subscribed' | 'expired';

export interface Access {
  plan: Plan;
  /** The local workbench: terminal, files, editor, Composer and Runner. */
  hasCore: boolean;
  /** Sync, backups, the web editor and trusted devices. */
  hasServices: boolean;
}

export function trialEnd(startedAtMs: number): string {
  return new Date(startedAtMs + TRIAL_DAYS * DAY_MS).toISOString();
}

/** The access rules, for the server and the phone alike. */
export function accessOf(standing: Standing, nowMs: number): Access {
  const isRunning = (end: string | null): boolean => end !== null && Date.parse(end) > nowMs;
  const { entitlement, lentSeatUntil, trialEndsAt } = standing;

  if (isRunning(entitlement.subscriptionActiveUntil) || isRunning(lentSeatUntil)) {
    return { plan: 'subscribed', hasCore: true, hasServices: true };
  }
  if (entitlement.core) {
    return { plan: 'core', hasCore: true, hasServices: false };
  }
  if (isRunning(trialEndsAt)) {
    return { plan: 'trial', hasCore: true, hasServices: false };
  }
  return { plan: 'expired', hasCore: false, hasServices: false };
}
