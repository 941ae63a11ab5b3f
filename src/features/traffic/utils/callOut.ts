import { i18n } from '../../../i18n';
import { computeClockPosition } from '../../../shared/utils/angles';
import { roundToStep } from '../../../shared/utils/math';
import type { Target } from '../../../store/trafficStore';

const NUMBER_KEYS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
] as const;

type CallOutGeometry = Pick<Target, 'bearingDeg' | 'distanceNm' | 'relAltFt'>;

function formatCount(count: number): string {
  const key = NUMBER_KEYS[count - 1];
  return key ? i18n.t(`speech.numbers.${key}`) : String(count);
}

function formatDirection(
  bearingDeg: number | null,
  ownTrackDeg: number | null,
): string | null {
  if (bearingDeg === null || ownTrackDeg === null) {
    return null;
  }
  const hour = formatCount(computeClockPosition(bearingDeg, ownTrackDeg));
  return i18n.t('speech.clockPosition', { hour });
}

function formatDistance(distanceNm: number): string {
  if (distanceNm < 0.375) {
    return i18n.t('speech.underHalfMile');
  }
  if (distanceNm < 0.75) {
    return i18n.t('speech.halfMile');
  }
  const mileCount = Math.round(distanceNm);
  return mileCount === 1
    ? i18n.t('speech.oneMile')
    : i18n.t('speech.miles', { miles: formatCount(mileCount) });
}

function formatHeight(relAltFt: number | null): string {
  if (relAltFt === null) {
    return i18n.t('speech.altitudeUnknown');
  }
  const feet = roundToStep(Math.abs(relAltFt), 100);
  if (feet === 0) {
    return i18n.t('speech.sameAltitude');
  }
  return i18n.t(relAltFt > 0 ? 'speech.high' : 'speech.low', { feet });
}

/** "Traffic, two o'clock, one mile, 400 feet high". It says where to look, never what to do. */
export function formatCallOut(
  { bearingDeg, distanceNm, relAltFt }: CallOutGeometry,
  ownTrackDeg: number | null,
): string {
  return [
    i18n.t('speech.traffic'),
    formatDirection(bearingDeg, ownTrackDeg),
    distanceNm === null ? null : formatDistance(distanceNm),
    formatHeight(relAltFt),
  ]
    .filter(part => part !== null)
    .join(', ');
}
