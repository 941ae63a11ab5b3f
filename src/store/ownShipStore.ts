import { create } from 'zustand';

import type { LocationPermission } from '../platform/permissions';
import type { LatLon } from '../shared/types';

export interface OwnShip extends LatLon {
  /** Pressure altitude, or the best estimate of it. Compared with traffic. */
  altFt: number | null;
  /** True when `altFt` is really a GPS altitude. */
  isAltitudeApproximate: boolean;
  /** GPS altitude above sea level, for terrain, the log and the top bar. */
  mslAltFt: number | null;
  gsKt: number | null;
  /** True track, held below 5 kt. */
  trackDeg: number | null;
  vsFpm: number | null;
  source: 'receiver' | 'device';
  /** Monotonic time of the fix. */
  updatedAt: number;
}

interface OwnShipState {
  /** Projected to the last tick; null with no position from either source. */
  ownShip: OwnShip | null;
  /** Null until the first check has answered. */
  locationPermission: LocationPermission | null;
}

export const useOwnShipStore = create<OwnShipState>(() => ({
  ownShip: null,
  locationPermission: null,
}));
