import type { LatLon } from '../shared/types';

export interface OfflineMaps {
  /** Ground elevation in feet above sea level for each point, or null where unknown. */
  getElevations(points: LatLon[]): Promise<(number | null)[]>;
}
