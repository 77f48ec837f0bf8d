import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createStoreBilling } from '../storeBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const isIos = Platform.OS === 'ios';
const billingProvider = isIos ? 'app_store' : 'play_store';

function createBilling(overrides) {
  return createStoreBilling({ listPurchases: async () => [], ...overrides });
}

it('lists the plans that the store sells, longest first', async () => {
  const billing = createBilling({
    listProducts: async () => [
      { productId: 'leapmark_pro_weekly', price: 2.99, displayPrice: '2,99 €' },
      { productId: 'leapmark_pro_annual', price: 39.99, displayPrice: '39,99 €' },
    ],
  });

  expect(await billing.getPlans()).toEqual([
    { plan: 'annual', price: 39.99, displayPrice: '39,99 €' },
    { plan: 'weekly', price: 2.99, displayPrice: '2,99 €' },
  ]);
});

it('rejects when the store sells no plan', async () => {
  const billing = createBilling({ listProducts: async () => [] });

  await expect(billing.getPlans()).rejects.toThrow('sells none');
});

it('buys the plan’s product under the account token', async () => {
  const purchaseProduct = jest.fn().mockResolvedValue({ status: 'purchased', purchaseToken: '7' });

  const result = await createBilling({ purchaseProduct }).buy('monthly', 'account-token');

  expect(purchaseProduct).toHaveBeenCalledWith('leapmark_pro_monthly', 'account-token');
  expect(result.purchase).toEqual({ billingProvider, purchaseToken: '7' });
});

it('starts a purchase beside a current one only in the App Store, which replaces it', async () => {
  const billing = createBilling({
    listPurchases: async () => ['current'],
    purchaseProduct: async () => ({ status: 'purchased', purchaseToken: 'new' }),
  });

  const { purchase } = await billing.buy('monthly', 'account-token');

  expect(purchase.purchaseToken).toBe(isIos ? 'new' : 'current');
});

it('restores the current purchases', async () => {
  const billing = createBilling({ listPurchases: async () => ['7'] });

  expect(await billing.restore()).toEqual([{ billingProvider, purchaseToken: '7' }]);
});

it('returns null when the store’s password prompt is cancelled', async () => {
  expect(await createBilling({ refreshPurchases: async () => false }).restore()).toBeNull();
});

it('finishes a purchase by its token', async () => {
  const finishPurchase = jest.fn().mockResolvedValue(undefined);

  await createBilling({ finishPurchase }).finishPurchase({ billingProvider, purchaseToken: '7' });

  expect(finishPurchase).toHaveBeenCalledWith('7');
});

it('opens the platform’s subscription page, even without the native module', async () => {
  await createStoreBilling(null).openSubscriptionSettings();

  const expectedHost = isIos ? 'apps.apple.com' : 'play.google.com';
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});
