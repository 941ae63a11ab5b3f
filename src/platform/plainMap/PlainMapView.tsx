import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { useMeasuredSize } from '../../shared/hooks/useMeasuredSize';
import { MAP_COLORS } from '../../shared/theme/mapColors';
import type { Size } from '../../shared/types';
import { unprojectOffset, type Offset } from '../../shared/utils/mercator';
import type { MapSource, MapViewport, MapViewProps } from '../map';
import { clampZoom, resolveCamera, type PaddedViewport } from '../mapCamera';
import { buildGraticuleSource } from './graticule';
import { PlainLayer } from './PlainLayer';
import { usePlainGestures, type GestureTransform } from './usePlainGestures';

interface PlainSourceProps extends Pick<MapViewProps, 'palette' | 'images'> {
  source: MapSource;
  viewport: MapViewport;
}

const PlainSource = memo(({ source, ...props }: PlainSourceProps) =>
  source.layers.map(layer => (
    <G key={layer.id}>
      {source.data.features.map((feature, index) => (
        <PlainLayer key={index} layer={layer} feature={feature} {...props} />
      ))}
    </G>
  )),
);

function computeOrigin({ padding }: PaddedViewport, size: Size): Offset {
  return {
    x: (size.width + padding.left - padding.right) / 2,
    y: (size.height + padding.top - padding.bottom) / 2,
  };
}

function applyTransform(
  viewport: PaddedViewport,
  { x, y, scale }: GestureTransform,
): PaddedViewport {
  return {
    ...viewport,
    center: unprojectOffset(viewport, { x: -x / scale, y: -y / scale }),
    zoom: clampZoom(viewport.zoom + Math.log2(scale)),
  };
}

/** The viewport of the latest camera, or of the latest gesture since. */
function useViewport(camera: MapViewProps['camera'], size: Size | null) {
  const requested = useMemo(
    () => camera && size && resolveCamera(camera, size),
    [camera, size],
  );
  const [state, setState] = useState({ requested, viewport: requested });
  if (requested !== state.requested) {
    setState({ requested, viewport: requested ?? state.viewport });
  }
  function setViewport(viewport: PaddedViewport) {
    setState(previous => ({ ...previous, viewport }));
  }
  return [state.viewport, setViewport] as const;
}

/** Draws the sources with no basemap, so it needs no token, network or stored style. */
export function PlainMapView({
  palette,
  camera,
  sources,
  images,
  isInteractive = true,
  onPress,
  onPanStart,
  onPanEnd,
}: MapViewProps) {
  const [size, onLayout] = useMeasuredSize();
  const [viewport, setViewport] = useViewport(camera, size);
  const origin = viewport && size && computeOrigin(viewport, size);
  const graticule = useMemo(
    () => viewport && buildGraticuleSource(viewport, palette),
    [viewport, palette],
  );

  const { gesture, transform } = usePlainGestures({
    isInteractive,
    onTap({ x, y }) {
      if (origin) {
        const offset = { x: x - origin.x, y: y - origin.y };
        onPress?.(unprojectOffset(viewport, offset));
      }
    },
    onStart: () => onPanStart?.(),
    onEnd(finalTransform) {
      if (viewport) {
        const moved = applyTransform(viewport, finalTransform);
        setViewport(moved);
        onPanEnd?.(moved);
      }
    },
  });

  const backgroundColor = MAP_COLORS[palette].background;
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="plain-map"
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
        onLayout={onLayout}
      >
        {origin && graticule && (
          <Svg width={size.width} height={size.height}>
            <G
              transform={`translate(${origin.x + transform.x} ${
                origin.y + transform.y
              }) scale(${transform.scale})`}
            >
              {[graticule, ...sources].map(source => (
                <PlainSource
                  key={source.id}
                  source={source}
                  viewport={viewport}
                  palette={palette}
                  images={images}
                />
              ))}
            </G>
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
