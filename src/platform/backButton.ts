import type { Unsubscribe } from '../shared/types';

/** Android's system back button. It never fires on iOS. */
export interface BackButton {
  /** Until it is removed, the newest handler takes each press from the navigator. */
  interceptPresses(onPress: () => void): Unsubscribe;
}
