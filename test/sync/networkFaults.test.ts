import '../support/interceptAuthRequests';

import { addDays, getLocalDate, MS_PER_DAY } from '@/logic/dates';

import { createMeasurementSave, createWorkoutLogSave, createWorkoutSave } from './operations';
import {
  dropResponse,
  failRequest,
  interceptOnce,
  isWriteRequest,
  readServerDocuments,
  startAthleteDevice,
  waitUntil,
} from './testDevice';
import { readDocument } from '../../dev/seed/adminFirestore';

const isTokenRefresh = ({ url }) => url.includes('securetoken');

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('a response lost after the server stored', () => {
  it('stores the measurement once, and the daily limit does not reject the retry', async () => {
    const { athlete, device, interceptor } = await startAthleteDevice();
    const save = createMeasurementSave();
    const fault = interceptOnce(interceptor, isWriteRequest, dropResponse);
    await device.session.outbox.append(save);
    await fault;

    await device.session.sync();

    expect(interceptor.requests.filter(isWriteRequest)).toHaveLength(2);
    expect(await readServerDocuments(athlete)).toMatchObject([{ id: save.request.id }]);
    expect(device.getHistory()).toMatchObject([{ valueCm: 30.7 }]);
    expect(device.session.outbox.items).toEqual([]);
  });

  it('stores a workout log once', async () => {
    const { athlete, device, interceptor } = await startAthleteDevice();
    const fault = interceptOnce(interceptor, isWriteRequest, dropResponse);
    await device.session.outbox.append(createWorkoutLogSave(athlete.userId));
    await fault;

    await device.session.sync();

    expect(await readServerDocuments(athlete, 'workoutLogs')).toHaveLength(1);
    expect(device.getWorkoutLogs()).toHaveLength(1);
    expect(device.session.outbox.items).toEqual([]);
  });

  it('does not show the downloaded measurement as pending too', async () => {
    const { device, interceptor } = await startAthleteDevice();
    interceptor.handleRequest = (request, sendRequest) =>
      isWriteRequest(request) ? dropResponse(sendRequest) : sendRequest();
    await device.appendAndSync(createMeasurementSave());

    await device.session.download(['measurements']);

    expect(device.session.outbox.items).toHaveLength(1);
    expect(device.getHistory()).toHaveLength(1);
    expect(device.getPendingMeasurements()).toEqual([]);
  });
});

it('delivers each item once after the app is killed mid-flush', async () => {
  const { athlete, device, interceptor } = await startAthleteDevice({ isPro: true });
  const saves = [createMeasurementSave(), createMeasurementSave(), createMeasurementSave()];
  await device.appendOffline(...saves);
  const isSecondSave = ({ functionName, body }) =>
    functionName && body.includes(saves[1].request.id);
  interceptOnce(interceptor, isSecondSave, (sendRequest) => {
    device.killApp();
    return dropResponse(sendRequest);
  });
  await device.reconnect();
  expect(await readServerDocuments(athlete)).toHaveLength(2);

  await device.startApp();

  expect(await readServerDocuments(athlete)).toHaveLength(3);
  expect(device.getHistory()).toHaveLength(3);
  expect(device.findKeys('/outbox/')).toEqual([]);
});

it('keeps cached and unsent data over a restart while offline, and delivers it once', async () => {
  const { athlete, device } = await startAthleteDevice({
    measurements: [{ metric: 'standing', value: 40, daysAgo: 2 }],
  });
  await device.appendOffline(createMeasurementSave(), createWorkoutSave(athlete.userId));

  await device.startApp();

  expect(device.getHistory()).toEqual(athlete.measurements);
  expect(device.getPendingMeasurements()).toHaveLength(1);
  expect(device.getWorkouts()).toHaveLength(1);
  await device.reconnect();
  expect(await readServerDocuments(athlete)).toHaveLength(2);
  expect(await readServerDocuments(athlete, 'workouts')).toHaveLength(1);
});

it('dates a measurement that syncs on the next day when it was measured', async () => {
  const { athlete, device } = await startAthleteDevice();
  const now = Date.now();
  const today = getLocalDate(now, 'UTC');
  await device.appendOffline(
    createMeasurementSave({ measuredAtMs: now - MS_PER_DAY, timeZone: 'UTC' }),
    createMeasurementSave({ measuredAtMs: now, timeZone: 'UTC' }),
  );

  await device.reconnect();

  expect(await readServerDocuments(athlete)).toHaveLength(2);
  expect(device.getHistory()).toMatchObject([
    { measuredAt: now - MS_PER_DAY, localDate: addDays(today, -1) },
    { measuredAt: now, localDate: today },
  ]);
});

