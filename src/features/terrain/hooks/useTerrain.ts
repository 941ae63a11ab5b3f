import { useEffect, useMemo } from 'react';

import { usePlatform } from '../../../shared/hooks/usePlatform';
import type { LatLon } from '../../../shared/types';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useRegionStore } from '../../../store/regionStore';
import { useIsPositionCovered } from '../../offline/hooks/useIsPositionCovered';
import type { ElevationCache } from '../services/elevationCache';
import { scanTerrain, type TerrainScan } from '../utils/scanTerrain';

export interface AvailableTerrain extends TerrainScan {
  status: 'available';
  origin: LatLon;
  mslAltFt: number;
  trackDeg: number;
}

export type UnavailableReason =
  | 'noPosition'
  | 'noRegion'
  | 'noAltitude'
  | 'noTrack';

export type Terrain = AvailableTerrain | { status: UnavailableReason };

/** Newly loaded elevations appear with the next own-ship update, so they cause no React commit of their own. */
export function useTerrain(cache: ElevationCache): Terrain {
  const { clock } = usePlatform();
  const ownShip = useFocusedStore(useOwnShipStore, state => state.ownShip);
  const isCovered = useIsPositionCovered(ownShip);

  const terrain = useMemo((): Terrain => {
    if (!ownShip) {
      return { status: 'noPosition' };
    }
    const { mslAltFt, trackDeg } = ownShip;
    if (!isCovered) {
      return { status: 'noRegion' };
    }
    if (mslAltFt === null) {
      return { status: 'noAltitude' };
    }
    if (trackDeg === null) {
      return { status: 'noTrack' };
    }
    const scan = scanTerrain(ownShip, trackDeg, cache.elevationsFtByNode);
    return {
      status: 'available',
      origin: ownShip,
      mslAltFt,
      trackDeg,
      ...scan,
    };
  }, [cache, isCovered, ownShip]);

  useEffect(() => {
    if (terrain.status === 'available') {
      void cache.loadNodes(
        terrain.missingNodeKeys,
        useRegionStore.getState().regions,
        clock.getMonotonicMs(),
      );
    }
  }, [cache, clock, terrain]);

  return terrain;
}
