import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { FirebaseClient } from '@/firebase/client';

import type { AccountServices } from './account/accountServices';
import type { Clock } from './clock';
import type { MediaServices } from './media/mediaServices';
import type { NetworkMonitor } from './network';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Everything outside the app's own code. Each entry point builds one and passes it to `App`. */
export interface Services extends MediaServices, AccountServices {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  clock: Clock;
}
