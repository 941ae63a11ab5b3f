import {
  BackgroundLayer,
  HillshadeLayer,
  Images,
  MapView,
  RasterDemSource,
} from '@rnmapbox/maps';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '../../../shared/theme/mapColors';
import { SPACING } from '../../../shared/theme/metrics';
import type { MapViewProps } from '../../map';
import {
  STYLE_URL,
  TERRAIN_TILESET_URL,
  useIsMapboxStarted,
  type StartMapbox,
} from './mapboxSession';
import { MapboxSource } from './MapboxSource';
import { useMapboxGestures } from './useMapboxGestures';

const LOGO_WIDTH = 92;
/** The logo and the attribution button beside it. */
const ORNAMENT_SIZE = { width: LOGO_WIDTH + 48, height: 48 };

/** On Android a zoom by tapping is not reported as a gesture. */
const GESTURE_SETTINGS = {
  doubleTapToZoomInEnabled: false,
  doubleTouchToZoomOutEnabled: false,
};

const PaletteLayers = memo(({ palette }: Pick<MapViewProps, 'palette'>) => {
  const colors = MAP_COLORS[palette];
  const hillshadeStyle = {
    hillshadeShadowColor: colors.hillShadow,
    hillshadeHighlightColor: colors.hillHighlight,
  };
  return (
    <>
      <RasterDemSource id="terrain" url={TERRAIN_TILESET_URL}>
        <HillshadeLayer id="hillshade" style={hillshadeStyle} />
      </RasterDemSource>
      <BackgroundLayer
        id="basemap-tint"
        style={{ backgroundColor: colors.basemapTint }}
      />
    </>
  );
});

interface MapboxBasemapProps extends MapViewProps {
  startMapbox: StartMapbox;
  loadHandlers: { onDidFinishLoadingStyle(): void; onMapLoadingError(): void };
  children: ReactNode;
}

export function MapboxBasemap(props: MapboxBasemapProps) {
  const { palette, images, sources, isInteractive = true } = props;
  const gestureHandlers = useMapboxGestures(props);
  if (!useIsMapboxStarted(props.startMapbox)) {
    return null;
  }
  const inset = props.attributionInset ?? { left: 0, bottom: 0 };
  const left = inset.left + SPACING.sm;
  const bottom = inset.bottom + SPACING.sm;
  const backgroundColor = MAP_COLORS[palette].logoDimmer;

  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={STYLE_URL}
        projection="mercator"
        // A SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        preferredFramesPerSecond={30}
        requestDisallowInterceptTouchEvent={isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        gestureSettings={GESTURE_SETTINGS}
        scaleBarEnabled={false}
        logoPosition={{ left, bottom }}
        attributionPosition={{ left: left + LOGO_WIDTH, bottom }}
        {...props.loadHandlers}
        {...gestureHandlers}
      >
        {props.children}
        <PaletteLayers palette={palette} />
        <Images images={images} />
        {sources.map(source => (
          <MapboxSource key={source.id} source={source} palette={palette} />
        ))}
      </MapView>
      <View
        testID="logo-dimmer"
        style={[styles.dimmer, { left, bottom, backgroundColor }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dimmer: { position: 'absolute', ...ORNAMENT_SIZE, pointerEvents: 'none' },
});
