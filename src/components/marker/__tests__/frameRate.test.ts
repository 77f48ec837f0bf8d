import { screen } from '@testing-library/react-native';

import { markFrames } from '../../../../test/support/markFrames';
import { enterText, pressButton, pressControl } from '../../../../test/support/renderApp';
import { renderMarker } from '../../../../test/support/renderMarker';

const SPEED_QUESTION = 'Is this video in slow motion?';
const PRECISION_WARNING = 'Precision is lower below 60 fps';

function getSubmittedFps(onSubmit) {
  return onSubmit.mock.lastCall[0].input.fps;
}

async function markUntaggedSlowMotion() {
  const marker = await renderMarker({ timeline: { fps: 30 } });
  await pressButton('Slow motion');
  await pressControl('radio', '240');
  await pressButton('Use this rate');
  await markFrames(1000, 1120);
  return marker;
}

describe('a video with an unknown capture rate', () => {
  it('cannot be submitted until its speed is given', async () => {
    await renderMarker({ timeline: { fps: 30 } });

    await pressButton('Slow motion');
    await pressButton('Cancel');

    expect(screen.getByText(SPEED_QUESTION)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  it('submits the exact playback rate at normal speed', async () => {
    const { onSubmit } = await renderMarker({ timeline: { fps: 29.97 } });
    await pressButton('Normal speed');
    await markFrames(100, 115);

    await pressButton('Submit');

    expect(getSubmittedFps(onSubmit)).toBe(29.97);
  });

  it('points to the frame rate when a jump at normal speed is too long', async () => {
    await renderMarker({ timeline: { fps: 30 } });
    await pressButton('Normal speed');

    await markFrames(1000, 1120);

    expect(screen.getByRole('alert')).toHaveTextContent(/For slow motion, set the frame rate/);
  });

  it('is asked about only once', async () => {
    const { startNextAttempt } = await renderMarker({ timeline: { fps: 30 } });
    await pressButton('Normal speed');

    startNextAttempt();

    expect(screen.queryByText(SPEED_QUESTION)).toBeNull();
  });

  it('submits slow motion once both marks are confirmed to be in the slowed part', async () => {
    const { onSubmit } = await markUntaggedSlowMotion();

    await pressButton('Submit');
    await pressButton('Yes, submit');

    expect(getSubmittedFps(onSubmit)).toBe(240);
  });

  it('submits nothing when that confirmation is declined', async () => {
    const { onSubmit } = await markUntaggedSlowMotion();

    await pressButton('Submit');
    await pressButton('Check again');

    expect(onSubmit).not.toHaveBeenCalled();
  });
});

it('submits tagged slow motion without a question', async () => {
  const { onSubmit } = await renderMarker({ timeline: { fps: 30, taggedCaptureFps: 240 } });
  await markFrames(1000, 1120);

  await pressButton('Submit');

  expect(getSubmittedFps(onSubmit)).toBe(240);
});

describe('correcting the rate', () => {
  async function enterRate(text) {
    await pressButton(/^Frame rate/);
    await enterText('Filmed at', text);
    await pressButton('Use this rate');
  }

  it.each([
    ['480', '0.250 s in the air'],
    ['312,5', '0.384 s in the air'],
  ])('applies %s fps to marks that are already set', async (text, expectedText) => {
    await renderMarker();
    await markFrames(1000, 1120);

    await enterRate(text);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the exact rate when its rounded value is confirmed', async () => {
    const { onSubmit } = await renderMarker({ timeline: { fps: 239.76 } });
    await markFrames(1000, 1120);
    await enterRate('240');

    await pressButton('Submit');

    expect(getSubmittedFps(onSubmit)).toBe(239.76);
  });

  it.each(['', '120', '1001', 'fast'])(
    'refuses "%s" for a video that plays at 240 fps',
    async (text) => {
      await renderMarker();

      await enterRate(text);

      expect(await screen.findByText('Enter a frame rate from 240 to 1000.')).toBeOnTheScreen();
    },
  );

  it('offers no camera setting in place of the rate of a real-time video', async () => {
    await renderMarker({ timeline: { fps: 177 } });

    await pressButton('Frame rate, 177 fps');

    expect(screen.getByText(/177 fps, even if your camera was set higher/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '240' })).toBeNull();
  });
});

it('warns below 60 fps and still allows Submit', async () => {
  await renderMarker({ timeline: { fps: 30 }, isRecordedInApp: true });

  await markFrames(100, 115);

  expect(screen.getByText(PRECISION_WARNING)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

it('does not warn at 59.94 fps', async () => {
  await renderMarker({ timeline: { fps: 59.94 }, isRecordedInApp: true });

  expect(screen.queryByText(PRECISION_WARNING)).toBeNull();
});
