import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClient } from '@/firebase/client';

import { createAccountServices } from './account/createAccountServices';
import { deviceClock } from './clock';
import { createMediaServices } from './media/createMediaServices';
import { createNetworkMonitor } from './network';
import type { Services } from './services';
import { getRequiredSetting } from './settings';

export function createServices(): Services {
  const firebaseApp = initializeApp({
    apiKey: getRequiredSetting('LEAPMARK_FIREBASE_API_KEY'),
    projectId: getRequiredSetting('LEAPMARK_FIREBASE_PROJECT_ID'),
    appId: getRequiredSetting('LEAPMARK_FIREBASE_APP_ID'),
  });
  return {
    firebase: createFirebaseClient(firebaseApp, getReactNativePersistence(AsyncStorage)),
    storage: AsyncStorage,
    network: createNetworkMonitor(),
    clock: deviceClock,
    ...createMediaServices(),
    ...createAccountServices(),
  };
}
