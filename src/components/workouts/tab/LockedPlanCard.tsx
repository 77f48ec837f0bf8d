import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Button, Card, Row } from '@/components/ui';
import { POSITION_LABELS } from '@/constants/profileLabels';
import { openPaywall } from '@/hooks/navigation';
import { useProfile } from '@/hooks/useProfile';
import { formatCount } from '@/logic/valueFormat';

import { FOCUS_DISPLAY } from '../focusDisplay';

export function LockedPlanCard(): ReactNode {
  const { position, trainingDaysPerWeek } = useProfile();
  return (
    <Card>
      <Row>
        <AppText
          variant="heading"
          style={styles.title}
        >{`${POSITION_LABELS[position]} plan`}</AppText>
        <Badge label="Pro" color="accent" icon={Lock} />
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {`${formatCount(trainingDaysPerWeek, 'session')} a week for your position and age, with a technique tip for every exercise.`}
      </AppText>
      <Row style={styles.badges}>
        <Badge {...FOCUS_DISPLAY.jump} />
        <Badge {...FOCUS_DISPLAY.strength} />
        <Badge {...FOCUS_DISPLAY.speed} />
      </Row>
      <Button
        label="Unlock with Pro"
        variant="secondary"
        isCompact
        onPress={() => openPaywall('workouts')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  badges: { flexWrap: 'wrap' },
});
