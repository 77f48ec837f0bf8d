import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuthUser } from '@/store/AuthContext';

export default function NotFoundRoute(): ReactNode {
  return <Redirect href={useAuthUser() ? '/' : '/welcome'} />;
}
