import type { LatLon } from '../../../shared/types';
import { roundToStep } from '../../../shared/utils/math';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import {
  listNodesAhead,
  listSurroundingNodes,
  NM_PER_DEGREE_LAT,
} from './elevationGrid';

export const RANGE_NM = 10;
export const SAMPLE_STEP_NM = 0.25;
export const FAN_HALF_ANGLE_DEG = 54;
const RAY_STEP_DEG = 3;
/** Nodes are loaded before they come into view, or the edge of the scan would always be unknown. */
const PRELOAD_RANGE_NM = RANGE_NM + 1;

/** Elevations in feet at each `SAMPLE_STEP_NM` from own-ship to `RANGE_NM`; null is unknown. */
export type Ray = (number | null)[];

export interface TerrainScan {
  /** Along the track. */
  profile: Ray;
  /** From left to right. `azimuthDeg` is relative to the track. */
  fan: { azimuthDeg: number; ray: Ray }[];
  /** Grid nodes with no elevation, in order of urgency: the profile, the fan from its middle, then those not yet in view. */
  missingNodeKeys: Set<number>;
}

/** Each sample is the highest of the four grid nodes around it, and unknown if one of them is. */
export function scanTerrain(
  origin: LatLon,
  trackDeg: number,
  elevationsFtByNode: ReadonlyMap<number, number>,
): TerrainScan {
  const missingNodeKeys = new Set<number>();
  // Within RANGE_NM a flat projection errs by far less than a grid cell.
  const latStepDeg = SAMPLE_STEP_NM / NM_PER_DEGREE_LAT;
  const lonStepDeg = latStepDeg / Math.cos(origin.lat * RADIANS_PER_DEGREE);

  function sampleElevationFt(lat: number, lon: number): number | null {
    let highestFt = -Infinity;
    let isKnown = true;
    for (const nodeKey of listSurroundingNodes(lat, lon)) {
      const elevationFt = elevationsFtByNode.get(nodeKey);
      if (elevationFt === undefined) {
        missingNodeKeys.add(nodeKey);
        isKnown = false;
      } else if (elevationFt > highestFt) {
        highestFt = elevationFt;
      }
    }
    return isKnown ? highestFt : null;
  }

  function scanRay(azimuthDeg: number): Ray {
    const bearingRad = (trackDeg + azimuthDeg) * RADIANS_PER_DEGREE;
    const northDeg = latStepDeg * Math.cos(bearingRad);
    const eastDeg = lonStepDeg * Math.sin(bearingRad);
    const ray: Ray = [];
    for (let index = 0; index <= RANGE_NM / SAMPLE_STEP_NM; index++) {
      ray.push(
        sampleElevationFt(
          origin.lat + index * northDeg,
          origin.lon + index * eastDeg,
        ),
      );
    }
    return ray;
  }

  function scanFanRay(azimuthDeg: number) {
    return { azimuthDeg, ray: scanRay(azimuthDeg) };
  }

  const profile = scanRay(0);
  // Rays keep fixed true bearings, so a ridge keeps its shape during a turn.
  const centerDeg = roundToStep(trackDeg, RAY_STEP_DEG) - trackDeg;
  const fan = [scanFanRay(centerDeg)];
  for (
    let offsetDeg = RAY_STEP_DEG;
    offsetDeg <= FAN_HALF_ANGLE_DEG;
    offsetDeg += RAY_STEP_DEG
  ) {
    fan.unshift(scanFanRay(centerDeg - offsetDeg));
    fan.push(scanFanRay(centerDeg + offsetDeg));
  }
  for (const nodeKey of listNodesAhead(origin, trackDeg, PRELOAD_RANGE_NM)) {
    if (!elevationsFtByNode.has(nodeKey)) {
      missingNodeKeys.add(nodeKey);
    }
  }
  return { profile, fan, missingNodeKeys };
}
