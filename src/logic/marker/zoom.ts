// These functions are worklets, because gesture callbacks call them on the UI thread.

export interface Point {
  x: number;
  y: number;
}

/** A scale about the center of the viewport, then a translation by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export interface Viewport {
  width: number;
  height: number;
  videoAspectRatio: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 8;

function limitOffset(offset: number, videoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (videoLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Moves the video by `offset`, as far as it goes without uncovering the viewport. */
export function translateZoom({ scale, x, y }: Zoom, offset: Point, viewport: Viewport): Zoom {
  'worklet';
  const videoWidth = scale * Math.min(viewport.width, viewport.height * viewport.videoAspectRatio);
  return {
    scale,
    x: limitOffset(x + offset.x, videoWidth, viewport.width),
    y: limitOffset(y + offset.y, videoWidth / viewport.videoAspectRatio, viewport.height),
  };
}

/** Multiplies the scale by `factor` and keeps the picture under `focalPoint` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Viewport): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return translateZoom({ ...zoom, scale }, offset, viewport);
}
