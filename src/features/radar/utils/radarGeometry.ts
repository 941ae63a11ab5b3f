import type { Target } from '../../../store/trafficStore';
import {
  convertPolarToPoint,
  type Point,
} from '../../traffic/utils/screenGeometry';
import {
  getVectorLengthNm,
  isThreat,
  type PlottedTarget,
} from '../../traffic/utils/targetAppearance';

const RANGES_NM = [2, 5, 10, 20];
const MIN_INITIAL_RANGE_NM = 5;

export interface RadarView {
  rangeNm: number;
  /** Radius of the rim, in dp. */
  radius: number;
  /** The true direction that points up. */
  upDeg: number;
}

/**
 * The range at launch, which shows the caution ring with room around it. The
 * last range is not restored: 2 NM left from the pattern would hide traffic on the next flight.
 */
export function getInitialRangeNm(cautionNm: number): number {
  return (
    RANGES_NM.find(
      rangeNm => rangeNm >= MIN_INITIAL_RANGE_NM && rangeNm > cautionNm,
    ) ?? Math.max(...RANGES_NM)
  );
}

export function getNextRangeNm(rangeNm: number): number {
  return RANGES_NM[(RANGES_NM.indexOf(rangeNm) + 1) % RANGES_NM.length];
}

/** A distance beyond the range maps to the rim. */
function convertDistanceToLength(
  distanceNm: number,
  { rangeNm, radius }: RadarView,
): number {
  return Math.min(1, distanceNm / rangeNm) * radius;
}

export function isWithinRange(
  { distanceNm }: Target,
  rangeNm: number,
): boolean {
  return distanceNm !== null && distanceNm <= rangeNm;
}

/** Targets within the range, and threats at any distance, in order of urgency. */
export function selectRadarTargets(
  targets: Target[],
  rangeNm: number,
): Target[] {
  return targets.filter(
    target => isWithinRange(target, rangeNm) || isThreat(target),
  );
}

function computeLengthToRim(
  from: Point,
  angleDeg: number,
  radius: number,
): number {
  const direction = convertPolarToPoint(angleDeg, 1);
  const along = from.x * direction.x + from.y * direction.y;
  const acrossSquared = from.x ** 2 + from.y ** 2 - along ** 2;
  return Math.sqrt(Math.max(0, radius ** 2 - acrossSquared)) - along;
}

/** A target without a bearing is plotted at the top of its ring, which is where its label goes. A vector ends at the rim. */
export function plotTarget(target: Target, view: RadarView): PlottedTarget {
  const position = convertPolarToPoint(
    target.bearingDeg === null ? 0 : target.bearingDeg - view.upDeg,
    convertDistanceToLength(target.distanceNm ?? 0, view),
  );
  const rotationDeg =
    target.trackDeg === null ? null : target.trackDeg - view.upDeg;
  const vectorLength = Math.min(
    (getVectorLengthNm(target) / view.rangeNm) * view.radius,
    computeLengthToRim(position, rotationDeg ?? 0, view.radius),
  );
  return { x: position.x, y: position.y, target, rotationDeg, vectorLength };
}
