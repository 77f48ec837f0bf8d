// These functions are worklets, because gesture callbacks call them on the UI thread.

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  videoAspectRatio: number;
}

/** The center is the point of the picture in the middle of the viewport, from 0 to 1 on each axis. */
export interface Zoom {
  scale: number;
  centerX: number;
  centerY: number;
}

/** Keeps the bottom of the picture, where the feet are, in view. */
export const DEFAULT_ZOOM: Zoom = { scale: 1, centerX: 0.5, centerY: 1 };
export const MAX_ZOOM_SCALE = 8;
/** At scale 1, a portrait video may be this much taller than the viewport to fill its width. */
const MAX_DEFAULT_HEIGHT_RATIO = 1.4;

function calculateFittedWidth(
  { width, height, videoAspectRatio }: Viewport,
  heightRatio: number,
): number {
  'worklet';
  return Math.min(width, height * heightRatio * videoAspectRatio);
}

function calculateVideoSize(scale: number, viewport: Viewport): Size {
  'worklet';
  const width = scale * calculateFittedWidth(viewport, MAX_DEFAULT_HEIGHT_RATIO);
  return { width, height: width / viewport.videoAspectRatio };
}

function clampCenter(center: number, visibleFraction: number): number {
  'worklet';
  const margin = Math.min(visibleFraction, 1) / 2;
  return Math.min(Math.max(center, margin), 1 - margin);
}

function clampZoom({ scale, centerX, centerY }: Zoom, viewport: Viewport): Zoom {
  'worklet';
  const { width, height } = calculateVideoSize(scale, viewport);
  return {
    scale,
    centerX: clampCenter(centerX, viewport.width / width),
    centerY: clampCenter(centerY, viewport.height / height),
  };
}

/** Moves the picture by `offset` points. */
export function translateZoom(zoom: Zoom, offset: Point, viewport: Viewport): Zoom {
  'worklet';
  const { scale, centerX, centerY } = clampZoom(zoom, viewport);
  const { width, height } = calculateVideoSize(scale, viewport);
  return { scale, centerX: centerX - offset.x / width, centerY: centerY - offset.y / height };
}

/** Multiplies the scale by `factor` and keeps the picture under `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Viewport): Zoom {
  'worklet';
  const minScale = calculateFittedWidth(viewport, 1) / calculateVideoSize(1, viewport).width;
  const scale = Math.min(Math.max(zoom.scale * factor, minScale), MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 - focalPoint.x) * growth,
    y: (viewport.height / 2 - focalPoint.y) * growth,
  };
  return translateZoom({ ...clampZoom(zoom, viewport), scale }, offset, viewport);
}

/** Returns the transform of a viewport-sized view that shows the whole picture. */
export function calculateTransform(zoom: Zoom, viewport: Viewport): Point & { scale: number } {
  'worklet';
  if (viewport.width === 0 || viewport.height === 0) return { x: 0, y: 0, scale: 1 };
  const { scale, centerX, centerY } = clampZoom(zoom, viewport);
  const { width, height } = calculateVideoSize(scale, viewport);
  return {
    x: (0.5 - centerX) * width,
    y: (0.5 - centerY) * height,
    scale: width / calculateFittedWidth(viewport, 1),
  };
}
