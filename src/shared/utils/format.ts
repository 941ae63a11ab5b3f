import type { LatLon } from '../types';
import { normalizeDegrees } from './angles';
import { MS_PER_MINUTE, MS_PER_SECOND } from './units';

/** Shown in place of a value that is null. */
export const UNKNOWN_VALUE = '– –';
const MINUS_SIGN = '−';

function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** "3,000", "−12" or "1.5". A value that rounds to zero has no sign. */
export function formatNumber(value: number | null, decimalCount = 0): string {
  if (value === null) {
    return UNKNOWN_VALUE;
  }
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  const [whole, fraction] = digits.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${sign}${grouped}.${fraction}` : `${sign}${grouped}`;
}

/** Like `formatNumber`, with "+" before a positive value. */
export function formatSignedNumber(
  value: number | null,
  decimalCount = 0,
): string {
  const isPositive = value !== null && Number(value.toFixed(decimalCount)) > 0;
  return `${isPositive ? '+' : ''}${formatNumber(value, decimalCount)}`;
}

/** Hundreds of feet, as traffic displays write them: "+05", "−12" or "00". */
export function formatAltitudeHundreds(relAltFt: number): string {
  const hundreds = Math.round(Math.abs(relAltFt) / 100);
  const sign = relAltFt < 0 ? MINUS_SIGN : '+';
  return `${hundreds === 0 ? '' : sign}${padDigits(hundreds, 2)}`;
}

/** One decimal below 10 NM and none above, without the unit. */
export function formatDistanceNm(distanceNm: number | null): string {
  const isShort = distanceNm !== null && distanceNm < 9.95;
  return formatNumber(distanceNm, isShort ? 1 : 0);
}

/** Three digits, with north as "360°". */
export function formatDegrees(directionDeg: number | null): string {
  if (directionDeg === null) {
    return UNKNOWN_VALUE;
  }
  return `${padDigits(normalizeDegrees(Math.round(directionDeg)) || 360, 3)}°`;
}

function formatSexagesimal(count: number): string {
  return `${Math.floor(count / 60)}:${padDigits(count % 60, 2)}`;
}

/** "1:06" for 66 completed minutes. */
export function formatHoursMinutes(durationMs: number): string {
  return formatSexagesimal(Math.floor(durationMs / MS_PER_MINUTE));
}

/** "1:42" for 102 seconds, rounded up as a countdown shows them. */
export function formatMinutesSeconds(durationMs: number): string {
  return formatSexagesimal(Math.ceil(durationMs / MS_PER_SECOND));
}

/** "37.51N 122.50W". */
export function formatCoordinates(
  { lat, lon }: LatLon,
  decimalCount = 2,
): string {
  const latitude = Math.abs(lat).toFixed(decimalCount) + (lat < 0 ? 'S' : 'N');
  const longitude = Math.abs(lon).toFixed(decimalCount) + (lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}
