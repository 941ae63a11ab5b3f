import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import type { MapViewport, MapViewProps } from '../../map';
import { PlainMapView } from '../../plainMap/PlainMapView';
import { MapboxBasemap } from './MapboxBasemap';
import { MapboxCamera } from './MapboxCamera';
import type { StartMapbox } from './mapboxSession';
import { useBasemapStatus } from './useBasemapStatus';

/**
 * Mapbox draws no source until its style has loaded, so the plain map covers
 * it until then. An inline style would not do: it has no glyphs for labels.
 */
export function MapboxMapView(
  props: MapViewProps & { startMapbox: StartMapbox },
) {
  const { camera, isPaused = false, onPanEnd, onMissingResourceChange } = props;
  const [size, onLayout] = useMeasuredSize();
  const { phase, missingResource, loadHandlers } = useBasemapStatus(isPaused);
  const isStyleLoaded = phase === 'loaded';
  useEffect(
    () => onMissingResourceChange?.(missingResource),
    [missingResource, onMissingResourceChange],
  );

  // What the plain map shows, for Mapbox to start from.
  const plainCameraRef = useRef(camera);
  useEffect(() => {
    plainCameraRef.current = camera ?? plainCameraRef.current;
  }, [camera]);

  function handlePlainPanEnd(viewport: MapViewport) {
    plainCameraRef.current = viewport;
    onPanEnd?.(viewport);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {phase !== 'failed' && (
        <MapboxBasemap
          {...props}
          isStyleLoaded={isStyleLoaded}
          loadHandlers={loadHandlers}
        >
          <MapboxCamera
            camera={camera}
            initialCameraRef={plainCameraRef}
            isStyleLoaded={isStyleLoaded}
            size={size}
          />
        </MapboxBasemap>
      )}
      {!isStyleLoaded && (
        <PlainMapView {...props} onPanEnd={handlePlainPanEnd} />
      )}
    </View>
  );
}
