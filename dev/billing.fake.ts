import type { Entitlement } from '@shellhaul/model/access';
import type { Account } from '@shellhaul/workbench/cloud/account';
import type { Billing } from '@shellhaul/workbench/plans/billing';
import { DAY_MS, NO_ENTITLEMENT } from '@shellhaul/model/access';
import { Failure } from '@shellhaul/model/failure';
import { createServerBilling } from '@shellhaul/workbench/plans/server-billing';
import { z } from 'zod';

const SUBSCRIPTION_DAYS = 30;

export type Purchase = Partial<Omit<Entitlement, 'source'>>;

export function inDays(days: number): string {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

export function createFakeBilling(account: Account): FakeBilling {
  return new FakeBilling(account);
}

/** An app store that charges nothing. It tells the dev server of each sale, once signed in. */
export class FakeBilling implements Billing {
  canPurchase = true;
  isFailing = false;
  delayMs = 0;

  private readonly server: Billing;
  private unreported: Purchase | undefined;

  constructor(private readonly account: Account) {
    this.server = createServerBilling(account);
  }

  /** Changes what the user owns at once, whatever `isFailing` and `delayMs` say. */
  async grant(purchase: Purchase): Promise<Entitlement> {
    this.unreported = { ...this.unreported, ...purchase };
    return await this.read() ?? NO_ENTITLEMENT;
  }

  async getEntitlement(): Promise<Entitlement | null> {
    await this.reachStore();
    return this.read();
  }

  async purchaseCore(): Promise<Entitlement> {
    await this.reachStore();
    return this.grant({ core: true });
  }

  async purchaseSubscription(): Promise<Entitlement> {
    await this.reachStore();
    return this.grant({ subscriptionActiveUntil: inDays(SUBSCRIPTION_DAYS) });
  }

  async restore(): Promise<Entitlement> {
    const known = await this.getEntitlement();
    return this.account.isSignedIn() ? this.server.restore() : known ?? NO_ENTITLEMENT;
  }

  private async reachStore(): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    if (this.isFailing) {
      throw new Failure('billing-failed', 'The store could not be reached. Nothing was charged.');
    }
  }

  private async read(): Promise<Entitlement | null> {
    const body = this.unreported;
    if (!this.account.isSignedIn()) {
      return body ? { ...NO_ENTITLEMENT, ...body, source: 'billing-fake' } : null;
    }
    if (body) {
      const api = this.account.api();
      await api.call({ method: 'POST', path: '/dev/entitlement', body, answer: z.unknown() });
      this.unreported = undefined;
      return this.server.restore();
    }
    return this.server.getEntitlement();
  }
}
