import { useMemo } from 'react';

import type { MapSource, MapViewport } from '../../../platform/map';
import { useTheme } from '../../../shared/theme/theme';
import { roundToStep } from '../../../shared/utils/math';
import { buildAirportSources, selectAirports } from '../utils/airportSources';

/** 64 dp of longitude. */
const GRID_STEP_AT_ZOOM_0_DEG = 45;

/** Looks airports up again only when the centre enters another grid cell or the whole zoom changes. */
export function useAirportSources(
  viewport: MapViewport,
  radiusDp: number,
): MapSource[] {
  const theme = useTheme();
  const zoom = Math.floor(viewport.zoom);
  const stepDeg = GRID_STEP_AT_ZOOM_0_DEG / 2 ** zoom;
  const lat = roundToStep(viewport.center.lat, stepDeg);
  const lon = roundToStep(viewport.center.lon, stepDeg);
  return useMemo(() => {
    const cell = { center: { lat, lon }, zoom, bearingDeg: 0 };
    return buildAirportSources(selectAirports(cell, radiusDp), theme);
  }, [lat, lon, zoom, radiusDp, theme]);
}
