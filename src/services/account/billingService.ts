import type { PlanOffer } from '@/logic/billing/planOffer';
import type { Plan, StorePurchase } from '@/logic/entitlement';

/** `pending` awaits a parent's approval or a delayed payment method. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'denied' };

/** The phone's store. It reports purchases; only the server decides what they grant. */
export interface BillingService {
  readonly billingProvider: string;
  /** Rejects when the store is unavailable or offers no plan. */
  getPlans(): Promise<PlanOffer[]>;
  buy(plan: Plan, accountToken: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but may ask for the store password. Returns null if the user cancels. */
  restore(): Promise<StorePurchase[] | null>;
  /** Returns the store account's current and unfinished subscriptions, without any prompt. */
  getEntitlement(): Promise<StorePurchase[]>;
  /** Tells the store that `purchase` was delivered. Safe to repeat. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}
