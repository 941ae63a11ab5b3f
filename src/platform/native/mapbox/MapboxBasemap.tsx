import {
  BackgroundLayer,
  HillshadeLayer,
  Images,
  MapView,
  RasterDemSource,
} from '@rnmapbox/maps';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { MAP_COLORS } from '../../../shared/theme/mapColors';
import type { MapViewProps } from '../../map';
import { buildLayerId } from './layerStyles';
import {
  STYLE_URL,
  TERRAIN_TILESET_URL,
  useIsMapboxStarted,
  type StartMapbox,
} from './mapboxSession';
import { MapboxSource } from './MapboxSource';
import {
  computeLogoLayout,
  LOGO_WIDTH,
  ORNAMENT_SIZE,
  ZERO_OFFSET,
} from './ornamentLayout';
import { useMapboxGestures } from './useMapboxGestures';

/**
 * Props that the native view loses if it gets them at its creation: on iOS the
 * style replaces the projection, Android drops the frame rate, and on both
 * `zoomEnabled` can overwrite the gesture settings.
 */
function buildDeferredProps(isInteractive: boolean) {
  return {
    projection: 'mercator',
    preferredFramesPerSecond: 30,
    gestureSettings: {
      // On Android a zoom by tapping is not reported as a gesture.
      doubleTapToZoomInEnabled: false,
      doubleTouchToZoomOutEnabled: false,
      quickZoomEnabled: isInteractive,
    },
  } as const;
}

const PaletteLayers = memo(({ palette }: Pick<MapViewProps, 'palette'>) => {
  const colors = MAP_COLORS[palette];
  const hillshadeStyle = {
    hillshadeShadowColor: colors.hillShadow,
    hillshadeHighlightColor: colors.hillHighlight,
  };
  return (
    <>
      <RasterDemSource id="terrain" url={TERRAIN_TILESET_URL}>
        <HillshadeLayer id={buildLayerId('hillshade')} style={hillshadeStyle} />
      </RasterDemSource>
      <BackgroundLayer
        id={buildLayerId('basemap-tint')}
        style={{ backgroundColor: colors.basemapTint }}
      />
    </>
  );
});

interface MapboxBasemapProps extends MapViewProps {
  startMapbox: StartMapbox;
  isStyleLoaded: boolean;
  loadHandlers: { onDidFinishLoadingStyle(): void; onMapLoadingError(): void };
  children: ReactNode;
}

export function MapboxBasemap(props: MapboxBasemapProps) {
  const { palette, images, sources, isInteractive = true } = props;
  const gestureHandlers = useMapboxGestures(props);
  const [safeArea, setSafeArea] = useState(ZERO_OFFSET);
  if (!useIsMapboxStarted(props.startMapbox)) {
    return null;
  }
  const { offset, margin } = computeLogoLayout(
    props.attributionInset ?? ZERO_OFFSET,
    safeArea,
  );
  const backgroundColor = MAP_COLORS[palette].logoDimmer;

  return (
    <SafeAreaListener
      style={StyleSheet.absoluteFill}
      onChange={({ insets }) => setSafeArea(insets)}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={STYLE_URL}
        // A SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={margin}
        attributionPosition={{ ...margin, left: margin.left + LOGO_WIDTH }}
        {...(props.isStyleLoaded && buildDeferredProps(isInteractive))}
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
        style={[styles.dimmer, offset, { backgroundColor }]}
      />
    </SafeAreaListener>
  );
}

const styles = StyleSheet.create({
  dimmer: { position: 'absolute', ...ORNAMENT_SIZE, pointerEvents: 'none' },
});
