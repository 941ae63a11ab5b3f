import { separationsFt, stepDeg } from '../data/geoid.generated.json';
import type { LatLon } from '../types';
import { clampNumber, interpolateLinear } from './math';

/** Splits an offset from the grid's origin into the index of its cell and the fraction across that cell. */
function locateCell(offsetDeg: number, spanDeg: number) {
  const coordinate = offsetDeg / stepDeg;
  const index = clampNumber(Math.floor(coordinate), 0, spanDeg / stepDeg - 1);
  return { index, fraction: coordinate - index };
}

/**
 * Converts a WGS-84 ellipsoid height to altitude above sea level. The grid holds
 * the EGM96 geoid in rows of latitude, from 90 S and 180 W.
 */
export function convertEllipsoidToMslFt(
  position: LatLon,
  ellipsoidHeightFt: number,
): number {
  const row = locateCell(position.lat + 90, 180);
  const column = locateCell(position.lon + 180, 360);
  const [southFt, northFt] = [row.index, row.index + 1].map(rowIndex =>
    interpolateLinear(
      separationsFt[rowIndex][column.index],
      separationsFt[rowIndex][column.index + 1],
      column.fraction,
    ),
  );
  return ellipsoidHeightFt - interpolateLinear(southFt, northFt, row.fraction);
}
