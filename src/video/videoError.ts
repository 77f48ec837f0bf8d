export type VideoErrorCode =
  | 'unreadable_video'
  | 'no_video_track'
  | 'video_too_short'
  | 'video_too_long'
  | 'unsupported_edit'
  | 'unsupported_codec'
  | 'time_lapse';

/** A video that cannot be measured. */
export class VideoError extends Error {
  readonly code: VideoErrorCode;

  constructor(code: VideoErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'VideoError';
    this.code = code;
  }
}
