import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef } from 'react';

import type { Size } from '../../../shared/hooks/useMeasuredSize';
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
  initialCamera: MapCamera | null;
  camera: MapCamera | null;
  size: Size;
}

/** Uses commands, since a prop that repeats its values would not undo a pan. */
export function MapboxCamera({
  initialCamera,
  camera,
  size,
}: MapboxCameraProps) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [defaultSettings] = useState(() =>
    initialCamera ? buildCameraStop(initialCamera, size) : undefined,
  );
  useEffect(() => {
    if (camera) {
      cameraRef.current?.setCamera({
        ...buildCameraStop(camera, size),
        animationDuration: camera.animationMs ?? 0,
        animationMode: camera.animationMs ? 'linearTo' : 'none',
      });
    }
  }, [camera, size]);
  return (
    <Camera
      ref={cameraRef}
      defaultSettings={defaultSettings}
      minZoomLevel={ZOOM_LIMITS.min}
      maxZoomLevel={ZOOM_LIMITS.max}
    />
  );
}
