import { FPS_RANGE, getDurationRangeS, type MarksError } from '@/logic/calculation';
import { isSprint, type Metric } from '@/logic/metrics';
import type { MarkKey } from '@/video/marks';

interface MarkerText extends Record<MarkKey, { name: string; rule: string }> {
  activityName: string;
  durationSuffix: string;
}

const JUMP_TEXT: MarkerText = {
  frameStart: { name: 'takeoff', rule: 'Takeoff: the first frame both feet are off the floor' },
  frameEnd: { name: 'landing', rule: 'Landing: the first frame a foot touches the floor' },
  activityName: 'jump',
  durationSuffix: 'in the air',
};

const SPRINT_TEXT: MarkerText = {
  frameStart: { name: 'start', rule: 'Start: the first frame with any movement' },
  frameEnd: { name: 'finish', rule: 'Finish: the first frame your torso crosses the line' },
  activityName: 'sprint',
  durationSuffix: 'over 10 m',
};

export function getMarkerText(metric: Metric): MarkerText {
  return isSprint(metric) ? SPRINT_TEXT : JUMP_TEXT;
}

export function describeMarksError(metric: Metric, error: MarksError): string {
  const { frameStart, frameEnd, activityName } = getMarkerText(metric);
  const { min, max } = getDurationRangeS(metric);
  switch (error) {
    case 'wrong_order':
      return `Put ${frameEnd.name} after ${frameStart.name}.`;
    case 'too_short':
      return `A ${activityName} lasts ${min} s or more.`;
    case 'too_long':
      return `A ${activityName} lasts ${max} s at most.`;
    case 'fps_out_of_range':
      return `The video must have ${FPS_RANGE.min} to ${FPS_RANGE.max} fps between them.`;
  }
}
