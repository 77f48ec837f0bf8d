import { z } from 'zod';

import { epochMsSchema, type EpochMs } from './dates';

export const PLANS = ['annual', 'monthly', 'weekly'] as const;
export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  userId: z.string(),
  isPro: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  expiresAt: epochMsSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The one definition of Pro, used by the app and the server. */
export function isProAt(entitlement: Entitlement | null, time: EpochMs): boolean {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return false;
  return entitlement.expiresAt > time;
}

export const syncEntitlementContract = {
  request: z.strictObject({
    billingProvider: z.string().max(32),
    purchaseToken: z.string().min(1).max(8192),
  }),
  response: z.object({ isPro: z.boolean() }),
};
