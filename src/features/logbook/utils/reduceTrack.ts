import simplify from 'simplify-js';

import type { LatLon } from '../../../shared/types';
import type { TrackSample } from './flight';
import { projectPositions } from './projectPositions';

const MAX_LINE_POINT_COUNT = 1000;

/** Each bucket keeps up to three points, and the line's two ends are added. */
const BUCKET_COUNT = Math.floor((MAX_LINE_POINT_COUNT - 2) / 3);
/** A longer path is thinned evenly first, since simplification blocks the thread that raises alerts. */
const MAX_SIMPLIFIED_POINT_COUNT = 4000;
/** About 5 m, the noise of a GPS position. */
const INITIAL_TOLERANCE_DEG = 0.00005;

export type ProfileField = 'altFt' | 'gsKt';

/** The indexes of the minimum, the maximum and one unknown value in [start, end). */
function selectBucketIndexes(
  points: TrackSample[],
  field: ProfileField,
  start: number,
  end: number,
): number[] {
  let min = Infinity;
  let max = -Infinity;
  let minIndex = start;
  let maxIndex = start;
  let unknownIndex: number | undefined;
  for (let index = start; index < end; index++) {
    const value = points[index][field];
    if (value === null) {
      unknownIndex ??= index;
      continue;
    }
    if (value < min) {
      min = value;
      minIndex = index;
    }
    if (value > max) {
      max = value;
      maxIndex = index;
    }
  }
  return [minIndex, maxIndex, unknownIndex ?? minIndex].sort(
    (left, right) => left - right,
  );
}

/** At most `MAX_LINE_POINT_COUNT` points, with the peaks, troughs and gaps of `field`. */
export function reduceProfile(
  points: TrackSample[],
  field: ProfileField,
): TrackSample[] {
  if (points.length <= MAX_LINE_POINT_COUNT) {
    return points;
  }
  const bucketSize = Math.ceil(points.length / BUCKET_COUNT);
  const indexes = [0];
  for (let start = 0; start < points.length; start += bucketSize) {
    const end = Math.min(points.length, start + bucketSize);
    indexes.push(...selectBucketIndexes(points, field, start, end));
  }
  indexes.push(points.length - 1);
  return [...new Set(indexes)].map(index => points[index]);
}

/** At most `MAX_LINE_POINT_COUNT` positions. Straight legs lose theirs first, so turns keep their shape. */
export function reducePath(positions: LatLon[]): LatLon[] {
  if (positions.length <= MAX_LINE_POINT_COUNT) {
    return positions;
  }
  const stride = Math.ceil(positions.length / MAX_SIMPLIFIED_POINT_COUNT);
  const lastIndex = positions.length - 1;
  let vertices = projectPositions(
    positions.filter((_, index) => index % stride === 0 || index === lastIndex),
  );
  for (
    let toleranceDeg = INITIAL_TOLERANCE_DEG;
    vertices.length > MAX_LINE_POINT_COUNT;
    toleranceDeg *= 2
  ) {
    // simplify-js returns the objects that it was given.
    vertices = simplify(vertices, toleranceDeg) as typeof vertices;
  }
  return vertices.map(({ position }) => position);
}
