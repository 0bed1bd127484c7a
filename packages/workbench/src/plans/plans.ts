import type { Entitlement, Standing } from '@shellhaul/model/access';
import type { Account, AccountState } from '../cloud/account';
import type { Core } from '../core';
import type { Billing } from './billing';
import { accessOf } from '@shellhaul/model/access';

/** Keeps the gate's standing up to date with what billing and the account say. */
export class Plans {
  readonly billing: Billing;

  constructor(private readonly core: Core, private readonly account: Account) {
    const { lifetime, services, store } = core;
    this.billing = services.createBilling(account);

    // The stored standing holds for as long as billing cannot answer, so that raises no alert.
    const refreshQuietly = (): void => void Promise.allSettled([this.refresh()]);
    lifetime.onClose(store.sub(account.state, refreshQuietly));
    lifetime.onClose(services.foreground.subscribe(refreshQuietly));
    refreshQuietly();
  }

  async refresh(): Promise<void> {
    // What the account says holds at once, whether or not billing answers.
    const asking = this.billing.getEntitlement();
    await Promise.all([this.keep(null), asking.then(entitlement => this.keep(entitlement))]);
  }

  async buyCore(): Promise<void> {
    await this.keep(await this.billing.purchaseCore());
  }

  async subscribe(): Promise<void> {
    await this.keep(await this.billing.purchaseSubscription());
  }

  /** Resolves to whether it found Core, a subscription or a seat. */
  async restore(): Promise<boolean> {
    const entitlement = await this.billing.restore();
    await this.keep(entitlement);
    const found = { ...this.core.gate.standing.get(), entitlement };
    return entitlement.core || accessOf(found, Date.now()).hasServices;
  }

  private async keep(entitlement: Entitlement | null): Promise<void> {
    const { gate: { standing }, store } = this.core;
    const next = withAccount(standing.get(), store.get(this.account.state));
    await standing.set(entitlement ? withEntitlement(next, entitlement) : next);
  }
}

/** Core is for ever: another account, or a server that lost its data, does not take it away. */
function withEntitlement(standing: Standing, entitlement: Entitlement): Standing {
  const core = standing.entitlement.core || entitlement.core;
  const { subscriptionActiveUntil } = entitlement;
  return { ...standing, entitlement: { core, subscriptionActiveUntil } };
}

/** An account has one trial, however many phones it has. A seat serves only those signed in. */
function withAccount(standing: Standing, state: AccountState): Standing {
  if (state.kind === 'signed-out') {
    return { ...standing, lentSeatUntil: null };
  }
  const lentSeatUntil = state.kind === 'signed-in' ? state.profile.lentSeatUntil : null;
  const endsMs = Math.min(Date.parse(state.profile.trialEndsAt), Date.parse(standing.trialEndsAt));
  return { ...standing, lentSeatUntil, trialEndsAt: new Date(endsMs).toISOString() };
}
