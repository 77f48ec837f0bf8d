import { least } from 'd3-array';

import type { Goal } from '../goal';
import { calculateImprovement, type Metric } from '../metrics';
import type { Sport } from '../profile';
import { REFERENCE_HEIGHTS } from '../referenceHeights';
import { formatTargetValue } from '../valueFormat';

/** A value to compare the series with. */
export interface Guide {
  kind: 'goal' | 'reference';
  value: number;
  label: string;
}

/** Returns the nearest active goal of `metric` and, for the reach, the net or hoop heights. */
export function selectGuides(metric: Metric, activeGoals: readonly Goal[], sport: Sport): Guide[] {
  function createGuide(kind: Guide['kind'], name: string, value: number): Guide {
    return { kind, value, label: `${name} ${formatTargetValue(metric, value)}` };
  }

  const nearestGoal = least(
    activeGoals.filter((goal) => goal.metric === metric),
    ({ targetValue }) => calculateImprovement(metric, targetValue, 0),
  );
  const referenceHeights = metric === 'reach' ? REFERENCE_HEIGHTS[sport] : [];
  return [
    ...(nearestGoal ? [createGuide('goal', 'Goal', nearestGoal.targetValue)] : []),
    ...referenceHeights.map(({ label, heightCm }) => createGuide('reference', label, heightCm)),
  ];
}
