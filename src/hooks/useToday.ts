import { getLocalDate, type LocalDate } from '@/logic/dates';

import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue((clock) => getLocalDate(clock.getNow(), clock.getTimeZone()));
}
