import { z } from 'zod';

export const rejectionReasonSchema = z.enum([
  'invalid_request',
  'invalid_marks',
  'profile_missing',
  'standing_reach_missing',
  'daily_limit_exceeded',
  'goal_limit_exceeded',
  'card_limit_exceeded',
  'target_out_of_range',
  'target_already_reached',
  'measurement_not_found',
  'pro_required',
  'purchase_invalid',
  'purchase_owned_by_other_user',
  'store_not_configured',
  'account_deleted',
  'permission_denied',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

/** A final refusal by the server. Any other failure of a request is transient and may be retried. */
export class RejectionError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.name = 'RejectionError';
    this.reason = reason;
  }
}

export function getRejectionReason(error: unknown): RejectionReason | null {
  return error instanceof RejectionError ? error.reason : null;
}
