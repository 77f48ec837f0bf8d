import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { BrandHeader } from '@/components/onboarding/BrandHeader';
import { Badge } from '@/components/ui';
import { useIsStreakLoading, useStreak } from '@/hooks/useStreak';

export function HomeHeader(): ReactNode {
  const isLoading = useIsStreakLoading();
  const streakDayCount = useStreak();
  const streakBadge =
    streakDayCount > 0 ? (
      <Badge label={`${streakDayCount}-day streak`} icon={Flame} color="accent" />
    ) : (
      <Badge label="No streak yet" icon={Flame} />
    );
  return <BrandHeader trailing={!isLoading && streakBadge} />;
}
