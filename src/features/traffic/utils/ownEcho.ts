import { computeTurnDeg } from '../../../shared/utils/angles';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import type { OwnShip } from '../../../store/ownShipStore';
import type { Observation } from './observation';

const OWN_POSITION_LIMITS = { distanceNm: 0.05, altitudeFt: 100 };
/** The own transponder's reports lag the receiver's position by less than this. */
const MAX_TRANSPONDER_OFFSET_NM = 0.1;
const SHADOW_ENTRY_LIMITS = {
  distanceNm: 0.3,
  altitudeFt: 200,
  speedKt: 20,
  trackDeg: 30,
};
const SHADOW_EXIT_LIMITS = { distanceNm: 0.4, altitudeFt: 300 };

export function computeDifference(
  value: number | null,
  reference: number | null,
): number | null {
  return value === null || reference === null ? null : value - reference;
}

/** An unknown difference is no evidence that a report is own-ship. */
function isKnownWithin(difference: number | null, limit: number): boolean {
  return difference !== null && Math.abs(difference) <= limit;
}

function isNearOwnShip(
  observation: Observation,
  ownShip: OwnShip,
  limits: typeof OWN_POSITION_LIMITS,
): boolean {
  const relAltFt = computeDifference(observation.altFt, ownShip.altFt);
  return (
    isKnownWithin(relAltFt, limits.altitudeFt) &&
    computeDistanceNm(ownShip, observation) <= limits.distanceNm
  );
}

/** True for a report at the position that the receiver gives for own-ship. */
export function isAtOwnPosition(
  observation: Observation,
  ownShip: OwnShip,
): boolean {
  return (
    ownShip.source === 'receiver' &&
    isNearOwnShip(observation, ownShip, OWN_POSITION_LIMITS)
  );
}

/** True if a report `distanceNm` from own-ship cannot come from the own transponder. */
export function isBeyondOwnTransponder(
  distanceNm: number,
  ownShip: OwnShip,
): boolean {
  return (
    ownShip.source === 'receiver' && distanceNm > MAX_TRANSPONDER_OFFSET_NM
  );
}

/** True if the first report of a target looks like ground radar's rebroadcast of own-ship. */
export function isShadowReport(
  observation: Observation,
  ownShip: OwnShip,
): boolean {
  const { isRadarTrack, callsign, gsKt, trackDeg } = observation;
  if (!isRadarTrack || callsign !== null) {
    return false;
  }
  const turnDeg =
    trackDeg === null || ownShip.trackDeg === null
      ? null
      : computeTurnDeg(ownShip.trackDeg, trackDeg);
  const relativeSpeedKt = computeDifference(gsKt, ownShip.gsKt);
  return (
    isKnownWithin(turnDeg, SHADOW_ENTRY_LIMITS.trackDeg) &&
    isKnownWithin(relativeSpeedKt, SHADOW_ENTRY_LIMITS.speedKt) &&
    isNearOwnShip(observation, ownShip, SHADOW_ENTRY_LIMITS)
  );
}

/** True if the report is too far from own-ship to be its rebroadcast. */
export function isBeyondShadowLimits(
  observation: Observation,
  ownShip: OwnShip,
): boolean {
  const relAltFt = computeDifference(observation.altFt, ownShip.altFt);
  return (
    Math.abs(relAltFt ?? 0) > SHADOW_EXIT_LIMITS.altitudeFt ||
    computeDistanceNm(ownShip, observation) > SHADOW_EXIT_LIMITS.distanceNm
  );
}
