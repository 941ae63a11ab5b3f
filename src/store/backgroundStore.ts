import { create } from 'zustand';

interface BackgroundState {
  /** True while the app keeps running with the screen locked. */
  isActive: boolean;
}

export const useBackgroundStore = create<BackgroundState>(() => ({
  isActive: false,
}));
