import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { DailyBest } from '@/logic/dailyBests';
import { findNearestPoint, type ChartPoint } from '@/logic/progress/chartLayout';
import { playSelectionHaptic } from '@/services/haptics';

/** A touch that first moves this far sideways is a drag; one that moves vertically scrolls. */
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;
const HOLD_DURATION_MS = 400;

interface PointSelection {
  selectedPoint: ChartPoint | undefined;
  gesture: ComposedGesture;
  stepSelection(offset: 1 | -1): void;
  clearSelection(): void;
}

/** The selection refers to an object of the current series, so a new series clears it. */
export function usePointSelection(points: readonly ChartPoint[]): PointSelection {
  const [selectedBest, setSelectedBest] = useState<DailyBest>();
  const selectedIndex = points.findIndex(({ best }) => best === selectedBest);

  useEffect(() => {
    if (selectedBest) playSelectionHaptic();
  }, [selectedBest]);

  const gesture = useMemo(() => {
    function selectNearestPoint({ x }: { x: number }): void {
      setSelectedBest(findNearestPoint(points, x)?.best);
    }
    return Gesture.Simultaneous(
      Gesture.Pan()
        .withTestId('chart-drag')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
        .onStart(selectNearestPoint)
        .onUpdate(selectNearestPoint),
      Gesture.Tap()
        .withTestId('chart-tap')
        .runOnJS(true)
        .maxDistance(SCROLL_THRESHOLD)
        .onStart(selectNearestPoint),
      Gesture.LongPress().runOnJS(true).minDuration(HOLD_DURATION_MS).onStart(selectNearestPoint),
    );
  }, [points]);

  function stepSelection(offset: 1 | -1): void {
    const entryIndex = offset === 1 ? 0 : points.length - 1;
    const nextPoint = points[selectedIndex === -1 ? entryIndex : selectedIndex + offset];
    if (nextPoint) setSelectedBest(nextPoint.best);
  }

  return {
    selectedPoint: points[selectedIndex],
    gesture,
    stepSelection,
    clearSelection: () => setSelectedBest(undefined),
  };
}
