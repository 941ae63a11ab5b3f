import type { LatLon } from '../../../src/shared/types';
import { RADIANS_PER_DEGREE } from '../../../src/shared/utils/units';

/** Latitude, longitude, height in feet, and half-length and half-width in NM. */
type Ridge = [number, number, number, number, number];

/** Roughly the ranges around San Francisco Bay. */
const RIDGES: Ridge[] = [
  [37.555, -122.465, 1750, 3, 1.7],
  [37.42, -122.32, 2200, 8, 3],
  [37.24, -122.12, 2700, 10, 4],
  [37.09, -121.87, 2900, 8, 4],
  [37.69, -122.435, 1100, 1.4, 1],
  [37.92, -122.6, 2300, 5, 2.4],
  [37.82, -122.16, 1500, 9, 2.2],
  [37.88, -121.92, 3000, 4, 3],
  [37.52, -121.86, 2300, 8, 2.6],
  [37.36, -121.6, 3000, 14, 7],
];

/** The ranges run from north-north-west to south-south-east. */
const RIDGE_AXIS_RAD = -35 * RADIANS_PER_DEGREE;
const NM_PER_DEGREE_LAT = 60;
const NM_PER_DEGREE_LON = 47.5;
const LOWLAND_FT = 30;

/** From about -1 to 1, with valleys from half a mile to several miles wide. */
function computeRoughness(eastNm: number, northNm: number): number {
  let sum = 0;
  for (let octave = 0; octave < 6; octave++) {
    const frequency = 0.55 * 1.7 ** octave;
    const angle = 2.4 * octave;
    const along = eastNm * Math.cos(angle) + northNm * Math.sin(angle);
    const across = northNm * Math.cos(angle) - eastNm * Math.sin(angle);
    sum +=
      0.45 *
      0.6 ** octave *
      Math.sin(frequency * along + 1.3 * Math.sin(0.7 * frequency * across));
  }
  return sum;
}

/** Invented ground elevation: hills around San Francisco Bay and lowland elsewhere. */
export function generateElevationFt({ lat, lon }: LatLon): number {
  let hillFt = 0;
  for (const [ridgeLat, ridgeLon, heightFt, lengthNm, widthNm] of RIDGES) {
    const northNm = (lat - ridgeLat) * NM_PER_DEGREE_LAT;
    const eastNm = (lon - ridgeLon) * NM_PER_DEGREE_LON;
    const along =
      eastNm * Math.sin(RIDGE_AXIS_RAD) + northNm * Math.cos(RIDGE_AXIS_RAD);
    const across =
      eastNm * Math.cos(RIDGE_AXIS_RAD) - northNm * Math.sin(RIDGE_AXIS_RAD);
    const falloff = (along / lengthNm) ** 2 + (across / widthNm) ** 2;
    hillFt = Math.hypot(hillFt, heightFt * Math.exp(-falloff));
  }
  const roughness = computeRoughness(
    lon * NM_PER_DEGREE_LON,
    lat * NM_PER_DEGREE_LAT,
  );
  return (LOWLAND_FT + hillFt) * (0.85 + 0.2 * roughness);
}
