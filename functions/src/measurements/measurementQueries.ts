import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';

import type { LocalDate } from '@/logic/dates';
import { getMeasurementValue, measurementSchema, type Measurement } from '@/logic/measurement';
import { isSprint, type Metric } from '@/logic/metrics';

import type { UserTransaction } from '../userTransaction';

// Each ordered query here has a composite index in firestore.indexes.json.

function getValueField(metric: Metric): keyof Measurement {
  return isSprint(metric) ? 'sprintTimeS' : 'valueCm';
}

function queryHistory({ references }: UserTransaction, metric: Metric): Query {
  return references.measurements.where('metric', '==', metric).where('deleted', '==', false);
}

function queryRecords({ references }: UserTransaction, metric: Metric): Query {
  return references.measurements
    .where('metric', '==', metric)
    .where('isPR', '==', true)
    .orderBy('measuredAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
}

async function readMeasurements(
  { transaction }: UserTransaction,
  query: Query,
): Promise<Measurement[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map((document) => measurementSchema.parse(document.data()));
}

export async function readMeasurement(
  { transaction, references }: UserTransaction,
  id: string,
): Promise<Measurement | undefined> {
  const snapshot = await transaction.get(references.measurements.doc(id));
  return snapshot.exists ? measurementSchema.parse(snapshot.data()) : undefined;
}

export async function hasMeasurementOnDate(
  context: UserTransaction,
  metric: Metric,
  localDate: LocalDate,
): Promise<boolean> {
  const query = queryHistory(context, metric).where('localDate', '==', localDate);
  return (await readMeasurements(context, query.limit(1))).length > 0;
}

export async function readLatestDailyBest(
  context: UserTransaction,
  metric: Metric,
): Promise<Measurement | undefined> {
  const query = queryHistory(context, metric)
    .orderBy('localDate', 'desc')
    .orderBy(getValueField(metric), isSprint(metric) ? 'asc' : 'desc');
  const [dailyBest] = await readMeasurements(context, query.limit(1));
  return dailyBest;
}

export async function readCurrentRecord(
  context: UserTransaction,
  metric: Metric,
): Promise<Measurement | undefined> {
  const [record] = await readMeasurements(context, queryRecords(context, metric).limit(1));
  return record;
}

/** Returns the last record before `measurement` and every record from it on, in chronological order. */
export async function readRecordsAround(
  context: UserTransaction,
  measurement: Measurement,
): Promise<Measurement[]> {
  const newestFirstQuery = queryRecords(context, measurement.metric);
  const position = [Timestamp.fromMillis(measurement.measuredAt), measurement.id];
  const [laterRecords, previousRecords] = await Promise.all([
    readMeasurements(context, newestFirstQuery.endAt(...position)),
    readMeasurements(context, newestFirstQuery.startAfter(...position).limit(1)),
  ]);
  return [...laterRecords, ...previousRecords].reverse();
}

/**
 * Returns the measurements that can become records once `deletedRecord` is gone: those up to the
 * next record that beat the previous one. `records` is chronological and includes `deletedRecord`.
 */
export function readRecordCandidates(
  context: UserTransaction,
  deletedRecord: Measurement,
  records: Measurement[],
): Promise<Measurement[]> {
  const { metric } = deletedRecord;
  const deletedIndex = records.findIndex(({ id }) => id === deletedRecord.id);
  const previousRecord = records[deletedIndex - 1];
  const nextRecord = records[deletedIndex + 1];

  let query = queryHistory(context, metric).where(
    'measuredAt',
    '>=',
    Timestamp.fromMillis(deletedRecord.measuredAt),
  );
  if (nextRecord)
    query = query.where('measuredAt', '<=', Timestamp.fromMillis(nextRecord.measuredAt));
  if (previousRecord) {
    query = query.where(
      getValueField(metric),
      isSprint(metric) ? '<' : '>',
      getMeasurementValue(previousRecord),
    );
  }
  return readMeasurements(context, query);
}
