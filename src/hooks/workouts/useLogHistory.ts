import { useMemo } from 'react';

import { selectLogHistory, type LogHistory } from '@/logic/workouts/logHistory';

import { useIsPro } from '../useEntitlement';
import { useToday } from '../useToday';
import { useWorkoutLogs } from './useWorkoutLogs';

export function useLogHistory(): LogHistory {
  const logs = useWorkoutLogs();
  const today = useToday();
  const isPro = useIsPro();
  return useMemo(() => selectLogHistory(logs, today, isPro), [logs, today, isPro]);
}
