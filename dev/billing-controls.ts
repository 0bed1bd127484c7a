import type { Workbench } from '@shellhaul/workbench/workbench';
import type { FakeBilling, Purchase } from './billing.fake';
import { TRIAL_DAYS } from '@shellhaul/model/access';
import { inDays } from './billing.fake';

type Behaviour = Pick<FakeBilling, 'canPurchase' | 'isFailing' | 'delayMs'>;

export interface BillingSettings extends Partial<Behaviour> {
  /** All that the user owns: what is left out is taken away. */
  entitlement?: Purchase;
  trialDaysLeft?: number;
}

const NOTHING: Purchase = { core: false, subscriptionActiveUntil: null, seats: 0 };
const RUNNING = { subscriptionActiveUntil: inDays(30) };
const ENDED = { subscriptionActiveUntil: inDays(-1) };

export const BILLING_PRESETS: Record<string, BillingSettings> = {
  'trial': { entitlement: {}, trialDaysLeft: TRIAL_DAYS },
  'trial ended': { entitlement: {}, trialDaysLeft: -1 },
  'core': { entitlement: { core: true } },
  'subscribed': { entitlement: RUNNING },
  'subscribed, with seats': { entitlement: { ...RUNNING, seats: 5 } },
  'subscription ended': { entitlement: ENDED, trialDaysLeft: -1 },
  'subscription ended, with core': { entitlement: { ...ENDED, core: true } },
  'failing': { isFailing: true },
  'slow': { delayMs: 5000 },
  'not selling': { canPurchase: false },
  'working': { canPurchase: true, isFailing: false, delayMs: 0 },
};

/** Sets the billing fake that `workbench` was opened with. */
export async function setBilling(workbench: Workbench, settings: BillingSettings): Promise<void> {
  const { entitlement: purchase, trialDaysLeft, ...behaviour } = settings;
  const { standing } = workbench.gate;
  const fake = Object.assign(workbench.plans.billing as FakeBilling, behaviour);

  if (purchase) {
    const entitlement = await fake.grant({ ...NOTHING, ...purchase });
    // The app never lets go of Core, so what it has stored is overwritten as well.
    await standing.set({ ...standing.get(), entitlement });
  }
  if (trialDaysLeft !== undefined) {
    await standing.set({ ...standing.get(), trialEndsAt: inDays(trialDaysLeft) });
  }
}
