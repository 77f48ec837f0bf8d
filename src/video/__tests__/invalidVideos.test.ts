import fc from 'fast-check';

import { createByteSource, readFixture } from '../../../test/support/videoFixtures';
import { readVideoTimeline } from '../readVideoTimeline';
import { VideoError } from '../videoError';

const MAX_UINT32 = 2 ** 32 - 1;

/** Overwrites 32-bit fields, each given as [box type, offset in its payload, value]. */
function patchFixture(fileName, ...patches) {
  const bytes = readFixture(fileName);
  for (const [boxType, payloadOffset, value] of patches) {
    bytes.writeUInt32BE(value, bytes.indexOf(boxType) + 4 + payloadOffset);
  }
  return bytes;
}

function readErrorCode(bytes, sourceOverrides = {}) {
  return readVideoTimeline({ ...createByteSource(bytes), ...sourceOverrides }).then(
    () => null,
    (error) => error.code,
  );
}

it.each([
  ['an empty file', 'unreadable_video', Buffer.alloc(0)],
  ['a text file', 'unreadable_video', Buffer.from('This is a text file, not a video.')],
  ['a file of zeros', 'unreadable_video', Buffer.alloc(4096)],
  [
    'a file truncated in its media data',
    'unreadable_video',
    readFixture('untagged_30fps.mp4').subarray(0, -1),
  ],
  [
    'a file truncated in its index',
    'unreadable_video',
    readFixture('uneven_60fps.mp4').subarray(0, -1),
  ],
  [
    'a sample count that contradicts the time table',
    'unreadable_video',
    patchFixture('untagged_30fps.mp4', ['stsz', 8, MAX_UINT32]),
  ],
  [
    'a time table longer than its box',
    'unreadable_video',
    patchFixture('untagged_30fps.mp4', ['stts', 4, MAX_UINT32]),
  ],
  [
    'a metadata key longer than its box',
    'unreadable_video',
    patchFixture('float_tag_240fps.mp4', ['keys', 8, MAX_UINT32]),
  ],
  ['an audio file', 'no_video_track', readFixture('audio_only.mp4')],
  ['a time-lapse', 'time_lapse', readFixture('time_lapse.mp4')],
  ['a single frame', 'video_too_short', patchFixture('untagged_30fps.mp4', ['stsz', 8, 1])],
  [
    '200,001 frames',
    'video_too_long',
    patchFixture('untagged_30fps.mp4', ['stsz', 8, 200_001], ['stts', 8, 200_001]),
  ],
  [
    'a fragment of 4 billion frames',
    'video_too_long',
    patchFixture('fragmented.mp4', ['trun', 4, MAX_UINT32]),
  ],
  [
    'an edit list that splices',
    'unsupported_edit',
    patchFixture('delayed_first_frame.mp4', ['elst', 12, 0]),
  ],
  [
    'an edit list at half speed',
    'unsupported_edit',
    patchFixture('untagged_30fps.mp4', ['elst', 16, 0x8000]),
  ],
])('rejects %s as %s', async (_, expectedCode, bytes) => {
  expect(await readErrorCode(bytes)).toBe(expectedCode);
});

it('rejects a file that ends exactly after its index', async () => {
  const bytes = readFixture('untagged_30fps.mp4');

  expect(await readErrorCode(bytes.subarray(0, bytes.indexOf('mdat') - 4))).toBe(
    'unreadable_video',
  );
});

it('rejects an index over 32 MB without reading it', async () => {
  const bytes = patchFixture('untagged_30fps.mp4', ['moov', -8, 32 * 1024 * 1024 + 1]);

  expect(await readErrorCode(bytes, { size: 1e9 })).toBe('video_too_long');
});

it.each([
  'untagged_30fps.mp4',
  'float_tag_240fps.mp4',
  'string_tag_240fps.mp4',
  'hevc_dropped_frames.mov',
  'delayed_first_frame.mp4',
  'fragmented.mp4',
])('returns a usable timeline or a VideoError for any damage to %s', async (fileName) => {
  const originalBytes = readFixture(fileName);
  const patch = fc.record({
    offset: fc.noBias(fc.nat(originalBytes.length - 4)),
    value: fc.oneof(fc.constantFrom(0, 1, 8, 2 ** 31, MAX_UINT32), fc.nat(MAX_UINT32)),
  });
  const truncatedSize = fc.oneof(
    { arbitrary: fc.constant(originalBytes.length), weight: 3 },
    { arbitrary: fc.nat(originalBytes.length), weight: 1 },
  );

  const property = fc.asyncProperty(
    fc.array(patch, { maxLength: 6 }),
    truncatedSize,
    async (patches, size) => {
      const bytes = Buffer.from(originalBytes);
      patches.forEach(({ offset, value }) => bytes.writeUInt32BE(value, offset));

      await readVideoTimeline(createByteSource(bytes.subarray(0, size))).then(
        ({ timestampsS, endTimeS, playbackFps, aspectRatio }) => {
          const timesS = [0, ...timestampsS, endTimeS];
          expect(timesS).toEqual([...timesS].sort((first, second) => first - second));
          expect([...timesS, playbackFps, aspectRatio].every(Number.isFinite)).toBe(true);
        },
        (error) => expect(error).toBeInstanceOf(VideoError),
      );
    },
  );
  await fc.assert(property, { seed: 240, numRuns: 300 });
});
