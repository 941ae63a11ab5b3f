/**
 * - `denied`: not granted, and a request can still show the system prompt.
 * - `blocked`: only the system settings can grant it.
 * - `approximate`: granted without precise location, which gives no usable position.
 */
export type LocationPermission =
  | 'granted'
  | 'approximate'
  | 'denied'
  | 'blocked';

export interface Permissions {
  checkLocationPermission(): Promise<LocationPermission>;
  requestLocationPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
}
