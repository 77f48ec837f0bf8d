import { PLANS, type Plan } from '../entitlement';

export const APP_STORE = 'app_store';
export const PLAY_STORE = 'play_store';

/** The subscriptions' product ids, which are the same in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'leapmark_pro_annual',
  monthly: 'leapmark_pro_monthly',
  weekly: 'leapmark_pro_weekly',
};

export function findPlan(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
