import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { deviceClock } from '@/services/clock';
import { createNetworkMonitor } from '@/services/network';
import type { Services } from '@/services/services';

import { createDevAccountServices } from './account/createDevAccountServices';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { createEmulatorClient } from './emulatorClient';
import { createDevMediaServices } from './media/createDevMediaServices';

export function createDevServices(): Services {
  const isBrowser = Platform.OS === 'web';
  // The emulators run beside the dev server. On a phone, @expo/metro-runtime sets `location` to it.
  const emulatorHost = window.location.hostname;
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return {
    firebase: createEmulatorClient(emulatorHost, persistence),
    storage: AsyncStorage,
    network: isBrowser ? browserNetworkMonitor : createNetworkMonitor(),
    clock: deviceClock,
    ...createDevMediaServices(),
    ...createDevAccountServices(),
  };
}
