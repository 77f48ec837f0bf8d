import { range } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Introduction } from '@/components/onboarding/Introduction';
import { BrandMark, IconButton, Row, Screen } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useStyles } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing, type ThemeColors } from '@/theme';

const STEP_COUNT = 4;

interface Props {
  /** From 1 to `STEP_COUNT`. */
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
}

export function SetupStep({
  stepNumber,
  title,
  message,
  footer,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles(createStyles);
  const header = (
    <Row style={styles.header}>
      <View style={styles.leading}>
        {stepNumber === 1 ? (
          <BrandMark />
        ) : (
          <IconButton label="Back" icon={ChevronLeft} size="lg" onPress={navigateBack} />
        )}
      </View>
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_COUNT}`}
        style={styles.progress}
      >
        {range(STEP_COUNT).map((stepIndex) => (
          <View
            key={stepIndex}
            style={[styles.segment, stepIndex < stepNumber && styles.reached]}
          />
        ))}
      </Row>
    </Row>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <Introduction title={title} message={message} />
      {children}
    </Screen>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    header: { minHeight: 60, paddingLeft: spacing.sm, paddingRight: spacing.lg },
    leading: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
    progress: { flex: 1 },
    segment: {
      flex: 1,
      height: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    reached: { backgroundColor: colors.accent },
    content: { paddingTop: spacing.sm },
  });
