import {
  createSectionedTimeline,
  createTimeline,
  readFixtureTimeline,
} from '../../../test/support/videoFixtures';
import { calculateSubmittedFps, detectCaptureFps, isUnverifiedSlowMotion } from '../frameRate';

function createVideo({ isRecordedInApp = false, ...timelineOptions }) {
  return { timeline: createTimeline(timelineOptions), isRecordedInApp };
}

describe('detectCaptureFps', () => {
  it.each([
    ['an in-app recording', { fps: 30, isRecordedInApp: true }, 30],
    ['an untagged file that plays above 60 fps', { fps: 120 }, 120],
    ['a tagged file that plays above 60 fps', { fps: 120, taggedCaptureFps: 240 }, 120],
    ['tagged slow motion', { fps: 30, taggedCaptureFps: 240 }, 240],
    ['a file with fewer frames than its tag of 60', { fps: 30, taggedCaptureFps: 60 }, 30],
  ])('returns the capture rate of %s', (_, options, expectedFps) => {
    expect(detectCaptureFps(createVideo(options))).toBeCloseTo(expectedFps);
  });

  it.each([30, 59.94, 60.05])('returns null for an untagged file at %d fps', (fps) => {
    expect(detectCaptureFps(createVideo({ fps }))).toBeNull();
  });

  it('returns null for a 60 fps export whose start plays at 240 fps', () => {
    const timeline = createSectionedTimeline([
      { fps: 240, frameCount: 200 },
      { fps: 60, frameCount: 300 },
    ]);

    expect(detectCaptureFps({ timeline, isRecordedInApp: false })).toBeNull();
  });
});

describe('isUnverifiedSlowMotion', () => {
  it('is true for a rate that only the user gave', () => {
    expect(isUnverifiedSlowMotion(createTimeline({ fps: 30 }), 240)).toBe(true);
  });

  it('is false for the tagged rate', () => {
    expect(isUnverifiedSlowMotion(createTimeline({ fps: 30, taggedCaptureFps: 240 }), 240)).toBe(
      false,
    );
  });

  it('is false at normal speed', () => {
    const timeline = createTimeline({ fps: 29.97 });

    expect(isUnverifiedSlowMotion(timeline, timeline.playbackFps)).toBe(false);
  });
});

describe('calculateSubmittedFps', () => {
  it.each([
    [240, 240],
    [30000 / 1001, 29.97],
    [24000 / 1001, 24],
    [23.9, 24],
    [23.8, 23.8],
  ])('submits %d fps at normal speed as %d', (fps, expectedFps) => {
    const timeline = createTimeline({ fps });

    expect(calculateSubmittedFps(timeline, timeline.playbackFps, 10, 25)).toBe(expectedFps);
  });

  it('submits the capture rate for slow motion', () => {
    expect(calculateSubmittedFps(createTimeline({ fps: 29.97 }), 240, 100, 220)).toBe(240);
  });

  it.each([
    { fps: 240, frameCount: 200 },
    { fps: 60, frameCount: 600 },
  ])(
    'submits the capture rate for a slowed part after $frameCount frames at $fps fps',
    (normalSection) => {
      const timeline = createSectionedTimeline([normalSection, { fps: 30, frameCount: 300 }]);
      const frameStart = normalSection.frameCount + 50;

      expect(calculateSubmittedFps(timeline, 240, frameStart, frameStart + 120)).toBe(240);
    },
  );

  it('halves the rate where tagged slow motion dropped every second frame', () => {
    const sections = [
      { fps: 30, frameCount: 600 },
      { fps: 15, frameCount: 100 },
    ];

    expect(calculateSubmittedFps(createSectionedTimeline(sections, 240), 240, 610, 670)).toBe(120);
  });

  it('lowers the rate when 3 of 18 frames between the marks were dropped', async () => {
    const timeline = await readFixtureTimeline('hevc_dropped_frames.mov');

    expect(calculateSubmittedFps(timeline, timeline.playbackFps, 10, 25)).toBe(25);
  });

  it('ignores dropped frames outside the marks', async () => {
    const timeline = await readFixtureTimeline('hevc_dropped_frames.mov');

    expect(calculateSubmittedFps(timeline, timeline.playbackFps, 30, 45)).toBe(30);
  });

  it('throws for a frame outside the video', () => {
    expect(() => calculateSubmittedFps(createTimeline(), 240, 0, 1920)).toThrow(
      'frameIndex 1920 is outside 0..1919',
    );
  });
});
