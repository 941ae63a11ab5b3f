import type { Unsubscribe } from '../shared/types';

export interface Clock {
  /** Never decreases. Use it for every age and timeout; its origin is arbitrary. */
  getMonotonicMs(): number;
  /** Wall time, which the user or the network can change. Use it only for stored dates. */
  getEpochMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
  scheduleInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
