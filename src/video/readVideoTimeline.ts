import { BoxParser } from 'mp4box';

import { FPS_RANGE } from '@/logic/calculation';

import type { ByteSource } from './byteSource';
import { calculatePlaybackFps } from './frameRate';
import { findBoxes, getBox, parseBox, type Box } from './mp4/boxes';
import { parseCaptureRateTag } from './mp4/captureRateTag';
import { parseEdit } from './mp4/editList';
import { readIndex, type VideoIndex } from './mp4/readIndex';
import { parseCompositionTimes } from './mp4/sampleTimes';
import type { VideoTimeline } from './timeline';
import { VideoError } from './videoError';

function getVideoTrack(movie: Box): Box {
  const track = findBoxes(movie, 'trak').find(
    (box) => parseBox(BoxParser.box.hdlr, getBox(box, 'mdia.hdlr')).handler === 'vide',
  );
  if (!track) throw new VideoError('no_video_track', 'No track has the handler "vide"');
  return track;
}

function parseTrackHeader(track: Box): { trackId: number; aspectRatio: number } {
  const { track_id, width, height, matrix } = parseBox(BoxParser.box.tkhd, getBox(track, 'tkhd'));
  const isQuarterTurn = matrix[0] === 0;
  const storedAspectRatio = width > 0 && height > 0 ? width / height : 1;
  return {
    trackId: track_id,
    aspectRatio: isQuarterTurn ? 1 / storedAspectRatio : storedAspectRatio,
  };
}

function parseTimeline(index: VideoIndex): VideoTimeline {
  const track = getVideoTrack(index.movie);
  const { trackId, aspectRatio } = parseTrackHeader(track);
  const { timescale } = parseBox(BoxParser.box.mdhd, getBox(track, 'mdia.mdhd'));
  const edit = parseEdit(index.movie, track);

  const timestampsS = parseCompositionTimes(index, track, trackId)
    .sort()
    .map((compositionTime) => (compositionTime - edit.mediaTime) / timescale)
    .filter((timeS) => timeS >= 0 && timeS < edit.durationS)
    .map((timeS) => timeS + edit.delayS);
  const lastTimeS = timestampsS[timestampsS.length - 1];
  if (lastTimeS === undefined || timestampsS.length < 2) {
    throw new VideoError('video_too_short', `frameCount ${timestampsS.length} is less than 2`);
  }

  const playbackFps = calculatePlaybackFps(timestampsS);
  if (!Number.isFinite(playbackFps)) {
    throw new VideoError('unreadable_video', `playbackFps is ${playbackFps}`);
  }
  const taggedCaptureFps = parseCaptureRateTag(index.movie);
  if (taggedCaptureFps !== null && Math.round(taggedCaptureFps) < FPS_RANGE.min) {
    throw new VideoError(
      'time_lapse',
      `taggedCaptureFps ${taggedCaptureFps} is below ${FPS_RANGE.min}`,
    );
  }

  const endTimeS = Math.min(lastTimeS + 1 / playbackFps, edit.delayS + edit.durationS);
  return { timestampsS, endTimeS, playbackFps, taggedCaptureFps, aspectRatio };
}

/**
 * Reads each frame's presentation time from the index of an MP4 or MOV file, edit list applied.
 * Rejects with a `VideoError` for any file that cannot be measured.
 */
export async function readVideoTimeline(source: ByteSource): Promise<VideoTimeline> {
  const index = await readIndex(source);
  try {
    return parseTimeline(index);
  } catch (error) {
    if (error instanceof VideoError) throw error;
    throw new VideoError('unreadable_video', 'The index has a malformed box', { cause: error });
  }
}
