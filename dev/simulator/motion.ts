import type { LatLon } from '../../src/shared/types';
import { computeDestination } from '../../src/shared/utils/geodesy';

export const SECONDS_PER_HOUR = 3600;

export interface Motion extends LatLon {
  altFt: number;
  gsKt: number;
  trackDeg: number;
  vsFpm: number;
}

/** `motion` after `durationSec` at constant velocity. A negative duration goes back in time. */
export function projectMotion<State extends Motion>(
  motion: State,
  durationSec: number,
): State {
  return {
    ...motion,
    ...computeDestination(
      motion,
      motion.trackDeg,
      (motion.gsKt * durationSec) / SECONDS_PER_HOUR,
    ),
    altFt: motion.altFt + (motion.vsFpm * durationSec) / 60,
  };
}

/** The position `distanceNm` from `origin`, `relativeBearingDeg` to the right of its track. */
export function computeRelativePosition(
  origin: Motion,
  relativeBearingDeg: number,
  distanceNm: number,
): LatLon {
  return computeDestination(
    origin,
    origin.trackDeg + relativeBearingDeg,
    distanceNm,
  );
}

/** Element `index` of an evenly spread sequence in [0, 1). Different primes give independent sequences. */
export function computeSpreadFraction(index: number, prime: number): number {
  const value = index * Math.sqrt(prime);
  return value - Math.floor(value);
}
