import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this value detaches every existing purchase from its account. */
const ACCOUNT_TOKEN_NAMESPACE = '6f1d3c52-8b0e-4a47-9c35-d27e5a94b1f8';

/** Returns the value that a store keeps with a purchase to name its buyer. StoreKit requires a UUID. */
export function getAccountToken(userId: string): string {
  return createNameBasedUuid(userId, ACCOUNT_TOKEN_NAMESPACE);
}
