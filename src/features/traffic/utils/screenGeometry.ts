import { clampNumber } from '../../../shared/utils/math';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';

/** In dp from the centre of a traffic display; x is to the right and y is down. */
export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the centre. */
export interface Box extends Point {
  width: number;
  height: number;
}

/** The point at `length` from the centre, `angleDeg` clockwise from up. */
export function convertPolarToPoint(angleDeg: number, length: number): Point {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return { x: length * Math.sin(angle), y: -length * Math.cos(angle) };
}

export function buildSquare({ x, y }: Point, size: number): Box {
  return { x, y, width: size, height: size };
}

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

export function isOverlappingAny(box: Box, others: Box[]): boolean {
  return others.some(other => areOverlapping(box, other));
}

export function computeOverlapArea(first: Box, second: Box): number {
  const computeOverlap = (axis: 'x' | 'y', extent: 'width' | 'height') =>
    clampNumber(
      (first[extent] + second[extent]) / 2 -
        Math.abs(first[axis] - second[axis]),
      0,
      Math.min(first[extent], second[extent]),
    );
  return computeOverlap('x', 'width') * computeOverlap('y', 'height');
}

export function isInside(inner: Box, outer: Box): boolean {
  return (
    2 * Math.abs(inner.x - outer.x) + inner.width <= outer.width &&
    2 * Math.abs(inner.y - outer.y) + inner.height <= outer.height
  );
}

/** Whether the line from `start` to `start + extent` crosses `box`, by the separating axis test. */
export function isCrossedByLine(
  box: Box,
  start: Point,
  extent: Point,
): boolean {
  const width = Math.abs(extent.x);
  const height = Math.abs(extent.y);
  const lineBounds = {
    x: start.x + extent.x / 2,
    y: start.y + extent.y / 2,
    width,
    height,
  };
  const offsetAcrossLine = Math.abs(
    (box.x - start.x) * extent.y - (box.y - start.y) * extent.x,
  );
  return (
    areOverlapping(box, lineBounds) &&
    2 * offsetAcrossLine < box.width * height + box.height * width
  );
}
