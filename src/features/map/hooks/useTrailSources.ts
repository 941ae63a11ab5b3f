import { useMemo } from 'react';

import type { MapSource } from '../../../platform/map';
import { useTheme } from '../../../shared/theme/theme';
import type { LatLon } from '../../../shared/types';
import {
  buildFeatureCollection,
  buildLineFeature,
} from '../../../shared/utils/geoJson';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useTrailStore } from '../../../store/trailStore';
import { buildPathLayers } from '../utils/pathLayers';

function usePathSource(id: string, path: LatLon[]): MapSource {
  const { palette } = useTheme();
  const layers = useMemo(() => buildPathLayers(id, palette), [id, palette]);
  return useMemo(() => {
    const features = path.length > 1 ? [buildLineFeature(path)] : [];
    return { id, data: buildFeatureCollection(features), layers };
  }, [id, path, layers]);
}

/** Two sources, so that each tick sends only the short part that ends at own-ship. */
export function useTrailSources(ownShip: LatLon | null): MapSource[] {
  const { history, recent } = useFocusedStore(useTrailStore, trail => trail);
  const tail = useMemo(
    () => (ownShip && recent.length > 0 ? [...recent, ownShip] : recent),
    [ownShip, recent],
  );
  return [
    usePathSource('trail-history', history),
    usePathSource('trail-recent', tail),
  ];
}
