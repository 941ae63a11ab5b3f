import { create } from 'zustand';

export interface ActiveFlight {
  id: string;
  /** Time since takeoff, in whole minutes. */
  durationMs: number;
}

interface LoggerState {
  activeFlight: ActiveFlight | null;
  /** True while track points wait in memory because a write failed. */
  hasWriteError: boolean;
}

export const useLoggerStore = create<LoggerState>(() => ({
  activeFlight: null,
  hasWriteError: false,
}));
