import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { callFunction } from '@/firebase/callFunction';
import { openPaywall } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsPro } from '@/hooks/useEntitlement';
import { getRejectionReason } from '@/logic/rejection';
import { useServices } from '@/store/ServicesContext';
import { useSession, useSessionValue } from '@/store/SessionContext';

import { useCardAllowance } from './useCardAllowance';

export interface CardCreation {
  isCreated: boolean;
  /** What the last request threw, or null. */
  error: unknown;
  retryCreation(): void;
}

/** Has the server count the card, and asks again after an upgrade or a reconnect. */
export function useCardCreation(measurementId: string): CardCreation {
  const { firebase } = useServices();
  const session = useSession();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isOnline = useSessionValue(() => session.isOnline);
  const isCached = useCardAllowance().measurementIds.includes(measurementId);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const isCreated = isCached || isConfirmed;

  const create = useAsyncAction(async () => {
    try {
      // The measurement may still be in the outbox.
      await session.flush();
      await callFunction(firebase, 'createCard', { measurementId });
      await session.download(['cards']);
      setIsConfirmed(true);
    } catch (error) {
      if (getRejectionReason(error) === 'card_limit_exceeded' && navigation.isFocused()) {
        openPaywall('cards');
      }
      throw error;
    }
  });

  const createMissingCard = useEffectEvent(() => {
    const isOverLimit = !isPro && getRejectionReason(create.error) === 'card_limit_exceeded';
    if (!isCreated && !isOverLimit) void create.run();
  });
  useEffect(() => createMissingCard(), [isPro, isOnline]);

  return { isCreated, error: create.error, retryCreation: () => void create.run() };
}
