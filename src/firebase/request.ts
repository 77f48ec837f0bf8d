import pTimeout from 'p-timeout';
import { z } from 'zod';

import { RejectionError, rejectionReasonSchema } from '@/logic/rejection';

const REQUEST_TIMEOUT_MS = 15_000;

const callableRejectionSchema = z.object({
  message: z.string(),
  details: z.object({ reason: rejectionReasonSchema }),
});
const rulesDenialSchema = z.object({ message: z.string(), code: z.literal('permission-denied') });

function parseRejection(error: unknown): RejectionError | null {
  const { data: rejection } = callableRejectionSchema.safeParse(error);
  if (rejection) return new RejectionError(rejection.details.reason, rejection.message);

  const { data: denial } = rulesDenialSchema.safeParse(error);
  return denial ? new RejectionError('permission_denied', denial.message) : null;
}

/**
 * Applies the request timeout and converts a refusal to a `RejectionError`. A timeout does not
 * abort `request`, so the server may still apply it.
 */
export async function awaitResponse<Response>(request: Promise<Response>): Promise<Response> {
  try {
    return await pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    throw parseRejection(error) ?? error;
  }
}
