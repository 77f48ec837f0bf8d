import { range } from 'd3-array';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Ellipse, G, Path } from 'react-native-svg';

import type { Sport } from '@/logic/profile';
import { useColors } from '@/store/ThemeContext';

import { AthleteFigure } from './AthleteFigure';
import { Ball } from './Ball';
import { Illustration } from './Illustration';
import { POSES } from './poses';

const UNSELECTED_OPACITY = 0.25;
const NET_MESH_PATH = [
  ...range(23, 105, 9).map((x) => `M${x} 62V107`),
  ...range(71, 108, 9).map((y) => `M14 ${y}H113`),
].join('');
const HOOP_MESH_PATH = 'M245 45l8 30M257 45l3 30M271 45l-3 30M283 45l-8 30M248 56h32M251 67h26';

interface Props {
  sport: Sport | null;
  style: StyleProp<ViewStyle>;
}

/** An athlete between a net and a hoop, who turns toward the one for `sport`. */
export function SportScene({ sport, style }: Props): ReactNode {
  const colors = useColors();
  return (
    <Illustration viewBox="0 0 360 212" style={style}>
      <G stroke={colors.textSecondary} opacity={sport === 'basketball' ? UNSELECTED_OPACITY : 1}>
        <Path d={NET_MESH_PATH} strokeWidth={0.8} />
        <Path d="M14 62H113" stroke={colors.accent} strokeWidth={4} />
        <Path d="M14 56V204M113 56V204" strokeWidth={4} />
      </G>
      <G stroke={colors.textSecondary} opacity={sport === 'volleyball' ? UNSELECTED_OPACITY : 1}>
        <Path d={HOOP_MESH_PATH} strokeWidth={1.2} />
        <Path d="M243 44H291" stroke={colors.accent} strokeWidth={4} />
        <Path d="M293 8V58M294 38L338 68V204" strokeWidth={4} />
      </G>
      <Path d="M2 206H358" stroke={colors.textSecondary} strokeWidth={1.5} />
      <Ellipse cx={180} cy={206} rx={30} ry={4} fill={colors.accent} opacity={0.3} />
      <G transform={`translate(180 112) scale(${sport === 'volleyball' ? -1 : 1} 1)`}>
        <AthleteFigure
          pose={POSES.apex}
          x={0}
          y={0}
          bodyColor={colors.textPrimary}
          uniformColor={colors.accent}
        />
        {sport && <Ball sport={sport} x={40} y={-92} />}
      </G>
    </Illustration>
  );
}
