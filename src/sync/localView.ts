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

/** Returns the ids of the measurements that unsent operations delete or replace. */
export function selectDeletedMeasurementIds(items: readonly OutboxItem[]): string[] {
  return items.flatMap(({ operation, rejectionReason }) => {
    if (rejectionReason !== null) return [];
    if (operation.type === 'deleteMeasurement') return operation.request.id;
    if (operation.type === 'saveMeasurement') return operation.request.replacedMeasurementId ?? [];
    return [];
  });
}

export function selectHistories(
  measurements: readonly Measurement[],
  deletedMeasurementIds: readonly string[],
): MeasurementHistories {
  const deletedIds = new Set(deletedMeasurementIds);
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
  const deletedIds = new Set(selectDeletedMeasurementIds(items));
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

/**
 * Returns the last version of each document, unless that version is a tombstone. A rejected save
 * stays visible until the user discards it; a rejected deletion hides nothing.
 */
function applyUnsentVersions<Document extends { id: string; deleted: boolean }>(
  documents: readonly Document[],
  items: readonly OutboxItem[],
  getVersion: (operation: Operation) => Document | null,
): Document[] {
  const latestById = new Map(documents.map((document) => [document.id, document]));
  for (const { operation, rejectionReason } of items) {
    const version = getVersion(operation);
    if (!version || (version.deleted && rejectionReason !== null)) continue;
    latestById.set(version.id, version);
  }
  return [...latestById.values()].filter(({ deleted }) => !deleted);
}

export function selectWorkouts(
  workouts: readonly Workout[],
  items: readonly OutboxItem[],
): Workout[] {
  return applyUnsentVersions(workouts, items, (operation) =>
    operation.type === 'saveWorkout' ? operation.workout : null,
  );
}

/** Returns the logs in chronological order. */
export function selectWorkoutLogs(
  logs: readonly WorkoutLog[],
  items: readonly OutboxItem[],
): WorkoutLog[] {
  return applyUnsentVersions(logs, items, (operation) =>
    operation.type === 'saveWorkoutLog' ? operation.workoutLog : null,
  ).sort((first, second) => first.performedAt - second.performedAt);
}
