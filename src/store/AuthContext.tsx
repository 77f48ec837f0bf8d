import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { AuthUser } from '@/firebase/authState';
import { subscribeToSignedInUser } from '@/sync/signedInUser';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface AuthState {
  user: AuthUser | null;
}

const AuthContext = createContext<AuthState | null>(null);

/** Renders `children` once the persisted sign-in has been restored or found absent. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [state, setState] = useState<AuthState | null>(null);

  useEffect(() => subscribeToSignedInUser(services, (user) => setState({ user })), [services]);

  return state && <AuthContext value={state}>{children}</AuthContext>;
}

export function useAuthUser(): AuthUser | null {
  return useRequiredContext(AuthContext, 'AuthProvider').user;
}
