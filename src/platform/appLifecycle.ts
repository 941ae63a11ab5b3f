import type { Unsubscribe } from '../shared/types';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports changes only, not the current state. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
