import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { isProAt } from '@/logic/entitlement';
import { reevaluateGoals } from '@/logic/goalEvaluation';
import { compareByMeasuredAt, type Measurement } from '@/logic/measurement';
import { recomputePRs } from '@/logic/records';

import { readGoals, writeGoal } from '../goals/goalDocuments';
import type { UserTransaction } from '../userTransaction';
import { readRecordCandidates, readRecordsAround } from './measurementQueries';

interface HistoryChange {
  added?: Measurement;
  /** As stored. With `added`, it must have the same metric. */
  removed?: Measurement;
}

function writeMeasurement(
  { transaction, references }: UserTransaction,
  measurement: Measurement,
): void {
  transaction.set(references.measurements.doc(measurement.id), {
    ...measurement,
    measuredAt: Timestamp.fromMillis(measurement.measuredAt),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Stores the change with the record flags and goal states that follow from it. Only current records
 * and possible new ones are read: any other measurement is beaten by an earlier one of those.
 */
export async function applyHistoryChange(
  context: UserTransaction,
  { added, removed }: HistoryChange,
): Promise<void> {
  const tombstone = removed && { ...removed, deleted: true };
  const changes = [added, tombstone]
    .filter((change) => change !== undefined)
    .sort(compareByMeasuredAt);
  const [earliestChange] = changes;
  if (!earliestChange) return;

  const [storedRecords, goals] = await Promise.all([
    readRecordsAround(context, earliestChange),
    readGoals(context, removed ? ['active', 'achieved'] : ['active']),
  ]);
  const candidates = removed?.isPR
    ? await readRecordCandidates(context, removed, storedRecords)
    : [];

  const inputsById = new Map(
    [...storedRecords, ...candidates, ...changes].map((input) => [input.id, input]),
  );
  const recomputed = recomputePRs([...inputsById.values()]);
  for (const measurement of recomputed) {
    const hasFlagChanged = measurement.isPR !== inputsById.get(measurement.id)?.isPR;
    if (hasFlagChanged || changes.some(({ id }) => id === measurement.id))
      writeMeasurement(context, measurement);
  }

  const records = recomputed.filter(({ isPR }) => isPR);
  const isPro = isProAt(context.entitlement, Date.now());
  for (const goal of reevaluateGoals(goals, earliestChange.metric, records, isPro))
    writeGoal(context, goal);
}
