import type { ReactNode } from 'react';

import { AppText, Badge, Button, Card, Notice } from '@/components/ui';
import { REJECTION_MESSAGES, STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { openPaywall } from '@/hooks/navigation';
import { useDailyLimitConflict } from '@/hooks/sync/useDailyLimitConflict';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/store/SessionContext';
import type { OutboxItem } from '@/sync/outboxItem';

import { ButtonPair } from './ButtonPair';
import { DiscardButton } from './DiscardButton';
import { OperationRow } from './OperationRow';
import { ReplaceButton } from './ReplaceButton';
import { ResultComparison } from './ResultComparison';

/** An operation that the server refused, with the cause and the user's choices. */
export function RejectedItemCard({ item }: { item: OutboxItem }): ReactNode {
  const { outbox } = useSession();
  const conflict = useDailyLimitConflict(item);
  const retry = useAsyncAction(() => outbox.retry(item));
  const discardButton = (
    <DiscardButton
      title={`Discard this ${item.operation.type === 'saveMeasurement' ? 'result' : 'change'}?`}
      message="It exists only on this phone, so it can’t be brought back."
      onDiscard={() => outbox.remove(item.id)}
    />
  );

  return (
    <Card>
      <OperationRow
        operation={item.operation}
        trailing={<Badge label="Not saved" color="accent" />}
      />
      {item.rejectionReason && (
        <AppText variant="secondary" color="textSecondary">
          {REJECTION_MESSAGES[item.rejectionReason]}
        </AppText>
      )}
      {conflict ? (
        <>
          <ResultComparison
            savedMeasurement={conflict.savedMeasurement}
            newInput={conflict.newInput}
          />
          <Button
            label="Upgrade to keep both"
            isCompact
            onPress={() => openPaywall('measurements')}
          />
          <ButtonPair>
            {discardButton}
            <ReplaceButton
              savedMeasurement={conflict.savedMeasurement}
              onReplace={conflict.replaceSavedMeasurement}
            />
          </ButtonPair>
        </>
      ) : (
        <>
          {retry.error !== null && <Notice severity="error" message={STORAGE_ERROR_MESSAGE} />}
          <ButtonPair>
            {discardButton}
            <Button label="Try again" isCompact onPress={retry.run} />
          </ButtonPair>
        </>
      )}
    </Card>
  );
}
