import type { Entitlement } from '@shellhaul/model/access';

/** Where plans are bought and looked up. Each call resolves to all that the user then owns. */
export interface Billing {
  /** Without it, the paywall offers nothing for sale. */
  canPurchase: boolean;
  /** Asks the user nothing. `null` means that there is nobody to ask, as when signed out. */
  getEntitlement: () => Promise<Entitlement | null>;
  purchaseCore: () => Promise<Entitlement>;
  purchaseSubscription: () => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
}

export const NOT_FOR_SALE = 'Buying in the app is not available in this build';
