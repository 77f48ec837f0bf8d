import type { SyncStatus } from '@/logic/sync/syncStatus';
import { useSessionValue } from '@/store/SessionContext';

export function useSyncStatus(): SyncStatus {
  return {
    isOnline: useSessionValue(({ isOnline }) => isOnline),
    hasSyncFailed: useSessionValue(({ hasSyncFailed }) => hasSyncFailed),
    hasPersistFailed: useSessionValue(({ hasPersistFailed }) => hasPersistFailed),
    hasCorruptRows: useSessionValue(({ storage }) => storage.corruptRowNames.length > 0),
    waitingCount: useSessionValue(({ outbox }) => outbox.getWaitingItems().length),
    rejectedCount: useSessionValue(({ outbox }) => outbox.getRejectedItems().length),
    unparsableCount: useSessionValue(
      ({ cache: { measurements, workouts, workoutLogs } }) =>
        measurements.unparsableCount + workouts.unparsableCount + workoutLogs.unparsableCount,
    ),
  };
}
