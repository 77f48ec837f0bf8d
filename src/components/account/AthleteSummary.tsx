import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, StatTiles } from '@/components/ui';
import { POSITION_LABELS, SPORT_LABELS } from '@/constants/profileLabels';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { calculateAgeYears } from '@/logic/profile';
import { spacing } from '@/theme';

import { SportBall } from './SportBall';

export function AthleteSummary(): ReactNode {
  const { email, sport, position, birthDate, standingReachCm, trainingDaysPerWeek } = useProfile();
  const today = useToday();
  return (
    <>
      <Row gap="lg" style={styles.identity}>
        <SportBall sport={sport} />
        <View style={styles.text}>
          <AppText variant="sectionLabel" color="accent">
            {SPORT_LABELS[sport]}
          </AppText>
          <AppText variant="heading">{POSITION_LABELS[position]}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {email}
          </AppText>
        </View>
      </Row>
      <StatTiles
        stats={[
          { label: 'Age', value: `${calculateAgeYears(birthDate, today)}` },
          { label: 'Standing reach', value: standingReachCm ? `${standingReachCm} cm` : 'Not set' },
          { label: 'Days/week', value: `${trainingDaysPerWeek}` },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: spacing.xs },
  text: { flex: 1 },
});
