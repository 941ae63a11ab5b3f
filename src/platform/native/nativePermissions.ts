import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple,
} from 'react-native-permissions';

import type { LocationPermission, Permissions } from '../permissions';

const IOS_LOCATION = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
/** Android 12 ignores a request for fine location without coarse location. */
const ANDROID_LOCATION = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

async function convertIosStatus(
  status: PermissionStatus,
): Promise<LocationPermission> {
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  return status === 'denied' ? 'denied' : 'blocked';
}

/** Only a request can yield `blocked`; a check reports it as `denied`. */
function convertAndroidStatuses(
  statuses: Record<(typeof ANDROID_LOCATION)[number], PermissionStatus>,
): LocationPermission {
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  if (statuses[ACCESS_COARSE_LOCATION] === 'granted') {
    return 'approximate';
  }
  return statuses[ACCESS_FINE_LOCATION] === 'denied' ? 'denied' : 'blocked';
}

export const nativePermissions: Permissions = {
  checkLocationPermission: () =>
    Platform.OS === 'android'
      ? checkMultiple(ANDROID_LOCATION).then(convertAndroidStatuses)
      : check(IOS_LOCATION).then(convertIosStatus),
  requestLocationPermission: () =>
    Platform.OS === 'android'
      ? requestMultiple(ANDROID_LOCATION).then(convertAndroidStatuses)
      : request(IOS_LOCATION).then(convertIosStatus),
  openSystemSettings: () => openSettings('application'),
};
