import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { REJECTION_MESSAGES } from '@/constants/errorMessages';
import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { calculateDurationS } from '@/logic/calculation';
import type { MeasurementInput } from '@/logic/measurement';
import { isSprint } from '@/logic/metrics';
import { formatFlightTime, formatValueWithUnit } from '@/logic/valueFormat';
import type { ColorToken } from '@/theme';
import { canBeSlowMotion } from '@/video/frameRate';
import { evaluateMarks } from '@/video/marks';
import type { VideoTimeline } from '@/video/timeline';

import type { MarkerProps } from './markerProps';
import { describeMarksError, getMarkerText } from './markerText';

interface Props extends MarkerProps {
  timeline: VideoTimeline;
  captureFps: number;
  savedCount: number;
}

function formatDuration(input: MeasurementInput): string {
  const durationS = calculateDurationS(input);
  return isSprint(input.metric)
    ? formatValueWithUnit(input.metric, durationS)
    : formatFlightTime(durationS);
}

interface SummaryLineProps {
  headline?: string;
  headlineColor?: ColorToken;
  detail: string;
}

function SummaryLine({ headline, headlineColor, detail }: SummaryLineProps): ReactNode {
  const isAlert = headlineColor === 'error';
  return (
    <AppText
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : 'off'}
      variant="secondary"
      color="textSecondary"
      align="center"
    >
      <AppText variant="secondaryStrong" color={headlineColor}>
        {headline}
      </AppText>{' '}
      {detail}
    </AppText>
  );
}

/** The time between the marks, or their error. The current frame substitutes for an unset end mark. */
export function MarksSummary({
  metric,
  player,
  marks,
  timeline,
  captureFps,
  savedCount,
}: Props): ReactNode {
  const text = getMarkerText(metric);
  const hasEndMark = marks.frameEnd !== null;
  const frameEnd = usePlayerValue(player, (state) => marks.frameEnd ?? state.frameIndex);
  const evaluation = evaluateMarks(metric, timeline, captureFps, { ...marks, frameEnd });

  if (evaluation.status === 'valid') {
    const detail = hasEndMark ? text.durationSuffix : `since ${text.frameStart.name}`;
    return <SummaryLine headline={formatDuration(evaluation.input)} detail={detail} />;
  }
  if (evaluation.status === 'invalid' && hasEndMark) {
    const isSlowMotionLikely =
      evaluation.error === 'too_long' &&
      captureFps === timeline.playbackFps &&
      canBeSlowMotion(timeline);
    const reason = describeMarksError(metric, evaluation.error);
    const detail = isSlowMotionLikely
      ? `${reason} For slow motion, set the frame rate at the top.`
      : reason;
    return (
      <SummaryLine
        headline={REJECTION_MESSAGES.invalid_marks}
        headlineColor="error"
        detail={detail}
      />
    );
  }
  if (marks.frameStart !== null)
    return <SummaryLine detail={`Now find the ${text.frameEnd.name} and mark it`} />;
  if (savedCount === 0)
    return <SummaryLine detail={`Find the ${text.frameStart.name} and mark it`} />;
  return (
    <SummaryLine
      headline={`${savedCount} saved.`}
      headlineColor="success"
      detail={`Find the next ${text.frameStart.name}`}
    />
  );
}
