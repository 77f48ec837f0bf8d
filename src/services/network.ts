import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party URL. The app's own requests already test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
