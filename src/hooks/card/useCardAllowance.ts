import { useIsPro } from '@/hooks/useEntitlement';
import { useToday } from '@/hooks/useToday';
import { getLocalMonth } from '@/logic/dates';
import { FREE_MONTHLY_CARD_LIMIT } from '@/logic/freeLimits';
import { useSessionValue } from '@/store/SessionContext';

export interface CardAllowance {
  currentMonth: string;
  /** The measurements that got a card in `currentMonth`. */
  measurementIds: string[];
  isLimitReached: boolean;
}

export function useCardAllowance(): CardAllowance {
  const cards = useSessionValue(({ cache }) => cache.cards.value);
  const currentMonth = getLocalMonth(useToday());
  const isPro = useIsPro();
  const measurementIds = (cards ?? [])
    .filter(({ localMonth }) => localMonth === currentMonth)
    .map(({ measurementId }) => measurementId);
  return {
    currentMonth,
    measurementIds,
    isLimitReached: !isPro && measurementIds.length >= FREE_MONTHLY_CARD_LIMIT,
  };
}
