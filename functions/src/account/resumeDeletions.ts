import { onSchedule } from 'firebase-functions/scheduler';

import { database } from '../database';
import { processDocuments } from '../processDocuments';
import { deleteAccount } from './deleteAccount';

/** Completes the deletions that were interrupted and that no phone has requested again. */
export const resumeDeletions = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800 },
  () =>
    processDocuments(
      database.collection('deletionRequests').where('status', '==', 'pending'),
      (request) => deleteAccount(request.id),
    ),
);
