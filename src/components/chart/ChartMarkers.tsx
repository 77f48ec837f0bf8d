import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Metric } from '@/logic/metrics';
import type { ChartLayout } from '@/logic/progress/chartLayout';
import { formatMetricValue } from '@/logic/valueFormat';
import { useColors } from '@/store/ThemeContext';
import { RECORD_FILL_COLOR } from '@/theme/chartColors';

import { ATTEMPT_OPACITY, getCirclePath, getDiamondPath, getOverflowPath } from './markerPaths';

interface Props {
  layout: ChartLayout;
  metric: Metric;
}

export function ChartMarkers({ layout, metric }: Props): ReactNode {
  const colors = useColors();
  const { size, points, attempts, dotMarkers, recordMarkers } = layout;
  const [newestRecord] = recordMarkers;
  const lastPoint = points.at(-1);
  const outliers = [...points, ...attempts].filter(({ overflow }) => overflow);

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {lastPoint && (
        <Path d={getCirclePath(lastPoint, 12)} fill={colors[metric]} fillOpacity={0.18} />
      )}
      {attempts.length > 0 && (
        <Path
          d={attempts.map((attempt) => getCirclePath(attempt, 2)).join('')}
          fill={colors.textSecondary}
          fillOpacity={ATTEMPT_OPACITY}
        />
      )}
      {dotMarkers.length > 0 && (
        <Path
          d={dotMarkers.map((point) => getCirclePath(point, 3)).join('')}
          fill={colors.surface}
          stroke={colors[metric]}
          strokeWidth={2}
        />
      )}
      {outliers.length > 0 && (
        <Path
          d={outliers.map(getOverflowPath).join('')}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
      {newestRecord && (
        <Path
          testID={`record-point-${formatMetricValue(metric, newestRecord.best.value)}`}
          d={recordMarkers.map((point) => getDiamondPath(point, 5)).join('')}
          fill={RECORD_FILL_COLOR}
          stroke={colors.personalRecord}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
