import { useId, type PropsWithChildren, type ReactNode } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { FRAMING_POSES } from '@/components/capture/framingPoses';
import { AthleteFigure, type Pose } from '@/components/illustration/AthleteFigure';
import { POSES } from '@/components/illustration/poses';
import type { Metric } from '@/logic/metrics';
import { darkColors } from '@/theme';

import { CARD_SIZE } from './cardLayout';

const VERTICAL_TRAIL = 'M52 122V150M60 146V180M110 150V184M118 126V156';

const ARTWORKS: Record<Metric, { pose: Pose; trailPath: string }> = {
  standing: { pose: FRAMING_POSES.verticalJump, trailPath: VERTICAL_TRAIL },
  approach: { pose: POSES.apex, trailPath: 'M14 170Q24 136 46 116M24 192Q30 176 42 164' },
  reach: { pose: FRAMING_POSES.reach, trailPath: `${VERTICAL_TRAIL}M86 19H132` },
  sprint10: { pose: FRAMING_POSES.run, trailPath: 'M34 72H66M18 90H60M30 108H68M14 126H52' },
};

/** A glow and rings in the metric's color, behind any SVG `children`. */
export function CardBackdrop({
  metric,
  children,
}: PropsWithChildren<{ metric: Metric }>): ReactNode {
  const gradientId = useId();
  const color = darkColors[metric];
  return (
    <Svg {...CARD_SIZE} viewBox="0 0 180 320">
      <Defs>
        <RadialGradient id={gradientId} cx={90} cy={104} r={150} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={0.42} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={180} height={320} fill={`url(#${gradientId})`} />
      {[48, 76, 104].map((radius) => (
        <Circle
          key={radius}
          cx={90}
          cy={104}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={0.5}
          opacity={0.25}
        />
      ))}
      {children}
    </Svg>
  );
}

/** The picture of a card whose measurement has no still on this device. */
export function CardArtwork({ metric }: { metric: Metric }): ReactNode {
  const color = darkColors[metric];
  const { pose, trailPath } = ARTWORKS[metric];
  return (
    <CardBackdrop metric={metric}>
      <Path
        testID="card-artwork"
        d={trailPath}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <AthleteFigure
        pose={pose}
        x={90}
        y={106}
        bodyColor={darkColors.textPrimary}
        uniformColor={color}
      />
    </CardBackdrop>
  );
}
