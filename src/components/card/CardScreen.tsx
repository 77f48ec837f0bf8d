import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Badge, Button, Notice, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useCardAllowance } from '@/hooks/card/useCardAllowance';
import { useCardCreation } from '@/hooks/card/useCardCreation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsPro } from '@/hooks/useEntitlement';
import { FREE_MONTHLY_CARD_LIMIT } from '@/logic/freeLimits';
import { getRejectionReason } from '@/logic/rejection';
import { useMeasurements } from '@/store/MeasurementsContext';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import { CardFrame } from './CardFrame';
import { CARD_SIZE } from './cardLayout';
import { CardProblem } from './CardProblem';
import { ShareCard } from './ShareCard';

function CardHeader(): ReactNode {
  const isPro = useIsPro();
  // Cards that were made before a downgrade can exceed the limit.
  const cardCount = Math.min(useCardAllowance().measurementIds.length, FREE_MONTHLY_CARD_LIMIT);
  const counter = <Badge label={`${cardCount} of ${FREE_MONTHLY_CARD_LIMIT} this month`} />;
  return <ScreenHeader title="Your card" trailing={!isPro && counter} />;
}

export function CardScreen({ measurementId }: { measurementId: string }): ReactNode {
  const { images, mediaStore } = useServices();
  const { userId } = useSession();
  const { histories, isLoading } = useMeasurements();
  const { isCreated, error, retryCreation } = useCardCreation(measurementId);
  const [stillUri] = useState(() => mediaStore.thumbnail(userId, measurementId));
  const cardRef = useRef<View>(null);

  const share = useAsyncAction(async () => {
    const temporaryUri = await images.captureCard(cardRef);
    await images.shareImage(await mediaStore.saveCard(userId, measurementId, temporaryUri));
  });

  const measurement = Object.values(histories)
    .flat()
    .find(({ id }) => id === measurementId);
  const isDeleted = isCreated && !isLoading && !measurement;
  if (isDeleted || (!isCreated && error !== null)) {
    const reason = isDeleted ? 'measurement_not_found' : getRejectionReason(error);
    return (
      <Screen header={<CardHeader />}>
        <CardProblem measurementId={measurementId} reason={reason} onRetry={retryCreation} />
      </Screen>
    );
  }

  const isReady = isCreated && measurement !== undefined;
  return (
    <Screen
      isScrollable={false}
      header={<CardHeader />}
      footer={
        <>
          {share.error !== null && (
            <Notice severity="error" message="Your card couldn’t be shared. Try again." />
          )}
          <Button
            label="Share"
            icon={Share2}
            disabled={!isReady}
            isLoading={share.isRunning}
            onPress={() => void share.run()}
          />
        </>
      }
    >
      <CardFrame>
        {isReady ? (
          <ShareCard ref={cardRef} measurement={measurement} stillUri={stillUri} />
        ) : (
          <Skeleton {...CARD_SIZE} />
        )}
      </CardFrame>
    </Screen>
  );
}
