import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../keepAwake';

export const nativeKeepAwake: KeepAwake = {
  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
};
