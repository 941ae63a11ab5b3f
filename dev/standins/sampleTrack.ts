import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { RecordedPoint } from '../../src/features/logger/utils/trackSampler';
import { computeDistanceNm } from '../../src/shared/utils/geodesy';
import { MS_PER_HOUR } from '../../src/shared/utils/units';

export type Waypoint = [lat: number, lon: number, altFt: number, gsKt: number];

const POINT_INTERVAL_MS = 2000;
const SMOOTHING_PASS_COUNT = 4;

function interpolateWaypoints(from: Waypoint, to: Waypoint, fraction: number) {
  return from.map(
    (value, index) => value + (to[index] - value) * fraction,
  ) as Waypoint;
}

/** Chaikin's corner cutting, which turns the corners into arcs and keeps both ends. */
function smoothRoute(route: Waypoint[]): Waypoint[] {
  let smoothed = route;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const coarse = smoothed;
    const cutPoints = coarse
      .slice(1)
      .flatMap((to, index) =>
        [0.25, 0.75].map(fraction =>
          interpolateWaypoints(coarse[index], to, fraction),
        ),
      );
    smoothed = [route[0], ...cutPoints, route[route.length - 1]];
  }
  return smoothed;
}

/** The waypoint values every 2 s along `route`, at its own speeds. */
function sampleRoute(route: Waypoint[]): Waypoint[] {
  const samples: Waypoint[] = [];
  let offsetMs = 0;
  route.slice(1).forEach((to, index) => {
    const from = route[index];
    const distanceNm = computeDistanceNm(
      { lat: from[0], lon: from[1] },
      { lat: to[0], lon: to[1] },
    );
    const legMs = (distanceNm / ((from[3] + to[3]) / 2)) * MS_PER_HOUR;
    for (; offsetMs < legMs; offsetMs += POINT_INTERVAL_MS) {
      samples.push(interpolateWaypoints(from, to, offsetMs / legMs));
    }
    offsetMs -= legMs;
  });
  return [...samples, route[route.length - 1]];
}

/** A track along `route`, with seeded turbulence in altitude and speed. */
export function buildSampleTrack(
  route: Waypoint[],
  takeoffAt: number,
): RecordedPoint[] {
  const generator = xoroshiro128plus(route.length);
  const points: RecordedPoint[] = [];
  let turbulence = 0;
  for (const [lat, lon, altFt, gsKt] of sampleRoute(smoothRoute(route))) {
    turbulence = turbulence * 0.95 + uniformInt(generator, -100, 100) / 300;
    // Fades out at runway speeds.
    const gust = turbulence * Math.max(0, (gsKt - 60) / 50);
    const previous = points.at(-1);
    points.push({
      t: takeoffAt + points.length * POINT_INTERVAL_MS,
      lat,
      lon,
      altFt: Math.round(altFt + gust * 20),
      gsKt: Math.round(gsKt + gust * 2),
      trackDeg: null,
      legDistanceNm: previous ? computeDistanceNm(previous, { lat, lon }) : 0,
    });
  }
  return points;
}
