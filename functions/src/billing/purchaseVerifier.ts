import type { EpochMs } from '@/logic/dates';

/** Two of these fit within the app's 15 s request timeout. */
export const STORE_TIMEOUT_MS = 6000;

/** What a store's server reports about a subscription to this app. */
export interface StoreSubscription {
  /** Stable across renewals, and itself a valid `purchaseToken`. */
  purchaseId: string;
  productId: string;
  /** Null for a purchase made outside the app, such as a redeemed offer code. */
  accountToken: string | null;
  /** Includes a billing grace period. */
  expiresAt: EpochMs;
  willRenew: boolean;
  isRevoked: boolean;
}

/**
 * Returns null when the store knows no paid subscription to this app for `purchaseToken`. Rejects
 * when the store gives no trustworthy answer.
 */
export type PurchaseVerifier = (purchaseToken: string) => Promise<StoreSubscription | null>;

/** The verifiers of the configured stores, by `billingProvider`. */
export type PurchaseVerifiers = Map<string, PurchaseVerifier>;