describe('a time zone changed before the sync', () => {
  // These zones are 25 hours apart, so their dates always differ.
  const [FIRST_TIME_ZONE, SECOND_TIME_ZONE] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

  it('leaves the date of a pending measurement unchanged', async () => {
    const { athlete, device } = await startAthleteDevice();
    const save = createMeasurementSave({ timeZone: FIRST_TIME_ZONE });
    await device.appendOffline(save);
    device.clock.timeZone = SECOND_TIME_ZONE;

    await device.reconnect();

    const expectedDate = getLocalDate(save.request.measuredAtMs, FIRST_TIME_ZONE);
    expect(await readServerDocuments(athlete)).toMatchObject([{ localDate: expectedDate }]);
  });

  it('is written to the profile on start', async () => {
    const { athlete, device } = await startAthleteDevice();
    device.clock.timeZone = SECOND_TIME_ZONE;

    await device.startApp();

    expect((await readDocument(`users/${athlete.userId}`)).timeZone).toBe(SECOND_TIME_ZONE);
    expect(device.session.cache.profile.value.timeZone).toBe(SECOND_TIME_ZONE);
  });
});

describe('an expired token', () => {
  it('is refreshed before the item is sent, also when the first refresh fails', async () => {
    const { athlete, device, interceptor } = await startAthleteDevice();
    await device.appendOffline(createMeasurementSave());
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MS_PER_DAY);
    interceptOnce(interceptor, isTokenRefresh, () => new Response('', { status: 503 }));
    await device.reconnect();

    await device.session.sync();

    expect(interceptor.requests.filter(isTokenRefresh).length).toBeGreaterThan(1);
    expect(await readServerDocuments(athlete)).toHaveLength(1);
    expect(device.session.outbox.items).toEqual([]);
  });

  it('is refreshed when only the server knows that it has expired', async () => {
    const { athlete, device, interceptor } = await startAthleteDevice();
    await device.appendOffline(createMeasurementSave());
    interceptor.handleRequest = (request, sendRequest) =>
      interceptor.requests.some(isTokenRefresh)
        ? sendRequest()
        : Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });
    await device.reconnect();

    await device.session.sync();

    expect(await readServerDocuments(athlete)).toHaveLength(1);
    expect(device.session.outbox.items).toEqual([]);
  });
});

describe('retries', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  it('sends an item again after the 15 s timeout and the retry delay', async () => {
    const { athlete, device, interceptor } = await startAthleteDevice();
    await new Promise((onRequest) => {
      interceptOnce(interceptor, isWriteRequest, () => new Promise(() => onRequest(true)));
      device.session.outbox.append(createMeasurementSave());
    });

    await jest.advanceTimersByTimeAsync(15_000);
    expect(device.session.hasSyncFailed).toBe(true);
    jest.advanceTimersByTime(1000);
    await waitUntil(device.session, ({ hasSyncFailed }) => !hasSyncFailed);

    expect(await readServerDocuments(athlete)).toHaveLength(1);
  });

  it('still retries a failed download after a successful flush', async () => {
    const { athlete, device, interceptor } = await startAthleteDevice();
    const isCardQuery = ({ body }) => body.includes('"cards"');
    interceptOnce(interceptor, isCardQuery, failRequest);
    await device.session.sync();

    await device.session.outbox.append(createWorkoutSave(athlete.userId));
    await device.session.flush();
    expect(device.session.hasSyncFailed).toBe(true);
    jest.advanceTimersByTime(1000);
    await waitUntil(device.session, ({ hasSyncFailed }) => !hasSyncFailed);

    expect(interceptor.requests.filter(isCardQuery)).toHaveLength(2);
  });

  it.each([403, 429, 500, 503])(
    'does not treat HTTP %i without a reason as a rejection',
    async (status) => {
      const { device, interceptor } = await startAthleteDevice();
      interceptor.handleRequest = (request, sendRequest) =>
        request.functionName ? new Response('', { status }) : sendRequest();

      await device.appendAndSync(createMeasurementSave());

      expect(device.session.outbox.items).toMatchObject([{ rejectionReason: null }]);
    },
  );
});
