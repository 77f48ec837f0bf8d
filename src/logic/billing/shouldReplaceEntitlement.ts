import type { EpochMs } from '../dates';
import { isProAt, type Entitlement } from '../entitlement';

type VerifiedEntitlement = Required<Entitlement> & { expiresAt: EpochMs };

/**
 * For the stored purchase, the store's latest answer counts, whatever it is. Another purchase
 * counts only if it is active and the stored entitlement does not outlast it.
 */
export function shouldReplaceEntitlement(
  stored: Entitlement | null,
  verified: VerifiedEntitlement,
  now: EpochMs,
): boolean {
  if (stored?.purchase?.id === verified.purchase.id) {
    return verified.purchase.verifiedAt >= stored.purchase.verifiedAt;
  }
  return isProAt(verified, now) && !isProAt(stored, verified.expiresAt);
}
