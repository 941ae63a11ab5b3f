import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import type { ClosestApproach } from '../../../store/trafficStore';

const MINUTES_PER_HOUR = 60;
const SECONDS_PER_HOUR = 3600;
const MAX_STATIONARY_SPEED_KT = 5;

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

/** Null if the velocity is unknown. A parked aircraft has a few knots of GPS noise and no track. */
function getSpeedKt({ gsKt, trackDeg }: Velocity): number | null {
  if (gsKt === null || trackDeg !== null) {
    return gsKt;
  }
  return gsKt < MAX_STATIONARY_SPEED_KT ? 0 : null;
}

/** Null unless both horizontal velocities are known. An unknown vertical speed counts as level flight. */
export function computeRelativeMotion(
  ownShip: Velocity,
  target: Velocity,
  bearingDeg: number,
): RelativeMotion | null {
  const ownSpeedKt = getSpeedKt(ownShip);
  const speedKt = getSpeedKt(target);
  if (ownSpeedKt === null || speedKt === null) {
    return null;
  }
  const ownAngle = ((ownShip.trackDeg ?? 0) - bearingDeg) * RADIANS_PER_DEGREE;
  const angle = ((target.trackDeg ?? 0) - bearingDeg) * RADIANS_PER_DEGREE;
  return {
    rangeRateKt: speedKt * Math.cos(angle) - ownSpeedKt * Math.cos(ownAngle),
    crossRateKt: speedKt * Math.sin(angle) - ownSpeedKt * Math.sin(ownAngle),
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
