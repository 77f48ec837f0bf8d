import type { ReactNode } from 'react';

import { StatTiles } from '@/components/ui';
import { calculateDurationS, calculateFramePrecision } from '@/logic/calculation';
import type { MeasurementInput } from '@/logic/measurement';
import { isSprint } from '@/logic/metrics';
import {
  formatDecimal,
  formatFlightTime,
  formatFrameRate,
  formatValueWithUnit,
} from '@/logic/valueFormat';

/** What a result was computed from, and what one frame is worth. */
export function MeasurementStats({ input }: { input: MeasurementInput }): ReactNode {
  const precision = calculateFramePrecision(input);
  const duration = isSprint(input.metric)
    ? { label: 'Frames', value: String(input.frameEnd - input.frameStart) }
    : { label: 'Flight time', value: formatFlightTime(calculateDurationS(input)) };
  const precisionText = isSprint(input.metric)
    ? `${formatDecimal(precision, 3)} s`
    : formatValueWithUnit(input.metric, precision);

  return (
    <StatTiles
      stats={[
        duration,
        { label: 'Video', value: formatFrameRate(input.fps) },
        { label: 'One frame', value: `±${precisionText}` },
      ]}
    />
  );
}
