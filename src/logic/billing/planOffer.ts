import type { Plan } from '../entitlement';
import { FLOAT_TOLERANCE } from '../numbers';

export interface PlanOffer {
  plan: Plan;
  /** The price of one billing period, in the storefront's currency. */
  price: number;
  /** `price` as the store formats it. */
  displayPrice: string;
}

/**
 * Returns how much less the annual plan costs than twelve months of the monthly plan, in percent.
 * It is rounded down, so it never overstates, and is null when there is no saving to show.
 */
export function calculateAnnualSavingPercent(offers: PlanOffer[]): number | null {
  const annualOffer = offers.find(({ plan }) => plan === 'annual');
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (!annualOffer || !monthlyOffer) return null;

  const savingRatio = 1 - annualOffer.price / (12 * monthlyOffer.price);
  const savingPercent = Math.floor(100 * savingRatio + FLOAT_TOLERANCE);
  return savingPercent > 0 ? savingPercent : null;
}
