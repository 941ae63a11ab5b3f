import { computeTurnDeg } from '../../../shared/utils/angles';
import { computeBearingDeg } from '../../../shared/utils/geodesy';
import { clampNumber, interpolateLinear } from '../../../shared/utils/math';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import type { TrackSample } from './flight';

/** The index of the point that starts the segment containing `epochMs`. */
function findSegmentIndex(points: TrackSample[], epochMs: number): number {
  let low = 0;
  let high = points.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (points[middle].t <= epochMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Next to an unknown value, the nearer of the two applies. */
function interpolateValue(
  from: number | null,
  to: number | null,
  fraction: number,
): number | null {
  if (from === null || to === null) {
    return fraction < 0.5 ? from : to;
  }
  return interpolateLinear(from, to, fraction);
}

/** The aircraft at `epochMs`, clamped to the track. `points` has two or more, in order of time. */
export function interpolateTrack(
  points: TrackSample[],
  epochMs: number,
): TrackSample & { trackDeg: number } {
  const index = findSegmentIndex(points, epochMs);
  const from = points[index];
  const to = points[index + 1];
  const t = clampNumber(epochMs, from.t, to.t);
  const fraction = to.t > from.t ? (t - from.t) / (to.t - from.t) : 0;
  return {
    t,
    lat: interpolateLinear(from.lat, to.lat, fraction),
    lon: from.lon + computeTurnDeg(from.lon, to.lon) * fraction,
    altFt: interpolateValue(from.altFt, to.altFt, fraction),
    gsKt: interpolateValue(from.gsKt, to.gsKt, fraction),
    trackDeg: computeBearingDeg(from, to),
  };
}

/** The track between two times, each clamped to it. */
export function sliceTrack(
  points: TrackSample[],
  startAt: number,
  endAt: number,
): TrackSample[] {
  return [
    interpolateTrack(points, startAt),
    ...points.slice(
      findSegmentIndex(points, startAt) + 1,
      findSegmentIndex(points, endAt) + 1,
    ),
    interpolateTrack(points, endAt),
  ];
}

/** The mean between two times, each clamped to the track. */
export function computeVerticalSpeedFpm(
  points: TrackSample[],
  startAt: number,
  endAt: number,
): number | null {
  const start = interpolateTrack(points, startAt);
  const end = interpolateTrack(points, endAt);
  return start.altFt === null || end.altFt === null || end.t <= start.t
    ? null
    : ((end.altFt - start.altFt) * MS_PER_MINUTE) / (end.t - start.t);
}
