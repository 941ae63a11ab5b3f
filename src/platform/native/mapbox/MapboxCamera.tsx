import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';

import type { Size } from '../../../shared/types';
import { ZOOM_LIMITS, type MapCamera } from '../../map';
import { resolveCamera } from '../../mapCamera';

function buildCameraStop(camera: MapCamera, size: Size): CameraStop {
  const { center, zoom, bearingDeg, padding } = resolveCamera(camera, size);
  return {
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom,
    heading: bearingDeg,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
}

interface MapboxCameraProps {
  camera: MapCamera | null;
  /** Where to start if `camera` is null when the style has loaded. */
  initialCameraRef: RefObject<MapCamera | null>;
  isStyleLoaded: boolean;
  size: Size | null;
}

/**
 * Uses commands, since a prop that repeats its values would not undo a pan.
 * Mount it together with the map: iOS applies a camera's last command again at
 * the first layout after the camera mounts, which would also undo a pan.
 */
export function MapboxCamera({
  camera,
  initialCameraRef,
  isStyleLoaded,
  size,
}: MapboxCameraProps) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const hasPositionRef = useRef(false);
  useEffect(() => {
    const isInitial = !hasPositionRef.current;
    const target = camera ?? (isInitial ? initialCameraRef.current : null);
    if (!isStyleLoaded || !size || !target) {
      return;
    }
    hasPositionRef.current = true;
    const animationMs = isInitial ? 0 : target.animationMs ?? 0;
    cameraRef.current?.setCamera({
      ...buildCameraStop(target, size),
      animationDuration: animationMs,
      animationMode: animationMs > 0 ? 'linearTo' : 'none',
    });
  }, [camera, initialCameraRef, isStyleLoaded, size]);
  return (
    <Camera
      ref={cameraRef}
      minZoomLevel={ZOOM_LIMITS.min}
      maxZoomLevel={ZOOM_LIMITS.max}
    />
  );
}
