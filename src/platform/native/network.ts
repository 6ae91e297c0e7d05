import * as Network from 'expo-network';

import type { NetworkAdapter } from '../types';

// isInternetReachable is not used: Android reports false on any network that it has not validated,
// including a LAN that reaches the API. An unknown state counts as online, so that a request is attempted.
function isConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkAdapter = {
  async isOnline() {
    return isConnected(await Network.getNetworkStateAsync());
  },
  onChange(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
