import {
  calculateTransform,
  DEFAULT_ZOOM,
  MAX_ZOOM_SCALE,
  scaleZoom,
  translateZoom,
} from '../zoom';

const SQUARE_VIDEO = { width: 400, height: 400, videoAspectRatio: 1 };
const PORTRAIT_VIDEO = { ...SQUARE_VIDEO, videoAspectRatio: 4 / 5 };
const LANDSCAPE_VIDEO = { ...SQUARE_VIDEO, videoAspectRatio: 2 };
const TOP_LEFT = { x: 0, y: 0 };

function expectTransform(zoom, viewport, { x, y, scale }) {
  expect(calculateTransform(zoom, viewport)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    scale: expect.closeTo(scale),
  });
}

it('fills the width with a portrait video and crops only its top', () => {
  expectTransform(DEFAULT_ZOOM, PORTRAIT_VIDEO, { x: 0, y: -50, scale: 1.25 });
});

it('shows all of a landscape video', () => {
  expectTransform(DEFAULT_ZOOM, LANDSCAPE_VIDEO, { x: 0, y: 0, scale: 1 });
});

it('zooms out as far as the whole picture', () => {
  const zoom = scaleZoom(DEFAULT_ZOOM, 0.1, TOP_LEFT, PORTRAIT_VIDEO);

  expectTransform(zoom, PORTRAIT_VIDEO, { x: 0, y: 0, scale: 1 });
});

it('zooms in as far as the maximum scale', () => {
  expect(scaleZoom(DEFAULT_ZOOM, 100, TOP_LEFT, SQUARE_VIDEO).scale).toBe(MAX_ZOOM_SCALE);
});

it('keeps the picture under the focal point in position', () => {
  const zoom = scaleZoom(DEFAULT_ZOOM, 2, { x: 100, y: 350 }, SQUARE_VIDEO);

  expectTransform(zoom, SQUARE_VIDEO, { x: 100, y: -150, scale: 2 });
});

it('pans only as far as the edges of the picture', () => {
  const zoom = translateZoom({ ...DEFAULT_ZOOM, scale: 2 }, { x: 999, y: 999 }, LANDSCAPE_VIDEO);

  expectTransform(zoom, LANDSCAPE_VIDEO, { x: 200, y: 0, scale: 2 });
});

it('returns the identity before the viewport has a size', () => {
  expectTransform(DEFAULT_ZOOM, { ...SQUARE_VIDEO, height: 0 }, { x: 0, y: 0, scale: 1 });
});
