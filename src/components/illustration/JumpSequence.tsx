import { memo, useId, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Circle, Defs, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';

import type { Sport } from '@/logic/profile';
import { useColors } from '@/store/ThemeContext';
import { fontFamily } from '@/theme';

import { AthleteFigure } from './AthleteFigure';
import { Ball } from './Ball';
import { Illustration } from './Illustration';
import { POSES } from './poses';

const WIDTH = 360;
const FLOOR_Y = 250;
const TAKEOFF_X = 52;
const LANDING_X = 308;

/** The earlier and later video frames, with the hip position of each. */
const FADED_FRAMES = [
  { pose: POSES.takeoff, x: 38, y: 203, opacity: 0.22 },
  { pose: POSES.ascent, x: 102, y: 149, opacity: 0.42 },
  { pose: POSES.descent, x: 256, y: 147, opacity: 0.42 },
  { pose: POSES.landing, x: 294, y: 203, opacity: 0.22 },
];

const FRAME_TICKS_PATH = Array.from(
  { length: 45 },
  (_, tickIndex) => `M${4 + tickIndex * 8} ${FLOOR_Y + 6}v${tickIndex % 4 === 2 ? 11 : 6}`,
).join('');

interface Props {
  sport?: Sport;
  /** Adds the result and the names of the marks, which are legible only at a large size. */
  hasLabels?: boolean;
  style: StyleProp<ViewStyle>;
}

/** One jump as five overlaid video frames above a frame ruler. It scales to fit `style`. */
export const JumpSequence = memo(function JumpSequence({
  sport = 'basketball',
  hasLabels,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const glowId = useId();
  return (
    <Illustration viewBox={`0 0 ${WIDTH} ${FLOOR_Y + (hasLabels ? 46 : 24)}`} style={style}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={180} cy={110} r={110} fill={`url(#${glowId})`} />
      <Path
        d={`M${TAKEOFF_X} ${FLOOR_Y}Q180 104 ${LANDING_X} ${FLOOR_Y}`}

        stroke={colors.accent}
        strokeWidth={3}
        strokeDasharray="0.1 8"
      />
      {FADED_FRAMES.map((frame) => (
        <AthleteFigure
          key={frame.x}
          bodyColor={colors.accent}
          uniformColor={colors.accent}
          {...frame}
        />
      ))}
      <AthleteFigure
        pose={POSES.apex}
        x={182}
        y={114}
        bodyColor={colors.textPrimary}
        uniformColor={colors.accent}
      />
      <Ball sport={sport} x={222} y={22} />
      <Path d={`M2 ${FLOOR_Y}H${WIDTH - 2}`} stroke={colors.textSecondary} strokeWidth={1.5} />
      <Path d={FRAME_TICKS_PATH} stroke={colors.textSecondary} strokeWidth={1.2} opacity={0.5} />
      <Path
        d={`M${TAKEOFF_X} ${FLOOR_Y}v21M${LANDING_X} ${FLOOR_Y}v21`}
        stroke={colors.accent}
        strokeWidth={4}
      />
      {hasLabels && <Labels />}
    </Illustration>
  );
});

function Labels(): ReactNode {
  const colors = useColors();
  const markLabelProps = {
    y: FLOOR_Y + 40,
    fill: colors.textSecondary,
    fontFamily: fontFamily.semibold,
    fontSize: 14,
    textAnchor: 'middle',
  } as const;
  return (
    <>
      <Path
        d={`M180 184V${FLOOR_Y - 5}m-4-5l4 5 4-5M176 189l4-5 4 5`}

        stroke={colors.textPrimary}
        strokeWidth={1.5}
      />
      <Rect x={135} y={200} width={90} height={30} rx={15} fill={colors.textPrimary} />
      <Text
        x={180}
        y={221}
        fill={colors.background}
        fontFamily={fontFamily.numberBold}
        fontSize={17}
        textAnchor="middle"
      >
        62.4 cm
      </Text>
      <Text x={TAKEOFF_X} {...markLabelProps}>
        Takeoff
      </Text>
      <Text x={LANDING_X} {...markLabelProps}>
        Landing
      </Text>
    </>
  );
}
