import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { MapRenderer, MapViewProps } from '../../../src/platform/map';
import type { FakeOfflineMaps } from '../fakeOfflineMaps';
import { useMissingResource } from './useMissingResource';

export interface MapRecord extends MapViewProps {
  hasBasemap: boolean;
}

/** Draws nothing, and keeps the props of every commit of a map. */
export function createRecordingMapRenderer(offlineMaps: FakeOfflineMaps) {
  const records: MapRecord[] = [];

  function MapView(props: MapViewProps) {
    const hasBasemap = useMissingResource(offlineMaps, props) === null;
    useLayoutEffect(() => {
      records.push({ ...props, hasBasemap });
    });
    return <View testID="map" />;
  }

  const renderer: MapRenderer = {
    MapView,
    ElevationSampler: () => <View testID="elevation-sampler" />,
  };

  function getLastRecord(): MapRecord {
    return records[records.length - 1];
  }

  return {
    ...renderer,
    records,
    getLastRecord,
    listFeatures: (sourceId: string) =>
      getLastRecord().sources.find(({ id }) => id === sourceId)?.data.features,
    /** How often a renderer would have received the source. */
    countSourceUpdates: (sourceId: string) =>
      new Set(
        records.flatMap(({ sources }) =>
          sources.filter(({ id }) => id === sourceId),
        ),
      ).size,
  };
}
