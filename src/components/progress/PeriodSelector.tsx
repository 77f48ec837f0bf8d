import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { isPeriodLocked, PERIOD_LABELS, PERIODS, type Period } from '@/logic/progress/periods';
import { useColors, useStyles } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing, type ThemeColors } from '@/theme';

/** The five labels and four locks share one row of a 360 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

interface Props {
  selectedPeriod: Period;
  isPro: boolean;
  onSelect(period: Period): void;
}

export function PeriodSelector({ selectedPeriod, isPro, onSelect }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Period" style={styles.track}>
      {PERIODS.map((period) => {
        const label = PERIOD_LABELS[period];
        const isSelected = period === selectedPeriod;
        const isLocked = isPeriodLocked(period, isPro);
        return (
          <Touchable
            key={period}
            role="radio"
            label={isLocked ? `${label}, locked` : label}
            aria-checked={isSelected}
            onPress={() => onSelect(period)}
            style={[
              styles.segment,
              // A width that ignores the font weight keeps the labels still on a switch.
              isPro && { flexGrow: label.length, flexBasis: 0 },
              isLocked && styles.lockedSegment,
            ]}
          >
            {isSelected && <View style={styles.indicator} />}
            {isLocked && <Lock size={11} color={colors.textSecondary} />}
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'background' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingHorizontal: spacing.sm,
    },
    lockedSegment: { paddingHorizontal: 0 },
    indicator: {
      position: 'absolute',
      inset: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.textPrimary,
    },
    label: { flexShrink: 1 },
  });
