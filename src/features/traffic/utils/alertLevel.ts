import type { OwnShip } from '../../../store/ownShipStore';
import type { AlertRings } from '../../../store/settingsSchema';
import type {
  AlertLevel,
  BannerLevel,
  ClosestApproach,
  Target,
} from '../../../store/trafficStore';

const HYSTERESIS_NM = 0.05;
const HYSTERESIS_FT = 50;
const APPROXIMATE_ALTITUDE_MARGIN_FT = 500;
const CONVERGING_LIMITS = { minOwnSpeedKt: 35, timeSec: 65, distanceNm: 0.5 };

/** The ring level, or `converging` for a target outside the rings that has that flag. */
export type ThreatLevel = BannerLevel | 'none';

export const THREAT_RANKS: Record<ThreatLevel, number> = {
  none: 0,
  converging: 1,
  caution: 2,
  warning: 3,
};

export function getThreatLevel({
  alertLevel,
  converging,
}: Target): ThreatLevel {
  return alertLevel === 'none' && converging ? 'converging' : alertLevel;
}

/** The rings to apply: both bands are wider while own altitude is approximate. */
export function getEffectiveRings(
  rings: AlertRings,
  { isAltitudeApproximate }: OwnShip,
): AlertRings {
  return isAltitudeApproximate
    ? {
        cautionNm: rings.cautionNm,
        cautionFt: rings.cautionFt + APPROXIMATE_ALTITUDE_MARGIN_FT,
        warningNm: rings.warningNm,
        warningFt: rings.warningFt + APPROXIMATE_ALTITUDE_MARGIN_FT,
      }
    : rings;
}

/** With `relAltFt` null, only the distance counts. */
export function computeAlertLevel(
  distanceNm: number,
  relAltFt: number | null,
  rings: AlertRings,
  previousLevel: AlertLevel,
): AlertLevel {
  const separationFt = Math.abs(relAltFt ?? 0);

  function isInsideRing(radiusNm: number, bandFt: number, wasInside: boolean) {
    return wasInside
      ? distanceNm < radiusNm + HYSTERESIS_NM &&
          separationFt < bandFt + HYSTERESIS_FT
      : distanceNm <= radiusNm && separationFt <= bandFt;
  }

  const { cautionNm, cautionFt, warningNm, warningFt } = rings;
  if (isInsideRing(warningNm, warningFt, previousLevel === 'warning')) {
    return 'warning';
  }
  return isInsideRing(cautionNm, cautionFt, previousLevel !== 'none')
    ? 'caution'
    : 'none';
}

/** The condition that must last for a target to be converging. */
export function isCollisionCourse(
  approach: ClosestApproach,
  ownShip: OwnShip,
  rings: AlertRings,
): boolean {
  return (
    approach.timeSec <= CONVERGING_LIMITS.timeSec &&
    approach.distanceNm <=
      Math.min(CONVERGING_LIMITS.distanceNm, rings.warningNm) &&
    Math.abs(approach.relAltFt ?? 0) <= rings.warningFt &&
    (ownShip.gsKt ?? 0) > CONVERGING_LIMITS.minOwnSpeedKt
  );
}
