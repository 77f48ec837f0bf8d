import { expect } from '@playwright/test';

const THUMB_RADIUS = 11;
const FRAME_SPACING = 8;

export function getScrubBar(page) {
  return page.getByRole('slider', { name: 'Position in video' });
}

export async function readFrameCounter(page) {
  const counterText = await page.getByText(/^Frame \d+ \/ \d+$/).textContent();
  const [frameIndex, lastFrameIndex] = counterText.match(/\d+/g).map(Number);
  return { frameIndex, lastFrameIndex };
}

/** Taps the scrub bar at the pixel nearest to `frameIndex`. */
export async function tapScrubBar(page, frameIndex) {
  const { lastFrameIndex } = await readFrameCounter(page);
  const { width, height } = await getScrubBar(page).boundingBox();
  const x = THUMB_RADIUS + (frameIndex / lastFrameIndex) * (width - 2 * THUMB_RADIUS);
  await getScrubBar(page).click({ position: { x, y: height / 2 } });
}

function getStepButtonName(frameOffset) {
  if (frameOffset > 0) return frameOffset > 5 ? 'Forward 10 frames' : 'Next frame';
  return frameOffset < -5 ? 'Rewind 10 frames' : 'Previous frame';
}

export async function goToFrame(page, frameIndex) {
  await expect(page.locator('video')).toBeVisible();
  await expect(page.getByLabel('Loading video')).toBeHidden();
  await tapScrubBar(page, frameIndex);
  for (;;) {
    const frameOffset = frameIndex - (await readFrameCounter(page)).frameIndex;
    if (frameOffset === 0) return;
    await page.getByRole('button', { name: getStepButtonName(frameOffset) }).click();
  }
}

/** Sets both marks on the frame marker, for any metric. */
export async function markFrames(page, frameStart, frameEnd) {
  await goToFrame(page, frameStart);
  await page.getByRole('button', { name: /^Mark (takeoff|start)$/ }).click();
  await goToFrame(page, frameEnd);
  await page.getByRole('button', { name: /^Mark (landing|finish)$/ }).click();
}

/** Drags from the center of `locator` by `distance` points. */
export async function dragHorizontally(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 16 });
  await page.mouse.up();
}

export function dragFineScrubber(page, frameOffset) {
  const scrubber = page.getByRole('slider', { name: 'Frame by frame' });
  return dragHorizontally(page, scrubber, -frameOffset * FRAME_SPACING);
}
