import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, Notice, Row } from '@/components/ui';
import { POSITION_LABELS } from '@/constants/profileLabels';
import { useToday } from '@/hooks/useToday';
import { useRecommendedPlan } from '@/hooks/workouts/useRecommendedPlan';
import { useWorkoutLogs } from '@/hooks/workouts/useWorkoutLogs';
import { formatCount } from '@/logic/valueFormat';
import type { RecommendedWorkout } from '@/logic/workout';
import { selectWorkoutsDoneThisWeek } from '@/logic/workouts/recommendedPlan';
import { estimateDurationMin } from '@/logic/workouts/workoutFormat';

import { CardList } from '../CardList';
import { FOCUS_DISPLAY } from '../focusDisplay';
import { GuidanceDisclaimer } from '../GuidanceDisclaimer';
import { ListSkeleton } from '../ListSkeleton';
import { WorkoutRow } from './WorkoutRow';

function PlanRow({ workout, isDone }: { workout: RecommendedWorkout; isDone: boolean }): ReactNode {
  const { dayNumber, focus } = workout.recommendation;
  const status = isDone
    ? 'Done this week'
    : `${FOCUS_DISPLAY[focus].label} · ${estimateDurationMin(workout.exercises)}\u00A0min`;
  return (
    <WorkoutRow
      workout={workout}
      subtitle={`Day ${dayNumber} · ${status}`}
      tile={isDone ? { icon: Check, color: 'success' } : FOCUS_DISPLAY[focus]}
    />
  );
}

export function RecommendedPlan(): ReactNode {
  const { workouts, isLoading, errorMessage, retry } = useRecommendedPlan();
  const doneWorkouts = selectWorkoutsDoneThisWeek(workouts, useWorkoutLogs(), useToday());
  const criteria = workouts[0]?.recommendation.criteria;

  if (isLoading) return <ListSkeleton label="Building your plan" />;
  return (
    <>
      {errorMessage !== null && (
        <Card>
          <Notice
            severity="warning"
            message={`Your plan couldn’t be ${criteria ? 'updated' : 'loaded'}. ${errorMessage}`}
          />
          <Button label="Try again" variant="secondary" isCompact onPress={retry} />
        </Card>
      )}
      {criteria && (
        <>
          <CardList>
            <View>
              <Row>
                <AppText
                  variant="heading"
                  style={styles.title}
                >{`${POSITION_LABELS[criteria.position]} plan`}</AppText>
                {doneWorkouts.length > 0 && (
                  <Badge
                    label={`${doneWorkouts.length} of ${workouts.length}`}
                    color="success"
                    icon={Check}
                  />
                )}
              </Row>
              <AppText variant="secondary" color="textSecondary">
                {`${formatCount(criteria.trainingDaysPerWeek, 'day')} a week · Ages ${criteria.ageBand.replace('-', '–')}`}
              </AppText>
            </View>
            {workouts.map((workout) => (
              <PlanRow key={workout.id} workout={workout} isDone={doneWorkouts.includes(workout)} />
            ))}
          </CardList>
          <GuidanceDisclaimer />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
