import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../services/NetworkMonitor.ts';

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // Not `isInternetReachable`: the server can be reachable on a network without internet access.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
