import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import type { GeoJSONSource } from 'maplibre-gl';
import workerText from 'maplibre-gl/dist/maplibre-gl-worker.mjs?raw';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ZOOM_LIMITS,
  type MapSource,
  type MapViewProps,
} from '../../../src/platform/map';
import { resolveCamera } from '../../../src/platform/mapCamera';
import { useMeasuredSize } from '../../../src/shared/hooks/useMeasuredSize';
import type { Palette } from '../../../src/shared/theme/colors';
import { buildBasemapStyle } from './basemap';
import { convertLayer } from './mapLibreLayers';

setWorkerUrl(
  URL.createObjectURL(new Blob([workerText], { type: 'text/javascript' })),
);

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

interface SourceProps {
  map: MapLibreMap;
  source: MapSource;
  palette: Palette;
}

function MapLibreSource({ map, source, palette }: SourceProps) {
  useEffect(() => {
    const existing = map.getSource<GeoJSONSource>(source.id);
    if (existing) {
      void existing.setData(source.data);
    } else {
      map.addSource(source.id, { type: 'geojson', data: source.data });
      for (const layer of source.layers) {
        map.addLayer(convertLayer(layer, source.id, palette));
      }
    }
  }, [map, source, palette]);
  return null;
}

/** Layers and images are added once: remount it when they change. */
export function MapLibreView(props: MapViewProps) {
  const { palette, camera, sources } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [size, onLayout] = useMeasuredSize();
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { images = {}, isInteractive = true } = getProps();
    const created = new MapLibreMap({
      container: containerRef.current as HTMLElement,
      style: buildBasemapStyle(palette),
      attributionControl: false,
      interactive: isInteractive,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      minZoom: ZOOM_LIMITS.min,
      maxZoom: ZOOM_LIMITS.max,
    });
    created.touchZoomRotate.disableRotation();
    created.once('style.load', async () => {
      await Promise.all(
        Object.entries(images).map(async ([name, url]) =>
          created.addImage(name, (await created.loadImage(String(url))).data),
        ),
      );
      setMap(created);
    });
    created.on('click', ({ lngLat: { lat, lng } }) =>
      getProps().onPress?.({ lat, lon: lng }),
    );
    let isPanning = false;
    created.on('movestart', ({ originalEvent }) => {
      if (originalEvent) {
        isPanning = true;
        getProps().onPanStart?.();
      }
    });
    created.on('moveend', () => {
      if (isPanning) {
        isPanning = false;
        const { lat, lng } = created.getCenter();
        getProps().onPanEnd?.({
          center: { lat, lon: lng },
          zoom: created.getZoom(),
          bearingDeg: created.getBearing(),
        });
      }
    });
    return () => created.remove();
  }, [palette]);

  // Marks the map as unfinished for a screenshot.
  const [isLoading, setIsLoading] = useState(true);
  useEffect(() => {
    void map?.once('idle', () => setIsLoading(false));
  }, [map]);

  const hasCameraRef = useRef(false);
  useEffect(() => {
    if (map && camera && size) {
      const { center, zoom, bearingDeg, padding } = resolveCamera(camera, size);
      map.easeTo({
        center,
        zoom,
        bearing: bearingDeg,
        padding,
        duration: hasCameraRef.current ? camera.animationMs ?? 0 : 0,
        easing: fraction => fraction,
      });
      hasCameraRef.current = true;
    }
  }, [map, camera, size]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <div
        ref={containerRef}
        style={CONTAINER_STYLE}
        data-map-loading={isLoading || undefined}
      />
      {map &&
        sources.map(source => (
          <MapLibreSource
            key={source.id}
            map={map}
            source={source}
            palette={palette}
          />
        ))}
    </View>
  );
}
