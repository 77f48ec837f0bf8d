import { v4 as createUuid } from 'uuid';

import type { PlanOffer } from '@/logic/billing/planOffer';
import { PRODUCT_IDS } from '@/logic/billing/products';
import { MS_PER_DAY } from '@/logic/dates';
import type { Plan, StorePurchase } from '@/logic/entitlement';
import type { BillingService, PurchaseResult } from '@/services/account/billingService';

import { FAKE_BILLING_PROVIDER, type FakeSubscription } from './account/fakePurchase';

const DELAY_MS = 20_000;
const PLAN_DAY_COUNTS: Record<Plan, number> = { annual: 365, monthly: 30, weekly: 7 };
const OFFERS: PlanOffer[] = [
  { plan: 'annual', price: 39.99, displayPrice: '$39.99' },
  { plan: 'monthly', price: 6.99, displayPrice: '$6.99' },
  { plan: 'weekly', price: 2.99, displayPrice: '$2.99' },
];

/** `delay` grants after 20 s. `defer` awaits `approvePendingPurchase`. */
export type PurchaseOutcome = 'grant' | 'deny' | 'delay' | 'defer' | 'cancel';

function encodePurchase(subscription: FakeSubscription): StorePurchase {
  return { billingProvider: FAKE_BILLING_PROVIDER, purchaseToken: JSON.stringify(subscription) };
}

/** A store account in memory. Tests and the dev entry set the public fields. */
export class FakeBilling implements BillingService {
  readonly billingProvider = FAKE_BILLING_PROVIDER;
  isAvailable = true;
  subscription: FakeSubscription | null = null;
  finishedPurchases: StorePurchase[] = [];
  chooseOutcome = async (): Promise<PurchaseOutcome> => 'grant';
  /** Returns what the user changes on the store's subscription page. */
  chooseChanges = async (): Promise<Partial<FakeSubscription>> => ({});

  private pendingSubscription: FakeSubscription | null = null;

  async getPlans(): Promise<PlanOffer[]> {
    this.assertAvailable();
    return OFFERS;
  }

  async buy(plan: Plan, accountToken: string): Promise<PurchaseResult> {
    this.assertAvailable();
    const outcome = await this.chooseOutcome();
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'deny') return { status: 'denied' };
    if (outcome === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));

    const subscription = {
      purchaseId: createUuid(),
      productId: PRODUCT_IDS[plan],
      accountToken,
      expiresAt: Date.now() + PLAN_DAY_COUNTS[plan] * MS_PER_DAY,
      willRenew: true,
      isRevoked: false,
    };
    if (outcome === 'defer') {
      this.pendingSubscription = subscription;
      return { status: 'pending' };
    }
    this.subscription = subscription;
    return { status: 'purchased', purchase: encodePurchase(subscription) };
  }

  restore(): Promise<StorePurchase[]> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StorePurchase[]> {
    this.assertAvailable();
    return this.subscription ? [encodePurchase(this.subscription)] : [];
  }

  async finishPurchase(purchase: StorePurchase): Promise<void> {
    this.finishedPurchases.push(purchase);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.updateSubscription(await this.chooseChanges());
  }

  updateSubscription(changes: Partial<FakeSubscription>): void {
    if (this.subscription) this.subscription = { ...this.subscription, ...changes };
  }

  approvePendingPurchase(): void {
    this.subscription = this.pendingSubscription ?? this.subscription;
    this.pendingSubscription = null;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('The fake store is unavailable');
  }
}
