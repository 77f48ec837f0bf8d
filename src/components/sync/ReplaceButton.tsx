import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { formatValueWithUnit } from '@/logic/valueFormat';

interface Props {
  savedMeasurement: Measurement;
  onReplace(): Promise<void>;
}

export function ReplaceButton({ savedMeasurement, onReplace }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const replace = useAsyncAction(onReplace);
  const { metric } = savedMeasurement;
  const savedValue = formatValueWithUnit(metric, getMeasurementValue(savedMeasurement));
  return (
    <>
      <Button label="Replace" variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Replace ${savedValue}?`}
          message="Your saved result is deleted, and the new one takes its place."
          confirmLabel="Replace result"
          isDestructive
          isLoading={replace.isRunning}
          errorMessage={replace.error === null ? undefined : STORAGE_ERROR_MESSAGE}
          onConfirm={replace.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
