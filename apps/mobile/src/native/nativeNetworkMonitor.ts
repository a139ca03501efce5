import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../services/NetworkMonitor.ts';

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    // Android also emits an event when only the signal strength changes.
    function reportChange(state: NetworkState): void {
      // Not `isInternetReachable`: the server can be reachable on a network without internet access.
      const isOnline = state.isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    }

    const subscription = addNetworkStateListener(reportChange);
    getNetworkStateAsync().then(reportChange, console.error);
    return () => subscription.remove();
  },
};
