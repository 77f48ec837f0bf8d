import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import type { MeasurementInput } from '@/logic/measurement';
import { isSprint } from '@/logic/metrics';
import { formatMarkedDuration } from '@/logic/sync/resultComparison';
import type { OutboxItem } from '@/sync/outboxItem';

import { OperationRow } from './OperationRow';

function MarkedDuration({ input }: { input: MeasurementInput }): ReactNode {
  return (
    <View accessible>
      <AppText variant="number" align="right">
        {formatMarkedDuration(input)}
      </AppText>
      {!isSprint(input.metric) && (
        <AppText variant="caption" color="textSecondary" align="right">
          in the air
        </AppText>
      )}
    </View>
  );
}

export function WaitingItemList({ items }: { items: readonly OutboxItem[] }): ReactNode {
  return (
    <Card>
      {items.map(({ id, operation }) => (
        <OperationRow
          key={id}
          operation={operation}
          trailing={
            operation.type === 'saveMeasurement' && (
              <MarkedDuration input={operation.request.measurementInput} />
            )
          }
        />
      ))}
    </Card>
  );
}
