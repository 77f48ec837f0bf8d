import { FieldValue } from 'firebase-admin/firestore';

import { getAccountToken } from '@/logic/billing/accountToken';

import { database, getUserReferences } from '../database';
import { defineCallable } from '../defineCallable';
import { deleteAccount } from './deleteAccount';

/** The request is stored first, because it makes the rules and callables refuse further writes. */
export const requestDeletion = defineCallable(
  'requestDeletion',
  async (_request, userId) => {
    const { deletionRequest } = getUserReferences(userId);
    await database.runTransaction(async (transaction) => {
      if ((await transaction.get(deletionRequest)).exists) return;
      transaction.create(deletionRequest, {
        userId,
        requestedAt: FieldValue.serverTimestamp(),
        status: 'pending',
        // Lets a new account restore a subscription that this one bought.
        accountToken: getAccountToken(userId),
      });
    });
    await deleteAccount(userId);
    return {};
  },
  { timeoutSeconds: 540 },
);
