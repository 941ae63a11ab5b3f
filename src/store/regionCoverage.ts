import type { BoundingBox, LatLon } from '../shared/types';
import type { OfflineRegion } from './regionStore';

export function containsPosition(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: LatLon,
): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Whether a ready region holds the map and terrain at `position`. */
export function isPositionCovered(
  regions: OfflineRegion[],
  position: LatLon,
): boolean {
  return regions.some(
    ({ status, bbox }) =>
      status === 'ready' && containsPosition(bbox, position),
  );
}
