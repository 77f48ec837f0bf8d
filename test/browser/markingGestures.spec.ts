import { expect, test } from '../support/browserTest';
import {
  dragFineScrubber,
  dragHorizontally,
  goToFrame,
  readFrameCounter,
  tapScrubBar,
} from '../support/markFramesInBrowser';
import { pickClip } from '../support/measureFlowInBrowser';
import { getFixturePath } from '../support/videoFixtures';

const TAKEOFF_FRAMES = [1000, 3880, 6760, 9640, 12520];
const FLIGHT_FRAME_COUNT = 120;
/** By how many frames a finger misses each takeoff on the scrub bar, where a point is 43 frames. */
const SCRUB_ERRORS = [-85, 60, -40, 110, 25];

test('five attempts in a 60 s clip take at most 60 gestures', async ({ page, openApp }) => {
  await openApp({ isPro: true }, '/measure/capture?metric=standing');
  await pickClip(page, getFixturePath('five_jumps_60s.mp4'));
  await expect(page.getByRole('button', { name: 'Mark takeoff' })).toBeEnabled();
  const gestures = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });
  await page.clock.install();

  async function readFrameOffset(frameIndex) {
    return frameIndex - (await readFrameCounter(page)).frameIndex;
  }

  /** Holds ±10 until the frame has gone past, with the page's timers advanced by the test. */
  async function holdStepButton(frameIndex) {
    const frameOffset = await readFrameOffset(frameIndex);
    await page.getByRole('button', { name: frameOffset > 0 ? 'Forward 10' : 'Rewind 10' }).hover();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    await page.mouse.down();
    while ((await readFrameOffset(frameIndex)) * frameOffset >= 0) await page.clock.runFor(100);
    await page.mouse.up();
    await page.clock.resume();
  }

  /** Swipes to the frame before the mark, as a user does to see the change, then steps onto it. */
  async function markFrame(frameIndex, buttonName) {
    await holdStepButton(frameIndex);
    await dragFineScrubber(page, (await readFrameOffset(frameIndex)) - 1);
    await page.getByRole('button', { name: 'Next frame' }).click();
    await page.getByRole('button', { name: buttonName }).click();
  }

  for (const [attemptIndex, takeoffFrame] of TAKEOFF_FRAMES.entries()) {
    await tapScrubBar(page, takeoffFrame + SCRUB_ERRORS[attemptIndex]);
    await markFrame(takeoffFrame, 'Mark takeoff');
    await markFrame(takeoffFrame + FLIGHT_FRAME_COUNT, 'Mark landing');
    await page.getByRole('button', { name: 'Submit' }).click();
    await expect(page.getByLabel('Result: 30.7 cm')).toBeVisible();
    await page.getByRole('button', { name: 'Save and mark next' }).click();
    await expect(page.getByText(`${attemptIndex + 1} saved.`)).toBeVisible();
  }

  const { count } = await gestures.jsonValue();
  expect(count).toBeLessThanOrEqual(60);
});

test.describe('zoom', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms, a drag pans and the button resets', async ({ page, openApp }) => {
    await openApp({}, '/measure/capture?metric=standing');
    await pickClip(page);
    await goToFrame(page, 0);
    const readVideoBox = () => page.locator('video').boundingBox();
    const initialBox = await readVideoBox();

    const devTools = await page.context().newCDPSession(page);
    for (let spread = 30; spread <= 150; spread += 10) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: spread === 30 ? 'touchStart' : 'touchMove',
        touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect
      .poll(async () => (await readVideoBox()).width)
      .toBeGreaterThan(2 * initialBox.width);

    const zoomedBox = await readVideoBox();
    await dragHorizontally(page, page.getByTestId('video-stage'), 120);
    await expect.poll(async () => (await readVideoBox()).x).toBeGreaterThan(zoomedBox.x + 40);

    await page.getByRole('button', { name: 'Reset zoom' }).click();
    await expect.poll(readVideoBox).toEqual(initialBox);
  });

  test('a double tap zooms in', async ({ page, openApp }) => {
    await openApp({}, '/measure/capture?metric=standing');
    await pickClip(page);
    await goToFrame(page, 0);

    await page.getByTestId('video-stage').dblclick();

    await expect(page.getByRole('button', { name: 'Reset zoom' })).toBeVisible();
  });
});
