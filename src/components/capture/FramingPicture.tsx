import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Metric } from '@/logic/metrics';
import type { Sport } from '@/logic/profile';
import { radius } from '@/theme';
import { gymColors } from '@/theme/gymColors';

import { FRAMING_GUIDES } from './framingGuides';
import { FRAMING_SCENES } from './FramingScenes';

/** The wall and floor extend beyond the view box, so they fill a picture of any aspect ratio. */
function Gym(): ReactNode {
  const wallGradientId = useId();
  const floorGradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={wallGradientId} x2={0} y1={0} y2={180} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={gymColors.wallTop} />
          <Stop offset={1} stopColor={gymColors.wall} />
        </LinearGradient>
        <LinearGradient
          id={floorGradientId}
          x2={0}
          y1={188}
          y2={260}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={gymColors.floorFar} />
          <Stop offset={1} stopColor={gymColors.floor} />
        </LinearGradient>
      </Defs>
      <Path d="M-360 -200H720V188H-360Z" fill={`url(#${wallGradientId})`} />
      <Path d="M-360 188H720V460H-360Z" fill={`url(#${floorGradientId})`} />
      <Path d="M-360 186H720" stroke={gymColors.baseboard} strokeWidth={5} />
      <Path
        d="M56 189L-100 340M304 189L460 340M-360 232H720"
        stroke={gymColors.line}
        strokeWidth={1.5}
        opacity={0.35}
      />
    </>
  );
}

export function FramingPicture({ metric, sport }: { metric: Metric; sport: Sport }): ReactNode {
  const Scene = FRAMING_SCENES[metric];
  return (
    <View
      accessible
      role="img"
      aria-label={FRAMING_GUIDES[metric].pictureLabel}
      style={styles.picture}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 260" style={StyleSheet.absoluteFill}>
        <Gym />
        <Scene sport={sport} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 340,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
