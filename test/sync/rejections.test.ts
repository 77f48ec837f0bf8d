import {
  createMeasurementDeletion,
  createMeasurementSave,
  createWorkoutLogSave,
  createWorkoutSave,
} from './operations';
import {
  interceptOnce,
  isWriteRequest,
  readServerDocuments,
  startAthleteDevice,
  waitUntil,
} from './testDevice';
import { writeEntitlement } from '../../dev/seed/createAthlete';

const MEASURED_TODAY = { measurements: [{ metric: 'standing', value: 40 }] };

it('keeps a rejected item and delivers the good ones behind it', async () => {
  const { athlete, device } = await startAthleteDevice(MEASURED_TODAY);
  await device.appendOffline(
    createMeasurementSave(),
    createMeasurementSave({ input: { metric: 'approach' } }),
    createWorkoutSave(athlete.userId),
  );

  await device.reconnect();

  expect(device.session.outbox.items).toMatchObject([{ rejectionReason: 'daily_limit_exceeded' }]);
  expect(device.getHistory('standing')).toMatchObject([{ valueCm: 40 }]);
  expect(device.getHistory('approach')).toMatchObject([{ valueCm: 30.7 }]);
  expect(await readServerDocuments(athlete)).toHaveLength(2);
  expect(await readServerDocuments(athlete, 'workouts')).toHaveLength(1);
});

it('keeps a rejected item over a restart without sending it again', async () => {
  const { device, interceptor } = await startAthleteDevice(MEASURED_TODAY);
  await device.appendAndSync(createMeasurementSave());

  await device.startApp();

  expect(device.getPendingMeasurements()).toMatchObject([
    { rejectionReason: 'daily_limit_exceeded' },
  ]);
  expect(interceptor.requests.filter(isWriteRequest)).toHaveLength(1);
});

it('delivers a measurement that the daily limit rejected once the user has Pro', async () => {
  const { athlete, device } = await startAthleteDevice(MEASURED_TODAY);
  await device.appendAndSync(createMeasurementSave());

  await writeEntitlement(athlete.userId, new Date('2999-01-01'));
  await device.session.download(['entitlement']);
  await waitUntil(device.session, ({ outbox }) => outbox.items.length === 0);

  expect(device.getHistory()).toMatchObject([{ valueCm: 40 }, { valueCm: 30.7 }]);
});

it('does not restore an item that was removed while the server was rejecting it', async () => {
  const { device, interceptor } = await startAthleteDevice(MEASURED_TODAY);
  const { outbox } = device.session;
  interceptOnce(interceptor, isWriteRequest, async (sendRequest) => {
    await outbox.remove(outbox.items[0].id);
    return sendRequest();
  });

  await device.appendAndSync(createMeasurementSave());

  expect(outbox.items).toEqual([]);
  expect(device.findKeys('/outbox/')).toEqual([]);
});

it('removes a rejected measurement that the user has since deleted', async () => {
  const { device } = await startAthleteDevice(MEASURED_TODAY);
  const save = createMeasurementSave();
  await device.appendOffline(save, createMeasurementDeletion(save.request.id));

  await device.reconnect();

  expect(device.session.outbox.items).toEqual([]);
});

it('keeps a workout and a log that the rules denied in view', async () => {
  const { athlete, device } = await startAthleteDevice();
  const workoutSave = createWorkoutSave(athlete.userId, { exercises: [] });
  const logSave = createWorkoutLogSave(athlete.userId, { sets: [] });

  await device.appendAndSync(workoutSave, logSave);

  expect(device.session.outbox.getRejectedItems()).toHaveLength(2);
  expect(device.getWorkouts()).toEqual([workoutSave.workout]);
  expect(device.getWorkoutLogs()).toEqual([logSave.workoutLog]);
});

it('shows a workout again when its deletion is denied', async () => {
  const { athlete, device } = await startAthleteDevice();
  const save = createWorkoutSave(athlete.userId);
  const deletion = createWorkoutSave(athlete.userId, {
    id: save.workout.id,
    exercises: [],
    deleted: true,
  });

  await device.appendAndSync(save, deletion);

  expect(device.getWorkouts()).toEqual([save.workout]);
});

it('removes a denied version of a workout once a later version is sent', async () => {
  const { athlete, device } = await startAthleteDevice();
  const deniedSave = createWorkoutSave(athlete.userId, { exercises: [] });
  const laterSave = createWorkoutSave(athlete.userId, { id: deniedSave.workout.id });

  await device.appendAndSync(deniedSave, laterSave);

  expect(device.session.outbox.items).toEqual([]);
  expect(device.getWorkouts()).toEqual([laterSave.workout]);
});
