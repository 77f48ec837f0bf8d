import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { useRepeatingPress } from '@/hooks/marker/useRepeatingPress';
import { playSelectionHaptic } from '@/services/haptics';
import { useStyles } from '@/store/ThemeContext';
import { radius, type ThemeColors } from '@/theme';
import type { FramePlayer } from '@/video/FramePlayer';

interface Props {
  player: FramePlayer;
}

interface StepButtonProps extends Props {
  label: string;
  frameOffset: number;
}

function StepButton({
  player,
  label,
  frameOffset,
  children,
}: PropsWithChildren<StepButtonProps>): ReactNode {
  const styles = useStyles(createStyles);
  const pressProps = useRepeatingPress(() => {
    if (player.stepBy(frameOffset)) playSelectionHaptic();
  });
  const isSingleStep = Math.abs(frameOffset) === 1;
  return (
    <Touchable label={label} style={[styles.button, isSingleStep && styles.wide]} {...pressProps}>
      {children}
    </Touchable>
  );
}

export function TransportControls({ player }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const isPlaying = usePlayerValue(player, (state) => state.isPlaying);
  return (
    <Row>
      <StepButton player={player} label="Rewind 10 frames" frameOffset={-10}>
        <AppText variant="secondaryStrong">−10</AppText>
      </StepButton>
      <StepButton player={player} label="Previous frame" frameOffset={-1}>
        <Icon icon={ChevronLeft} size="lg" />
      </StepButton>
      <Touchable
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? player.pause() : player.play())}
        style={styles.button}
      >
        <Icon icon={isPlaying ? Pause : Play} />
      </Touchable>
      <StepButton player={player} label="Next frame" frameOffset={1}>
        <Icon icon={ChevronRight} size="lg" />
      </StepButton>
      <StepButton player={player} label="Forward 10 frames" frameOffset={10}>
        <AppText variant="secondaryStrong">+10</AppText>
      </StepButton>
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    button: {
      minWidth: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    wide: { flex: 1 },
  });
