import { httpsCallable } from 'firebase/functions';

import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@/logic/callables';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

/** Throws a `RejectionError` when the server refuses `request`. */
export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const { data } = await awaitResponse(httpsCallable(functions, name)(request));
  return CALLABLE_CONTRACTS[name].response.parse(data) as CallableResponse<Name>;
}
