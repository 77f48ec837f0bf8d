import { formatLocalDate } from '../dateFormat';
import { getLocalDate } from '../dates';
import type { Entitlement } from '../entitlement';

/** Returns when Pro renews, ends or ended. `isPro` is the current result of `isProAt`. */
export function describePlanStatus(
  entitlement: Entitlement | null,
  isPro: boolean,
  timeZone: string,
): string {
  if (!entitlement?.expiresAt) return 'All four metrics, free forever';
  // A refund ends Pro before `expiresAt`.
  if (!entitlement.isPro) return 'Pro has ended. All your data is kept.';

  const date = formatLocalDate(getLocalDate(entitlement.expiresAt, timeZone), 'd MMMM yyyy');
  const willRenew = entitlement.purchase?.willRenew;
  if (isPro) return willRenew ? `Renews on ${date}` : `Ends on ${date}`;
  return willRenew
    ? `Pro returns once the store confirms the renewal of ${date}.`
    : `Pro ended on ${date}. All your data is kept.`;
}
