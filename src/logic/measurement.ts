import { z } from 'zod';

import { epochMsSchema, localDateSchema } from './dates';
import { metricSchema } from './metrics';

/** The only data from a video that leaves the device. */
export const measurementInputSchema = z.strictObject({
  metric: metricSchema,
  fps: z.number(),
  frameStart: z.int(),
  frameEnd: z.int(),
});
export type MeasurementInput = z.infer<typeof measurementInputSchema>;

/** A jump has `flightTimeS` and `valueCm`; a sprint has `sprintTimeS`. */
export const measurementResultSchema = z.object({
  flightTimeS: z.number().nullable(),
  valueCm: z.number().nullable(),
  sprintTimeS: z.number().nullable(),
  /** Set for the reach metric only: the standing reach included in `valueCm`. */
  standingReachCm: z.number().nullable(),
});
export type MeasurementResult = z.infer<typeof measurementResultSchema>;

export const measurementSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    ...measurementInputSchema.shape,
    ...measurementResultSchema.shape,
    isPR: z.boolean(),
    measuredAt: epochMsSchema,
    localDate: localDateSchema,
    deleted: z.boolean(),
  })
  .refine(
    ({ valueCm, sprintTimeS }) => valueCm !== null || sprintTimeS !== null,
    'valueCm and sprintTimeS are both null',
  );
export type Measurement = z.infer<typeof measurementSchema>;

/** Returns centimeters for a jump and seconds for a sprint. */
export function getMeasurementValue(result: MeasurementResult): number {
  const value = result.valueCm ?? result.sprintTimeS;
  if (value === null) throw new TypeError('valueCm and sprintTimeS are both null');
  return value;
}

/** Orders by `measuredAt`, then by id, as Firestore orders the same query. */
export function compareByMeasuredAt(
  first: Pick<Measurement, 'id' | 'measuredAt'>,
  second: Pick<Measurement, 'id' | 'measuredAt'>,
): number {
  if (first.measuredAt !== second.measuredAt) return first.measuredAt - second.measuredAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}
