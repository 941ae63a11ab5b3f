import type { LatLon, Unsubscribe } from '../shared/types';

export interface DeviceFix extends LatLon {
  /** GPS altitude above mean sea level. */
  mslAltFt: number | null;
  gsKt: number | null;
  /** True track. */
  trackDeg: number | null;
}

export interface LocationProvider {
  /** Reports about one fix a second, omitting inaccurate ones. Requires permission. */
  watchLocation(listener: (fix: DeviceFix) => void): Unsubscribe;
}
