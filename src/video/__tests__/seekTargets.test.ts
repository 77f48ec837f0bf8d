import { bisectCenter, bisectLeft, bisectRight, range } from 'd3-array';

import { createTimeline, readFixtureTimeline } from '../../../test/support/videoFixtures';
import { calculateSeekTimeS, calculateStillTimeS } from '../seekTargets';

/** For each platform, returns the frames that its player shows after seeks to `seekTimesS`. */
const SELECT_FRAMES = {
  ios: (timestampsS, seekTimesS) => seekTimesS.map((timeS) => bisectRight(timestampsS, timeS) - 1),
  android(timestampsS, seekTimesS) {
    const timestampsUs = timestampsS.map((timeS) => Math.round(timeS * 1e6));
    return seekTimesS.map((timeS) => bisectLeft(timestampsUs, Math.trunc(timeS * 1000) * 1000));
  },
};

describe.each(['ios', 'android'])('calculateSeekTimeS on %s', (platform) => {
  function seekToEveryFrame(timeline) {
    const seekTimesS = range(timeline.timestampsS.length).map((frameIndex) =>
      calculateSeekTimeS(timeline, frameIndex, platform),
    );
    return SELECT_FRAMES[platform](timeline.timestampsS, seekTimesS);
  }

  it.each([30, 59.94, 120, 239.76, 960])('selects each frame, first to last, at %d fps', (fps) => {
    expect(seekToEveryFrame(createTimeline({ fps, frameCount: 5000 }))).toEqual(range(5000));
  });

  it.each(['indexed_variable_rate.mp4', 'delayed_first_frame.mp4', 'trimmed.mp4'])(
    'selects each frame of %s',
    async (fileName) => {
      const timeline = await readFixtureTimeline(fileName);

      expect(seekToEveryFrame(timeline)).toEqual(range(timeline.timestampsS.length));
    },
  );

  it('stays before the end of the video for the last frame', () => {
    const timeline = createTimeline({ fps: 960, frameCount: 960 });

    expect(calculateSeekTimeS(timeline, 959, platform)).toBeLessThan(1);
  });
});

describe('calculateStillTimeS', () => {
  it.each([
    ['standing', 1060],
    ['sprint10', 1120],
  ])(
    'selects, for %s, frame %d as both the nearest and the preceding frame',
    (metric, expectedIndex) => {
      const timeline = createTimeline();

      const timeS = calculateStillTimeS(timeline, {
        metric,
        fps: 240,
        frameStart: 1000,
        frameEnd: 1120,
      });

      expect(bisectCenter(timeline.timestampsS, timeS)).toBe(expectedIndex);
      expect(bisectRight(timeline.timestampsS, timeS) - 1).toBe(expectedIndex);
    },
  );
});
