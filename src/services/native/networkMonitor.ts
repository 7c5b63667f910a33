import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // The library would poll a third party for reachability; the app probes its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false)
      ),
  };
}
