import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  calculateTransform,
  DEFAULT_ZOOM,
  scaleZoom,
  translateZoom,
  type Point,
  type Viewport,
} from '@/logic/marker/zoom';

const TOGGLE_SCALE = 2;
const TOGGLE_DURATION_MS = 180;

interface VideoZoom {
  isZoomed: boolean;
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Zooms in on `focalPoint`, or back out. */
  toggleZoom(focalPoint: Point): void;
  panBy(offset: Point): void;
}

/** Pinch to zoom, drag to pan and double-tap to toggle, on the UI thread. */
export function useVideoZoom(viewport: Viewport): VideoZoom {
  const zoom = useSharedValue({ ...DEFAULT_ZOOM });
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== wasZoomed) scheduleOnRN(setIsZoomed, isNowZoomed);
    },
  );

  const toggleZoom = (focalPoint: Point): void => {
    'worklet';
    const target =
      zoom.get().scale > 1
        ? DEFAULT_ZOOM
        : scaleZoom(DEFAULT_ZOOM, TOGGLE_SCALE, focalPoint, viewport);
    zoom.set(withTiming({ ...target }, { duration: TOGGLE_DURATION_MS }));
  };

  const panBy = (offset: Point): void => {
    'worklet';
    zoom.set(translateZoom(zoom.get(), offset, viewport));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY })),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => toggleZoom({ x, y })),
  );

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = calculateTransform(zoom.get(), viewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { isZoomed, gesture, style, toggleZoom, panBy };
}
