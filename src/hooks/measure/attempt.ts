import type { CallableRequest, CallableResponse } from '@/logic/callables';

export type SubmittedResult = CallableResponse<'submitMeasurement'>;

/** Submitted marks that await Save or Discard. */
export interface Attempt {
  saveRequest: CallableRequest<'saveMeasurement'>;
  /** Null when the server was unreachable at Submit. */
  result: SubmittedResult | null;
  temporaryStillUri: string | null;
}
