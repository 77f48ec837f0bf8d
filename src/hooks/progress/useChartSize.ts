import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { clamp } from '@/logic/numbers';
import type { ChartSize } from '@/logic/progress/geometry';
import { MAX_FONT_SCALE, spacing } from '@/theme';

/** The screen's margin and the card's border. */
const HORIZONTAL_INSET = spacing.lg + 1;
const WINDOW_HEIGHT_FRACTION = 0.27;
const HEIGHT_RANGE = { min: 200, max: 260 };

/** Derives the size from the window instead of a layout event, so the first frame has a graph. */
export function useChartSize(): ChartSize {
  const { width, height, fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      width: width - 2 * HORIZONTAL_INSET,
      height: Math.round(
        clamp(height * WINDOW_HEIGHT_FRACTION, HEIGHT_RANGE.min, HEIGHT_RANGE.max),
      ),
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    }),
    [width, height, fontScale],
  );
}
