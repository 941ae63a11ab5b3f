import { useEffect, useRef, useSyncExternalStore } from 'react';

import type { MapViewProps } from '../../../src/platform/map';
import { computeFittingViewport } from '../../../src/shared/utils/mercator';
import type { FakeOfflineMaps } from '../fakeOfflineMaps';

/** Reports what Mapbox would lack at the camera, given the fake's packs and connection. */
export function useMissingResource(
  offlineMaps: FakeOfflineMaps,
  { camera, onMissingResourceChange }: MapViewProps,
) {
  const centerRef = useRef({ lat: 0, lon: 0 });
  if (camera) {
    centerRef.current =
      'bounds' in camera
        ? computeFittingViewport(camera.bounds, { width: 1, height: 1 }).center
        : camera.center;
  }
  const missingResource = useSyncExternalStore(
    listener => offlineMaps.onAvailabilityChange(listener),
    () => offlineMaps.findMissingResource(centerRef.current),
  );
  useEffect(
    () => onMissingResourceChange?.(missingResource),
    [missingResource, onMissingResourceChange],
  );
  return missingResource;
}
