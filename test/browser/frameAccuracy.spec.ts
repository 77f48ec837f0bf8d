import { expect, test } from '../support/browserTest';
import {
  dragFineScrubber,
  dragHorizontally,
  getScrubBar,
  goToFrame,
  readFrameCounter,
} from '../support/markFramesInBrowser';
import { pickClip } from '../support/measureFlowInBrowser';
import { getFixturePath } from '../support/videoFixtures';

/** Runs in the page. Decodes the frame index that the fixtures draw as 10 bars. */
function decodePicture(video) {
  const context = new OffscreenCanvas(160, 96).getContext('2d');
  context.drawImage(video, 0, 0);
  const { data } = context.getImageData(0, 48, 160, 1);
  let frameIndex = 0;
  for (let bitIndex = 0; bitIndex < 10; bitIndex++) {
    if (data[(bitIndex * 16 + 8) * 4] > 127) frameIndex += 2 ** bitIndex;
  }
  return video.seeking ? null : frameIndex;
}

/** Waits until both the counter and the picture show `expectedIndex`, by default the counter's. */
async function expectFrame(page, expectedIndex?) {
  const { frameIndex } = await readFrameCounter(page);
  expect(frameIndex).toBe(expectedIndex ?? frameIndex);
  await expect
    .poll(() => page.locator('video').evaluate(decodePicture), { intervals: [20] })
    .toBe(frameIndex);
  return frameIndex;
}

const STEP_RUNS = [
  { buttonName: 'Next frame', frameOffset: 1, stepCount: 14 },
  { buttonName: 'Forward 10 frames', frameOffset: 10, stepCount: 5 },
  // This run crosses the key frame at index 60.
  { buttonName: 'Previous frame', frameOffset: -1, stepCount: 14 },
  { buttonName: 'Rewind 10 frames', frameOffset: -10, stepCount: 5 },
];

for (const fileName of ['indexed_240fps.mp4', 'indexed_variable_rate.mp4']) {
  test(`the picture of ${fileName} equals the counter`, async ({ page, openApp }) => {
    await openApp({}, '/measure/capture?metric=standing');
    await pickClip(page, getFixturePath(fileName));
    await goToFrame(page, 0);
    const { lastFrameIndex } = await readFrameCounter(page);

    await test.step('stepping forward and in reverse', async () => {
      let frameIndex = 0;
      for (const { buttonName, frameOffset, stepCount } of STEP_RUNS) {
        for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
          await page.getByRole('button', { name: buttonName }).click();
          frameIndex = await expectFrame(page, frameIndex + frameOffset);
        }
      }
    });

    await test.step('tapping faster than the decoder', async () => {
      await page.getByRole('button', { name: 'Next frame' }).click({ clickCount: 25 });
      await expectFrame(page, 25);
    });

    await test.step('dragging the fine scrubber', async () => {
      await dragFineScrubber(page, 17);
      await expectFrame(page, 42);
      await dragFineScrubber(page, -9);
      await expectFrame(page, 33);
    });

    await test.step('dragging the scrub bar', async () => {
      for (const distance of [97, -41, 13, -120]) {
        await dragHorizontally(page, getScrubBar(page), distance);
        await expectFrame(page);
      }
      await dragHorizontally(page, getScrubBar(page), 190);
      await expectFrame(page, lastFrameIndex);
      await dragHorizontally(page, getScrubBar(page), -190);
      await expectFrame(page, 0);
    });

    await test.step('stepping during playback', async () => {
      await page.getByRole('button', { name: 'Play' }).click();
      await expect(getScrubBar(page)).not.toHaveAttribute('aria-valuenow', '0');
      await page.getByRole('button', { name: 'Previous frame' }).click();
      await expectFrame(page);
    });

    await test.step('playing to the end', async () => {
      await page.getByRole('button', { name: 'Play' }).click();
      await expect(getScrubBar(page)).toHaveAttribute('aria-valuenow', String(lastFrameIndex));
      await expectFrame(page, lastFrameIndex);
    });
  });
}
