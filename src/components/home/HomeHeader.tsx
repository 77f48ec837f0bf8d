import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { BrandHeader } from '@/components/onboarding/BrandHeader';
import { Badge } from '@/components/ui';
import { useStreak } from '@/hooks/useStreak';
import { useMeasurements } from '@/store/MeasurementsContext';

export function HomeHeader(): ReactNode {
  const { isLoading } = useMeasurements();
  const streakDayCount = useStreak();
  const streakBadge =
    streakDayCount > 0 ? (
      <Badge label={`${streakDayCount}-day streak`} icon={Flame} color="accent" />
    ) : (
      <Badge label="No streak yet" icon={Flame} />
    );
  return <BrandHeader trailing={!isLoading && streakBadge} />;
}
