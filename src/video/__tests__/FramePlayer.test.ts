import { createFakeVideoPlayer } from '../../../test/support/fakeVideoPlayer';
import { createTimeline } from '../../../test/support/videoFixtures';
import { FramePlayer } from '../FramePlayer';

const FPS = 240;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectPlayer(videoPlayerOverrides = {}, platform = 'ios') {
  const videoPlayer = createFakeVideoPlayer(videoPlayerOverrides);
  const player = new FramePlayer(videoPlayer, createTimeline({ fps: FPS }), platform);
  const disconnect = player.connect();
  /** Runs pending timers, then returns and forgets the target frame of each seek so far. */
  function flushSeeks() {
    jest.runAllTimers();
    return videoPlayer.seekTimesS.splice(0).map((timeS) => Math.floor(timeS * FPS));
  }
  flushSeeks();
  return { player, videoPlayer, disconnect, flushSeeks };
}

describe('seeking', () => {
  it('sends only the first and the latest of many quick seeks', () => {
    const { player, flushSeeks } = connectPlayer();

    for (let stepCount = 0; stepCount < 100; stepCount++) player.stepBy(1);

    expect(flushSeeks()).toEqual([1, 100]);
  });

  it.each([
    [-10, 0],
    [5000, 1919],
  ])('clamps a step of %d to frame %d', (frameOffset, expectedIndex) => {
    const { player } = connectPlayer();

    player.stepBy(frameOffset);

    expect(player.state.frameIndex).toBe(expectedIndex);
  });

  it('defers a seek until the video has loaded', () => {
    const { player, videoPlayer, flushSeeks } = connectPlayer({ status: 'loading' });
    player.seekTo(40);
    expect(flushSeeks()).toEqual([]);

    videoPlayer.emit('statusChange', { status: 'readyToPlay' });

    expect(flushSeeks()).toEqual([40]);
  });

  it('ignores the status changes that a seek causes on Android', () => {
    const { player, videoPlayer, flushSeeks } = connectPlayer();

    for (const status of ['loading', 'readyToPlay', 'idle'])
      videoPlayer.emit('statusChange', { status });

    expect(player.state.status).toBe('ready');
    expect(flushSeeks()).toEqual([]);
  });

  it('redraws on Android with a seek to another frame and back', () => {
    const { player, flushSeeks } = connectPlayer({}, 'android');

    player.redrawFrame();

    expect(flushSeeks()).toEqual([1, 0]);
  });

  it('sends no pending seek to a released player', () => {
    const { player, disconnect, flushSeeks } = connectPlayer();
    player.seekTo(1);
    player.seekTo(2);

    disconnect();

    expect(flushSeeks()).toEqual([1]);
  });
});

describe('scrubbing', () => {
  it('enables scrubbing mode only during the drag', () => {
    const { player, videoPlayer } = connectPlayer();

    player.beginScrub();
    expect(videoPlayer.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: true });
    player.endScrub();
    expect(videoPlayer.scrubbingModeOptions).toEqual({ scrubbingModeEnabled: false });
  });

  it('repeats the last seek after the drag', () => {
    const { player, flushSeeks } = connectPlayer();

    player.beginScrub();
    player.scrubBy(7.4);
    player.endScrub();

    expect(flushSeeks()).toEqual([7, 7]);
  });
});

describe('playback', () => {
  it('counts frames while playing', () => {
    const { player, videoPlayer } = connectPlayer();
    player.play();

    videoPlayer.emit('timeUpdate', { currentTime: 1 });

    expect(player.state.frameIndex).toBe(240);
  });

  it('snaps to a frame and seeks to it on pause', () => {
    const { player, videoPlayer, flushSeeks } = connectPlayer();
    player.play();
    videoPlayer.positionS = 1.003;

    expect(player.pause()).toBe(240);
    expect(flushSeeks()).toEqual([240]);
  });

  it.each([
    ['timeUpdate', { currentTime: 3 }],
    ['playToEnd', undefined],
  ])('keeps its frame when %s arrives while paused', (eventName, payload) => {
    const { player, videoPlayer } = connectPlayer();
    player.seekTo(1918);

    videoPlayer.emit(eventName, payload);

    expect(player.state.frameIndex).toBe(1918);
  });

  it('pauses for a step', () => {
    const { player, videoPlayer } = connectPlayer();
    player.play();
    videoPlayer.positionS = 1;

    player.stepBy(-1);

    expect(videoPlayer.playing).toBe(false);
    expect(player.state.frameIndex).toBe(239);
  });

  it('snaps to a frame when the system stops playback', () => {
    const { player, videoPlayer, flushSeeks } = connectPlayer();
    player.play();
    videoPlayer.positionS = 2;

    videoPlayer.emit('playingChange', { isPlaying: false });

    expect(player.state.isPlaying).toBe(false);
    expect(flushSeeks()).toEqual([480]);
  });

  it('restarts from the first frame after playing to the end', () => {
    const { player, videoPlayer, flushSeeks } = connectPlayer();
    player.play();
    videoPlayer.emit('playToEnd');

    player.play();

    expect(flushSeeks()).toEqual([1919, 0]);
  });
});

describe('a player error', () => {
  it.each([
    ['loading', 'failed'],
    ['readyToPlay', 'interrupted'],
  ])('in the player status %s gives the status %s', (playerStatus, expectedStatus) => {
    const { player, videoPlayer } = connectPlayer({ status: playerStatus });

    videoPlayer.emit('statusChange', { status: 'error' });

    expect(player.state.status).toBe(expectedStatus);
  });

  it('is followed by a seek to the same frame on reload', () => {
    const { player, videoPlayer, flushSeeks } = connectPlayer();
    player.seekTo(1000);
    videoPlayer.emit('statusChange', { status: 'error' });
    flushSeeks();

    player.reload('file:///clip.mp4');

    expect(flushSeeks()).toEqual([1000]);
  });
});

describe('a track that is flagged as unsupported', () => {
  const track = { isSupported: false };

  it('fails on iOS, where the tracks load after the player is ready', () => {
    const { player, videoPlayer } = connectPlayer({ availableVideoTracks: [] });

    videoPlayer.emit('sourceLoad', { availableVideoTracks: [track] });

    expect(player.state.status).toBe('failed');
  });

  it.each([
    ['failed', 'no decoder', null],
    ['ready', 'a decoder', track],
  ])('is %s on Android when %s takes it', (expectedStatus, _, videoTrack) => {
    const { player } = connectPlayer({ availableVideoTracks: [track], videoTrack }, 'android');

    expect(player.state.status).toBe(expectedStatus);
  });
});
