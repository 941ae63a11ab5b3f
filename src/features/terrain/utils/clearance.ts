import { SAMPLE_STEP_NM, type Ray } from './scanTerrain';

const WARNING_CLEARANCE_FT = 100;
export const CAUTION_CLEARANCE_FT = 1000;

export type ClearanceLevel = 'warning' | 'caution' | 'clear' | 'unknown';

function findHighestFt(elevationsFt: Ray): number | null {
  let highestFt: number | null = null;
  for (const elevationFt of elevationsFt) {
    if (
      elevationFt !== null &&
      (highestFt === null || elevationFt > highestFt)
    ) {
      highestFt = elevationFt;
    }
  }
  return highestFt;
}

/** The level of a stretch of terrain. A known hazard outranks an unknown sample, which outranks `clear`. */
export function computeClearanceLevel(
  elevationsFt: Ray,
  mslAltFt: number,
): ClearanceLevel {
  const clearanceFt = mslAltFt - (findHighestFt(elevationsFt) ?? -Infinity);
  if (clearanceFt < WARNING_CLEARANCE_FT) {
    return 'warning';
  }
  if (clearanceFt < CAUTION_CLEARANCE_FT) {
    return 'caution';
  }
  return elevationsFt.includes(null) ? 'unknown' : 'clear';
}

export interface LowestClearance {
  level: ClearanceLevel;
  /** Negative when the terrain is above own altitude. */
  clearanceFt: number;
  /** To the highest sample; at level `warning`, to the first sample of that level, which is met earlier. */
  distanceNm: number;
}

/** Null when no sample of `profile` is known. */
export function findLowestClearance(
  profile: Ray,
  mslAltFt: number,
): LowestClearance | null {
  const highestFt = findHighestFt(profile);
  if (highestFt === null) {
    return null;
  }
  const sampleIndex = profile.findIndex(
    elevationFt =>
      elevationFt === highestFt ||
      computeClearanceLevel([elevationFt], mslAltFt) === 'warning',
  );
  return {
    level: computeClearanceLevel(profile, mslAltFt),
    clearanceFt: mslAltFt - highestFt,
    distanceNm: sampleIndex * SAMPLE_STEP_NM,
  };
}
