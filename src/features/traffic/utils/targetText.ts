import { i18n } from '../../../i18n';
import type english from '../../../i18n/en.json';
import { computeClockPosition } from '../../../shared/utils/angles';
import { formatDistanceNm, formatNumber } from '../../../shared/utils/format';
import { roundToStep } from '../../../shared/utils/math';
import type { Target } from '../../../store/trafficStore';
import { getThreatLevel } from './alertLevel';

const COMPASS_POINTS = ['0', '1', '2', '3', '4', '5', '6', '7'] as const;

type Catalogue = typeof english.traffic;

/** By GDL90 emergency code. */
const EMERGENCY_KEYS: Partial<Record<number, keyof Catalogue['emergency']>> = {
  1: 'general',
  2: 'medical',
  3: 'fuel',
  4: 'radio',
  5: 'interference',
  6: 'downed',
};

/** By GDL90 emitter category. */
const CATEGORY_KEYS: Partial<Record<number, keyof Catalogue['category']>> = {
  1: 'light',
  2: 'small',
  3: 'large',
  4: 'large',
  5: 'heavy',
  6: 'fast',
  7: 'rotorcraft',
  9: 'glider',
  10: 'balloon',
  11: 'parachutist',
  12: 'ultralight',
  14: 'drone',
  15: 'space',
  17: 'vehicle',
  18: 'vehicle',
  19: 'obstacle',
  20: 'obstacle',
  21: 'obstacle',
};

export function joinPhrases(...phrases: (string | null)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

export function getApproximationPrefix(isApproximate: boolean): string {
  return isApproximate ? '~' : '';
}

export function describeEmergency({ emergencyCode }: Target): string | null {
  const key = EMERGENCY_KEYS[emergencyCode];
  return key ? i18n.t(`traffic.emergency.${key}`) : null;
}

export function describeCategory({ emitterCategory }: Target): string {
  return i18n.t(
    `traffic.category.${CATEGORY_KEYS[emitterCategory] ?? 'unknown'}`,
  );
}

/** The alert level, or why the target is drawn differently; null for ordinary traffic. */
export function describeStatus(target: Target): string | null {
  const level = getThreatLevel(target);
  if (level !== 'none') {
    return i18n.t(`traffic.level.${level}`);
  }
  if (target.stale) {
    return i18n.t('traffic.status.stale');
  }
  return target.kind === 'airborne'
    ? null
    : i18n.t(`traffic.status.${target.kind}`);
}

/** A clock position, or a compass point while own-ship has no track. */
export function describeDirection(
  { bearingDeg }: Target,
  ownTrackDeg: number | null,
): string {
  if (bearingDeg === null) {
    return i18n.t('traffic.status.bearingless');
  }
  if (ownTrackDeg === null) {
    const point = COMPASS_POINTS[Math.round(bearingDeg / 45) % 8];
    return i18n.t(`traffic.compassPoint.${point}`);
  }
  return i18n.t('traffic.clockPosition', {
    hour: computeClockPosition(bearingDeg, ownTrackDeg),
  });
}

export function describeDistance(distanceNm: number | null): string {
  return i18n.t('traffic.distance', { distance: formatDistanceNm(distanceNm) });
}

/** "400 ft above", to the nearest 100 ft. */
export function describeHeight(
  relAltFt: number | null,
  isApproximate: boolean,
): string {
  if (relAltFt === null) {
    return i18n.t('traffic.height.unknown');
  }
  const heightFt = roundToStep(Math.abs(relAltFt), 100);
  if (heightFt === 0) {
    return i18n.t(`traffic.height.${isApproximate ? 'aboutSame' : 'same'}`);
  }
  return i18n.t(`traffic.height.${relAltFt > 0 ? 'above' : 'below'}`, {
    feet: getApproximationPrefix(isApproximate) + formatNumber(heightFt),
  });
}

/** Everything that a symbol shows, for a screen reader. */
export function describeTarget(
  target: Target,
  ownShip: { trackDeg: number | null; isAltitudeApproximate: boolean },
): string {
  return joinPhrases(
    target.label,
    describeStatus(target),
    describeEmergency(target),
    describeDirection(target, ownShip.trackDeg),
    describeDistance(target.distanceNm),
    describeHeight(target.relAltFt, ownShip.isAltitudeApproximate),
  );
}
