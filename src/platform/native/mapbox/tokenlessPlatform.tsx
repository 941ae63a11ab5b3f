import { useEffect } from 'react';

import type { MapRenderer, MapViewProps } from '../../map';
import type { OfflineMaps } from '../../offlineMaps';
import { PlainMapView } from '../../plainMap/PlainMapView';

function TokenlessMapView(props: MapViewProps) {
  const { onMissingResourceChange } = props;
  useEffect(
    () => onMissingResourceChange?.('token'),
    [onMissingResourceChange],
  );
  return <PlainMapView {...props} />;
}

async function rejectWithoutToken(): Promise<never> {
  throw new Error('MAPBOX_ACCESS_TOKEN is not set');
}

/** Calls nothing of Mapbox, which crashes on Android when its token is blank. */
export const TOKENLESS_PLATFORM: {
  map: MapRenderer;
  offlineMaps: OfflineMaps;
} = {
  map: { MapView: TokenlessMapView, ElevationSampler: () => null },
  offlineMaps: {
    hasToken: false,
    createRegion: rejectWithoutToken,
    listRegions: rejectWithoutToken,
    removeRegion: rejectWithoutToken,
    onProgress: () => () => {},
    getElevations: async points => points.map(() => null),
  },
};
