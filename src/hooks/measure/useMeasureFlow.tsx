import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Metric } from '@/logic/metrics';
import { logMediaError } from '@/services/media/logMediaError';
import { useServices } from '@/store/ServicesContext';
import { useRequiredContext } from '@/store/useRequiredContext';
import type { SourceVideo } from '@/video/timeline';

import type { Attempt } from './attempt';
import { useAttemptQueue, type AttemptQueue } from './useAttemptQueue';

export interface OpenVideo extends SourceVideo {
  id: string;
  metric: Metric;
}

interface MeasureFlow {
  video: OpenVideo | null;
  setVideo(video: OpenVideo): void;
  /** The latest submitted attempt. */
  attempt: Attempt | null;
  setAttempt(attempt: Attempt): void;
  /** The number of attempts saved from `video`. */
  savedCount: number;
  setSavedCount(savedCount: number): void;
  queue: AttemptQueue;
}

const MeasureFlowContext = createContext<MeasureFlow | null>(null);

/** The state that the /measure routes share. Unmounting it deletes the video. */
export function MeasureFlowProvider({ children }: PropsWithChildren): ReactNode {
  const { mediaStore } = useServices();
  const [video, setVideo] = useState<OpenVideo | null>(null);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [savedCount, setSavedCount] = useState(0);
  const queue = useAttemptQueue();

  useEffect(() => () => void mediaStore.deleteTemporaryFiles().catch(logMediaError), [mediaStore]);

  return (
    <MeasureFlowContext
      value={{ video, setVideo, attempt, setAttempt, savedCount, setSavedCount, queue }}
    >
      {children}
    </MeasureFlowContext>
  );
}

export function useMeasureFlow(): MeasureFlow {
  return useRequiredContext(MeasureFlowContext, 'MeasureFlowProvider');
}
