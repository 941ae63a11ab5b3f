import { Camera, MapView, RasterDemSource, Terrain } from '@rnmapbox/maps';
import { memo, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../shared/types';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import { computeNmPerDp } from '../../../shared/utils/mercator';
import { ELEVATION_RADIUS_NM, type ElevationSamplerProps } from '../../map';
import {
  STYLE_URL,
  TERRAIN_TILESET_URL,
  useIsMapboxStarted,
  type StartMapbox,
} from './mapboxSession';

const SAMPLING_ZOOM = 9;
const RECENTER_DISTANCE_NM = 2;
/** High ground is nearer to the camera, which narrows the area in view. */
const PERSPECTIVE_MARGIN = 1.15;
/** Queries return the exaggerated height. */
const TERRAIN_STYLE = { exaggeration: 1 };

export type TerrainMapRef = RefObject<MapView | null>;

/**
 * Mapbox answers only for points inside the view, so the view is as large as
 * the area. While tiles load it may answer from coarser ones, which flatten
 * peaks, so `mapRef` is set only once the view at `center` has loaded.
 */
const TerrainMap = memo(
  ({ center, mapRef }: { center: LatLon; mapRef: TerrainMapRef }) => {
    const [loadedCenter, setLoadedCenter] = useState<LatLon | null>(null);
    const markLoaded = () => setLoadedCenter(center);
    const side = Math.ceil(
      (2 * PERSPECTIVE_MARGIN * (ELEVATION_RADIUS_NM + RECENTER_DISTANCE_NM)) /
        computeNmPerDp(center.lat, SAMPLING_ZOOM),
    );
    const stop = {
      centerCoordinate: [center.lon, center.lat],
      zoomLevel: SAMPLING_ZOOM,
    };
    return (
      <MapView
        ref={loadedCenter === center ? mapRef : null}
        style={{ width: side, height: side }}
        styleURL={STYLE_URL}
        projection="mercator"
        surfaceView={false}
        preferredFramesPerSecond={5}
        scaleBarEnabled={false}
        // iOS sends idle events only after an asynchronous subscription, and so can miss the first.
        onDidFinishLoadingMap={markLoaded}
        onMapIdle={markLoaded}
      >
        <Camera
          defaultSettings={stop}
          {...stop}
          animationMode="none"
          animationDuration={0}
        />
        <RasterDemSource id="terrain" url={TERRAIN_TILESET_URL}>
          <Terrain style={TERRAIN_STYLE} />
        </RasterDemSource>
      </MapView>
    );
  },
);

interface MapboxElevationSamplerProps extends ElevationSamplerProps {
  startMapbox: StartMapbox;
  mapRef: TerrainMapRef;
}

export function MapboxElevationSampler({
  center,
  startMapbox,
  mapRef,
}: MapboxElevationSamplerProps) {
  const isStarted = useIsMapboxStarted(startMapbox);
  const [mapCenter, setMapCenter] = useState(center);
  if (computeDistanceNm(mapCenter, center) > RECENTER_DISTANCE_NM) {
    setMapCenter(center);
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {isStarted && <TerrainMap center={mapCenter} mapRef={mapRef} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
