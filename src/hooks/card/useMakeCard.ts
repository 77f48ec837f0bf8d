import { router } from 'expo-router';

import { openPaywall } from '@/hooks/navigation';
import { getLocalMonth } from '@/logic/dates';
import type { Measurement } from '@/logic/measurement';

import { useCardAllowance } from './useCardAllowance';

export function openCard(measurementId: string): void {
  router.navigate({ pathname: '/card/[measurementId]', params: { measurementId } });
}

/** Returns a function that opens a saved measurement's card, or the paywall at the free limit. */
export function useMakeCard(): (measurement: Pick<Measurement, 'id' | 'localDate'>) => void {
  const { currentMonth, measurementIds, isLimitReached } = useCardAllowance();
  return ({ id, localDate }) => {
    // Only the server knows whether an older measurement got its card in an earlier month.
    const isNewCard = getLocalMonth(localDate) === currentMonth && !measurementIds.includes(id);
    if (isNewCard && isLimitReached) openPaywall('cards');
    else openCard(id);
  };
}
