import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/** iOS reports `inactive` under Control Center or a system prompt, while the app still runs. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeAppLifecycle: AppLifecycle = {
  isForeground,
  watchForeground(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
