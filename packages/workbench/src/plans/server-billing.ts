import type { Account } from '../cloud/account';
import type { Billing } from './billing';
import { Failure } from '@shellhaul/model/failure';
import { NOT_FOR_SALE } from './billing';

/** Reads the entitlement that the server's operator has granted. It sells nothing. */
export function createServerBilling(account: Account): Billing {
  return {
    canPurchase: false,
    purchaseCore: refuseSale,
    purchaseSubscription: refuseSale,
    // The account reads its profile again whenever the app returns to the screen or the network.
    getEntitlement: async () => account.isSignedIn() ? account.session().profile.entitlement : null,
    restore: async () => {
      await account.refresh();
      return account.session().profile.entitlement;
    },
  };
}

async function refuseSale(): Promise<never> {
  throw new Failure('not-for-sale', `${NOT_FOR_SALE}.`);
}
