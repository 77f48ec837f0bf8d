import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasurementStats } from '@/components/measurement/MeasurementStats';
import { Disclaimer, Screen, ScreenHeader } from '@/components/ui';
import type { Attempt } from '@/hooks/measure/attempt';
import { useAttemptResult } from '@/hooks/measure/useAttemptResult';
import { calculateResult } from '@/logic/calculation';
import { exceedsReviewThreshold } from '@/logic/measure/resultSummary';
import { getMeasurementValue } from '@/logic/measurement';
import { findCurrentRecord } from '@/logic/records';
import { useMeasurements } from '@/store/MeasurementsContext';
import { spacing } from '@/theme';

import { PendingValue } from './PendingValue';
import { ReachClearance } from './ReachClearance';
import { ResultActions, returnToMarker } from './ResultActions';
import { ResultGoals } from './ResultGoals';
import { ResultValue } from './ResultValue';

export function ResultScreen({ attempt }: { attempt: Attempt }): ReactNode {
  const { id, measurementInput: input } = attempt.saveRequest;
  const { metric } = input;
  const { result, rejectionReason } = useAttemptResult(attempt);
  const { histories } = useMeasurements();
  const record = findCurrentRecord(histories[metric].filter((stored) => stored.id !== id));
  // Calculated on the device, so that pending marks are questioned too.
  const needsReview =
    record !== undefined &&
    exceedsReviewThreshold(metric, calculateResult(input, record.standingReachCm), record);

  return (
    <Screen
      header={<ScreenHeader title="Result" onBack={returnToMarker} />}
      footer={
        <ResultActions
          attempt={attempt}
          isPending={result === null}
          isRejected={rejectionReason !== null}
          needsReview={needsReview}
        />
      }
    >
      <View style={styles.value}>
        {result ? (
          <ResultValue metric={metric} result={result} previousRecord={record} />
        ) : (
          <PendingValue metric={metric} rejectionReason={rejectionReason} />
        )}
      </View>
      <MeasurementStats input={input} />
      {result && metric === 'reach' && <ReachClearance reachCm={getMeasurementValue(result)} />}
      {result && <ResultGoals metric={metric} value={getMeasurementValue(result)} />}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
