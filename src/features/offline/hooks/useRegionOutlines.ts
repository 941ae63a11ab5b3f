import { useMemo } from 'react';

import type { MapSource } from '../../../platform/map';
import { useTheme } from '../../../shared/theme/theme';
import {
  buildFeatureCollection,
  buildLineFeature,
} from '../../../shared/utils/geoJson';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useRegionStore } from '../../../store/regionStore';

/** A dashed outline around each ready region. */
export function useRegionOutlines(): MapSource[] {
  const lineColor = useTheme().colors.success;
  const regions = useFocusedStore(useRegionStore, state => state.regions);
  return useMemo(() => {
    const features = regions
      .filter(({ status }) => status === 'ready')
      .map(({ bbox: [west, south, east, north] }) =>
        buildLineFeature([
          { lat: south, lon: west },
          { lat: north, lon: west },
          { lat: north, lon: east },
          { lat: south, lon: east },
          { lat: south, lon: west },
        ]),
      );
    return [
      {
        id: 'regions',
        data: buildFeatureCollection(features),
        layers: [
          {
            id: 'region-outline',
            type: 'line',
            style: { lineColor, lineWidth: 1.5, lineDasharray: [4, 3] },
          },
        ],
      },
    ];
  }, [regions, lineColor]);
}
