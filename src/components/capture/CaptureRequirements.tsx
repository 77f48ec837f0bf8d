import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';

import { StandingReachDialog } from '@/components/profile/StandingReachDialog';
import { Button, Notice } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { openPaywall } from '@/hooks/navigation';
import type { Metric } from '@/logic/metrics';

export function DailyLimitActions({ metric }: { metric: Metric }): ReactNode {
  const metricName = METRIC_DISPLAY[metric].name.toLowerCase();
  return (
    <>
      <Notice
        message={`Today’s free ${metricName} is saved. Pick another metric, or come back tomorrow.`}
      />
      <Button label="Measure again with Pro" onPress={() => openPaywall('measurements')} />
    </>
  );
}

export function StandingReachActions(): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <Notice message="Leapmark needs your standing reach before it can measure this." />
      <Button label="Add standing reach" icon={Ruler} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <StandingReachDialog onSaved={closeDialog} onCancel={closeDialog} />}
    </>
  );
}
