import { create } from 'zustand';

export type BackgroundUnavailableReason = 'locationPermission' | 'startFailed';

interface BackgroundState {
  /** True while the app keeps running with the screen locked. */
  isActive: boolean;
  /** Null when nothing prevents background operation, and when it is switched off. */
  unavailableReason: BackgroundUnavailableReason | null;
}

export const useBackgroundStore = create<BackgroundState>(() => ({
  isActive: false,
  unavailableReason: null,
}));
