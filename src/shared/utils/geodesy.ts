import type { LatLon } from '../types';
import { normalizeDegrees } from './angles';
import { RADIANS_PER_DEGREE } from './units';

export const EARTH_RADIUS_NM = 3440.065;

/** Great-circle distance by the haversine formula. */
export function computeDistanceNm(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      sinHalfLon *
      sinHalfLon;
  // Rounding can put antipodal points slightly above 1.
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial true bearing of the great circle, in [0, 360). */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const cosToLat = Math.cos(toLat);
  const east = Math.sin(deltaLon) * cosToLat;
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * cosToLat * Math.cos(deltaLon);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The position `distanceNm` from `origin` along the great circle that starts at `bearingDeg`. */
export function computeDestination(
  origin: LatLon,
  bearingDeg: number,
  distanceNm: number,
): LatLon {
  const arc = distanceNm / EARTH_RADIUS_NM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sinArc = Math.sin(arc);
  const cosArc = Math.cos(arc);
  const northward = sinArc * Math.cos(bearing);
  // Earth-centred unit vector, with the x axis on the meridian of `origin`.
  const x = cosLat * cosArc - sinLat * northward;
  const y = sinArc * Math.sin(bearing);
  const z = sinLat * cosArc + cosLat * northward;
  const lon = origin.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE;
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
    lon: normalizeDegrees(lon + 180) - 180,
  };
}
