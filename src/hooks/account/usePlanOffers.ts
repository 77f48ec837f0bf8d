import { useEffect, useEffectEvent, useState } from 'react';

import type { PlanOffer } from '@/logic/billing/planOffer';
import { useServices } from '@/store/ServicesContext';

import { useAsyncAction } from '../useAsyncAction';

export interface PlanOffersState {
  /** Null until the store has answered. */
  offers: PlanOffer[] | null;
  isStoreUnavailable: boolean;
  reloadOffers(): Promise<void>;
}

export function usePlanOffers(): PlanOffersState {
  const { billing } = useServices();
  const [offers, setOffers] = useState<PlanOffer[] | null>(null);
  const load = useAsyncAction(async () => setOffers(await billing.getPlans()));
  const startLoad = useEffectEvent(() => void load.run());

  useEffect(() => startLoad(), []);

  return { offers, isStoreUnavailable: load.error !== null, reloadOffers: load.run };
}
