import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Dialog, Notice, Row } from '@/components/ui';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useCardAllowance } from '@/hooks/card/useCardAllowance';
import type { Attempt } from '@/hooks/measure/attempt';
import { useSaveAttempt, type SaveDestination } from '@/hooks/measure/useSaveAttempt';
import { openPaywall } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/useEntitlement';
import { REVIEW_THRESHOLD_PERCENT } from '@/logic/measure/resultSummary';
import { spacing } from '@/theme';

interface Props {
  attempt: Attempt;
  isPending: boolean;
  isRejected: boolean;
  needsReview: boolean;
}

export function returnToMarker(): void {
  router.dismissTo('/measure/marker');
}

export function ResultActions({ attempt, isPending, isRejected, needsReview }: Props): ReactNode {
  const isPro = useIsPro();
  const { isLimitReached: isCardLimitReached } = useCardAllowance();
  const save = useSaveAttempt(attempt);
  const [unconfirmedDestination, setUnconfirmedDestination] = useState<SaveDestination | null>(
    null,
  );

  function requestSave(destination: SaveDestination): void {
    if (needsReview) setUnconfirmedDestination(destination);
    else void save.run(destination);
  }

  function closeReviewDialog(): void {
    setUnconfirmedDestination(null);
  }

  return (
    <>
      {save.error !== null && <Notice severity="error" message={STORAGE_ERROR_MESSAGE} />}
      <Button
        label="Save"
        isLoading={save.isRunning}
        onPress={() => requestSave(isRejected ? 'unsynced' : 'progress')}
      />
      {isPro && (
        <Button
          label="Save and mark next"
          variant="secondary"
          isCompact
          onPress={() => requestSave('marker')}
        />
      )}
      <Row>
        <Button
          label="Discard"
          variant="secondary"
          isCompact
          disabled={save.isRunning}
          onPress={returnToMarker}
          style={styles.rowButton}
        />
        <Button
          label="Make card"
          variant="secondary"
          icon={Share2}
          isCompact
          disabled={isPending}
          onPress={() => (isCardLimitReached ? openPaywall('cards') : requestSave('card'))}
          style={styles.rowButton}
        />
      </Row>
      {unconfirmedDestination && (
        <Dialog
          title="Take a second look"
          message={`This attempt is more than ${REVIEW_THRESHOLD_PERCENT}% better than your record. A mark on the wrong frame or a wrong frame rate can cause that.`}
          onDismiss={closeReviewDialog}
        >
          <Button
            label="Check my marks"
            onPress={() => {
              closeReviewDialog();
              returnToMarker();
            }}
          />
          <Button
            label="It’s right, save it"
            variant="secondary"
            onPress={() => {
              closeReviewDialog();
              void save.run(unconfirmedDestination);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowButton: { flexGrow: 1, flexBasis: 0, paddingHorizontal: spacing.sm },
});
