import { z } from 'zod';

import { epochMsSchema, type EpochMs } from './dates';

export const PLANS = ['annual', 'monthly', 'weekly'] as const;
export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  userId: z.string(),
  /** Stays true after `expiresAt`, so that earlier times still count as Pro. A refund clears it. */
  isPro: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  expiresAt: epochMsSchema.nullable(),
  /** Absent when an administrator granted Pro. */
  purchase: z
    .object({
      billingProvider: z.string(),
      id: z.string(),
      willRenew: z.boolean(),
      verifiedAt: epochMsSchema,
    })
    .optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The one definition of Pro, used by the app and the server. */
export function isProAt(entitlement: Entitlement | null, time: EpochMs): boolean {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return false;
  return entitlement.expiresAt > time;
}

const storePurchaseSchema = z.strictObject({
  billingProvider: z.string().max(32),
  /** An App Store transaction id or a Google Play purchase token. */
  purchaseToken: z.string().min(1).max(1024),
});
export type StorePurchase = z.infer<typeof storePurchaseSchema>;

export const syncEntitlementContract = {
  request: storePurchaseSchema,
  response: z.object({ isPro: z.boolean() }),
};
