export type Point = [x: number, y: number];

/** An animation at 240 fps, as SVG elements for each frame. */
export interface Scene {
  width: number;
  height: number;
  frameCount: number;
  drawFrame(frameIndex: number): string;
}

export const SCENE_FPS = 240;

export const PALETTE = {
  skin: '#E9ECF1',
  shadedSkin: '#B4BAC6',
  jersey: '#FF7A2F',
  shorts: '#C9500F',
  shoe: '#14171C',
  courtLine: '#EAD3B0',
};

/** Returns the point `length` from `origin`. 0 degrees is down and 90 is to the right. */
export function movePoint([x, y]: Point, angleDegrees: number, length: number): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return [x + Math.sin(angle) * length, y + Math.cos(angle) * length];
}

export function drawLine(points: Point[], width: number, color: string): string {
  return `<polyline points="${points.join(' ')}" fill="none" stroke="${color}"
    stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle([x, y]: Point, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** Draws a padded wall above `horizonY` and a wooden floor below it. */
export function drawGym(width: number, height: number, horizonY: number): string {
  const padTop = horizonY - 190;
  const pads = Array.from(
    { length: Math.ceil(width / 144) },
    (_, padIndex) =>
      `<rect x="${padIndex * 144 + 3}" y="${padTop}" width="138" height="176" rx="8"/>`,
  );
  return `
    <rect width="${width}" height="${height}" fill="#2A3038"/>
    <g fill="#313842">${pads.join('')}</g>
    <rect y="${horizonY - 8}" width="${width}" height="8" fill="#1D2127"/>
    <rect y="${horizonY}" width="${width}" height="${height}" fill="#AC733C"/>`;
}
