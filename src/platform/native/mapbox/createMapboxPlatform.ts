import { createElement } from 'react';
import { Config } from 'react-native-config';

import type { Platform } from '../../platform';
import {
  MapboxElevationSampler,
  type TerrainMapRef,
} from './MapboxElevationSampler';
import { MapboxMapView } from './MapboxMapView';
import { createMapboxOfflineMaps } from './mapboxOfflineMaps';
import { createMapboxStarter } from './mapboxSession';
import { TOKENLESS_PLATFORM } from './tokenlessPlatform';

/**
 * Uses no export of the Mapbox package, so with Metro's inline requires the
 * package is first evaluated when a map mounts or a download starts.
 */
export function createMapboxPlatform(): Pick<Platform, 'map' | 'offlineMaps'> {
  const accessToken = Config.MAPBOX_ACCESS_TOKEN?.trim();
  if (!accessToken) {
    return TOKENLESS_PLATFORM;
  }
  const startMapbox = createMapboxStarter(accessToken);
  const mapRef: TerrainMapRef = { current: null };
  return {
    map: {
      MapView: props => createElement(MapboxMapView, { ...props, startMapbox }),
      ElevationSampler: ({ center }) =>
        createElement(MapboxElevationSampler, { center, startMapbox, mapRef }),
    },
    offlineMaps: createMapboxOfflineMaps(startMapbox, mapRef),
  };
}
