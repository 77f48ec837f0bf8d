import type { PropsWithChildren, ReactNode } from 'react';

import { useClockValue } from '@/hooks/useClockValue';
import { getLocalDate } from '@/logic/dates';
import { TodayContext } from '@/store/TodayContext';

/** Computes the date once for all screens, because `Intl.DateTimeFormat` is slow on Hermes. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const today = useClockValue((clock) => getLocalDate(clock.getNow(), clock.getTimeZone()));
  return <TodayContext value={today}>{children}</TodayContext>;
}
