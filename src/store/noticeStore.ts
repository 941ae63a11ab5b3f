import { create } from 'zustand';

import { useTrafficStore } from './trafficStore';

interface NoticeState {
  /** The pilot has hidden the current loss of traffic on screens other than Radar, Map and AHRS. */
  isLossDismissed: boolean;
}

export const useNoticeStore = create<NoticeState>(() => ({
  isLossDismissed: false,
}));

/** Hides the notice until traffic has been available again. */
export function dismissLossNotice(): void {
  useNoticeStore.setState({ isLossDismissed: true });
  const unsubscribe = useTrafficStore.subscribe(({ availability }) => {
    if (availability !== 'lost') {
      useNoticeStore.setState({ isLossDismissed: false });
      unsubscribe();
    }
  });
}
