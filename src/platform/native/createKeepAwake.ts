import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { AppLifecycle } from '../appLifecycle';
import type { KeepAwake } from '../keepAwake';

export function createKeepAwake(lifecycle: AppLifecycle): KeepAwake {
  let isRequested = false;

  function setKeepAwake(isEnabled: boolean) {
    isRequested = isEnabled;
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }

  // Android keeps the flag on the activity, which it can replace in the background.
  lifecycle.watchForeground(isForeground => {
    if (isForeground) {
      setKeepAwake(isRequested);
    }
  });

  return { setKeepAwake };
}
