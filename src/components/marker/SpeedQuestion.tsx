import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Row } from '@/components/ui';
import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

interface Props {
  onNormalSpeed(): void;
  onSlowMotion(): void;
}

/** Replaces the mark buttons until the capture rate is known, so the video can be played to answer it. */
export function SpeedQuestion({ onNormalSpeed, onSlowMotion }: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          Is this video in slow motion?
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          The file doesn’t say. Play it to check.
        </AppText>
      </View>
      <Row>
        <Button
          label="Normal speed"
          variant="secondary"
          isCompact
          onPress={onNormalSpeed}
          style={styles.answer}
        />
        <Button
          label="Slow motion"
          variant="secondary"
          isCompact
          onPress={onSlowMotion}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { borderColor: colors.accent },
    text: { gap: spacing.xs },
    answer: { flex: 1, paddingHorizontal: spacing.sm },
  });
