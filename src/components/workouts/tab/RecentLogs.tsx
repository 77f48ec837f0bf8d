import type { ReactNode } from 'react';

import { HiddenHistoryCard } from '@/components/history/HiddenHistoryCard';
import { Button, SectionLabel } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useLogHistory } from '@/hooks/workouts/useLogHistory';
import { openLogHistory } from '@/hooks/workouts/workoutNavigation';

import { LogRow } from '../history/LogRow';

const RECENT_LOG_COUNT = 3;

export function RecentLogs(): ReactNode {
  const today = useToday();
  const { visibleLogs, hiddenLogs } = useLogHistory();
  if (visibleLogs.length === 0 && hiddenLogs.length === 0) return null;
  return (
    <>
      <SectionLabel>Recent logs</SectionLabel>
      {visibleLogs.slice(0, RECENT_LOG_COUNT).map((log) => (
        <LogRow key={log.id} log={log} today={today} />
      ))}
      {visibleLogs.length > RECENT_LOG_COUNT ? (
        <Button label="See all logs" variant="secondary" isCompact onPress={openLogHistory} />
      ) : (
        <HiddenHistoryCard noun="log" itemCount={hiddenLogs.length} />
      )}
    </>
  );
}
