import { act, screen, waitFor } from '@testing-library/react-native';

import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';

import { markFrames } from '../support/markFrames';
import {
  pickClip,
  readMeasurements,
  saveOnOtherPhone,
  submitMarks,
  waitForMeasurements,
} from '../support/measureFlow';
import { launchApp, pressButton } from '../support/renderApp';

function countOutboxRows(app) {
  return [...app.services.storage.rows.keys()].filter((key) => key.includes('/outbox/')).length;
}

/** Returns a function that waits for a `delayMs` timer, and runs every such timer set since this call. */
function spyOnTimers(delayMs) {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const getTimerCalls = () => setTimeoutSpy.mock.calls.filter((call) => call[1] === delayMs);
  return async () => {
    await waitFor(() => expect(getTimerCalls()).not.toEqual([]));
    const timerCalls = getTimerCalls();
    setTimeoutSpy.mockRestore();
    await act(async () => timerCalls.forEach(([callback]) => callback()));
  };
}

async function openMarker() {
  const app = await launchApp();
  await pickClip(app);
  await screen.findByRole('button', { name: 'Submit' });
  return app;
}

async function submitOffline(app) {
  await app.setOnline(false);
  await submitMarks(1000, 1120);
}

it('acceptance check 12: marks submitted offline are pending, and computed when the network returns', async () => {
  const app = await openMarker();

  await submitOffline(app);
  expect(screen.getByText('Pending')).toBeVisible();
  expect(screen.getByLabelText('Flight time: 0.500 s')).toBeVisible();
  await app.setOnline(true);

  expect(await screen.findByLabelText('Result: 30.7 cm')).toBeVisible();
});

it('shows the marks as pending when Submit reaches its 15 s timeout', async () => {
  const app = await openMarker();
  const runRequestTimers = spyOnTimers(15_000);
  let unblockRequests;
  const unblocked = new Promise((resolve) => (unblockRequests = resolve));
  app.interceptor.handleRequest = (request, sendRequest) => unblocked.then(sendRequest);
  await markFrames(1000, 1120);
  await pressButton('Submit');

  await runRequestTimers();

  expect(await screen.findByText('Pending')).toBeVisible();
  unblockRequests();
  await screen.findByLabelText('Result: 30.7 cm');
});

it('shows a failed Submit as pending, and retries until the server answers', async () => {
  const app = await openMarker();
  const runRetryTimer = spyOnTimers(4000);
  const { handleRequest } = app.interceptor;
  app.interceptor.handleRequest = () => Promise.reject(new TypeError('Network request failed'));

  await submitMarks(1000, 1120);
  expect(screen.getByText('Pending')).toBeVisible();
  app.interceptor.handleRequest = handleRequest;
  await runRetryTimer();

  expect(await screen.findByLabelText('Result: 30.7 cm')).toBeVisible();
});

it('stores nothing on the server while Result is open', async () => {
  const app = await openMarker();
  await submitOffline(app);

  await app.setOnline(true);
  await screen.findByLabelText('Result: 30.7 cm');

  expect(await readMeasurements(app)).toEqual([]);
});

it('lists a saved pending result, and its value once the network returns', async () => {
  const app = await openMarker();
  await submitOffline(app);

  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^Pending/ })).toBeVisible();
  await app.setOnline(true);

  expect(await screen.findByRole('button', { name: /^30.7 cm/ })).toBeVisible();
});

it.each(['Discard', 'Back'])('removes the pending marks on %s', async (buttonName) => {
  const app = await openMarker();
  await submitOffline(app);
  expect(countOutboxRows(app)).toBe(1);

  await pressButton(buttonName);

  await waitFor(() => expect(countOutboxRows(app)).toBe(0));
});

it('delivers the pending marks when the app closes on Result', async () => {
  const app = await openMarker();
  await submitOffline(app);

  app.restart();
  await app.setOnline(true);

  expect(await waitForMeasurements(app, 1)).toMatchObject([{ valueCm: 30.7 }]);
});

it('leads to Replace when the daily limit refuses the pending marks', async () => {
  const app = await openMarker();
  await saveOnOtherPhone(app);
  await submitOffline(app);

  await app.setOnline(true);
  await screen.findByText(/Save keeps your marks/);
  expect(app.getPathname()).toBe('/measure/result');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Replace/ })).toBeVisible();
});

it('keeps the marks on screen when they cannot be stored', async () => {
  const app = await openMarker();
  await app.setOnline(false);
  await markFrames(1000, 1120);
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  await pressButton('Submit');

  expect(await screen.findByText(STORAGE_ERROR_MESSAGE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

it('reports pending marks that cannot be discarded', async () => {
  const app = await openMarker();
  await submitOffline(app);
  jest.spyOn(app.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

  await pressButton('Discard');

  expect(await screen.findByText(/couldn’t be discarded/)).toBeVisible();
});
