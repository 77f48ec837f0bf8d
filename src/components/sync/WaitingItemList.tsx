import type { ReactNode } from 'react';

import { AppText, Card } from '@/components/ui';
import type { OutboxItem } from '@/sync/outboxItem';

import { OperationRow } from './OperationRow';
import { formatDuration } from './ResultComparison';

export function WaitingItemList({ items }: { items: readonly OutboxItem[] }): ReactNode {
  return (
    <Card>
      {items.map(({ id, operation }) => (
        <OperationRow
          key={id}
          operation={operation}
          trailing={
            operation.type === 'saveMeasurement' && (
              <AppText variant="number">
                {formatDuration(operation.request.measurementInput)}
              </AppText>
            )
          }
        />
      ))}
    </Card>
  );
}
