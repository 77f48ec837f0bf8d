import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import {
  FREE_HISTORY_DAY_COUNT,
  FREE_MONTHLY_CARD_LIMIT,
  type FreeLimit,
} from '@/logic/freeLimits';
import { spacing } from '@/theme';

import { RisingArcs } from './RisingArcs';

const DEFAULT_TITLE = 'Train without limits';
const LIMIT_TEXTS: Record<FreeLimit, { reason: string; title: string }> = {
  measurements: { reason: 'Today’s free result is used', title: 'Keep every attempt' },
  history: {
    reason: `Free shows the last ${FREE_HISTORY_DAY_COUNT} days`,
    title: 'See your full history',
  },
  goals: { reason: 'Free has one active goal', title: 'Chase every goal' },
  cards: {
    reason: `This month’s ${FREE_MONTHLY_CARD_LIMIT} free cards are used`,
    title: 'Share every record',
  },
  workouts: { reason: 'Recommended workouts need Pro', title: 'Train for your position' },
};

interface Props {
  limit?: FreeLimit;
  hasDrawing: boolean;
}

export function PaywallHero({ limit, hasDrawing }: Props): ReactNode {
  const text = limit && LIMIT_TEXTS[limit];
  return (
    <View style={styles.hero}>
      {hasDrawing && <RisingArcs />}
      {text && <Badge label={text.reason} icon={Lock} color="accent" />}
      <AppText role="heading" variant="title" align="center">
        {text?.title ?? DEFAULT_TITLE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
