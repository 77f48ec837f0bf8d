import { useKeepAwake } from 'expo-keep-awake';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText, Button, Card, IconTile } from '@/components/ui';
import { useRestCountdown } from '@/hooks/workouts/useRestCountdown';
import type { EpochMs } from '@/logic/dates';
import { formatMinutesAndSeconds } from '@/logic/durationFormat';
import { spacing } from '@/theme';

const EXTENSION_S = 15;

interface Props {
  endsAt: EpochMs;
  onChange(endsAt: EpochMs | null): void;
}

function RestCard({ endsAt, remainingS, onChange }: Props & { remainingS: number }): ReactNode {
  // Auto-lock would suspend the app before it can signal the end of the rest.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Above the keyboard of a small phone, the timer would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) return null;
  return (
    <Card style={styles.card}>
      <IconTile icon={Timer} />
      <View
        accessible
        role="timer"
        aria-label={`Rest: ${formatMinutesAndSeconds(remainingS)}`}
        style={styles.countdown}
      >
        <AppText variant="caption" color="textSecondary">
          Rest
        </AppText>
        <AppText variant="numberLarge" style={styles.time}>
          {formatMinutesAndSeconds(remainingS)}
        </AppText>
      </View>
      <Button
        label={`+${EXTENSION_S} s`}
        aria-label={`Rest ${EXTENSION_S} seconds longer`}
        variant="secondary"
        isCompact
        onPress={() => onChange(endsAt + EXTENSION_S * 1000)}
        style={styles.button}
      />
      <Button
        label="Skip"
        aria-label="Skip rest"
        variant="secondary"
        isCompact
        onPress={() => onChange(null)}
        style={styles.button}
      />
    </Card>
  );
}

export function RestTimer(props: Props): ReactNode {
  const remainingS = useRestCountdown(props.endsAt);
  return remainingS > 0 && <RestCard {...props} remainingS={remainingS} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  countdown: { flex: 1, marginLeft: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
  button: { paddingHorizontal: spacing.md },
});
