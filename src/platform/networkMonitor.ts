import type { Unsubscribe } from '../shared/types';

export interface NetworkMonitor {
  /**
   * Reports the current state and then each change of network. `isConnected`
   * is false only when the system is certain that there is no network.
   */
  watchNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
}
