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
import { useGoalStatusText } from '@/hooks/goals/useGoalStatusText';
import { calculateGoalProgress, type Goal } from '@/logic/goal';
import { getLatestDailyBestValue } from '@/logic/goals/goalEstimate';
import type { GoalState } from '@/logic/goals/goalState';
import { formatTargetValue } from '@/logic/valueFormat';
import { useMeasurements } from '@/store/MeasurementsContext';
import type { ColorToken } from '@/theme';

import { formatGoalTitle } from './formatGoalTitle';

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

export function GoalCard({ goal, state, onPress }: Props): ReactNode {
  const { metric, baselineValue } = goal;
  const history = useMeasurements().histories[metric];
  const statusText = useGoalStatusText(goal, state);
  const title = formatGoalTitle(goal);
  const currentValue =
    state === 'active' ? (getLatestDailyBestValue(history) ?? baselineValue) : null;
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
              {baselineValue !== null &&
                `${history.length === 0 ? 'From about' : 'From'} ${formatTargetValue(metric, baselineValue)}`}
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
