import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/useEntitlement';
import type { FreeLimit } from '@/logic/freeLimits';
import { playSuccessHaptic } from '@/services/haptics';
import { useShowToast } from '@/store/ToastContext';

import { OfferScreen } from './OfferScreen';
import { SubscribedScreen } from './SubscribedScreen';

/** Closes itself when the user becomes Pro, whether by Buy, Restore or a background sync. */
export function Paywall({ limit }: { limit?: FreeLimit }): ReactNode {
  const isPro = useIsPro();
  const showToast = useShowToast();
  const [hasShownOffer, setHasShownOffer] = useState(false);
  if (!isPro && !hasShownOffer) setHasShownOffer(true);

  useFocusEffect(
    useCallback(() => {
      if (!isPro || !hasShownOffer) return;
      playSuccessHaptic();
      showToast({ message: 'Leapmark Pro is active' });
      navigateBack();
    }, [isPro, hasShownOffer, showToast]),
  );

  return hasShownOffer ? <OfferScreen limit={limit} /> : <SubscribedScreen />;
}
