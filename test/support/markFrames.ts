import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FRAME_SPACING } from '@/components/marker/FineScrubber';

import { pressButton } from './renderApp';

/** Drags the fine scrubber to `frameIndex`. */
export async function scrubToFrame(frameIndex) {
  const scrubber = await screen.findByRole('adjustable', { name: 'Frame by frame' });
  const translationX = (scrubber.props['aria-valuenow'] - frameIndex) * FRAME_SPACING;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('fine-scrubber'), [
      { translationX: 0 },
      { translationX },
    ]),
  );
}

/** Sets both marks on the frame marker, for any metric. */
export async function markFrames(frameStart, frameEnd) {
  await scrubToFrame(frameStart);
  await pressButton(/^Mark (takeoff|start)$/);
  await scrubToFrame(frameEnd);
  await pressButton(/^Mark (landing|finish)$/);
}
