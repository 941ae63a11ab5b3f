import type { LatLon } from '../../../shared/types';
import { computeTurnDeg } from '../../../shared/utils/angles';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';

/**
 * Plane coordinates in degrees of latitude, with x eastward and y southward.
 * x is an offset from the first position, so it is continuous across the antimeridian.
 */
export function projectPositions(positions: LatLon[]) {
  const [origin] = positions;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return positions.map(position => ({
    x: computeTurnDeg(origin.lon, position.lon) * lonScale,
    y: -position.lat,
    position,
  }));
}
