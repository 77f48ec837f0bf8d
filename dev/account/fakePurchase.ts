import { z } from 'zod';

export const FAKE_BILLING_PROVIDER = 'fake';

/** The fake store has no server, so its purchase token is the JSON of this state. */
export const fakeSubscriptionSchema = z.object({
  purchaseId: z.string(),
  productId: z.string(),
  accountToken: z.string().nullable(),
  expiresAt: z.number(),
  willRenew: z.boolean(),
  isRevoked: z.boolean(),
});
export type FakeSubscription = z.infer<typeof fakeSubscriptionSchema>;
