import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Card, ListRow } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';

export function GoalLimitUpsell(): ReactNode {
  return (
    <Card>
      <ListRow
        icon={Lock}
        title="Chase more goals with Pro"
        subtitle="The free plan has one active goal at a time."
        onPress={() => openPaywall('goals')}
      />
    </Card>
  );
}
