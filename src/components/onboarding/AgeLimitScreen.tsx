import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';

import { ReturnHome } from '@/components/shell/ReturnHome';
import { Button, EmptyState, Screen } from '@/components/ui';
import { MIN_AGE_YEARS } from '@/logic/profile';
import { useAuthUser } from '@/store/AuthContext';

import { BrandHeader } from './BrandHeader';

export function AgeLimitScreen(): ReactNode {
  // Only a link opens this screen while an account still exists.
  if (useAuthUser() !== null) return <ReturnHome />;
  return (
    <Screen
      header={<BrandHeader />}
      footer={<Button label="Got it" onPress={() => router.dismissTo('/welcome')} />}
    >
      <EmptyState
        icon={Cake}
        title={`See you when you’re ${MIN_AGE_YEARS}`}
        message={`Leapmark is for athletes aged ${MIN_AGE_YEARS} and over. To protect your privacy we have deleted your account, and your birth date was never saved. Keep playing!`}
      />
    </Screen>
  );
}
