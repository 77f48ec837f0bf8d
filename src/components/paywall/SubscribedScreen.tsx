import Zap from 'lucide-react-native/icons/zap';
import { useEffect, type ReactNode } from 'react';

import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useSession } from '@/store/SessionContext';

export function SubscribedScreen(): ReactNode {
  const session = useSession();

  // The server may have refused a request because of a refund that the cache does not show yet.
  useEffect(() => void session.sync(), [session]);

  return (
    <Screen
      header={<ScreenHeader title="Leapmark Pro" />}
      footer={<Button label="Continue" onPress={navigateBack} />}
    >
      <EmptyState
        icon={Zap}
        title="You already have Pro"
        message="Measurements, history, goals, cards and recommended workouts are all unlocked."
      />
    </Screen>
  );
}
