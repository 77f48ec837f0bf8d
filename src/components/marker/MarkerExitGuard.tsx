import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { UnsavedChangesGuard } from '@/components/ui';
import type { Marks } from '@/video/marks';

interface Props {
  marks: Marks;
  isRecordedInApp: boolean;
  savedCount: number;
}

/** Asks before leaving unsaved marks, or an in-app recording from which nothing was saved. */
export function MarkerExitGuard({ marks, isRecordedInApp, savedCount }: Props): ReactNode {
  // Save removes the marker from under Result, which must not be blocked.
  if (!useIsFocused()) return null;

  const hasMark = marks.frameStart !== null || marks.frameEnd !== null;
  return (
    <UnsavedChangesGuard
      hasUnsavedChanges={hasMark || (isRecordedInApp && savedCount === 0)}
      title="Leave this video?"
      message={isRecordedInApp ? 'This recording will be lost.' : 'Your marks will be lost.'}
    />
  );
}
