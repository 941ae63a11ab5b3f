import type { MapViewport } from '../../../platform/map';
import type { LatLon } from '../../../shared/types';
import { computeDestination } from '../../../shared/utils/geodesy';
import {
  computeNmPerDp,
  projectPosition,
} from '../../../shared/utils/mercator';
import type { Target } from '../../../store/trafficStore';
import {
  areOverlapping,
  buildSquare,
  type Box,
} from '../../traffic/utils/screenGeometry';
import {
  getVectorLengthNm,
  isThreat,
  type PlottedTarget,
} from '../../traffic/utils/targetAppearance';

/** A target this far outside the view can still reach it with its vector. */
const CULLING_MARGIN_DP = 60;

/** `x` and `y` are from the centre of the viewport. */
export interface MappedTarget extends PlottedTarget {
  position: LatLon;
}

/** A bearingless target's coordinates are invented, so its label goes at the top of its ring. */
function findPosition(
  target: Target,
  ownShip: LatLon | null,
  upDeg: number,
): LatLon | null {
  if (target.kind !== 'bearingless') {
    return target;
  }
  return ownShip && target.distanceNm !== null
    ? computeDestination(ownShip, upDeg, target.distanceNm)
    : null;
}

/** The threats, and the targets in or near `viewBox`, in order of urgency. */
export function plotTargets(
  targets: Target[],
  ownShip: LatLon | null,
  viewport: MapViewport,
  viewBox: Box,
): MappedTarget[] {
  const { center, zoom, bearingDeg } = viewport;
  const nmPerDp = computeNmPerDp(center.lat, zoom);
  const mappedTargets: MappedTarget[] = [];
  for (const target of targets) {
    const position = findPosition(target, ownShip, bearingDeg);
    if (position) {
      const { x, y } = projectPosition(viewport, position);
      if (
        areOverlapping(viewBox, buildSquare({ x, y }, 2 * CULLING_MARGIN_DP)) ||
        isThreat(target)
      ) {
        const { trackDeg } = target;
        const rotationDeg = trackDeg === null ? null : trackDeg - bearingDeg;
        const vectorLength = getVectorLengthNm(target) / nmPerDp;
        mappedTargets.push({
          x,
          y,
          target,
          position,
          rotationDeg,
          vectorLength,
        });
      }
    }
  }
  return mappedTargets;
}
