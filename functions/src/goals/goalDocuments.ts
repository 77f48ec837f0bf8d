import { Timestamp } from 'firebase-admin/firestore';

import { goalSchema, type Goal } from '@/logic/goal';

import type { UserTransaction } from '../userTransaction';

export async function readGoals(
  { transaction, references }: UserTransaction,
  statuses: Goal['status'][],
): Promise<Goal[]> {
  const snapshot = await transaction.get(references.goals.where('status', 'in', statuses));
  return snapshot.docs.map((document) => goalSchema.parse(document.data()));
}

export async function readGoal(
  { transaction, references }: UserTransaction,
  id: string,
): Promise<Goal | undefined> {
  const snapshot = await transaction.get(references.goals.doc(id));
  return snapshot.exists ? goalSchema.parse(snapshot.data()) : undefined;
}

export function writeGoal({ transaction, references }: UserTransaction, goal: Goal): void {
  transaction.set(references.goals.doc(goal.id), {
    ...goal,
    createdAt: Timestamp.fromMillis(goal.createdAt),
    achievedAt: goal.achievedAt === null ? null : Timestamp.fromMillis(goal.achievedAt),
  });
}
