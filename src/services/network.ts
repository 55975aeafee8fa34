import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /**
   * Calls listener with the current state, and again whenever a failed request may now succeed.
   * Returns a function that removes the listener.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS, and the app makes no calls without an account.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousConnection = '';
      const removeNetInfoListener = NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // Android also reports each change of signal strength.
        const connection = `${type} ${isConnected} ${isInternetReachable}`;
        if (connection !== previousConnection) listener(isConnected !== false);
        previousConnection = connection;
      });
      // iOS does not report a network change that happened while the app was suspended.
      const appStateSubscription = AppState.addEventListener('change', async (appState) => {
        if (appState === 'active') listener((await NetInfo.refresh()).isConnected !== false);
      });

      return () => {
        removeNetInfoListener();
        appStateSubscription.remove();
      };
    },
  };
}
