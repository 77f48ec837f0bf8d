import { randomLcg } from 'd3-random';
import pLimit from 'p-limit';

import { MS_PER_DAY } from '@/logic/dates';
import { compareByMeasuredAt, measurementSchema } from '@/logic/measurement';
import { recomputePRs } from '@/logic/records';
import { workoutSchema } from '@/logic/workout';

import { createMeasurementDeletion, createMeasurementSave, createWorkoutSave } from './operations';
import {
  dropResponse,
  failRequest,
  isWriteRequest,
  readServerDocuments,
  startDevice,
} from './testDevice';
import { createAthlete } from '../../dev/seed/createAthlete';
import { interceptRequests } from '../support/requestInterceptor';

const SEEDS = [0.11, 0.47, 0.83];
const STEP_COUNT = 40;
const FAULT_PROBABILITY = 0.1;
const MIN_FRAME_COUNTS = { standing: 120, sprint10: 430 };

const sortById = (documents) =>
  [...documents].sort((first, second) => first.id.localeCompare(second.id));

/** Returns a function that runs one random step and records in `isDeletedById` what the server must end with. */
function createStepRunner(userId, getRandom, isDeletedById) {
  const pickOne = (values) => values[Math.floor(getRandom() * values.length)];

  function saveMeasurement({ session }) {
    const metric = pickOne(Object.keys(MIN_FRAME_COUNTS));
    const frameEnd = MIN_FRAME_COUNTS[metric] + Math.floor(getRandom() * 20);
    const save = createMeasurementSave({
      input: { metric, frameStart: 0, frameEnd },
      measuredAtMs: Date.now() - Math.floor(getRandom() * 30 * MS_PER_DAY),
    });
    isDeletedById[save.request.id] = false;
    return session.outbox.append(save);
  }

  async function deleteMeasurement(device) {
    const measurement = pickOne([
      ...device.getHistory('standing'),
      ...device.getHistory('sprint10'),
      ...device.getPendingMeasurements(),
    ]);
    if (!measurement) return;
    isDeletedById[measurement.id] = true;
    await device.session.outbox.append(createMeasurementDeletion(measurement.id));
  }

  function saveWorkout({ session }) {
    const id = pickOne(['workout-a', 'workout-b']);
    const fields = { id, name: `Version ${getRandom()}`, deleted: getRandom() < 0.2 };
    return session.outbox.append(createWorkoutSave(userId, fields));
  }

  const toggleNetwork = ({ network }) => network.setOnline(!network.isOnline);
  const restartApp = (device) => device.startApp();
  const waitForSync = ({ session }) => session.sync();

  const steps = [
    saveMeasurement,
    saveMeasurement,
    saveMeasurement,
    deleteMeasurement,
    saveWorkout,
    toggleNetwork,
    restartApp,
    waitForSync,
  ];
  return (devices) => pickOne(steps)(pickOne(devices));
}

/** Fails some requests and drops some responses, until the returned function is called. */
function injectRandomFaults(getRandom) {
  let faultProbability = FAULT_PROBABILITY;
  // The emulator settles contending transactions by a lock timeout of seconds, so writes are serialized.
  const enqueueWrite = pLimit(1);
  interceptRequests({ isOnline: true }).handleRequest = (request, sendRequest) => {
    const sendInOrder = isWriteRequest(request) ? () => enqueueWrite(sendRequest) : sendRequest;
    if (getRandom() >= faultProbability) return sendInOrder();
    return getRandom() < 0.5 ? failRequest() : dropResponse(sendInOrder);
  };
  return () => (faultProbability = 0);
}

it.each(SEEDS)(
  'ends with two phones equal to the server after random saves, deletes, outages and restarts (seed %f)',
  async (seed) => {
    const athlete = await createAthlete({ isPro: true });
    const devices = [await startDevice(athlete), await startDevice(athlete)];
    // With a fast clock the cursor follows each write at once; the other phone's cursor trails.
    devices[1].clock.offsetMs = 60_000;
    const isDeletedById = {};
    const runRandomStep = createStepRunner(athlete.userId, randomLcg(seed), isDeletedById);
    const stopFaults = injectRandomFaults(randomLcg(1 - seed));

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await runRandomStep(devices);
    stopFaults();
    for (const device of [...devices, ...devices]) await device.reconnect();

    const measurements = measurementSchema.array().parse(await readServerDocuments(athlete));
    const workouts = workoutSchema.array().parse(await readServerDocuments(athlete, 'workouts'));
    expect(Object.fromEntries(measurements.map(({ id, deleted }) => [id, deleted]))).toEqual(
      isDeletedById,
    );
    expect(measurements.sort(compareByMeasuredAt)).toEqual(recomputePRs(measurements));
    for (const device of devices) {
      // An offline restart shows what the phone has stored, rather than what it holds in memory.
      device.network.setOnline(false);
      await device.startApp();
      expect(device.session.outbox.items).toEqual([]);
      expect(sortById(device.session.cache.measurements.value)).toEqual(sortById(measurements));
      expect(sortById(device.session.cache.workouts.value)).toEqual(sortById(workouts));
    }
  },
);
