import { screen } from '@testing-library/react-native';

import { REJECTION_MESSAGES } from '@/constants/errorMessages';

import { markFrames } from '../support/markFrames';
import {
  goBack,
  measureClip,
  pickClip,
  saveOnOtherPhone,
  submitMarks,
  waitForMeasurements,
  waitForPathname,
} from '../support/measureFlow';
import { launchApp, pressButton } from '../support/renderApp';

const EXPECTED_INPUT = { metric: 'standing', fps: 240, frameStart: 1000, frameEnd: 1120 };
const FIRESTORE_READ_PATTERN = /:(runQuery|batchGet)(\?|$)/;

/** Returns every recorded request except Firestore reads. */
function getOutgoingRequests(app) {
  return app.interceptor.requests
    .filter(({ url }) => !FIRESTORE_READ_PATTERN.test(url))
    .map(({ url, functionName, headers, body }) => ({
      functionName,
      queryString: new URL(url).search,
      headerNames: Object.keys(headers).sort(),
      body: JSON.parse(body),
    }));
}

function createExpectedRequest(functionName, data) {
  const headerNames = ['authorization', 'content-type'];
  return { functionName, queryString: '', headerNames, body: { data } };
}

it('acceptance check 11: Submit sends only metric, fps, frameStart and frameEnd', async () => {
  const app = await launchApp();

  await measureClip(app);

  expect(getOutgoingRequests(app)).toEqual([
    createExpectedRequest('submitMeasurement', EXPECTED_INPUT),
  ]);
});

it('adds only an id, the time of Submit and the time zone through Save', async () => {
  const app = await launchApp();
  const { clock } = app.services;
  const submitTimeMs = clock.getNow();
  const getNow = jest.spyOn(clock, 'getNow').mockReturnValue(submitTimeMs);
  await measureClip(app);
  getNow.mockRestore();

  await pressButton('Save');
  const [{ id }] = await waitForMeasurements(app, 1);

  expect(getOutgoingRequests(app)).toEqual([
    createExpectedRequest('submitMeasurement', EXPECTED_INPUT),
    createExpectedRequest('saveMeasurement', {
      id,
      measurementInput: EXPECTED_INPUT,
      measuredAtMs: submitTimeMs,
      timeZone: clock.timeZone,
    }),
  ]);
});

it('updates a stale profile time zone before the server applies the daily limit', async () => {
  const app = await launchApp();
  await pickClip(app);
  await screen.findByRole('button', { name: 'Submit' });
  app.services.clock.timeZone = 'Pacific/Kiritimati';

  await submitMarks(1000, 1120);

  const requests = getOutgoingRequests(app);
  expect(JSON.stringify(requests[0].body)).toContain('Pacific/Kiritimati');
  expect(requests.at(-1).functionName).toBe('submitMeasurement');
});

it('opens the paywall and keeps the marks when the server refuses for the daily limit', async () => {
  const app = await launchApp();
  await pickClip(app);
  await markFrames(1000, 1120);
  await saveOnOtherPhone(app);

  await pressButton('Submit');
  await waitForPathname(app, '/paywall');
  await goBack();

  expect(screen.getByText(REJECTION_MESSAGES.daily_limit_exceeded)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});
