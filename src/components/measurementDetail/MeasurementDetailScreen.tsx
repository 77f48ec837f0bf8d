import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MeasurementStats } from '@/components/measurement/MeasurementStats';
import { Button, Disclaimer, Notice, Row, Screen, ScreenHeader } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useMakeCard } from '@/hooks/card/useMakeCard';
import { navigateBack } from '@/hooks/navigation';
import { useDeleteMeasurement } from '@/hooks/progress/useDeleteMeasurement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isLowFrameRate, RECOMMENDED_MIN_FPS } from '@/logic/calculation';
import type { Measurement } from '@/logic/measurement';

import { MarksCard } from './MarksCard';
import { MeasurementHero } from './MeasurementHero';
import { MeasurementStill } from './MeasurementStill';

interface Props {
  measurement: Measurement;
  currentRecord: Measurement;
}

export function MeasurementDetailScreen({ measurement, currentRecord }: Props): ReactNode {
  const makeCard = useMakeCard();
  const deleteMeasurement = useDeleteMeasurement();
  const deletion = useAsyncAction(() => {
    // Leaving first keeps the "deleted" state of this route from showing during the transition.
    navigateBack();
    return deleteMeasurement(measurement.id);
  });

  return (
    <Screen
      header={<ScreenHeader title={METRIC_DISPLAY[measurement.metric].name} />}
      footer={
        <Row>
          <Button
            label="Delete"
            icon={Trash2}
            variant="destructive"
            onPress={() => deletion.run()}
          />
          <Button
            label="Make card"
            icon={Share2}
            style={styles.cardButton}
            onPress={() => makeCard(measurement)}
          />
        </Row>
      }
    >
      <MeasurementHero measurement={measurement} currentRecord={currentRecord} />
      <MarksCard input={measurement} />
      <MeasurementStats input={measurement} />
      {isLowFrameRate(measurement.fps) && (
        <Notice
          severity="warning"
          message={`This video was below ${RECOMMENDED_MIN_FPS} fps, so the result is less precise.`}
        />
      )}
      <MeasurementStill measurementId={measurement.id} />
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cardButton: { flex: 1 },
});
