import simplify from 'simplify-js';

import type { LatLon } from '../../../shared/types';
import { projectPositions } from './projectPositions';

export const THUMBNAIL_SIZE = 100;

/** Enough to keep the shape of each circuit in an hour of circuits. */
export const MAX_THUMBNAIL_POSITION_COUNT = 500;

const SIMPLIFY_TOLERANCE = 0.7;

function measureRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** SVG polyline points of the route, centred in a square of `THUMBNAIL_SIZE` with its proportions kept. */
export function buildRouteThumbnail(positions: LatLon[]): string {
  if (positions.length === 0) {
    return '';
  }
  const projected = projectPositions(positions);
  const xRange = measureRange(projected.map(({ x }) => x));
  const yRange = measureRange(projected.map(({ y }) => y));
  const span = Math.max(xRange.span, yRange.span);
  const scale = span > 0 ? THUMBNAIL_SIZE / span : 0;
  const scaled = projected.map(({ x, y }) => ({
    x: THUMBNAIL_SIZE / 2 + (x - xRange.center) * scale,
    y: THUMBNAIL_SIZE / 2 + (y - yRange.center) * scale,
  }));
  return simplify(scaled, SIMPLIFY_TOLERANCE)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}
