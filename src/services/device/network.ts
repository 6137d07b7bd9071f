import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from './types';

export const networkService: NetworkService = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const reportState = ({ isConnected }: NetworkState): void => {
      isInitialStateNeeded = false;
      listener(isConnected !== false);
    };
    const subscription = addNetworkStateListener(reportState);
    // Android sends no event when the app starts without a network. An unknown state counts as connected.
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => isInitialStateNeeded && reportState(state));
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
