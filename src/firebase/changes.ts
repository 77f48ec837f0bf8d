import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import type { EpochMs } from '@/logic/dates';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

const PAGE_SIZE = 500;

/**
 * A server timestamp is the time of the request, not of its commit, so a write can become visible
 * after one with a later `updatedAt`. The cursor stays this far behind in order not to pass it.
 */
export const MAX_COMMIT_DELAY_MS = 15_000;

export type IncrementalCollectionName = 'measurements' | 'workouts' | 'workoutLogs';

/** A document's `updatedAt`, at full precision, and its id. */
export const changeCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  id: z.string(),
});
export type ChangeCursor = z.infer<typeof changeCursorSchema>;

/** A document with all of its fields, known to this release or not, and its timestamps as numbers. */
export const rawDocumentSchema = z.looseObject({ id: z.string(), updatedAt: z.number() });
export type RawDocument = z.infer<typeof rawDocumentSchema>;

export interface Changes {
  documents: RawDocument[];
  /** Where the next download starts. The most recent documents are after it and are returned again. */
  cursor: ChangeCursor | null;
}

function toRawDocument(snapshot: QueryDocumentSnapshot, updatedAt: Timestamp): RawDocument {
  const fields = Object.entries(snapshot.data()).map(([fieldName, value]) => [
    fieldName,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id, updatedAt: updatedAt.toMillis() };
}

/** Returns every document written after `startCursor`, tombstones included. */
export async function fetchChanges(
  { firestore }: FirebaseClient,
  userId: string,
  collectionName: IncrementalCollectionName,
  startCursor: ChangeCursor | null,
  now: EpochMs,
): Promise<Changes> {
  const firstPageQuery = query(
    collection(firestore, 'users', userId, collectionName),
    orderBy('updatedAt'),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  let pageQuery = firstPageQuery;
  if (startCursor) {
    const { seconds, nanoseconds, id } = startCursor;
    pageQuery = query(firstPageQuery, startAfter(new Timestamp(seconds, nanoseconds), id));
  }

  const changes: Changes = { documents: [], cursor: startCursor };
  while (true) {
    const page = await awaitResponse(getDocs(pageQuery));
    for (const snapshot of page.docs) {
      const updatedAt: unknown = snapshot.get('updatedAt');
      // Like a document without the field, which the query omits, it has no position in the order.
      if (!(updatedAt instanceof Timestamp)) continue;
      changes.documents.push(toRawDocument(snapshot, updatedAt));
      if (updatedAt.toMillis() < now - MAX_COMMIT_DELAY_MS) {
        const { seconds, nanoseconds } = updatedAt;
        changes.cursor = { seconds, nanoseconds, id: snapshot.id };
      }
    }
    if (page.size < PAGE_SIZE) return changes;
    pageQuery = query(firstPageQuery, startAfter(page.docs.at(-1)));
  }
}
