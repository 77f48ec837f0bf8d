import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { REJECTION_MESSAGES } from '@/constants/errorMessages';
import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { calculateDurationS } from '@/logic/calculation';
import type { MeasurementInput } from '@/logic/measurement';
import { isSprint } from '@/logic/metrics';
import { formatFlightTime, formatValueWithUnit } from '@/logic/valueFormat';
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

/** The time between the marks, or what is wrong with them. Until the second mark, time runs to the current frame. */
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

  if (evaluation.status === 'invalid' && hasEndMark) {
    return (
      <AppText
        role="alert"
        aria-live="polite"
        variant="secondary"
        color="textSecondary"
        align="center"
      >
        <AppText variant="secondaryStrong" color="error">
          {REJECTION_MESSAGES.invalid_marks}
        </AppText>
        {` ${describeMarksError(metric, evaluation.error)}`}
      </AppText>
    );
  }
  if (evaluation.status === 'valid') {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        <AppText variant="secondaryStrong">{formatDuration(evaluation.input)}</AppText>
        {` ${hasEndMark ? text.durationSuffix : `since ${text.frameStart.name}`}`}
      </AppText>
    );
  }
  if (savedCount > 0 && marks.frameStart === null) {
    return (
      <AppText aria-live="polite" variant="secondary" color="textSecondary" align="center">
        <AppText variant="secondaryStrong" color="success">{`${savedCount} saved.`}</AppText>
        {` Find the next ${text.frameStart.name}`}
      </AppText>
    );
  }
  return (
    <AppText variant="secondary" color="textSecondary" align="center">
      {marks.frameStart === null
        ? `Find the ${text.frameStart.name} and mark it`
        : `Now find the ${text.frameEnd.name} and mark it`}
    </AppText>
  );
}
