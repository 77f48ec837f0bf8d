import { defineCallable } from '../defineCallable';
import { runUserTransaction } from '../userTransaction';

export const deleteGoal = defineCallable('deleteGoal', ({ id }, userId) =>
  runUserTransaction(userId, async ({ transaction, references }) => {
    transaction.delete(references.goals.doc(id));
    return {};
  }),
);
