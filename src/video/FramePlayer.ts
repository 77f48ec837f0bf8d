import type { VideoPlayer, VideoPlayerStatus, VideoTrack } from 'expo-video';

import { clamp } from '@/logic/numbers';

import { calculateSeekTimeS } from './seekTargets';
import { findFrameIndex, getLastFrameIndex, type VideoTimeline } from './timeline';

/** expo-video has no seek-completed event, so seeks are throttled by time. */
const MIN_SEEK_INTERVAL_MS = 33;
const TIME_UPDATE_INTERVAL_S = 0.05;

export interface FramePlayerState {
  /** `interrupted` is an error after loading, as when the system gives the decoder to another app. */
  status: 'loading' | 'ready' | 'interrupted' | 'failed';
  frameIndex: number;
  isPlaying: boolean;
}

/** Drives a video player by frame index. While paused, the picture follows `state.frameIndex`. */
export class FramePlayer {
  readonly videoPlayer: VideoPlayer;
  readonly lastFrameIndex: number;
  state: FramePlayerState = { status: 'loading', frameIndex: 0, isPlaying: false };

  private readonly timeline: VideoTimeline;
  private readonly platform: string;
  private readonly listeners = new Set<() => void>();
  private seekTimer: ReturnType<typeof setTimeout> | undefined;
  private isSeekPending = false;
  private scrubOriginIndex = 0;

  constructor(videoPlayer: VideoPlayer, timeline: VideoTimeline, platform: string) {
    this.videoPlayer = videoPlayer;
    this.timeline = timeline;
    this.platform = platform;
    this.lastFrameIndex = getLastFrameIndex(timeline);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Follows the video player's events until the returned function is called. */
  connect(): () => void {
    const subscriptions = [
      this.videoPlayer.addListener('statusChange', ({ status }) => this.handleStatus(status)),
      this.videoPlayer.addListener('sourceLoad', ({ availableVideoTracks }) => {
        if (this.lacksDecoder(availableVideoTracks)) this.fail();
      }),
      this.videoPlayer.addListener('timeUpdate', ({ currentTime }) => {
        if (!this.state.isPlaying) return;
        this.setState({ frameIndex: findFrameIndex(this.timeline, currentTime) });
      }),
      // The system stops and starts playback too, for a phone call or in the background.
      this.videoPlayer.addListener('playingChange', ({ isPlaying }) => {
        if (isPlaying !== this.state.isPlaying) this.stopAt(this.readFrameIndex());
      }),
      // Android also emits this after a paused seek near the end.
      this.videoPlayer.addListener('playToEnd', () => {
        if (this.state.isPlaying) this.stopAt(this.lastFrameIndex);
      }),
    ];
    this.handleStatus(this.videoPlayer.status);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      this.cancelSeek();
    };
  }

  /** Loads the video again after an interruption, and returns to the same frame. */
  reload(uri: string): void {
    this.setState({ status: 'loading' });
    this.videoPlayer.replaceAsync(uri).catch(() => this.fail());
  }

  play(): void {
    if (this.state.status !== 'ready') return;
    const isAtEnd = this.state.frameIndex === this.lastFrameIndex;
    if (isAtEnd) this.setState({ frameIndex: 0 });
    if (isAtEnd || this.isSeekPending) this.sendSeek();
    this.setState({ isPlaying: true });
    this.videoPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
    this.videoPlayer.play();
  }

  /** Stops playback on a whole frame and returns its index. */
  pause(): number {
    if (this.state.isPlaying) this.stopAt(this.readFrameIndex());
    return this.state.frameIndex;
  }

  /** Shows the frame nearest to `position`, and returns whether that is another frame. */
  seekTo(position: number): boolean {
    const frameIndex = clamp(Math.round(position), 0, this.lastFrameIndex);
    if (frameIndex === this.pause()) return false;
    this.setState({ frameIndex });
    this.requestSeek();
    return true;
  }

  stepBy(frameOffset: number): boolean {
    return this.seekTo(this.pause() + frameOffset);
  }

  beginScrub(): void {
    this.scrubOriginIndex = this.pause();
    this.videoPlayer.scrubbingModeOptions = { scrubbingModeEnabled: true };
  }

  /** `frameOffset` counts from the frame at which the scrub began. */
  scrubBy(frameOffset: number): boolean {
    return this.seekTo(this.scrubOriginIndex + frameOffset);
  }

  endScrub(): void {
    this.videoPlayer.scrubbingModeOptions = { scrubbingModeEnabled: false };
    // In scrubbing mode, iOS ignores a seek to the last target of the previous scrub.
    this.requestSeek();
  }

  /**
   * Shows the current frame again. The picture can be a few frames ahead after a pause, and Android
   * draws the next decoded frame when the video comes back on screen.
   */
  redrawFrame(): void {
    const { status, frameIndex, isPlaying } = this.state;
    if (status !== 'ready' || isPlaying) return;
    // ExoPlayer ignores a seek to its current position, so it visits a neighboring frame first.
    if (this.platform === 'android') this.sendSeek(frameIndex === 0 ? 1 : frameIndex - 1);
    this.requestSeek();
  }

  private readFrameIndex(): number {
    return this.state.isPlaying
      ? findFrameIndex(this.timeline, this.videoPlayer.currentTime)
      : this.state.frameIndex;
  }

  private stopAt(frameIndex: number): void {
    this.setState({ frameIndex, isPlaying: false });
    this.videoPlayer.pause();
    this.videoPlayer.timeUpdateEventInterval = 0;
    this.redrawFrame();
  }

  /** Android returns to `loading` on every seek, so only the first `readyToPlay` counts. */
  private handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error') this.handleError();
    if (status !== 'readyToPlay' || this.state.status !== 'loading') return;
    this.setState({ status: 'ready' });
    if (this.lacksDecoder(this.videoPlayer.availableVideoTracks)) this.fail();
    else this.requestSeek();
  }

  private handleError(): void {
    if (this.state.status === 'loading') this.fail();
    else if (this.state.status === 'ready')
      this.setState({ status: 'interrupted', isPlaying: false });
    // The player would otherwise resume playback after a reload.
    this.videoPlayer.pause();
  }

  /** Without a decoder for the picture, a player gets ready for the sound and reports no error. */
  private lacksDecoder(tracks: VideoTrack[]): boolean {
    if (tracks.length === 0 || tracks.some((track) => track.isSupported)) return false;
    if (this.platform !== 'android') return true;
    // Android also flags a 240 fps track that exceeds the decoder's rating, but still decodes it.
    return this.state.status === 'ready' && this.videoPlayer.videoTrack === null;
  }

  private fail(): void {
    this.setState({ status: 'failed', isPlaying: false });
  }

  private requestSeek(): void {
    if (this.state.status !== 'ready') return;
    if (this.seekTimer === undefined) this.sendSeek();
    else this.isSeekPending = true;
  }

  private sendSeek(frameIndex = this.state.frameIndex): void {
    this.cancelSeek();
    this.videoPlayer.currentTime = calculateSeekTimeS(this.timeline, frameIndex, this.platform);
    this.seekTimer = setTimeout(() => {
      this.seekTimer = undefined;
      if (this.isSeekPending) this.sendSeek();
    }, MIN_SEEK_INTERVAL_MS);
  }

  private cancelSeek(): void {
    clearTimeout(this.seekTimer);
    this.seekTimer = undefined;
    this.isSeekPending = false;
  }

  private setState(changes: Partial<FramePlayerState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
