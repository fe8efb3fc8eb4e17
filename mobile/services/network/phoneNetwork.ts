import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './network';

export const phoneNetwork: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};

/** Ignores `isInternetReachable`, which is false on a local network that can still reach the API. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}
