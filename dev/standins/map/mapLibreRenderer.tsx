import type { MapRenderer, MapViewProps } from '../../../src/platform/map';
import type { FakeOfflineMaps } from '../fakeOfflineMaps';
import { MapLibreView } from './MapLibreView';
import { useMissingResource } from './useMissingResource';

export function createMapLibreRenderer(
  offlineMaps: FakeOfflineMaps,
): MapRenderer {
  function MapView(props: MapViewProps) {
    useMissingResource(offlineMaps, props);
    const layers = props.sources.map(source => source.layers);
    return (
      <MapLibreView key={JSON.stringify([props.palette, layers])} {...props} />
    );
  }

  return { MapView, ElevationSampler: () => null };
}
