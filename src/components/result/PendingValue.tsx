import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { AppText, Badge, SectionLabel } from '@/components/ui';
import { REJECTION_MESSAGES } from '@/constants/errorMessages';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import type { Metric } from '@/logic/metrics';
import type { RejectionReason } from '@/logic/rejection';

interface Props {
  metric: Metric;
  rejectionReason: RejectionReason | null;
}

export function PendingValue({ metric, rejectionReason }: Props): ReactNode {
  return (
    <>
      {rejectionReason === null && <Badge label="Waiting for a connection" icon={CloudOff} />}
      <SectionLabel>{METRIC_DISPLAY[metric].name}</SectionLabel>
      <AppText variant="numberXLarge" color={metric}>
        Pending
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {rejectionReason === null
          ? 'Save it and keep training. The result appears by itself once you are back online.'
          : `${REJECTION_MESSAGES[rejectionReason]} Save keeps your marks and shows your options.`}
      </AppText>
    </>
  );
}
