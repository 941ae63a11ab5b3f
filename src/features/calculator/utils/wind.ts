import { normalizeDegrees } from '../../../shared/utils/angles';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';

export interface Wind {
  windFromDeg: number;
  windSpeedKt: number;
}

export interface WindComponents {
  /** Negative for a tailwind. */
  headwindKt: number;
  /** Positive from the right. */
  crosswindKt: number;
}

export interface WindTriangle extends WindComponents {
  /** Positive to the right of the course. */
  correctionDeg: number;
  headingDeg: number;
  groundSpeedKt: number;
}

/** A ground speed below this is a rounding residue of zero. */
const MIN_GROUND_SPEED_KT = 1e-6;

export function computeWindComponents(
  courseDeg: number,
  { windFromDeg, windSpeedKt }: Wind,
): WindComponents {
  const angle = (windFromDeg - courseDeg) * RADIANS_PER_DEGREE;
  return {
    headwindKt: windSpeedKt * Math.cos(angle),
    crosswindKt: windSpeedKt * Math.sin(angle),
  };
}

/** Returns null if no heading makes progress along `courseDeg`. */
export function solveWindTriangle(
  courseDeg: number,
  trueAirspeedKt: number,
  wind: Wind,
): WindTriangle | null {
  const components = computeWindComponents(courseDeg, wind);
  if (Math.abs(components.crosswindKt) > trueAirspeedKt) {
    return null;
  }
  const correction = Math.asin(components.crosswindKt / trueAirspeedKt);
  const groundSpeedKt =
    trueAirspeedKt * Math.cos(correction) - components.headwindKt;
  if (groundSpeedKt < MIN_GROUND_SPEED_KT) {
    return null;
  }
  const correctionDeg = correction / RADIANS_PER_DEGREE;
  const headingDeg = normalizeDegrees(courseDeg + correctionDeg);
  return { ...components, correctionDeg, headingDeg, groundSpeedKt };
}
