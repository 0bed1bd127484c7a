import type { Standing } from '@shellhaul/model/access';
import type { Core, Store } from '../core';
import type { LocalValue } from '../storage/local-value';
import { accessOf, entitlementSchema, trialEnd } from '@shellhaul/model/access';
import { Failure } from '@shellhaul/model/failure';
import { timeField } from '@shellhaul/model/fields';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { describeLapse } from './plan-words';

const standingSchema = z.object({
  entitlement: entitlementSchema.pick({ core: true, subscriptionActiveUntil: true }),
  trialEndsAt: timeField,
  lentSeatUntil: timeField.nullable(),
});

/** Decides whether new work may start, from what this phone has stored. It needs no network. */
export class Gate {
  /** The latest refusal. The app offers the paywall for each, whoever catches the failure. */
  readonly refusal = atom<Failure | null>(null);

  private constructor(private readonly store: Store, readonly standing: LocalValue<Standing>) {}

  /** The first opening starts the trial. */
  static async open(storage: Pick<Core, 'database' | 'store'>): Promise<Gate> {
    const trial: Standing = {
      entitlement: { core: false, subscriptionActiveUntil: null },
      trialEndsAt: trialEnd(Date.now()),
      lentSeatUntil: null,
    };
    const standing = await openLocalValue<Standing>(storage, 'standing', standingSchema, trial);
    if (standing.get() === trial) {
      await standing.set(trial);
    }
    return new Gate(storage.store, standing);
  }

  requireCore(): void {
    const standing = this.standing.get();
    if (!accessOf(standing, Date.now()).hasCore) {
      const message = `${describeLapse(standing)}. New work needs Core or a subscription.`;
      const refusal = new Failure('core-required', message);
      this.store.set(this.refusal, refusal);
      throw refusal;
    }
  }
}
