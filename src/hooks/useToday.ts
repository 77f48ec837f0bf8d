import type { LocalDate } from '@/logic/dates';
import { TodayContext } from '@/store/TodayContext';
import { useRequiredContext } from '@/store/useRequiredContext';

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
