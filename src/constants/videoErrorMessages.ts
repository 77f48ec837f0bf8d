import { VideoError, type VideoErrorCode } from '@/video/videoError';

export const VIDEO_ERROR_MESSAGES: Record<VideoErrorCode, string> = {
  unreadable_video: 'This file is damaged, incomplete or not an MP4 or MOV video. Try another one.',
  no_video_track: 'This file has no picture. Pick a video instead.',
  video_too_short: 'This video is too short to measure. Try another one.',
  video_too_long: 'This video is too long. Trim it in your gallery and pick it again.',
  unsupported_edit:
    'This video has cuts or speed changes, so its timing can’t be trusted. Pick the original.',
  unsupported_codec:
    'This phone doesn’t support the video’s format. Record a new video or pick another one.',
  time_lapse: 'This is a time-lapse. Pick a video at normal speed or in slow motion.',
};

/** Returns the text to show for a failure to read a video file. */
export function getVideoErrorMessage(error: unknown): string {
  return error instanceof VideoError
    ? VIDEO_ERROR_MESSAGES[error.code]
    : 'This video couldn’t be opened. Try again or pick another one.';
}
