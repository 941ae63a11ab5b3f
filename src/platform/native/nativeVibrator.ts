import { Platform, Vibration } from 'react-native';

import type { Vibrator } from '../audio';

/** Two pulses. Android alternates delays and durations; iOS takes only the delay before each pulse. */
const ANDROID_PATTERN_MS = [0, 400, 150, 400];
const IOS_PATTERN_MS = [0, 550];

export const nativeVibrator: Vibrator = {
  vibrateWarning() {
    Vibration.vibrate(
      Platform.OS === 'android' ? ANDROID_PATTERN_MS : IOS_PATTERN_MS,
    );
  },
};
