import { formatCoordinates } from '../../../../shared/utils/format';
import { METERS_PER_FOOT } from '../../../../shared/utils/units';
import type { Flight } from '../flight';

/** JavaScript writes smaller numbers with an exponent, which `xsd:decimal` forbids. */
const MIN_PLAIN_DECIMAL = 1e-6;

export function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function formatUtcDate(epochMs: number): string {
  return formatUtcTime(epochMs).split('T')[0];
}

export function formatDecimalDegrees(degrees: number): string {
  return Math.abs(degrees) < MIN_PLAIN_DECIMAL
    ? degrees.toFixed(12)
    : String(degrees);
}

export function formatMeters(altFt: number): string {
  return (altFt * METERS_PER_FOOT).toFixed(2);
}

function formatPlace(label: string, lat: number | null, lon: number | null) {
  return label === '' && lat !== null && lon !== null
    ? formatCoordinates({ lat, lon })
    : label;
}

/** "2027-01-10 N123AB KGFK – KFAR", without the parts that are unknown. */
export function formatFlightName(flight: Flight): string {
  const route = [
    formatPlace(flight.depLabel, flight.depLat, flight.depLon),
    formatPlace(flight.arrLabel, flight.arrLat, flight.arrLon),
  ]
    .filter(Boolean)
    .join(' – ');
  return [formatUtcDate(flight.takeoffAt), flight.tailNumber, route]
    .filter(Boolean)
    .join(' ');
}
