import { z } from 'zod';

import { timeZoneSchema } from './dates';
import { documentIdSchema } from './documentId';
import { syncEntitlementContract } from './entitlement';
import { measurementInputSchema, measurementResultSchema } from './measurement';
import { metricSchema } from './metrics';

const emptyRequestSchema = z.strictObject({});
const idRequestSchema = z.strictObject({ id: documentIdSchema });
const emptyResponseSchema = z.object({});

/** The request and response of each callable function, shared by the app and the server. */
export const CALLABLE_CONTRACTS = {
  submitMeasurement: {
    request: measurementInputSchema,
    response: measurementResultSchema.extend({ isPR: z.boolean() }),
  },
  saveMeasurement: {
    request: z.strictObject({
      id: documentIdSchema,
      measurementInput: measurementInputSchema,
      measuredAtMs: z.int(),
      timeZone: timeZoneSchema,
      replacedMeasurementId: documentIdSchema.optional(),
    }),
    response: emptyResponseSchema,
  },
  deleteMeasurement: { request: idRequestSchema, response: emptyResponseSchema },
  saveGoal: {
    request: z.strictObject({
      id: documentIdSchema,
      metric: metricSchema,
      targetValue: z.number(),
      status: z.enum(['active', 'archived']),
    }),
    response: emptyResponseSchema,
  },
  deleteGoal: { request: idRequestSchema, response: emptyResponseSchema },
  createCard: {
    request: z.strictObject({ measurementId: documentIdSchema }),
    response: emptyResponseSchema,
  },
  getRecommended: { request: emptyRequestSchema, response: emptyResponseSchema },
  syncEntitlement: syncEntitlementContract,
  requestDeletion: { request: emptyRequestSchema, response: emptyResponseSchema },
};

type Contracts = typeof CALLABLE_CONTRACTS;
export type CallableName = keyof Contracts;
export type CallableRequest<Name extends CallableName> = z.infer<Contracts[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.infer<Contracts[Name]['response']>;
