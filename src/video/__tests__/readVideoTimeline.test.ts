import {
  createByteSource,
  readFixture,
  readFixtureTimeline,
} from '../../../test/support/videoFixtures';
import { readVideoTimeline } from '../readVideoTimeline';

const ffprobeCases = readFixture('ffprobe_timestamps.csv')
  .toString()
  .trim()
  .split('\n')
  .map((row) => row.split(','))
  .map(([fileName, ...timestampsS]) => [fileName, timestampsS.map(Number)]);

it.each(ffprobeCases)(
  'reads the same frame times as ffprobe from %s',
  async (fileName, expectedTimesS) => {
    const { timestampsS } = await readFixtureTimeline(fileName);

    expect([...timestampsS]).toEqual(expectedTimesS.map((timeS) => expect.closeTo(timeS, 4)));
  },
);

it('leaves out the 9 of 60 samples that precede the edit', async () => {
  expect((await readFixtureTimeline('trimmed.mp4')).timestampsS).toHaveLength(51);
});

it('leaves out the samples that follow the edit', async () => {
  const bytes = readFixture('untagged_30fps.mp4');
  const segmentDurationOffset = bytes.indexOf('elst') + 12;
  bytes.writeUInt32BE(500, segmentDurationOffset);

  expect((await readVideoTimeline(createByteSource(bytes))).timestampsS).toHaveLength(15);
});

it('keeps the delay of a leading empty edit', async () => {
  expect((await readFixtureTimeline('delayed_first_frame.mp4')).timestampsS[0]).toBe(0.5);
});

it.each([
  ['string_tag_240fps.mp4', 240],
  ['float_tag_240fps.mp4', 240],
  ['untagged_30fps.mp4', null],
])('reads the capture-rate tag of %s as %s', async (fileName, expectedFps) => {
  expect((await readFixtureTimeline(fileName)).taggedCaptureFps).toBe(expectedFps);
});

it.each([
  ['hevc_dropped_frames.mov', 30],
  ['uneven_60fps.mp4', 60],
  ['coarse_timescale_240fps.mov', 240],
])('reads the playback rate of %s as %d fps', async (fileName, expectedFps) => {
  expect(Math.round((await readFixtureTimeline(fileName)).playbackFps)).toBe(expectedFps);
});

it.each([
  ['uneven_60fps.mp4', 4 / 3],
  ['rotated.mp4', 3 / 4],
])('reads the displayed aspect ratio of %s', async (fileName, expectedAspectRatio) => {
  expect((await readFixtureTimeline(fileName)).aspectRatio).toBeCloseTo(expectedAspectRatio);
});

it('reads no media data beyond the box header', async () => {
  const bytes = readFixture('untagged_30fps.mp4');
  const source = createByteSource(bytes);
  const readBytes = jest.spyOn(source, 'readBytes');

  await readVideoTimeline(source);

  const lastReadOffset = Math.max(
    ...readBytes.mock.calls.map(([offset, length]) => offset + length),
  );
  expect(lastReadOffset).toBe(bytes.indexOf('mdat') + 12);
});

it('skips media data with a 64-bit size', async () => {
  // ffmpeg reserves an 8-byte `free` box in front of `mdat` for this header.
  const bytes = readFixture('uneven_60fps.mp4');
  const offset = bytes.indexOf('free') - 4;
  bytes.writeBigUInt64BE(BigInt(bytes.readUInt32BE(offset + 8) + 8), offset + 8);
  bytes.writeUInt32BE(1, offset);
  bytes.write('mdat', offset + 4);

  expect((await readVideoTimeline(createByteSource(bytes))).timestampsS).toHaveLength(60);
});

it('ignores vendor data after the last box', async () => {
  const bytes = Buffer.concat([
    readFixture('untagged_30fps.mp4'),
    Buffer.from('SEFH vendor data SEFT'),
  ]);

  expect((await readVideoTimeline(createByteSource(bytes))).timestampsS).toHaveLength(60);
});
