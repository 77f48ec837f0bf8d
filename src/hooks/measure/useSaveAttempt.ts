import { router, useNavigation } from 'expo-router';

import { openCard } from '@/hooks/card/useMakeCard';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';

import type { Attempt } from './attempt';
import { useMeasureFlow } from './useMeasureFlow';

/** The screen that opens after a save. */
export type SaveDestination = 'progress' | 'marker' | 'card' | 'unsynced';

export function useSaveAttempt(attempt: Attempt): AsyncAction<[SaveDestination]> {
  const { queue, savedCount, setSavedCount } = useMeasureFlow();
  const navigation = useNavigation();
  const { id, measurementInput } = attempt.saveRequest;

  return useAsyncAction(async (destination) => {
    // Result still takes taps while it slides out after a save or a discard.
    if (!navigation.isFocused()) return;
    await queue.saveAttempt(attempt);

    if (destination === 'marker') {
      setSavedCount(savedCount + 1);
      router.dismissTo('/measure/marker');
      return;
    }
    router.dismissTo({ pathname: '/progress', params: { metric: measurementInput.metric } });
    if (destination === 'card') openCard(id);
    if (destination === 'unsynced') router.navigate('/unsynced');
  });
}
