import { useMemo } from 'react';

import { formatDayAndMonth } from '@/logic/dateFormat';
import { getLocalDate } from '@/logic/dates';
import type { Goal } from '@/logic/goal';
import { formatEstimateSummary } from '@/logic/goals/estimateText';
import { estimateGoalDate } from '@/logic/goals/goalEstimate';
import type { GoalState } from '@/logic/goals/goalState';
import { useMeasurements } from '@/store/MeasurementsContext';
import { useServices } from '@/store/ServicesContext';

import { useToday } from '../useToday';

/** Returns the line under a goal's title: its estimate while it is active, otherwise its state. */
export function useGoalStatusText(goal: Goal, state: GoalState): string {
  const { clock } = useServices();
  const history = useMeasurements().histories[goal.metric];
  const today = useToday();

  return useMemo(() => {
    if (state === 'paused') return 'Paused on the free plan';
    if (state === 'archived') return 'Reactivate it any time';
    if (goal.achievedAt !== null) {
      const achievedDate = getLocalDate(goal.achievedAt, clock.getTimeZone());
      return `Achieved on ${formatDayAndMonth(achievedDate, today)}`;
    }
    return formatEstimateSummary(estimateGoalDate(goal, history, today), today);
  }, [goal, state, history, today, clock]);
}
