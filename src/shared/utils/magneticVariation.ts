import { magvar } from 'magvar';

import type { LatLon } from '../types';

/** Variation from the World Magnetic Model, east positive: magnetic = true - variation. */
export function computeVariationDeg(position: LatLon, epochMs: number): number {
  return magvar(position.lat, position.lon, 0, new Date(epochMs));
}
