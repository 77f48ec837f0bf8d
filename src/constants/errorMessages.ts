import { FREE_MONTHLY_CARD_LIMIT } from '@/logic/freeLimits';
import { getRejectionReason, type RejectionReason } from '@/logic/rejection';

export const CONNECTION_ERROR_MESSAGE =
  'Leapmark can’t be reached. Check your connection and try again.';
export const STORAGE_ERROR_MESSAGE =
  'This couldn’t be saved on your phone. Free up some space and try again.';

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  invalid_request: 'This wasn’t accepted. Update Leapmark and try again.',
  invalid_marks: 'Check your marks.',
  profile_missing: 'Finish setting up your profile first.',
  standing_reach_missing: 'Add your standing reach in your profile first.',
  daily_limit_exceeded: 'The free plan keeps one result per metric each day.',
  goal_limit_exceeded: 'The free plan has one active goal at a time.',
  card_limit_exceeded: `The free plan includes ${FREE_MONTHLY_CARD_LIMIT} cards a month.`,
  target_out_of_range: 'That target is outside what Leapmark can measure.',
  target_already_reached: 'You have already reached that target. Aim past your record.',
  measurement_not_found: 'That measurement has been deleted.',
  pro_required: 'This is part of Leapmark Pro.',
  purchase_invalid: 'The store couldn’t confirm this purchase.',
  purchase_owned_by_other_user: 'This subscription belongs to another Leapmark account.',
  store_not_configured: 'Purchases can’t be confirmed right now. Try Restore later.',
  account_deleted: 'This account has been deleted.',
  permission_denied: 'This change wasn’t accepted.',
};

/** Returns the text to show for a failed request to the server. */
export function getRequestErrorMessage(error: unknown): string {
  const reason = getRejectionReason(error);
  return reason ? REJECTION_MESSAGES[reason] : CONNECTION_ERROR_MESSAGE;
}
