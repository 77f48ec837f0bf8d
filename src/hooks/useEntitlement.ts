import { isProAt, type Entitlement } from '@/logic/entitlement';
import { useSessionValue } from '@/store/SessionContext';

import { useClockValue } from './useClockValue';

export function useEntitlement(): Entitlement | null {
  return useSessionValue(({ cache }) => cache.entitlement.value ?? null);
}

export function useIsPro(): boolean {
  const entitlement = useEntitlement();
  return useClockValue((clock) => isProAt(entitlement, clock.getNow()));
}
