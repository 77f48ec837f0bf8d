import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { darkColors } from '@/theme';
import { gymColors } from '@/theme/gymColors';

/** The y coordinate at which athletes and equipment touch the floor. */
export const GROUND_Y = 208;

const NET_MESH_PATH =
  range(232, 297, 8).reduce((path, x) => `${path}M${x} 62V102`, '') +
  range(70, 103, 8).reduce((path, y) => `${path}M224 ${y}H300`, '');

export function FloorShadow({ x, radius }: { x: number; radius: number }): ReactNode {
  return <Ellipse cx={x} cy={GROUND_Y} rx={radius} ry={4} fill={gymColors.shadow} opacity={0.28} />;
}

export function Cone({ x }: { x: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${GROUND_Y})`}>
      <Path d="M-2 -17H2L7 0H10V3H-10V0H-7Z" fill={darkColors.accent} />
      <Path d="M-3.6 -11H3.6L4.9 -7H-4.9Z" fill={gymColors.athlete} />
    </G>
  );
}

export function Hoop(): ReactNode {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={`M248 44L286 66V${GROUND_Y}`} stroke={gymColors.equipment} strokeWidth={6} />
      <Path
        d="M207 47L214 72M217 47L220 72M229 47L226 72M239 47L232 72M210 56H236M212 65H234"
        stroke={gymColors.athlete}
        strokeWidth={1.2}
        opacity={0.7}
      />
      <Path d="M205 46H245" stroke={darkColors.accent} strokeWidth={3.5} />
      <Path d="M247 22V58" stroke={gymColors.athlete} strokeWidth={4} />
    </G>
  );
}

export function Net(): ReactNode {
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={NET_MESH_PATH} stroke={gymColors.athlete} strokeWidth={0.8} opacity={0.5} />
      <Path d="M224 62H300" stroke={gymColors.athlete} strokeWidth={3.5} />
      <Path
        d={`M224 58V${GROUND_Y}M300 58V${GROUND_Y}`}
        stroke={gymColors.equipment}
        strokeWidth={4}
      />
    </G>
  );
}

/** The recording phone on a small tripod in the foreground. */
export function Phone({ x, isLandscape }: { x: number; isLandscape: boolean }): ReactNode {
  const [width, height] = isLandscape ? [32, 18] : [18, 32];
  return (
    <G transform={`translate(${x} 240)`}>
      <Path
        d="M0 0V12M0 2L-9 12M0 2L9 12"
        stroke={gymColors.phone}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect
        x={-width / 2}
        y={-height}
        width={width}
        height={height}
        rx={4}
        fill={gymColors.wall}
        stroke={gymColors.phone}
        strokeWidth={2.5}
      />
      <Circle cy={-height / 2} r={3} fill={darkColors.error} />
    </G>
  );
}

/** The corners of what the camera must see. */
export function Viewfinder({ left, right }: { left: number; right: number }): ReactNode {
  const top = 12;
  const bottom = GROUND_Y + 12;
  return (
    <Path
      d={
        `M${left} ${top + 20}v-12q0 -8 8 -8h12M${right} ${top + 20}v-12q0 -8 -8 -8h-12` +
        `M${left} ${bottom - 20}v12q0 8 8 8h12M${right} ${bottom - 20}v12q0 8 -8 8h-12`
      }
      fill="none"
      stroke={gymColors.athlete}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  );
}
