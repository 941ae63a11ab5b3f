import type { DeviceFix } from '../../../platform/location';
import type { LocationPermission } from '../../../platform/permissions';
import type { ServicePlatform } from '../../../platform/platform';
import type { Unsubscribe } from '../../../shared/types';
import { useBackgroundStore } from '../../../store/backgroundStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { publishChanges } from '../../../store/publishChanges';

/**
 * Tracks the location permission and runs the device's GPS whenever the app may.
 * It runs beside a working receiver too: a first fix takes longer than the fallback delay.
 */
export function startLocationWatcher(
  { lifecycle, location, permissions }: ServicePlatform,
  onFix: (fix: DeviceFix) => void,
) {
  let unwatchLocation: Unsubscribe | null = null;
  let isStopped = false;

  function stopWatch() {
    unwatchLocation?.();
    unwatchLocation = null;
  }

  function updateWatch() {
    const shouldWatch =
      useOwnShipStore.getState().locationPermission === 'granted' &&
      (lifecycle.isForeground() || useBackgroundStore.getState().isActive);
    if (shouldWatch) {
      unwatchLocation ??= location.watchLocation(onFix);
    } else {
      stopWatch();
    }
  }

  function applyPermission(locationPermission: LocationPermission) {
    if (!isStopped) {
      publishChanges(useOwnShipStore, { locationPermission });
      updateWatch();
    }
  }

  async function checkPermission() {
    const result = await permissions.checkLocationPermission().catch(
      // A failed check keeps the last answer, so that it cannot stop a working watch.
      () => useOwnShipStore.getState().locationPermission ?? 'denied',
    );
    // Android's check reports a blocked permission as denied.
    const isStillBlocked =
      result === 'denied' &&
      useOwnShipStore.getState().locationPermission === 'blocked';
    // Android does not retry a watch that failed to start, so each check starts a new one.
    stopWatch();
    applyPermission(isStillBlocked ? 'blocked' : result);
  }

  async function requestLocationPermission() {
    const result = await permissions.requestLocationPermission();
    applyPermission(result);
    return result;
  }

  const unsubscribeBackground = useBackgroundStore.subscribe(updateWatch);
  const unwatchForeground = lifecycle.watchForeground(isForeground => {
    if (isForeground) {
      void checkPermission();
    } else {
      updateWatch();
    }
  });
  void checkPermission();

  return {
    requestLocationPermission,
    stopService() {
      isStopped = true;
      unsubscribeBackground();
      unwatchForeground();
      stopWatch();
    },
  };
}
