import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '@/components/ui';
import type { PurchaseStatus } from '@/hooks/account/usePurchaseFlow';

const WAITING_NOTICE = {
  icon: Hourglass,
  message: 'This can take a while. You can leave: Pro unlocks as soon as the store confirms.',
};

const NOTICES: Record<PurchaseStatus, ComponentProps<typeof Notice> | null> = {
  idle: null,
  restoring: null,
  buying: WAITING_NOTICE,
  confirming: WAITING_NOTICE,
  cancelled: { message: 'Purchase cancelled. Nothing was charged.' },
  denied: {
    severity: 'error',
    message: 'The store declined the purchase. Check your payment method and parental controls.',
  },
  pending: {
    icon: Hourglass,
    message:
      'Waiting for a parent or your bank to approve. Once they do, tap Restore or reopen Leapmark.',
  },
  store_failed: {
    severity: 'error',
    message:
      'The store didn’t complete the request. Try again, or tap Restore if you were charged.',
  },
  unconfirmed: {
    severity: 'warning',
    message: 'Your purchase isn’t confirmed yet. Make sure you’re online. You won’t pay twice.',
  },
  no_subscription: { message: 'This store account has no active Leapmark subscription.' },
  owned_by_other_user: {
    severity: 'error',
    message:
      'This subscription belongs to another Leapmark account. Sign in to that one to use Pro.',
  },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactNode {
  const notice = NOTICES[status];
  return notice && <Notice {...notice} />;
}
