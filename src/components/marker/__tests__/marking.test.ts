import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { markFrames, scrubToFrame } from '../../../../test/support/markFrames';
import { pressButton } from '../../../../test/support/renderApp';
import { renderMarker } from '../../../../test/support/renderMarker';

afterEach(() => jest.useRealTimers());

describe('moving through the video', () => {
  it.each([
    ['Next frame', 101],
    ['Previous frame', 99],
    ['Forward 10 frames', 110],
    ['Rewind 10 frames', 90],
  ])('moves from frame 100 with "%s" to frame %d', async (buttonName, expectedIndex) => {
    await renderMarker();
    await scrubToFrame(100);

    await pressButton(buttonName);

    expect(screen.getByText(`Frame ${expectedIndex} / 1919`)).toBeOnTheScreen();
  });

  it('seeks to the target of its own platform', async () => {
    const { videoPlayer } = await renderMarker({ timeline: { fps: 100 } });

    await scrubToFrame(100);

    const expectedTimeS = Platform.select({ ios: 1.005, android: 1.0005 });
    await waitFor(() => expect(videoPlayer.currentTime).toBeCloseTo(expectedTimeS, 6));
  });

  it('repeats a step until the button is released', async () => {
    await renderMarker();
    const button = screen.getByRole('button', { name: 'Next frame' });
    jest.useFakeTimers();

    fireEvent(button, 'longPress');
    act(() => jest.advanceTimersByTime(900));
    fireEvent(button, 'pressOut');
    act(() => jest.advanceTimersByTime(900));

    expect(screen.getByText('Frame 11 / 1919')).toBeOnTheScreen();
  });

  it('follows a drag on the scrub bar', async () => {
    await renderMarker();
    const scrubBar = screen.getByRole('adjustable', { name: 'Position in video' });
    await act(async () =>
      fireEvent(scrubBar, 'layout', { nativeEvent: { layout: { width: 300 } } }),
    );

    act(() => fireGestureHandler(getByGestureTestId('scrub-bar'), [{ x: 20 }, { x: 150 }]));

    expect(screen.getByText('Frame 960 / 1919')).toBeOnTheScreen();
  });

  it('lets a screen reader adjust the fine scrubber', async () => {
    await renderMarker();

    fireEvent(screen.getByRole('adjustable', { name: 'Frame by frame' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('Frame 1 / 1919')).toBeOnTheScreen();
  });

  it('returns to a mark from its frame number', async () => {
    await renderMarker();
    await markFrames(1000, 1120);

    await pressButton('Go to takeoff, frame 1000');

    expect(screen.getByText('Frame 1000 / 1919')).toBeOnTheScreen();
  });
});

describe('marking', () => {
  it('allows no mark before the picture has loaded', async () => {
    await renderMarker({ playerStatus: 'loading' });

    expect(screen.getByRole('button', { name: 'Mark takeoff' })).toBeDisabled();
  });

  it('shows the landing rule once the takeoff is marked', async () => {
    await renderMarker();

    await pressButton('Mark takeoff');

    expect(screen.getByText(/^Landing: the first frame/)).toBeOnTheScreen();
  });

  it('shows the landing rule while the landing is before the takeoff', async () => {
    await renderMarker();
    await markFrames(1000, 200);

    await scrubToFrame(1100);

    expect(screen.getByText(/^Landing: the first frame/)).toBeOnTheScreen();
  });

  it('shows the time from the takeoff to the current frame', async () => {
    await renderMarker();
    await pressButton('Mark takeoff');

    await scrubToFrame(60);

    expect(screen.getByText('0.250 s since takeoff')).toBeOnTheScreen();
  });

  it.each([
    ['standing', 120, '0.500 s in the air'],
    ['sprint10', 432, '1.80 s over 10 m'],
  ])('shows the time of a %s of %d frames', async (metric, frameCount, expectedText) => {
    await renderMarker({ metric });

    await markFrames(100, 100 + frameCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['standing', 0, 'Put landing after takeoff.'],
    ['standing', 23, 'A jump lasts 0.1 s or more.'],
    ['standing', 289, 'A jump lasts 1.2 s at most.'],
    ['sprint10', 239, 'A sprint lasts 1 s or more.'],
  ])('refuses a %s of %d frames', async (metric, frameCount, expectedReason) => {
    await renderMarker({ metric });

    await markFrames(100, 100 + frameCount);

    expect(screen.getByRole('alert')).toHaveTextContent(`Check your marks. ${expectedReason}`);
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('submits the marks with a still from the middle of the flight', async () => {
    const { onSubmit } = await renderMarker();
    await markFrames(1000, 1120);

    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith({
      input: { metric: 'standing', fps: 240, frameStart: 1000, frameEnd: 1120 },
      stillTimeS: expect.closeTo(1060.25 / 240, 6),
    });
  });

  it('clears the marks and keeps the position for the next attempt', async () => {
    const { startNextAttempt } = await renderMarker();
    await markFrames(1000, 1120);

    startNextAttempt();

    expect(screen.queryByRole('button', { name: /^Go to/ })).toBeNull();
    expect(screen.getByText('Frame 1120 / 1919')).toBeOnTheScreen();
  });
});

describe('marking again after a submission', () => {
  async function submitAndMoveTakeoff(frameIndex) {
    await renderMarker();
    await markFrames(1000, 1120);
    await pressButton('Submit');
    await scrubToFrame(frameIndex);
    await pressButton('Mark takeoff');
  }

  it('keeps the landing when the takeoff is corrected', async () => {
    await submitAndMoveTakeoff(1002);

    expect(screen.getByRole('button', { name: 'Go to landing, frame 1120' })).toBeOnTheScreen();
  });

  it.each([300, 1600])('clears the landing for another attempt at frame %d', async (frameIndex) => {
    await submitAndMoveTakeoff(frameIndex);

    expect(screen.getByText('Now find the landing and mark it')).toBeOnTheScreen();
  });
});
