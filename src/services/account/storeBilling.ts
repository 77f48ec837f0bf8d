import { openURL } from 'expo-linking';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { APP_STORE, PLAY_STORE, PRODUCT_IDS } from '@/logic/billing/products';
import { PLANS, type StorePurchase } from '@/logic/entitlement';

import type { BillingService } from './billingService';
import type { StoreBillingModule } from '../../../modules/store-billing';

/** Applies to the store calls that do not wait for the user. */
const STORE_TIMEOUT = { milliseconds: 15_000 };

const { billingProvider, subscriptionsUrl } =
  Platform.OS === 'ios'
    ? {
        billingProvider: APP_STORE,
        subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
      }
    : {
        billingProvider: PLAY_STORE,
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      };

/** Without `nativeModule`, every store call rejects, as it does when the store is unreachable. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): BillingService {
  function getStore(): StoreBillingModule {
    if (!nativeModule) throw new Error('This build does not include the StoreBilling module');
    return nativeModule;
  }

  async function getEntitlement(): Promise<StorePurchase[]> {
    const purchaseTokens = await pTimeout(getStore().listPurchases(), STORE_TIMEOUT);
    return purchaseTokens.map((purchaseToken) => ({ billingProvider, purchaseToken }));
  }

  return {
    billingProvider,
    getEntitlement,

    async getPlans() {
      const productIds = Object.values(PRODUCT_IDS);
      const products = await pTimeout(getStore().listProducts(productIds), STORE_TIMEOUT);
      const offers = PLANS.flatMap((plan) =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[plan])
          .map(({ price, displayPrice }) => ({ plan, price, displayPrice })),
      );
      if (offers.length === 0) throw new Error(`The store sells none of productIds ${productIds}`);
      return offers;
    },

    async buy(plan, accountToken) {
      // Google Play would sell a second plan beside a current one, and charge for both.
      const [currentPurchase] = billingProvider === PLAY_STORE ? await getEntitlement() : [];
      if (currentPurchase) return { status: 'purchased', purchase: currentPurchase };

      const result = await getStore().purchaseProduct(PRODUCT_IDS[plan], accountToken);
      if (result.status !== 'purchased') return result;
      return {
        status: 'purchased',
        purchase: { billingProvider, purchaseToken: result.purchaseToken },
      };
    },

    async restore() {
      const isCancelled = (await getStore().refreshPurchases?.()) === false;
      return isCancelled ? null : getEntitlement();
    },

    async finishPurchase({ purchaseToken }) {
      await pTimeout(getStore().finishPurchase(purchaseToken), STORE_TIMEOUT);
    },

    async openSubscriptionSettings() {
      await openURL(subscriptionsUrl);
    },
  };
}
