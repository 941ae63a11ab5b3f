import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationProvider } from '../location';
import { convertAndroidPosition, convertIosPosition } from './convertPosition';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
};

const ANDROID_RESTART_DELAY_MS = 5000;

export function createLocationProvider(): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    // Reads the GPS directly, without Google Play services.
    locationProvider: 'android',
  });

  return {
    watchLocation(listener) {
      let restartTimer: ReturnType<typeof setTimeout> | undefined;
      let watchId = startWatch();

      function startWatch(): number {
        return Geolocation.watchPosition(
          handlePosition,
          handleError,
          WATCH_OPTIONS,
        );
      }

      function stopWatch() {
        clearTimeout(restartTimer);
        Geolocation.clearWatch(watchId);
      }

      function handlePosition(position: GeolocationResponse) {
        const fix = isAndroid
          ? convertAndroidPosition(position)
          : convertIosPosition(position, Date.now());
        if (fix) {
          listener(fix);
        }
      }

      /** iOS recovers by itself. Android abandons a watch that starts with location switched off. */
      function handleError() {
        if (isAndroid) {
          stopWatch();
          restartTimer = setTimeout(() => {
            watchId = startWatch();
          }, ANDROID_RESTART_DELAY_MS);
        }
      }

      return stopWatch;
    },
  };
}
