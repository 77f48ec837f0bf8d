import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import {
  AppText,
  Card,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  Skeleton,
  TouchableCard,
} from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useBaselineText } from '@/hooks/goals/useBaselineText';
import { useGoalStatusText } from '@/hooks/goals/useGoalStatusText';
import { getLatestDailyBestValue } from '@/logic/dailyBests';
import { calculateGoalProgress, getValidBaselineValue, type Goal } from '@/logic/goal';
import type { GoalState } from '@/logic/goals/goalState';
import { formatTargetValue } from '@/logic/valueFormat';
import { useMeasurements } from '@/store/MeasurementsContext';
import type { ColorToken } from '@/theme';

const NO_BREAK_SPACE = '\u00A0';

const STATE_ICONS: Record<GoalState, { icon: LucideIcon; iconColor: ColorToken }> = {
  active: { icon: Target, iconColor: 'success' },
  paused: { icon: Lock, iconColor: 'textSecondary' },
  achieved: { icon: CircleCheck, iconColor: 'success' },
  archived: { icon: Archive, iconColor: 'textSecondary' },
};

interface Props {
  goal: Goal;
  state: GoalState;
  onPress(): void;
}

/** Returns "Standing jump 54 cm". A line break never separates the value from its unit. */
function formatGoalTitle({ metric, targetValue }: Goal): string {
  const targetText = formatTargetValue(metric, targetValue).replace(' ', NO_BREAK_SPACE);
  return `${METRIC_DISPLAY[metric].name} ${targetText}`;
}

export function GoalCard({ goal, state, onPress }: Props): ReactNode {
  const { metric } = goal;
  const history = useMeasurements().histories[metric];
  const statusText = useGoalStatusText(goal, state);
  const baselineText = useBaselineText(goal);
  const title = formatGoalTitle(goal);
  const currentValue =
    state === 'active' ? (getLatestDailyBestValue(history) ?? getValidBaselineValue(goal)) : null;
  const progress = currentValue === null ? null : calculateGoalProgress(goal, currentValue);
  const remainingText = progress && `${formatTargetValue(metric, progress.remainingValue)} to go`;

  return (
    <TouchableCard
      label={[title, statusText, remainingText].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <ListRow
        {...STATE_ICONS[state]}
        title={title}
        subtitle={statusText}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      />
      {progress && (
        <>
          <ProgressBar label={`Progress toward ${title}`} fraction={progress.fraction} />
          <Row justify="space-between">
            <AppText variant="caption" color="textSecondary">
              {baselineText !== null && `From ${baselineText}`}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {remainingText}
            </AppText>
          </Row>
        </>
      )}
    </TouchableCard>
  );
}

export function GoalCardSkeleton(): ReactNode {
  return (
    <Card accessible aria-label="Loading your goals">
      <Skeleton height={20} width="60%" />
      <Skeleton height={16} width="80%" />
      <Skeleton height={8} />
    </Card>
  );
}
