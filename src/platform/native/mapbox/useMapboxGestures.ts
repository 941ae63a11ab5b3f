import type { MapState } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useEffect, useMemo, useRef } from 'react';

import { convertToLatLon } from '../../../shared/utils/geoJson';
import type { MapViewProps } from '../../map';

/** Mapbox's idle event may never come while traffic keeps changing, so a timer ends a pan. */
export const PAN_END_DELAY_MS = 400;

/** The handlers keep their identity: each new one costs a native call. */
export function useMapboxGestures(props: MapViewProps) {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const timerRef = useRef<ReturnType<typeof setTimeout> | null>(null);
  useEffect(() => () => clearTimeout(timerRef.current ?? undefined), []);

  return useMemo(() => {
    function onCameraChanged({ properties, gestures }: MapState) {
      if (timerRef.current !== null) {
        clearTimeout(timerRef.current);
      } else if (gestures.isGestureActive) {
        propsRef.current.onPanStart?.();
      } else {
        return;
      }
      timerRef.current = setTimeout(() => {
        timerRef.current = null;
        propsRef.current.onPanEnd?.({
          center: convertToLatLon(properties.center),
          zoom: properties.zoom,
          bearingDeg: properties.heading,
        });
      }, PAN_END_DELAY_MS);
    }

    function onPress({ geometry }: Feature<Point>) {
      propsRef.current.onPress?.(convertToLatLon(geometry.coordinates));
    }

    return { onCameraChanged, onPress };
  }, []);
}
