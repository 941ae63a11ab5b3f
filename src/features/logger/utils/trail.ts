import simplify from 'simplify-js';

import type { LatLon } from '../../../shared/types';
import type { Trail } from '../../../store/trailStore';

export const MAX_RECENT_POINT_COUNT = 60;
export const MAX_HISTORY_POINT_COUNT = 800;
/** About 5 m. */
const TOLERANCE_DEG = 0.00005;

function simplifyPath(path: LatLon[]): LatLon[] {
  const points = path.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(points, TOLERANCE_DEG).map(({ x, y }) => ({
    lat: y,
    lon: x,
  }));
}

/** Twice the area of the triangle that `index` forms with its neighbours. */
function computeTriangleArea(path: LatLon[], index: number): number {
  const { lat, lon } = path[index];
  const before = path[index - 1];
  const after = path[index + 1];
  return Math.abs(
    (before.lon - lon) * (after.lat - lat) -
      (after.lon - lon) * (before.lat - lat),
  );
}

/**
 * Drops the points that change the shape least, in one pass, so the cost does
 * not depend on the length of the flight. Only every second point is a
 * candidate: two close points of one corner each seem dispensable.
 */
function limitHistory(history: LatLon[]): LatLon[] {
  const excessCount = history.length - MAX_HISTORY_POINT_COUNT;
  if (excessCount <= 0) {
    return history;
  }
  const candidates = [];
  for (let index = 1; index < history.length - 1; index += 2) {
    candidates.push({ index, area: computeTriangleArea(history, index) });
  }
  const droppedIndices = new Set(
    candidates
      .sort((first, second) => first.area - second.area)
      .slice(0, excessCount)
      .map(({ index }) => index),
  );
  return history.filter((_, index) => !droppedIndices.has(index));
}

export function appendTrailPoint(
  { history, recent }: Trail,
  position: LatLon,
): Trail {
  if (recent.length < MAX_RECENT_POINT_COUNT) {
    return { history, recent: [...recent, position] };
  }
  const segment = simplifyPath([...recent, position]);
  return {
    history: limitHistory([...history.slice(0, -1), ...segment]),
    recent: [position],
  };
}
