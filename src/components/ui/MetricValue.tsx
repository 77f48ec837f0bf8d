import type { ReactNode } from 'react';

import type { Metric } from '@/logic/metrics';
import { formatMetricValue, formatValueWithUnit, getMetricUnit } from '@/logic/valueFormat';
import type { ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

const UNIT_VARIANTS = {
  numberHero: 'numberLarge',
  numberXLarge: 'body',
  numberLarge: 'secondary',
  number: 'secondary',
} as const;

interface Props {
  metric: Metric;
  value: number;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: ColorToken;
}

/** A value in large numerals, followed by its unit. */
export function MetricValue({ metric, value, variant = 'number', color }: Props): ReactNode {
  return (
    <Row accessible aria-label={formatValueWithUnit(metric, value)} gap="xs" align="baseline">
      <AppText variant={variant} color={color}>
        {formatMetricValue(metric, value)}
      </AppText>
      <AppText variant={UNIT_VARIANTS[variant]} color="textSecondary">
        {getMetricUnit(metric)}
      </AppText>
    </Row>
  );
}
