import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Badge } from './Badge';

export function RecordBadge({ label = 'Record' }: { label?: string }): ReactNode {
  return <Badge label={label} color="personalRecord" icon={Trophy} />;
}
