import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Platform } from '../platform';
import { createBackgroundExecution } from './createBackgroundExecution';
import { createLocationProvider } from './createLocationProvider';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createSpeechSynthesizer } from './createSpeechSynthesizer';
import { createTonePlayer } from './createTonePlayer';
import { createMapboxPlatform } from './mapbox/createMapboxPlatform';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeBackButton } from './nativeBackButton';
import { nativeDatagramSource } from './nativeDatagramSource';
import { nativeFileExchange } from './nativeFileExchange';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativePermissions } from './nativePermissions';
import { nativeSqlDriver } from './nativeSqlDriver';
import { nativeVibrator } from './nativeVibrator';
import { systemClock } from './systemClock';

/** Call it once: it configures libraries that keep global state. */
export function createNativePlatform(): Platform {
  return {
    ...createMapboxPlatform(),
    backButton: nativeBackButton,
    background: createBackgroundExecution(),
    clock: systemClock,
    datagrams: nativeDatagramSource,
    files: nativeFileExchange,
    keepAwake: nativeKeepAwake,
    lifecycle: nativeAppLifecycle,
    location: createLocationProvider(),
    network: createNetworkMonitor(),
    permissions: nativePermissions,
    speech: createSpeechSynthesizer(),
    sql: nativeSqlDriver,
    // The library excludes its default store from iCloud backup.
    storage: AsyncStorage,
    tones: createTonePlayer(),
    vibrator: nativeVibrator,
  };
}
