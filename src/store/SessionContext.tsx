import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import { UserSession } from '@/sync/UserSession';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<UserSession | null>(null);

/** Mount with `key={userId}`, so that no state outlives an account switch. */
export function SessionProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactNode {
  const services = useServices();
  const [session] = useState(() => new UserSession(services, userId));

  useEffect(() => {
    void session.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void session.sync();
    });
    return () => {
      subscription.remove();
      session.stop();
    };
  }, [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Re-renders when the selected value changes. `select` must return a primitive or a stored reference. */
export function useSessionValue<Value>(select: (session: UserSession) => Value): Value {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, () => select(session));
}
