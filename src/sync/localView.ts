// Combines cached server data with the outbox, so screens show unsent changes as already applied.
import { getLocalDate, type EpochMs, type LocalDate } from '@/logic/dates';
import { compareByMeasuredAt, type Measurement, type MeasurementInput } from '@/logic/measurement';
import type { Metric } from '@/logic/metrics';
import { recomputePRs } from '@/logic/records';
import type { RejectionReason } from '@/logic/rejection';
import type { Workout, WorkoutLog } from '@/logic/workout';

import type { Operation, OutboxItem } from './outboxItem';

/** Each metric's non-deleted measurements in chronological order. */
export type MeasurementHistories = Record<Metric, Measurement[]>;

/** Marks in the outbox that the server has not stored. */
export interface PendingMeasurement extends MeasurementInput {
  id: string;
  outboxItemId: string;
  measuredAt: EpochMs;
  localDate: LocalDate;
  rejectionReason: RejectionReason | null;
}

function getUnsentOperations(items: readonly OutboxItem[]): Operation[] {
  return items.filter((item) => item.rejectionReason === null).map((item) => item.operation);
}

function getDeletedMeasurementIds(items: readonly OutboxItem[]): Set<string> {
  const deletions = getUnsentOperations(items).filter(
    (operation) => operation.type === 'deleteMeasurement',
  );
  return new Set(deletions.map(({ request }) => request.id));
}

export function selectHistories(
  measurements: readonly Measurement[],
  items: readonly OutboxItem[],
): MeasurementHistories {
  const deletedIds = getDeletedMeasurementIds(items);
  const remaining = measurements.filter(({ id, deleted }) => !deleted && !deletedIds.has(id));
  const histories: MeasurementHistories = { standing: [], approach: [], reach: [], sprint10: [] };
  for (const measurement of recomputePRs(remaining))
    histories[measurement.metric].push(measurement);
  return histories;
}

export function selectPendingMeasurements(
  measurements: readonly Measurement[],
  items: readonly OutboxItem[],
): PendingMeasurement[] {
  const deletedIds = getDeletedMeasurementIds(items);
  const pendingMeasurements: PendingMeasurement[] = [];
  for (const { id: outboxItemId, operation, rejectionReason } of items) {
    if (operation.type !== 'saveMeasurement') continue;
    const { id, measurementInput, measuredAtMs, timeZone } = operation.request;
    if (deletedIds.has(id) || measurements.some((measurement) => measurement.id === id)) continue;
    const localDate = getLocalDate(measuredAtMs, timeZone);
    pendingMeasurements.push({
      ...measurementInput,
      id,
      outboxItemId,
      measuredAt: measuredAtMs,
      localDate,
      rejectionReason,
    });
  }
  return pendingMeasurements.sort(compareByMeasuredAt);
}

/** Returns the last version of each document in `versions`, unless that version is a tombstone. */
function getLatestVersions<Document extends { id: string; deleted: boolean }>(
  versions: Document[],
): Document[] {
  const latestById = new Map(versions.map((document) => [document.id, document]));
  return [...latestById.values()].filter(({ deleted }) => !deleted);
}

export function selectWorkouts(
  workouts: readonly Workout[],
  items: readonly OutboxItem[],
): Workout[] {
  const saves = getUnsentOperations(items).filter((operation) => operation.type === 'saveWorkout');
  return getLatestVersions([...workouts, ...saves.map(({ workout }) => workout)]);
}

/** Returns the logs in chronological order. */
export function selectWorkoutLogs(
  logs: readonly WorkoutLog[],
  items: readonly OutboxItem[],
): WorkoutLog[] {
  const saves = getUnsentOperations(items).filter(
    (operation) => operation.type === 'saveWorkoutLog',
  );
  return getLatestVersions([...logs, ...saves.map(({ workoutLog }) => workoutLog)]).sort(
    (first, second) => first.performedAt - second.performedAt,
  );
}
