import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';

/** Ignores signal strength and internet reachability, which change on one network. */
function getNetworkKey(state: NetInfoState): string {
  const ipAddress = state.type === 'wifi' ? state.details.ipAddress : null;
  return `${state.type} ${state.isConnected} ${ipAddress}`;
}

export function createNetworkMonitor(): NetworkMonitor {
  // On iOS the library otherwise polls a Google server from its first listener on.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchNetwork(listener) {
      let lastNetworkKey: string | null = null;
      return NetInfo.addEventListener(state => {
        const networkKey = getNetworkKey(state);
        if (networkKey !== lastNetworkKey) {
          lastNetworkKey = networkKey;
          listener(state.type === 'unknown' || state.isConnected !== false);
        }
      });
    },
  };
}
