import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { probeTimestampsS, runFfmpeg, splitOptions } from './ffmpeg';

const H264 = '-c:v libx264 -pix_fmt yuv420p';
const KEEP_TIMESTAMPS = '-fps_mode passthrough -enc_time_base 1/90000 -video_track_timescale 90000';
/** Draws the frame's index as 10 black or white bars, least significant bit first. */
const INDEX_BARS = 'geq=lum=16+219*mod(floor(N/pow(2\\,floor(X*10/W)))\\,2):cb=128:cr=128';
/** Raises a block during frames 1000 to 1119 of every 2,880. */
const REPEATED_JUMP =
  'geq=lum=40+190*between(Y+16*between(mod(N\\,2880)\\,1000\\,1119)\\,24\\,47)*between(X\\,8\\,23):cb=128:cr=128';

function createInput(fps: number, durationS: number, size = '64x48'): string {
  return `-f lavfi -i color=gray:size=${size}:rate=${fps}:duration=${durationS}`;
}

function createTaggedOptions(captureFps: string): string {
  return `${createInput(30, 2)} ${H264} -movflags use_metadata_tags -metadata com.android.capture.fps=${captureFps}`;
}

/** One file for each trait that phones and editors give a video. */
const TRAIT_FIXTURES = {
  'untagged_30fps.mp4': `${createInput(30, 2)} ${H264} -movflags +faststart`,
  'string_tag_240fps.mp4': createTaggedOptions('240.000000'),
  'float_tag_240fps.mp4': `${createInput(30, 2)} ${H264}`,
  'coarse_timescale_240fps.mov': `${createInput(240, 0.5)} ${H264} -video_track_timescale 600`,
  'uneven_60fps.mp4': `${createInput(60, 1)} -vf settb=1/90000,setpts=N*1499+mod(N*N\\,7)*9 ${KEEP_TIMESTAMPS} ${H264}`,
  'hevc_dropped_frames.mov': `${createInput(30, 2)} -f lavfi -i anullsrc=r=8000:d=2 -map 1 -map 0
    -vf select=not(between(n\\,20\\,22)) ${KEEP_TIMESTAMPS} -c:v libx265 -x265-params log-level=none -tag:v hvc1`,
  'delayed_first_frame.mp4': `${createInput(30, 2)} ${H264} -output_ts_offset 0.5`,
  'fragmented.mp4': `${createInput(30, 2)} -f lavfi -i anullsrc=r=8000:d=2 ${H264} -g 20 -movflags frag_keyframe+empty_moov`,
};

const PLAYBACK_FIXTURES = {
  'indexed_240fps.mp4': `${createInput(240, 2, '160x96')} -vf ${INDEX_BARS} ${H264} -g 60`,
  'indexed_variable_rate.mp4': `${createInput(240, 3, '160x96')}
    -vf select=gt(mod(n*n\\,11)\\,1)*not(between(n\\,300\\,330))+eq(n\\,0),${INDEX_BARS} ${KEEP_TIMESTAMPS} ${H264} -g 60`,
  'five_jumps_60s.mp4': `${createInput(240, 60, '32x48')} -vf ${REPEATED_JUMP} ${H264} -preset ultrafast`,
};

const REJECTED_FIXTURES = {
  'time_lapse.mp4': createTaggedOptions('2.000000'),
  'unsupported_codec.mp4': `${createInput(120, 0.5)} -c:v mpeg2video -strict experimental`,
  'audio_only.mp4': '-f lavfi -i anullsrc=r=8000:d=1',
};

function createUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createBox(type: string | Buffer, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([createUint32(content.length + 4), content]);
}

/** Adds the tag as Android writes it, a float in `moov.meta`, to a file that ends with `moov`. */
function appendFloatTag(filePath: string, captureFps: number): void {
  const float32Type = 23;
  const value = Buffer.alloc(4);
  value.writeFloatBE(captureFps);
  const metadata = createBox(
    'meta',
    createBox('hdlr', Buffer.alloc(8), Buffer.from('mdta'), Buffer.alloc(13)),
    createBox(
      'keys',
      createUint32(0),
      createUint32(1),
      createBox('mdta', Buffer.from('com.android.capture.fps')),
    ),
    createBox(
      'ilst',
      createBox(
        createUint32(1),
        createBox('data', createUint32(float32Type), createUint32(0), value),
      ),
    ),
  );
  const bytes = readFileSync(filePath);
  const movieOffset = bytes.lastIndexOf('moov') - 4;
  const movie = createBox('moov', bytes.subarray(movieOffset + 8), metadata);
  writeFileSync(filePath, Buffer.concat([bytes.subarray(0, movieOffset), movie]));
}

/** Writes the test videos, and ffprobe's frame times as the reference for the app's reader. */
export function generateFixtures(outputDirectory: string): void {
  const resolvePath = (fileName: string): string => path.join(outputDirectory, fileName);

  const fixtures = { ...TRAIT_FIXTURES, ...PLAYBACK_FIXTURES, ...REJECTED_FIXTURES };
  for (const [fileName, options] of Object.entries(fixtures)) {
    runFfmpeg(splitOptions(options), resolvePath(fileName));
  }
  appendFloatTag(resolvePath('float_tag_240fps.mp4'), 240);
  // A stream copy keeps the samples before the cut and hides them with an edit list.
  runFfmpeg(
    ['-ss', '0.3', '-i', resolvePath('untagged_30fps.mp4'), '-c', 'copy'],
    resolvePath('trimmed.mp4'),
  );
  runFfmpeg(
    ['-i', resolvePath('uneven_60fps.mp4'), ...splitOptions('-c copy -metadata:s:v rotate=90')],
    resolvePath('rotated.mp4'),
  );

  const referenceRows = [...Object.keys(TRAIT_FIXTURES), 'trimmed.mp4', 'rotated.mp4'].map(
    (fileName) => `${[fileName, ...probeTimestampsS(resolvePath(fileName), 'frame')].join(',')}\n`,
  );
  writeFileSync(resolvePath('ffprobe_timestamps.csv'), referenceRows.join(''));
}
