import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedLogScreen } from '@/components/workouts/history/SavedLogScreen';
import { UnavailableScreen } from '@/components/workouts/UnavailableScreen';
import { useLogHistory } from '@/hooks/workouts/useLogHistory';
import { useRetainedDocument } from '@/hooks/workouts/useRetainedDocument';

export default function SavedLogRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const { visibleLogs, hiddenLogs } = useLogHistory();
  const log = useRetainedDocument(visibleLogs, params.id);

  if (hiddenLogs.some(({ id }) => id === params.id))
    return <UnavailableScreen title="Log" reason="historyLocked" />;
  if (!log) return <UnavailableScreen title="Log" reason="logMissing" />;
  return <SavedLogScreen log={log} />;
}
