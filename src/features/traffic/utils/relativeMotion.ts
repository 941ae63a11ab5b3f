import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import type { ClosestApproach } from '../../../store/trafficStore';

const MINUTES_PER_HOUR = 60;
const SECONDS_PER_HOUR = 3600;

interface Velocity {
  gsKt: number | null;
  trackDeg: number | null;
  vsFpm: number | null;
}

/** The velocity of a target as seen from own-ship, along and across the line of sight. */
export interface RelativeMotion {
  /** Positive while the distance grows. */
  rangeRateKt: number;
  crossRateKt: number;
  verticalRateFpm: number;
}

/** A stationary aircraft needs no track. */
function hasVelocity(
  velocity: Velocity,
): velocity is Velocity & { gsKt: number } {
  return (
    velocity.gsKt === 0 ||
    (velocity.gsKt !== null && velocity.trackDeg !== null)
  );
}

/** Null unless both horizontal velocities are known. An unknown vertical speed counts as level flight. */
export function computeRelativeMotion(
  ownShip: Velocity,
  target: Velocity,
  bearingDeg: number,
): RelativeMotion | null {
  if (!hasVelocity(ownShip) || !hasVelocity(target)) {
    return null;
  }
  const ownAngle = ((ownShip.trackDeg ?? 0) - bearingDeg) * RADIANS_PER_DEGREE;
  const angle = ((target.trackDeg ?? 0) - bearingDeg) * RADIANS_PER_DEGREE;
  return {
    rangeRateKt:
      target.gsKt * Math.cos(angle) - ownShip.gsKt * Math.cos(ownAngle),
    crossRateKt:
      target.gsKt * Math.sin(angle) - ownShip.gsKt * Math.sin(ownAngle),
    verticalRateFpm: (target.vsFpm ?? 0) - (ownShip.vsFpm ?? 0),
  };
}

/** The point of least horizontal distance if both aircraft hold their velocities; null unless closing. */
export function computeClosestApproach(
  { rangeRateKt, crossRateKt, verticalRateFpm }: RelativeMotion,
  distanceNm: number,
  relAltFt: number | null,
): ClosestApproach | null {
  if (rangeRateKt >= 0) {
    return null;
  }
  const speedSquared = rangeRateKt * rangeRateKt + crossRateKt * crossRateKt;
  const timeHours = (-distanceNm * rangeRateKt) / speedSquared;
  return {
    timeSec: timeHours * SECONDS_PER_HOUR,
    distanceNm: (distanceNm * Math.abs(crossRateKt)) / Math.sqrt(speedSquared),
    relAltFt:
      relAltFt === null
        ? null
        : relAltFt + verticalRateFpm * timeHours * MINUTES_PER_HOUR,
  };
}
