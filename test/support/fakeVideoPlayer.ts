import { EventEmitter } from 'node:events';

/** The part of expo-video's player that the app uses. `seekTimesS` lists every seek. */
export function createFakeVideoPlayer(overrides = {}) {
  const emitter = new EventEmitter();
  const player = {
    status: 'readyToPlay',
    playing: false,
    availableVideoTracks: [{ isSupported: true }],
    positionS: 0,
    seekTimesS: [],
    get currentTime() {
      return player.positionS;
    },
    set currentTime(timeS) {
      player.positionS = timeS;
      player.seekTimesS.push(timeS);
    },
    play() {
      player.playing = true;
    },
    pause() {
      player.playing = false;
    },
    async replaceAsync() {
      player.positionS = 0;
      emitter.emit('statusChange', { status: 'readyToPlay' });
    },
    emit: (eventName, payload?) => emitter.emit(eventName, payload),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  return Object.assign(player, overrides);
}
