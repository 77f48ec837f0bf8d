import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

for (const [name, value] of Object.entries(globalThis.nodeFetchGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
require('./interceptAuthRequests');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

// The first call of a function starts a new process in the Functions emulator.
configure({ asyncUtilTimeout: 30_000 });

// Responses from the emulators update the app at any time, so act() cannot wrap every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
