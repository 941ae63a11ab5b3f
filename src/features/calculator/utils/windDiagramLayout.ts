import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import type { WindDiagram } from './calculator';

interface Point {
  x: number;
  y: number;
}

type Vector = [tail: Point, head: Point];

/** Room for arrowheads at the edges. */
const MARGIN = 8;
/** In a flatter triangle the vectors would hide one another. */
const MIN_APEX_OFFSET = 14;
const ARROWHEAD_LENGTH = 11;
const ARROWHEAD_ANGLE = 28 * RADIANS_PER_DEGREE;

/**
 * Fits the triangle to `width` and `height` at one scale, with the course
 * pointing right. A flat triangle has its air vector moved off the course line.
 */
export function layOutWindTriangle(
  { trueAirspeedKt, groundSpeedKt, correctionDeg, headwindKt }: WindDiagram,
  width: number,
  height: number,
): Record<'air' | 'ground' | 'wind', Vector> {
  const correction = correctionDeg * RADIANS_PER_DEGREE;
  const alongKt = trueAirspeedKt * Math.cos(correction);
  const acrossKt = trueAirspeedKt * Math.sin(correction);
  const lengthKt = Math.max(alongKt, groundSpeedKt);
  const scale = Math.min(
    (width - 2 * MARGIN) / lengthKt,
    (height - 2 * MARGIN) / Math.abs(acrossKt),
  );

  const side = isApexBelow(correctionDeg) ? 1 : -1;
  const trueOffset = Math.abs(acrossKt) * scale;
  const apexOffset = side * Math.max(trueOffset, MIN_APEX_OFFSET);
  const shift = apexOffset - side * trueOffset;
  const origin = {
    x: (width - lengthKt * scale) / 2,
    y: (height - apexOffset) / 2,
  };
  const apex = { x: origin.x + alongKt * scale, y: origin.y + apexOffset };
  const end = { x: origin.x + groundSpeedKt * scale, y: origin.y };
  // A tailwind continues the air vector, and a headwind runs back to the end of the course.
  const wind: Vector =
    headwindKt < 0
      ? [apex, { x: end.x, y: end.y + shift }]
      : [{ x: apex.x, y: apex.y - shift }, end];
  return {
    air: [{ x: origin.x, y: origin.y + shift }, apex],
    ground: [origin, end],
    wind,
  };
}

/** A correction to the right is below a course that points right. Rounding residues count as none. */
export function isApexBelow(correctionDeg: number): boolean {
  return correctionDeg > 1e-6;
}

/** An SVG path of an arrow. The head shrinks with a short shaft; a zero vector has no path. */
export function buildArrowPath([tail, head]: Vector): string {
  const length = Math.hypot(head.x - tail.x, head.y - tail.y);
  if (length < 1) {
    return '';
  }
  const direction = Math.atan2(head.y - tail.y, head.x - tail.x);
  const barbLength = Math.min(ARROWHEAD_LENGTH, length);
  const [leftBarb, rightBarb] = [ARROWHEAD_ANGLE, -ARROWHEAD_ANGLE].map(
    angle => {
      const x = head.x - barbLength * Math.cos(direction + angle);
      const y = head.y - barbLength * Math.sin(direction + angle);
      return `${x} ${y}`;
    },
  );
  const tip = `${head.x} ${head.y}`;
  return `M${tail.x} ${tail.y}L${tip}M${leftBarb}L${tip}L${rightBarb}`;
}
