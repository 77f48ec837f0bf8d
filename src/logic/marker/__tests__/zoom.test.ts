import { MAX_ZOOM_SCALE, NO_ZOOM, scaleZoom, translateZoom } from '../zoom';

const SQUARE_VIEWPORT = { width: 400, height: 400, videoAspectRatio: 1 };

it('keeps the picture under the focal point in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: 350 }, SQUARE_VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: -150,
  });
});

it('limits the scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, { x: 0, y: 0 }, SQUARE_VIEWPORT).scale).toBe(MAX_ZOOM_SCALE);
});

it('recenters the video when zoomed out fully', () => {
  expect(scaleZoom({ scale: 2, x: 100, y: -150 }, 0.1, { x: 0, y: 0 }, SQUARE_VIEWPORT)).toEqual(
    NO_ZOOM,
  );
});

it.each([
  ['portrait', 1 / 2, { scale: 2, x: 0, y: -200 }],
  ['landscape', 2, { scale: 2, x: 200, y: 0 }],
])('pans a %s video only as far as its edges', (_, videoAspectRatio, expectedZoom) => {
  const viewport = { ...SQUARE_VIEWPORT, videoAspectRatio };

  expect(translateZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, viewport)).toEqual(
    expectedZoom,
  );
});
