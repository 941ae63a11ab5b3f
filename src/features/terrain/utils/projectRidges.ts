import { FEET_PER_NM, RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import { computeClearanceLevel } from './clearance';
import { RANGE_NM, SAMPLE_STEP_NM, type TerrainScan } from './scanTerrain';
import type { SilhouettePoint } from './silhouette';

/** A ridge stands for all terrain between two of these distances. */
const RIDGE_LIMITS_NM = [RANGE_NM, 8, 6, 4.5, 3.25, 2.25, 1.5, 1, 0.5, 0];

/**
 * The skylines of `fan` from far to near, in degrees: `x` to the right of the
 * track and `y` below the horizon, so terrain above `mslAltFt` has a negative `y`.
 */
export function projectRidges(
  fan: TerrainScan['fan'],
  mslAltFt: number,
): SilhouettePoint[][] {
  return RIDGE_LIMITS_NM.slice(1).map((nearNm, ridgeIndex) => {
    const firstIndex = nearNm / SAMPLE_STEP_NM + 1;
    const lastIndex = RIDGE_LIMITS_NM[ridgeIndex] / SAMPLE_STEP_NM;
    return fan.map(({ azimuthDeg, ray }) => {
      const level = computeClearanceLevel(
        ray.slice(firstIndex, lastIndex + 1),
        mslAltFt,
      );
      // Unknown terrain lies at sea level, where it hides nothing that is known,
      // except on the farthest ridge, which is hatched up to the horizon.
      let slope = level === 'unknown' && ridgeIndex === 0 ? 0 : -Infinity;
      for (let index = firstIndex; index <= lastIndex; index++) {
        const heightFt = (ray[index] ?? 0) - mslAltFt;
        slope = Math.max(
          slope,
          heightFt / (index * SAMPLE_STEP_NM * FEET_PER_NM),
        );
      }
      return {
        x: azimuthDeg,
        y: -Math.atan(slope) / RADIANS_PER_DEGREE,
        level,
      };
    });
  });
}
