import simplify from 'simplify-js';

import type { LatLon } from '../../../shared/types';
import type { Trail } from '../../../store/trailStore';

export const MAX_RECENT_POINT_COUNT = 60;
export const MAX_HISTORY_POINT_COUNT = 800;
/** About 5 m. */
const BASE_TOLERANCE_DEG = 0.00005;

function simplifyPath(path: LatLon[], toleranceDeg: number): LatLon[] {
  const points = path.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(points, toleranceDeg).map(({ x, y }) => ({ lat: y, lon: x }));
}

function limitHistory(history: LatLon[]): LatLon[] {
  let limited = history;
  let toleranceDeg = BASE_TOLERANCE_DEG;
  while (limited.length > MAX_HISTORY_POINT_COUNT) {
    toleranceDeg *= 2;
    limited = simplifyPath(limited, toleranceDeg);
  }
  return limited;
}

export function appendTrailPoint(
  { history, recent }: Trail,
  position: LatLon,
): Trail {
  if (recent.length < MAX_RECENT_POINT_COUNT) {
    return { history, recent: [...recent, position] };
  }
  const segment = simplifyPath([...recent, position], BASE_TOLERANCE_DEG);
  return {
    history: limitHistory([...history.slice(0, -1), ...segment]),
    recent: [position],
  };
}
