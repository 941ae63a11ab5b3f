import { useState } from 'react';

import type { MapViewport } from '../../../platform/map';
import type { LatLon } from '../../../shared/types';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useRegionStore } from '../../../store/regionStore';
import { useTrafficStore } from '../../../store/trafficStore';

/** Shown while no position of any kind is known: the contiguous United States. */
export const OVERVIEW_VIEWPORT: MapViewport = {
  center: { lat: 39, lon: -97 },
  zoom: 2.2,
  bearingDeg: 0,
};

/** The first position to become known: own-ship, else a target, else the newest region. */
export function useInitialCenter(): LatLon | null {
  const [center, setCenter] = useState<LatLon | null>(null);
  const ownShip = useFocusedStore(useOwnShipStore, state =>
    center ? null : state.ownShip,
  );
  const target = useFocusedStore(useTrafficStore, state =>
    center ? undefined : state.targets.at(0),
  );
  const bbox = useFocusedStore(useRegionStore, state =>
    center ? undefined : state.regions.at(0)?.bbox,
  );
  const candidate =
    ownShip ??
    target ??
    (bbox && { lat: (bbox[1] + bbox[3]) / 2, lon: (bbox[0] + bbox[2]) / 2 });
  if (candidate) {
    setCenter({ lat: candidate.lat, lon: candidate.lon });
  }
  return center;
}
