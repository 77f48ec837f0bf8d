import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Badge, RecordBadge } from '@/components/ui';
import type { Measurement } from '@/logic/measurement';
import { describeRecordStatus } from '@/logic/progress/progressText';

interface Props {
  measurement: Measurement;
  currentRecord: Measurement;
}

export function RecordStatusBadge({ measurement, currentRecord }: Props): ReactNode {
  const label = describeRecordStatus(measurement, currentRecord);
  if (measurement.id === currentRecord.id) return <RecordBadge label={label} />;
  return <Badge label={label} icon={measurement.isPR ? Trophy : undefined} />;
}
