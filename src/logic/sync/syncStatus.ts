import { formatCount } from '../valueFormat';

export interface SyncStatus {
  isOnline: boolean;
  hasSyncFailed: boolean;
  hasPersistFailed: boolean;
  hasCorruptRows: boolean;
  /** Outbox items that are neither rejected nor held. */
  waitingCount: number;
  rejectedCount: number;
  /** Server documents that this release cannot parse. */
  unparsableCount: number;
}

/** Counts each rejected item, and each other kind of problem once. */
export function countProblems(status: SyncStatus): number {
  const { rejectedCount, hasCorruptRows, hasPersistFailed, unparsableCount } = status;
  const otherProblems = [hasCorruptRows, hasPersistFailed, unparsableCount > 0];
  return rejectedCount + otherProblems.filter(Boolean).length;
}

export function isSyncInterrupted({ isOnline, hasSyncFailed }: SyncStatus): boolean {
  return !isOnline || hasSyncFailed;
}

export function getInterruptionLabel({ isOnline }: SyncStatus): string {
  return isOnline ? 'Can’t connect' : 'Offline';
}

/** Returns null when there is nothing to report, as during an ordinary online save. */
export function getBannerMessage(status: SyncStatus): string | null {
  const problemCount = countProblems(status);
  const problemText = `${formatCount(problemCount, 'item needs', 'items need')} attention`;
  if (!isSyncInterrupted(status)) return problemCount > 0 ? problemText : null;

  const parts = [getInterruptionLabel(status)];
  if (status.waitingCount > 0) parts.push(`${status.waitingCount} waiting to sync`);
  if (problemCount > 0) parts.push(problemText);
  if (parts.length === 1) parts.push('You can keep training');
  return parts.join(' · ');
}
