import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import { z } from 'zod';

import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@/logic/callables';
import { RejectionError } from '@/logic/rejection';

/**
 * Wraps `handleRequest` with authentication and request parsing. A `RejectionError` reaches the
 * client with `details.reason`; any other error is reported as internal and is retried.
 */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (
    request: CallableRequest<Name>,
    userId: string,
  ) => Promise<CallableResponse<Name>>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<CallableResponse<Name>>> {
  return onCall<unknown, Promise<CallableResponse<Name>>>(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', `${name} requires a valid ID token`);

    const request = CALLABLE_CONTRACTS[name].request.safeParse(data);
    if (!request.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(request.error), {
        reason: 'invalid_request',
      });
    }
    try {
      return await handleRequest(request.data as CallableRequest<Name>, auth.uid);
    } catch (error) {
      if (!(error instanceof RejectionError)) throw error;
      throw new HttpsError('failed-precondition', error.message, { reason: error.reason });
    }
  });
}
