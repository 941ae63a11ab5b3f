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

type LocationPermissions = Omit<Permissions, 'openSystemSettings'>;

async function convertIosStatus(
  status: PermissionStatus,
): Promise<LocationPermission> {
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  return status === 'denied' ? 'denied' : 'blocked';
}

function createIosLocationPermissions(): LocationPermissions {
  const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
  return {
    checkLocationPermission: () => check(permission).then(convertIosStatus),
    requestLocationPermission: () => request(permission).then(convertIosStatus),
  };
}

function createAndroidLocationPermissions(): LocationPermissions {
  // Android 12 ignores a request for precise location without approximate location.
  const precise = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
  const approximate = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  // Only a request reveals that the prompt is blocked; a check says `denied`.
  let isBlocked = false;

  function convertStatuses(
    statuses: Record<typeof precise | typeof approximate, PermissionStatus>,
  ): LocationPermission {
    if (statuses[precise] === 'granted') {
      isBlocked = false;
      return 'granted';
    }
    if (statuses[approximate] === 'granted') {
      return 'approximate';
    }
    isBlocked ||= statuses[precise] === 'blocked';
    return isBlocked ? 'blocked' : 'denied';
  }

  return {
    checkLocationPermission: () =>
      checkMultiple([precise, approximate]).then(convertStatuses),
    requestLocationPermission: () =>
      requestMultiple([precise, approximate]).then(convertStatuses),
  };
}

export function createPermissions(): Permissions {
  return {
    ...(Platform.OS === 'android'
      ? createAndroidLocationPermissions()
      : createIosLocationPermissions()),
    openSystemSettings: () => openSettings('application'),
  };
}
