import { clickButton } from '../support/browserControls';
import { test } from '../support/browserTest';
import { pickClip, submitMarks } from '../support/measureFlowInBrowser';
import { SPRINT_CLIP_PATH } from '../support/sampleClips';

const STANDING_RECORD = { metric: 'standing', value: 49.2, daysAgo: 15 };

async function makeCard(page) {
  await clickButton(page, 'Make card');
  await page.getByRole('img', { name: /^Card:/ }).waitFor();
}

test('record and its card', async ({ page, openApp, captureScreen }) => {
  const goals = [{ metric: 'standing', targetValue: 54, baselineValue: 43.2 }];
  await openApp({ measurements: [STANDING_RECORD], goals, cardCount: 1 }, '/measure/capture');
  await pickClip(page);
  await submitMarks(page, 983, 1137);
  await captureScreen('result/record');
  await makeCard(page);
  await captureScreen('card/portrait-still');
});

test('Pro sprint and its card', async ({ page, openApp, captureScreen }) => {
  const measurements = [{ metric: 'sprint10', value: 1.76, daysAgo: 3 }];
  await openApp({ isPro: true, measurements }, '/measure/capture?metric=sprint10');
  await pickClip(page, SPRINT_CLIP_PATH);
  await submitMarks(page, 120, 552);
  await captureScreen('result/sprint-pro');
  await makeCard(page);
  await captureScreen('card/landscape-still');
});

test('reach that achieves a goal', async ({ page, openApp, captureScreen }) => {
  const measurements = [{ metric: 'reach', value: 268, daysAgo: 3 }];
  const goals = [{ metric: 'reach', targetValue: 270, baselineValue: 262 }];
  await openApp({ measurements, goals }, '/measure/capture?metric=reach');
  await pickClip(page);
  await submitMarks(page, 1000, 1120);
  await captureScreen('result/reach-goal-achieved');
});

test('pending result and second look', async ({ page, context, openApp, captureScreen }) => {
  await openApp({ measurements: [STANDING_RECORD] }, '/measure/capture');
  await pickClip(page);
  await page.getByRole('button', { name: 'Submit' }).waitFor();
  await context.setOffline(true);
  await submitMarks(page, 960, 1140);
  await captureScreen('result/pending');
  await clickButton(page, 'Save');
  await captureScreen('result/second-look');
});

test('card offline', async ({ page, context, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture');
  await pickClip(page);
  await submitMarks(page, 1000, 1120);
  await context.setOffline(true);
  await clickButton(page, 'Make card');
  await page.getByText('A card needs a connection').waitFor();
  await captureScreen('card/offline');
});

test('card at the monthly limit', async ({ page, openApp, captureScreen }) => {
  const { measurements } = await openApp({ measurements: [STANDING_RECORD], cardCount: 5 });
  await page.goto(`/card/${measurements[0].id}`);
  await page.getByRole('heading', { name: 'Leapmark Pro' }).waitFor();
  await clickButton(page, 'Back');
  await page.getByText('No cards left this month').waitFor();
  await captureScreen('card/limit');
});

test('cards without a still', async ({ page, openApp, captureScreen }) => {
  const { measurements } = await openApp({
    measurements: [
      STANDING_RECORD,
      { metric: 'approach', value: 58.6 },
      { metric: 'reach', value: 298.6 },
      { metric: 'sprint10', value: 1.79 },
    ],
  });
  for (const { id, metric } of measurements) {
    await page.goto(`/card/${id}`);
    await page.getByRole('img', { name: /^Card:/ }).waitFor();
    await captureScreen(`card/no-still-${metric}`);
  }
});
