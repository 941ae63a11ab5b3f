import type { MapViewport } from '../../../platform/map';
import type { LatLon } from '../../../shared/types';
import { computeDestination } from '../../../shared/utils/geodesy';
import {
  computeNmPerDp,
  projectPosition,
} from '../../../shared/utils/mercator';
import type { Target } from '../../../store/trafficStore';
import type { PlottedTarget } from '../../radar/utils/radarGeometry';
import {
  getVectorLengthNm,
  isThreat,
  limitDrawnTargets,
} from '../../traffic/utils/targetAppearance';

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

/** The threats, and the most urgent targets within `radiusDp` of the centre, in order of urgency. */
export function plotTargets(
  targets: Target[],
  ownShip: LatLon | null,
  viewport: MapViewport,
  radiusDp: number,
): MappedTarget[] {
  const { center, zoom, bearingDeg } = viewport;
  const nmPerDp = computeNmPerDp(center.lat, zoom);
  const candidates: MappedTarget[] = [];
  for (const target of targets) {
    const position = findPosition(target, ownShip, bearingDeg);
    if (position) {
      const { x, y } = projectPosition(viewport, position);
      if (Math.hypot(x, y) <= radiusDp || isThreat(target)) {
        const { trackDeg } = target;
        const rotationDeg = trackDeg === null ? null : trackDeg - bearingDeg;
        const vectorLength = getVectorLengthNm(target) / nmPerDp;
        candidates.push({ x, y, target, position, rotationDeg, vectorLength });
      }
    }
  }
  const drawn = new Set(
    limitDrawnTargets(candidates.map(({ target }) => target)),
  );
  return candidates.filter(({ target }) => drawn.has(target));
}
