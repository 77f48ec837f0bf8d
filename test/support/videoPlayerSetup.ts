// `createVideoPlayer` is a Jest mock that creates every player, so a test can read or replace one.
jest.mock('expo-video', () => {
  const { useState } = require('react');
  const { View } = require('react-native');

  const { createFakeVideoPlayer } = require('./fakeVideoPlayer');

  const createVideoPlayer = jest.fn((source) => createFakeVideoPlayer({ source }));

  function useVideoPlayer(source, configurePlayer) {
    const [player] = useState(() => {
      const newPlayer = createVideoPlayer(source);
      configurePlayer?.(newPlayer);
      return newPlayer;
    });
    return player;
  }

  return { createVideoPlayer, useVideoPlayer, VideoView: View };
});
