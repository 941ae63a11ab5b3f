import type { MapRenderer, MapViewProps } from '../../../src/platform/map';
import { PlainMapView } from '../../../src/platform/plainMap/PlainMapView';
import type { FakeOfflineMaps } from '../fakeOfflineMaps';
import { MapLibreView } from './MapLibreView';
import { useMissingResource } from './useMissingResource';

export function createMapLibreRenderer(
  offlineMaps: FakeOfflineMaps,
): MapRenderer {
  function MapView(props: MapViewProps) {
    const missingResource = useMissingResource(offlineMaps, props);
    if (missingResource === 'token' || missingResource === 'style') {
      return <PlainMapView {...props} />;
    }
    const layers = props.sources.map(source => source.layers);
    return (
      <MapLibreView key={JSON.stringify([props.palette, layers])} {...props} />
    );
  }

  return { MapView, ElevationSampler: () => null };
}
