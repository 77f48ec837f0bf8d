import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

const PAGE_SIZE = 500;

export type IncrementalCollectionName = 'measurements' | 'workouts' | 'workoutLogs';

/** The `updatedAt`, at full precision, and the id of the last downloaded document. */
export const changeCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  id: z.string(),
});
export type ChangeCursor = z.infer<typeof changeCursorSchema>;

export interface Changes {
  documents: unknown[];
  cursor: ChangeCursor | null;
}

/** Returns every document written after `startCursor`, tombstones included. */
export async function fetchChanges(
  { firestore }: FirebaseClient,
  userId: string,
  collectionName: IncrementalCollectionName,
  startCursor: ChangeCursor | null,
): Promise<Changes> {
  const firstPageQuery = query(
    collection(firestore, 'users', userId, collectionName),
    orderBy('updatedAt'),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  const documents: unknown[] = [];
  let cursor = startCursor;
  let hasNextPage = true;
  while (hasNextPage) {
    const pageQuery = cursor
      ? query(
          firstPageQuery,
          startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id),
        )
      : firstPageQuery;
    const page = await awaitResponse(getDocs(pageQuery));
    for (const snapshot of page.docs) {
      const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
      cursor = { seconds, nanoseconds, id: snapshot.id };
      documents.push(snapshot.data());
    }
    hasNextPage = page.size === PAGE_SIZE;
  }
  return { documents, cursor };
}
