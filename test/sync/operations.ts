import { randomUUID } from 'node:crypto';

import { createInput, createSaveRequest } from '../functions/requests';

/** Saves a standing jump of 30.7 cm, unless `input` overrides its marks. */
export function createMeasurementSave({ input = {}, ...overrides } = {}) {
  const request = createSaveRequest({ measurementInput: createInput(input), ...overrides });
  return { type: 'saveMeasurement', request };
}

export function createMeasurementDeletion(id) {
  return { type: 'deleteMeasurement', request: { id } };
}

export function createWorkoutSave(userId, overrides = {}) {
  const exercises = [{ name: 'Back squat', sets: 3, reps: 8, loadKg: 40, restS: 90, order: 0 }];
  const workout = { id: randomUUID(), userId, name: 'Leg power', source: 'user', exercises };
  return { type: 'saveWorkout', workout: { ...workout, deleted: false, ...overrides } };
}

export function createWorkoutLogSave(userId, overrides = {}) {
  const workoutLog = {
    id: randomUUID(),
    userId,
    workoutId: randomUUID(),
    workoutName: 'Leg power',
    exerciseNames: ['Back squat'],
    performedAt: Date.parse('2025-03-04T18:00:00Z'),
    localDate: '2025-03-04',
    sets: [{ exerciseIndex: 0, reps: 8, loadKg: 40, done: true }],
    deleted: false,
    ...overrides,
  };
  return { type: 'saveWorkoutLog', workoutLog };
}

/** Returns the storage entries of an outbox that holds `operations`, in storage format 1. */
export function createOutboxEntries(userId, operations) {
  return operations.map((operation, sequenceNumber) => {
    const data = { id: randomUUID(), sequenceNumber, operation, rejectionReason: null };
    return [`leapmark/${userId}/outbox/${data.id}`, JSON.stringify({ version: 1, data })];
  });
}
