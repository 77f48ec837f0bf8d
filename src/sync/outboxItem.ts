import { z } from 'zod';

import { CALLABLE_CONTRACTS } from '@/logic/callables';
import { rejectionReasonSchema } from '@/logic/rejection';
import { workoutLogSchema, workoutSchema } from '@/logic/workout';

/** A workout or log is deleted by saving it with `deleted: true`. */
const operationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('saveMeasurement'),
    request: CALLABLE_CONTRACTS.saveMeasurement.request,
  }),
  z.object({
    type: z.literal('deleteMeasurement'),
    request: CALLABLE_CONTRACTS.deleteMeasurement.request,
  }),
  z.object({ type: z.literal('saveWorkout'), workout: workoutSchema }),
  z.object({ type: z.literal('saveWorkoutLog'), workoutLog: workoutLogSchema }),
]);
export type Operation = z.infer<typeof operationSchema>;

export const outboxItemSchema = z.object({
  id: z.string(),
  sequenceNumber: z.int(),
  operation: operationSchema,
  /** Set once the server has refused the operation. */
  rejectionReason: rejectionReasonSchema.nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** Returns the path, under the user's document, of the document that `operation` writes. */
export function getDocumentPath(operation: Operation): string {
  switch (operation.type) {
    case 'saveMeasurement':
    case 'deleteMeasurement':
      return `measurements/${operation.request.id}`;
    case 'saveWorkout':
      return `workouts/${operation.workout.id}`;
    case 'saveWorkoutLog':
      return `workoutLogs/${operation.workoutLog.id}`;
  }
}
