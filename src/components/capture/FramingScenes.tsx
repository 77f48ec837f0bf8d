import type { ComponentType, ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { AthleteFigure } from '@/components/illustration/AthleteFigure';
import { POSES } from '@/components/illustration/poses';
import type { Metric } from '@/logic/metrics';
import type { Sport } from '@/logic/profile';
import { darkColors, fontFamily } from '@/theme';
import { gymColors } from '@/theme/gymColors';

import { FRAMING_POSES } from './framingPoses';
import { Cone, FloorShadow, GROUND_Y, Hoop, Net, Phone, Viewfinder } from './GymEquipment';

/** The look of an earlier moment of the same attempt. */
const GHOST = { bodyColor: gymColors.athlete, uniformColor: gymColors.athlete, opacity: 0.2 };
const DOTTED_LINE = {
  fill: 'none',
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeDasharray: '0.1 6',
} as const;

function getFigureColors(metric: Metric): { bodyColor: string; uniformColor: string } {
  return { bodyColor: gymColors.athlete, uniformColor: darkColors[metric] };
}

function StandingScene(): ReactNode {
  return (
    <>
      <FloorShadow x={200} radius={26} />
      <AthleteFigure pose={POSES.takeoff} x={136} y={GROUND_Y - 46} {...GHOST} />
      <AthleteFigure
        pose={FRAMING_POSES.verticalJump}
        x={200}
        y={104}
        {...getFigureColors('standing')}
      />
      <Path
        d="M234 172V138M227 145L234 138L241 145"
        fill="none"
        stroke={darkColors.standing}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Viewfinder left={96} right={264} />
      <Phone x={304} isLandscape={false} />
    </>
  );
}

function ApproachScene(): ReactNode {
  return (
    <>
      <FloorShadow x={252} radius={26} />
      <AthleteFigure pose={FRAMING_POSES.run} x={48} y={GROUND_Y - 60} {...GHOST} />
      <AthleteFigure pose={POSES.takeoff} x={148} y={GROUND_Y - 46} {...GHOST} />
      <Path d="M184 204Q252 136 320 204" stroke={darkColors.approach} {...DOTTED_LINE} />
      <AthleteFigure pose={POSES.ascent} x={256} y={96} {...getFigureColors('approach')} />
      <Viewfinder left={108} right={342} />
      <Phone x={225} isLandscape />
    </>
  );
}

function ReachScene({ sport }: { sport: Sport }): ReactNode {
  return (
    <>
      <FloorShadow x={156} radius={24} />
      {sport === 'basketball' ? <Hoop /> : <Net />}
      <Path d="M118 26H232" stroke={darkColors.reach} {...DOTTED_LINE} />
      <AthleteFigure pose={FRAMING_POSES.reach} x={160} y={112} {...getFigureColors('reach')} />
      <Viewfinder left={88} right={318} />
      <Phone x={50} isLandscape={false} />
    </>
  );
}

function SprintScene(): ReactNode {
  return (
    <>
      <FloorShadow x={270} radius={28} />
      <Path
        d={`M84 ${GROUND_Y - 22}V58H160M212 58H288V${GROUND_Y - 22}`}
        stroke={darkColors.sprint10}
        {...DOTTED_LINE}
      />
      <Text
        x={186}
        y={64}
        textAnchor="middle"
        fontFamily={fontFamily.numberBold}
        fontSize={18}
        fill={darkColors.sprint10}
      >
        10 m
      </Text>
      <AthleteFigure pose={FRAMING_POSES.sprintStart} x={52} y={GROUND_Y - 50} {...GHOST} />
      <Cone x={84} />
      <Cone x={288} />
      <AthleteFigure
        pose={FRAMING_POSES.run}
        x={272}
        y={GROUND_Y - 68}
        {...getFigureColors('sprint10')}
      />
      <Viewfinder left={12} right={348} />
      <Phone x={288} isLandscape />
    </>
  );
}

export const FRAMING_SCENES: Record<Metric, ComponentType<{ sport: Sport }>> = {
  standing: StandingScene,
  approach: ApproachScene,
  reach: ReachScene,
  sprint10: SprintScene,
};
